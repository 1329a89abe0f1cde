"""Combines the totals that a file states with those of its track."""

import numpy as np

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, RUN_ACTIVITY_TYPE_IDS
from waypace.form_tips.schemas import DYNAMICS_RANGES
from waypace.imports.formats.decoded import DecodedActivity
from waypace.tracks.rounding import round_half_up
from waypace.workouts.schemas import WorkoutMetrics

# Devices write 0 or a placeholder for what they did not measure.
VALID_RANGES = {
    "duration_s": (1, 1e9),
    "moving_s": (1, 1e9),
    "distance_m": (1, 20_000_000),
    "elev_gain_m": (0, 60_000),
    "calories": (1, 60_000),
    "avg_hr": (1, 254),
    "avg_cadence": (1, 254),
    "avg_stride_m": (0.1, 10),
} | DYNAMICS_RANGES
DECIMALS_BY_TOTAL = {"distance_m": 1, "elev_gain_m": 1, "avg_stride_m": 2}
# A typical cadence above these counts both legs already.
MAX_RUNNING_CADENCE_PER_LEG = 120
MAX_WALKING_CADENCE_PER_LEG = 85
MAX_RUN_WALK_CADENCE_PER_LEG = 100
MAX_WALKING_SPEED_MPS = 2
# The running parts of a run-walk show how it counts, however short they are. Spikes are rarer.
PEAK_CADENCE_PERCENTILE = 95
MAX_PEAK_CADENCE_PER_LEG = 135


def select_valid_totals(stated_totals: dict[str, float]) -> dict[str, float]:
    return {
        name: value
        for name, value in stated_totals.items()
        if VALID_RANGES[name][0] <= value <= VALID_RANGES[name][1]
    }


def choose_cadence_factor(
    activity: DecodedActivity, activity_type_id: int, speed_mps: float | None
) -> int:
    """Files usually count one leg on foot, and Waypace counts steps."""
    if not ACTIVITY_TYPES_BY_ID[activity_type_id].is_on_foot:
        return 1
    readings = activity.samples["cadence"][activity.samples["cadence"] > 0]
    if len(readings) == 0:
        readings = np.array([activity.stated_totals.get("avg_cadence", 0)])
    typical_cadence, peak_cadence = np.percentile(readings, [50, PEAK_CADENCE_PERCENTILE])
    is_run = activity_type_id in RUN_ACTIVITY_TYPE_IDS
    max_per_leg = MAX_RUNNING_CADENCE_PER_LEG
    if (speed_mps or 0) < MAX_WALKING_SPEED_MPS:
        max_per_leg = MAX_RUN_WALK_CADENCE_PER_LEG if is_run else MAX_WALKING_CADENCE_PER_LEG
    return 1 if typical_cadence > max_per_leg or peak_cadence > MAX_PEAK_CADENCE_PER_LEG else 2


def combine_totals(
    stated_totals: dict[str, float],
    track_metrics: WorkoutMetrics | None,
    *,
    duration_s: int,
    cadence_factor: int,
) -> WorkoutMetrics:
    values = dict(track_metrics or dict.fromkeys(WorkoutMetrics.model_fields))
    for name in stated_totals.keys() & values.keys():
        value = stated_totals[name]
        if name == "avg_cadence" and value <= MAX_RUNNING_CADENCE_PER_LEG:
            value *= cadence_factor
        decimals = DECIMALS_BY_TOTAL.get(name)
        values[name] = round(value, decimals) if decimals else round_half_up(value)
    values["duration_s"] = duration_s
    values["moving_s"] = values["moving_s"] or duration_s
    values["distance_m"] = values["distance_m"] or None
    return WorkoutMetrics.model_validate(values)
