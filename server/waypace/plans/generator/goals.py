"""The training limits of each goal."""

from dataclasses import dataclass


@dataclass(frozen=True)
class GoalProfile:
    # A plan builds to this weekly volume, or further for a runner who starts near it.
    target_volume_m: int
    max_volume_m: int
    max_average_run_m: int
    max_long_run_m: int
    max_weekly_growth: float = 0.10
    # The longest training run should reach this share of the race distance.
    min_peak_run_share: float = 0
    taper_week_count: int = 0
    # The repeat distance in each of the three weeks between two recovery weeks.
    repeat_distances_m: tuple[int, ...] = ()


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
        taper_week_count=1,
        repeat_distances_m=(400, 600, 800),
    ),
    14_000: GoalProfile(
        target_volume_m=34_000,
        max_volume_m=65_000,
        max_average_run_m=11_000,
        max_long_run_m=18_000,
        min_peak_run_share=0.75,
        taper_week_count=1,
        repeat_distances_m=(600, 800, 1_000),
    ),
    25_000: GoalProfile(
        target_volume_m=52_000,
        max_volume_m=80_000,
        max_average_run_m=14_000,
        max_long_run_m=22_000,
        min_peak_run_share=0.67,
        taper_week_count=2,
        repeat_distances_m=(800, 1_000, 1_200),
    ),
    43_000: GoalProfile(
        target_volume_m=82_000,
        max_volume_m=105_000,
        max_average_run_m=18_000,
        max_long_run_m=32_000,
        min_peak_run_share=0.67,
        taper_week_count=2,
        repeat_distances_m=(1_000, 1_200, 1_600),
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
