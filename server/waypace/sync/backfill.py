"""Gives the workouts of release 1.0.0 their origins, and analyses each run that is not yet."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.fitness.models import RunMeasurement
from waypace.kit.database import SessionFactory
from waypace.progress.run_map import update_run_map
from waypace.records.workout_handlers import update_run_analysis
from waypace.sync.workout_writes import allocate_revision
from waypace.users.locking import lock_user
from waypace.users.models import User
from waypace.workouts.assumed_origins import read_workout_fields
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout

WORKOUTS_PER_TRANSACTION = 100
NEEDS_BACKFILL = Workout.origins.is_(None) | (
    Workout.activity_type_id.in_(RUN_ACTIVITY_TYPE_IDS)
    & ~exists().where(RunMeasurement.workout_id == Workout.id)
)


async def backfill_workouts(session_factory: SessionFactory) -> None:
    """An interrupted run continues where it stopped."""
    async with session_factory() as db_session:
        query = select(Workout.user_id).where(NEEDS_BACKFILL).distinct()
        user_ids = (await db_session.scalars(query)).all()
    for user_id in user_ids:
        workout_count = WORKOUTS_PER_TRANSACTION
        while workout_count == WORKOUTS_PER_TRANSACTION:
            async with session_factory.begin() as db_session:
                workout_count = await _backfill_batch(db_session, user_id)


async def _backfill_batch(db_session: AsyncSession, user_id: UUID) -> int:
    await lock_user(db_session, user_id)
    user = await db_session.get_one(User, user_id)
    query = select(Workout).where(Workout.user_id == user_id, NEEDS_BACKFILL)
    workouts = (await db_session.scalars(query.limit(WORKOUTS_PER_TRANSACTION))).all()
    for workout in workouts:
        workout.origins = read_workout_fields(workout, user).origins
        event = WorkoutSaved(user, workout, {"track", "summary_polyline"}, track=None)
        await update_run_analysis(db_session, event)
        await update_run_map(db_session, event)
        if workout.suggested_trim is not None:
            workout.revision = await allocate_revision(db_session, user_id)
    return len(workouts)
