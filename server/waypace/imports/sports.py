"""Maps the sport names of files and of archives' indexes to the activity catalog."""

import json
import re
from collections.abc import Iterable
from importlib.resources import files
from unicodedata import normalize

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, CATALOG

MIN_RUN_SPEED_MPS = 1.9
MIN_RIDE_SPEED_MPS = 5.2

# A catalog name matches itself. A FIT name is the sport followed by the sub-sport, a number is the
# type in Strava's older GPX exports, and a capitalized name is from a translated Strava index.
# The catalog has no wheelchair sport, whose speed would make it a run, so it is a "Workout".
ALIASES_BY_CATALOG_NAME: dict[str, list[str]] = json.loads(
    files("waypace.imports").joinpath("sport_names.json").read_bytes()
)


def _normalize_name(name: str) -> str:
    return re.sub(r"[\W_]", "", normalize("NFKC", name).lower())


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
