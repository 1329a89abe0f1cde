"""Builds a session again in another size."""

from typing import cast

from waypace.plans.generator import sessions
from waypace.plans.generator.repeats import build_repeat_session, build_strides_run
from waypace.plans.generator.run_walk import build_run_walk_session

MIN_RACE_PACE_LONG_RUN_M = 10_000


def resize_session_content(content: sessions.SessionContent, size: int) -> sessions.SessionContent:
    """`size` is in seconds for a timed session and in metres otherwise."""
    if content.kind == "cross":
        return sessions.build_cross_session(size)
    if content.kind == "run_walk":
        return build_run_walk_session(size, content.steps[1].duration_s or 0, content.focus)
    if content.kind == "interval":
        # The interval sessions of release 1.0.0 have no focus.
        focus = cast(sessions.RepeatFocus, content.focus or "intervals")
        return build_repeat_session(focus, size, content.steps[1].distance_m or 0)
    if content.focus == "strides":
        return build_strides_run(size)
    if content.focus != "race_pace":
        return sessions.build_steady_run(content.kind, size, content.focus)
    if size < MIN_RACE_PACE_LONG_RUN_M:
        return sessions.build_steady_run("long", size)
    return sessions.build_race_pace_long_run(size)
