"""Stage 4: turns an analyzed item into the workout that a given user gets."""

import re
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import UTC, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from tzfpy import get_tz

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.exports.archive_format import ArchivedWorkout
from waypace.imports.errors import FileRefusedError, RefusalReason
from waypace.imports.schemas import OfferedRoute
from waypace.imports.stages.samples import select_positioned_samples
from waypace.imports.stages.stage3_analyze import AnalyzedItem, AnalyzedWorkout
from waypace.imports.text import sanitize_text
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.users.models import User
from waypace.workouts.assumed_origins import add_missing_origins
from waypace.workouts.calories import calculate_workout_calories
from waypace.workouts.default_title import build_default_title
from waypace.workouts.schemas import (
    MAX_NOTES_LENGTH,
    MAX_UTC_OFFSET_MIN,
    MIN_UTC_OFFSET_MIN,
    ValueOrigins,
    WorkoutFields,
    WorkoutTrim,
)
from waypace.workouts.trim import get_metrics

# A year, month and day, such as 2024-05-03, 3/5/24, 20240503, "3 May 2024" or "May 3, 2024".
DATE = r"(\d{1,4}[-./]\d\d?[-./]\d{2,4}|\d{8}|\d\d?\.? \w+\.? \d{4}|\w+\.? \d\d?, \d{4})"
TIME = r"\d\d?:\d\d(:\d\d)?( ?[ap]m|z)?"
# Apps name an untitled track after its file, its id or number, its date, or its start time.
GENERATED_TITLE_PATTERN = re.compile(
    rf"^$|\.(gpx|tcx|fit)$|^#?(0\d+|\d{{6,}})$|^#\d+$|^{DATE}[\d\s_#:-]*$|{DATE}[ ,t]+{TIME}$",
    re.IGNORECASE,
)


@dataclass
class ImportedWorkout(IncomingWorkout):
    shoe_name: str = ""
    file_error: RefusalReason | None = None
    # From Waypace's own archive, which holds every field.
    is_from_archive: bool = False


PersonalizedItem = ImportedWorkout | OfferedRoute | FileRefusedError


def personalize_item(item: AnalyzedItem, user: User) -> PersonalizedItem:
    if isinstance(item, OfferedRoute | FileRefusedError):
        return item
    if isinstance(item, ArchivedWorkout):
        fields = item.build_workout_fields().replace_values(privacy="private")
        fields = add_missing_origins(fields, user, may_be_edited=True)
        return ImportedWorkout(
            fields,
            item.track,
            item.build_dynamics(),
            exported_workout_id=item.id,
            is_from_archive=True,
        )
    if item.activity.is_start_local:
        item = _convert_local_times(item, user)
    is_on_foot = ACTIVITY_TYPES_BY_ID[item.activity_type_id].is_on_foot
    fields, track = _build_fields(item, user), item.track
    if item.uncropped is not None:
        fields = _add_trim(fields, _build_fields(item.uncropped, user))
        track = item.uncropped.track
    incoming = ImportedWorkout(
        fields,
        track,
        item.dynamics,
        is_damaged=item.activity.is_damaged,
        shoe_name=item.activity.gear_name if is_on_foot else "",
        file_error=item.activity.file_error,
    )
    with suppress(ValueError):
        incoming.exported_workout_id = UUID(item.activity.exported_workout_id)
    return incoming


def _add_trim(cropped: WorkoutFields, uncropped: WorkoutFields) -> WorkoutFields:
    """As a trim, a crop can be undone, and the workout matches the device's own whole copy."""
    start_offset_s = max(round((cropped.start_at - uncropped.start_at).total_seconds()), 0)
    trim = WorkoutTrim(
        start_offset_s=start_offset_s,
        end_offset_s=min(start_offset_s + cropped.duration_s, uncropped.duration_s),
        original_metrics=get_metrics(uncropped),
    )
    start_at = uncropped.start_at + timedelta(seconds=start_offset_s)
    return cropped.replace_values(start_at=start_at, trim=trim, laps=uncropped.laps)


def _convert_local_times(workout: AnalyzedWorkout, user: User) -> AnalyzedWorkout:
    time_zone = ZoneInfo(_find_start_time_zone(workout) or user.time_zone)
    start_at = workout.start_at.replace(tzinfo=time_zone).astimezone(UTC)
    shift_ms = (start_at - workout.start_at) // timedelta(milliseconds=1)
    track = workout.track
    if track is not None:
        track = track.model_copy(update={"t": [time_ms + shift_ms for time_ms in track.t]})
    return replace(workout, start_at=start_at, track=track)


def _find_start_time_zone(workout: AnalyzedWorkout) -> str | None:
    """The positions of an indoor workout are those of a virtual course."""
    positions = select_positioned_samples(workout.activity.samples)
    if len(positions) == 0 or not ACTIVITY_TYPES_BY_ID[workout.activity_type_id].uses_gps:
        return None
    return get_tz(positions["lng"][0], positions["lat"][0]) or None


def _choose_utc_offset_min(workout: AnalyzedWorkout, user: User) -> int:
    """A stated offset can be the exporter's, or that of a watch still set to its home zone."""
    time_zone = _find_start_time_zone(workout)
    stated_offset_min = workout.activity.utc_offset_min
    if (
        time_zone is None
        and stated_offset_min is not None
        and MIN_UTC_OFFSET_MIN <= stated_offset_min <= MAX_UTC_OFFSET_MIN
    ):
        return stated_offset_min
    utc_offset = workout.start_at.astimezone(ZoneInfo(time_zone or user.time_zone)).utcoffset()
    return (utc_offset or timedelta()) // timedelta(minutes=1)


def _build_origins(workout: AnalyzedWorkout, *, has_title: bool) -> ValueOrigins:
    stated_totals = workout.activity.stated_totals
    is_stated = dict.fromkeys(stated_totals.keys() & ValueOrigins.model_fields, True) | {
        "activity_type_id": not workout.is_type_inferred,
        "title": has_title,
        "notes": bool(workout.activity.notes),
    }
    return ValueOrigins.model_validate({name: "stated" for name in is_stated if is_stated[name]})


def _build_fields(workout: AnalyzedWorkout, user: User) -> WorkoutFields:
    utc_offset_min = _choose_utc_offset_min(workout, user)
    title = sanitize_text(workout.activity.title)
    has_title = not GENERATED_TITLE_PATTERN.search(title)
    if not has_title:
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
        laps=workout.laps,
        origins=_build_origins(workout, has_title=has_title),
    )
    fields.calories = fields.calories or calculate_workout_calories(user, fields)
    return fields
