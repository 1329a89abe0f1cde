"""Decides a week's volume from how the week before it went."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Literal

from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import SessionContent, sum_volume_m
from waypace.plans.generator.volume import calculate_next_volume, normalize_volume, scale_volume

AdjustmentReason = Literal[
    "progress",
    "low_completion",
    "partial_completion",
    "high_effort",
    "unrated",
    "recovery_week",
    "maximum_volume",
    "minimum_volume",
    "taper",
    "final_week",
]

MIN_COMPLETION_TO_INCREASE = 0.8
MIN_COMPLETION_TO_HOLD = 0.5
MAX_EFFORT_TO_INCREASE = 6
DECREASE_FACTOR = 0.9


@dataclass(frozen=True)
class WeekResult:
    session_count: int
    done_count: int
    # None when no completed session is rated.
    average_effort: float | None

    @property
    def completion(self) -> float:
        return self.done_count / self.session_count


def calculate_baseline(
    parameters: PlanParameters, volume_m: int, sessions: Collection[SessionContent]
) -> int:
    """Return the volume that the next week builds on.

    It is lower than `volume_m` if the user shortened `sessions` or now trains on fewer days.
    """
    run_count = sum(session.volume_m > 0 for session in sessions)
    day_factor = parameters.max_run_count / max(run_count, parameters.max_run_count)
    return normalize_volume(parameters, min(volume_m, sum_volume_m(sessions)) * day_factor)


def _find_hold_reason(result: WeekResult) -> AdjustmentReason | None:
    if result.completion < MIN_COMPLETION_TO_INCREASE:
        return "partial_completion"
    if result.average_effort is None:
        return "unrated"
    return "high_effort" if result.average_effort > MAX_EFFORT_TO_INCREASE else None


def adapt_volume(
    parameters: PlanParameters, week_number: int, baseline_m: int, result: WeekResult
) -> tuple[int, AdjustmentReason]:
    """Return the volume of `week_number`. `baseline_m` and `result` describe the week before."""
    phase = parameters.phases[week_number]
    scheduled_m = calculate_next_volume(parameters, week_number, baseline_m)
    decreased_m = scale_volume(parameters, baseline_m, DECREASE_FACTOR)
    is_low_completion = result.completion < MIN_COMPLETION_TO_HOLD
    if phase == "taper":
        return scheduled_m, "taper"
    if phase == "final":
        return (decreased_m if is_low_completion else scheduled_m), "final_week"
    if is_low_completion:
        return decreased_m, ("low_completion" if decreased_m < baseline_m else "minimum_volume")
    if phase == "recovery":
        return baseline_m, "recovery_week"
    if hold_reason := _find_hold_reason(result):
        return baseline_m, hold_reason
    return scheduled_m, "progress" if scheduled_m > baseline_m else "maximum_volume"
