"""Whether a plan prepares a runner for its race, and which changes would."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta

from waypace.plans.generator.adaptation import generate_volumes, project_volumes
from waypace.plans.generator.interruptions import find_preceding_gap, is_interrupted_week
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.runs import build_runs
from waypace.plans.generator.sessions import COARSE_INCREMENT_M, round_down

MIN_PLAN_LENGTH = timedelta(weeks=4)
MAX_PLAN_LENGTH = timedelta(weeks=52)
MAX_DAYS_PER_WEEK = 6
MIN_DETRAINING_DAY_COUNT = 14


def get_recommended_peak_run_m(parameters: PlanParameters) -> int:
    distance_m = (parameters.race_distance_m or 0) * parameters.profile.min_peak_run_share
    return round_down(distance_m, COARSE_INCREMENT_M)


def has_enough_days(parameters: PlanParameters) -> bool:
    return len(parameters.weekdays) >= parameters.profile.min_day_count


def get_first_counted_date(parameters: PlanParameters) -> date:
    """Long runs before this date no longer prepare for the race."""
    gaps = parameters.events.merge_breaks()
    return max(
        (gap.return_date for gap in gaps if gap.day_count >= MIN_DETRAINING_DAY_COUNT),
        default=parameters.start_date,
    )


def is_feasible(parameters: PlanParameters, known_volumes_m: Sequence[int] = ()) -> bool:
    """Judge the weeks that follow `known_volumes_m`, or all of them."""
    volumes_m = (
        project_volumes(parameters, known_volumes_m)
        if known_volumes_m
        else generate_volumes(parameters)
    )
    first_number = parameters.get_week_number(get_first_counted_date(parameters))
    build_volumes_m = [
        volumes_m[number]
        for number in range(max(len(known_volumes_m), first_number), len(volumes_m))
        if parameters.phases[number] == "build" and not find_preceding_gap(parameters, number)
        if not is_interrupted_week(parameters, number)
    ]
    if not (build_volumes_m and has_enough_days(parameters)):
        return False
    # Week 1 is always a build week, so it can stand for the peak week.
    peak_runs = build_runs(parameters, 1, max(build_volumes_m)).values()
    return max(run.volume_m for run in peak_runs) >= get_recommended_peak_run_m(parameters)


def _list_variants_with_more_days(parameters: PlanParameters) -> list[PlanParameters]:
    free_weekdays = [weekday for weekday in range(7) if weekday not in parameters.weekdays]
    return [
        replace(parameters, weekdays=tuple(sorted([*parameters.weekdays, *free_weekdays[:count]])))
        for count in range(1, MAX_DAYS_PER_WEEK - len(parameters.weekdays) + 1)
    ]


def list_feasible_variants(
    parameters: PlanParameters, known_volumes_m: Sequence[int] = ()
) -> list[PlanParameters]:
    """Return the fewest extra days and the fewest extra weeks, or both if neither is enough."""

    def is_variant_feasible(variant: PlanParameters) -> bool:
        return is_feasible(variant, known_volumes_m)

    def find_earliest_variant(base: PlanParameters) -> PlanParameters | None:
        max_extension = base.start_date + MAX_PLAN_LENGTH - base.target_date
        variants = [
            replace(base, target_date=base.target_date + timedelta(weeks=week_count))
            for week_count in range(1, max_extension.days // 7 + 1)
            if has_enough_days(base)
        ]
        index = bisect_left(variants, True, key=is_variant_feasible)
        return variants[index] if index < len(variants) else None

    more_days = _list_variants_with_more_days(parameters)
    single_changes = [
        next(filter(is_variant_feasible, more_days), None),
        find_earliest_variant(parameters),
    ]
    if any(single_changes):
        return [variant for variant in single_changes if variant]
    extended_variant = next(filter(None, map(find_earliest_variant, more_days)), None)
    return [extended_variant] if extended_variant else []
