from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from waypace.models import load_metadata


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), load_metadata())


async def test_models_and_migrations_agree(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(list_schema_differences)

    assert differences == []
