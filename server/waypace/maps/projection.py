"""The spherical Mercator projection in which regions store all geometry.

A coordinate is (lat, lng) in degrees and a point is its projected (x, y). One projected unit is a
metre at the equator, and less towards the poles.
"""

import math

import numpy as np
from numpy.typing import ArrayLike, NDArray

from waypace.tracks.geo import EARTH_RADIUS_M, FloatArray

BoolArray = NDArray[np.bool_]

MAX_LATITUDE = 85.051129
WORLD_SIZE = 2 * math.pi * EARTH_RADIUS_M


def project_coordinates(coordinates: ArrayLike) -> FloatArray:
    lat, lng = np.asarray(coordinates, dtype=np.float64).T
    y = np.arcsinh(np.tan(np.radians(lat.clip(-MAX_LATITUDE, MAX_LATITUDE))))
    return np.stack([np.radians(lng) * EARTH_RADIUS_M, y * EARTH_RADIUS_M], axis=-1)


def unproject_points(points: FloatArray) -> FloatArray:
    x, y = points.T / EARTH_RADIUS_M
    return np.stack([np.degrees(np.arctan(np.sinh(y))), np.degrees(x)], axis=-1)


def calculate_units_per_meter(points: FloatArray) -> FloatArray:
    return np.cosh(points[..., 1] / EARTH_RADIUS_M)


def calculate_bounds(points: FloatArray, margin: float | FloatArray = 0) -> FloatArray:
    """Return (min_x, min_y, max_x, max_y) of one or more points, enlarged by `margin` units."""
    points = np.atleast_2d(points)
    return np.concatenate([points.min(axis=0) - margin, points.max(axis=0) + margin])


def intersects_bounds(candidates: FloatArray, bounds: FloatArray) -> BoolArray:
    min_x, min_y, max_x, max_y = candidates.T
    is_intersecting: BoolArray = (
        (min_x <= bounds[2]) & (min_y <= bounds[3]) & (max_x >= bounds[0]) & (max_y >= bounds[1])
    )
    return is_intersecting
