"""The small outline of a track that lists draw. Mirrors src/domain/polyline.ts."""

from collections.abc import Sequence

import numpy as np
import shapely

from waypace.tracks.geo import EARTH_RADIUS_M, FloatArray, calculate_haversine_m
from waypace.tracks.polyline_codec import decode_polyline, encode_polyline

SUMMARY_POINT_COUNT = 150
INITIAL_TOLERANCE_M = 1
SEGMENT_SEPARATOR = " "
SAME_END_DISTANCE_M = 100


def simplify_segment(segment: FloatArray, tolerance_m: float) -> FloatArray:
    """Douglas-Peucker on at least two (lat, lng) rows."""
    meters_per_radian = EARTH_RADIUS_M * np.array([1, np.cos(np.radians(segment[0, 0]))])
    projected_m = np.radians(segment - segment[0]) * meters_per_radian
    # The z coordinate carries each vertex's index through the simplification.
    line = shapely.LineString(np.column_stack([projected_m, np.arange(len(segment))]))
    simplified = line.simplify(tolerance_m, preserve_topology=False)
    kept_indexes = shapely.get_coordinates(simplified, include_z=True)[:, 2].astype(np.intp)
    return segment.take(kept_indexes, axis=0)


def simplify_segments(segments: Sequence[FloatArray], max_point_count: int) -> list[FloatArray]:
    """Raise the tolerance until at most `max_point_count` points remain."""
    # Each segment keeps its two ends, so only the longest `max_point_count / 2` segments can fit.
    indexes_by_length = sorted(range(len(segments)), key=lambda index: -len(segments[index]))
    kept_indexes = sorted(indexes_by_length[: max_point_count // 2])
    simplified = [segments[index] for index in kept_indexes if len(segments[index]) > 1]
    tolerance_m = INITIAL_TOLERANCE_M
    while sum(map(len, simplified)) > max_point_count:
        simplified = [simplify_segment(segment, tolerance_m) for segment in simplified]
        tolerance_m *= 2
    return simplified


def encode_summary_polyline(
    segments: Sequence[FloatArray], max_point_count: int = SUMMARY_POINT_COUNT
) -> str | None:
    return encode_segments(simplify_segments(segments, max_point_count))


def encode_segments(segments: Sequence[FloatArray]) -> str | None:
    return SEGMENT_SEPARATOR.join(encode_polyline(segment) for segment in segments) or None


def decode_summary_polyline(summary_polyline: str) -> list[FloatArray]:
    return [decode_polyline(segment) for segment in summary_polyline.split()]


def decode_valid_segments(summary_polyline: str) -> list[FloatArray]:
    """Sync checks only a summary's characters, so a malformed one is treated as empty."""
    try:
        return decode_summary_polyline(summary_polyline)
    except ValueError:
        return []


def has_same_ends(first_polyline: str | None, second_polyline: str | None) -> bool:
    first, second = (
        decode_valid_segments(text or "") for text in (first_polyline, second_polyline)
    )
    if not first or not second:
        return False
    first_ends, second_ends = (np.array([line[0][0], line[-1][-1]]) for line in (first, second))
    return bool(calculate_haversine_m(*first_ends.T, *second_ends.T).max() <= SAME_END_DISTANCE_M)
