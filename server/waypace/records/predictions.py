"""Race predictions from recent best efforts."""

from collections.abc import Sequence
from datetime import timedelta

from waypace.records.models import RACE_DISTANCES_M, BestEffort, RaceDistance
from waypace.records.schemas import RacePrediction

PREDICTION_WINDOW = timedelta(weeks=12)
RIEGEL_EXPONENT = 1.06
# Riegel's exponent is optimistic for the marathon; this one gives the slow end of its range.
CONSERVATIVE_EXPONENT = 1.15
PREDICTED_DISTANCES: tuple[RaceDistance, ...] = ("5k", "10k", "half", "marathon")


def predict_duration_s(effort: BestEffort, distance_m: float) -> float:
    """Riegel's formula."""
    return float(effort.duration_s * (distance_m / effort.distance_m) ** RIEGEL_EXPONENT)


def _select_reference_effort(efforts: Sequence[BestEffort]) -> BestEffort:
    """An effort under 5 km overestimates endurance, so it is used only without a longer one."""
    long_efforts = [effort for effort in efforts if effort.race_distance in PREDICTED_DISTANCES]
    if not long_efforts:
        return min(efforts, key=lambda effort: (-effort.distance_m, effort.duration_s))
    return min(long_efforts, key=lambda effort: predict_duration_s(effort, RACE_DISTANCES_M["10k"]))


def predict_races(efforts: Sequence[BestEffort]) -> list[RacePrediction]:
    if not efforts:
        return []
    reference = _select_reference_effort(efforts)
    half_marathon_s = predict_duration_s(reference, RACE_DISTANCES_M["half"])
    slow_marathon_s = half_marathon_s * 2**CONSERVATIVE_EXPONENT
    return [
        RacePrediction(
            race_distance=race_distance,
            distance_m=RACE_DISTANCES_M[race_distance],
            duration_s=predict_duration_s(reference, RACE_DISTANCES_M[race_distance]),
            max_duration_s=slow_marathon_s if race_distance == "marathon" else None,
            workout_id=reference.workout_id,
        )
        for race_distance in PREDICTED_DISTANCES
    ]
