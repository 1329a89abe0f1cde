"""Invariants over every goal, schedule and history of completion."""

from datetime import date, timedelta
from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from waypace.plans.generator.adaptation import WeekResult, adapt_volume, calculate_baseline
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import sum_volume_m
from waypace.plans.generator.volume import generate_volumes
from waypace.plans.generator.weeks import build_week, generate_weeks


@st.composite
def draw_parameters(draw):
    start_date = date(2026, 5, 4) + timedelta(days=draw(st.integers(0, 6)))
    weekdays = tuple(sorted(draw(st.sets(st.integers(0, 6), min_size=2, max_size=6))))
    return PlanParameters(
        race_distance_m=draw(st.sampled_from([None, 3_000, 5_000, 10_000, 21_098, 42_195])),
        start_date=start_date,
        target_date=start_date + timedelta(days=draw(st.integers(4 * 7, 52 * 7))),
        weekdays=weekdays,
        long_run_weekday=draw(st.sampled_from(weekdays)),
        weekly_distance_m=draw(st.sampled_from(range(0, 120_001, 250)) | st.integers(0, 15_000)),
    )


@st.composite
def draw_adapted_weeks(draw):
    """The weeks of a plan after each was adapted to a random result of the one before."""
    parameters = draw(draw_parameters())
    generator = draw(st.randoms(use_true_random=True))
    completion_rate = draw(st.sampled_from([0.2, 0.7, 0.95]))
    volume_m = generate_volumes(parameters)[1]
    weeks = generate_weeks(parameters)[:2]
    for week_number in range(2, parameters.week_count + 1):
        if week_number <= parameters.final_week_number:
            done_count = sum(generator.random() < completion_rate for _ in weeks[-1])
            result = WeekResult(len(weeks[-1]), done_count, generator.choice([None, 3, 4, 5, 6, 8]))
            baseline_m = calculate_baseline(parameters, volume_m, weeks[-1].values())
            volume_m, _ = adapt_volume(parameters, week_number, baseline_m, result)
        weeks.append(build_week(parameters, week_number, volume_m))
    return weeks


def check_all_plans(test):
    plans = draw_parameters().map(generate_weeks) | draw_adapted_weeks()
    return settings(max_examples=100, derandomize=True, deadline=None)(given(weeks=plans)(test))


def list_dates(weeks, kind):
    return [day for week in weeks for day, session in week.items() if session.kind == kind]


def list_sessions(weeks):
    return [session for week in weeks for session in week.values()]


@check_all_plans
def test_no_week_rises_more_than_10_percent(weeks):
    volumes_m = [sum_volume_m(week.values()) for week in weeks[1:]]

    assert all(later_m * 10 <= earlier_m * 11 for earlier_m, later_m in pairwise(volumes_m))


@check_all_plans
def test_no_long_run_exceeds_35_percent_of_its_week(weeks):
    for week in weeks:
        long_run_m = sum_volume_m(session for session in week.values() if session.kind == "long")

        assert long_run_m * 100 <= sum_volume_m(week.values()) * 35


@check_all_plans
def test_long_run_is_the_longest_run_of_its_week(weeks):
    for week in weeks:
        for day in list_dates([week], "long"):
            assert week[day].volume_m == max(session.volume_m for session in week.values())


@check_all_plans
def test_sessions_have_a_sensible_size(weeks):
    size_ranges = {
        "easy": (1_500, 20_000),
        "long": (2_000, 32_000),
        "interval": (4_000, 20_000),
        "race": (3_000, 42_195),
        "run_walk": (15 * 60, 39 * 60),
        "cross": (30 * 60, 30 * 60),
    }
    for session in list_sessions(weeks):
        minimum, maximum = size_ranges[session.kind]

        assert minimum <= (session.target_distance_m or session.target_duration_s) <= maximum


@check_all_plans
def test_steps_have_a_sensible_size(weeks):
    steps = [step for session in list_sessions(weeks) for step in session.steps]

    assert all((step.distance_m or 0) >= 200 or step.duration_s >= 60 for step in steps)


@check_all_plans
def test_a_week_has_at_most_one_interval_session(weeks):
    assert all(len(list_dates([week], "interval")) <= 1 for week in weeks)


@check_all_plans
def test_intervals_are_never_next_to_a_long_run(weeks):
    adjacent_dates = {
        day + timedelta(days=offset) for day in list_dates(weeks, "long") for offset in (-1, 1)
    }

    assert adjacent_dates.isdisjoint(list_dates(weeks, "interval"))


@check_all_plans
def test_no_fourth_week_rises(weeks):
    for previous_week, week in zip(weeks[3::4], weeks[4::4], strict=False):
        assert sum_volume_m(week.values()) <= sum_volume_m(previous_week.values())


@check_all_plans
def test_no_fourth_week_has_intervals(weeks):
    assert list_dates(weeks[4::4], "interval") == []
