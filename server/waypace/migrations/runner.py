"""Runs the Alembic migrations that ship inside the package."""

import asyncio

from alembic import command
from alembic.config import Config

from waypace.kit.database import open_session_factory
from waypace.routes.backfill import backfill_routes
from waypace.sync.backfill import backfill_workouts


def migrate_database(database_url: str, revision: str = "head") -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "waypace:migrations")
    command.upgrade(config, revision)


def upgrade_database(database_url: str) -> None:
    """Migrate the schema, and then the data that only the current code can derive."""
    migrate_database(database_url)
    asyncio.run(_backfill_data(database_url))


async def _backfill_data(database_url: str) -> None:
    async with open_session_factory(database_url) as session_factory:
        await backfill_workouts(session_factory)
        await backfill_routes(session_factory)
