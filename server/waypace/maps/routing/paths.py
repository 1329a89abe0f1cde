"""Geometry along a path of (lat, lng) coordinates."""

import numpy as np
from numpy.typing import ArrayLike

from waypace.maps.projection import calculate_units_per_meter, project_coordinates, unproject_points
from waypace.tracks.geo import FloatArray, calculate_cumulative_distances_m


class MeasuredPath:
    def __init__(self, coordinates: FloatArray) -> None:
        self.coordinates = coordinates
        self.points = project_coordinates(coordinates)
        self.distances_m = calculate_cumulative_distances_m(coordinates)
        self.length_m = float(self.distances_m[-1])

    def interpolate_points(self, distances_m: ArrayLike) -> FloatArray:
        """Return the projected points at `distances_m`, which are clamped to the path."""
        positions_m = np.asarray(distances_m, dtype=np.float64)
        axes = [np.interp(positions_m, self.distances_m, axis) for axis in self.points.T]
        return np.stack(axes, axis=-1)

    def calculate_bearings_deg(self, starts_m: ArrayLike, ends_m: ArrayLike) -> FloatArray:
        east, north = (self.interpolate_points(ends_m) - self.interpolate_points(starts_m)).T
        bearings_deg: FloatArray = np.degrees(np.arctan2(east, north))
        return bearings_deg

    def truncate_coordinates(self, length_m: float) -> FloatArray:
        end = unproject_points(self.interpolate_points(length_m))
        return np.vstack([self.coordinates[self.distances_m < length_m], end])


def offset_point(
    point: FloatArray, bearings_rad: float | FloatArray, distance_m: float
) -> FloatArray:
    angles_rad: FloatArray = np.asarray(bearings_rad, dtype=np.float64)
    directions = np.stack([np.sin(angles_rad), np.cos(angles_rad)], axis=-1)
    points: FloatArray = point + directions * distance_m * calculate_units_per_meter(point)
    return points


def remove_spurs(coordinates: FloatArray, max_cycle_length_m: float) -> FloatArray:
    """Remove each stretch that is run out and back, and each cycle up to `max_cycle_length_m`."""
    distances_m = calculate_cumulative_distances_m(coordinates).tolist()
    vertices = list(map(tuple, coordinates.tolist()))
    kept_indexes: list[int] = []
    stack_indexes: dict[tuple[float, ...], int] = {}
    for index, vertex in enumerate(vertices):
        stack_index = stack_indexes.get(vertex, len(kept_indexes))
        is_revisit = (
            stack_index < len(kept_indexes) and vertices[kept_indexes[stack_index]] == vertex
        )
        if is_revisit and (
            stack_index >= len(kept_indexes) - 2
            or distances_m[index] - distances_m[kept_indexes[stack_index]] <= max_cycle_length_m
        ):
            del kept_indexes[stack_index + 1 :]
        else:
            stack_indexes[vertex] = len(kept_indexes)
            kept_indexes.append(index)
    return coordinates[kept_indexes]
