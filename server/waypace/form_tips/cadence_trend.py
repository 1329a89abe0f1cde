"""Compares a run's cadence with itself, which needs no earlier run."""

import numpy as np

from waypace.form_tips.comparison import TIP_RULES
from waypace.form_tips.schemas import CadenceTrend
from waypace.tracks.measurement import TrackArrays
from waypace.tracks.rounding import round_half_up
from waypace.tracks.schemas import Track

# A lower cadence is a walking break.
MIN_RUNNING_CADENCE = 135
MIN_RUNNING_S_PER_THIRD = 120


def measure_cadence_trend(track: Track) -> CadenceTrend | None:
    """The average running cadence of the first and last third of the moving time."""
    points = TrackArrays(track)
    cadences, weights_s = points.weigh_readings(points.cadence)
    times_s, third_s = points.moving_s[:-1], points.moving_s[-1] / 3
    averages = []
    for is_in_third in (times_s < third_s, times_s >= 2 * third_s):
        is_counted = is_in_third & (cadences >= MIN_RUNNING_CADENCE)
        if weights_s[is_counted].sum() < MIN_RUNNING_S_PER_THIRD:
            return None
        average = np.average(cadences[is_counted], weights=weights_s[is_counted])
        averages.append(round_half_up(float(average)))
    first, last = averages
    is_steady = abs(last / first - 1) < TIP_RULES["cadence"].min_change
    return CadenceTrend(
        direction="steady" if is_steady else "rose" if last > first else "faded",
        first_third_value=first,
        last_third_value=last,
    )
