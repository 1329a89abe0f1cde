"""The part of a route that other users get."""

from collections.abc import Sequence

import numpy as np

from waypace.routes.models import Route
from waypace.tracks.geo import (
    FloatArray,
    calculate_cumulative_distances_m,
    calculate_haversine_m,
    calculate_length_m,
)
from waypace.tracks.summary_polyline import simplify_segment
from waypace.visibility.redaction import Circle, mark_hidden_points, redact_ends, redact_track

MIN_ROUTE_DISTANCE_M = 100
# Two passes that are this close use the same street, perhaps on opposite pavements.
SAME_STREET_DISTANCE_M = 20
# Removes the vertex that the real start leaves in the middle of a street.
LOOP_TOLERANCE_M = 3
# These bound the work for a long line.
MAX_SAMPLE_COUNT = 5_000
START_CANDIDATE_COUNT = 500
MIN_START_SHIFT_M = 200


def find_shared_part(route: Route, whole: FloatArray, zones: Sequence[Circle]) -> FloatArray | None:
    """Return None when what is left is too short to be a route."""
    if route.is_generated_loop and (ring := extract_ring(whole)) is not None:
        return _move_start(ring, Circle(whole[0, 0], whole[0, 1], MIN_START_SHIFT_M), zones, route)
    if route.is_from_workout or route.is_generated_loop:
        part = max(redact_track([whole], zones), key=calculate_length_m, default=None)
    else:
        part = whole if route.is_shared_whole else redact_ends(whole, zones)
    return part if part is not None and calculate_length_m(part) >= MIN_ROUTE_DISTANCE_M else None


def extract_ring(loop: FloatArray) -> FloatArray | None:
    """Remove the out-and-back stretch to the loop's start.

    Returns None for an open line, a pure out-and-back, and laps that each return along the stretch.
    """
    length_m = calculate_length_m(loop)
    offsets_m = np.arange(0, length_m / 2, max(1, length_m / 2 / MAX_SAMPLE_COUNT))
    outbound, inbound = _interpolate(loop, offsets_m), _interpolate(loop, length_m - offsets_m)
    is_apart = calculate_haversine_m(*outbound.T, *inbound.T) > SAME_STREET_DISTANCE_M
    if is_apart[0] or not is_apart.any():
        return None
    # At a junction, each pass has covered half of the gap when the two count as apart.
    stretch_m = max(offsets_m[is_apart.argmax()] - SAME_STREET_DISTANCE_M / 2, 0)
    ring = _slice_by_distance(loop, stretch_m, length_m - stretch_m)
    start = Circle(loop[0, 0], loop[0, 1], SAME_STREET_DISTANCE_M)
    is_start_removed = calculate_haversine_m(*ring[0], *loop[0]) > 2 * SAME_STREET_DISTANCE_M
    if is_start_removed and len(redact_track([ring], [start])) > 1:
        return None
    return np.vstack([ring, ring[0]]) if calculate_length_m(ring) >= MIN_ROUTE_DISTANCE_M else None


def _move_start(
    ring: FloatArray, real_start: Circle, zones: Sequence[Circle], route: Route
) -> FloatArray:
    """The new start avoids the real start and the zones wherever the ring leaves them."""
    length_m = calculate_length_m(ring)
    offsets_m = np.linspace(0, length_m, START_CANDIDATE_COUNT + 2)[1:-1]
    points = _interpolate(ring, offsets_m)
    is_near_start = mark_hidden_points(points, [real_start])
    penalties = 2 * is_near_start + mark_hidden_points(points, zones)
    candidates_m = offsets_m[penalties == penalties.min()]
    start_m = candidates_m[int(route.shared_start_fraction * len(candidates_m))]
    moved = np.vstack(
        [_slice_by_distance(ring, start_m, length_m), _slice_by_distance(ring, 0, start_m)]
    )
    return simplify_segment(moved, LOOP_TOLERANCE_M)


def _interpolate(line: FloatArray, offsets_m: FloatArray) -> FloatArray:
    distances_m = calculate_cumulative_distances_m(line)
    return np.column_stack([np.interp(offsets_m, distances_m, column) for column in line.T])


def _slice_by_distance(line: FloatArray, start_m: float, end_m: float) -> FloatArray:
    distances_m = calculate_cumulative_distances_m(line)
    inner_m = distances_m[(distances_m > start_m) & (distances_m < end_m)]
    return _interpolate(line, np.array([start_m, *inner_m, end_m]))
