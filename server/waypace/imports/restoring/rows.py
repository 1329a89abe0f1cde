"""Inserts the archived rows that an account lacks. A row that it has is never changed."""

from collections import defaultdict
from functools import cache
from typing import Any, get_args, get_type_hints
from uuid import UUID, uuid5

from pydantic import ConfigDict, TypeAdapter, create_model
from sqlalchemy import Table, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.exports.account_tables import (
    OWNER_COLUMNS_BY_TABLE,
    SECRET_COLUMN_PATTERN,
    build_owner_condition,
)
from waypace.imports.restoring.tables import RestoredTable, Values
from waypace.kit.database import Base
from waypace.users.models import User

MAX_TEXT_LENGTH = 2_000


@cache
def _build_row_adapter(model: type[Base]) -> TypeAdapter[Any]:
    """A column that the archive's release did not have stays unset, and takes its default."""
    hints = get_type_hints(model)
    fields: dict[str, Any] = {
        column.name: (get_args(hints[column.name])[0], None)
        for column in model.__table__.columns
        if column.computed is None and not SECRET_COLUMN_PATTERN.search(column.name)
    }
    config = ConfigDict(allow_inf_nan=False, str_max_length=MAX_TEXT_LENGTH)
    return TypeAdapter(create_model(model.__name__, __config__=config, **fields))


class RowRestorer:
    def __init__(self, db_session: AsyncSession, user: User, workout_ids: dict[UUID, UUID]) -> None:
        self._db_session = db_session
        self._user = user
        # The account's id for each archived id, by table. Only new rows get their children.
        self._ids_by_table: dict[str, dict[UUID, UUID]] = defaultdict(dict, workouts=workout_ids)

    async def resolve_id(self, table: Table, archived_id: UUID) -> UUID:
        """An id that another account uses is replaced, with the same result on every import."""
        is_foreign = ~build_owner_condition(table, self._user.id)
        query = select(table.c.id).where(table.c.id == archived_id, is_foreign)
        is_taken = await self._db_session.scalar(query) is not None
        derived_id = uuid5(self._user.id, str(archived_id))
        # The other account may have been deleted since an earlier import.
        was_taken = await self._db_session.scalar(select(table.c.id).filter_by(id=derived_id))
        return derived_id if is_taken or was_taken else archived_id

    async def restore_rows(self, restored: RestoredTable, rows: list[Any]) -> int:
        """Return the number of new rows. Raises ValueError or a database error for a bad row."""
        table = Base.metadata.tables[restored.model.__tablename__]
        if len(rows) > restored.max_row_count:
            raise ValueError(f"{table.name} has {len(rows)} rows, over {restored.max_row_count}")
        new_row_count = 0
        for row in rows:
            typed_row = _build_row_adapter(restored.model).validate_python(row)
            values = {name: getattr(typed_row, name) for name in typed_row.model_fields_set}
            restored.limits.model_validate(values)
            new_row_count += await self._insert_row(restored, table, values)
        count_query = select(func.count()).where(build_owner_condition(table, self._user.id))
        if (
            new_row_count
            and (await self._db_session.scalar(count_query) or 0) > restored.max_row_count
        ):
            raise ValueError(f"{table.name} would have over {restored.max_row_count} rows")
        return new_row_count

    async def _insert_row(self, restored: RestoredTable, table: Table, values: Values) -> bool:
        if not self._map_foreign_keys(table, values):
            return False
        archived_id = values.get("id")
        if archived_id and table.primary_key.columns.keys() == ["id"]:
            values["id"] = await self.resolve_id(table, archived_id)
        if restored.resolve_conflicts:
            await restored.resolve_conflicts(self._db_session, self._user, values)
        statement = insert(table).values(values).on_conflict_do_nothing()
        is_new = await self._db_session.scalar(statement.returning(*table.primary_key)) is not None
        if is_new and archived_id:
            self._ids_by_table[table.name][archived_id] = values["id"]
        return is_new

    def _map_foreign_keys(self, table: Table, values: Values) -> bool:
        """Return False if the row needs a parent that this import did not restore."""
        for foreign_key in table.foreign_keys:
            column, parent_name = foreign_key.parent, foreign_key.column.table.name
            if parent_name == "users" and column.name == OWNER_COLUMNS_BY_TABLE[table.name]:
                values[column.name] = self._user.id
            else:
                archived_id = values.get(column.name)
                values[column.name] = archived_id and self._ids_by_table[parent_name].get(
                    archived_id
                )
            if values[column.name] is None and not column.nullable:
                return False
        return True
