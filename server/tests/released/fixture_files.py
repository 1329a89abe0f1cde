import json
from datetime import UTC, datetime
from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")
RELEASED_AT = datetime(2026, 5, 11, 9, tzinfo=UTC)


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
