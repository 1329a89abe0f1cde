"""Removes spurs that go out on one way and return on a parallel one, such as the other pavement."""

import numpy as np
import scipy

from waypace.maps.engine import Costing, RoutingEngine
from waypace.maps.projection import calculate_units_per_meter, unproject_points
from waypace.maps.routing.paths import MeasuredPath
from waypace.tracks.geo import FloatArray, calculate_length_m

SAMPLE_SPACING_M = 10
MAX_WIDTH_M = 30
MIN_LENGTH_M = 100
# A hairpin without a shortcut of at most this fraction of its length is a ramp or a switchback.
MAX_SHORTCUT_FRACTION = 0.6


def find_hairpins(path: MeasuredPath, max_length_m: float) -> list[tuple[float, float]]:
    """Return the start and end distance of each stretch that ends beside its start, in order."""
    distances_m = np.arange(0, path.length_m, SAMPLE_SPACING_M, dtype=np.float64)
    samples_m = path.interpolate_points(distances_m) / calculate_units_per_meter(path.points[0])
    pairs = scipy.spatial.KDTree(samples_m).query_pairs(MAX_WIDTH_M, output_type="ndarray")
    ranges_m = distances_m[pairs]
    lengths_m = ranges_m[:, 1] - ranges_m[:, 0]
    is_hairpin = (lengths_m >= MIN_LENGTH_M) & (lengths_m <= max_length_m)
    hairpins: list[tuple[float, float]] = []
    for start_m, end_m in ranges_m[is_hairpin][np.argsort(-lengths_m[is_hairpin])].tolist():
        if all(end_m < other[0] or start_m > other[1] for other in hairpins):
            hairpins.append((start_m, end_m))
    return sorted(hairpins)


def remove_hairpins(
    engine: RoutingEngine, coordinates: FloatArray, costing: Costing, max_length_m: float
) -> FloatArray:
    path = MeasuredPath(coordinates)
    # From the last to the first, so that the indexes of the earlier ones stay valid.
    for start_m, end_m in reversed(find_hairpins(path, max_length_m)):
        ends = unproject_points(path.interpolate_points([start_m, end_m]))
        shortcut = engine.find_path(ends, costing)
        max_shortcut_m = MAX_SHORTCUT_FRACTION * (end_m - start_m)
        if shortcut and calculate_length_m(shortcut.coordinates) <= max_shortcut_m:
            start_index, end_index = np.searchsorted(path.distances_m, [start_m, end_m], "right")
            coordinates = np.vstack(
                [coordinates[:start_index], shortcut.coordinates, coordinates[end_index:]]
            )
    return coordinates
