"""Stage 4: turns an analyzed item into the workout that a given user gets."""

import re
from contextlib import suppress
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from waypace.exports.archive_format import ArchivedWorkout
from waypace.imports.errors import FileRefusedError
from waypace.imports.schemas import OfferedRoute
from waypace.imports.stages.stage3_analyze import AnalyzedItem, AnalyzedWorkout
from waypace.imports.text import sanitize_text
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.users.models import User
from waypace.workouts.calories import calculate_workout_calories
from waypace.workouts.default_title import build_default_title
from waypace.workouts.schemas import (
    MAX_NOTES_LENGTH,
    MAX_UTC_OFFSET_MIN,
    MIN_UTC_OFFSET_MIN,
    WorkoutFields,
)

# Apps name an untitled track after its file, its number or its start time.
GENERATED_TITLE_PATTERN = re.compile(
    r"^[\d\s_.,:/#()+-]*$|\.(gpx|tcx|fit)$|\d{4}\b.*\d:\d\d(:\d\d|[ap]m)"
)


PersonalizedItem = IncomingWorkout | OfferedRoute | FileRefusedError


def personalize_item(item: AnalyzedItem, user: User) -> PersonalizedItem:
    if isinstance(item, OfferedRoute | FileRefusedError):
        return item
    if isinstance(item, ArchivedWorkout):
        fields = item.build_workout_fields().model_copy(update={"privacy": "private"})
        return IncomingWorkout(
            fields, item.track, item.build_dynamics(), exported_workout_id=item.id
        )
    incoming = IncomingWorkout(
        _build_fields(item, user),
        item.track,
        item.dynamics,
        is_type_inferred=item.is_type_inferred,
        is_damaged=item.activity.is_damaged,
    )
    with suppress(ValueError):
        incoming.exported_workout_id = UUID(item.activity.exported_workout_id)
    return incoming


def _choose_utc_offset_min(workout: AnalyzedWorkout, user: User) -> int:
    stated_offset_min = workout.activity.utc_offset_min
    if (
        stated_offset_min is not None
        and MIN_UTC_OFFSET_MIN <= stated_offset_min <= MAX_UTC_OFFSET_MIN
    ):
        return stated_offset_min
    utc_offset = workout.start_at.astimezone(ZoneInfo(user.time_zone)).utcoffset()
    return (utc_offset or timedelta()) // timedelta(minutes=1)


def _build_fields(workout: AnalyzedWorkout, user: User) -> WorkoutFields:
    utc_offset_min = _choose_utc_offset_min(workout, user)
    title = sanitize_text(workout.activity.title)
    if GENERATED_TITLE_PATTERN.search(title):
        local_start = workout.start_at + timedelta(minutes=utc_offset_min)
        title = build_default_title(workout.activity_type_id, local_start.hour)
    fields = WorkoutFields(
        **dict(workout.metrics),
        source="import",
        activity_type_id=workout.activity_type_id,
        start_at=workout.start_at,
        utc_offset_min=utc_offset_min,
        title=title,
        notes=sanitize_text(workout.activity.notes, MAX_NOTES_LENGTH),
        device_name=sanitize_text(workout.activity.device_name) or None,
        privacy="private",
        is_map_hidden=False,
        effort=None,
        shoe_id=None,
        trim=None,
        route_id=None,
        device_id=None,
        goal=None,
    )
    fields.calories = fields.calories or calculate_workout_calories(user, fields)
    return fields
