# SLOT: the feature owner replaces this file.
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.workouts.events import WorkoutSaved


async def create_zones_for_workout(db_session: AsyncSession, event: WorkoutSaved) -> None:
    pass
