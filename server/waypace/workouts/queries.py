from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import NotFoundError
from waypace.workouts.models import Workout


async def get_own_workout(db_session: AsyncSession, *, workout_id: UUID, user_id: UUID) -> Workout:
    workout = await db_session.get(Workout, workout_id)
    if workout is None or workout.user_id != user_id:
        raise NotFoundError(f"workout {workout_id} does not exist")
    return workout
