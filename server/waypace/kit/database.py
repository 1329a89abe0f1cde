"""The engine, its sessions and the declarative base."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Literal

from sqlalchemy import URL, DateTime, Double, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

from waypace.kit.timed_connection import build_connection_class

POOL_TIMEOUT_S = 10
# These include the wait for a lock. A job may delete a whole history in one statement.
REQUEST_STATEMENT_TIMEOUT_S = 10
JOB_STATEMENT_TIMEOUT_S = 600
# How much longer than the statement timeout a connection waits for PostgreSQL's response.
RESPONSE_GRACE_S = 2
CONNECTION_PARAMETERS = {
    "connect_timeout": 5,
    # A host that fails closes no connection. These detect it in about a minute, not in hours.
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "tcp_user_timeout": 60_000,
}

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            datetime: DateTime(timezone=True),
            float: Double,
            str: Text,
            Literal: Text,
        },
    )


def build_psycopg_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(
    database_url: str, *, pool_size: int = 10, statement_timeout_s: float = JOB_STATEMENT_TIMEOUT_S
) -> AsyncEngine:
    connection_class = build_connection_class(statement_timeout_s + RESPONSE_GRACE_S)
    return create_async_engine(
        build_psycopg_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        pool_pre_ping=True,
        # Statement parameters hold positions and hashes, which must stay out of logged errors.
        hide_parameters=True,
        connect_args={
            **CONNECTION_PARAMETERS,
            "options": f"-c timezone=UTC -c statement_timeout={round(statement_timeout_s * 1000)}",
            "async_creator_fn": connection_class.connect,
        },
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    """For a command, which closes its connections before it exits."""
    engine = create_database_engine(database_url)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    async with open_session_factory(database_url) as factory, factory.begin() as db_session:
        yield db_session
