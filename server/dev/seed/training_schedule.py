"""What the test logins did on each day."""

from dataclasses import dataclass, field
from datetime import date, time, timedelta
from typing import Any

from dev.seed.tracks import TrackProfile
from waypace.workouts.steps import StepKind

WEEK_COUNT = 12
# Before those weeks, the premium login ran three times a week.
BASE_WEEK_COUNT = 48
HOLIDAY_WEEK_INDEXES = (13,)
BASE_LONG_RUN_DISTANCES_KM = (9, 10, 11, 8)
# By week index: the title, the distance and the time.
BASE_RACES = {
    1: ("Parkrun", 5_000, 1_642),
    9: ("Parkrun", 5_000, 1_621),
    17: ("Harbour 10K", 10_000, 3_322),
    25: ("Parkrun", 5_000, 1_579),
    33: ("Helsinki half marathon", 21_097.5, 7_168),
    41: ("Parkrun", 5_000, 1_538),
}
RACE_WEEK_INDEX = 7
LONG_RUN_DISTANCES_KM = (8, 9, 10, 8, 10.5, 11, 12, 9, 12, 14, 11, 12)
EASY_TITLES = ("Easy loop", "Before work", "Around Kaisaniemi", "Coffee run", "Esplanadi and back")
RECOVERY_TITLES = ("Recovery jog", "Shake-out", "Evening run", "Slow and chatty")
LONG_RUN_TITLES = ("Long run", "City tour", "Töölönlahti loops")
LONG_RUN_NOTES = ("Felt strong in the last two kilometres.", "", "Windy by the bay.", "")
INTERVAL_SPEED_FACTORS = (0.92, 0.96, 0.96, *(1.24, 0.84) * 5, 0.94, 0.9)
INTERVAL_STEP_KINDS: tuple[StepKind, ...] = (
    ("warm_up",) * 3 + ("fast", "recovery") * 5 + ("cool_down",) * 2
)
TEMPO_SPEED_FACTORS = (0.92, 1.06, 1.07, 1.08, 0.9)
MORNING, WEEKEND_MORNING, EVENING = time(7), time(9, 30), time(17, 45)


@dataclass(frozen=True)
class WorkoutTemplate:
    title: str
    start_time: time
    effort: int
    # None for a workout without a track.
    profile: TrackProfile | None
    fields: dict[str, Any] = field(default_factory=dict)


YOGA = WorkoutTemplate(
    "Evening yoga", EVENING, 2, None, {"activity_type_id": 11, "duration_s": 1_800}
)
STRENGTH = WorkoutTemplate(
    "Legs and core", EVENING, 6, None, {"activity_type_id": 10, "duration_s": 2_700}
)
SWIM = WorkoutTemplate(
    "Morning swim",
    MORNING,
    4,
    None,
    {"activity_type_id": 8, "duration_s": 2_100, "distance_m": 1_250},
)
WALK = WorkoutTemplate(
    "Walk in the park", EVENING, 2, TrackProfile(3_000, 690), {"activity_type_id": 2}
)


def _build_hard_run(week_index: int, easy_pace_s_per_km: float) -> WorkoutTemplate:
    if week_index == RACE_WEEK_INDEX:
        profile = TrackProfile(5_300, 298, hr=175, speed_factors=(1.02, 1, 0.98, 0.99, 1.04))
        return WorkoutTemplate("Club 5K time trial", EVENING, 9, profile, {"privacy": "public"})
    if week_index % 2 == 1:
        profile = TrackProfile(
            6_200, easy_pace_s_per_km - 12, 154, INTERVAL_SPEED_FACTORS, INTERVAL_STEP_KINDS
        )
        return WorkoutTemplate("Five fast repeats", EVENING, 7, profile, {"privacy": "friends"})
    profile = TrackProfile(6_800, easy_pace_s_per_km - 25, 158, TEMPO_SPEED_FACTORS)
    return WorkoutTemplate("Tempo run", EVENING, 6, profile, {"privacy": "friends"})


