"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import asyncio
import sys

import psycopg
import redis
import typer

from dev.databases import create_database_if_missing, drop_database
from dev.seed.all import seed_all
from dev.settings import DevSettings
from waypace.migrations.runner import upgrade_database


def main(reset: bool = False) -> None:
    """With --reset, drop the database first."""
    settings = DevSettings()
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except redis.RedisError:
        sys.exit("Redis is unreachable. Start it, or set REDIS_URL=redis://HOST:6379/0.")
    try:
        if reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege):
        sys.exit(
            "PostgreSQL is unreachable or refused the role. Start it, or set DATABASE_URL="
            "postgresql://USER:PASSWORD@HOST:5432/waypace_dev with a role that has CREATEDB."
        )
    upgrade_database(settings.database_url)
    asyncio.run(seed_all(settings))


if __name__ == "__main__":
    typer.run(main)
