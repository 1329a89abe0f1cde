"""Routes of the requested distance for a start from which no loop is that long."""

import math
from dataclasses import dataclass

import numpy as np

from waypace.maps.projection import calculate_units_per_meter, project_coordinates, unproject_points
from waypace.maps.regions import Region
from waypace.maps.routing.loops import build_loop_costing, generate_loops
from waypace.maps.routing.paths import MeasuredPath, offset_point, remove_spurs
from waypace.maps.schemas import LoopRequest
from waypace.tracks.geo import FloatArray

MIN_LAP_DISTANCE_M = 400
# Each attempt has about this many times as many laps as the one before.
LAP_COUNT_GROWTH = 1.5
MAX_LAP_ATTEMPT_COUNT = 4
OUTBOUND_BEARING_COUNT = 8


@dataclass(frozen=True)
class AlternativeRoute:
    coordinates: FloatArray
    lap_count: int | None


def generate_laps(
    region: Region, start: FloatArray, request: LoopRequest
) -> AlternativeRoute | None:
    """A lap is at most three times as long as the region's diagonal."""
    diagonal = math.dist(region.bounds[:2], region.bounds[2:])
    max_lap_m = 3 * diagonal / float(calculate_units_per_meter(project_coordinates(start)))
    lap_count = max(2, math.ceil(request.distance_m / max(max_lap_m, MIN_LAP_DISTANCE_M)))
    for _ in range(MAX_LAP_ATTEMPT_COUNT):
        lap_request = request.model_copy(update={"distance_m": request.distance_m / lap_count})
        if lap_request.distance_m < MIN_LAP_DISTANCE_M:
            break
        if laps := generate_loops(region, start, lap_request, max_count=1):
            return AlternativeRoute(np.vstack(laps * lap_count), lap_count)
        lap_count = int(lap_count * LAP_COUNT_GROWTH)
    return None


def generate_out_and_back(
    region: Region, start: FloatArray, request: LoopRequest
) -> AlternativeRoute | None:
    outbound_m = request.distance_m / 2
    bearings_rad = request.seed + np.linspace(0, math.tau, OUTBOUND_BEARING_COUNT, endpoint=False)
    for target in offset_point(project_coordinates(start), bearings_rad, outbound_m):
        end = region.engine.snap_coordinate(unproject_points(target), radius_m=outbound_m)
        if end is None:
            continue
        if path := region.engine.find_path(np.array([start, end]), build_loop_costing(request)):
            outbound_path = MeasuredPath(remove_spurs(path.coordinates, 0))
            if outbound_path.length_m >= outbound_m:
                coordinates = outbound_path.truncate_coordinates(outbound_m)
                return AlternativeRoute(np.vstack([coordinates, coordinates[::-1]]), None)
    return None
