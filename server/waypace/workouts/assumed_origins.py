"""Origins for a workout of release 1.0.0, which stored none: its rows, uploads and archives.

This is the only code that judges an origin by a value. It errs towards "entered", which nothing
replaces.
"""

import re

from waypace.activities.catalog import CATALOG
from waypace.users.models import User
from waypace.workouts.calories import calculate_workout_calories
from waypace.workouts.models import Workout
from waypace.workouts.origin import is_from_device
from waypace.workouts.schemas import Origin, ValueOrigins, WorkoutFields
from waypace.workouts.trim import undo_trim

DAY_PERIOD_PATTERN = re.compile(r"^(morning|afternoon|evening|night) ")
ACTIVITY_NAMES = {activity_type.name.lower() for activity_type in CATALOG.activity_types}


def add_missing_origins(
    fields: WorkoutFields, user: User, *, may_be_edited: bool = False
) -> WorkoutFields:
    """With `may_be_edited`, a device's workout may hold values that the user typed afterwards."""
    if fields.origins is not None:
        return fields
    untrimmed = undo_trim(fields)
    is_by_user = may_be_edited or not is_from_device(fields)
    # Only a workout without a map has a form for its totals.
    is_typed = is_by_user and untrimmed.summary_polyline is None
    total_origin: Origin = "calculated"
    if is_typed:
        total_origin = "entered"
    elif is_from_device(fields):
        total_origin = "stated"
    is_estimate = untrimmed.calories == calculate_workout_calories(user, untrimmed)
    is_default_title = DAY_PERIOD_PATTERN.sub("", fields.title.lower()) in ACTIVITY_NAMES
    origins = ValueOrigins(
        activity_type_id="entered" if is_by_user else "stated",
        title="calculated" if is_default_title else "entered",
        notes="entered" if fields.notes else "calculated",
        moving_s=total_origin,
        distance_m=total_origin if untrimmed.distance_m else "calculated",
        elev_gain_m="stated" if fields.source == "import" else "calculated",
        calories="calculated" if is_estimate or not untrimmed.calories else total_origin,
    )
    return fields.replace_values(origins=origins)


def read_workout_fields(workout: Workout, user: User) -> WorkoutFields:
    return add_missing_origins(WorkoutFields.model_validate(workout), user, may_be_edited=True)
