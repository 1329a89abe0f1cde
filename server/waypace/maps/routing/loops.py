"""Generates different loops of one distance from one start."""

import math
import random

import numpy as np

from waypace.maps.projection import calculate_bounds, calculate_units_per_meter, unproject_points
from waypace.maps.regions import Region
from waypace.maps.routing.loop_search import Loop, LoopSearch
from waypace.maps.routing.snapping import EdgePosition
from waypace.maps.routing.subgraph import Subgraph
from waypace.tracks.geo import FloatArray

MAX_LOOP_COUNT = 3
MAX_ATTEMPT_COUNT = 12
MAX_SHARED_FRACTION = 0.6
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
    loops: list[Loop] = []
    for attempt_index in range(MAX_ATTEMPT_COUNT):
        loop = search.find_loop(
            bearing_rad=first_bearing_rad + attempt_index * BEARING_STEP_RAD,
            corner_distance_m=generator.uniform(*CORNER_DISTANCE_FRACTIONS) * distance_m,
        )
        if loop and not any(are_loops_similar(subgraph, loop, other) for other in loops):
            loops.append(loop)
        if len(loops) == MAX_LOOP_COUNT:
            break
    loops.sort(key=lambda loop: loop.score, reverse=True)
    return [unproject_points(subgraph.read_path_points(loop.path)) for loop in loops]


def are_loops_similar(subgraph: Subgraph, first: Loop, second: Loop) -> bool:
    shared_m = subgraph.lengths_m[np.intersect1d(first.edges, second.edges)].sum()
    return bool(shared_m > MAX_SHARED_FRACTION * subgraph.lengths_m[first.edges].sum())
