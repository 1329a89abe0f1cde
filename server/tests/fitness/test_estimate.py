from datetime import timedelta
from uuid import uuid4

import pytest

from tests.fitness.generated_runs import TODAY, build_evidence, list_repeat_parts
from waypace.fitness.estimate import FitnessHistory, RunEvidence
from waypace.fitness.paces import calculate_training_speeds


def build_scored_run(age_days, score, *, is_hard=False):
    return RunEvidence(uuid4(), TODAY - timedelta(age_days), score, is_hard)


def list_easy_runs(day_count):
    return [build_scored_run(age_days, 33) for age_days in range(day_count - 1, -1, -2)]


def get_fitness(runs, age_days=0):
    return FitnessHistory(runs).get_fitness(TODAY - timedelta(age_days))


def test_the_score_falls_by_less_than_1_percent_in_four_weeks_of_training():
    runs = [build_scored_run(28, 50, is_hard=True), *list_easy_runs(28)]

    assert 49.5 <= get_fitness(runs).score < 50


def test_the_score_falls_faster_in_a_break():
    assert get_fitness([build_scored_run(28, 50)]).score == pytest.approx(46.6, abs=0.1)


def test_a_race_still_counts_after_a_year():
    race = build_scored_run(365, 50, is_hard=True)

    assert get_fitness([race, *list_easy_runs(365)]).workout_id == race.workout_id


def test_easy_runs_alone_give_a_lower_bound():
    assert get_fitness(list_easy_runs(28)).is_lower_bound


def test_a_run_far_above_the_usual_counts_as_hard():
    assert not get_fitness([*list_easy_runs(28), build_scored_run(0, 44)]).is_lower_bound


def test_weekly_repeats_keep_the_interval_pace_while_a_race_ages():
    repeat_parts = list_repeat_parts([1_000 / pace_s for pace_s in (248, 251, 253, 255, 258)])
    runs = [
        build_evidence(140, [(1_290, 5_000 / 1_290)]),
        *(build_evidence(age_days, repeat_parts) for age_days in range(133, -1, -7)),
    ]

    speeds = [calculate_training_speeds(get_fitness(runs, age).score) for age in range(141)]

    slow_paces_s = [round(1_000 / row.interval.min_mps) for row in speeds]
    assert 253 <= min(slow_paces_s) <= max(slow_paces_s) <= 261
