"""Google's encoded polyline format. pypolyline orders a coordinate as (lng, lat)."""

import numpy as np
from pypolyline import cutil

from waypace.tracks.geo import FloatArray

POLYLINE_PRECISION = 5


def encode_polyline(coordinates: FloatArray) -> str:
    return cutil.encode_coordinates(coordinates[:, ::-1].tolist(), POLYLINE_PRECISION).decode()


def decode_polyline(encoded_polyline: str) -> FloatArray:
    """Raise ValueError if `encoded_polyline` is malformed or has a coordinate out of range."""
    try:
        pairs = cutil.decode_polyline(encoded_polyline.encode(), POLYLINE_PRECISION)
    except RuntimeError as error:
        raise ValueError("encoded_polyline is not a valid encoded polyline") from error
    return np.array(pairs).reshape(-1, 2)[:, ::-1]
