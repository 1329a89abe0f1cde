"""Decides which positions count towards distance. Mirrors src/domain/track/PositionFilter.ts."""

from collections.abc import Iterator
from math import dist

import numpy as np

from waypace.activities.catalog import ActivityCategory
from waypace.tracks.geo import EARTH_RADIUS_M, FloatArray, IndexArray, convert_to_unit_vectors
from waypace.tracks.running_speed import is_too_fast_for_running

MIN_STEP_M = 3
RESTART_POINT_COUNT = 5


def filter_positions(
    coordinates: FloatArray,
    times_s: FloatArray,
    segment_indexes: IndexArray,
    category: ActivityCategory,
) -> tuple[IndexArray, FloatArray, IndexArray]:
    """Return the counted positions' indexes, their step lengths, and 1 where a polyline starts.

    `times_s` must be strictly increasing.
    """
    axes_m = (convert_to_unit_vectors(coordinates).T * EARTH_RADIUS_M).tolist()
    steps = _iterate_steps(
        list(zip(*axes_m, strict=True)), times_s.tolist(), segment_indexes.tolist(), category
    )
    columns = np.fromiter(steps, [("index", np.intp), ("chord_m", float), ("is_start", np.intp)])
    diameter_m = 2 * EARTH_RADIUS_M
    arcs_m = diameter_m * np.arcsin(np.minimum(1, columns["chord_m"] / diameter_m))
    return columns["index"], arcs_m, columns["is_start"]


def _iterate_steps(
    points_m: list[tuple[float, ...]],
    times_s: list[float],
    segment_indexes: list[int],
    category: ActivityCategory,
) -> Iterator[tuple[int, float, bool]]:
    """Compares chords, which take one call each and are within 1 mm of their arcs up to 9 km."""
    max_speed_mps = category.max_speed_mps
    accepted_index = counted_index = 0
    # Consecutive positions that are too fast to reach, but plausible among themselves.
    rejected_count = 0
    for index, point in enumerate(points_m):
        if index == 0 or segment_indexes[index] != segment_indexes[counted_index]:
            accepted_index, counted_index, rejected_count = index, index, 0
            yield index, 0.0, True
            continue

        step_m = dist(points_m[accepted_index], point)
        elapsed_s = times_s[index] - times_s[accepted_index]
        if step_m <= max_speed_mps * elapsed_s:
            if category.is_on_foot and is_too_fast_for_running(step_m, elapsed_s):
                accepted_index, counted_index, rejected_count = index, index, 0
                yield index, 0.0, True
                continue
            if counted_index != accepted_index:
                step_m = dist(points_m[counted_index], point)
            accepted_index, rejected_count = index, 0
            if step_m >= MIN_STEP_M:
                counted_index = index
                yield index, step_m, False
            continue

        max_step_m = max_speed_mps * (times_s[index] - times_s[index - 1])
        is_consistent = dist(points_m[index - 1], point) <= max_step_m
        rejected_count = rejected_count + 1 if is_consistent else 1
        # Enough agreeing rejections mean that the accepted position was the wrong one.
        if rejected_count == RESTART_POINT_COUNT:
            accepted_index, counted_index, rejected_count = index, index, 0
            yield index, dist(points_m[index - RESTART_POINT_COUNT + 1], point), True
