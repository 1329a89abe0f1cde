"""Maps the sport names of FIT, GPX, TCX and Strava to the activity catalog."""

import re
from collections.abc import Iterable

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, CATALOG

MIN_RUN_SPEED_MPS = 1.9
MIN_RIDE_SPEED_MPS = 5.2

# A catalog name matches itself. A FIT name is the sport followed by the sub-sport, and a number is
# the type in Strava's older GPX exports.
ALIASES_BY_CATALOG_NAME = {
    "Run": ("running", "jogging", "street running", "track running", "9"),
    "Trail run": ("running trail", "trail running"),
    "Treadmill run": (
        "treadmill",
        "treadmill running",
        "indoor running",
        "running virtual activity",
        "virtual run",
        "53",
    ),
    "Walk": ("walking", "casual walking", "speed walking", "10"),
    "Treadmill walk": ("walking treadmill", "indoor walking"),
    "Hike": ("hiking", "4"),
    "Ride": ("cycling", "biking", "bike", "road biking", "road cycling", "handcycle", "1"),
    "Gravel ride": ("gravel cycling",),
    "E-bike ride": ("e biking", "e bike fitness", "e mountain bike ride", "18"),
    "Virtual ride": ("cycling virtual activity", "17"),
    "Mountain bike ride": ("cycling mountain", "cycling downhill", "mountain biking", "mtb"),
    "Indoor ride": ("indoor cycling", "spin"),
    "Recumbent ride": ("recumbent", "velomobile"),
    "Pool swim": ("swim", "swimming", "lap swimming"),
    "Open water swim": ("swimming open water", "open water swimming", "16"),
    "Strength training": ("weight training", "30"),
    "Yoga": ("31",),
    # The catalog has no wheelchair sport, and its speed would make it a run that sets records.
    "Workout": ("wheelchair", "11"),
    "Rowing": ("23",),
    "Indoor rowing": ("virtual row",),
    "Elliptical": ("27",),
    "Cross-country skiing": ("nordic ski", "7"),
    "Ski touring": ("alpine skiing backcountry", "backcountry ski", "3"),
    "Snowboarding": ("snowboard", "12"),
    "Snowshoeing": ("snowshoe", "13"),
    "Ice skating": ("ice skate", "5"),
    "Inline skating": ("inline skate", "6"),
    "Roller skiing": ("roller ski", "8"),
    "Kitesurfing": ("kitesurf", "14"),
    "Windsurfing": ("windsurf", "15"),
    "Sailing": ("sail",),
    "Skateboarding": ("skateboard",),
    "Rock climbing": ("rock climb",),
    "Horse riding": ("horseback riding",),
    "Canoeing": ("canoe", "paddling", "21"),
    "Kayaking": ("22",),
    "Stand-up paddleboarding": ("stand up paddling", "24"),
    "Cross training": ("crossfit", "26"),
    "Stair machine": ("fitness equipment stair climbing", "stair stepper", "29"),
    "HIIT": ("high intensity interval training",),
    "Football": ("soccer",),
    "Skipping rope": ("jump rope",),
    "Alpine skiing": ("alpine ski", "resort skiing", "downhill skiing", "2"),
}


def _normalize_name(name: str) -> str:
    return re.sub(r"[\W_]", "", name.lower())


TYPE_IDS_BY_NAME = {_normalize_name(item.name): item.id for item in CATALOG.activity_types}
TYPE_IDS_BY_NAME |= {
    _normalize_name(alias): TYPE_IDS_BY_NAME[_normalize_name(catalog_name)]
    for catalog_name, aliases in ALIASES_BY_CATALOG_NAME.items()
    for alias in aliases
}


def find_activity_type_id(sport_names: Iterable[str]) -> int | None:
    """Return the type of the first name that is known."""
    type_ids = (TYPE_IDS_BY_NAME.get(_normalize_name(name)) for name in sport_names)
    return next(filter(None, type_ids), None)


def find_activity_family(sport_names: Iterable[str]) -> str | None:
    activity_type_id = find_activity_type_id(sport_names)
    return ACTIVITY_TYPES_BY_ID[activity_type_id].activity_family if activity_type_id else None


def infer_activity_type_id(speed_mps: float | None) -> int:
    if not speed_mps:
        return TYPE_IDS_BY_NAME["workout"]
    if speed_mps < MIN_RUN_SPEED_MPS:
        return TYPE_IDS_BY_NAME["walk"]
    return TYPE_IDS_BY_NAME["run" if speed_mps < MIN_RIDE_SPEED_MPS else "ride"]
