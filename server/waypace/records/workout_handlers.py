import asyncio
from dataclasses import dataclass, field

from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.records.best_efforts import find_best_efforts_s
from waypace.records.models import BestEffort, RaceDistance
from waypace.records.non_running import find_non_running_stretches, suggest_trim
from waypace.tracks.running_speed import is_too_fast_for_running
from waypace.tracks.schemas import Track
from waypace.workouts.distance_series import build_distance_series
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.schemas import TimeRange, WorkoutFields
from waypace.workouts.trim import apply_trim

ANALYZED_FIELDS = (
    "activity_type_id",
    "start_at",
    "moving_s",
    "distance_m",
    "trim",
    "track",
    "is_excluded_from_records",
)


@dataclass(frozen=True)
class RunAnalysis:
    best_efforts_s: dict[RaceDistance, float] = field(default_factory=dict)
    non_running_distance_m: float = 0
    non_running_s: float = 0
    suggested_trim: TimeRange | None = None


async def update_best_efforts(db_session: AsyncSession, event: WorkoutSaved) -> None:
    """Also updates the workout's non-running totals and its suggested trim."""
    if not event.has_changed(*ANALYZED_FIELDS):
        return
    workout = event.workout
    analysis = RunAnalysis()
    if workout.activity_type_id in RUN_ACTIVITY_TYPE_IDS:
        fields, track = WorkoutFields.model_validate(workout), await event.get_track(db_session)
        analysis = await asyncio.to_thread(_analyze_run, fields, track)
    workout.non_running_distance_m = analysis.non_running_distance_m
    workout.non_running_s = analysis.non_running_s
    workout.suggested_trim = analysis.suggested_trim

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
        for race_distance, duration_s in analysis.best_efforts_s.items()
    ]
    if rows and not workout.is_excluded_from_records:
        await db_session.execute(insert(BestEffort), rows)


def _analyze_run(fields: WorkoutFields, stored_track: Track | None) -> RunAnalysis:
    track = apply_trim(stored_track, fields) if stored_track else None
    if track is None:
        distance_m = fields.distance_m or 0
        if is_too_fast_for_running(distance_m, fields.moving_s):
            return RunAnalysis(non_running_distance_m=distance_m, non_running_s=fields.moving_s)
        return RunAnalysis()

    series = build_distance_series(track, fields)
    stretches = find_non_running_stretches(series)
    distances_m, times_s = series.estimated_distances_m, series.moving_s
    return RunAnalysis(
        best_efforts_s=find_best_efforts_s(series, stretches),
        non_running_distance_m=float(
            sum(distances_m[end] - distances_m[start] for start, end in stretches)
        ),
        non_running_s=float(sum(times_s[end] - times_s[start] for start, end in stretches)),
        suggested_trim=suggest_trim(series, stretches, fields),
    )
