"""Collects the loops of one distance, from routed loops of any distance.

Where two loops from one start meet, the first part of one and the rest of the other form a third.
That gives many lengths without routing again.
"""

from collections.abc import Iterator
from itertools import islice

import numpy as np

from waypace.maps.routing.loop_scoring import (
    measure_repeated_fraction,
    measure_roundness,
    measure_shared_fraction,
)
from waypace.maps.routing.paths import MeasuredPath, remove_spurs
from waypace.tracks.geo import FloatArray

# Slightly under the promised 5% and 20%, because encoding the polyline rounds its coordinates.
MAX_DISTANCE_ERROR = 0.047
MAX_REPEATED_FRACTION = 0.18
MAX_SHARED_FRACTION = 0.6
MAX_CYCLE_FRACTION = 0.2
SUFFICIENT_ROUNDNESS = 0.25
MAX_SPLICE_COUNT = 4


def select_distinct_loops(loops: list[MeasuredPath]) -> list[MeasuredPath]:
    """Of loops that share most of their way, keep the roundest."""
    distinct_loops: list[MeasuredPath] = []
    for loop in sorted(loops, key=measure_roundness, reverse=True):
        if all(
            measure_shared_fraction(loop, other) <= MAX_SHARED_FRACTION for other in distinct_loops
        ):
            distinct_loops.append(loop)
    return distinct_loops


def splice_loops(head: MeasuredPath, tail: MeasuredPath, distance_m: float) -> Iterator[FloatArray]:
    """Yield loops of about `distance_m` that follow `head` to a shared vertex, and then `tail`."""
    head_keys, tail_keys = (path.coordinates @ [1, 1j] for path in (head, tail))
    _, head_indexes, tail_indexes = np.intersect1d(head_keys, tail_keys, return_indices=True)
    lengths_m = head.distances_m[head_indexes] + tail.length_m - tail.distances_m[tail_indexes]
    # Along a stretch that both run in the same direction, every vertex gives the same loop.
    _, indexes, counts = np.unique(lengths_m.round(), return_index=True, return_counts=True)
    is_usable = np.abs(lengths_m[indexes] / distance_m - 1) <= MAX_DISTANCE_ERROR
    for index in indexes[is_usable][np.argsort(-counts[is_usable])[:1]]:
        yield np.vstack(
            [head.coordinates[: head_indexes[index]], tail.coordinates[tail_indexes[index] :]]
        )


class LoopCandidates:
    def __init__(self, distance_m: float) -> None:
        self._distance_m = distance_m
        self._routed_loops: list[MeasuredPath] = []
        self.loops: list[MeasuredPath] = []

    def add_routed_loop(self, coordinates: FloatArray) -> float:
        """Return the loop's length without its spurs."""
        loop = self._add_if_valid(coordinates)
        both_directions = [loop, MeasuredPath(loop.coordinates[::-1])]
        spliced_loops = (
            spliced_loop
            for other in reversed(self._routed_loops)
            for head in both_directions
            for spliced_loop in splice_loops(head, other, self._distance_m)
        )
        for spliced_loop in islice(spliced_loops, MAX_SPLICE_COUNT):
            self._add_if_valid(spliced_loop)
        self._routed_loops += both_directions
        return loop.length_m

    def count_round_loops(self) -> int:
        return sum(measure_roundness(loop) >= SUFFICIENT_ROUNDNESS for loop in self.loops)

    def _add_if_valid(self, coordinates: FloatArray) -> MeasuredPath:
        loop = MeasuredPath(remove_spurs(coordinates, MAX_CYCLE_FRACTION * self._distance_m))
        if (
            abs(loop.length_m / self._distance_m - 1) <= MAX_DISTANCE_ERROR
            and measure_repeated_fraction(loop) <= MAX_REPEATED_FRACTION
        ):
            self.loops = select_distinct_loops([*self.loops, loop])
        return loop
