"""Finds one loop as cheapest paths from the start, through two or more corners, and back.

The outbound path follows the given corners. One search from its end and one from the start, both
avoiding it, then give the loop through every possible last corner at once.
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
# The cost limit of each search, as a fraction of the loop's distance.
MAX_PATH_COST_FRACTION = 0.7
# The last vertices on the path to a corner often lead into a dead end, so they are dropped.
OUTBOUND_VERTEX_FRACTION = 0.85
DISTANCE_ERROR_WEIGHT = 6
REPETITION_WEIGHT = 3

# East and north of the start.
Offset = tuple[float, float]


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

    def find_loop(self, corner_offsets_m: list[Offset]) -> Loop | None:
        outbound_path = self._trace_towards(self._outbound_tree, corner_offsets_m[0])
        if len(outbound_path) < 2:
            return None
        for offset_m in corner_offsets_m[1:]:
            tree = self._search_from(outbound_path[-1], self._penalize_path(outbound_path))
            outbound_path = np.append(outbound_path, self._trace_towards(tree, offset_m)[1:])
        return self._close_loop(outbound_path)

    def _close_loop(self, outbound_path: IndexArray) -> Loop | None:
        subgraph = self._subgraph
        outbound_edges = subgraph.get_path_edges(outbound_path)
        repeated_m = np.zeros_like(subgraph.lengths_m)
        repeated_m[outbound_edges] = subgraph.lengths_m[outbound_edges]
        outbound_steps = self._measure_steps(outbound_path[:-1], outbound_path[1:], repeated_m)
        # The first pass over an outbound edge is no repetition.
        outbound_totals = outbound_steps.sum(axis=0) - [0, 0, repeated_m.sum(), 0]
        costs = self._penalize_path(outbound_path)
        corner_tree = self._search_from(outbound_path[-1], costs)
        return_tree = self._search_from(START_VERTEX, costs)

        # With the same predecessor in both trees, the loop would make a U-turn at the corner.
        corners = np.flatnonzero(
            (corner_tree >= 0) & (return_tree >= 0) & (corner_tree != return_tree)
        )
        if len(corners) == 0:
            return None
        scores = self._score_loops(
            outbound_totals
            + self._measure_tree_paths(corner_tree, repeated_m)[corners]
            # The return path is run backwards, which negates its area.
            + self._measure_tree_paths(return_tree, repeated_m)[corners] * [1, 1, 1, -1]
        )
        if np.isinf(scores.max()):
            return None
        corner = int(corners[scores.argmax()])
        middle_path, return_path = trace_path(corner_tree, corner), trace_path(return_tree, corner)
        path = np.concatenate([outbound_path, middle_path[1:-1], return_path[::-1]])
        return Loop(path, subgraph.get_path_edges(path), scores.max())

    def _search_from(self, source: int, costs: FloatArray) -> IndexArray:
        max_cost = MAX_PATH_COST_FRACTION * self._distance_m
        _, predecessors = self._subgraph.search_from(source, costs, max_cost)
        return predecessors

    def _penalize_path(self, path: IndexArray) -> FloatArray:
        costs = self._subgraph.costs.copy()
        costs[self._subgraph.get_path_edges(path)] *= OUTBOUND_COST_FACTOR
        return costs

    def _trace_towards(self, predecessors: IndexArray, offset_m: Offset) -> IndexArray:
        east_m, north_m = offset_m
        errors_m2 = (self._east_m - east_m) ** 2 + (self._north_m - north_m) ** 2
        errors_m2[predecessors < 0] = np.inf
        path = trace_path(predecessors, int(errors_m2.argmin()))
        return path[: math.ceil(OUTBOUND_VERTEX_FRACTION * len(path))]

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
        """An exact circle on paths scores 1, and a loop outside the limits minus infinity."""
        lengths_m, costs, repeated_m, areas_m2 = totals.T
        distance_errors = np.abs(lengths_m / self._distance_m - 1)
        repeated_fractions = repeated_m / lengths_m
        roundness = 4 * math.pi * np.abs(areas_m2) / lengths_m**2
        scores = (
            roundness
            - (costs / lengths_m - 1)
            - DISTANCE_ERROR_WEIGHT * distance_errors
            - REPETITION_WEIGHT * repeated_fractions
        )
        is_valid = (distance_errors <= MAX_DISTANCE_ERROR) & (
            repeated_fractions <= MAX_REPEATED_FRACTION
        )
        valid_scores: FloatArray = np.where(is_valid, scores, -np.inf)
        return valid_scores
