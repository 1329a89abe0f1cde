"""The fitness estimate: the strongest evidence so far, faded by the time since."""

from bisect import bisect_right
from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from statistics import median
from typing import NamedTuple
from uuid import UUID

# 0.5% in four weeks.
TRAINING_FADE_PER_DAY = 0.00018
# A break is the days without a run beyond MAX_REST_DAYS.
MAX_REST_DAYS = 7
BREAK_FADE_PER_DAY = 0.003
MAX_BREAK_FADE = 0.2
# A run is also hard if its score is this far above the median of the runs before it.
HARD_SCORE_FACTOR = 1.15
COMPARED_RUN_COUNT = 15
MIN_COMPARED_RUN_COUNT = 3


class RunEvidence(NamedTuple):
    workout_id: UUID
    local_date: date
    score: float | None
    # A race, repeats, or a run with a high rating or heart rate.
    is_hard: bool
    steady_speed_mps: float | None = None
    steady_hr: float | None = None


@dataclass(frozen=True)
class Fitness:
    score: float
    # There was no hard run, so the true score may be much higher.
    is_lower_bound: bool
    # The run that the score rests on.
    workout_id: UUID
    evidence_date: date


def _fade_score(score: float, day_count: int) -> float:
    """`day_count` is the days since the previous run."""
    break_fade = min(max(day_count - MAX_REST_DAYS, 0) * BREAK_FADE_PER_DAY, MAX_BREAK_FADE)
    return score * (1 - TRAINING_FADE_PER_DAY) ** day_count * (1 - break_fade)


class FitnessHistory:
    def __init__(self, runs: Sequence[RunEvidence]) -> None:
        """`runs` are in ascending order of date."""
        self.runs = runs
        self.scored_runs = [run for run in runs if run.score is not None]
        self.hard_runs: list[RunEvidence] = []
        self._dates: list[date] = []
        # After each run: the score, and the run that it rests on.
        self._states: list[tuple[float, RunEvidence]] = []
        recent_scores: deque[float] = deque(maxlen=COMPARED_RUN_COUNT)
        score, source = 0.0, None
        for run in runs:
            if self._dates:
                score = _fade_score(score, (run.local_date - self._dates[-1]).days)
            if run.score is not None:
                if run.is_hard or _is_outstanding(run.score, recent_scores):
                    self.hard_runs.append(run)
                recent_scores.append(run.score)
                if run.score >= score:
                    score, source = run.score, run
            if source is not None:
                self._dates.append(run.local_date)
                self._states.append((score, source))

    def get_fitness(self, day: date) -> Fitness | None:
        """The estimate at the end of `day`, or None before the first evidence."""
        index = bisect_right(self._dates, day) - 1
        if index < 0:
            return None
        score, source = self._states[index]
        return Fitness(
            score=_fade_score(score, (day - self._dates[index]).days),
            is_lower_bound=not self.hard_runs or self.hard_runs[0].local_date > day,
            workout_id=source.workout_id,
            evidence_date=source.local_date,
        )


def _is_outstanding(score: float, recent_scores: Sequence[float]) -> bool:
    has_comparison = len(recent_scores) >= MIN_COMPARED_RUN_COUNT
    return has_comparison and score >= HARD_SCORE_FACTOR * median(recent_scores)
