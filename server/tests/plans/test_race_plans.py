"""What a generated race plan must contain."""

from itertools import product

import pytest

from dev.print_plans import build_parameters
from waypace.plans.generator.sessions import sum_volume_m
from waypace.plans.generator.weeks import generate_weeks

MARATHON = build_parameters(42_195, 16, 5, 50_000)
PLANS_WITH_FOUR_RUNS = [
    build_parameters(*arguments)
    for arguments in product(
        (5_000, 10_000, 21_098, 42_195), (8, 12, 17, 30), (4, 5, 6), (25_000, 60_000)
    )
]


def list_runs(parameters):
    weeks = generate_weeks(parameters)
    return [(day, run) for week in weeks for day, run in week.items() if run.volume_m]


def list_fast_steps(parameters):
    return [step for _, run in list_runs(parameters) for step in run.steps if step.kind == "fast"]


def list_volumes_m(parameters):
    return [sum_volume_m(week.values()) for week in generate_weeks(parameters)[1:]]


def test_marathon_has_three_runs_of_26_km():
    assert sum(run.volume_m >= 26_000 for _, run in list_runs(MARATHON)) >= 3


def test_longest_run_is_20_days_before_the_marathon():
    _, longest_date = max((run.volume_m, day) for day, run in list_runs(MARATHON))

    assert (MARATHON.target_date - longest_date).days >= 20


def test_marathon_has_50_km_at_race_pace():
    steps = list_fast_steps(MARATHON)

    assert sum(step.distance_m for step in steps if step.intensity == "race") >= 50_000


def test_marathon_tapers_for_three_weeks():
    assert list_volumes_m(MARATHON)[-4:] == [82_000, 61_500, 46_000, 16_500]


def test_half_marathon_has_three_distinct_long_runs_of_16_km():
    weeks = generate_weeks(build_parameters(21_098, 12, 4, 30_000))[1:-1]

    top_runs_m = [sorted(run.volume_m for run in week.values())[-2:] for week in weeks]
    assert sum(first >= max(16_000, 1.3 * second) for second, first in top_runs_m) >= 3


def test_plans_with_four_runs_have_three_kinds_of_faster_session():
    for parameters in PLANS_WITH_FOUR_RUNS:
        assert len({step.intensity for step in list_fast_steps(parameters)}) >= 3


def test_plans_with_four_runs_begin_with_hills_and_end_at_race_pace():
    for parameters in PLANS_WITH_FOUR_RUNS:
        focuses = [run.focus for _, run in list_runs(parameters) if run.is_hard]

        assert focuses[0] == "hills"
        assert "race_pace" in focuses[-4:]


def test_plans_with_four_runs_are_75_percent_easy():
    for parameters in PLANS_WITH_FOUR_RUNS:
        fast_m = sum(step.distance_m for step in list_fast_steps(parameters))

        assert fast_m <= 0.25 * sum(list_volumes_m(parameters))


def test_5k_from_5_km_has_a_run_of_4_km():
    runs = list_runs(build_parameters(5_000, 10, 3, 5_000))

    assert max(run.target_distance_m for _, run in runs) >= 4_000


def test_5k_from_70_km_keeps_that_distance():
    assert list_volumes_m(build_parameters(5_000, 8, 6, 70_000))[0] == 70_000


@pytest.mark.parametrize("day_count", [2, 3, 4])
def test_5_km_a_week_never_gives_less_than_starting_from_nothing(day_count):
    beginner_m = list_volumes_m(build_parameters(5_000, 10, day_count, 0))[:-1]

    runner_m = list_volumes_m(build_parameters(5_000, 10, day_count, 5_000))[:-1]

    assert all(runner >= beginner for runner, beginner in zip(runner_m, beginner_m, strict=True))
