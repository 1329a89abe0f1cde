import pytest

from tests.fitness.generated_runs import TODAY, build_evidence, generate_history
from waypace.fitness.estimate import FitnessHistory
from waypace.progress.trends import build_fitness_progress, build_steady_speed_progress


def list_trends(runs):
    """Fitness, then pace at the same heart rate."""
    fitness = build_fitness_progress(FitnessHistory(runs), TODAY)
    return fitness.trends, build_steady_speed_progress(runs, TODAY).trends


@pytest.mark.parametrize(("seed", "week_count"), [(1, 104), (2, 104), (3, 52)])
def test_a_gain_of_7_percent_reads_as_5_to_9(seed, week_count):
    runs = generate_history(gain=0.07, seed=seed, week_count=week_count)

    changes = [trends[-1].change_percent for trends in list_trends(runs)]

    assert changes == [pytest.approx(7, abs=2)] * 2


@pytest.mark.parametrize(("seed", "week_count"), [(4, 104), (5, 104), (6, 52)])
def test_no_change_reads_as_level_in_every_period(seed, week_count):
    runs = generate_history(gain=0, seed=seed, week_count=week_count)

    directions = {trend.direction for trends in list_trends(runs) for trend in trends}

    assert directions == {"level"}


def test_a_first_race_after_easy_runs_is_no_gain():
    easy_runs = [build_evidence(age_days, [(2_400, 2.8)]) for age_days in range(90, 0, -3)]

    fitness_trends, _ = list_trends([*easy_runs, build_evidence(0, [(1_300, 3.9)])])

    assert fitness_trends == []


def test_two_weeks_of_runs_give_no_trend():
    assert list_trends(generate_history(gain=0, seed=1, week_count=2)) == ([], [])


def test_a_break_is_a_gap_in_pace_at_the_same_heart_rate():
    ages_days = [*range(200, 140, -4), *range(60, 0, -4)]
    runs = [build_evidence(age_days, [(1_800, 3)], hr=140) for age_days in ages_days]

    weeks = build_steady_speed_progress(runs, TODAY).weeks

    assert (weeks[-15].value, weeks[-1].value) == (None, pytest.approx(3))
