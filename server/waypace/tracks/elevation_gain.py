"""Mirrors src/domain/track/ElevationGain.ts."""

from collections.abc import Iterable
from math import inf

import numpy as np

from waypace.tracks.geo import FloatArray, IndexArray
from waypace.tracks.schemas import AltitudeSource

MIN_RISE_M = 2
WINDOW_SAMPLE_COUNT = 25
SMOOTHING_WINDOW_M: dict[AltitudeSource, int] = {"barometer": 50, "gps": 750}
# Bounds the memory that a track with implausibly long steps can claim: 2,000 km at 2 m spacing.
MAX_SAMPLE_COUNT = 1_000_000


def calculate_elevation_gain_m(
    distances_m: FloatArray,
    altitudes_m: FloatArray,
    polyline_indexes: IndexArray,
    altitude_source: AltitudeSource,
) -> float | None:
    """Resample altitude by distance, smooth it with a moving average and sum its rises.

    A missing altitude is NaN. The change between two polylines does not count.
    """
    has_altitude = ~np.isnan(altitudes_m)
    if not has_altitude.any():
        return None
    is_continuous = np.diff(polyline_indexes[has_altitude]) == 0
    profile_m = np.cumulative_sum(
        np.diff(altitudes_m[has_altitude]) * is_continuous, include_initial=True
    )
    offsets_m = distances_m[has_altitude] - distances_m[has_altitude][0]
    spacing_m = max(
        SMOOTHING_WINDOW_M[altitude_source] / WINDOW_SAMPLE_COUNT, offsets_m[-1] / MAX_SAMPLE_COUNT
    )
    samples_m = np.interp(
        np.arange(offsets_m[-1] // spacing_m + 1) * spacing_m, offsets_m, profile_m
    )
    # The window shrinks at both ends, so a first or final rise counts in full.
    window = np.ones(WINDOW_SAMPLE_COUNT)
    smoothed_m = np.convolve(samples_m, window) / np.convolve(np.ones_like(samples_m), window)
    return sum_rises_m(smoothed_m.tolist())


def sum_rises_m(altitudes_m: Iterable[float]) -> float:
    """Count each valley-to-peak rise above MIN_RISE_M; a smaller dip does not end a rise."""
    gain_m, is_rising, extreme_m = 0.0, False, inf
    for altitude_m in altitudes_m:
        change_m = altitude_m - extreme_m
        if change_m > (0 if is_rising else MIN_RISE_M):
            gain_m, is_rising, extreme_m = gain_m + change_m, True, altitude_m
        elif change_m < (-MIN_RISE_M if is_rising else 0):
            is_rising, extreme_m = False, altitude_m
    return gain_m
