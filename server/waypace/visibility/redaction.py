"""Removes the parts of a track that lie inside privacy zones."""

import math
from collections.abc import Iterable, Sequence
from functools import lru_cache
from typing import NamedTuple

import numpy as np

from waypace.tracks.geo import (
    METERS_PER_LATITUDE_DEGREE,
    BoolArray,
    FloatArray,
)
from waypace.tracks.summary_polyline import (
    decode_valid_segments,
    encode_segments,
)

# Encoding a polyline moves a point by up to 0.8 m, which must not move it into a zone.
ROUNDING_MARGIN_M = 2
SUMMARY_CACHE_SIZE = 4_096


class Circle(NamedTuple):
    lat: float
    lng: float
    radius_m: float


def calculate_offsets_m(coordinates: FloatArray, zone: Circle) -> FloatArray:
    """Return each point's metres north and east of the zone's centre."""
    offsets_degrees = (coordinates - (zone.lat, zone.lng) + 180) % 360 - 180
    return offsets_degrees * (1, math.cos(math.radians(zone.lat))) * METERS_PER_LATITUDE_DEGREE


def redact_track(segments: Iterable[FloatArray], zones: Sequence[Circle]) -> list[FloatArray]:
    """Return the continuous parts of `segments` that lie outside all `zones`.

    An edge is cut where it enters a zone, also when both of its end points are outside.
    """
    return [
        _slice_segment(segment, start, end)
        for segment in segments
        if len(segment) > 1
        for start, end in _find_visible_intervals(segment, zones)
    ]


def redact_ends(segment: FloatArray, zones: Sequence[Circle]) -> FloatArray | None:
    """Keep everything from the first to the last point outside `zones`. None if there is none."""
    intervals = _find_visible_intervals(segment, zones)
    return _slice_segment(segment, intervals[0][0], intervals[-1][1]) if intervals else None


def mark_hidden_points(coordinates: FloatArray, zones: Sequence[Circle]) -> BoolArray:
    is_hidden = np.zeros(coordinates.shape[:-1], dtype=np.bool_)
    for zone in zones:
        is_hidden |= np.hypot(*calculate_offsets_m(coordinates, zone).T) <= zone.radius_m
    return is_hidden


@lru_cache(maxsize=SUMMARY_CACHE_SIZE)
def redact_summary_polyline(summary_polyline: str, zones: tuple[Circle, ...]) -> str | None:
    """`redact_track` for the encoded form. Returns None when nothing is left."""
    return encode_segments(redact_track(decode_valid_segments(summary_polyline), zones))


def _find_visible_intervals(
    segment: FloatArray, zones: Sequence[Circle]
) -> list[tuple[float, float]]:
    """Interval bounds are fractional point indexes: 2.5 is halfway from point 2 to point 3."""
    min_lat, max_lat = segment[:, 0].min().item(), segment[:, 0].max().item()
    hidden_intervals = sorted(
        interval
        for zone in zones
        if max(min_lat - zone.lat, zone.lat - max_lat) * METERS_PER_LATITUDE_DEGREE
        < zone.radius_m + ROUNDING_MARGIN_M
        for interval in _find_hidden_intervals(segment, zone)
    )
    last_index = len(segment) - 1
    visible_intervals = []
    visible_start = 0.0
    for hidden_start, hidden_end in [*hidden_intervals, (last_index, last_index)]:
        if hidden_start > visible_start:
            visible_intervals.append((visible_start, hidden_start))
        visible_start = max(visible_start, hidden_end)
    return visible_intervals


def _find_hidden_intervals(segment: FloatArray, zone: Circle) -> Iterable[tuple[float, float]]:
    """Solve |start + t * step| = radius for t on each edge: a*t² + 2*b*t + c = 0."""
    offsets_m = calculate_offsets_m(segment, zone)
    starts, steps = offsets_m[:-1], offsets_m[1:] - offsets_m[:-1]
    # The lower bound keeps the equation solvable for a repeated point.
    a = np.maximum(np.vecdot(steps, steps), 1e-9)
    b = np.vecdot(starts, steps)
    c = np.vecdot(starts, starts) - (zone.radius_m + ROUNDING_MARGIN_M) ** 2
    root = np.sqrt(np.maximum(b * b - a * c, 0))
    entries, exits = np.clip([(-b - root) / a, (-b + root) / a], 0, 1) + np.arange(len(starts))
    is_hidden = entries < exits
    return zip(entries[is_hidden].tolist(), exits[is_hidden].tolist(), strict=True)


def _slice_segment(segment: FloatArray, start: float, end: float) -> FloatArray:
    indexes = [start, *range(math.floor(start) + 1, math.ceil(end)), end]
    point_indexes = np.arange(len(segment))
    return np.column_stack([np.interp(indexes, point_indexes, column) for column in segment.T])
