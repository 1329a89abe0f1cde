"""Sessions with repeats: strides, hills, threshold, intervals and race pace."""

from typing import NamedTuple

from waypace.plans.generator.sessions import (
    DISTANCE_INCREMENT_M,
    RepeatFocus,
    SessionContent,
    alternate_steps,
    build_steady_run,
    round_down,
)
from waypace.workouts.steps import Intensity, WorkoutStep

MIN_REPEAT_SESSION_M = 4_000
MIN_WARM_UP_AND_COOL_DOWN_M = 1_800
COOL_DOWN_SHARE = 0.45
MAX_SHORT_RECOVERY_THRESHOLD_M = 1_600
SHORT_RECOVERY_M = 200

MIN_STRIDES_RUN_M = 3_000
MIN_RUN_FOR_MORE_STRIDES_M = 7_000
STRIDE_M = 100
STRIDES_COOL_DOWN_M = 500


class RepeatLimits(NamedTuple):
    min_count: int
    max_count: int
    recovery_m: int
    # Of the session's distance.
    max_share: float


LIMITS_BY_REPEAT_M = {
    200: RepeatLimits(3, 10, 200, 0.25),
    400: RepeatLimits(3, 12, 200, 0.45),
    600: RepeatLimits(3, 8, 200, 0.45),
    800: RepeatLimits(3, 7, 400, 0.45),
    1_000: RepeatLimits(3, 6, 400, 0.5),
    1_200: RepeatLimits(3, 5, 400, 0.5),
    1_600: RepeatLimits(2, 5, 400, 0.55),
    2_000: RepeatLimits(2, 4, 400, 0.55),
    3_000: RepeatLimits(2, 3, 500, 0.7),
    4_000: RepeatLimits(2, 3, 500, 0.72),
    5_000: RepeatLimits(2, 3, 1_000, 0.75),
}
INTENSITIES: dict[RepeatFocus, Intensity] = {
    "hills": "hill",
    "threshold": "threshold",
    "intervals": "fast",
    "race_pace": "race",
}


def build_repeat_session(focus: RepeatFocus, distance_m: int, repeat_m: int) -> SessionContent:
    """Shorten `repeat_m` until enough repeats fit into `distance_m`."""
    min_count, max_count, recovery_m, max_share = LIMITS_BY_REPEAT_M[repeat_m]
    if focus == "threshold" and repeat_m <= MAX_SHORT_RECOVERY_THRESHOLD_M:
        recovery_m = SHORT_RECOVERY_M
    repeat_count = min(
        max_count,
        int(distance_m * max_share // repeat_m),
        (distance_m - MIN_WARM_UP_AND_COOL_DOWN_M + recovery_m) // (repeat_m + recovery_m),
    )
    if repeat_count < min_count:
        shorter_m = max(other_m for other_m in LIMITS_BY_REPEAT_M if other_m < repeat_m)
        return build_repeat_session(focus, distance_m, shorter_m)
    repeats = alternate_steps(
        WorkoutStep(kind="fast", distance_m=repeat_m, intensity=INTENSITIES[focus]),
        WorkoutStep(kind="recovery", distance_m=recovery_m),
        repeat_count,
    )
    easy_m = distance_m - repeat_count * (repeat_m + recovery_m) + recovery_m
    cool_down_m = round_down(easy_m * COOL_DOWN_SHARE, DISTANCE_INCREMENT_M)
    warm_up = WorkoutStep(kind="warm_up", distance_m=easy_m - cool_down_m)
    cool_down = WorkoutStep(kind="cool_down", distance_m=cool_down_m)
    return SessionContent("interval", (warm_up, *repeats, cool_down), focus)


def build_strides_run(distance_m: int) -> SessionContent:
    """An easy run that ends with strides, or a plain one if `distance_m` is too short for them."""
    if distance_m < MIN_STRIDES_RUN_M:
        return build_steady_run("easy", distance_m)
    strides = alternate_steps(
        WorkoutStep(kind="fast", distance_m=STRIDE_M, intensity="stride"),
        WorkoutStep(kind="recovery", distance_m=STRIDE_M),
        6 if distance_m >= MIN_RUN_FOR_MORE_STRIDES_M else 4,
    )
    easy_m = distance_m - len(strides) * STRIDE_M - STRIDES_COOL_DOWN_M
    easy = WorkoutStep(kind="steady", distance_m=easy_m)
    cool_down = WorkoutStep(kind="cool_down", distance_m=STRIDES_COOL_DOWN_M)
    return SessionContent("easy", (easy, *strides, cool_down), "strides")
