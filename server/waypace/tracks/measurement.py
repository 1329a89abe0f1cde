"""Track totals. Mirrors src/domain/track; tests/tracks/vectors.json holds the two equal."""

from dataclasses import dataclass

import numpy as np

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, CATEGORIES_BY_ID
from waypace.tracks.elevation_gain import calculate_elevation_gain_m
from waypace.tracks.geo import FloatArray, IndexArray
from waypace.tracks.position_filter import filter_positions
from waypace.tracks.rounding import round_half_up
from waypace.tracks.schemas import Track

MAX_ACCURACY_M = 30
# A reading after a long gap says nothing about most of that gap.
MAX_READING_WEIGHT_S = 30


@dataclass(frozen=True)
class MeasuredTrack:
    distance_m: float
    moving_s: float
    elev_gain_m: float | None
    avg_hr: float | None
    avg_cadence: float | None
    avg_stride_m: float | None
    hr_histogram: dict[str, int] | None
    # The totals at the first point and wherever distance was measured, by GPS or a shoe sensor.
    cumulative_distances_m: FloatArray
    cumulative_moving_s: FloatArray
    # The counted positions as (lat, lng) rows, one array per line that a map draws.
    polylines: list[FloatArray]


class _TrackArrays:
    """The points whose timestamp increases, with NaN for a missing value."""

    def __init__(self, track: Track) -> None:
        times_ms = np.array(track.t)
        is_kept = np.diff(np.maximum.accumulate(times_ms), prepend=-1) > 0
        self.times_ms = times_ms[is_kept] - times_ms[0]
        self.segment_indexes = np.array(track.segment_index)[is_kept]
        self.coordinates = np.array([track.lat, track.lng], dtype=float).T[is_kept]
        self.alt_m, self.accuracy_m, self.hr, self.cadence, self.stride_m = np.array(
            [track.alt_m, track.accuracy_m, track.hr, track.cadence, track.stride_m], dtype=float
        )[:, is_kept]


def measure_track(track: Track, activity_type_id: int) -> MeasuredTrack:
    activity_type = ACTIVITY_TYPES_BY_ID[activity_type_id]
    points = _TrackArrays(track)
    is_same_segment = np.diff(points.segment_indexes, prepend=-1) == 0
    intervals_ms = np.diff(points.times_ms, prepend=0) * is_same_segment
    moving_s = np.cumsum(intervals_ms) / 1000
    weights_s = np.minimum(intervals_ms / 1000, MAX_READING_WEIGHT_S)

    steps_m = np.zeros(len(intervals_ms))
    if not activity_type.uses_gps:
        # Indoors, a shoe sensor's step length and steps per minute give the distance.
        sensor_steps_m = np.nan_to_num(points.stride_m * points.cadence * intervals_ms / 60_000)
        steps_m += sensor_steps_m * np.isnan(points.coordinates[:, 0])
    counted_indexes, position_steps_m, start_flags = _count_positions(
        points, CATEGORIES_BY_ID[activity_type.category].max_speed_mps
    )
    steps_m[counted_indexes] += position_steps_m
    distances_m = np.cumsum(steps_m)
    is_measured = steps_m > 0
    is_measured[0] = is_measured[counted_indexes] = True

    return MeasuredTrack(
        distance_m=float(distances_m[-1]),
        moving_s=float(moving_s[-1]),
        elev_gain_m=calculate_elevation_gain_m(
            distances_m[counted_indexes],
            points.alt_m[counted_indexes],
            np.cumsum(start_flags),
            track.altitude_source,
        ),
        avg_hr=average_readings(points.hr, weights_s),
        avg_cadence=average_readings(points.cadence, weights_s),
        avg_stride_m=average_readings(points.stride_m, weights_s),
        hr_histogram=_build_hr_histogram(points.hr, weights_s),
        cumulative_distances_m=distances_m[is_measured],
        cumulative_moving_s=moving_s[is_measured],
        polylines=np.split(points.coordinates[counted_indexes], np.flatnonzero(start_flags))[1:],
    )


def _count_positions(
    points: _TrackArrays, max_speed_mps: float
) -> tuple[IndexArray, FloatArray, IndexArray]:
    """Apply `filter_positions` to the points that have an accurate position."""
    is_missing = np.isnan(points.coordinates).any(axis=1) | (points.coordinates == 0).all(axis=1)
    usable_indexes = np.flatnonzero(~is_missing & ~(points.accuracy_m > MAX_ACCURACY_M))
    counted_indexes, steps_m, start_flags = filter_positions(
        points.coordinates[usable_indexes],
        points.times_ms[usable_indexes] / 1000,
        points.segment_indexes[usable_indexes],
        max_speed_mps,
    )
    return usable_indexes[counted_indexes], steps_m, start_flags


def average_readings(readings: FloatArray, weights_s: FloatArray) -> float | None:
    """Missing and zero readings are left out."""
    is_counted = (readings > 0) & (weights_s > 0)
    if not is_counted.any():
        return None
    return float(np.average(readings[is_counted], weights=weights_s[is_counted]))


def _build_hr_histogram(hr: FloatArray, weights_s: FloatArray) -> dict[str, int] | None:
    seconds_by_hr = np.bincount(hr[hr > 0].astype(int), weights_s[hr > 0])
    histogram = {
        str(bpm): round_half_up(seconds_by_hr[bpm]) for bpm in np.flatnonzero(seconds_by_hr)
    }
    return histogram or None
