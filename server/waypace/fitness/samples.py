"""A run's speed and heart rate at even intervals of elapsed time."""

from dataclasses import dataclass

import numpy as np
import scipy

from waypace.tracks.geo import FloatArray
from waypace.tracks.measurement import TrackArrays
from waypace.tracks.readings import hold_readings
from waypace.tracks.schemas import Track
from waypace.workouts.distance_series import DistanceSeries

SAMPLE_INTERVAL_S = 10
GRADIENT_SAMPLE_COUNT = 7
MAX_GRADIENT = 0.45
# The energy cost of running by gradient (Minetti et al., 2002), highest power first.
COST_COEFFICIENTS = (155.4, -30.4, -43.3, 46.3, 19.5, 3.6)
# Runners cannot use the whole saving downhill.
MIN_GRADE_FACTOR = 0.88


@dataclass(frozen=True)
class RunSamples:
    """A pause has a speed of 0, and a missing heart rate is NaN."""

    speeds_mps: FloatArray
    grade_adjusted_speeds_mps: FloatArray
    hr: FloatArray


def calculate_grade_factors(gradients: FloatArray) -> FloatArray:
    costs = np.polyval(COST_COEFFICIENTS, np.clip(gradients, -MAX_GRADIENT, MAX_GRADIENT))
    factors: FloatArray = np.maximum(costs / COST_COEFFICIENTS[-1], MIN_GRADE_FACTOR)
    return factors


def sample_run(track: Track, series: DistanceSeries, duration_s: int) -> RunSamples:
    points, offsets_s = TrackArrays(track), series.offsets_s
    end_s = min(offsets_s[-1], offsets_s[0] + duration_s)
    times_s = np.arange(offsets_s[0], end_s, SAMPLE_INTERVAL_S, dtype=float)
    steps_m = np.diff(np.interp(times_s, offsets_s, series.distances_m))
    rises_m = np.zeros_like(steps_m)
    if (has_altitude := ~np.isnan(points.alt_m)).any():
        rises_m = np.diff(np.interp(times_s, offsets_s[has_altitude], points.alt_m[has_altitude]))
    gradients = scipy.ndimage.uniform_filter1d(rises_m, GRADIENT_SAMPLE_COUNT) / np.maximum(
        scipy.ndimage.uniform_filter1d(steps_m, GRADIENT_SAMPLE_COUNT), 1
    )
    speeds_mps = steps_m / SAMPLE_INTERVAL_S
    hr, _ = hold_readings(offsets_s, np.where(points.hr > 0, points.hr, np.nan), times_s[1:])
    return RunSamples(speeds_mps, speeds_mps * calculate_grade_factors(gradients), hr)
