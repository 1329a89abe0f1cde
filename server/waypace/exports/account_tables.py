"""The rows that an account archive holds besides workouts. Add a new table of user data here."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Table, select

from waypace.kit.metadata import load_metadata

# The column holds the user's id, or is a foreign key to another table in this list.
OWNER_COLUMNS_BY_TABLE = {
    "users": "id",
    "routes": "owner_id",
    "saved_routes": "user_id",
    "privacy_zones": "user_id",
    "best_efforts": "user_id",
    "run_measurements": "user_id",
    "subscriptions": "user_id",
    "plans": "user_id",
    "plan_sessions": "plan_id",
    "plan_adjustments": "plan_id",
    "plan_weight_entries": "plan_id",
    "devices": "user_id",
    "shoes": "user_id",
    "workout_templates": "user_id",
    "nutrition_days": "user_id",
    "follows": "follower_id",
    "blocks": "blocker_id",
    "likes": "user_id",
    "comments": "user_id",
    "challenges": "creator_id",
    "challenge_members": "user_id",
    "photos": "user_id",
    "reports": "reporter_id",
    "notifications": "user_id",
    "live_sessions": "user_id",
    "live_trail_points": "session_id",
    "file_imports": "user_id",
    "import_items": "import_id",
    "import_fingerprints": "user_id",
}
SECRET_COLUMN_PATTERN = re.compile(r"hash|token|receipt")


def build_table_queries(user_id: UUID) -> dict[str, Select[Any]]:
    tables = load_metadata().tables
    return {
        name: select(
            *(item for item in tables[name].columns if not SECRET_COLUMN_PATTERN.search(item.name))
        ).where(build_owner_condition(tables[name], user_id))
        for name in OWNER_COLUMNS_BY_TABLE
    }


def build_owner_condition(table: Table, user_id: UUID) -> ColumnElement[bool]:
    owner_column = table.columns[OWNER_COLUMNS_BY_TABLE[table.name]]
    if table.name == "users":
        return owner_column == user_id
    [foreign_key] = owner_column.foreign_keys
    parent_condition = build_owner_condition(foreign_key.column.table, user_id)
    return owner_column.in_(select(foreign_key.column).where(parent_condition))
