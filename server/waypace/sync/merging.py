"""Combines two versions of one workout: the primary keeps its values and gains what it lacks."""

from collections.abc import Iterable
from math import isnan
from typing import Any

import numpy as np
from pydantic import BaseModel

from waypace.sync.incoming_workout import IncomingWorkout
from waypace.tracks.resampling import resample_readings
from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.workouts.calories import calculate_workout_calories
from waypace.workouts.default_title import is_default_title
from waypace.workouts.metrics import calculate_track_metrics
from waypace.workouts.schemas import EditableWorkoutFields, WorkoutFields, WorkoutMetrics
from waypace.workouts.trim import apply_trim

# No form in the app clears these.
MEASURED_FIELDS = (
    "elev_gain_m",
    "avg_hr",
    "avg_cadence",
    "avg_stride_m",
    "summary_polyline",
    "hr_histogram",
)
SENSOR_COLUMNS = ("alt_m", "hr", "cadence", "stride_m")
ENTERED_FIELDS = ("notes", "effort", "shoe_id", "privacy")
DETAIL_FIELDS = ("notes", "effort", "shoe_id", "goal", "route_id", "device_id", "device_name")


def merge_workouts(
    primary: IncomingWorkout, secondary: IncomingWorkout, user: User
) -> IncomingWorkout:
    track = _merge_tracks(primary.track, secondary.track)
    fields = primary.fields.model_copy(deep=True)
    _merge_details(fields, secondary.fields)
    _merge_metrics(fields, secondary.fields, track)
    # An estimate is made again with the gained heart rate or distance; a stated value stays.
    if primary.fields.calories == calculate_workout_calories(user, primary.fields):
        fields.calories = calculate_workout_calories(user, fields) or fields.calories
    return IncomingWorkout(fields, track)


def restore_measured_values(edit: EditableWorkoutFields, stored: WorkoutFields) -> None:
    """Restore what a merge added after the phone last pulled the workout that it has edited."""
    if _is_map_newly_shared(edit, stored):
        edit.is_map_hidden = True
    if stored.summary_polyline and not edit.summary_polyline and not edit.trim:
        _fill_missing_metrics(edit, _get_untrimmed_metrics(stored))
    _fill_missing_values(
        _get_untrimmed_metrics(edit), _get_untrimmed_metrics(stored), MEASURED_FIELDS
    )
    if edit.trim and (edit.start_at, edit.duration_s) == (stored.start_at, stored.duration_s):
        _fill_missing_values(edit, stored, MEASURED_FIELDS)


def select_entered_values(
    edit: EditableWorkoutFields, merge_target: WorkoutFields
) -> dict[str, Any]:
    """Return what `merge_target` takes from an edit of a duplicate that was merged into it."""
    values = {name: value for name in ENTERED_FIELDS if (value := getattr(edit, name))}
    if not is_default_title(edit.title):
        values["title"] = edit.title
    if edit.is_map_hidden or _is_map_newly_shared(edit, merge_target):
        values["is_map_hidden"] = True
    return values


def _get_untrimmed_metrics(fields: EditableWorkoutFields) -> WorkoutMetrics:
    return fields.trim.original_metrics if fields.trim else fields


def _fill_missing_values(target: BaseModel, source: BaseModel, names: Iterable[str]) -> None:
    for name in names:
        if getattr(target, name) in (None, ""):
            setattr(target, name, getattr(source, name))


def _merge_details(fields: WorkoutFields, other: WorkoutFields) -> None:
    _fill_missing_values(fields, other, DETAIL_FIELDS)
    if is_default_title(fields.title) and not is_default_title(other.title):
        fields.title = other.title
    shared, unshared = (other, fields) if fields.privacy == "private" else (fields, other)
    fields.is_map_hidden |= other.is_map_hidden or _is_map_newly_shared(shared, unshared)
    fields.privacy = shared.privacy


def _is_map_newly_shared(fields: EditableWorkoutFields, other: WorkoutFields) -> bool:
    """A user who shared `fields` without a polyline did not agree to share that of `other`."""
    gains_map = fields.summary_polyline is None and other.summary_polyline is not None
    return gains_map and fields.privacy != "private"


def _merge_metrics(fields: WorkoutFields, other: WorkoutFields, track: Track | None) -> None:
    other_metrics = _get_untrimmed_metrics(other)
    if fields.trim is None:
        _fill_missing_metrics(fields, other_metrics)
        return
    _fill_missing_metrics(fields.trim.original_metrics, other_metrics)
    trimmed_track = apply_trim(track, fields) if track else None
    if trimmed_track is not None:
        trimmed_metrics = calculate_track_metrics(
            trimmed_track, activity_type_id=fields.activity_type_id, duration_s=fields.duration_s
        )
        _fill_missing_metrics(fields, trimmed_metrics)


def _fill_missing_metrics(metrics: WorkoutMetrics, source: WorkoutMetrics) -> None:
    _fill_missing_values(metrics, source, WorkoutMetrics.model_fields)
    # A recording that never got a position has a distance of 0.
    if not metrics.distance_m and source.distance_m:
        metrics.distance_m = source.distance_m


def _merge_tracks(primary: Track | None, secondary: Track | None) -> Track | None:
    if primary is None or secondary is None:
        return primary or secondary
    if any(secondary.lat) and not any(primary.lat):
        primary, secondary = secondary, primary
    columns: dict[str, Any] = {
        name: _resample_column(secondary, name, primary.t)
        for name in SENSOR_COLUMNS
        if any(getattr(secondary, name)) and not any(getattr(primary, name))
    }
    if "alt_m" in columns:
        columns["altitude_source"] = secondary.altitude_source
    return Track.model_validate(dict(primary) | columns)


def _resample_column(track: Track, name: str, target_times_ms: list[int]) -> list[float | None]:
    readings = sorted(
        (time_ms / 1000, value)
        for time_ms, value in zip(track.t, getattr(track, name), strict=True)
        if value is not None
    )
    reading_times_s, values = np.array(readings).T
    resampled = resample_readings(reading_times_s, values, np.array(target_times_ms) / 1000)
    return [None if isnan(value) else value for value in resampled.tolist()]
