"""Joins waypoints along the pedestrian network."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from waypace.maps.projection import (
    calculate_bounds,
    calculate_units_per_meter,
    project_coordinates,
    unproject_points,
)
from waypace.maps.regions import Region, Regions
from waypace.maps.routing.snapping import EdgePosition, is_inside_regions, snap_point
from waypace.maps.routing.subgraph import END_VERTEX, START_VERTEX, Subgraph, trace_path
from waypace.maps.schemas import StraightLegReason
from waypace.tracks.geo import FloatArray, calculate_haversine_m

# Both limits are straight-line distances, and bound the work of one request.
MAX_LEG_DISTANCE_M = 20_000
MAX_TOTAL_DISTANCE_M = 200_000
INITIAL_DETOUR_FACTOR = 1.6
INITIAL_DETOUR_M = 200
MAX_DETOUR_M = 10_000


@dataclass(frozen=True)
class SnappedWaypoint:
    coordinate: FloatArray
    positions: dict[Region, EdgePosition]
    is_outside_map: bool


@dataclass(frozen=True)
class Leg:
    coordinates: FloatArray
    straight_reason: StraightLegReason | None


def route_legs(regions: Regions, coordinates: FloatArray) -> list[Leg]:
    legs = []
    remaining_m: float = MAX_TOTAL_DISTANCE_M
    for start, end in pairwise(snap_waypoint(regions, coordinate) for coordinate in coordinates):
        straight_line = np.array([start.coordinate, end.coordinate])
        distance_m = float(calculate_haversine_m(*straight_line.ravel()))
        if start.is_outside_map or end.is_outside_map:
            legs.append(Leg(straight_line, "outside_map"))
        elif distance_m > min(MAX_LEG_DISTANCE_M, remaining_m):
            legs.append(Leg(straight_line, "too_long"))
        else:
            remaining_m -= distance_m
            legs.append(route_leg(start, end) or Leg(straight_line, "no_path"))
    return legs


def snap_waypoint(regions: Regions, coordinate: FloatArray) -> SnappedWaypoint:
    point = project_coordinates(coordinate)
    positions = snap_point(regions, point)
    if not positions:
        return SnappedWaypoint(coordinate, {}, is_outside_map=not is_inside_regions(regions, point))
    snapped_point = next(iter(positions.values())).point
    return SnappedWaypoint(unproject_points(snapped_point), positions, is_outside_map=False)


def route_leg(start: SnappedWaypoint, end: SnappedWaypoint) -> Leg | None:
    """Where regions overlap, one may lack a way that another has, so the lowest cost decides."""
    paths = [
        path
        for region, position in start.positions.items()
        if region in end.positions and (path := find_path(region, position, end.positions[region]))
    ]
    if not paths:
        return None
    _, points = min(paths, key=lambda path: path[0])
    return Leg(np.vstack([start.coordinate, unproject_points(points[1:-1]), end.coordinate]), None)


def find_path(
    region: Region, start: EdgePosition, end: EdgePosition
) -> tuple[float, FloatArray] | None:
    """Return the cost and points of the cheapest path.

    No edge costs less than its length. So a path is optimal once the search has covered every
    path that is no longer than its cost.
    """
    center = (start.point + end.point) / 2
    units_per_meter = calculate_units_per_meter(center)
    offset_m = (end.point - start.point) / units_per_meter
    length_m = INITIAL_DETOUR_FACTOR * np.hypot(*offset_m) + INITIAL_DETOUR_M
    max_length_m = length_m + MAX_DETOUR_M
    while True:
        # Paths of up to length_m lie in an ellipse whose foci are the start and the end.
        half_size = np.sqrt(length_m**2 - offset_m[::-1] ** 2) / 2 * units_per_meter
        subgraph = Subgraph(region.edges, calculate_bounds(center, half_size), [start, end])
        vertex_costs, predecessors = subgraph.search_from(START_VERTEX, subgraph.costs)
        cost = vertex_costs[END_VERTEX]
        if cost <= length_m or length_m == max_length_m:
            break
        length_m = min(cost + 1, 3 * length_m, max_length_m)
    if np.isinf(cost):
        return None
    return cost, subgraph.read_path_points(trace_path(predecessors, END_VERTEX))
