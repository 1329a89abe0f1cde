"""How long a sensor's reading holds. Mirrors src/domain/track/SensorTotals.ts.

A reading holds until the sensor's next one, up to a limit that suits its sampling interval.
Times are ascending, and a missing reading is NaN.
"""

import numpy as np

from waypace.tracks.geo import FloatArray

HOLD_INTERVAL_COUNT = 3
MIN_HOLD_S = 10
MAX_HOLD_S = 120


def hold_readings(
    times_s: FloatArray, readings: FloatArray, target_times_s: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the reading that holds at each target time, or NaN, and its remaining seconds."""
    has_reading = ~np.isnan(readings)
    times_s, readings = times_s[has_reading], readings[has_reading]
    if len(readings) == 0:
        return np.full_like(target_times_s, np.nan), np.zeros_like(target_times_s)
    indexes = np.searchsorted(times_s, target_times_s, side="right") - 1
    expiry_times_s = times_s[indexes] + _calculate_hold_limit_s(times_s)
    remaining_s = np.where(indexes >= 0, np.maximum(expiry_times_s - target_times_s, 0), 0)
    return np.where(remaining_s > 0, readings[indexes], np.nan), remaining_s


def weigh_readings(
    times_s: FloatArray, readings: FloatArray, intervals_s: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the reading at the start of each of `intervals_s`, and how long it holds there."""
    held_readings, remaining_s = hold_readings(times_s, readings, times_s[:-1])
    return held_readings, np.minimum(intervals_s, remaining_s)


def average_readings(readings: FloatArray, weights_s: FloatArray) -> float | None:
    """Missing and zero readings are left out."""
    is_counted = (readings > 0) & (weights_s > 0)
    if not is_counted.any():
        return None
    return float(np.average(readings[is_counted], weights=weights_s[is_counted]))


def _calculate_hold_limit_s(reading_times_s: FloatArray) -> float:
    intervals_s = np.sort(np.diff(reading_times_s))
    median_s = intervals_s[(len(intervals_s) - 1) // 2] if len(intervals_s) else 0
    return float(np.clip(HOLD_INTERVAL_COUNT * median_s, MIN_HOLD_S, MAX_HOLD_S))
