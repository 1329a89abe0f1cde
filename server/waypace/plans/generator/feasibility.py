"""Whether a plan prepares a runner for its race, and which changes would."""

from bisect import bisect_left
from dataclasses import replace
from datetime import timedelta

from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import round_down
from waypace.plans.generator.volume import COARSE_INCREMENT_M, generate_volumes
from waypace.plans.generator.weeks import build_week

MIN_PLAN_LENGTH = timedelta(weeks=4)
MAX_PLAN_LENGTH = timedelta(weeks=52)
MAX_DAYS_PER_WEEK = 6


def get_recommended_peak_run_m(parameters: PlanParameters) -> int:
    distance_m = (parameters.race_distance_m or 0) * parameters.profile.min_peak_run_share
    return round_down(distance_m, COARSE_INCREMENT_M)


def is_feasible(parameters: PlanParameters) -> bool:
    # Week 1 is always a whole build week, so it can stand for the peak week.
    peak_week = build_week(parameters, 1, max(generate_volumes(parameters)))
    peak_run_m = max(session.volume_m for session in peak_week.values())
    return peak_run_m >= get_recommended_peak_run_m(parameters)


def _list_variants_with_more_days(parameters: PlanParameters) -> list[PlanParameters]:
    free_weekdays = [weekday for weekday in range(7) if weekday not in parameters.weekdays]
    return [
        replace(parameters, weekdays=tuple(sorted([*parameters.weekdays, *free_weekdays[:count]])))
        for count in range(1, MAX_DAYS_PER_WEEK - len(parameters.weekdays) + 1)
    ]


def _find_earliest_feasible_variant(parameters: PlanParameters) -> PlanParameters | None:
    max_extension = parameters.start_date + MAX_PLAN_LENGTH - parameters.target_date
    variants = [
        replace(parameters, target_date=parameters.target_date + timedelta(weeks=week_count))
        for week_count in range(1, max_extension.days // 7 + 1)
    ]
    index = bisect_left(variants, True, key=is_feasible)
    return variants[index] if index < len(variants) else None


def list_feasible_variants(parameters: PlanParameters) -> list[PlanParameters]:
    """Return the fewest extra days and the fewest extra weeks, or both if neither is enough."""
    more_days = _list_variants_with_more_days(parameters)
    single_changes = [
        next(filter(is_feasible, more_days), None),
        _find_earliest_feasible_variant(parameters),
    ]
    if any(single_changes):
        return [variant for variant in single_changes if variant]
    for variant in more_days:
        if extended_variant := _find_earliest_feasible_variant(variant):
            return [extended_variant]
    return []
