"""Builds one session and its steps."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal

SessionKind = Literal["easy", "long", "interval", "run_walk", "cross", "race"]
StepKind = Literal["warm_up", "fast", "recovery", "run", "walk", "cool_down", "steady"]

# A minute of run-walk counts as this distance, so that every week's volume is in metres.
RUN_WALK_METERS_PER_MINUTE = 125
DISTANCE_INCREMENT_M = 100

MIN_RUN_M = 1_500
MIN_RUN_WALK_S = 15 * 60
RUN_WALK_WARM_UP_S = 5 * 60
MIN_RUN_WALK_COOL_DOWN_S = 2 * 60
WALK_BREAK_S = 90

MIN_INTERVAL_SESSION_M = 4_000
MIN_WARM_UP_AND_COOL_DOWN_M = 1_800
REPEAT_DISTANCES_M = (400, 600, 800, 1_000, 1_200, 1_600)
MIN_REPEAT_COUNT = 3
MAX_REPEAT_COUNT = 8
MAX_FAST_SHARE = 0.45


@dataclass(frozen=True)
class Step:
    """Exactly one of `distance_m` and `duration_s` is set."""

    kind: StepKind
    distance_m: int | None = None
    duration_s: int | None = None


@dataclass(frozen=True)
class SessionContent:
    kind: SessionKind
    steps: tuple[Step, ...]

    @property
    def target_distance_m(self) -> int | None:
        return sum(step.distance_m or 0 for step in self.steps) or None

    @property
    def target_duration_s(self) -> int | None:
        return sum(step.duration_s or 0 for step in self.steps) or None

    @property
    def volume_m(self) -> int:
        """What the session adds to its week. Races and cross-training add nothing."""
        if self.kind in ("race", "cross"):
            return 0
        timed_volume_m = (self.target_duration_s or 0) * RUN_WALK_METERS_PER_MINUTE // 60
        return self.target_distance_m or timed_volume_m


def sum_volume_m(sessions: Iterable[SessionContent]) -> int:
    return sum(session.volume_m for session in sessions)


def convert_volume_to_duration_s(volume_m: int) -> int:
    return volume_m // RUN_WALK_METERS_PER_MINUTE * 60


def round_down(value: float, increment: int) -> int:
    return int(value // increment) * increment


def build_steady_run(kind: SessionKind, distance_m: int) -> SessionContent:
    return SessionContent(kind, (Step("steady", distance_m=distance_m),))


def build_cross_session(duration_s: int) -> SessionContent:
    return SessionContent("cross", (Step("steady", duration_s=duration_s),))


def _alternate_steps(work: Step, recovery: Step, repeat_count: int) -> list[Step]:
    return [work, recovery] * (repeat_count - 1) + [work]


def build_interval_session(distance_m: int, repeat_m: int) -> SessionContent:
    """Shorten `repeat_m` until at least MIN_REPEAT_COUNT repeats fit into `distance_m`."""
    recovery_m = 200 if repeat_m <= 600 else 400
    repeat_count = min(
        MAX_REPEAT_COUNT,
        int(distance_m * MAX_FAST_SHARE // repeat_m),
        (distance_m - MIN_WARM_UP_AND_COOL_DOWN_M + recovery_m) // (repeat_m + recovery_m),
    )
    repeat_index = REPEAT_DISTANCES_M.index(repeat_m)
    if repeat_count < MIN_REPEAT_COUNT and repeat_index > 0:
        return build_interval_session(distance_m, REPEAT_DISTANCES_M[repeat_index - 1])
    repeats = _alternate_steps(Step("fast", repeat_m), Step("recovery", recovery_m), repeat_count)
    easy_m = distance_m - repeat_count * (repeat_m + recovery_m) + recovery_m
    cool_down_m = round_down(easy_m * 0.45, DISTANCE_INCREMENT_M)
    return SessionContent(
        "interval",
        (Step("warm_up", easy_m - cool_down_m), *repeats, Step("cool_down", cool_down_m)),
    )


def build_run_walk_session(duration_s: int, run_s: int) -> SessionContent:
    """Repeat runs of `run_s` as often as they fit between a walking warm-up and cool-down."""
    available_s = duration_s - RUN_WALK_WARM_UP_S - MIN_RUN_WALK_COOL_DOWN_S
    run_s = min(run_s, available_s)
    repeat_count, remainder_s = divmod(available_s + WALK_BREAK_S, run_s + WALK_BREAK_S)
    repeats = _alternate_steps(
        Step("run", duration_s=run_s), Step("walk", duration_s=WALK_BREAK_S), repeat_count
    )
    warm_up = Step("warm_up", duration_s=RUN_WALK_WARM_UP_S)
    cool_down = Step("cool_down", duration_s=MIN_RUN_WALK_COOL_DOWN_S + remainder_s)
    return SessionContent("run_walk", (warm_up, *repeats, cool_down))


def resize_session_content(content: SessionContent, size: int) -> SessionContent:
    """`size` is in seconds for a timed session and in metres otherwise."""
    if content.kind == "cross":
        return build_cross_session(size)
    if content.kind == "run_walk":
        return build_run_walk_session(size, content.steps[1].duration_s or 0)
    if content.kind == "interval":
        return build_interval_session(size, content.steps[1].distance_m or 0)
    return build_steady_run(content.kind, size)
