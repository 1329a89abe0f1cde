"""Track totals. Mirrors src/domain/track; tests/tracks/vectors.json holds the two equal."""

from dataclasses import dataclass

import numpy as np

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, CATEGORIES_BY_ID
from waypace.tracks.elevation_gain import calculate_elevation_gain_m
from waypace.tracks.geo import BoolArray, FloatArray, IndexArray
from waypace.tracks.position_filter import filter_positions
from waypace.tracks.readings import average_readings, weigh_readings
from waypace.tracks.rounding import round_half_up
from waypace.tracks.schemas import Track

MAX_ACCURACY_M = 30


@dataclass(frozen=True)
class MeasuredTrack:
    distance_m: float
    moving_s: float
    elev_gain_m: float | None
    avg_hr: float | None
    avg_cadence: float | None
    avg_stride_m: float | None
    hr_histogram: dict[str, int] | None
    # The counted positions as (lat, lng) rows, one array per line that a map draws.
    polylines: list[FloatArray]


class TrackArrays:
    """The points whose timestamp increases, with NaN for a missing value."""

    def __init__(self, track: Track) -> None:
        times_ms = np.array(track.t)
        is_kept = np.diff(np.maximum.accumulate(times_ms), prepend=-1) > 0
        self.times_s = (times_ms[is_kept] - times_ms[0]) / 1000
        self.segment_indexes = np.array(track.segment_index)[is_kept]
        self.coordinates = np.array([track.lat, track.lng], dtype=float).T[is_kept]
        self.alt_m, self.accuracy_m, self.hr, self.cadence, self.stride_m = np.array(
            [track.alt_m, track.accuracy_m, track.hr, track.cadence, track.stride_m], dtype=float
        )[:, is_kept]
        self.device_distances_m = np.array(track.distance_m or [None] * len(track.t), dtype=float)[
            is_kept
        ]
        is_same_segment = np.diff(self.segment_indexes, prepend=-1) == 0
        intervals_ms = np.diff(times_ms[is_kept], prepend=times_ms[0]) * is_same_segment
        # The moving time since the previous point, and since the first.
        self.intervals_s = intervals_ms / 1000
        self.moving_s = np.cumsum(intervals_ms) / 1000
        is_missing = np.isnan(self.coordinates).any(axis=1) | (self.coordinates == 0).all(axis=1)
        self.has_position: BoolArray = ~is_missing & ~(self.accuracy_m > MAX_ACCURACY_M)

    def weigh_readings(self, readings: FloatArray) -> tuple[FloatArray, FloatArray]:
        return weigh_readings(self.times_s, readings, self.intervals_s[1:])


@dataclass(frozen=True)
class TrackSteps:
    # The distance since the previous point, by GPS or a shoe sensor.
    distances_m: FloatArray
    # The points whose position counts, and for each of them 1 if a polyline starts there.
    counted_indexes: IndexArray
    start_flags: IndexArray


def measure_steps(points: TrackArrays, activity_type_id: int) -> TrackSteps:
    activity_type = ACTIVITY_TYPES_BY_ID[activity_type_id]
    steps_m = np.zeros(len(points.times_s))
    if not activity_type.uses_gps:
        # Indoors, a shoe sensor's step length and steps per minute give the distance.
        sensor_steps_m = np.nan_to_num(points.stride_m * points.cadence * points.intervals_s / 60)
        steps_m += sensor_steps_m * np.isnan(points.coordinates[:, 0])

    usable_indexes = np.flatnonzero(points.has_position)
    counted_indexes, position_steps_m, start_flags = filter_positions(
        points.coordinates[usable_indexes],
        points.times_s[usable_indexes],
        points.segment_indexes[usable_indexes],
        CATEGORIES_BY_ID[activity_type.category],
    )
    steps_m[usable_indexes[counted_indexes]] += position_steps_m
    return TrackSteps(steps_m, usable_indexes[counted_indexes], start_flags)


def measure_track(track: Track, activity_type_id: int) -> MeasuredTrack:
    points = TrackArrays(track)
    steps = measure_steps(points, activity_type_id)
    distances_m = np.cumsum(steps.distances_m)
    counted_indexes = steps.counted_indexes
    weighted_hr = points.weigh_readings(points.hr)
    return MeasuredTrack(
        distance_m=float(distances_m[-1]),
        moving_s=float(points.moving_s[-1]),
        elev_gain_m=calculate_elevation_gain_m(
            distances_m[counted_indexes],
            points.alt_m[counted_indexes],
            np.cumsum(steps.start_flags),
            track.altitude_source,
        ),
        avg_hr=average_readings(*weighted_hr),
        avg_cadence=average_readings(*points.weigh_readings(points.cadence)),
        avg_stride_m=average_readings(*points.weigh_readings(points.stride_m)),
        hr_histogram=_build_hr_histogram(*weighted_hr),
        polylines=np.split(points.coordinates[counted_indexes], np.flatnonzero(steps.start_flags))[
            1:
        ],
    )


def _build_hr_histogram(hr: FloatArray, weights_s: FloatArray) -> dict[str, int] | None:
    seconds_by_hr = np.bincount(hr[hr > 0].astype(int), weights_s[hr > 0])
    histogram = {
        str(bpm): round_half_up(seconds_by_hr[bpm]) for bpm in np.flatnonzero(seconds_by_hr)
    }
    return histogram or None
