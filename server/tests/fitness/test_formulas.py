import numpy as np
import pytest

from waypace.fitness import paces
from waypace.fitness.formulas import (
    calculate_fitness_score,
    calculate_speed_mps,
    predict_duration_s,
    predict_slow_duration_s,
)
from waypace.fitness.samples import calculate_grade_factors

FAST_5K, SLOW_5K, MARATHON = (5_000, 1_200), (5_000, 1_500), (42_195, 12_600)


def format_duration(duration_s):
    minutes, seconds = divmod(round(duration_s), 60)
    hours, minutes = divmod(minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"


def format_range(speeds):
    return "-".join(format_duration(1_000 / speed) for speed in (speeds.max_mps, speeds.min_mps))


@pytest.mark.parametrize(("result", "score"), [(FAST_5K, 49.8), (SLOW_5K, 38.3), (MARATHON, 44.6)])
def test_a_result_gives_a_score(result, score):
    assert round(calculate_fitness_score(*result), 1) == score


@pytest.mark.parametrize(
    ("result", "expected_times"),
    [
        (FAST_5K, ["41:28", "1:31:50", "3:11:17"]),
        (SLOW_5K, ["51:53", "1:55:04", "3:57:55"]),
        (MARATHON, ["45:37", "1:41:06", "3:30:00"]),
    ],
)
def test_a_score_predicts_10k_half_and_marathon(result, expected_times):
    score = calculate_fitness_score(*result)

    durations_s = [predict_duration_s(score, meters) for meters in (10_000, 21_097.5, 42_195)]

    assert list(map(format_duration, durations_s)) == expected_times


@pytest.mark.parametrize(
    ("result", "expected_paces"),
    [
        (FAST_5K, ["5:39", "5:08", "4:21", "4:16", "4:01", "3:55"]),
        (SLOW_5K, ["6:57", "6:19", "5:22", "5:16", "4:57", "4:50"]),
        (MARATHON, ["6:11", "5:37", "4:45", "4:40", "4:23", "4:17"]),
    ],
)
def test_a_score_gives_easy_threshold_and_interval_paces(result, expected_paces):
    score = calculate_fitness_score(*result)
    fractions = (*paces.EASY_FRACTIONS, *paces.THRESHOLD_FRACTIONS, *paces.INTERVAL_FRACTIONS)

    paces_s = [1_000 / calculate_speed_mps(score, fraction) for fraction in fractions]

    assert list(map(format_duration, paces_s)) == expected_paces


def test_a_narrow_range_is_widened_to_ten_seconds():
    speeds = paces.calculate_training_speeds(calculate_fitness_score(*FAST_5K))

    assert [format_range(row) for _, row in speeds] == ["5:08-5:39", "4:14-4:24", "3:53-4:03"]


def test_a_score_under_30_has_no_paces():
    assert paces.calculate_training_speeds(29.9) is None


def test_only_the_marathon_is_a_range():
    assert predict_slow_duration_s(44.6, 21_097.5) is None
    assert predict_slow_duration_s(44.6, 42_195) > predict_duration_s(44.6, 42_195)


def test_grade_factors_follow_minetti_with_a_floor_downhill():
    factors = calculate_grade_factors(np.array([0, 0.05, 0.1, -0.1]))

    assert factors.round(2).tolist() == [1, 1.3, 1.66, 0.88]
