"""Generates different loops of one distance from one start."""

import math
import random

import numpy as np

from waypace.maps.projection import calculate_bounds, calculate_units_per_meter, unproject_points
from waypace.maps.regions import Region
from waypace.maps.routing.loop_search import Loop, LoopSearch, Offset
from waypace.maps.routing.snapping import EdgePosition
from waypace.maps.routing.subgraph import Subgraph
from waypace.tracks.geo import FloatArray

MAX_LOOP_COUNT = 3
# More outbound corners fit a longer loop into a confined network, such as an island.
CORNER_COUNTS_BY_ATTEMPT = [1] * 8 + [2] * 6 + [3] * 6
MAX_SHARED_FRACTION = 0.6
SUFFICIENT_SCORE = 0.2
# Steps of the golden angle spread any number of bearings evenly.
BEARING_STEP_RAD = math.pi * (3 - math.sqrt(5))
# Straight-line distances from the start, as fractions of the loop's distance.
SEARCH_RADIUS_FRACTION = 0.36
CORNER_DISTANCE_FRACTIONS = (0.2, 0.34)


def generate_loops(
    region: Region, start: EdgePosition, *, distance_m: float, seed: int
) -> list[FloatArray]:
    """Return the coordinates of up to MAX_LOOP_COUNT loops, the best first."""
    radius = SEARCH_RADIUS_FRACTION * distance_m * calculate_units_per_meter(start.point)
    subgraph = Subgraph(region.edges, calculate_bounds(start.point, radius), [start])
    search = LoopSearch(subgraph, distance_m)
    generator = random.Random(seed)
    first_bearing_rad = generator.uniform(0, math.tau)
    candidates: list[Loop] = []
    loops: list[Loop] = []
    for attempt_index, corner_count in enumerate(CORNER_COUNTS_BY_ATTEMPT):
        bearing_rad = first_bearing_rad + attempt_index * BEARING_STEP_RAD
        corner_distance_m = generator.uniform(*CORNER_DISTANCE_FRACTIONS) * distance_m
        loop = search.find_loop(build_corner_offsets(bearing_rad, corner_distance_m, corner_count))
        if loop:
            candidates.append(loop)
            loops = select_distinct_loops(subgraph, candidates)
        if len(loops) == MAX_LOOP_COUNT and loops[-1].score >= SUFFICIENT_SCORE:
            break
    return [unproject_points(subgraph.read_path_points(loop.path)) for loop in loops]


def build_corner_offsets(first_bearing_rad: float, distance_m: float, count: int) -> list[Offset]:
    bearings_rad = [first_bearing_rad + index * math.pi / 2 for index in range(count)]
    return [(distance_m * math.sin(angle), distance_m * math.cos(angle)) for angle in bearings_rad]


def select_distinct_loops(subgraph: Subgraph, candidates: list[Loop]) -> list[Loop]:
    loops: list[Loop] = []
    for candidate in sorted(candidates, key=lambda loop: loop.score, reverse=True):
        if not any(are_loops_similar(subgraph, candidate, loop) for loop in loops):
            loops.append(candidate)
    return loops[:MAX_LOOP_COUNT]


def are_loops_similar(subgraph: Subgraph, first: Loop, second: Loop) -> bool:
    shared_m = subgraph.lengths_m[np.intersect1d(first.edges, second.edges)].sum()
    return bool(shared_m > MAX_SHARED_FRACTION * subgraph.lengths_m[first.edges].sum())
