"""Decides a week's volume from the schedule, the plan's events and how the week before went."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, NamedTuple

from waypace.plans.generator import volume
from waypace.plans.generator.events import DAY, Break
from waypace.plans.generator.interruptions import find_preceding_gap, is_interrupted_week
from waypace.plans.generator.parameters import PlanParameters

AdjustmentReason = Literal[
    "progress",
    "low_completion",
    "partial_completion",
    "high_effort",
    # Only release 1.0.0 stored this one.
    "unrated",
    "recovery_week",
    "maximum_volume",
    "minimum_volume",
    "taper",
    "final_week",
    "fewer_days",
    "repeated_week",
    "interrupted_week",
    "return_from_break",
]

MIN_COMPLETION_TO_INCREASE = 0.8
MIN_COMPLETION_TO_HOLD = 0.5
MAX_EFFORT_TO_INCREASE = 6
DECREASE_FACTOR = 0.9


@dataclass(frozen=True)
class WeekResult:
    session_count: int
    done_count: int
    # None when no session is done.
    average_effort: float | None
    # The total of the week's sessions. It is the baseline if the user shortened them.
    volume_m: int

    @property
    def completion(self) -> float:
        return self.done_count / self.session_count if self.session_count else 1


class VolumeDecision(NamedTuple):
    volume_m: int
    reason: AdjustmentReason


def calculate_return_volume(
    parameters: PlanParameters, volumes_m: Sequence[int], gap: Break
) -> int:
    """A share of the last whole week before `gap`. `volumes_m` reaches the gap's first week."""
    week_number = max(parameters.get_week_number(gap.first_date - DAY), 0)
    before_m = volumes_m[week_number]
    weekdays = parameters.select_week_days(week_number).weekdays
    if week_number > 0 and gap.first_date <= parameters.get_date(week_number, max(weekdays)):
        # The gap cut the week short, so the runner never did its increase.
        before_m = min(before_m, volumes_m[week_number - 1])
    volume_m = volume.scale_volume(parameters, before_m, gap.return_factor)
    if not parameters.is_beginner:
        return volume_m
    return max(volume_m, min(before_m, volume.get_beginner_volume_m(parameters)))


def _decide_from_schedule(
    parameters: PlanParameters, week_number: int, baseline_m: int
) -> VolumeDecision:
    volume_m = volume.calculate_next_volume(parameters, week_number, baseline_m)
    match parameters.phases[week_number]:
        case "taper":
            return VolumeDecision(volume_m, "taper")
        case "final":
            return VolumeDecision(volume_m, "final_week")
        case "recovery":
            return VolumeDecision(volume_m, "recovery_week")
        case _:
            reason: AdjustmentReason = "progress" if volume_m > baseline_m else "maximum_volume"
            return VolumeDecision(volume_m, reason)


def _decide_from_result(
    parameters: PlanParameters, scheduled: VolumeDecision, baseline_m: int, result: WeekResult
) -> VolumeDecision:
    if scheduled.reason == "taper":
        return scheduled
    if result.completion < MIN_COMPLETION_TO_HOLD:
        decreased_m = volume.scale_volume(parameters, baseline_m, DECREASE_FACTOR)
        if scheduled.reason == "final_week":
            return VolumeDecision(decreased_m, "final_week")
        is_lower = decreased_m < baseline_m
        return VolumeDecision(decreased_m, "low_completion" if is_lower else "minimum_volume")
    if scheduled.reason in ("final_week", "recovery_week"):
        return scheduled
    if result.completion < MIN_COMPLETION_TO_INCREASE:
        return VolumeDecision(baseline_m, "partial_completion")
    if (result.average_effort or 0) > MAX_EFFORT_TO_INCREASE:
        return VolumeDecision(baseline_m, "high_effort")
    return scheduled


def decide_volume(
    plan_parameters: PlanParameters, volumes_m: Sequence[int], result: WeekResult | None = None
) -> VolumeDecision:
    """Decide the week that follows `volumes_m`. Without a `result`, the last one went well."""
    week_number, previous_m = len(volumes_m), volumes_m[-1]
    parameters = plan_parameters.select_week_days(week_number)
    previous_parameters = plan_parameters.select_week_days(week_number - 1)
    is_after_interruption = is_interrupted_week(parameters, week_number - 1)
    if result is not None and not is_after_interruption:
        previous_m = min(previous_m, result.volume_m)
    previous_run_count = volume.count_runs(previous_parameters, previous_m)
    day_factor = min(parameters.max_run_count / previous_run_count, 1)
    baseline_m = volume.normalize_volume(parameters, previous_m * day_factor)

    if week_number == 1:
        decision = VolumeDecision(volume.calculate_first_volume(parameters), "progress")
    elif parameters.is_repeated_week(week_number):
        decision = VolumeDecision(baseline_m, "repeated_week")
    else:
        decision = _decide_from_schedule(parameters, week_number, baseline_m)
        if result is not None:
            decision = _decide_from_result(parameters, decision, baseline_m, result)
        if is_after_interruption and decision.volume_m > baseline_m:
            decision = VolumeDecision(baseline_m, "interrupted_week")
    if day_factor < 1 and decision.reason not in ("taper", "final_week"):
        decision = VolumeDecision(decision.volume_m, "fewer_days")
    if gap := find_preceding_gap(parameters, week_number):
        return_m = calculate_return_volume(parameters, volumes_m, gap)
        # The missed weeks are already in `return_m`, so they must not lower it a second time.
        is_tapering = week_number > parameters.last_peak_week_number or day_factor < 1
        volume_m = min(return_m, decision.volume_m) if is_tapering else return_m
        return VolumeDecision(volume_m, "return_from_break")
    return decision


def project_volumes(parameters: PlanParameters, known_volumes_m: Sequence[int]) -> list[int]:
    """Extend `known_volumes_m` to the end of the plan. Both are indexed by week number."""
    volumes_m = list(known_volumes_m[: parameters.week_count + 1])
    while len(volumes_m) <= parameters.week_count:
        volumes_m.append(decide_volume(parameters, volumes_m).volume_m)
    return volumes_m


def generate_volumes(parameters: PlanParameters) -> list[int]:
    return project_volumes(parameters, [volume.calculate_first_volume(parameters)])
