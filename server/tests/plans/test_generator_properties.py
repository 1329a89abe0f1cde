"""Invariants over every goal, schedule, history of completion and interruption."""

from dataclasses import replace
from datetime import date, timedelta
from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from waypace.plans.generator.adaptation import WeekResult, decide_volume, generate_volumes
from waypace.plans.generator.events import DAY, Break, HardEffort, PlanEvents, TuneUp
from waypace.plans.generator.interruptions import is_interrupted_week
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import sum_volume_m
from waypace.plans.generator.weeks import generate_weeks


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
def draw_interrupted_plan(draw):
    parameters = draw(draw_parameters())
    dates = st.dates(parameters.start_date, parameters.target_date - timedelta(days=14))
    breaks = [
        Break(reason, day, min(day + day_count * DAY, parameters.target_date - DAY))
        for reason, day, day_count in draw(
            st.lists(
                st.tuples(st.sampled_from(["ill", "away"]), dates, st.integers(0, 35)), max_size=2
            )
        )
    ]
    events = PlanEvents(
        breaks=tuple(breaks),
        tune_ups=tuple(TuneUp(day, 10_000) for day in draw(st.sets(dates, max_size=1))),
        hard_efforts=tuple(HardEffort(day, None) for day in draw(st.sets(dates, max_size=2))),
        repeated_week_numbers=tuple(draw(st.sets(st.integers(2, 12), max_size=2))),
    )
    parameters = replace(parameters, events=events)
    return parameters, generate_weeks(parameters)


@st.composite
def draw_adapted_plan(draw):
    """A plan whose weeks were each adapted to a random result of the one before."""
    parameters = draw(draw_parameters())
    generator = draw(st.randoms(use_true_random=True))
    completion_rate = draw(st.sampled_from([0.2, 0.7, 0.95, 1]))
    volumes_m = generate_volumes(parameters)[:2]
    while len(volumes_m) <= parameters.week_count:
        done_count = sum(generator.random() < completion_rate for _ in range(4))
        result = WeekResult(4, done_count, generator.choice([3, 4, 5, 6, 8]), volumes_m[-1])
        volumes_m.append(decide_volume(parameters, volumes_m, result).volume_m)
    return parameters, generate_weeks(parameters, volumes_m)


def check_plans(plans):
    def decorate(test):
        def run_test(plan):
            test(*plan)

        run_test.__name__ = test.__name__
        return settings(max_examples=100, derandomize=True, deadline=None)(given(plans)(run_test))

    return decorate


check_interrupted_plans = check_plans(draw_interrupted_plan())
check_all_plans = check_plans(draw_interrupted_plan() | draw_adapted_plan())


def list_dates(weeks, predicate):
    return [day for week in weeks for day, session in week.items() if predicate(session)]


def is_long(session):
    return session.kind == "long"


def is_hard(session):
    return session.is_hard


def list_sessions(weeks):
    return [session for week in weeks for session in week.values()]


@check_all_plans
def test_no_week_rises_more_than_10_percent_above_the_last_whole_one(parameters, weeks):
    last_whole_m = generate_volumes(parameters)[0]
    for number, week in list(enumerate(weeks))[1:]:
        volume_m = sum_volume_m(week.values())
        assert volume_m * 100 <= last_whole_m * 110

        if not is_interrupted_week(parameters, number):
            last_whole_m = volume_m


@check_all_plans
def test_no_long_run_exceeds_35_percent_of_its_week(_, weeks):
    for week in weeks:
        assert (
            sum_volume_m(filter(is_long, week.values())) * 100 <= sum_volume_m(week.values()) * 35
        )


@check_all_plans
def test_long_run_is_the_longest_run_of_its_week(_, weeks):
    for week in weeks:
        for day in list_dates([week], is_long):
            assert week[day].volume_m == max(session.volume_m for session in week.values())


@check_all_plans
def test_sessions_have_a_sensible_size(_, weeks):
    size_ranges = {
        "easy": (1_500, 25_000),
        "long": (2_000, 32_000),
        "interval": (4_000, 25_000),
        "race": (3_000, 42_195),
        "run_walk": (15 * 60, 39 * 60),
        "cross": (30 * 60, 30 * 60),
    }
    for session in list_sessions(weeks):
        minimum, maximum = size_ranges[session.kind]

        assert minimum <= (session.target_distance_m or session.target_duration_s) <= maximum


@check_all_plans
def test_steps_have_a_sensible_size(_, weeks):
    steps = [step for session in list_sessions(weeks) for step in session.steps]

    assert all((step.distance_m or 0) >= 100 or step.duration_s >= 60 for step in steps)


@check_all_plans
def test_a_week_has_one_hard_session_or_two_with_five_days(parameters, weeks):
    limit = 2 if len(parameters.weekdays) >= 5 else 1

    assert all(len(list_dates([week], is_hard)) <= limit for week in weeks)


@check_all_plans
def test_hard_sessions_are_next_to_neither_each_other_nor_a_long_run(_, weeks):
    dates = list_dates(weeks, lambda session: session.is_hard or is_long(session))

    assert all(later - earlier > DAY for earlier, later in pairwise(dates))


@check_plans(draw_adapted_plan())
def test_no_fourth_week_rises(_, weeks):
    for previous_week, week in zip(weeks[3::4], weeks[4::4], strict=False):
        assert sum_volume_m(week.values()) <= sum_volume_m(previous_week.values())


@check_all_plans
def test_no_fourth_week_has_a_hard_session(_, weeks):
    assert list_dates(weeks[4::4], is_hard) == []


@check_interrupted_plans
def test_a_break_has_no_session(parameters, weeks):
    assert not any(parameters.events.is_break_day(day) for week in weeks for day in week)


@check_interrupted_plans
def test_three_days_after_an_illness_are_easy(parameters, weeks):
    dates = list_dates(weeks, lambda session: session.is_hard or is_long(session))

    for row in parameters.events.merge_breaks():
        assert row.reason == "away" or not any(0 < (day - row.last_date).days <= 3 for day in dates)


@check_interrupted_plans
def test_two_days_after_a_race_or_a_very_hard_run_are_easy(parameters, weeks):
    dates = list_dates(weeks, lambda session: session.is_hard or is_long(session))

    for effort in (*parameters.events.tune_ups, *parameters.events.hard_efforts):
        assert not any(0 < (day - effort.date).days <= 2 for day in dates)


@check_interrupted_plans
def test_a_race_plan_still_ends_with_its_race(parameters, weeks):
    if parameters.race_distance_m:
        assert weeks[-1][parameters.target_date].target_distance_m == parameters.race_distance_m
