"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def _execute_database_statement(database_url: str, statement: sql.SQL) -> None:
    database_name = sql.Identifier(str(make_url(database_url).database))
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(statement.format(database_name))


def create_database_if_missing(database_url: str) -> None:
    statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
    try:
        _execute_database_statement(database_url, statement)
    except psycopg.errors.DuplicateDatabase:
        return


def drop_database(database_url: str) -> None:
    _execute_database_statement(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    database_url = replace_database_name(DevSettings().database_url, f"waypace_tmp_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
