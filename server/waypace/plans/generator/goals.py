"""The training limits of each goal, and the faster sessions that prepare for it."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Literal

from waypace.plans.generator.sessions import RepeatFocus

TrainingStage = Literal["base", "build", "peak", "taper"]
# A session's focus and its repeat distance in metres.
RepeatSet = tuple[RepeatFocus, int]

HILLS: RepeatSet = ("hills", 200)


@dataclass(frozen=True)
class GoalProfile:
    # A plan builds to this weekly volume, or further for a runner who starts near it.
    target_volume_m: int
    # The ceilings do not apply to a runner who already exceeds them.
    max_volume_m: int
    max_average_run_m: int
    max_long_run_m: int
    max_weekly_growth: float = 0.10
    # The longest training run should reach this share of the race distance.
    min_peak_run_share: float = 0
    # With fewer days, the 35% limit leaves the long run hardly longer than the other runs.
    min_day_count: int = 2
    taper_week_count: int = 1
    # From the last long run before the taper to the race.
    min_taper_day_count: int = 0
    has_race_pace_long_runs: bool = False
    # The hard session in each of the three weeks between two recovery weeks.
    repeat_sets: Mapping[TrainingStage, tuple[RepeatSet, RepeatSet, RepeatSet]] = field(
        default_factory=dict
    )


WEIGHT_PROFILE = GoalProfile(
    target_volume_m=22_000,
    max_volume_m=40_000,
    max_average_run_m=8_000,
    max_long_run_m=12_000,
    max_weekly_growth=0.05,
)

RACE_PROFILES_BY_MAX_DISTANCE_M = {
    7_000: GoalProfile(
        target_volume_m=22_000,
        max_volume_m=50_000,
        max_average_run_m=9_000,
        max_long_run_m=14_000,
        min_peak_run_share=0.8,
        min_taper_day_count=4,
        repeat_sets={
            "base": (HILLS, ("threshold", 1_000), HILLS),
            "build": (("intervals", 400), ("threshold", 1_600), ("intervals", 800)),
            "peak": (("race_pace", 800), ("intervals", 600), ("race_pace", 1_000)),
            "taper": (("race_pace", 400),) * 3,
        },
    ),
    14_000: GoalProfile(
        target_volume_m=34_000,
        max_volume_m=65_000,
        max_average_run_m=11_000,
        max_long_run_m=18_000,
        min_peak_run_share=0.75,
        min_taper_day_count=4,
        repeat_sets={
            "base": (HILLS, ("threshold", 1_000), HILLS),
            "build": (("intervals", 600), ("threshold", 1_600), ("intervals", 1_000)),
            "peak": (("race_pace", 1_600), ("threshold", 2_000), ("race_pace", 2_000)),
            "taper": (("race_pace", 1_000),) * 3,
        },
    ),
    25_000: GoalProfile(
        target_volume_m=52_000,
        max_volume_m=80_000,
        max_average_run_m=14_000,
        max_long_run_m=22_000,
        min_peak_run_share=0.72,
        min_day_count=4,
        taper_week_count=2,
        min_taper_day_count=11,
        has_race_pace_long_runs=True,
        repeat_sets={
            "base": (HILLS, ("threshold", 1_000), HILLS),
            "build": (("intervals", 1_000), ("threshold", 1_600), ("threshold", 2_000)),
            "peak": (("race_pace", 2_000), ("threshold", 2_000), ("race_pace", 3_000)),
            "taper": (("race_pace", 2_000),) * 3,
        },
    ),
    43_000: GoalProfile(
        target_volume_m=82_000,
        max_volume_m=105_000,
        max_average_run_m=18_000,
        max_long_run_m=32_000,
        min_peak_run_share=0.62,
        min_day_count=5,
        taper_week_count=3,
        min_taper_day_count=20,
        has_race_pace_long_runs=True,
        repeat_sets={
            "base": (HILLS, ("threshold", 1_600), HILLS),
            "build": (("threshold", 2_000), ("intervals", 1_000), ("race_pace", 3_000)),
            "peak": (("race_pace", 5_000), ("threshold", 2_000), ("race_pace", 5_000)),
            "taper": (("race_pace", 4_000), ("race_pace", 4_000), ("race_pace", 3_000)),
        },
    ),
}


def get_goal_profile(race_distance_m: int | None) -> GoalProfile:
    if race_distance_m is None:
        return WEIGHT_PROFILE
    return next(
        profile
        for max_distance_m, profile in RACE_PROFILES_BY_MAX_DISTANCE_M.items()
        if race_distance_m <= max_distance_m
    )
