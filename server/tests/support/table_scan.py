"""Searches the live schema, so that a table needs no registration to be covered."""

from sqlalchemy import MetaData, Text, cast, exists, select


async def reflect_tables(db_session):
    metadata = MetaData()
    await (await db_session.connection()).run_sync(metadata.reflect)
    return list(metadata.tables.values())


async def list_tables_matching(db_session, pattern):
    """Return the names of the tables with a row whose text matches the POSIX regex `pattern`."""
    table_names = []
    for table in await reflect_tables(db_session):
        row = table.alias("scanned_row")
        row_text = cast(row.table_valued(), Text)
        query = select(exists().select_from(row).where(row_text.regexp_match(pattern)))
        if await db_session.scalar(query):
            table_names.append(table.name)
    return sorted(table_names)
