"""Finds one loop as three cheapest paths: start → first corner → second corner → start.

The first corner lies on a given bearing. One search from it and one from the start, both avoiding
the outbound path, then give the loop through every possible second corner at once.
"""

import math
from dataclasses import dataclass

import numpy as np

from waypace.maps.projection import calculate_units_per_meter
from waypace.maps.routing.subgraph import START_VERTEX, Subgraph, trace_path
from waypace.tracks.geo import FloatArray, IndexArray

# Slightly under the promised 5% and 20%, because encoding the polyline rounds its coordinates.
MAX_DISTANCE_ERROR = 0.045
MAX_REPEATED_FRACTION = 0.18
OUTBOUND_COST_FACTOR = 4
# The cost limit of each of the three paths, as a fraction of the loop's distance.
MAX_PATH_COST_FRACTION = 0.7
DISTANCE_ERROR_WEIGHT = 6
REPETITION_WEIGHT = 3


@dataclass(frozen=True)
class Loop:
    path: IndexArray
    edges: IndexArray
    score: float


class LoopSearch:
    def __init__(self, subgraph: Subgraph, distance_m: float) -> None:
        self._subgraph = subgraph
        self._distance_m = distance_m
        start_point = subgraph.points[START_VERTEX]
        offsets_m = (subgraph.points - start_point) / calculate_units_per_meter(start_point)
        self._east_m, self._north_m = offsets_m.T.copy()
        self._outbound_tree = self._search_from(START_VERTEX, subgraph.costs)

    def find_loop(self, bearing_rad: float, corner_distance_m: float) -> Loop | None:
        subgraph = self._subgraph
        outbound_path = self._find_outbound_path(bearing_rad, corner_distance_m)
        if len(outbound_path) < 2:
            return None
        outbound_edges = subgraph.get_edges(outbound_path[:-1], outbound_path[1:])
        repeated_m = np.zeros_like(subgraph.lengths_m)
        outbound_totals = self._measure_steps(outbound_path[:-1], outbound_path[1:], repeated_m)
        repeated_m[outbound_edges] = subgraph.lengths_m[outbound_edges]
        costs = subgraph.costs.copy()
        costs[outbound_edges] *= OUTBOUND_COST_FACTOR
        corner_tree = self._search_from(outbound_path[-1], costs)
        return_tree = self._search_from(START_VERTEX, costs)

        # With the same predecessor in both trees, the loop would make a U-turn at the corner.
        corners = np.flatnonzero(
            (corner_tree >= 0) & (return_tree >= 0) & (corner_tree != return_tree)
        )
        if len(corners) == 0:
            return None
        scores = self._score_loops(
            outbound_totals.sum(axis=0)
            + self._measure_tree_paths(corner_tree, repeated_m)[corners]
            # The return path is run backwards, which negates its area.
            + self._measure_tree_paths(return_tree, repeated_m)[corners] * [1, 1, 1, -1]
        )
        if np.isinf(scores.max()):
            return None
        corner = int(corners[scores.argmax()])
        middle_path, return_path = trace_path(corner_tree, corner), trace_path(return_tree, corner)
        path = np.concatenate([outbound_path, middle_path[1:-1], return_path[::-1]])
        return Loop(path, subgraph.get_edges(path[:-1], path[1:]), scores.max())

    def _search_from(self, source: int, costs: FloatArray) -> IndexArray:
        max_cost = MAX_PATH_COST_FRACTION * self._distance_m
        _, predecessors = self._subgraph.search_from(source, costs, max_cost)
        return predecessors

    def _find_outbound_path(self, bearing_rad: float, corner_distance_m: float) -> IndexArray:
        east_errors_m = self._east_m - corner_distance_m * math.sin(bearing_rad)
        north_errors_m = self._north_m - corner_distance_m * math.cos(bearing_rad)
        errors = np.where(self._outbound_tree >= 0, east_errors_m**2 + north_errors_m**2, np.inf)
        path = trace_path(self._outbound_tree, int(errors.argmin()))
        # The last vertices often lead into a dead end.
        return path[: math.ceil(0.85 * len(path))]

    def _measure_steps(
        self, starts: IndexArray, ends: IndexArray, repeated_m: FloatArray
    ) -> FloatArray:
        """Return a row per step: length, cost, repeated length and signed (shoelace) area."""
        edges = self._subgraph.get_edges(starts, ends)
        east_m, north_m = self._east_m, self._north_m
        areas_m2 = (east_m[starts] * north_m[ends] - east_m[ends] * north_m[starts]) / 2
        lengths_m, costs = self._subgraph.lengths_m[edges], self._subgraph.costs[edges]
        return np.column_stack([lengths_m, costs, repeated_m[edges], areas_m2])

    def _measure_tree_paths(self, predecessors: IndexArray, repeated_m: FloatArray) -> FloatArray:
        """Sum the steps from the tree's root to every vertex, by pointer jumping."""
        vertices = np.flatnonzero(predecessors >= 0)
        totals = np.zeros((len(predecessors), 4))
        totals[vertices] = self._measure_steps(predecessors[vertices], vertices, repeated_m)
        ancestors = np.where(predecessors >= 0, predecessors, np.arange(len(predecessors)))
        while not np.array_equal(next_ancestors := ancestors[ancestors], ancestors):
            totals += totals.take(ancestors, axis=0)
            ancestors = next_ancestors
        return totals

    def _score_loops(self, totals: FloatArray) -> FloatArray:
        """Favour round loops on quiet ways. A loop outside the limits scores minus infinity."""
        lengths_m, costs, repeated_m, areas_m2 = totals.T
        distance_errors = np.abs(lengths_m / self._distance_m - 1)
        repeated_fractions = repeated_m / lengths_m
        roundness = 4 * math.pi * np.abs(areas_m2) / lengths_m**2
        scores = (
            roundness
            - costs / lengths_m
            - DISTANCE_ERROR_WEIGHT * distance_errors
            - REPETITION_WEIGHT * repeated_fractions
        )
        is_valid = (distance_errors <= MAX_DISTANCE_ERROR) & (
            repeated_fractions <= MAX_REPEATED_FRACTION
        )
        return np.where(is_valid, scores, -np.inf)
