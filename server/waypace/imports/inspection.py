"""What a file would import, without a database."""

from collections.abc import Iterator
from pathlib import Path

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.imports.errors import FileRefusedError
from waypace.imports.pipeline import read_entry
from waypace.imports.schemas import InspectedWorkout
from waypace.imports.stages.stage1_unpack import UploadReader
from waypace.imports.stages.stage4_personalize import PersonalizedItem, personalize_item
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.tracks.measurement import measure_track
from waypace.users.models import User
from waypace.workouts.trim import apply_trim


def iterate_file_items(
    path: Path,
) -> Iterator[tuple[str, PersonalizedItem]]:
    """Yield each item with the name of the file that it came from."""
    user = User(time_zone="UTC")
    try:
        for entry in UploadReader(path, path.name).iterate_entries():
            for item in read_entry(entry):
                yield entry.name, personalize_item(item, user)
    except FileRefusedError as error:
        yield path.name, error


def inspect_workout(workout: IncomingWorkout) -> InspectedWorkout:
    fields = workout.fields
    track = apply_trim(workout.track, fields) if workout.track else None
    measured = measure_track(track, fields.activity_type_id) if track else None
    elev_gain_m = measured.elev_gain_m if measured else None
    return InspectedWorkout(
        **dict(fields) | {"laps": fields.laps or []},
        point_count=sum(lat is not None for lat in track.lat) if track else 0,
        track_distance_m=round(measured.distance_m, 1) if measured else None,
        track_elev_gain_m=None if elev_gain_m is None else round(elev_gain_m, 1),
        activity_type=ACTIVITY_TYPES_BY_ID[fields.activity_type_id].name,
        is_type_inferred=workout.is_type_inferred,
        is_damaged=workout.is_damaged,
    )
