"""Mirrors src/domain/trim.ts. The phone trims; the server trims again after a merge."""

from datetime import datetime, timedelta
from math import inf

import numpy as np

from waypace.tracks.geo import FloatArray
from waypace.tracks.rounding import round_half_up
from waypace.tracks.schemas import Track
from waypace.tracks.time_range import select_time_range
from waypace.users.models import User
from waypace.workouts.calories import calculate_workout_calories
from waypace.workouts.distance_series import build_distance_series
from waypace.workouts.metrics import calculate_track_metrics
from waypace.workouts.models import Workout
from waypace.workouts.schemas import (
    MAX_DURATION_S,
    TimeRange,
    WorkoutFields,
    WorkoutMetrics,
    WorkoutTrim,
)


def get_untrimmed_start(workout: Workout | WorkoutFields) -> datetime:
    return workout.start_at - timedelta(seconds=workout.trim.start_offset_s if workout.trim else 0)


def get_metrics(fields: WorkoutFields) -> WorkoutMetrics:
    return WorkoutMetrics.model_validate(dict(fields))


def undo_trim(fields: WorkoutFields) -> WorkoutFields:
    if fields.trim is None:
        return fields
    return fields.replace_values(
        **dict(fields.trim.original_metrics), start_at=get_untrimmed_start(fields), trim=None
    )


def apply_trim(track: Track, workout: Workout | WorkoutFields) -> Track | None:
    """Return the part of the stored `track` that `workout` keeps, or None if that has no points."""
    if workout.trim is None:
        return track
    return _slice_track(track, get_untrimmed_start(workout), workout.trim)


def copy_trim(
    source: WorkoutFields, untrimmed: WorkoutFields, track: Track | None, user: User
) -> WorkoutFields:
    """Cut `untrimmed` at the times at which `source` is cut. An end that is uncut stays uncut."""
    if source.trim is None or track is None:
        return untrimmed
    trim = source.trim
    length_s = calculate_untrimmed_length_s(untrimmed, track)
    shift_s = round((get_untrimmed_start(source) - untrimmed.start_at).total_seconds())
    start_offset_s = max(trim.start_offset_s + shift_s, 0) if trim.start_offset_s else 0
    is_end_cut = trim.end_offset_s < trim.original_metrics.duration_s
    end_offset_s = min(trim.end_offset_s + shift_s, length_s) if is_end_cut else length_s
    if not 0 < end_offset_s - start_offset_s < length_s:
        return untrimmed
    kept_range = TimeRange(start_offset_s=start_offset_s, end_offset_s=end_offset_s)
    return trim_workout(untrimmed, track, kept_range, user)


def trim_workout(
    untrimmed: WorkoutFields, track: Track, kept_range: TimeRange, user: User
) -> WorkoutFields:
    """Take away from each total what the removed parts contributed."""
    series = build_distance_series(track, untrimmed)
    length_s = calculate_untrimmed_length_s(untrimmed, track)

    def calculate_kept_fraction(values: FloatArray, total: float) -> float:
        is_inside = (series.offsets_s > 0) & (series.offsets_s < length_s)
        start_value, end_value = np.interp(
            [kept_range.start_offset_s, kept_range.end_offset_s],
            [0, *series.offsets_s[is_inside], length_s],
            [0, *values[is_inside], total],
        )
        return float(end_value - start_value) / total if total else 0

    moving_fraction = calculate_kept_fraction(series.moving_s, untrimmed.moving_s)
    distance_fraction = calculate_kept_fraction(
        series.estimated_distances_m, untrimmed.distance_m or 0
    )
    duration_s = min(kept_range.end_offset_s - kept_range.start_offset_s, untrimmed.duration_s)
    trimmed = untrimmed.replace_values(
        **_measure_kept_part(untrimmed, track, kept_range),
        start_at=untrimmed.start_at + timedelta(seconds=kept_range.start_offset_s),
        duration_s=duration_s,
        moving_s=min(round_half_up(untrimmed.moving_s * moving_fraction), duration_s),
        distance_m=_scale_total(untrimmed.distance_m, distance_fraction),
        retained_distance_m=_scale_total(untrimmed.retained_distance_m, moving_fraction),
        trim=WorkoutTrim(**dict(kept_range), original_metrics=get_metrics(untrimmed)),
    )
    if untrimmed.calories is None:
        return trimmed
    is_estimate = untrimmed.get_origin("calories") == "calculated"
    estimate = calculate_workout_calories(user, trimmed) if is_estimate else None
    calories = round_half_up(untrimmed.calories * moving_fraction) if estimate is None else estimate
    return trimmed.replace_values(calories=min(calories, untrimmed.calories))


def calculate_untrimmed_length_s(untrimmed: WorkoutFields, track: Track) -> int:
    """The track can outlast the elapsed time that a device states."""
    track_end_s = round_half_up(max(track.t) / 1000 - untrimmed.start_at.timestamp())
    return min(max(untrimmed.duration_s, track_end_s), MAX_DURATION_S)


def _slice_track(track: Track, untrimmed_start: datetime, kept_range: TimeRange) -> Track | None:
    start_ms = round(untrimmed_start.timestamp() * 1000)
    # A merged track can begin before the start that the user entered.
    first_ms = start_ms + kept_range.start_offset_s * 1000 if kept_range.start_offset_s else -inf
    return select_time_range(track, first_ms, start_ms + kept_range.end_offset_s * 1000)


def _scale_total(total: float | None, fraction: float) -> float | None:
    return None if total is None else min(round(total * fraction, 1), total)


def _measure_kept_part(
    untrimmed: WorkoutFields, track: Track, kept_range: TimeRange
) -> dict[str, object]:
    """The values that only the points give. A stated average stays if they have no readings."""

    def measure_part(part: Track) -> WorkoutMetrics:
        return calculate_track_metrics(
            part, activity_type_id=untrimmed.activity_type_id, duration_s=untrimmed.duration_s
        )

    kept_track = _slice_track(track, untrimmed.start_at, kept_range)
    if kept_track is None:
        return {"summary_polyline": None, "hr_histogram": None}
    whole, kept = measure_part(track), measure_part(kept_track)
    gain_fraction = (kept.elev_gain_m or 0) / whole.elev_gain_m if whole.elev_gain_m else 1
    return {
        "elev_gain_m": _scale_total(untrimmed.elev_gain_m, gain_fraction),
        "summary_polyline": kept.summary_polyline,
        "hr_histogram": kept.hr_histogram,
    } | {
        name: getattr(kept, name)
        for name in ("avg_hr", "avg_cadence", "avg_stride_m")
        if getattr(whole, name) is not None
    }
