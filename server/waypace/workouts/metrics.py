"""Mirrors `calculateWorkoutMetrics` in src/domain/workout.ts."""

from datetime import datetime

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.tracks.measurement import measure_track
from waypace.tracks.rounding import round_half_up
from waypace.tracks.schemas import Track
from waypace.tracks.summary_polyline import encode_summary_polyline
from waypace.users.models import User
from waypace.workouts.calories import calculate_calories
from waypace.workouts.schemas import WorkoutMetrics


def calculate_track_metrics(
    track: Track, *, activity_type_id: int, duration_s: int
) -> WorkoutMetrics:
    """Return every metric except `calories`, which depends on the user."""
    measured = measure_track(track, activity_type_id)
    has_distance = measured.distance_m > 0 or ACTIVITY_TYPES_BY_ID[activity_type_id].uses_gps
    return WorkoutMetrics(
        duration_s=duration_s,
        moving_s=min(round_half_up(measured.moving_s), duration_s),
        distance_m=round(measured.distance_m, 1) if has_distance else None,
        elev_gain_m=None if measured.elev_gain_m is None else round(measured.elev_gain_m, 1),
        calories=None,
        avg_hr=None if measured.avg_hr is None else round_half_up(measured.avg_hr),
        avg_cadence=None if measured.avg_cadence is None else round_half_up(measured.avg_cadence),
        avg_stride_m=None if measured.avg_stride_m is None else round(measured.avg_stride_m, 2),
        summary_polyline=encode_summary_polyline(measured.polylines),
        hr_histogram=measured.hr_histogram,
    )


def calculate_workout_metrics(
    track: Track, user: User, *, activity_type_id: int, start_at: datetime, duration_s: int
) -> WorkoutMetrics:
    metrics = calculate_track_metrics(
        track, activity_type_id=activity_type_id, duration_s=duration_s
    )
    metrics.calories = calculate_calories(
        user,
        activity_type_id=activity_type_id,
        start_at=start_at,
        moving_s=metrics.moving_s,
        distance_m=metrics.distance_m,
        avg_hr=metrics.avg_hr,
    )
    return metrics
