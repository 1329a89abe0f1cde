# SLOT: the feature owner replaces this file.
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


async def end_live_session_of_workout(
    db_session: AsyncSession, *, user_id: UUID, workout_id: UUID
) -> None:
    pass
