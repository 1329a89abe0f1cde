import numpy as np

from waypace.maps.elevation import calculate_elevations_m
from waypace.maps.projection import project_coordinates
from waypace.maps.regions import Regions
from waypace.maps.routing.legs import Leg
from waypace.maps.schemas import MeasuredPolyline, SnappedLeg
from waypace.tracks.elevation_gain import sum_rises_m
from waypace.tracks.geo import (
    FloatArray,
    calculate_cumulative_distances_m,
    calculate_length_m,
)
from waypace.tracks.polyline_codec import POLYLINE_PRECISION, encode_polyline

MAX_PROFILE_LENGTH = 200


def round_coordinates(coordinates: FloatArray) -> FloatArray:
    """Round as an encoded polyline does and drop repeats, but keep at least two coordinates."""
    rounded = coordinates.round(POLYLINE_PRECISION)
    distinct: FloatArray = rounded[np.diff(rounded, axis=0, prepend=np.inf).any(axis=1)]
    return distinct if len(distinct) > 1 else rounded[[0, -1]]


def measure_polyline(regions: Regions, coordinates: FloatArray) -> MeasuredPolyline:
    coordinates = round_coordinates(coordinates)
    distances_m = calculate_cumulative_distances_m(coordinates)
    elevations_m = calculate_elevations_m(regions, project_coordinates(coordinates), distances_m)
    return MeasuredPolyline(
        polyline=encode_polyline(coordinates),
        distance_m=round(distances_m[-1], 1),
        elev_gain_m=None if elevations_m is None else round(sum_rises_m(elevations_m.tolist()), 1),
        elevation_profile_m=None if elevations_m is None else resample_profile(elevations_m),
    )


def measure_leg(leg: Leg) -> SnappedLeg:
    coordinates = round_coordinates(leg.coordinates)
    return SnappedLeg(
        polyline=encode_polyline(coordinates),
        distance_m=round(calculate_length_m(coordinates), 1),
        straight_reason=leg.straight_reason,
    )


def resample_profile(elevations_m: FloatArray) -> list[float]:
    indexes = np.arange(len(elevations_m))
    positions = np.linspace(0, indexes[-1], min(len(indexes), MAX_PROFILE_LENGTH))
    profile_m: list[float] = np.interp(positions, indexes, elevations_m).round(1).tolist()
    return profile_m
