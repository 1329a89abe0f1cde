"""Decides which positions count towards distance. Mirrors src/domain/track/PositionFilter.ts."""

from collections.abc import Iterator
from math import asin, dist

from waypace.tracks.geo import EARTH_RADIUS_M, FloatArray, convert_to_unit_vectors

MIN_STEP_M = 3
RESTART_POINT_COUNT = 5


def filter_positions(
    coordinates: FloatArray, times_s: list[float], segment_indexes: list[int], max_speed_mps: float
) -> Iterator[tuple[int, float, bool]]:
    """Yield (index, step_m, is_polyline_start) for each position that counts.

    `times_s` must be strictly increasing.
    """
    vectors = list(zip(*convert_to_unit_vectors(coordinates).T.tolist(), strict=True))

    def calculate_distance_m(start: int, end: int) -> float:
        return 2 * EARTH_RADIUS_M * asin(min(1.0, dist(vectors[start], vectors[end]) / 2))

    accepted_index = counted_index = 0
    # Consecutive positions that are too fast to reach, but plausible among themselves.
    rejected_count = 0
    for index, segment_index in enumerate(segment_indexes):
        if index == 0 or segment_index != segment_indexes[counted_index]:
            accepted_index, counted_index, rejected_count = index, index, 0
            yield index, 0.0, True
            continue

        step_m = calculate_distance_m(accepted_index, index)
        if step_m <= max_speed_mps * (times_s[index] - times_s[accepted_index]):
            if counted_index != accepted_index:
                step_m = calculate_distance_m(counted_index, index)
            accepted_index, rejected_count = index, 0
            if step_m >= MIN_STEP_M:
                counted_index = index
                yield index, step_m, False
            continue

        max_step_m = max_speed_mps * (times_s[index] - times_s[index - 1])
        is_consistent = calculate_distance_m(index - 1, index) <= max_step_m
        rejected_count = rejected_count + 1 if is_consistent else 1
        # Enough agreeing rejections mean that the accepted position was the wrong one.
        if rejected_count == RESTART_POINT_COUNT:
            accepted_index, counted_index, rejected_count = index, index, 0
            yield index, calculate_distance_m(index - RESTART_POINT_COUNT + 1, index), True
