"""Runs the Alembic migrations that ship inside the package."""

from alembic import command
from alembic.config import Config


def migrate_database(database_url: str, revision: str = "head") -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "waypace:migrations")
    command.upgrade(config, revision)
