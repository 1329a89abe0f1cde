"""The laps of a FIT file, with the steps of the structured workout that the watch followed."""

from pydantic import ValidationError

from waypace.imports.formats.fit_messages import FitMessages, Message, get_number
from waypace.imports.formats.laps import build_lap
from waypace.workouts.laps import Lap
from waypace.workouts.steps import StepKind, WorkoutStep

AUTOMATIC_TRIGGERS = (
    "time",
    "distance",
    "position_start",
    "position_lap",
    "position_waypoint",
    "position_marked",
)
KINDS_BY_INTENSITY: dict[str, StepKind] = {
    "warmup": "warm_up",
    "cooldown": "cool_down",
    "rest": "recovery",
    "recovery": "recovery",
}


def read_fit_laps(messages: FitMessages) -> list[Lap]:
    lap_messages = messages.by_name["lap"]
    steps_by_index = {
        get_number(step, "message_index", index): step
        for index, step in enumerate(messages.by_name["workout_step"])
    }
    step_messages = [steps_by_index.get(get_number(lap, "wkt_step_index")) for lap in lap_messages]
    # Without a recovery, watches call every lap "active" or "interval".
    has_recovery = any(_read_kind(lap) == "recovery" for lap in lap_messages)
    laps = []
    for index, (lap, step) in enumerate(zip(lap_messages, step_messages, strict=True)):
        neighbors = step_messages[max(index - 1, 0) : index + 2]
        # Auto lap divides a long step, and no part has the step's size.
        is_divided = sum(neighbor is step for neighbor in neighbors) > 1
        laps.append(
            build_lap(
                start_time_s=get_number(lap, "start_time"),
                elapsed_s=get_number(lap, "total_elapsed_time"),
                moving_s=get_number(lap, "total_timer_time"),
                distance_m=get_number(lap, "total_distance"),
                avg_hr=get_number(lap, "avg_heart_rate"),
                is_automatic=lap.get("lap_trigger") in AUTOMATIC_TRIGGERS,
                step=_read_step(
                    lap, step or {}, has_recovery=has_recovery, has_size=not is_divided
                ),
            )
        )
    return [lap for lap in laps if lap]


def _read_kind(message: Message) -> StepKind | None:
    return KINDS_BY_INTENSITY.get(str(message.get("intensity")))


def _read_step(
    lap: Message, step: Message, *, has_recovery: bool, has_size: bool
) -> WorkoutStep | None:
    """A step's values are raw: centimetres, milliseconds and millimetres per second."""
    speeds_mps = sorted(
        get_number(step, f"custom_target_value_{bound}", 0) / 1000 for bound in ("low", "high")
    )
    has_speeds = step.get("target_type") == "speed" and speeds_mps[0] > 0
    # What is run after the last step, until the watch is stopped, is no repeat.
    is_remainder = not step and lap.get("lap_trigger") == "session_end"
    is_repeat = has_speeds or (has_recovery and not is_remainder)
    kind = _read_kind(step) or _read_kind(lap) or ("fast" if is_repeat else None)
    if kind is None:
        return None
    size = get_number(step, "duration_value", 0) if has_size else 0
    zone = get_number(step, "target_value", 0) if step.get("target_type") == "heart_rate" else 0
    values = {
        "kind": kind,
        "distance_m": step.get("duration_type") == "distance" and round(size / 100),
        "duration_s": step.get("duration_type") == "time" and round(size / 1000),
        "speed_range": has_speeds and {"min_mps": speeds_mps[0], "max_mps": speeds_mps[1]},
        "hr_zone": zone,
    }
    try:
        return WorkoutStep.model_validate({name: value for name, value in values.items() if value})
    except ValidationError:
        return WorkoutStep(kind=kind)
