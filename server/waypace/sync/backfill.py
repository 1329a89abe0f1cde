"""Gives the workouts of release 1.0.0 their origins, and finds their records again."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.database import SessionFactory
from waypace.records.workout_handlers import update_best_efforts
from waypace.sync.workout_writes import allocate_revision
from waypace.users.locking import lock_user
from waypace.users.models import User
from waypace.workouts.assumed_origins import read_workout_fields
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout

WORKOUTS_PER_TRANSACTION = 100


async def backfill_workouts(session_factory: SessionFactory) -> None:
    """An interrupted run continues where it stopped."""
    async with session_factory() as db_session:
        query = select(Workout.user_id).where(Workout.origins.is_(None)).distinct()
        user_ids = (await db_session.scalars(query)).all()
    for user_id in user_ids:
        workout_count = WORKOUTS_PER_TRANSACTION
        while workout_count == WORKOUTS_PER_TRANSACTION:
            async with session_factory.begin() as db_session:
                workout_count = await _backfill_batch(db_session, user_id)


async def _backfill_batch(db_session: AsyncSession, user_id: UUID) -> int:
    await lock_user(db_session, user_id)
    user = await db_session.get_one(User, user_id)
    query = select(Workout).where(Workout.user_id == user_id, Workout.origins.is_(None))
    workouts = (await db_session.scalars(query.limit(WORKOUTS_PER_TRANSACTION))).all()
    for workout in workouts:
        workout.origins = read_workout_fields(workout, user).origins
        await update_best_efforts(db_session, WorkoutSaved(user, workout, {"track"}, track=None))
        if workout.suggested_trim is not None:
            workout.revision = await allocate_revision(db_session, user_id)
    return len(workouts)
