"""Workout rules that depend on more than one field."""

from datetime import UTC, datetime, timedelta

from waypace.kit.errors import InvalidFieldError
from waypace.workouts.schemas import MAX_DURATION_S, WorkoutFields

MIN_MANUAL_DURATION_S = 60
MAX_MANUAL_DISTANCE_M = 1_000_000
CLOCK_SKEW_TOLERANCE = timedelta(minutes=5)


def validate_workout(fields: WorkoutFields) -> None:
    if fields.moving_s > fields.duration_s:
        raise InvalidFieldError(
            "movingS",
            f"moving_s must be at most duration_s ({fields.duration_s}), got {fields.moving_s}",
            code="moving_time_too_long",
        )
    if fields.trim is not None and fields.trim.start_offset_s >= fields.trim.end_offset_s:
        raise InvalidFieldError(
            "trim", "start_offset_s must be less than end_offset_s", code="empty_trim"
        )
    # A recording is accepted however short it is, and whatever the phone's clock said.
    if fields.source == "manual" and fields.trim is None:
        _validate_manual_entry(fields)


def _validate_manual_entry(fields: WorkoutFields) -> None:
    if fields.duration_s < MIN_MANUAL_DURATION_S:
        raise InvalidFieldError(
            "durationS",
            f"duration_s must be between {MIN_MANUAL_DURATION_S} and {MAX_DURATION_S}, "
            f"got {fields.duration_s}",
            code="duration_too_short",
        )
    if fields.distance_m is not None and fields.distance_m > MAX_MANUAL_DISTANCE_M:
        raise InvalidFieldError(
            "distanceM",
            f"distance_m must be at most {MAX_MANUAL_DISTANCE_M}, got {fields.distance_m}",
            code="distance_too_long",
        )
    if fields.start_at > datetime.now(UTC) + CLOCK_SKEW_TOLERANCE:
        raise InvalidFieldError(
            "startAt",
            f"start_at must not be in the future, got {fields.start_at.isoformat()}",
            code="start_in_future",
        )
