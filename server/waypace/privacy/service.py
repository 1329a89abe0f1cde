from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.privacy.zones import create_missing_zones, load_zones
from waypace.routes.redaction import redact_shared_routes
from waypace.tracks.geo import FloatArray


async def protect_positions(db_session: AsyncSession, user_id: UUID, positions: FloatArray) -> None:
    """Make sure that each position has a zone, and apply new zones to the user's shared routes."""
    if await create_missing_zones(db_session, user_id, positions):
        await redact_shared_routes(db_session, user_id, await load_zones(db_session, user_id))
