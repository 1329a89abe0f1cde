"""Stage 2: decodes one activity file of any format, which its content identifies."""

import re

import numpy as np
from pydantic import ValidationError

from waypace.exports.archive_format import ArchivedWorkout
from waypace.imports.errors import FileRefusedError, RefusalReason
from waypace.imports.formats.decoded import DecodedActivity
from waypace.imports.formats.fit import decode_fit
from waypace.imports.formats.fit_messages import is_fit
from waypace.imports.formats.gpx import decode_gpx
from waypace.imports.formats.polar import decode_polar
from waypace.imports.formats.tcx import decode_tcx
from waypace.imports.formats.xml_document import LEADING_BYTES, XmlDocument
from waypace.imports.stages.index_rows import combine_with_rows
from waypace.imports.stages.stage1_unpack import UnpackedFile
from waypace.kit.errors import InvalidRequestError
from waypace.tracks.schemas import MAX_TRACK_POINT_COUNT, Track
from waypace.workouts.validation import validate_workout

# Bulk exports name a file after its start and its sport, as in "20140503-071500-Ride.gpx".
SPORT_FILE_NAME_PATTERN = re.compile(r"\d{4}[-\d_+.:TPHMS]{4,}[-_]([A-Za-z ]+)\.[a-z.]+$")


def decode_file(file: UnpackedFile) -> list[DecodedActivity] | list[ArchivedWorkout]:
    if file.rows:
        return _decode_indexed_file(file)
    content = file.content or b""
    if _is_json(content) and b'"startTime"' not in content:
        return [_decode_archived_workout(content)]
    activities = _decode_activities(content)
    if name_match := SPORT_FILE_NAME_PATTERN.match(file.name):
        for activity in activities:
            activity.sport_names = [*activity.sport_names, name_match[1]]
    return activities


def _decode_indexed_file(file: UnpackedFile) -> list[DecodedActivity]:
    """A row whose file is missing or unreadable is still a workout."""
    activities: list[DecodedActivity] = []
    file_error: RefusalReason | None = None
    if file.content is None and file.rows[0].file_paths:
        file_error = "missing_file"
    try:
        if file.error:
            raise file.error
        if file.content is not None:
            activities = _decode_activities(file.content)
        for content in file.continuations:
            parts = [activities[0], *_decode_activities(content)]
            activities[0].samples = np.concatenate([part.samples for part in parts])
    except FileRefusedError as error:
        file_error = error.reason
    activities = combine_with_rows(activities, file.rows)
    for activity in activities:
        activity.file_error = file_error
    return activities


def _is_json(content: bytes) -> bool:
    return content[:100].lstrip(LEADING_BYTES).startswith(b"{")


def _decode_archived_workout(content: bytes) -> ArchivedWorkout:
    # The parser's memory grows with the number of values, which the size limit barely bounds.
    if content.count(b",") > len(Track.model_fields) * MAX_TRACK_POINT_COUNT:
        raise FileRefusedError("file_too_large", "the JSON has more values than a track can hold")
    try:
        archived = ArchivedWorkout.model_validate_json(content)
        validate_workout(archived.build_workout_fields())
        archived.build_dynamics()
    except (ValidationError, InvalidRequestError) as error:
        raise FileRefusedError("unsupported_format", "the JSON is not a Waypace workout") from error
    return archived


def _decode_activities(content: bytes) -> list[DecodedActivity]:
    if not content.lstrip(LEADING_BYTES):
        raise FileRefusedError("empty_file", "the file is empty")
    if is_fit(content):
        return decode_fit(content) or [DecodedActivity()]
    if _is_json(content):
        return decode_polar(content)
    document = XmlDocument(content)
    decode_document = decode_gpx if document.root.tag.endswith("gpx") else decode_tcx
    activities = decode_document(document) or [DecodedActivity()]
    for activity in activities:
        activity.is_damaged = document.is_damaged
        activity.utc_offset_min = document.utc_offset_min
    return activities
