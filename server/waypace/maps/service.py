"""Routing and measuring on the imported regions. The synchronous functions are CPU-bound."""

from collections.abc import Sequence

import numpy as np
from fastapi.concurrency import run_in_threadpool

from waypace.kit.errors import InvalidFieldError
from waypace.kit.settings import MapSettings
from waypace.maps.engine import Costing
from waypace.maps.measurement import measure_leg, measure_polyline, round_coordinates
from waypace.maps.place_search import find_matching_places
from waypace.maps.places import find_place_name
from waypace.maps.projection import project_coordinates, unproject_points
from waypace.maps.regions import Regions, load_regions, select_covering_regions
from waypace.maps.routing.legs import route_leg, route_legs
from waypace.maps.routing.loop_alternatives import generate_laps, generate_out_and_back
from waypace.maps.routing.loops import generate_loops
from waypace.maps.routing.turns import find_turns
from waypace.maps.schemas import (
    CoveredRegion,
    LoopAlternative,
    LoopRequest,
    LoopResponse,
    MeasuredPolyline,
    Place,
    PlaceQuery,
    RouteTurns,
    ShortestPath,
    ShortestPathRequest,
    SnapResponse,
    Waypoint,
)
from waypace.tracks.geo import FloatArray, calculate_length_m
from waypace.tracks.summary_polyline import decode_valid_segments

MAX_TURNS_DISTANCE_M = 1_000_000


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
    coordinate = np.array([request.start.lat, request.start.lng])
    covering_regions = select_covering_regions(regions, project_coordinates(coordinate))
    if not covering_regions:
        return LoopResponse(loops=[], failure_reason="outside_map")
    starts = [
        (region, start)
        for region in covering_regions
        if (start := region.engine.snap_coordinate(coordinate)) is not None
    ]
    if not starts:
        return LoopResponse(loops=[], failure_reason="no_way_nearby")
    for region, start in starts:
        if loops := generate_loops(region, start, request):
            measured_loops = [measure_polyline(regions, loop) for loop in loops]
            return LoopResponse(loops=measured_loops, failure_reason=None)
    alternatives = [
        LoopAlternative(
            **dict(measure_polyline(regions, route.coordinates)), lap_count=route.lap_count
        )
        for generate_route in (generate_laps, generate_out_and_back)
        if (route := generate_route(*starts[0], request))
    ]
    return LoopResponse(loops=[], failure_reason="no_loop_of_distance", alternatives=alternatives)


def find_route_turns(settings: MapSettings, encoded_polyline: str) -> RouteTurns:
    segments = decode_valid_segments(encoded_polyline)
    if not segments or calculate_length_m(segments[0]) > MAX_TURNS_DISTANCE_M:
        raise InvalidFieldError(
            "polyline",
            f"polyline must be an encoded polyline of at most {MAX_TURNS_DISTANCE_M} m",
            code="bad_polyline",
        )
    return find_turns_both_ways(load_regions(settings), segments[0])


def find_turns_both_ways(regions: Regions, coordinates: FloatArray) -> RouteTurns:
    return RouteTurns(
        forward=find_turns(regions, coordinates), backward=find_turns(regions, coordinates[::-1])
    )


def find_shortest_path(settings: MapSettings, request: ShortestPathRequest) -> ShortestPath | None:
    regions = load_regions(settings)
    ends = np.array([(waypoint.lat, waypoint.lng) for waypoint in (request.start, request.end)])
    leg = route_leg(regions, ends, Costing(street_factor=1, busy_road_factor=1))
    if leg.straight_reason:
        return None
    coordinates = round_coordinates(leg.coordinates)
    return ShortestPath(
        **dict(measure_polyline(regions, coordinates)),
        turns=find_turns_both_ways(regions, coordinates),
    )


def search_places(settings: MapSettings, query: PlaceQuery) -> list[Place]:
    center = project_coordinates((query.lat, query.lng))
    return find_matching_places(load_regions(settings), query.text, center)


def list_covered_regions(settings: MapSettings) -> list[CoveredRegion]:
    covered_regions = []
    for region in sorted(load_regions(settings), key=lambda region: region.name):
        corners = unproject_points(region.bounds.reshape(2, 2)).round(5)
        south_west, north_east = (Waypoint(lat=lat, lng=lng) for lat, lng in corners)
        covered_regions.append(
            CoveredRegion(name=region.name, south_west=south_west, north_east=north_east)
        )
    return covered_regions
