"""Prints every week of sample plans, for reading after a change to the generator."""

from dataclasses import replace
from datetime import date, timedelta

from waypace.plans.generator.events import Break, PlanEvents, TuneUp
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import SessionContent, sum_volume_m
from waypace.plans.generator.weeks import generate_weeks

MONDAY = date(2026, 5, 4)
WEEKDAYS_BY_COUNT = {
    2: (2, 6),
    3: (1, 3, 6),
    4: (1, 3, 5, 6),
    5: (1, 2, 3, 5, 6),
    6: (0, 1, 2, 3, 5, 6),
}


def build_parameters(
    race_distance_m: int | None, week_count: int, day_count: int, weekly_distance_m: int
) -> PlanParameters:
    """From Monday 4 May 2026 to a Sunday, with the long run on Sundays."""
    target_date = MONDAY + timedelta(weeks=week_count, days=-1)
    weekdays = WEEKDAYS_BY_COUNT[day_count]
    return PlanParameters(race_distance_m, MONDAY, target_date, weekdays, 6, weekly_distance_m)


INTERRUPTIONS = PlanEvents(
    breaks=(Break("ill", date(2026, 6, 4), date(2026, 6, 13)),),
    tune_ups=(TuneUp(date(2026, 7, 19), 10_000),),
    repeated_week_numbers=(3,),
)
SAMPLE_PLANS = {
    "Marathon, 16 weeks, 5 days, from 50 km": build_parameters(42_195, 16, 5, 50_000),
    "Marathon, 12 weeks, 6 days, from 120 km": build_parameters(42_195, 12, 6, 120_000),
    "Half, 12 weeks, 4 days, from 30 km": build_parameters(21_098, 12, 4, 30_000),
    "Half, 16 weeks, 4 days, from 28 km, with a repeat, ten days ill and a 10K": replace(
        build_parameters(21_098, 16, 4, 28_000), events=INTERRUPTIONS
    ),
    "10K, 4 weeks, 2 days, from 15 km": build_parameters(10_000, 4, 2, 15_000),
    "5K, 8 weeks, 6 days, from 70 km": build_parameters(5_000, 8, 6, 70_000),
    "5K, 10 weeks, 3 days, from 5 km": build_parameters(5_000, 10, 3, 5_000),
    "First 5K": build_parameters(5_000, 12, 3, 0),
}


def _format_session(session: SessionContent) -> str:
    repeats = [step for step in session.steps if step.kind in ("fast", "run")]
    if session.target_duration_s:
        run_minutes = "+".join(f"{(step.duration_s or 0) / 60:g}" for step in repeats)
        return f"{session.kind} {session.target_duration_s // 60} min ({run_minutes})"
    label = f"{session.focus or session.kind} {(session.target_distance_m or 0) / 1000:g}"
    return f"{label} ({len(repeats)}x{repeats[0].distance_m})" if repeats else label


def print_plans() -> None:
    for title, parameters in SAMPLE_PLANS.items():
        print(f"\n{title}")
        for number, week in list(enumerate(generate_weeks(parameters)))[1:]:
            sessions = ", ".join(f"{day:%a} {_format_session(week[day])}" for day in week)
            volume_km = sum_volume_m(week.values()) / 1000
            print(f"{number:2} {parameters.get_stage(number):5} {volume_km:5.1f} km  {sessions}")


if __name__ == "__main__":
    print_plans()
