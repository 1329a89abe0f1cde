"""Whether the sessions that were done and those that remain prepare for the race."""

from datetime import date

from waypace.plans.generator import feasibility
from waypace.plans.models import Plan
from waypace.plans.schemas import PeakRunWarning, PlanAlternative


def _get_peak_run_m(plan: Plan, today: date) -> int:
    first_date = feasibility.get_first_counted_date(plan.parameters)
    return max(
        (
            row.content.target_distance_m or row.content.volume_m
            for row in plan.list_scheduled_sessions()
            if row.status == "done" or (row.status == "planned" and row.date >= today)
            if first_date <= row.date < plan.target_date and row.kind != "cross"
        ),
        default=0,
    )


def build_peak_run_warning(plan: Plan, today: date) -> PeakRunWarning | None:
    parameters = plan.parameters
    if plan.state != "active" or parameters.race_distance_m is None:
        return None
    peak_run_m = _get_peak_run_m(plan, today)
    recommended_run_m = feasibility.get_recommended_peak_run_m(parameters)
    has_enough_days = feasibility.has_enough_days(parameters)
    if peak_run_m >= recommended_run_m and has_enough_days:
        return None
    week_number = parameters.get_week_number(today)
    is_stored = plan.id is not None
    known_volumes_m = plan.week_volumes_m[: week_number + 1] if is_stored else []
    return PeakRunWarning(
        peak_run_m=peak_run_m,
        recommended_run_m=recommended_run_m,
        required_day_count=None if has_enough_days else parameters.profile.min_day_count,
        alternatives=[
            PlanAlternative(days_per_week=len(variant.weekdays), target_date=variant.target_date)
            for variant in feasibility.list_feasible_variants(parameters, known_volumes_m)
        ],
    )
