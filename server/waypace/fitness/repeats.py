"""Completed repeats as evidence: from a run's laps, or found by their speed."""

from collections.abc import Sequence

import numpy as np
import scipy

from waypace.fitness.formulas import calculate_oxygen_cost, calculate_sustainable_fraction
from waypace.fitness.paces import INTERVAL_FRACTIONS
from waypace.fitness.samples import SAMPLE_INTERVAL_S, RunSamples
from waypace.workouts.laps import Lap

MIN_REPEAT_COUNT = 3
# Shorter repeats are run faster than interval pace, and longer ones are tempo runs.
MIN_REPEAT_S, MAX_REPEAT_S = 120, 600
FAST_PERCENTILE = 90
# A sample belongs to a repeat if it reaches this fraction of the speed at FAST_PERCENTILE.
MIN_FAST_FRACTION = 0.88
# With fewer slow samples, the run is a steady one with stops.
MIN_SLOW_SHARE = 0.25
SMOOTHING_SAMPLE_COUNT = 5


def score_repeat_laps(laps: Sequence[Lap]) -> float | None:
    repeats = [
        (lap.distance_m, lap.moving_s)
        for lap in laps
        if lap.step and lap.step.kind == "fast" and lap.distance_m
        if MIN_REPEAT_S <= lap.moving_s <= MAX_REPEAT_S
    ]
    if len(repeats) < MIN_REPEAT_COUNT:
        return None
    distance_m, duration_s = map(sum, zip(*repeats, strict=True))
    return _calculate_score(distance_m / duration_s, duration_s)


def score_repeat_samples(samples: RunSamples) -> float | None:
    if len(samples.speeds_mps) * SAMPLE_INTERVAL_S < MIN_REPEAT_COUNT * MIN_REPEAT_S:
        return None
    # A descent earns no credit, and the adjustment for a climb is too uncertain to earn any.
    speeds_mps = np.minimum(samples.speeds_mps, samples.grade_adjusted_speeds_mps)
    smoothed_mps = scipy.ndimage.median_filter(speeds_mps, SMOOTHING_SAMPLE_COUNT)
    is_fast = smoothed_mps > MIN_FAST_FRACTION * np.percentile(smoothed_mps, FAST_PERCENTILE)
    repeats = [
        speeds_mps[indexes]
        for (indexes,) in scipy.ndimage.find_objects(scipy.ndimage.label(is_fast)[0])
        if MIN_REPEAT_S <= (indexes.stop - indexes.start) * SAMPLE_INTERVAL_S <= MAX_REPEAT_S
    ]
    if len(repeats) < MIN_REPEAT_COUNT or np.mean(~is_fast) < MIN_SLOW_SHARE:
        return None
    repeat_speeds_mps = np.concatenate(repeats)
    duration_s = len(repeat_speeds_mps) * SAMPLE_INTERVAL_S
    return _calculate_score(float(repeat_speeds_mps.mean()), duration_s)


def _calculate_score(speed_mps: float, total_duration_s: float) -> float:
    """The score whose interval pace is `speed_mps`."""
    # A few short repeats can be run as fast as a race of their total time.
    fraction = max(sum(INTERVAL_FRACTIONS) / 2, calculate_sustainable_fraction(total_duration_s))
    return calculate_oxygen_cost(speed_mps) / fraction
