"""Routing and measuring on the imported regions. The synchronous functions are CPU-bound."""

from collections.abc import Sequence

import numpy as np
from fastapi.concurrency import run_in_threadpool

from waypace.kit.settings import MapSettings
from waypace.maps.measurement import measure_leg, measure_polyline
from waypace.maps.places import find_place_name
from waypace.maps.projection import project_coordinates
from waypace.maps.regions import load_regions
from waypace.maps.routing.legs import route_legs
from waypace.maps.routing.loops import generate_loops
from waypace.maps.routing.snapping import is_inside_regions, snap_point
from waypace.maps.schemas import (
    LoopRequest,
    LoopResponse,
    MeasuredPolyline,
    SnapResponse,
    Waypoint,
)


class PolylineDescription(MeasuredPolyline):
    start_place_name: str | None


async def describe_polyline(
    settings: MapSettings, coordinates: Sequence[tuple[float, float]]
) -> PolylineDescription:
    """Measure one or more (lat, lng) coordinates, which need not follow a way."""

    def build_description() -> PolylineDescription:
        regions = load_regions(settings)
        return PolylineDescription(
            **dict(measure_polyline(regions, np.array(coordinates, dtype=np.float64))),
            start_place_name=find_place_name(regions, project_coordinates(coordinates[0])),
        )

    return await run_in_threadpool(build_description)


def snap_waypoints(settings: MapSettings, waypoints: Sequence[Waypoint]) -> SnapResponse:
    regions = load_regions(settings)
    legs = route_legs(regions, np.array([(waypoint.lat, waypoint.lng) for waypoint in waypoints]))
    route = measure_polyline(regions, np.vstack([leg.coordinates for leg in legs]))
    return SnapResponse(**dict(route), legs=[measure_leg(leg) for leg in legs])


def find_loops(settings: MapSettings, request: LoopRequest) -> LoopResponse:
    regions = load_regions(settings)
    point = project_coordinates((request.start.lat, request.start.lng))
    positions = snap_point(regions, point)
    for region, start in positions.items():
        if loops := generate_loops(region, start, distance_m=request.distance_m, seed=request.seed):
            measured_loops = [measure_polyline(regions, loop) for loop in loops]
            return LoopResponse(loops=measured_loops, failure_reason=None)
    if positions:
        return LoopResponse(loops=[], failure_reason="no_loop_of_distance")
    if is_inside_regions(regions, point):
        return LoopResponse(loops=[], failure_reason="no_way_nearby")
    return LoopResponse(loops=[], failure_reason="outside_map")
