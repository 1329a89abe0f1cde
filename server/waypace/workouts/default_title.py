"""The title of a workout that nobody has named, as in src/utils/workoutTitle.ts."""

import re

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, CATALOG

DAY_PERIODS_BY_END_HOUR = {4: "Night", 12: "Morning", 17: "Afternoon", 22: "Evening", 24: "Night"}
# "Lunch" is Strava's.
DAY_PERIOD_PATTERN = re.compile(r"^(morning|lunch|afternoon|evening|night) ")
ACTIVITY_NAMES = {activity_type.name.lower() for activity_type in CATALOG.activity_types}


def build_default_title(activity_type_id: int, local_hour: int) -> str:
    period = next(name for hour, name in DAY_PERIODS_BY_END_HOUR.items() if local_hour < hour)
    name = ACTIVITY_TYPES_BY_ID[activity_type_id].name
    is_acronym = re.match(r"[A-Z]{2}", name)
    return f"{period} {name if is_acronym else name[0].lower() + name[1:]}"


def is_default_title(title: str) -> bool:
    return DAY_PERIOD_PATTERN.sub("", title.lower()) in ACTIVITY_NAMES
