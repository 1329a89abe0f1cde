from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.sync.models import ImportFingerprint
from waypace.workouts.models import Workout


async def detach_import_fingerprints(db_session: AsyncSession, workout: Workout) -> None:
    """Detach the workout's fingerprints, so that a device sync does not restore it."""
    await db_session.execute(
        update(ImportFingerprint).filter_by(workout_id=workout.id).values(workout_id=None)
    )
