"""Geometries as WKB with a grid index, so that a query reads only the pages near its bounds."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from waypace.maps.array_archive import Arrays, pack_blobs, read_blobs
from waypace.maps.projection import (
    WORLD_SIZE,
    calculate_bounds,
    calculate_units_per_meter,
    intersects_bounds,
)
from waypace.tracks.geo import FloatArray, IndexArray

GeometryArray = NDArray[np.object_]

# A cell is 1.2 km wide at the equator.
CELLS_PER_AXIS = 2**15


def convert_to_cells(bounds: FloatArray) -> IndexArray:
    cells = (bounds / WORLD_SIZE + 0.5) * CELLS_PER_AXIS
    return cells.clip(0, CELLS_PER_AXIS - 1).astype(np.int64)


def build_geometry_table(geometries: GeometryArray) -> Arrays:
    """Index each geometry in every cell that its bounds overlap, with cells in row-major order."""
    bounds = shapely.bounds(geometries)
    min_column, min_row, max_column, max_row = convert_to_cells(bounds).T
    column_counts = max_column - min_column + 1
    cell_counts = column_counts * (max_row - min_row + 1)
    indexes = np.repeat(np.arange(len(geometries)), cell_counts)
    cell_offsets = np.arange(len(indexes)) - (cell_counts.cumsum() - cell_counts)[indexes]
    row_offsets, column_offsets = np.divmod(cell_offsets, column_counts[indexes])
    keys = (min_row[indexes] + row_offsets) * CELLS_PER_AXIS + min_column[indexes] + column_offsets
    order = keys.argsort(kind="stable")
    return {
        "bounds": bounds,
        "cell_keys": keys[order],
        "cell_members": indexes[order].astype(np.int32),
        **pack_blobs("wkb", list(shapely.to_wkb(geometries))),
    }


@dataclass(frozen=True)
class NearbyGeometries:
    indexes: IndexArray
    geometries: GeometryArray
    distances_m: FloatArray


@dataclass(frozen=True)
class GeometryTable:
    """`arrays` also holds the table's other columns, with one row per geometry."""

    arrays: Arrays

    def find_intersecting(self, bounds: FloatArray) -> IndexArray:
        """Return the sorted indexes of the geometries whose bounds intersect `bounds`."""
        min_column, min_row, max_column, max_row = convert_to_cells(bounds)
        row_keys = np.arange(min_row, max_row + 1)[:, np.newaxis] * CELLS_PER_AXIS
        key_ranges = row_keys + np.array([min_column, max_column + 1])
        ranges = self.arrays["cell_keys"].searchsorted(key_ranges).tolist()
        members = np.concatenate([self.arrays["cell_members"][start:end] for start, end in ranges])
        # With counts, np.unique sorts, which is several times faster here than its hash table.
        indexes, _ = np.unique(members, return_counts=True)
        candidates = self.arrays["bounds"].take(indexes, axis=0)
        return indexes[intersects_bounds(candidates, bounds)].astype(np.int64)

    def read_geometries(self, indexes: IndexArray) -> GeometryArray:
        return shapely.from_wkb(np.array(read_blobs("wkb", self.arrays, indexes), dtype=object))

    def find_nearby(self, point: FloatArray, radius_m: float) -> NearbyGeometries:
        units_per_meter = calculate_units_per_meter(point)
        indexes = self.find_intersecting(calculate_bounds(point, radius_m * units_per_meter))
        geometries = self.read_geometries(indexes)
        distances_m = shapely.distance(geometries, shapely.Point(point)) / units_per_meter
        is_nearby = distances_m <= radius_m
        return NearbyGeometries(indexes[is_nearby], geometries[is_nearby], distances_m[is_nearby])
