"""Cleans a file's samples and turns them into a track."""

import time
from datetime import UTC, datetime
from typing import Any

import numpy as np

from waypace.imports.formats.decoded import DecodedActivity, Samples
from waypace.tracks.geo import FloatArray, calculate_steps_m
from waypace.tracks.measurement import MAX_ACCURACY_M
from waypace.tracks.resampling import resample_readings
from waypace.tracks.schemas import MAX_SEGMENT_INDEX, Track

# Earlier times count from a device's power-on (FIT, until mid-1998) or from a clock at zero.
MIN_ABSOLUTE_TIME_S = datetime(1999, 1, 1, tzinfo=UTC).timestamp()
# Some apps write local time as UTC.
MAX_FUTURE_TIME_S = 24 * 3600
VALID_RANGES = {
    "alt_m": (-1_000, 20_000),
    "hr": (1, 254),
    "cadence": (0, 254),
    "stride_m": (0, 10),
    "distance_m": (0, 20_000_000),
}
MIN_MOVING_SPEED_MPS = 0.5
MIN_UNMARKED_PAUSE_S = 60
# Slower than the steepest climbing.
MAX_UNMARKED_PAUSE_SPEED_MPS = 0.2
# A device that saves power records rarely; a pause is much longer than its usual interval.
MIN_UNMARKED_PAUSE_INTERVALS = 5


def is_absolute_time(time_s: Any) -> Any:
    """Accepts a number or an array."""
    return (time_s >= MIN_ABSOLUTE_TIME_S) & (time_s < time.time() + MAX_FUTURE_TIME_S)


def clear_invalid_values(samples: Samples) -> None:
    for name, (minimum, maximum) in VALID_RANGES.items():
        samples[name][(samples[name] < minimum) | (samples[name] > maximum)] = np.nan
    lat, lng = samples["lat"], samples["lng"]
    is_valid = (np.abs(lat) <= 90) & (np.abs(lng) <= 180) & ((lat != 0) | (lng != 0))
    # Imported points store no accuracy, so its filter is applied here.
    is_invalid = ~is_valid | (samples["accuracy_m"] > MAX_ACCURACY_M)
    lat[is_invalid] = lng[is_invalid] = np.nan


def select_positioned_samples(samples: Samples) -> Samples:
    return samples.compress(~np.isnan(samples["lat"]))


def get_coordinates(samples: Samples) -> FloatArray:
    return np.column_stack([samples["lat"], samples["lng"]])


def _measure_steps(samples: Samples) -> tuple[FloatArray, FloatArray]:
    """Return the seconds and the speed between consecutive samples, NaN without positions."""
    intervals_s = np.diff(samples["time_s"])
    distances_m = calculate_steps_m(get_coordinates(samples))
    return intervals_s, distances_m / np.where(intervals_s > 0, intervals_s, np.nan)


def calculate_median_speed_mps(samples: Samples) -> float | None:
    _, speeds_mps = _measure_steps(select_positioned_samples(samples))
    moving_speeds_mps = speeds_mps[speeds_mps >= MIN_MOVING_SPEED_MPS]
    return float(np.median(moving_speeds_mps)) if len(moving_speeds_mps) else None


def sum_device_distance_m(samples: Samples) -> float:
    """The device's counter can restart at a lap."""
    distances_m = samples["distance_m"][~np.isnan(samples["distance_m"])]
    return float(np.maximum(np.diff(distances_m), 0).sum())


def _find_unmarked_resume_times_s(samples: Samples) -> FloatArray:
    """A long gap is a pause if the position barely changed, and lost signal otherwise."""
    positions, samples = select_positioned_samples(samples), samples.copy()
    if len(positions) == 0:
        return np.empty(0)
    # A point next to the gap may hold a sensor's reading alone.
    for name in ("lat", "lng"):
        samples[name] = resample_readings(positions["time_s"], positions[name], samples["time_s"])
    intervals_s, speeds_mps = _measure_steps(samples)
    usual_interval_s = float(np.median(intervals_s))
    min_pause_s = max(MIN_UNMARKED_PAUSE_S, MIN_UNMARKED_PAUSE_INTERVALS * usual_interval_s)
    is_pause = (intervals_s > min_pause_s) & (speeds_mps < MAX_UNMARKED_PAUSE_SPEED_MPS)
    return np.compress(is_pause, samples["time_s"][1:])


def _convert_to_list(values: FloatArray, decimals: int) -> list[Any]:
    rounded = np.nan_to_num(values).round(decimals)
    items = (rounded if decimals else rounded.astype(int)).astype(object)
    items[np.isnan(values)] = None
    return list(items.tolist())


def build_track(activity: DecodedActivity, cadence_factor: int) -> Track | None:
    """`activity.samples` must be valid, timed and sorted."""
    samples = activity.samples
    if len(samples) < 2:
        return None
    resume_times_s = np.array(activity.resume_times_s)
    if not activity.has_timer_events:
        resume_times_s = np.append(resume_times_s, _find_unmarked_resume_times_s(samples))
    resume_counts = np.searchsorted(np.sort(resume_times_s), samples["time_s"], side="right")
    segment_indexes = np.cumsum(np.diff(resume_counts, prepend=resume_counts[0]) > 0)
    return Track(
        altitude_source=activity.altitude_source,
        t=_convert_to_list(samples["time_s"] * 1000, 0),
        segment_index=np.minimum(segment_indexes, MAX_SEGMENT_INDEX).tolist(),
        lat=_convert_to_list(samples["lat"], 7),
        lng=_convert_to_list(samples["lng"], 7),
        alt_m=_convert_to_list(samples["alt_m"], 2),
        accuracy_m=[None] * len(samples),
        hr=_convert_to_list(samples["hr"], 0),
        cadence=_convert_to_list(samples["cadence"] * cadence_factor, 0),
        stride_m=_convert_to_list(samples["stride_m"], 3),
        distance_m=_convert_to_list(samples["distance_m"], 2)
        if sum_device_distance_m(samples)
        else None,
    )
