from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.form_tips.models import WorkoutDynamics
from waypace.form_tips.schemas import RunningDynamics


async def add_missing_dynamics(
    db_session: AsyncSession, workout_id: UUID, dynamics: RunningDynamics
) -> bool:
    """Return whether the workout gained any."""
    values = dynamics.model_dump(exclude_none=True)
    if not values:
        return False
    statement = insert(WorkoutDynamics).values(workout_id=workout_id, **values)
    inserted_id = await db_session.scalar(
        statement.on_conflict_do_nothing().returning(WorkoutDynamics.workout_id)
    )
    return inserted_id is not None


async def load_dynamics(db_session: AsyncSession, workout_id: UUID) -> RunningDynamics:
    return RunningDynamics.model_validate(await db_session.get(WorkoutDynamics, workout_id) or {})
