"""Combines the tracks of a workout's copies. Every `copies` is in order of rank."""

from collections.abc import Callable, Sequence
from math import isnan
from typing import Any

import numpy as np

from waypace.sync.incoming_workout import IncomingWorkout
from waypace.tracks.geo import FloatArray
from waypace.tracks.measurement import TrackArrays
from waypace.tracks.readings import hold_readings
from waypace.tracks.schemas import Track

# Coverage within this fraction of the best counts as equal, and then rank decides.
MIN_EQUAL_COVERAGE = 0.95
SENSOR_COLUMNS = ("hr", "cadence", "stride_m")


def measure_coverage_s(track: Track | None, column: str) -> float:
    """The moving time during which a reading of `column` holds. Zero means no contact."""
    if track is None:
        return 0
    points = TrackArrays(track)
    readings, weights_s = points.weigh_readings(getattr(points, column))
    return float(weights_s[~np.isnan(readings) if column == "alt_m" else readings > 0].sum())


def select_base_copy(copies: Sequence[IncomingWorkout]) -> IncomingWorkout | None:
    """The copy whose positions cover the most time, or without any, whose points do."""
    tracks = {copy.digest: TrackArrays(copy.track) for copy in copies if copy.track}
    has_positions = any(points.has_position.any() for points in tracks.values())

    def measure_track_s(copy: IncomingWorkout) -> float:
        points = tracks[copy.digest]
        is_covered = points.has_position if has_positions else np.ones_like(points.has_position)
        _, weights_s = points.weigh_readings(np.where(is_covered, 1, np.nan))
        return float(weights_s.sum())

    sorted_copies = _sort_by_coverage([copy for copy in copies if copy.track], measure_track_s)
    return next(iter(sorted_copies), None)


def merge_tracks(base: Track, other_tracks: Sequence[Track]) -> Track:
    """Keep the times and positions of `base`, and take each sensor's readings from all tracks."""
    tracks = [base, *other_tracks]
    times_s = np.array(base.t) / 1000
    columns: dict[str, Any] = {}
    for column in SENSOR_COLUMNS:
        sources = _list_sources(tracks, column)
        if any(source is not base for source in sources):
            readings = np.full_like(times_s, np.nan)
            for source in sources:
                readings = np.where(readings > 0, readings, _hold_column(source, column, times_s))
            columns[column] = _convert_to_list(readings)

    # Altitudes are not mixed: two sources differ by an offset, which would count as a climb.
    altitude_source = next(iter(_list_sources(tracks, "alt_m")), base)
    if altitude_source is not base:
        columns["alt_m"] = _convert_to_list(_hold_column(altitude_source, "alt_m", times_s))
        columns["altitude_source"] = altitude_source.altitude_source
    distance_source = next(iter(_list_sources(tracks, "device_distances_m")), base)
    if distance_source is not base:
        columns["distance_m"] = _convert_to_list(_interpolate_distances_m(distance_source, times_s))
    return Track.model_validate(dict(base) | columns)


def _sort_by_coverage[Item](
    items: Sequence[Item], measure_s: Callable[[Item], float]
) -> list[Item]:
    coverages_s = [measure_s(item) for item in items]
    full_coverage_s = MIN_EQUAL_COVERAGE * max(coverages_s, default=0)
    indexes = sorted(range(len(items)), key=lambda index: -min(coverages_s[index], full_coverage_s))
    return [items[index] for index in indexes]


def _list_sources(tracks: Sequence[Track], column: str) -> list[Track]:
    sources = [track for track in tracks if measure_coverage_s(track, column) > 0]
    return _sort_by_coverage(sources, lambda track: measure_coverage_s(track, column))


def _hold_column(track: Track, column: str, target_times_s: FloatArray) -> FloatArray:
    points = TrackArrays(track)
    times_s = points.times_s + track.t[0] / 1000
    readings, _ = hold_readings(times_s, getattr(points, column), target_times_s)
    return readings


def _interpolate_distances_m(track: Track, target_times_s: FloatArray) -> FloatArray:
    points = TrackArrays(track)
    has_reading = ~np.isnan(points.device_distances_m)
    times_s = points.times_s[has_reading] + track.t[0] / 1000
    distances_m = points.device_distances_m[has_reading]
    interpolated_m = np.interp(target_times_s, times_s, distances_m, left=np.nan, right=np.nan)
    return np.asarray(interpolated_m).round(2)


def _convert_to_list(values: FloatArray) -> list[float | None]:
    return [None if isnan(value) else value for value in values.tolist()]
