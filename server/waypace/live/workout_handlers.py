from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.live.models import LiveSession
from waypace.live.service import end_sessions


async def end_live_session_of_workout(
    db_session: AsyncSession, *, user_id: UUID, workout_id: UUID
) -> None:
    await end_sessions(
        db_session,
        LiveSession.user_id == user_id,
        LiveSession.workout_id == workout_id,
        now=datetime.now(UTC),
    )
