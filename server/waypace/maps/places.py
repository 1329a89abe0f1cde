"""Names a position after the places near it."""

from collections.abc import Sequence
from itertools import product

import shapely

from waypace.maps.projection import calculate_bounds, calculate_units_per_meter
from waypace.maps.regions import Regions
from waypace.maps.schemas import PlaceKind
from waypace.tracks.geo import FloatArray

SEARCH_RADII_M = (200, 2_000)
# A start at a park's gate is named after the park, not after the street beside it.
PARK_PREFERENCE_M = 40
MAX_PAVEMENT_OFFSET_M = 18
MAX_PAVEMENT_DIVERGENCE_M = 5


def find_nearest_name(
    regions: Regions, point: FloatArray, kinds: Sequence[PlaceKind], radius_m: float
) -> str | None:
    units_per_meter = calculate_units_per_meter(point)
    bounds = calculate_bounds(point, radius_m * units_per_meter)
    candidates = []
    for region, kind in product(regions, kinds):
        names, geometries = region.features.find_features(kind, bounds)
        distances_m = shapely.distance(geometries, shapely.Point(point)) / units_per_meter
        candidates += [
            (distance_m - PARK_PREFERENCE_M * (kind == "park"), name)
            for distance_m, name in zip(distances_m, names, strict=True)
            if distance_m <= radius_m
        ]
    return min(candidates)[1] if candidates else None


def find_place_name(regions: Regions, point: FloatArray) -> str | None:
    """Return the name of the nearest park, street, district or town."""
    for radius_m in SEARCH_RADII_M:
        if name := find_nearest_name(
            regions, point, ("park", "street", "district", "town"), radius_m
        ):
            return name
    return None


def find_parallel_street_name(regions: Regions, points: FloatArray) -> str | None:
    """Return the street that runs beside all `points`. A pavement has no name of its own."""
    units_per_meter = calculate_units_per_meter(points[0])
    bounds = calculate_bounds(points, MAX_PAVEMENT_OFFSET_M * units_per_meter)
    candidates = []
    for region in regions:
        names, lines = region.features.find_features("street", bounds)
        for name in set(names):
            street = shapely.multilinestrings(lines[[other == name for other in names]])
            offsets_m = shapely.distance(street, shapely.points(points)) / units_per_meter
            is_parallel = offsets_m.max() - offsets_m.min() <= MAX_PAVEMENT_DIVERGENCE_M
            if is_parallel and offsets_m.max() <= MAX_PAVEMENT_OFFSET_M:
                candidates.append((offsets_m.max(), name))
    return min(candidates)[1] if candidates else None
