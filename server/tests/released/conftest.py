import asyncio

import psycopg
import pytest
from sqlalchemy import select

from dev.databases import create_temporary_database
from tests.released.fixture_files import FIXTURE_DIRECTORY, RELEASED_AT
from waypace.kit.database import create_database_engine
from waypace.migrations.runner import migrate_database, upgrade_database
from waypace.users.models import User


@pytest.fixture(scope="package")
async def engine():
    """The released database, migrated to the current schema."""
    with create_temporary_database() as database_url:
        migrate_database(database_url, "0011")
        with psycopg.connect(database_url) as connection:
            connection.execute((FIXTURE_DIRECTORY / "database_0011.sql").read_bytes())
        await asyncio.to_thread(upgrade_database, database_url)
        engine = create_database_engine(database_url)
        yield engine
        await engine.dispose()


@pytest.fixture(autouse=True)
def release_time(time_machine):
    time_machine.move_to(RELEASED_AT)


@pytest.fixture
def create_released_client(create_client, db_session):
    async def build_client(email="aino@example.com"):
        return create_client(await db_session.scalar(select(User).filter_by(email=email)))

    return build_client
