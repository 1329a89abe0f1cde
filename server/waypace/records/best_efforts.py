"""Finds the fastest section of each race distance inside a track."""

from itertools import chain

import numpy as np

from waypace.records.models import RACE_DISTANCES_M, RaceDistance
from waypace.records.non_running import Stretch
from waypace.tracks.geo import FloatArray
from waypace.workouts.distance_series import DistanceSeries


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


def find_best_efforts_s(
    series: DistanceSeries, non_running_stretches: list[Stretch]
) -> dict[RaceDistance, float]:
    """Durations are moving time, like the splits that the runner sees."""
    bounds = [0, *chain.from_iterable(non_running_stretches), len(series.moving_s) - 1]
    measured_s = series.moving_s - series.unmeasured_s
    efforts_s: dict[RaceDistance, float] = {}
    for first_index, last_index in zip(bounds[::2], bounds[1::2], strict=True):
        distances_m = series.distances_m[first_index : last_index + 1]
        times_s = measured_s[first_index : last_index + 1]
        for race_distance, race_distance_m in RACE_DISTANCES_M.items():
            # The fastest section starts or ends at a point, so both directions are searched.
            if distances_m[0] + race_distance_m <= distances_m[-1]:
                efforts_s[race_distance] = min(
                    efforts_s.get(race_distance, np.inf),
                    _find_fastest_from_point_s(distances_m, times_s, race_distance_m),
                    _find_fastest_from_point_s(-distances_m[::-1], -times_s[::-1], race_distance_m),
                )
    return efforts_s