def _build_week(week_index: int) -> dict[int, WorkoutTemplate]:
    """Workouts by weekday, from 0 for Monday. The pace improves by 2 s/km a week."""
    pace_s_per_km = 378 - 2 * week_index + (5, -3, 1)[week_index % 3]
    long_run_m = LONG_RUN_DISTANCES_KM[week_index] * 1000

    def select_text(texts: tuple[str, ...]) -> str:
        return texts[week_index % len(texts)]

    recovery_run = TrackProfile(long_run_m * 0.44, pace_s_per_km + 22, 122)
    easy_run = TrackProfile(long_run_m * 0.62, pace_s_per_km, 128, (0.96, 1, 1.01, 1.03))
    long_run = TrackProfile(long_run_m, pace_s_per_km + 8, 133, (0.97, 1, 1, 0.99, 1.05))
    long_run_fields = {"privacy": "public", "notes": select_text(LONG_RUN_NOTES)}
    return {
        0: WorkoutTemplate(select_text(RECOVERY_TITLES), EVENING, 3, recovery_run),
        1: (STRENGTH, SWIM, YOGA)[week_index % 3],
        2: _build_hard_run(week_index, pace_s_per_km),
        4: WorkoutTemplate(select_text(EASY_TITLES), MORNING, 4, easy_run),
        6: WorkoutTemplate(
            select_text(LONG_RUN_TITLES), WEEKEND_MORNING, 5, long_run, long_run_fields
        ),
    }


def _build_base_week(week_index: int) -> dict[int, WorkoutTemplate]:
    if week_index in HOLIDAY_WEEK_INDEXES:
        return {}
    pace_s_per_km = 402 - week_index / 2 + (4, -3, 0, 2, -4)[week_index % 5]
    long_run = TrackProfile(
        BASE_LONG_RUN_DISTANCES_KM[week_index % 4] * 1000, pace_s_per_km + 8, 133
    )
    sunday_run = WorkoutTemplate(LONG_RUN_TITLES[week_index % 3], WEEKEND_MORNING, 5, long_run)
    if week_index in BASE_RACES:
        title, distance_m, duration_s = BASE_RACES[week_index]
        profile = TrackProfile(distance_m, 1000 * duration_s / distance_m, hr=172)
        race = {"distance_m": distance_m, "duration_s": duration_s}
        sunday_run = WorkoutTemplate(title, WEEKEND_MORNING, 9, profile, {"race": race})
    tempo_run = TrackProfile(6_800, pace_s_per_km - 25, 158, TEMPO_SPEED_FACTORS)
    easy_run = TrackProfile(6_200, pace_s_per_km, 128)
    return {
        1: WorkoutTemplate("Tempo run", EVENING, 6, tempo_run),
        4: WorkoutTemplate(EASY_TITLES[week_index % 5], MORNING, 4, easy_run),
        6: sunday_run,
    }


def list_training_workouts(today: date) -> list[tuple[date, WorkoutTemplate]]:
    """Sixty weeks up to yesterday. A Monday has its own run, so the current week is not empty."""
    monday = today - timedelta(days=today.weekday())
    last_date = max(monday, today - timedelta(days=1))
    weeks = [*map(_build_base_week, range(BASE_WEEK_COUNT)), *map(_build_week, range(WEEK_COUNT))]
    workouts = [
        (monday + timedelta(weeks=week_index + 1 - len(weeks), days=weekday), template)
        for week_index, week in enumerate(weeks)
        for weekday, template in week.items()
    ]
    return [(local_date, template) for local_date, template in workouts if local_date <= last_date]


def list_beginner_workouts(today: date) -> list[tuple[date, WorkoutTemplate]]:
    run_walk = TrackProfile(2_200, 470, speed_factors=(1.15, 0.75) * 4)
    shared = {"privacy": "public"}
    templates_by_age_days = {
        13: WALK,
        10: WorkoutTemplate("First run in years", EVENING, 7, run_walk, shared),
        6: WorkoutTemplate("Morning run", MORNING, 6, TrackProfile(2_600, 440)),
        4: STRENGTH,
        1: WorkoutTemplate("No walking breaks", EVENING, 6, TrackProfile(3_300, 425), shared),
    }
    return [
        (today - timedelta(days=age_days), template)
        for age_days, template in templates_by_age_days.items()
    ]
