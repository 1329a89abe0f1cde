"""Which training days have runs, and which of those may be hard."""

from itertools import combinations

from waypace.plans.generator.parameters import PlanParameters


def count_days_apart(first_weekday: int, second_weekday: int) -> int:
    """Sunday and Monday are one day apart."""
    return min((first_weekday - second_weekday) % 7, (second_weekday - first_weekday) % 7)


def list_hard_weekdays(parameters: PlanParameters) -> list[int]:
    """Return up to two days that are next to neither each other nor the long run."""
    gaps = {day: count_days_apart(day, parameters.long_run_weekday) for day in parameters.weekdays}
    candidates = sorted((day for day in gaps if gaps[day] > 1), key=lambda day: -gaps[day])
    pairs = (pair for pair in combinations(candidates, 2) if count_days_apart(*pair) > 1)
    return list(next(pairs, candidates[:1]))


def choose_run_weekdays(parameters: PlanParameters, run_count: int) -> tuple[int, ...]:
    """Return the most evenly spread training days that include the long run day."""
    return max(
        (
            weekdays
            for weekdays in combinations(parameters.weekdays, run_count)
            if parameters.long_run_weekday in weekdays
        ),
        key=lambda weekdays: sorted(count_days_apart(*pair) for pair in combinations(weekdays, 2)),
    )
