"""Training speeds, derived from the race times that recent best efforts predict."""

from collections.abc import Sequence
from math import isclose

from waypace.plans.schemas import TrainingSpeeds
from waypace.records.schemas import RacePrediction
from waypace.workouts.steps import SpeedRange

# Beyond this 5K time the easy range would be a walk.
MAX_REFERENCE_DURATION_S = 40 * 60
# Each pair multiplies a predicted time: the 5K's for training, and the race's own for race day.
EASY_PACE_FACTORS = (1.2, 1.32)
FAST_PACE_FACTORS = (0.98, 1.02)
RACE_PACE_FACTORS = (1, 1.03)
PACE_INCREMENT_S = 5


def _build_range(prediction: RacePrediction, pace_factors: tuple[float, float]) -> SpeedRange:
    fastest_s, slowest_s = (prediction.duration_s * factor for factor in pace_factors)

    def convert_to_speed_mps(duration_s: float) -> float:
        kilometer_s = 1_000 * duration_s / prediction.distance_m
        return 1_000 / (round(kilometer_s / PACE_INCREMENT_S) * PACE_INCREMENT_S)

    return SpeedRange(
        min_mps=convert_to_speed_mps(prediction.max_duration_s or slowest_s),
        max_mps=convert_to_speed_mps(fastest_s),
    )


def _find_prediction(
    predictions: Sequence[RacePrediction], distance_m: int
) -> RacePrediction | None:
    return next(
        (row for row in predictions if isclose(row.distance_m, distance_m, rel_tol=0.1)), None
    )


def calculate_training_speeds(
    predictions: Sequence[RacePrediction], race_distance_m: int | None
) -> TrainingSpeeds | None:
    """Return None when sessions should be described by effort instead."""
    reference = _find_prediction(predictions, 5_000)
    if reference is None or reference.duration_s > MAX_REFERENCE_DURATION_S:
        return None
    race = _find_prediction(predictions, race_distance_m or 0)
    return TrainingSpeeds(
        easy=_build_range(reference, EASY_PACE_FACTORS),
        fast=_build_range(reference, FAST_PACE_FACTORS),
        race=_build_range(race, RACE_PACE_FACTORS) if race else None,
    )
