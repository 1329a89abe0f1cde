"""What the formats' lap readers share."""

from math import isfinite

from pydantic import ValidationError

from waypace.workouts.laps import Lap
from waypace.workouts.steps import WorkoutStep


def build_lap(
    *,
    start_time_s: float,
    elapsed_s: float,
    moving_s: float,
    distance_m: float,
    avg_hr: float,
    is_automatic: bool,
    step: WorkoutStep | None = None,
) -> Lap | None:
    """NaN is a missing value. Return None for a lap without a time, or with an impossible value."""
    end_time_s = start_time_s + (elapsed_s if isfinite(elapsed_s) else moving_s)
    if not isfinite(end_time_s * 1000):
        return None
    try:
        return Lap(
            start_ms=round(start_time_s * 1000),
            end_ms=round(end_time_s * 1000),
            moving_s=round(moving_s if isfinite(moving_s) else elapsed_s, 3),
            distance_m=round(distance_m, 2) if isfinite(distance_m) else None,
            avg_hr=round(avg_hr) if 0 < avg_hr < 255 else None,
            step=step,
            is_automatic=is_automatic,
        )
    except ValidationError:
        return None
