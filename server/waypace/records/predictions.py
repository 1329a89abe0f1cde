"""Race predictions from the fitness estimate."""

from waypace.fitness.estimate import Fitness
from waypace.fitness.formulas import predict_duration_s, predict_slow_duration_s
from waypace.records.models import RACE_DISTANCES_M, RaceDistance
from waypace.records.schemas import RacePrediction

PREDICTED_DISTANCES: tuple[RaceDistance, ...] = ("5k", "10k", "half", "marathon")


def predict_races(fitness: Fitness | None) -> list[RacePrediction]:
    if fitness is None:
        return []
    return [
        RacePrediction(
            race_distance=race_distance,
            distance_m=RACE_DISTANCES_M[race_distance],
            duration_s=predict_duration_s(fitness.score, RACE_DISTANCES_M[race_distance]),
            max_duration_s=predict_slow_duration_s(fitness.score, RACE_DISTANCES_M[race_distance]),
            workout_id=fitness.workout_id,
        )
        for race_distance in PREDICTED_DISTANCES
    ]
