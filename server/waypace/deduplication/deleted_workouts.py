# SLOT: the feature owner replaces this file.
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.workouts.models import Workout


async def remember_deleted_workout(db_session: AsyncSession, workout: Workout) -> None:
    pass
