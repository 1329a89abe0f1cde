"""What one run says about fitness."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from waypace.fitness.formulas import calculate_fitness_score
from waypace.fitness.repeats import score_repeat_laps, score_repeat_samples
from waypace.fitness.samples import RunSamples
from waypace.fitness.steady_runs import measure_steady_run
from waypace.workouts.laps import Lap

MIN_RESULT_DISTANCE_M = 1_000
# From a slow walk to the world records. A score outside is a typing or measuring error.
MIN_SCORE, MAX_SCORE = 5, 86

# A distance in metres and its duration in seconds.
Result = tuple[float, float]


@dataclass(frozen=True)
class Measurement:
    """The values of a `RunMeasurement`."""

    score: float | None = None
    is_hard: bool = False
    steady_speed_mps: float | None = None
    steady_hr: float | None = None


def _select_best_score(results: Iterable[Result], repeats_score: float | None) -> float | None:
    scores = [
        calculate_fitness_score(distance_m, duration_s)
        for distance_m, duration_s in results
        if distance_m >= MIN_RESULT_DISTANCE_M and duration_s > 0
    ]
    plausible_scores = (
        score for score in [*scores, repeats_score or 0] if MIN_SCORE <= score <= MAX_SCORE
    )
    return max(plausible_scores, default=None)


def measure_race(result: Result) -> Measurement:
    return Measurement(score=_select_best_score([result], None), is_hard=True)


def measure_training_run(
    results: Iterable[Result], samples: RunSamples | None, laps: Sequence[Lap]
) -> Measurement:
    repeats_score = (score_repeat_samples(samples) if samples else None) or score_repeat_laps(laps)
    steady_values = measure_steady_run(samples) if samples and repeats_score is None else None
    steady_speed_mps, steady_hr = steady_values or (None, None)
    return Measurement(
        score=_select_best_score(results, repeats_score),
        is_hard=repeats_score is not None,
        steady_speed_mps=steady_speed_mps,
        steady_hr=steady_hr,
    )
