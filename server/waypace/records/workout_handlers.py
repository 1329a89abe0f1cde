import asyncio
from dataclasses import asdict, replace

from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, RUN_ACTIVITY_TYPE_IDS
from waypace.fitness.models import RunMeasurement
from waypace.records.models import BestEffort
from waypace.records.run_analysis import RunAnalysis, analyze_run
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.schemas import WorkoutFields

ANALYZED_FIELDS = (
    "activity_type_id",
    "start_at",
    "utc_offset_min",
    "moving_s",
    "distance_m",
    "trim",
    "track",
    "race",
    "laps",
    "is_excluded_from_records",
)


async def update_run_analysis(db_session: AsyncSession, event: WorkoutSaved) -> None:
    """Stores the best efforts, the measurement, the non-running totals and the suggested trim."""
    workout = event.workout
    # Confirming an import's guessed sport changes only its origin.
    may_be_confirmed = workout.source == "import" and event.has_changed("origins")
    if not (may_be_confirmed or event.has_changed(*ANALYZED_FIELDS)):
        return
    if not event.is_new:
        await db_session.execute(delete(BestEffort).filter_by(workout_id=workout.id))
        await db_session.execute(delete(RunMeasurement).filter_by(workout_id=workout.id))

    analysis = RunAnalysis()
    owner_values = {"workout_id": workout.id, "user_id": workout.user_id}
    if workout.activity_type_id in RUN_ACTIVITY_TYPE_IDS:
        fields, track = WorkoutFields.model_validate(workout), await event.get_track(db_session)
        analysis = await asyncio.to_thread(analyze_run, fields, track)
        await db_session.execute(
            insert(RunMeasurement), [owner_values | asdict(analysis.measurement)]
        )
    elif ACTIVITY_TYPES_BY_ID[workout.activity_type_id].is_on_foot:
        # A walk sets no record, but a drive in it must count towards no challenge either.
        fields, track = WorkoutFields.model_validate(workout), await event.get_track(db_session)
        analysis = replace(await asyncio.to_thread(analyze_run, fields, track), best_efforts_s={})
    workout.non_running_distance_m = analysis.non_running_distance_m
    workout.non_running_s = analysis.non_running_s
    workout.suggested_trim = analysis.suggested_trim

    rows = [
        {
            **owner_values,
            "start_at": workout.start_at,
            "local_year": workout.local_date.year,
            "race_distance": race_distance,
            "duration_s": duration_s,
        }
        for race_distance, duration_s in analysis.best_efforts_s.items()
    ]
    if rows:
        await db_session.execute(insert(BestEffort), rows)
