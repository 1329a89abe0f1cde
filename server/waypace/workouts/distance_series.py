"""The distance series that best efforts and trims read. Mirrors src/domain/distanceSeries.ts."""

from dataclasses import dataclass

import numpy as np

from waypace.tracks.geo import FloatArray
from waypace.tracks.measurement import TrackArrays, measure_steps
from waypace.tracks.schemas import Track
from waypace.workouts.schemas import WorkoutFields

# A series that lacks more of the moving time than both of these is partial.
MAX_UNMEASURED_FRACTION = 0.05
MAX_UNMEASURED_S = 30


@dataclass(frozen=True)
class DistanceSeries:
    """Cumulative values at each point. Unless it is partial, it ends at the workout's totals."""

    # Seconds after the workout's start.
    offsets_s: FloatArray
    moving_s: FloatArray
    distances_m: FloatArray
    # The part of `moving_s` in which nothing measured distance. Zero unless the series is partial.
    unmeasured_s: FloatArray
    # `distances_m`, plus the rest of the workout's distance spread over the unmeasured time.
    estimated_distances_m: FloatArray


def build_distance_series(track: Track, workout: WorkoutFields) -> DistanceSeries:
    """`track` is the part that `workout` describes: trimmed if the workout is."""
    points = TrackArrays(track)
    distances_m, unmeasured_s = _read_device_distances(points) or _measure_distances(
        points, workout.activity_type_id
    )
    offsets_s = points.times_s + track.t[0] / 1000 - workout.start_at.timestamp()
    lead_s, tail_s = max(offsets_s[0], 0), max(workout.duration_s - offsets_s[-1], 0)
    # The moving time before and after the track.
    outside_s = float(np.clip(workout.moving_s - points.moving_s[-1], 0, lead_s + tail_s))
    total_unmeasured_s = unmeasured_s[-1] + outside_s
    total_m = workout.distance_m or 0
    distance_scale = _divide_or_zero(total_m, distances_m[-1])

    max_unmeasured_s = max(MAX_UNMEASURED_S, MAX_UNMEASURED_FRACTION * workout.moving_s)
    if distances_m[-1] > 0 and total_unmeasured_s > max_unmeasured_s:
        lead_moving_s = outside_s * _divide_or_zero(lead_s, lead_s + tail_s)
        time_scale = workout.moving_s / (points.moving_s[-1] + outside_s)
        distances_m = distances_m * min(distance_scale, 1)
        unmeasured_s = lead_moving_s + unmeasured_s
        remainders_m = (total_m - distances_m[-1]) * unmeasured_s / total_unmeasured_s
        return DistanceSeries(
            offsets_s,
            (lead_moving_s + points.moving_s) * time_scale,
            distances_m,
            unmeasured_s * time_scale,
            distances_m + remainders_m,
        )

    moving_fractions = points.moving_s * _divide_or_zero(1, points.moving_s[-1])
    distances_m = distances_m * distance_scale
    return DistanceSeries(
        offsets_s,
        moving_fractions * workout.moving_s,
        distances_m,
        np.zeros_like(distances_m),
        distances_m + (total_m - distances_m[-1]) * moving_fractions,
    )


def _divide_or_zero(dividend: float, divisor: float) -> float:
    return dividend / divisor if divisor > 0 else 0


def _read_device_distances(points: TrackArrays) -> tuple[FloatArray, FloatArray] | None:
    """Return the cumulative distance and unmeasured time, or None if the positions cover more."""
    indexes = np.flatnonzero(~np.isnan(points.device_distances_m))
    if len(indexes) < 2:
        return None
    reading_times_s = points.moving_s[indexes]
    # The device's counter can restart at a lap, and can advance during a pause.
    steps_m = np.maximum(np.diff(points.device_distances_m[indexes]), 0)
    distances_m = np.cumulative_sum(steps_m * (np.diff(reading_times_s) > 0), include_initial=True)
    measured_s = (
        np.clip(points.moving_s, reading_times_s[0], reading_times_s[-1]) - reading_times_s[0]
    )
    is_complete = measured_s[-1] >= (1 - MAX_UNMEASURED_FRACTION) * points.moving_s[-1]
    if distances_m[-1] == 0 or (points.has_position.any() and not is_complete):
        return None
    return np.interp(points.moving_s, reading_times_s, distances_m), points.moving_s - measured_s


def _measure_distances(points: TrackArrays, activity_type_id: int) -> tuple[FloatArray, FloatArray]:
    """Return the cumulative distance and unmeasured time, by GPS or else by a shoe sensor."""
    steps = measure_steps(points, activity_type_id)
    distances_m = np.cumsum(steps.distances_m)
    if not points.has_position.any():
        has_reading = ~np.isnan(points.stride_m * points.cadence)
        return distances_m, np.cumsum(points.intervals_s * ~has_reading)

    # A gap runs from a position to the next polyline that no step reaches, or to the last point.
    position_indexes = np.flatnonzero(points.has_position)
    start_indexes = steps.counted_indexes[steps.start_flags == 1]
    gap_ends = start_indexes[steps.distances_m[start_indexes] == 0]
    gap_starts = np.append(0, position_indexes)[np.searchsorted(position_indexes, gap_ends)]
    gap_starts = np.append(gap_starts, position_indexes[-1])
    gap_ends = np.append(gap_ends, len(distances_m) - 1)
    is_in_gap = np.zeros(len(distances_m), dtype=bool)
    for start_index, end_index in zip(gap_starts, gap_ends, strict=True):
        is_in_gap[start_index + 1 : end_index + 1] = True

    known_indexes = np.unique(np.concatenate([steps.counted_indexes, gap_starts, gap_ends]))
    return (
        np.interp(points.moving_s, points.moving_s[known_indexes], distances_m[known_indexes]),
        np.cumsum(points.intervals_s * is_in_gap),
    )
