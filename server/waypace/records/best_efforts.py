"""Finds the fastest section of each race distance inside a track."""

import numpy as np

from waypace.records.models import RACE_DISTANCES_M, RaceDistance
from waypace.tracks.geo import FloatArray
from waypace.tracks.measurement import measure_track
from waypace.tracks.schemas import Track


def _find_fastest_from_point_s(
    distances_m: FloatArray, times_s: FloatArray, race_distance_m: float
) -> float:
    """The fastest section that starts at a point. Its end is interpolated."""
    end_distances_m = distances_m + race_distance_m
    end_distances_m = end_distances_m[end_distances_m <= distances_m[-1]]
    # Unlike np.interp, searchsorted takes the arrival time where the runner stood still.
    step_indexes = np.searchsorted(distances_m, end_distances_m) - 1
    paces_s_per_m = np.diff(times_s)[step_indexes] / np.diff(distances_m)[step_indexes]
    remaining_m = end_distances_m - distances_m[step_indexes]
    end_times_s = times_s[step_indexes] + remaining_m * paces_s_per_m
    return float(np.min(end_times_s - times_s[: len(end_times_s)], initial=np.inf))


def find_best_efforts_s(track: Track, activity_type_id: int) -> dict[RaceDistance, float]:
    """Durations are moving time, like the splits that the runner sees."""
    measured = measure_track(track, activity_type_id)
    distances_m, times_s = measured.cumulative_distances_m, measured.cumulative_moving_s
    # The fastest section starts or ends at a point, so both directions are searched.
    return {
        race_distance: min(
            _find_fastest_from_point_s(distances_m, times_s, race_distance_m),
            _find_fastest_from_point_s(-distances_m[::-1], -times_s[::-1], race_distance_m),
        )
        for race_distance, race_distance_m in RACE_DISTANCES_M.items()
        if len(distances_m) > 0 and distances_m[0] + race_distance_m <= distances_m[-1]
    }
