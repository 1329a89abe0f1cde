import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select

from dev.databases import create_temporary_database
from waypace.kit.database import open_session_factory
from waypace.kit.metadata import load_metadata
from waypace.migrations.runner import migrate_database
from waypace.users.models import User

# Rows as the first revision stored them. They are never updated to a later schema.
FIRST_REVISION_ROWS = """
    INSERT INTO users (id, email, password_hash, display_name, sync_revision)
        VALUES (gen_random_uuid(), 'aino@example.com', '', 'Aino', 2);
    INSERT INTO workouts (id, user_id, revision, updated_at, activity_type_id, source, start_at,
            utc_offset_min, title, duration_s, moving_s, distance_m, has_track)
        SELECT gen_random_uuid(), id, 1, now(), 1, 'gps', now(), 180, 'Töölö', 60, 60, 111, true
        FROM users;
    INSERT INTO workout_tracks
        SELECT id, 'gps', '{1000,61000}', '{0,0}', '{60.17,60.171}', '{24.94,24.94}', '{5.5,NULL}',
            '{3,4}', '{140,NULL}', '{170,172}', '{NULL,1.25}'
        FROM workouts;
    INSERT INTO workout_tombstones SELECT id, gen_random_uuid(), 2 FROM users;
"""


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), load_metadata())


async def test_models_and_migrations_agree(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(list_schema_differences)

    assert differences == []


@pytest.fixture
async def upgraded_session_factory():
    with create_temporary_database() as database_url:
        migrate_database(database_url, "0001")
        with psycopg.connect(database_url) as connection:
            connection.execute(FIRST_REVISION_ROWS)
        migrate_database(database_url)
        async with open_session_factory(database_url) as session_factory:
            yield session_factory


async def test_data_of_the_first_revision_is_served_after_migration(
    app, create_client, upgraded_session_factory
):
    app.state.session_factory = upgraded_session_factory
    async with upgraded_session_factory() as db_session:
        client = create_client(await db_session.scalar(select(User)))

    changes = (await client.get("/workouts/changes")).json()

    [workout] = changes["workouts"]
    assert workout["title"] == "Töölö"
    assert workout["distanceM"] == 111
    assert len(changes["tombstones"]) == 1
    assert (await client.get(f"/workouts/{workout['id']}/track")).json() == {
        "altitudeSource": "gps",
        "t": [1_000, 61_000],
        "segmentIndex": [0, 0],
        "lat": [60.17, 60.171],
        "lng": [24.94, 24.94],
        "altM": [5.5, None],
        "accuracyM": [3, 4],
        "hr": [140, None],
        "cadence": [170, 172],
        "strideM": [None, 1.25],
    }
