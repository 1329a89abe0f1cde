"""Keyset paging, newest first. A cursor holds the timestamp and the id of a page's last row."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, NamedTuple
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.schemas import ApiModel

PAGE_SIZE = 30
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

AnySelect = Select[*tuple[Any, ...]]
Rows = Sequence[Row[*tuple[Any, ...]]]


class Page[Item](ApiModel):
    items: list[Item]
    next_cursor: str | None


class Cursor(NamedTuple):
    timestamp: datetime
    id: UUID


FIRST_PAGE = Cursor(datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))


async def parse_cursor(
    cursor: Annotated[
        str | None, Query(max_length=49, pattern=r"^[0-9]{1,16}_[0-9a-f]{32}$")
    ] = None,
) -> Cursor:
    if cursor is None:
        return FIRST_PAGE
    microseconds, row_id = cursor.split("_")
    return Cursor(EPOCH + int(microseconds) * MICROSECOND, UUID(row_id))


PageCursor = Annotated[Cursor, Depends(parse_cursor)]


def split_page(rows: Rows, page_size: int) -> tuple[Rows, str | None]:
    """`rows` have `cursor_timestamp` and `cursor_id`. One beyond `page_size` means a next page."""
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]
    microseconds = (last_row.cursor_timestamp - EPOCH) // MICROSECOND
    return rows[:page_size], f"{microseconds}_{last_row.cursor_id.hex}"


async def fetch_page(
    db_session: AsyncSession,
    statement: AnySelect,
    cursor: Cursor,
    *,
    order_by: tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]],
) -> tuple[Rows, str | None]:
    """Return the rows that follow `cursor`, and the next page's cursor."""
    timestamp, row_id = order_by
    result = await db_session.execute(
        statement.add_columns(timestamp.label("cursor_timestamp"), row_id.label("cursor_id"))
        .where(tuple_(timestamp, row_id) < cursor)
        .order_by(timestamp.desc(), row_id.desc())
        .limit(PAGE_SIZE + 1)
    )
    return split_page(result.all(), PAGE_SIZE)
