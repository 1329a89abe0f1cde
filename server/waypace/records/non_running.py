"""Finds the stretches of a run that are faster than anyone runs, such as a drive home."""

from math import ceil, floor

import numpy as np

from waypace.tracks.running_speed import MAX_SPEEDS_MPS_BY_WINDOW_S
from waypace.workouts.distance_series import DistanceSeries
from waypace.workouts.schemas import TimeRange, WorkoutFields

MIN_NON_RUNNING_SPEED_MPS = min(MAX_SPEEDS_MPS_BY_WINDOW_S.values())
# A vehicle slows down and stops, so shorter breaks between fast stretches are not running either.
# The same margin allows for parking at either end of the workout.
MAX_BREAK_S = 300

# The indexes of a stretch's first and last point.
Stretch = tuple[int, int]


def find_non_running_stretches(series: DistanceSeries) -> list[Stretch]:
    times_s, distances_m = series.moving_s, series.estimated_distances_m
    # Each fast window adds 1 at its first step and subtracts 1 after its last.
    window_edges = np.zeros(len(times_s) + 1)
    for window_s, max_speed_mps in MAX_SPEEDS_MPS_BY_WINDOW_S.items():
        window_distances_m = np.interp(times_s + window_s, times_s, distances_m) - distances_m
        start_indexes = np.flatnonzero(window_distances_m > max_speed_mps * window_s)
        np.add.at(window_edges, start_indexes, 1)
        np.add.at(window_edges, np.searchsorted(times_s, times_s[start_indexes] + window_s), -1)
    is_in_fast_window = np.cumsum(window_edges)[:-2] > 0
    # A window also spans some running on either side, which the steps' own speeds tell apart.
    is_fast_step = np.diff(distances_m) > MIN_NON_RUNNING_SPEED_MPS * np.diff(times_s)
    step_indexes = np.flatnonzero(is_in_fast_window & is_fast_step)
    if len(step_indexes) == 0:
        return []
    break_indexes = np.flatnonzero(np.diff(times_s[step_indexes]) > MAX_BREAK_S) + 1
    return [(int(steps[0]), int(steps[-1]) + 1) for steps in np.split(step_indexes, break_indexes)]


def suggest_trim(
    series: DistanceSeries, stretches: list[Stretch], workout: WorkoutFields
) -> TimeRange | None:
    """The part to keep if a stretch lies at either end, and some running remains."""
    if not stretches:
        return None
    start_s, end_s = 0, workout.duration_s
    if series.moving_s[stretches[0][0]] <= MAX_BREAK_S:
        start_s = ceil(series.offsets_s[stretches[0][1]])
    if workout.moving_s - series.moving_s[stretches[-1][1]] <= MAX_BREAK_S:
        end_s = floor(series.offsets_s[stretches[-1][0]])
    if not (start_s >= 0 and 0 < end_s - start_s < workout.duration_s):
        return None
    trimmed_s = workout.trim.start_offset_s if workout.trim else 0
    return TimeRange(start_offset_s=trimmed_s + start_s, end_offset_s=trimmed_s + end_s)
