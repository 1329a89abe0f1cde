"""OpenStreetMap has no sea polygons, only coastlines that have the land on their left."""

import numpy as np
import shapely

from waypace.maps.geometry_table import GeometryArray
from waypace.tracks.geo import FloatArray, IndexArray

# The distance of a probe point from its coastline segment, as a fraction of the segment's length.
PROBE_OFFSET_FRACTION = 0.001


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
