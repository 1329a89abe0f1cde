from dataclasses import dataclass

import shapely

from waypace.maps.projection import calculate_bounds, intersects_bounds
from waypace.maps.regions import Region, Regions
from waypace.tracks.geo import FloatArray

# Most points are close to a way, and the small radius decodes far fewer edges.
SEARCH_RADII_M = (40, 250)
SAME_POSITION_TOLERANCE_M = 2


@dataclass(frozen=True)
class EdgePosition:
    edge_index: int
    # From 0 at the edge's start to 1 at its end.
    fraction: float
    point: FloatArray
    snap_distance_m: float


def snap_to_region(region: Region, point: FloatArray, radius_m: float) -> EdgePosition | None:
    nearby = region.edges.find_nearby(point, radius_m)
    if len(nearby.indexes) == 0:
        return None
    nearest = int(nearby.distances_m.argmin())
    line = nearby.geometries[nearest]
    fraction = line.project(shapely.Point(point), normalized=True)
    return EdgePosition(
        edge_index=nearby.indexes[nearest],
        fraction=fraction,
        point=shapely.get_coordinates(line.interpolate(fraction, normalized=True))[0],
        snap_distance_m=nearby.distances_m[nearest],
    )


def snap_point(regions: Regions, point: FloatArray) -> dict[Region, EdgePosition]:
    """Return the nearest position on a way, in each of the regions that contain that way."""
    for radius_m in SEARCH_RADII_M:
        positions = {
            region: position
            for region in regions
            if (position := snap_to_region(region, point, radius_m))
        }
        if positions:
            min_distance_m = min(position.snap_distance_m for position in positions.values())
            return {
                region: position
                for region, position in positions.items()
                if position.snap_distance_m <= min_distance_m + SAME_POSITION_TOLERANCE_M
            }
    return {}


def is_inside_regions(regions: Regions, point: FloatArray) -> bool:
    return any(intersects_bounds(region.bounds, calculate_bounds(point)) for region in regions)
