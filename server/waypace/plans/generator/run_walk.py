"""Timed sessions that alternate running and walking."""

from waypace.plans.generator.sessions import SessionContent, SessionFocus, alternate_steps
from waypace.workouts.steps import WorkoutStep

MIN_RUN_WALK_S = 15 * 60
WARM_UP_S = 5 * 60
MIN_COOL_DOWN_S = 2 * 60
WALK_BREAK_S = 90
MIN_SHORTER_RUN_S = 3 * 60

# The minutes of running between two walks in a session that lasts at least the key, in minutes:
# on an ordinary day, and on the long run day.
RUN_MINUTES_BY_SESSION_MINUTES = {
    0: (1, 1),
    22: (1.5, 1.5),
    24: (3, 3),
    26: (5, 5),
    28: (8, 8),
    30: (10, 10),
    33: (12, 15),
    36: (13, 20),
    39: (15, 28),
}


def get_run_s(session_minutes: int, *, is_long_run_day: bool = False) -> int:
    key = max(minutes for minutes in RUN_MINUTES_BY_SESSION_MINUTES if minutes <= session_minutes)
    return round(RUN_MINUTES_BY_SESSION_MINUTES[key][is_long_run_day] * 60)


def build_run_walk_session(
    duration_s: int, run_s: int, focus: SessionFocus | None = None
) -> SessionContent:
    """Repeat runs of `run_s` as often as they fit, and fill the rest with one shorter run."""
    available_s = duration_s - WARM_UP_S - MIN_COOL_DOWN_S
    run_s = min(run_s, available_s)
    repeat_count, remainder_s = divmod(available_s + WALK_BREAK_S, run_s + WALK_BREAK_S)
    walk = WorkoutStep(kind="walk", duration_s=WALK_BREAK_S)
    repeats = alternate_steps(WorkoutStep(kind="run", duration_s=run_s), walk, repeat_count)
    shorter_run_s = (remainder_s - WALK_BREAK_S) // 60 * 60
    if shorter_run_s >= MIN_SHORTER_RUN_S:
        repeats += [walk, WorkoutStep(kind="run", duration_s=shorter_run_s)]
        remainder_s -= WALK_BREAK_S + shorter_run_s
    warm_up = WorkoutStep(kind="warm_up", duration_s=WARM_UP_S)
    cool_down = WorkoutStep(kind="cool_down", duration_s=MIN_COOL_DOWN_S + remainder_s)
    return SessionContent("run_walk", (warm_up, *repeats, cool_down), focus)
