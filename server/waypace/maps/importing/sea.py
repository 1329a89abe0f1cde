"""OpenStreetMap has no sea polygons, only coastlines that have the land on their left."""

import math
import sqlite3
from itertools import pairwise, product

import numpy as np
import shapely

from waypace.maps.feature_store import GeometryArray, query_features
from waypace.maps.importing.feature_writer import FeatureWriter
from waypace.tracks.geo import FloatArray, IndexArray

# The distance of a probe point from its coastline segment, as a fraction of the segment's length.
PROBE_OFFSET_FRACTION = 0.001
# In projected units. The coastline of one cell is in memory at a time.
MAX_CELL_SIZE = 40_000


def write_sea(connection: sqlite3.Connection, writer: FeatureWriter, bounds: FloatArray) -> None:
    """A cell that no coastline crosses stays land, even far out at sea."""
    column_ranges, row_ranges = (
        pairwise(np.linspace(start, end, math.ceil((end - start) / MAX_CELL_SIZE) + 1))
        for start, end in bounds.reshape(2, 2).T
    )
    for (min_x, max_x), (min_y, max_y) in product(column_ranges, row_ranges):
        cell_bounds = np.array([min_x, min_y, max_x, max_y])
        _, coastlines = query_features(connection, "coastlines", cell_bounds)
        if len(coastlines) > 0:
            polygons = build_sea_polygons(coastlines, cell_bounds)
            writer.insert_projected_features("water", polygons, [None] * len(polygons))


def build_sea_polygons(coastlines: GeometryArray, bounds: FloatArray) -> GeometryArray:
    """Cut `bounds` along the coastlines and return the faces on their right."""
    box = shapely.box(*bounds.tolist())
    merged = shapely.line_merge(shapely.MultiLineString(list(coastlines)), directed=True)
    # A clipped coastline stops short of the bounds, and would not separate two faces.
    open_ends = shapely.get_parts(merged.boundary)
    extensions = shapely.shortest_line(open_ends, box.buffer(1, join_style="mitre").exterior)
    linework = shapely.union_all([merged, box.exterior, *extensions])
    faces = shapely.get_parts(shapely.polygonize([linework]))
    faces = faces[shapely.contains(box, shapely.point_on_surface(faces))]

    points, line_indexes = shapely.get_coordinates(coastlines, return_index=True)
    is_segment = np.diff(line_indexes) == 0
    starts, ends = points[:-1][is_segment], points[1:][is_segment]
    right_offsets = (ends - starts)[:, ::-1] * [PROBE_OFFSET_FRACTION, -PROBE_OFFSET_FRACTION]
    sea_counts = count_contained_points(faces, (starts + ends) / 2 + right_offsets)
    land_counts = count_contained_points(faces, (starts + ends) / 2 - right_offsets)
    # A face with coastline on both sides results from broken data, and stays land.
    return faces[sea_counts > 2 * land_counts]


def count_contained_points(polygons: GeometryArray, points: FloatArray) -> IndexArray:
    point_tree = shapely.STRtree(np.asarray(shapely.points(points)))
    polygon_indexes, _ = point_tree.query(polygons, "contains")
    return np.bincount(polygon_indexes, minlength=len(polygons))
