"""Joins waypoints along the pedestrian network."""

from dataclasses import dataclass

import numpy as np

from waypace.maps.engine import Costing
from waypace.maps.projection import project_coordinates
from waypace.maps.regions import Regions, select_covering_regions
from waypace.maps.schemas import StraightLegReason
from waypace.tracks.geo import FloatArray, calculate_length_m, calculate_steps_m

# Both limits are straight-line distances, and bound the work of one request.
MAX_LEG_DISTANCE_M = 20_000
MAX_TOTAL_DISTANCE_M = 200_000


@dataclass(frozen=True)
class Leg:
    coordinates: FloatArray
    straight_reason: StraightLegReason | None


def route_legs(regions: Regions, coordinates: FloatArray) -> list[Leg]:
    legs = []
    remaining_m: float = MAX_TOTAL_DISTANCE_M
    for index, distance_m in enumerate(calculate_steps_m(coordinates)):
        leg = route_leg(
            regions, coordinates[index : index + 2], Costing(), max_distance_m=remaining_m
        )
        if leg.straight_reason in (None, "no_path"):
            remaining_m -= distance_m
        legs.append(leg)
    return legs


def route_leg(
    regions: Regions,
    ends: FloatArray,
    costing: Costing,
    *,
    max_distance_m: float = MAX_LEG_DISTANCE_M,
) -> Leg:
    """Where regions overlap, one may lack a way that another has, so the lowest cost decides."""
    points = project_coordinates(ends)
    shared_regions = select_covering_regions(regions, points)
    distance_m = calculate_length_m(ends)
    if not shared_regions and not all(select_covering_regions(regions, point) for point in points):
        return build_straight_leg(regions, ends, "outside_map")
    if distance_m > min(MAX_LEG_DISTANCE_M, max_distance_m):
        return build_straight_leg(regions, ends, "too_long")
    paths = [path for region in shared_regions if (path := region.engine.find_path(ends, costing))]
    if not paths:
        return build_straight_leg(regions, ends, "no_path")
    return Leg(min(paths, key=lambda path: path.cost).coordinates, None)


def build_straight_leg(regions: Regions, ends: FloatArray, reason: StraightLegReason) -> Leg:
    """An end that is near a way moves onto it, where the neighbouring leg ends too."""
    return Leg(np.array([snap_coordinate(regions, end) for end in ends]), reason)


def snap_coordinate(regions: Regions, coordinate: FloatArray) -> FloatArray:
    for region in select_covering_regions(regions, project_coordinates(coordinate)):
        if (snapped_coordinate := region.engine.snap_coordinate(coordinate)) is not None:
            return snapped_coordinate
    return coordinate
