"""The part of a region's network that one search needs, so its cost ignores the region's size."""

from collections.abc import Sequence

import numpy as np
import shapely
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra
from shapely.ops import substring

from waypace.maps.geometry_table import GeometryTable
from waypace.maps.routing.snapping import EdgePosition
from waypace.tracks.geo import FloatArray, IndexArray

START_VERTEX = 0
END_VERTEX = 1


class Subgraph:
    """An undirected graph of the edges within `bounds`, with a new vertex at each of `positions`.

    Vertex `i` is at `positions[i]`. Vertex and edge numbers are local to the subgraph.
    """

    def __init__(
        self, edges: GeometryTable, bounds: FloatArray, positions: Sequence[EdgePosition]
    ) -> None:
        self._table = edges
        # The first rows are reserved for the second parts of the edges that `positions` split.
        self._table_indexes = np.concatenate(
            [[position.edge_index for position in positions], edges.find_intersecting(bounds)]
        )
        vertex_ids, vertices = np.unique(self._read_column("vertices"), return_inverse=True)
        self._edge_vertices = vertices + len(positions)
        self.points: FloatArray = np.empty((len(vertex_ids) + len(positions), 2))
        self.points[self._edge_vertices] = self._read_column("endpoints")
        self._fractions = np.tile([0.0, 1.0], (len(self._table_indexes), 1))
        self._fractions[: len(positions)] = np.nan
        for index, position in enumerate(positions):
            self._split_edge(index, position)

        proportions = self._fractions[:, 1] - self._fractions[:, 0]
        self.lengths_m: FloatArray = self._read_column("length_m") * proportions
        self.costs: FloatArray = self._read_column("cost") * proportions
        directed_edges = np.arange(len(self._table_indexes)).repeat(2)
        self._edge_matrix = csr_array(
            (directed_edges, (self._edge_vertices.ravel(), self._edge_vertices[:, ::-1].ravel())),
            shape=(len(self.points), len(self.points)),
        )

    def _read_column(self, name: str) -> FloatArray:
        return self._table.arrays[name].take(self._table_indexes, axis=0)

    def _split_edge(self, index: int, position: EdgePosition) -> None:
        """End the edge at the new vertex `index`, and continue it as the new edge `index`."""
        edge = next(
            edge
            for edge in np.flatnonzero(self._table_indexes == position.edge_index)
            if self._fractions[edge, 0] <= position.fraction <= self._fractions[edge, 1]
        )
        self.points[index] = position.point
        self._edge_vertices[index] = index, self._edge_vertices[edge, 1]
        self._fractions[index] = position.fraction, self._fractions[edge, 1]
        self._edge_vertices[edge, 1] = index
        self._fractions[edge, 1] = position.fraction

    def search_from(
        self, source: int, costs: FloatArray, max_cost: float = np.inf
    ) -> tuple[FloatArray, IndexArray]:
        """Return each vertex's cost (infinite if unreached) and predecessor (negative if none)."""
        matrix = self._edge_matrix
        graph = csr_array((costs[matrix.data], matrix.indices, matrix.indptr), shape=matrix.shape)
        vertex_costs, predecessors = dijkstra(
            graph, indices=source, return_predecessors=True, limit=max_cost
        )
        return vertex_costs, predecessors

    def get_edges(self, from_vertices: IndexArray, to_vertices: IndexArray) -> IndexArray:
        edges: IndexArray = self._edge_matrix[from_vertices, to_vertices]
        return edges

    def get_path_edges(self, path: IndexArray) -> IndexArray:
        return self.get_edges(path[:-1], path[1:])

    def read_path_points(self, path: IndexArray) -> FloatArray:
        edges = self.get_path_edges(path)
        lines = self._table.read_geometries(self._table_indexes[edges])
        for index in np.flatnonzero(np.diff(self._fractions[edges]) < 1):
            start_fraction, end_fraction = self._fractions[edges[index]]
            lines[index] = substring(lines[index], start_fraction, end_fraction, normalized=True)
        is_reversed = self._edge_vertices[edges, 0] != path[:-1]
        lines[is_reversed] = shapely.reverse(lines[is_reversed])
        return shapely.get_coordinates(lines)


def trace_path(predecessors: IndexArray, target: int) -> IndexArray:
    """Return the vertices from the source of a search to `target`."""
    path = [target]
    while predecessors[path[-1]] >= 0:
        path.append(predecessors[path[-1]])
    return np.array(path[::-1])
