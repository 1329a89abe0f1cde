"""Applies the sharing rules to the routes that release 1.0.0 shared as they were drawn."""

from sqlalchemy import select

from waypace.kit.database import SessionFactory
from waypace.routes.models import Route
from waypace.routes.redaction import redact_shared_routes
from waypace.users.locking import lock_user
from waypace.visibility.models import PrivacyZone


async def backfill_routes(session_factory: SessionFactory) -> None:
    """A migration sets `needs_description` on those routes. A repeated run changes nothing."""
    query = select(Route.owner_id).where(
        Route.needs_description, Route.owner_id.in_(select(PrivacyZone.user_id))
    )
    async with session_factory() as db_session:
        owner_ids = (await db_session.scalars(query.distinct())).all()
    for owner_id in owner_ids:
        async with session_factory.begin() as db_session:
            await lock_user(db_session, owner_id)
            await redact_shared_routes(db_session, owner_id)
