"""Rates loops, and the circles along which loops are sought."""

import math
from functools import lru_cache

import numpy as np
import scipy
import shapely

from waypace.maps.elevation import detect_structures, sample_terrain_m
from waypace.maps.projection import calculate_bounds, calculate_units_per_meter
from waypace.maps.regions import Region
from waypace.maps.routing.paths import MeasuredPath
from waypace.maps.schemas import LoopRequest
from waypace.tracks.geo import FloatArray

SAMPLE_SPACING_M = 20
SURROUNDINGS_SAMPLE_COUNT = 32
# The two pavements of a street count as the same way.
SAME_WAY_RADIUS_M = 16
# Samples that are this near in the sequence are neighbours, not a second pass.
MIN_REPEAT_INDEX_GAP = 4
MIN_GREEN_SIZE_M = 200
GREEN_WEIGHT = 0.5
REPETITION_WEIGHT = 3
TUNNEL_WEIGHT = 5
# Per unit of mean gradient: 2% outweighs a loop that lies wholly in a park. Without a
# small weight for `any`, woods would draw every loop into the hills.
GRADIENT_WEIGHTS = {"any": -6, "flat": -40, "hilly": 40}


@lru_cache(maxsize=32)
def sample_path(path: MeasuredPath) -> FloatArray:
    """Return evenly spaced points, in metres east and north of the start."""
    points = path.interpolate_points(np.arange(0, path.length_m, SAMPLE_SPACING_M))
    samples_m: FloatArray = (points - path.points[0]) / calculate_units_per_meter(path.points[0])
    return samples_m


def measure_repeated_fraction(loop: MeasuredPath) -> float:
    samples_m = sample_path(loop)
    first, second = (
        scipy.spatial.KDTree(samples_m).query_pairs(SAME_WAY_RADIUS_M, output_type="ndarray").T
    )
    index_gaps = np.minimum(second - first, len(samples_m) - (second - first))
    return len(np.unique(second[index_gaps >= MIN_REPEAT_INDEX_GAP])) / len(samples_m)


@lru_cache(maxsize=32)
def measure_roundness(loop: MeasuredPath) -> float:
    """A circle has 1, and a path out and back 0."""
    return float(4 * math.pi * shapely.Polygon(sample_path(loop)).area / loop.length_m**2)


@lru_cache(maxsize=128)
def measure_shared_fraction(loop: MeasuredPath, other_loop: MeasuredPath) -> float:
    """Both loops must have the same start."""
    distances_m, _ = scipy.spatial.KDTree(sample_path(other_loop)).query(sample_path(loop))
    return float(np.mean(distances_m <= SAME_WAY_RADIUS_M))


class LoopScorer:
    def __init__(self, region: Region, start_point: FloatArray, request: LoopRequest) -> None:
        self._region = region
        self._request = request
        units_per_meter = float(calculate_units_per_meter(start_point))
        _, self._green_areas = region.features.find_features(
            "green",
            calculate_bounds(start_point, request.distance_m / math.pi * units_per_meter),
            min_size=max(MIN_GREEN_SIZE_M, request.distance_m / 50) * units_per_meter,
        )

    def score_surroundings(self, rings: FloatArray) -> FloatArray:
        """Rate the greenery and terrain of each ring of SURROUNDINGS_SAMPLE_COUNT points."""
        points = rings.reshape(-1, 2)
        point_tree = shapely.STRtree(np.asarray(shapely.points(points)))
        _, green_indexes = point_tree.query(self._green_areas, "contains")
        is_green = np.isin(np.arange(len(points)), green_indexes).reshape(len(rings), -1)
        heights_m = sample_terrain_m((self._region,), points).reshape(len(rings), -1)
        gradients = np.nansum(np.abs(np.diff(heights_m)), axis=1) / self._request.distance_m
        scores: FloatArray = (
            GREEN_WEIGHT * is_green.mean(axis=1)
            + GRADIENT_WEIGHTS[self._request.terrain] * gradients
        )
        return scores

    def score_loop(self, loop: MeasuredPath) -> float:
        """A circle scores 1, before its surroundings count."""
        points = loop.interpolate_points(np.arange(0, loop.length_m, SAMPLE_SPACING_M))
        ring = loop.interpolate_points(np.linspace(0, loop.length_m, SURROUNDINGS_SAMPLE_COUNT))
        return float(
            measure_roundness(loop)
            + self.score_surroundings(ring[np.newaxis])[0]
            - REPETITION_WEIGHT * measure_repeated_fraction(loop)
            - TUNNEL_WEIGHT * detect_structures((self._region,), points, ["tunnels"]).mean()
        )
