# SLOT: the feature owner replaces this file.
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.workouts.events import WorkoutSaved


async def update_best_efforts(db_session: AsyncSession, event: WorkoutSaved) -> None:
    pass
