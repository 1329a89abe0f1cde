"""A session's content, and the sessions that have no repeats."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property
from typing import Literal

from waypace.workouts.steps import WorkoutStep

SessionKind = Literal["easy", "long", "interval", "run_walk", "cross", "race"]
RepeatFocus = Literal["hills", "threshold", "intervals", "race_pace"]
# Why a session was replaced by a short, easy one.
EasingFocus = Literal["before_race", "after_race", "after_hard_run", "after_break"]
SessionFocus = Literal[RepeatFocus, EasingFocus, "strides", "tune_up", "custom"]

# A timed minute counts as this distance, so that every week's volume is in metres.
RUN_WALK_METERS_PER_MINUTE = 125
# A step that ends at the Lap button counts as this distance.
OPEN_STEP_M = 1_000
DISTANCE_INCREMENT_M = 100
COARSE_INCREMENT_M = 500
MIN_RUN_M = 1_500
RACE_PACE_SHARE_OF_LONG_RUN = 0.35
RACE_PACE_COOL_DOWN_M = 1_000


@dataclass(frozen=True)
class SessionContent:
    kind: SessionKind
    steps: tuple[WorkoutStep, ...]
    focus: SessionFocus | None = None

    @property
    def is_hard(self) -> bool:
        return self.kind == "interval" or self.focus == "race_pace"

    @cached_property
    def target_duration_s(self) -> int | None:
        """None unless every step is timed."""
        durations_s = [step.duration_s for step in self.steps if step.duration_s]
        return sum(durations_s) if len(durations_s) == len(self.steps) else None

    @property
    def target_distance_m(self) -> int | None:
        """An estimate if only some of the steps have a distance."""
        return None if self.target_duration_s else self._distance_m

    @property
    def volume_m(self) -> int:
        """What the session adds to its week. Races and cross-training add nothing."""
        return 0 if self.kind in ("race", "cross") else self._distance_m

    @cached_property
    def _distance_m(self) -> int:
        timed_s = sum(step.duration_s or 0 for step in self.steps)
        untimed_m = sum(
            step.distance_m or OPEN_STEP_M for step in self.steps if not step.duration_s
        )
        return untimed_m + timed_s * RUN_WALK_METERS_PER_MINUTE // 60


def sum_volume_m(sessions: Iterable[SessionContent]) -> int:
    return sum(session.volume_m for session in sessions)


def round_down(value: float, increment: int) -> int:
    return int(value // increment) * increment


def alternate_steps(work: WorkoutStep, recovery: WorkoutStep, count: int) -> list[WorkoutStep]:
    return [work, recovery] * (count - 1) + [work]


def build_steady_run(
    kind: SessionKind, distance_m: int, focus: SessionFocus | None = None
) -> SessionContent:
    return SessionContent(kind, (WorkoutStep(kind="steady", distance_m=distance_m),), focus)


def build_cross_session(duration_s: int) -> SessionContent:
    return SessionContent("cross", (WorkoutStep(kind="steady", duration_s=duration_s),))


def build_race_pace_long_run(distance_m: int) -> SessionContent:
    """The stretch at race pace comes late, when the legs are tired as they will be in the race."""
    race_pace_m = round_down(distance_m * RACE_PACE_SHARE_OF_LONG_RUN, COARSE_INCREMENT_M)
    steps = (
        WorkoutStep(kind="steady", distance_m=distance_m - race_pace_m - RACE_PACE_COOL_DOWN_M),
        WorkoutStep(kind="fast", distance_m=race_pace_m, intensity="race"),
        WorkoutStep(kind="cool_down", distance_m=RACE_PACE_COOL_DOWN_M),
    )
    return SessionContent("long", steps, "race_pace")


def build_custom_session(steps: tuple[WorkoutStep, ...]) -> SessionContent:
    is_hard = any(step.kind == "fast" for step in steps)
    return SessionContent("interval" if is_hard else "easy", steps, "custom")
