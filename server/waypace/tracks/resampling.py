import numpy as np

from waypace.tracks.geo import FloatArray

MAX_READING_OFFSET_S = 10


def resample_readings(
    reading_times_s: FloatArray, readings: FloatArray, target_times_s: FloatArray
) -> FloatArray:
    """Return the reading nearest to each target time, or NaN if none is near.

    `reading_times_s` must be ascending and not empty.
    """
    midpoints_s = (reading_times_s[:-1] + reading_times_s[1:]) / 2
    nearest_indexes = np.searchsorted(midpoints_s, target_times_s)
    is_near = np.abs(reading_times_s[nearest_indexes] - target_times_s) <= MAX_READING_OFFSET_S
    return np.where(is_near, readings[nearest_indexes], np.nan)
