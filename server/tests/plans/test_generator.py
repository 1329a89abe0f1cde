from dataclasses import replace
from datetime import date

import pytest

from waypace.plans.catalog import CATALOG
from waypace.plans.generator.adaptation import WeekResult, decide_volume
from waypace.plans.generator.feasibility import is_feasible
from waypace.plans.generator.goals import RACE_PROFILES_BY_MAX_DISTANCE_M
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.resizing import resize_session_content
from waypace.plans.generator.sessions import sum_volume_m
from waypace.plans.generator.weeks import generate_weeks

PARAMETERS = PlanParameters(
    race_distance_m=10_000,
    start_date=date(2026, 5, 4),
    target_date=date(2026, 7, 26),
    weekdays=(1, 3, 5, 6),
    long_run_weekday=6,
    weekly_distance_m=20_000,
)


def generate_sessions(**overrides):
    return [list(week.values()) for week in generate_weeks(replace(PARAMETERS, **overrides))]


def sum_run_s(session):
    return sum(step.duration_s for step in session.steps if step.kind == "run")


def test_beginner_starts_with_one_minute_runs_between_walks():
    session = generate_sessions(weekly_distance_m=0)[1][0]

    assert [(step.kind, step.duration_s) for step in session.steps] == [
        ("warm_up", 300),
        *[("run", 60), ("walk", 90)] * 4,
        ("run", 60),
        ("cool_down", 240),
    ]


def test_longest_nonstop_run_of_a_beginner_grows_in_small_steps():
    weeks = generate_sessions(weekly_distance_m=0)[5:12]

    run_minutes = [week[-1].steps[1].duration_s // 60 for week in weeks]
    assert run_minutes == [5, 8, 10, 10, 15, 20, 28]


@pytest.mark.parametrize("week_number", range(1, 12))
def test_longer_run_walk_has_more_running(week_number):
    session = generate_sessions(weekly_distance_m=0)[week_number][-1]

    resized = resize_session_content(session, session.target_duration_s + 300)

    assert sum_run_s(resized) > sum_run_s(session)


def test_beginner_cross_trains_beyond_three_days():
    week = generate_sessions(weekly_distance_m=0)[1]

    assert [session.kind for session in week] == ["run_walk", "run_walk", "cross", "run_walk"]


def test_two_day_plan_has_only_easy_runs_before_the_race():
    weeks = generate_sessions(weekdays=(2, 6))

    assert {session.kind for week in weeks for session in week} == {"easy", "race"}


def test_half_marathon_ends_in_a_two_week_taper():
    weeks = generate_sessions(race_distance_m=21_098, weekly_distance_m=40_000)

    assert [sum_volume_m(week) for week in weeks[-3:]] == [52_000, 39_000, 12_000]


def test_the_race_is_the_last_session():
    weeks = generate_sessions(race_distance_m=21_098, weekly_distance_m=40_000)

    assert weeks[-1][-1].target_distance_m == 21_098


def test_volume_stays_under_the_ceiling_of_the_goal():
    weeks = generate_sessions(
        race_distance_m=5_000, weekly_distance_m=45_000, weekdays=(0, 1, 2, 3, 5, 6)
    )

    assert max(sum_volume_m(week) for week in weeks) == 50_000


def test_weight_plan_has_no_intervals_and_no_race():
    weeks = generate_sessions(race_distance_m=None)

    assert {session.kind for week in weeks for session in week} == {"easy", "long", "cross"}


def test_plan_that_starts_on_friday_has_a_lead_in_for_the_weekend():
    lead_in = generate_weeks(replace(PARAMETERS, start_date=date(2026, 5, 1)))[0]

    assert list(lead_in) == [date(2026, 5, 2), date(2026, 5, 3)]


@pytest.mark.parametrize("entry", CATALOG.values(), ids=CATALOG)
def test_catalog_plan_prepares_for_its_goal(entry):
    parameters = entry.build_parameters(date(2026, 5, 6), entry.weekdays, entry.weekdays[-1])

    assert is_feasible(parameters)


@pytest.mark.parametrize("race_distance_m", RACE_PROFILES_BY_MAX_DISTANCE_M)
def test_longest_race_of_each_profile_is_feasible_in_a_year_of_five_days(race_distance_m):
    parameters = replace(
        PARAMETERS,
        race_distance_m=race_distance_m,
        target_date=date(2027, 5, 2),
        weekdays=(1, 2, 3, 5, 6),
    )

    assert is_feasible(parameters)


@pytest.mark.parametrize(
    ("week_number", "baseline_m", "done_count", "effort", "expected"),
    [
        (2, 20_000, 10, 5, (22_000, "progress")),
        (2, 20_000, 8, 6, (22_000, "progress")),
        (2, 20_000, 10, 6.1, (20_000, "high_effort")),
        (2, 20_000, 7, 5, (20_000, "partial_completion")),
        (2, 20_000, 5, 5, (20_000, "partial_completion")),
        (2, 20_000, 4, 5, (18_000, "low_completion")),
        (4, 20_000, 10, 5, (20_000, "recovery_week")),
        (4, 33_000, 10, 5, (30_000, "recovery_week")),
        (4, 20_000, 4, 5, (18_000, "low_completion")),
        (2, 34_000, 10, 5, (34_000, "maximum_volume")),
        (2, 3_000, 0, None, (3_000, "minimum_volume")),
    ],
)
def test_volume_follows_a_week_of_ten_sessions(
    week_number, baseline_m, done_count, effort, expected
):
    result = WeekResult(
        session_count=10, done_count=done_count, average_effort=effort, volume_m=baseline_m
    )

    assert decide_volume(PARAMETERS, [baseline_m] * week_number, result) == expected
