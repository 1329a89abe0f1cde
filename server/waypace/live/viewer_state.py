"""What a viewer may know about a live session."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.auth.digests import hash_token
from waypace.live.models import LiveSession, LiveTrailPoint
from waypace.live.schemas import LivePosition, LiveStatus, StoredStatePayload, UpdatePayload
from waypace.live.service import HAS_ACTIVE_OWNER, IS_OPEN
from waypace.users.models import User


async def find_session_id(db_session: AsyncSession, viewer_token: str) -> UUID | None:
    has_token = LiveSession.viewer_token_hash == hash_token(viewer_token)
    query = select(LiveSession.id).where(has_token, HAS_ACTIVE_OWNER)
    return (await db_session.scalars(query)).one_or_none()


async def load_stored_state(
    db_session: AsyncSession, session_id: UUID, now: datetime
) -> StoredStatePayload | None:
    """Return None for a session that has ended."""
    query = select(LiveSession, User.display_name).where(
        LiveSession.id == session_id, IS_OPEN, HAS_ACTIVE_OWNER
    )
    row = (await db_session.execute(query)).one_or_none()
    if row is None:
        return None
    session, display_name = row
    trail_rows = await db_session.execute(
        select(LiveTrailPoint.lat, LiveTrailPoint.lng)
        .where(LiveTrailPoint.session_id == session_id)
        .where(LiveTrailPoint.sequence_number <= session.position_count)
        .order_by(LiveTrailPoint.sequence_number)
    )
    return StoredStatePayload(
        **dict(build_update(session, now)),
        display_name=display_name,
        started_at=session.started_at,
        trail=[(lat, lng) for lat, lng in trail_rows],
    )


def build_update(session: LiveSession, now: datetime) -> UpdatePayload:
    return UpdatePayload(
        status=_get_status(session),
        position=_build_position(session, now),
        position_count=session.position_count,
    )


def _get_status(session: LiveSession) -> LiveStatus:
    if session.is_finished:
        return "finished"
    if session.is_stale:
        return "stale"
    return "live" if session.position_count > 0 else "waiting"


def _build_position(session: LiveSession, now: datetime) -> LivePosition | None:
    if session.last_lat is None or session.last_lng is None or session.last_at is None:
        return None
    age_s = (now - session.last_at).total_seconds()
    return LivePosition(lat=session.last_lat, lng=session.last_lng, age_s=age_s)
