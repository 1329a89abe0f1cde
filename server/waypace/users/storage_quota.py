"""The storage quota of an account.

`users.storage_bytes` is an upper bound: writes add their estimates to it, and nothing subtracts.
Only when it reaches the quota are the account's rows measured, so deletions need no bookkeeping.
"""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    Table,
    func,
    literal,
    select,
    union_all,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import ConflictError
from waypace.kit.metadata import load_metadata
from waypace.users.models import User

STORAGE_QUOTA_BYTES = 10 * 1024**3
# Edits may use this much more, so that a full account can still make a workout private.
EDIT_ALLOWANCE_BYTES = 100 * 1024**2
# A row's header and index entries.
ROW_OVERHEAD_BYTES = 100
# `mapped_column(info=FILE_SIZE_INFO)` marks the size of a file that counts towards the quota.
FILE_SIZE_INFO = {"is_file_size": True}
# The first of these that a table has as a foreign key leads to the account that owns its rows.
OWNER_COLUMN_NAMES = ("user_id", "owner_id", "workout_id", "plan_id", "import_id", "session_id")


class StorageQuotaError(ConflictError):
    code = "storage_quota_exceeded"


async def reserve_storage(
    db_session: AsyncSession, user_id: UUID, byte_count: int, *, is_edit: bool = False
) -> None:
    """Call this before storing at most `byte_count` bytes. It takes the lock of `lock_user`."""
    limit_bytes = STORAGE_QUOTA_BYTES + (EDIT_ALLOWANCE_BYTES if is_edit else 0)
    statement = update(User).filter_by(id=user_id).execution_options(synchronize_session=False)
    increment = statement.values(storage_bytes=User.storage_bytes + byte_count)
    upper_bound_bytes = await db_session.scalar(increment.returning(User.storage_bytes))
    if upper_bound_bytes is not None and upper_bound_bytes <= limit_bytes:
        return
    used_bytes = await measure_storage(db_session, user_id)
    if used_bytes + byte_count > limit_bytes:
        raise StorageQuotaError(
            f"an account may store {limit_bytes} bytes; {used_bytes} are used, got {byte_count}"
        )
    await db_session.execute(statement.values(storage_bytes=used_bytes + byte_count))


async def measure_storage(db_session: AsyncSession, user_id: UUID) -> int:
    sizes = union_all(*_iterate_size_queries(user_id)).subquery()
    return int(await db_session.scalar(select(func.sum(sizes.c.size_bytes))) or 0)


def _iterate_size_queries(user_id: UUID) -> Iterator[Select[Any]]:
    for table in load_metadata().tables.values():
        if (is_owned := _build_owner_condition(table, user_id)) is None:
            continue
        # pg_column_size reads the stored size of a large value without loading the value.
        column_sizes = (
            func.coalesce(
                column if column.info == FILE_SIZE_INFO else func.pg_column_size(column), 0
            )
            for column in table.columns
        )
        row_size: ColumnElement[int] = literal(ROW_OVERHEAD_BYTES, BigInteger)
        row_size = sum(column_sizes, row_size)
        yield select(func.sum(row_size).label("size_bytes")).where(is_owned)


def _build_owner_condition(table: Table, user_id: UUID) -> ColumnElement[bool] | None:
    if table.name == User.__tablename__:
        return table.c.id == user_id
    for column in (table.c[name] for name in OWNER_COLUMN_NAMES if name in table.c):
        for foreign_key in column.foreign_keys:
            is_parent_owned = _build_owner_condition(foreign_key.column.table, user_id)
            if is_parent_owned is not None:
                return column.in_(select(foreign_key.column).where(is_parent_owned))
    return None
