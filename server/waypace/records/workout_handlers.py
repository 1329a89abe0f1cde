import asyncio

from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.records.best_efforts import find_best_efforts_s
from waypace.records.models import BestEffort, RaceDistance
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.trim import apply_trim


async def _measure_best_efforts_s(
    db_session: AsyncSession, event: WorkoutSaved
) -> dict[RaceDistance, float]:
    workout = event.workout
    if workout.activity_type_id not in RUN_ACTIVITY_TYPE_IDS:
        return {}
    track = await event.get_track(db_session)
    trimmed_track = None if track is None else apply_trim(track, workout)
    if trimmed_track is None:
        return {}
    return await asyncio.to_thread(find_best_efforts_s, trimmed_track, workout.activity_type_id)


async def update_best_efforts(db_session: AsyncSession, event: WorkoutSaved) -> None:
    workout = event.workout
    has_changed = event.has_changed("activity_type_id", "start_at", "trim", "track")
    if not (workout.has_track and has_changed):
        return
    if not event.is_new:
        await db_session.execute(delete(BestEffort).where(BestEffort.workout_id == workout.id))
    rows = [
        {
            "workout_id": workout.id,
            "user_id": workout.user_id,
            "start_at": workout.start_at,
            "race_distance": race_distance,
            "duration_s": duration_s,
        }
        for race_distance, duration_s in (await _measure_best_efforts_s(db_session, event)).items()
    ]
    if rows:
        await db_session.execute(insert(BestEffort), rows)
