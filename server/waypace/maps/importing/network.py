"""Builds the routing graph: vertices are junctions, and edges the parts of ways between them."""

import numpy as np
import shapely
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from waypace.maps.array_archive import Arrays
from waypace.maps.geometry_table import GeometryArray, build_geometry_table
from waypace.maps.importing.extract import WalkableWay
from waypace.maps.projection import BoolArray, calculate_units_per_meter, project_coordinates
from waypace.tracks.geo import FloatArray, IndexArray

# A waypoint that snapped to an isolated courtyard or platform could be joined to nothing.
MIN_COMPONENT_LENGTH_M = 1_000


def build_edge_table(ways: list[WalkableWay], blocked_node_ids: list[int]) -> Arrays:
    """The nodes of all ways form one sequence. A span is an edge's first and last index in it."""
    node_ids = np.concatenate([way.node_ids for way in ways])
    locations, way_indexes = shapely.get_coordinates([way.line for way in ways], return_index=True)
    points = project_coordinates(locations[:, ::-1])
    is_blocked = np.isin(node_ids, blocked_node_ids)
    spans = find_edge_spans(node_ids, way_indexes, is_blocked)
    vertices = assign_vertex_numbers(node_ids[spans], is_blocked[spans])

    lines: GeometryArray = np.array(
        [shapely.linestrings(points[first : last + 1]) for first, last in spans.tolist()]
    )
    lengths_m = shapely.length(lines) / calculate_units_per_meter(points[spans].mean(axis=1))
    costs = lengths_m * np.array([way.cost_factor for way in ways])[way_indexes[spans[:, 0]]]
    edges = select_distinct_edges(vertices, costs)
    edges = edges[detect_large_components(vertices[edges], lengths_m[edges])]
    return {
        **build_geometry_table(lines[edges]),
        "vertices": vertices[edges].astype(np.int32),
        "endpoints": points[spans[edges]],
        "length_m": lengths_m[edges],
        "cost": costs[edges],
    }


def detect_duplicates(values: IndexArray) -> BoolArray:
    _, inverse, counts = np.unique(values, axis=0, return_inverse=True, return_counts=True)
    return counts[inverse] > 1


def split_ways(way_indexes: IndexArray, is_vertex: BoolArray) -> IndexArray:
    indexes = np.flatnonzero(is_vertex)
    spans = np.column_stack([indexes[:-1], indexes[1:]])
    return spans.compress(np.diff(way_indexes[indexes]) == 0, axis=0)


def find_edge_spans(
    node_ids: IndexArray, way_indexes: IndexArray, is_blocked: BoolArray
) -> IndexArray:
    is_way_end = (np.diff(way_indexes, prepend=-1) != 0) | (np.diff(way_indexes, append=-1) != 0)
    is_vertex = is_way_end | is_blocked | detect_duplicates(node_ids)
    spans = split_ways(way_indexes, is_vertex)
    # An adjacency matrix holds one edge per pair of vertices, so rings and parallel edges are
    # split at every node.
    end_ids = np.sort(node_ids[spans])
    for first, last in spans[detect_duplicates(end_ids) | (end_ids[:, 0] == end_ids[:, 1])]:
        is_vertex[first:last] = True
    return split_ways(way_indexes, is_vertex)


def assign_vertex_numbers(node_ids: IndexArray, is_blocked: BoolArray) -> IndexArray:
    """Each edge gets its own vertex at a blocked node, so paths reach a barrier and end there."""
    distinct_ids, vertices = np.unique(node_ids, return_inverse=True)
    vertices[is_blocked] = len(distinct_ids) + np.arange(is_blocked.sum())
    return vertices


def select_distinct_edges(vertices: IndexArray, costs: FloatArray) -> IndexArray:
    """Keep the cheapest edge where ways overlap, and drop those that a repeated node creates."""
    order = costs.argsort()
    _, first_indexes = np.unique(np.sort(vertices[order]), axis=0, return_index=True)
    edges = order[first_indexes]
    return edges.compress(vertices[edges, 0] != vertices[edges, 1])


def detect_large_components(vertices: IndexArray, lengths_m: FloatArray) -> BoolArray:
    """Return which edges are in the largest connected component or another that is long enough."""
    vertex_count = vertices.max() + 1
    graph = coo_array((np.ones(len(vertices)), vertices.T), shape=(vertex_count, vertex_count))
    _, vertex_labels = connected_components(graph, directed=False)
    edge_labels = vertex_labels[vertices[:, 0]]
    component_lengths_m = np.bincount(edge_labels, weights=lengths_m)
    min_length_m = min(MIN_COMPONENT_LENGTH_M, component_lengths_m.max())
    is_large: BoolArray = component_lengths_m[edge_labels] >= min_length_m
    return is_large
