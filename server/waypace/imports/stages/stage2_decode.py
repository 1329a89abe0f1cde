"""Stage 2: decodes one activity file of any format, which its content identifies."""

from pydantic import ValidationError

from waypace.exports.archive_format import ArchivedWorkout
from waypace.imports.errors import FileRefusedError
from waypace.imports.formats.decoded import DecodedActivity
from waypace.imports.formats.fit import decode_fit
from waypace.imports.formats.gpx import decode_gpx
from waypace.imports.formats.tcx import decode_tcx
from waypace.imports.formats.xml_document import XmlDocument
from waypace.imports.sports import find_activity_family
from waypace.imports.stages.stage1_unpack import UnpackedFile
from waypace.kit.errors import InvalidRequestError
from waypace.tracks.schemas import MAX_TRACK_POINT_COUNT, Track
from waypace.workouts.validation import validate_workout

FIT_SIGNATURE = b".FIT"
FIT_SIGNATURE_OFFSET = 8


def decode_file(file: UnpackedFile) -> list[DecodedActivity] | list[ArchivedWorkout]:
    if file.content is None:
        return [file.details] if file.details else []
    if file.content.startswith(b"{"):
        return [_decode_archived_workout(file.content)]
    activities = _decode_activities(file.content)
    # The index has a row for each sport of a multisport file, all with the same path.
    if file.details is not None and len(activities) == 1:
        _apply_details(activities[0], file.details)
    return activities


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
    if content.startswith(FIT_SIGNATURE, FIT_SIGNATURE_OFFSET):
        return decode_fit(content) or [DecodedActivity()]
    document = XmlDocument(content)
    decode_document = decode_gpx if document.root.tag.endswith("gpx") else decode_tcx
    activities = decode_document(document) or [DecodedActivity()]
    for activity in activities:
        activity.is_damaged = document.is_damaged
        activity.utc_offset_min = document.utc_offset_min
    return activities


def _apply_details(activity: DecodedActivity, details: DecodedActivity) -> None:
    activity.title = details.title
    activity.notes = details.notes
    # The index has the user's correction of a wrong sport; the file has the more specific name.
    index_family = find_activity_family(details.sport_names)
    if index_family not in (None, find_activity_family(activity.sport_names)):
        activity.sport_names = details.sport_names
