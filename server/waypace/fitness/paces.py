"""Every training pace, from one fitness score."""

from waypace.fitness.formulas import (
    calculate_speed_mps,
    predict_duration_s,
    predict_slow_duration_s,
)
from waypace.kit.schemas import ApiModel
from waypace.workouts.steps import SpeedRange

MIN_SCORE_FOR_PACES = 30
MIN_RANGE_WIDTH_S_PER_KM = 10
EASY_FRACTIONS = (0.62, 0.70)
THRESHOLD_FRACTIONS = (0.86, 0.88)
INTERVAL_FRACTIONS = (0.95, 0.98)


class TrainingSpeeds(ApiModel):
    easy: SpeedRange
    threshold: SpeedRange
    interval: SpeedRange


def _widen_range(min_mps: float, max_mps: float) -> SpeedRange:
    """The paces are whole seconds per kilometre, so that the shown range is the coached one."""
    slow_s, fast_s = round(1_000 / min_mps), round(1_000 / max_mps)
    missing_s = max(MIN_RANGE_WIDTH_S_PER_KM - (slow_s - fast_s), 0)
    fast_s -= missing_s // 2
    slow_s += missing_s - missing_s // 2
    return SpeedRange(min_mps=1_000 / slow_s, max_mps=1_000 / fast_s)


def calculate_training_speeds(score: float) -> TrainingSpeeds | None:
    """Return None when sessions should be described by effort instead."""
    if score < MIN_SCORE_FOR_PACES:
        return None
    easy, threshold, interval = (
        _widen_range(calculate_speed_mps(score, low), calculate_speed_mps(score, high))
        for low, high in (EASY_FRACTIONS, THRESHOLD_FRACTIONS, INTERVAL_FRACTIONS)
    )
    return TrainingSpeeds(easy=easy, threshold=threshold, interval=interval)


def calculate_race_speeds(score: float, distance_m: float) -> SpeedRange:
    duration_s = predict_duration_s(score, distance_m)
    slow_duration_s = predict_slow_duration_s(score, distance_m) or duration_s
    return _widen_range(distance_m / slow_duration_s, distance_m / duration_s)
