"""Generates believable tracks along the sample region's streets."""

from dataclasses import dataclass
from datetime import datetime

import numpy as np
from scipy.ndimage import gaussian_filter1d
from scipy.signal import lfilter

from dev.seed.streets import build_street_path
from waypace.kit.settings import Settings
from waypace.tracks.geo import FloatArray, calculate_cumulative_distances_m
from waypace.tracks.schemas import Track
from waypace.workouts.steps import StepKind

POINT_SPACING_M = 10
HR_RESPONSE_POINT_COUNT = 14
START_HR = 95


@dataclass(frozen=True)
class TrackProfile:
    distance_m: float
    pace_s_per_km: float
    # The heart rate at `pace_s_per_km`, or None for a track without sensors.
    hr: int | None = None
    # The speed of each of the equal parts of the distance, relative to `pace_s_per_km`.
    speed_factors: tuple[float, ...] = (1,)
    # The step that each of those parts belongs to. Without them the run has no laps.
    step_kinds: tuple[StepKind, ...] = ()


def _generate_drift(generator: np.random.Generator, point_count: int) -> FloatArray:
    """Slowly changing noise with a standard deviation of 1."""
    drift: FloatArray = gaussian_filter1d(generator.normal(size=point_count), sigma=12)
    return drift / float(drift.std())


def _resample_path(path: FloatArray) -> list[FloatArray]:
    """Latitudes, longitudes and altitudes at every POINT_SPACING_M of a (lat, lng, alt_m) path."""
    path_distances_m = calculate_cumulative_distances_m(path[:, :2])
    distances_m = np.arange(0, path_distances_m[-1], POINT_SPACING_M)
    return [np.interp(distances_m, path_distances_m, column) for column in path.T]


def _simulate_hr(steady_hr: int, intensities: FloatArray) -> list[int]:
    """Heart rate follows the intensity with a lag, and drifts upwards."""
    target_hr = steady_hr + 95 * (intensities - 1) + np.linspace(-3, 5, len(intensities))
    gain = 1 / HR_RESPONSE_POINT_COUNT
    hr = START_HR + lfilter([gain], [1, gain - 1], target_hr - START_HR)
    return [round(value) for value in hr.tolist()]


def build_seed_track(
    settings: Settings, profile: TrackProfile, *, start_at: datetime, seed: int
) -> Track:
    """`seed` chooses the streets and the variation in pace."""
    path = np.array(build_street_path(settings, distance_m=profile.distance_m, seed=seed))
    return build_path_track(path, profile, start_at=start_at, seed=seed)


def build_path_track(
    path: FloatArray, profile: TrackProfile, *, start_at: datetime, seed: int
) -> Track:
    generator = np.random.default_rng(seed)
    lat, lng, alt_m = _resample_path(path)
    point_count = len(lat)
    part_indexes = np.arange(point_count) * len(profile.speed_factors) // point_count
    intensities = gaussian_filter1d(np.array(profile.speed_factors, float)[part_indexes], sigma=2)
    intensities += 0.02 * _generate_drift(generator, point_count)
    grades = np.clip(np.gradient(gaussian_filter1d(alt_m, sigma=4), POINT_SPACING_M), -0.06, 0.06)
    speeds_mps = 1000 / profile.pace_s_per_km * intensities * (1 - 1.5 * grades)
    elapsed_s = np.concatenate([[0], np.cumsum(POINT_SPACING_M / speeds_mps[1:])])
    cadences = np.round(136 + 11 * speeds_mps + _generate_drift(generator, point_count))
    no_readings = [None] * point_count
    return Track(
        altitude_source="barometer",
        t=((start_at.timestamp() + elapsed_s) * 1000).astype(np.int64).tolist(),
        segment_index=[0] * point_count,
        lat=lat.round(6).tolist(),
        lng=lng.round(6).tolist(),
        alt_m=alt_m.round(1).tolist(),
        accuracy_m=[5] * point_count,
        hr=_simulate_hr(profile.hr, intensities + grades) if profile.hr else no_readings,
        cadence=cadences.astype(int).tolist() if profile.hr else no_readings,
        stride_m=(speeds_mps * 60 / cadences).round(2).tolist() if profile.hr else no_readings,
    )
