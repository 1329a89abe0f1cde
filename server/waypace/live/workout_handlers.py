from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.live.models import LiveSession
from waypace.live.service import end_sessions

# Built once, because it runs for every synced workout, and few of those had a live session.
SELECT_SESSION_IDS = select(LiveSession.id).filter_by(
    user_id=bindparam("user_id"), workout_id=bindparam("workout_id")
)


async def end_live_session_of_workout(
    db_session: AsyncSession, *, user_id: UUID, workout_id: UUID
) -> None:
    parameters = {"user_id": user_id, "workout_id": workout_id}
    if session_ids := list(await db_session.scalars(SELECT_SESSION_IDS, parameters)):
        await end_sessions(db_session, LiveSession.id.in_(session_ids), now=datetime.now(UTC))
