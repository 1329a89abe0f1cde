"""The title of a workout that nobody has named, as in src/utils/workoutTitle.ts."""

import re
from datetime import UTC, timedelta

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.workouts.schemas import WorkoutFields

DAY_PERIODS_BY_END_HOUR = {4: "Night", 12: "Morning", 17: "Afternoon", 22: "Evening", 24: "Night"}


def build_default_title(activity_type_id: int, local_hour: int) -> str:
    period = next(name for hour, name in DAY_PERIODS_BY_END_HOUR.items() if local_hour < hour)
    name = ACTIVITY_TYPES_BY_ID[activity_type_id].name
    is_acronym = re.match(r"[A-Z]{2}", name)
    return f"{period} {name if is_acronym else name[0].lower() + name[1:]}"


def build_workout_title(fields: WorkoutFields) -> str:
    local_start = fields.start_at.astimezone(UTC) + timedelta(minutes=fields.utc_offset_min)
    return build_default_title(fields.activity_type_id, local_start.hour)
