import json
from datetime import UTC, datetime
from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")
RELEASED_AT = datetime(2026, 5, 11, 9, tzinfo=UTC)
# An upgrade finds best efforts again, which changes paces and can give a workout a new revision.
DERIVED_FIELDS = {"revision", "speeds"}


def read_json_fixture(name):
    return json.loads((FIXTURE_DIRECTORY / name).read_bytes())


def select_released_fields(value, released_value):
    """Remove from `value`, at every depth, the keys that `released_value` lacks."""
    if isinstance(value, dict) and isinstance(released_value, dict):
        return {
            key: select_released_fields(item, released_value[key])
            for key, item in value.items()
            if key in released_value
        }
    if isinstance(value, list) and isinstance(released_value, list):
        selected_items = map(select_released_fields, value, released_value)
        return [*selected_items, *value[len(released_value) :]]
    return value


def remove_derived_fields(value):
    if isinstance(value, dict):
        return {key: remove_derived_fields(value[key]) for key in value.keys() - DERIVED_FIELDS}
    return list(map(remove_derived_fields, value)) if isinstance(value, list) else value
