"""Pace at the same heart rate: one value for each steady run, and their trend."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import date, timedelta
from statistics import fmean, median

import numpy as np
import scipy

from waypace.fitness.estimate import RunEvidence
from waypace.fitness.samples import SAMPLE_INTERVAL_S, RunSamples

MIN_STEADY_S = 20 * 60
MIN_HR_COVERAGE = 0.8
MIN_MOVING_SPEED_MPS = 0.5
# Heart rate lags behind the pace at the start.
WARM_UP_S = 300
SMOOTHING_S = 60
# From the 10th to the 90th percentile of the smoothed speed, as a fraction of the median.
MAX_SPEED_SPREAD = 0.3

# Speed is taken as proportional to the heart rate above this one.
RESTING_HR = 60
# That holds only near the reference heart rate.
MAX_HR_DIFFERENCE = 20
REFERENCE_HR_STEP = 5
AVERAGING_WINDOW = timedelta(weeks=8)
MAX_LATEST_RUN_AGE = timedelta(weeks=3)
MIN_WINDOW_RUN_COUNT = 4
MIN_WINDOW_SPAN = timedelta(weeks=3)


def measure_steady_run(samples: RunSamples) -> tuple[float, float] | None:
    """Return the grade-adjusted speed and the heart rate, or None unless the run was steady."""
    is_moving = samples.speeds_mps >= MIN_MOVING_SPEED_MPS
    speeds_mps, hr = samples.grade_adjusted_speeds_mps[is_moving], samples.hr[is_moving]
    # Sampling drops the last, incomplete interval.
    duration_s = (len(hr) + 1) * SAMPLE_INTERVAL_S
    if duration_s < MIN_STEADY_S or np.mean(~np.isnan(hr)) < MIN_HR_COVERAGE:
        return None
    warm_up_count = WARM_UP_S // SAMPLE_INTERVAL_S
    speeds_mps, hr = speeds_mps[warm_up_count:], hr[warm_up_count:]
    smoothed_mps = scipy.ndimage.uniform_filter1d(speeds_mps, SMOOTHING_S // SAMPLE_INTERVAL_S)
    slow_mps, median_mps, fast_mps = np.percentile(smoothed_mps, [10, 50, 90])
    if fast_mps - slow_mps > MAX_SPEED_SPREAD * median_mps:
        return None
    return float(speeds_mps[~np.isnan(hr)].mean()), float(np.nanmean(hr))


class SteadySpeedHistory:
    def __init__(self, runs: Sequence[RunEvidence]) -> None:
        """`runs` are in ascending order of date."""
        steady_runs = [
            (run.local_date, run.steady_speed_mps, run.steady_hr)
            for run in runs
            if run.steady_speed_mps and run.steady_hr and run.steady_hr > RESTING_HR
        ]
        self.reference_hr: int | None = None
        self.dates: list[date] = []
        self._speeds_mps: list[float] = []
        if not steady_runs:
            return
        median_hr = median(hr for _, _, hr in steady_runs)
        self.reference_hr = round(median_hr / REFERENCE_HR_STEP) * REFERENCE_HR_STEP
        for local_date, speed_mps, hr in steady_runs:
            if abs(hr - self.reference_hr) <= MAX_HR_DIFFERENCE:
                self.dates.append(local_date)
                reserve_ratio = (self.reference_hr - RESTING_HR) / (hr - RESTING_HR)
                self._speeds_mps.append(speed_mps * reserve_ratio)

    def get_speed_mps(self, day: date) -> float | None:
        """The speed at `reference_hr` in the weeks up to `day`, or None with too few runs."""
        start_index = bisect_right(self.dates, day - AVERAGING_WINDOW)
        end_index = bisect_right(self.dates, day)
        dates = self.dates[start_index:end_index]
        if (
            len(dates) < MIN_WINDOW_RUN_COUNT
            or dates[-1] - dates[0] < MIN_WINDOW_SPAN
            or day - dates[-1] > MAX_LATEST_RUN_AGE
        ):
            return None
        # Without the two extremes, one run with a faulty sensor changes nothing.
        return fmean(sorted(self._speeds_mps[start_index:end_index])[1:-1])
