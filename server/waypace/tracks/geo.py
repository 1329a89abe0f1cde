"""Spherical geometry. Coordinates are in degrees, and an array of them has (lat, lng) rows."""

import math

import numpy as np
from numpy.typing import NDArray

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * math.radians(1)
METERS_PER_MILE = 1_609.344

FloatArray = NDArray[np.float64]
BoolArray = NDArray[np.bool_]
IndexArray = NDArray[np.intp]
Degrees = float | FloatArray


def convert_to_unit_vectors(coordinates: FloatArray) -> FloatArray:
    lat, lng = np.radians(coordinates).T
    return np.column_stack([np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)])


def calculate_haversine_m(lat1: Degrees, lng1: Degrees, lat2: Degrees, lng2: Degrees) -> FloatArray:
    """The arguments are scalars or arrays that broadcast together."""
    sin_half_lat = np.sin(np.radians(np.subtract(lat2, lat1)) / 2)
    sin_half_lng = np.sin(np.radians(np.subtract(lng2, lng1)) / 2)
    cos_lat_product = np.cos(np.radians(lat1)) * np.cos(np.radians(lat2))
    haversine = sin_half_lat**2 + cos_lat_product * sin_half_lng**2
    distances_m: FloatArray = 2 * EARTH_RADIUS_M * np.arcsin(np.minimum(1, np.sqrt(haversine)))
    return distances_m


def calculate_steps_m(coordinates: FloatArray) -> FloatArray:
    """Return the distances between consecutive coordinates."""
    return calculate_haversine_m(*coordinates[:-1].T, *coordinates[1:].T)


def calculate_cumulative_distances_m(coordinates: FloatArray) -> FloatArray:
    return np.cumulative_sum(calculate_steps_m(coordinates), include_initial=True)


def calculate_length_m(coordinates: FloatArray) -> float:
    return float(calculate_steps_m(coordinates).sum())
