"""Generates different loops of one distance from one start.

A loop is routed through via points on a circle that passes the start. The circle is rescaled until
the loop has the requested distance, and the circles with the best surroundings are tried first.
Every routed loop is also a source of candidates: see `loop_candidates`.
"""

import math
import random
from itertools import product

import numpy as np

from waypace.maps.engine import Costing
from waypace.maps.projection import project_coordinates, unproject_points
from waypace.maps.regions import Region
from waypace.maps.routing.hairpins import remove_hairpins
from waypace.maps.routing.loop_candidates import MAX_CYCLE_FRACTION, LoopCandidates
from waypace.maps.routing.loop_scoring import SURROUNDINGS_SAMPLE_COUNT, LoopScorer
from waypace.maps.routing.paths import offset_point, remove_spurs
from waypace.maps.schemas import LoopRequest
from waypace.tracks.geo import FloatArray

MAX_LOOP_COUNT = 3
BEARING_COUNT = 12
MAX_RESCALE_COUNT = 3
# Logarithms of the scale. A smaller change finds the same loop, and a larger one is hopeless.
MIN_RESCALE_CHANGE = 0.04
MAX_RESCALE_CHANGE = 1.1
# The search ends after the first limit once it has a loop, and after the second regardless.
PREFERRED_ROUTE_COUNT = 12
MAX_ROUTE_COUNT = 50
# More via points fit a longer loop into a confined network, such as an island.
VIA_COUNTS = (3, 6)
MAX_SCORED_COUNT = 6
# A typical loop's length, as a multiple of its circle's radius.
INITIAL_LENGTH_PER_RADIUS = 7.2
# Lets another seed try other circles first, among those with similar surroundings.
SCORE_JITTER = 0.15


def build_loop_costing(request: LoopRequest) -> Costing:
    """A loop has no destination to hurry to, so it prefers paths more than a leg does."""
    return Costing(street_factor=1.25, busy_road_factor=1.8, avoids_hills=request.terrain == "flat")


def build_circle(start: FloatArray, bearing_rad: float, radius_m: float, count: int) -> FloatArray:
    """Return `count` projected points. The first and the last are at the coordinate `start`."""
    center = offset_point(project_coordinates(start), bearing_rad, radius_m)
    return offset_point(center, bearing_rad + np.linspace(-math.pi, math.pi, count), radius_m)


class LoopSearch:
    def __init__(self, region: Region, start: FloatArray, request: LoopRequest) -> None:
        self._region = region
        self._start = start
        self._request = request
        self.candidates = LoopCandidates(request.distance_m)
        self.route_count = 0

    def search_bearing(self, bearing_rad: float, via_count: int) -> None:
        radius_m = self._request.distance_m / INITIAL_LENGTH_PER_RADIUS
        previous_count = self.candidates.count_round_loops()
        for _ in range(MAX_RESCALE_COUNT):
            coordinates = self._route_circle(bearing_rad, radius_m, via_count)
            if coordinates is None:
                return
            length_m = self.candidates.add_routed_loop(coordinates)
            if self.candidates.count_round_loops() > previous_count:
                return
            scale = self._request.distance_m / max(length_m, 1)
            if not MIN_RESCALE_CHANGE < abs(math.log(scale)) < MAX_RESCALE_CHANGE:
                return
            radius_m *= scale

    def _route_circle(
        self, bearing_rad: float, radius_m: float, via_count: int
    ) -> FloatArray | None:
        self.route_count += 1
        vias = unproject_points(build_circle(self._start, bearing_rad, radius_m, via_count + 2))[
            1:-1
        ]
        engine, costing = self._region.engine, build_loop_costing(self._request)
        path = engine.find_path(
            np.vstack([self._start, vias, self._start]), costing, via_radius_m=round(2 * radius_m)
        )
        if path is None:
            return None
        max_spur_m = MAX_CYCLE_FRACTION * self._request.distance_m
        coordinates = np.vstack([self._start, path.coordinates[1:-1], self._start])
        return remove_hairpins(engine, remove_spurs(coordinates, max_spur_m), costing, max_spur_m)


def rank_bearings(scorer: LoopScorer, start: FloatArray, request: LoopRequest) -> list[float]:
    generator = random.Random(request.seed)
    bearings_rad = (np.arange(BEARING_COUNT) + generator.random()) * math.tau / BEARING_COUNT
    radius_m = request.distance_m / INITIAL_LENGTH_PER_RADIUS
    circles = [
        build_circle(start, bearing_rad, radius_m, SURROUNDINGS_SAMPLE_COUNT)
        for bearing_rad in bearings_rad
    ]
    jitters = [generator.uniform(0, SCORE_JITTER) for _ in circles]
    scores = scorer.score_surroundings(np.array(circles)) + jitters
    ranked_bearings_rad: list[float] = bearings_rad[np.argsort(-scores)].tolist()
    return ranked_bearings_rad


def generate_loops(
    region: Region, start: FloatArray, request: LoopRequest, *, max_count: int = MAX_LOOP_COUNT
) -> list[FloatArray]:
    """Return the coordinates of up to `max_count` loops, the best first. `start` is on a way."""
    scorer = LoopScorer(region, project_coordinates(start), request)
    search = LoopSearch(region, start, request)
    bearings_rad = rank_bearings(scorer, start, request)
    for via_count, bearing_rad in product(VIA_COUNTS, bearings_rad):
        search.search_bearing(bearing_rad, via_count)
        route_limit = PREFERRED_ROUTE_COUNT if search.candidates.loops else MAX_ROUTE_COUNT
        if search.candidates.count_round_loops() >= max_count or search.route_count >= route_limit:
            break
    loops = search.candidates.loops[:MAX_SCORED_COUNT]
    return [
        loop.coordinates for loop in sorted(loops, key=scorer.score_loop, reverse=True)[:max_count]
    ]
