"""A week's total as the app shows it. Every explanation takes its numbers from here."""

from collections.abc import Collection
from typing import NamedTuple

from waypace.plans.generator.sessions import SessionContent, sum_volume_m
from waypace.plans.models import Plan


class WeekTotal(NamedTuple):
    volume_m: int
    # None unless every run of the week is timed.
    duration_s: int | None


def sum_sessions(contents: Collection[SessionContent]) -> WeekTotal:
    durations_s = [content.target_duration_s or 0 for content in contents if content.volume_m]
    is_timed = bool(durations_s) and all(durations_s)
    return WeekTotal(sum_volume_m(contents), sum(durations_s) if is_timed else None)


def calculate_week_total(plan: Plan, week_number: int) -> WeekTotal:
    """A skipped session does not count."""
    sessions = plan.list_week_sessions(week_number)
    return sum_sessions([session.content for session in sessions if session.status != "skipped"])


def calculate_adjustment_totals(plan: Plan, week_number: int) -> dict[str, int | None]:
    """Keyed by the field names of `PlanAdjustment`."""
    baseline = calculate_week_total(plan, week_number - 1)
    total = calculate_week_total(plan, week_number)
    return {
        "baseline_volume_m": baseline.volume_m,
        "baseline_duration_s": baseline.duration_s,
        "volume_m": total.volume_m,
        "duration_s": total.duration_s,
    }
