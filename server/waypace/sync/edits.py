"""Resolves edits field by field: for each, the later time wins."""

import asyncio
from datetime import UTC, datetime
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.client_clock import ClientClock
from waypace.sync import workout_writes
from waypace.sync.schemas import CreateMutation, EditMutation, EditTime
from waypace.tracks.storage import load_track
from waypace.users.models import User
from waypace.workouts.assumed_origins import read_workout_fields
from waypace.workouts.editing import (
    FIELD_NAMES_BY_KEY,
    KEYS_THAT_AFFECT_TOTALS,
    TYPED_KEYS,
    copy_edits,
)
from waypace.workouts.models import Workout
from waypace.workouts.schemas import EditKey, WorkoutFields
from waypace.workouts.trim import undo_trim
from waypace.workouts.validation import validate_workout


async def apply_edits(
    db_session: AsyncSession,
    user: User,
    workout: Workout,
    edited: WorkoutFields,
    edited_at: dict[EditKey, datetime],
) -> None:
    """Take from `edited` each key of `edited_at` that is later than the stored value."""
    later_edits = {
        key: time
        for key, time in edited_at.items()
        if time > workout.edited_at.get(key, workout.base_updated_at)
    }
    if not later_edits:
        return
    needs_track = workout.has_track and not KEYS_THAT_AFFECT_TOTALS.isdisjoint(later_edits)
    track = await load_track(db_session, workout.id) if needs_track else None
    current = read_workout_fields(workout, user)
    fields = await asyncio.to_thread(copy_edits, edited, current, later_edits, track, user)
    validate_workout(fields)
    await workout_writes.update_workout(db_session, user, workout, fields, edited_at=later_edits)


def read_edits(
    mutation: CreateMutation | EditMutation, previous: WorkoutFields, clock: ClientClock
) -> tuple[WorkoutFields, dict[EditKey, datetime]]:
    """Return `previous` with the mutation's values, and the time of each change.

    Raises ValidationError for a null in a field that must have a value.
    """
    sent_values = {
        name: getattr(mutation.workout, name) for name in mutation.workout.model_fields_set
    }
    if mutation.edit_times is None:
        keys = _list_differing_keys(sent_values, previous)
        edited_at = dict.fromkeys(keys, clock.convert_time(mutation.updated_at))
    else:
        edited_at = convert_edit_times(mutation.edit_times, clock)

    if sent_values.get("trim") is None:
        edited = WorkoutFields.model_validate(dict(undo_trim(previous)) | sent_values)
    else:
        # The totals describe the kept part, so they are not typed values.
        edited_at = {key: time for key, time in edited_at.items() if key not in TYPED_KEYS}
        edited = WorkoutFields.model_validate(dict(previous) | sent_values)
        validate_workout(edited)
    sent_origins = sent_values.get("origins")
    if "calories" in edited_at and sent_origins and sent_origins.calories == "calculated":
        edited = edited.replace_values(calories=None)
    return edited, edited_at


def convert_edit_times(
    edit_times: dict[EditKey, EditTime], clock: ClientClock
) -> dict[EditKey, datetime]:
    now = datetime.now(UTC)
    return {
        key: min(
            max(clock.convert_time(time.phone_time), time.min_time)
            if time.phone_time
            else time.min_time,
            now,
        )
        for key, time in edit_times.items()
    }


def _list_differing_keys(sent_values: dict[str, Any], previous: WorkoutFields) -> list[EditKey]:
    keys = {
        key
        for key, names in FIELD_NAMES_BY_KEY.items()
        if any(sent_values[name] != getattr(previous, name) for name in sent_values.keys() & names)
    }
    # Release 1.0.0 sends the whole workout, which may predate a merge. What that lacks was not
    # cleared, and what came with a map was not typed.
    if "summary_polyline" in sent_values:
        keys -= {key for key in TYPED_KEYS if sent_values.get(FIELD_NAMES_BY_KEY[key][0]) is None}
        if sent_values["summary_polyline"] or "trim" in keys:
            keys -= TYPED_KEYS
        elif previous.summary_polyline:
            keys.discard("isMapHidden")
    return list(keys)
