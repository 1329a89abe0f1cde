"""Puts a file's points in time order, as one row per time, without reordering its path."""

from bisect import bisect_right

import numpy as np

from waypace.imports.formats.decoded import Samples, merge_simultaneous_rows
from waypace.imports.stages.samples import get_coordinates, is_absolute_time
from waypace.tracks.geo import BoolArray, FloatArray, IndexArray, calculate_length_m


def order_samples(samples: Samples) -> Samples:
    """Return the samples that have a plausible date, with strictly increasing times."""
    samples = samples.compress(is_absolute_time(samples["time_s"]))
    samples = samples.compress(~_find_backdated_repeats(samples))
    has_position = ~np.isnan(samples["lat"])
    samples["time_s"][has_position] = _repair_times_s(samples.compress(has_position))
    samples = samples.take(np.argsort(samples["time_s"], kind="stable"))
    samples = merge_simultaneous_rows(samples, "time_s")
    _attach_altitude_stream(samples)
    return samples


def _find_backdated_repeats(samples: Samples) -> BoolArray:
    """Some apps write each position twice, the second time with an earlier timestamp."""
    is_repeat = (np.diff(samples["lat"], prepend=np.nan) == 0) & (
        np.diff(samples["lng"], prepend=np.nan) == 0
    )
    is_backdated: BoolArray = np.diff(samples["time_s"], prepend=np.nan) < 0
    return is_repeat & is_backdated


def _repair_times_s(positions: Samples) -> FloatArray:
    """Give each run of out-of-order positions the times of its index in the file.

    A run that fits the path better at its own times has the wrong index instead, and keeps them.
    """
    times_s: FloatArray = positions["time_s"].copy()
    if (np.diff(times_s) >= 0).all():
        return times_s
    ordered_indexes = _find_longest_ordered_indexes(times_s)
    ordered_times_s, coordinates = times_s[ordered_indexes], get_coordinates(positions)
    usual_interval_s = float(np.median(np.abs(np.diff(times_s))))

    def measure_detour_m(slot: int, first_index: np.intp, last_index: np.intp) -> float:
        """The mean step to and from a run that is inserted before `ordered_indexes[slot]`."""
        steps = [(index, first_index) for index in ordered_indexes[max(slot - 1, 0) : slot]]
        steps += [(last_index, index) for index in ordered_indexes[slot : slot + 1]]
        return sum(calculate_length_m(coordinates[list(step)]) for step in steps) / len(steps)

    other_indexes = np.setdiff1d(np.arange(len(times_s)), ordered_indexes)
    for run in np.split(other_indexes, np.flatnonzero(np.diff(other_indexes) > 1) + 1):
        file_slot = int(np.searchsorted(ordered_indexes, run[0]))
        time_slot = int(np.searchsorted(ordered_times_s, times_s[run].min()))
        earliest_index, latest_index = run[times_s[run].argmin()], run[times_s[run].argmax()]
        file_detour_m = measure_detour_m(file_slot, run[0], run[-1])
        if file_detour_m < measure_detour_m(time_slot, earliest_index, latest_index):
            outside_counts = run - np.clip(run, ordered_indexes[0], ordered_indexes[-1])
            neighbours = slice(max(file_slot - 1, 0), file_slot + 1)
            times_s[run] = (
                np.interp(run, ordered_indexes[neighbours], ordered_times_s[neighbours])
                + outside_counts * usual_interval_s
            )
    return times_s


def _find_longest_ordered_indexes(times_s: FloatArray) -> IndexArray:
    """The longest non-decreasing subsequence, by patience sorting."""
    tail_times_s: list[float] = []
    tail_indexes: list[int] = []
    previous_indexes = []
    for index, time_s in enumerate(times_s.tolist()):
        length = bisect_right(tail_times_s, time_s)
        previous_indexes.append(tail_indexes[length - 1] if length else -1)
        tail_times_s[length : length + 1] = [time_s]
        tail_indexes[length : length + 1] = [index]
    indexes = [tail_indexes[-1]]
    while previous_indexes[indexes[-1]] >= 0:
        indexes.append(previous_indexes[indexes[-1]])
    return np.array(indexes[::-1])


def _attach_altitude_stream(samples: Samples) -> None:
    """Elevation gain is measured at positions, which lack an altitude that has its own points."""
    has_altitude, has_position = ~np.isnan(samples["alt_m"]), ~np.isnan(samples["lat"])
    if (has_altitude & ~has_position).sum() > (has_altitude & has_position).sum():
        is_missing = has_position & ~has_altitude
        samples["alt_m"][is_missing] = np.interp(
            samples["time_s"][is_missing],
            samples["time_s"][has_altitude],
            samples["alt_m"][has_altitude],
        )
