# SLOT: the feature owner replaces this file.
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.users.models import User
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout


async def link_workout_to_session(db_session: AsyncSession, event: WorkoutSaved) -> None:
    pass


async def release_workout_session(db_session: AsyncSession, user: User, workout: Workout) -> None:
    pass
