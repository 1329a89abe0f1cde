"""Training speeds, derived from recent best efforts."""

from collections.abc import Iterable
from datetime import timedelta

from waypace.plans.schemas import SpeedRange, TrainingSpeeds
from waypace.records.models import BestEffort

BEST_EFFORT_MAX_AGE = timedelta(days=90)
REFERENCE_DISTANCE_M = 5_000
RIEGEL_EXPONENT = 1.06
# Below this 5K speed (8:00 per km) the easy range would be a walk.
MIN_REFERENCE_SPEED_MPS = 1_000 / 480
MAX_RELIABLE_PREDICTION_M = 25_000

# Shares of the predicted 5K speed.
EASY_SPEED_SHARES = (0.76, 0.84)
FAST_SPEED_SHARES = (0.98, 1.02)
# Shares of the predicted race speed. The prediction is optimistic for a marathon.
RACE_SPEED_SHARES = (0.97, 1.01)
MARATHON_SPEED_SHARES = (0.91, 0.98)


def _predict_speed_mps(efforts: Iterable[BestEffort], distance_m: float) -> float:
    return max(
        (
            distance_m / (effort.duration_s * (distance_m / effort.distance_m) ** RIEGEL_EXPONENT)
            for effort in efforts
        ),
        default=0,
    )


def _build_range(speed_mps: float, shares: tuple[float, float]) -> SpeedRange:
    """Both bounds fall on a multiple of 5 seconds per kilometre."""
    min_mps, max_mps = (1_000 / (round(1_000 / (speed_mps * share) / 5) * 5) for share in shares)
    return SpeedRange(min_mps=min_mps, max_mps=max_mps)


def calculate_training_speeds(
    efforts: list[BestEffort], race_distance_m: int | None
) -> TrainingSpeeds | None:
    """Return None when sessions should be described by effort instead."""
    reference_mps = _predict_speed_mps(efforts, REFERENCE_DISTANCE_M)
    if reference_mps < MIN_REFERENCE_SPEED_MPS:
        return None
    race_range = None
    if race_distance_m is not None:
        is_reliable = race_distance_m <= MAX_RELIABLE_PREDICTION_M
        race_range = _build_range(
            _predict_speed_mps(efforts, race_distance_m),
            RACE_SPEED_SHARES if is_reliable else MARATHON_SPEED_SHARES,
        )
    return TrainingSpeeds(
        easy=_build_range(reference_mps, EASY_SPEED_SHARES),
        fast=_build_range(reference_mps, FAST_SPEED_SHARES),
        race=race_range,
    )
