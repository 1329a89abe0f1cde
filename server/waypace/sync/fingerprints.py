from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.models import ImportFingerprint
from waypace.workouts.models import Workout
from waypace.workouts.trim import undo_trim


async def detach_import_fingerprints(db_session: AsyncSession, workout: Workout) -> None:
    """Detach the workout's fingerprints, so that a device sync does not restore it."""
    await db_session.execute(
        update(ImportFingerprint).filter_by(workout_id=workout.id).values(workout_id=None)
    )


async def add_fingerprint(
    db_session: AsyncSession, workout: Workout, incoming: IncomingWorkout
) -> None:
    fields = undo_trim(incoming.fields)
    values = {
        "user_id": workout.user_id,
        "workout_id": workout.id,
        "start_at": fields.start_at,
        "duration_s": fields.duration_s,
        "moving_s": fields.moving_s,
        "activity_type_id": None if incoming.is_type_inferred else fields.activity_type_id,
        "is_damaged": incoming.is_damaged,
    }
    if await db_session.scalar(select(ImportFingerprint.id).filter_by(**values).limit(1)) is None:
        db_session.add(ImportFingerprint(**values))


async def is_workout_damaged(db_session: AsyncSession, workout_id: UUID) -> bool:
    query = select(func.bool_and(ImportFingerprint.is_damaged)).filter_by(workout_id=workout_id)
    return bool(await db_session.scalar(query))
