import logging
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from waypace.kit.database import SessionFactory
from waypace.kit.jobs.job import JobContext
from waypace.plans.adjustments import advance_plan
from waypace.plans.models import Plan
from waypace.plans.service import find_current_plan
from waypace.users.locking import lock_user
from waypace.users.models import User

BATCH_SIZE = 200

logger = logging.getLogger(__name__)


async def _list_due_user_ids(
    session_factory: SessionFactory, now: datetime, *, after_id: UUID, limit: int
) -> list[UUID]:
    async with session_factory() as db_session:
        user_ids = await db_session.scalars(
            select(Plan.user_id)
            .join(User)
            .where(Plan.state == "active", Plan.next_update_at <= now)
            .where(Plan.user_id > after_id, User.deleted_at.is_(None))
            .order_by(Plan.user_id)
            .limit(limit)
        )
        return list(user_ids)


async def _advance_user_plan(session_factory: SessionFactory, user_id: UUID, now: datetime) -> None:
    async with session_factory.begin() as db_session:
        await lock_user(db_session, user_id)
        plan = await find_current_plan(db_session, user_id, Plan.next_update_at <= now)
        if plan is not None:
            await advance_plan(db_session, plan, await db_session.get_one(User, user_id), now)


async def advance_due_plans(context: JobContext, batch_size: int = BATCH_SIZE) -> None:
    """Advance each plan whose user has passed midnight, in a transaction of its own."""
    now = datetime.now(UTC)
    after_id = UUID(int=0)
    while user_ids := await _list_due_user_ids(
        context.session_factory, now, after_id=after_id, limit=batch_size
    ):
        for user_id in user_ids:
            try:
                await _advance_user_plan(context.session_factory, user_id, now)
            except Exception:
                logger.exception("the plan of user %s was not advanced; it stays due", user_id)
        after_id = user_ids[-1]
