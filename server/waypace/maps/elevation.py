"""The elevation along a polyline, from the terrain of the imported regions."""

import math
from collections.abc import Sequence
from itertools import product

import numpy as np
import scipy
import shapely

from waypace.maps.feature_store import StructureLayer
from waypace.maps.projection import (
    BoolArray,
    calculate_bounds,
    calculate_units_per_meter,
    intersects_bounds,
    unproject_points,
)
from waypace.maps.regions import Regions
from waypace.tracks.geo import FloatArray

SAMPLE_SPACING_M = 20
MAX_SAMPLE_COUNT = 25_000
# SRTM measures roofs and treetops, so unsmoothed terrain overstates the elevation gain.
SMOOTHING_WINDOW_M = 300
MAX_VOID_LENGTH_M = 500
STRUCTURE_TOLERANCE_M = 6


def calculate_elevations_m(
    regions: Regions, points: FloatArray, distances_m: FloatArray
) -> FloatArray | None:
    """Return smoothed, evenly spaced elevations, or None without enough terrain data.

    `distances_m` is the distance of each point from the start.
    """
    sample_count = min(math.floor(distances_m[-1] / SAMPLE_SPACING_M) + 2, MAX_SAMPLE_COUNT)
    sample_distances_m, spacing_m = np.linspace(0, distances_m[-1], sample_count, retstep=True)
    samples = np.column_stack(
        [np.interp(sample_distances_m, distances_m, axis) for axis in points.T]
    )
    terrain_m = sample_terrain_m(regions, samples)
    is_void = np.isnan(terrain_m)
    if is_void.mean() > 0.5 or count_longest_run(is_void) * spacing_m > MAX_VOID_LENGTH_M:
        return None
    is_on_ground = ~is_void & ~detect_structures(regions, samples, ["bridges", "tunnels"])
    if not is_on_ground.any():
        return np.full(sample_count, terrain_m[~is_void][0])
    elevations_m = np.interp(
        sample_distances_m, sample_distances_m[is_on_ground], terrain_m[is_on_ground]
    )
    radius = int(SMOOTHING_WINDOW_M / 2 / max(float(spacing_m), SAMPLE_SPACING_M))
    return smooth_values(elevations_m, radius)


def sample_terrain_m(regions: Regions, points: FloatArray) -> FloatArray:
    elevations_m = np.full(len(points), np.nan)
    for region in regions:
        is_missing = np.isnan(elevations_m)
        if region.has_elevation and is_missing.any():
            coordinates = unproject_points(points[is_missing])
            elevations_m[is_missing] = region.engine.sample_heights_m(coordinates)
    return elevations_m


def count_longest_run(mask: BoolArray) -> int:
    run_labels, _ = scipy.ndimage.label(mask)
    return int(np.bincount(run_labels)[1:].max(initial=0))


def detect_structures(
    regions: Regions, points: FloatArray, layers: Sequence[StructureLayer]
) -> BoolArray:
    """Return which points are on a way of one of `layers`."""
    tolerance = STRUCTURE_TOLERANCE_M * float(calculate_units_per_meter(points[0]))
    bounds = calculate_bounds(points, tolerance)
    point_tree = shapely.STRtree(np.asarray(shapely.points(points)))
    is_on_structure = np.zeros(len(points), dtype=np.bool_)
    nearby_regions = [region for region in regions if intersects_bounds(region.bounds, bounds)]
    for region, layer in product(nearby_regions, layers):
        _, structures = region.features.find_features(layer, bounds)
        _, point_indexes = point_tree.query(structures, "dwithin", tolerance)
        is_on_structure[point_indexes] = True
    return is_on_structure


def smooth_values(values: FloatArray, radius: int) -> FloatArray:
    # Odd reflection keeps both end values, so a steady slope counts in full.
    padded = np.pad(values, radius, mode="reflect", reflect_type="odd")
    window_size = 2 * radius + 1
    return np.convolve(padded, np.full(window_size, 1 / window_size), mode="valid")
