import asyncio

import pytest
from sqlalchemy import text

from tests.factories import build_mutation, build_straight_track, push_mutations
from tests.faults.blocked_sync import list_workout_titles, start_blocked_sync
from waypace.kit import database


@pytest.fixture
async def full_database_disk(db_session):
    """A commit that adds a workout fails with PostgreSQL's error for a full disk."""
    await db_session.execute(
        text("""
            CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
                AS 'BEGIN RAISE disk_full; END';
            CREATE CONSTRAINT TRIGGER disk_full AFTER INSERT ON workouts INITIALLY DEFERRED
                FOR EACH ROW EXECUTE FUNCTION raise_disk_full()
        """)
    )
    yield
    await db_session.execute(text("DROP FUNCTION raise_disk_full CASCADE"))


async def test_request_during_an_outage_gets_503(client, database_proxy):
    await database_proxy.start_outage()

    response = await client.get("/me")

    assert response.status_code == 503
    assert response.json()["code"] == "service_unavailable"


async def test_first_requests_after_a_restart_succeed(client, database_proxy):
    await asyncio.gather(*(client.get("/me") for _ in range(3)))
    await database_proxy.start_outage()
    database_proxy.end_outage()

    responses = await asyncio.gather(*(client.get("/me") for _ in range(3)))

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_idle_connection_is_reused(session_factory):
    backend_ids = set()

    for _ in range(2):
        async with session_factory() as db_session:
            backend_ids.add(await db_session.scalar(text("SELECT pg_backend_pid()")))

    assert len(backend_ids) == 1


async def test_sync_interrupted_by_a_restart_succeeds_on_retry(client, engine, database_proxy):
    mutation = build_mutation(title="Interrupted", track=build_straight_track())
    async with start_blocked_sync(engine, client, mutation) as request_task:
        await database_proxy.start_outage()
        interrupted_response = await request_task
    database_proxy.end_outage()

    await push_mutations(client, mutation)

    assert interrupted_response.status_code == 503
    assert await list_workout_titles(client) == ["Interrupted"]


async def test_commit_on_a_full_disk_is_not_acknowledged(client, full_database_disk):
    response = await client.post("/workouts/sync", json={"mutations": [build_mutation()]})

    assert response.status_code == 507
    assert response.json()["code"] == "insufficient_storage"
    assert await list_workout_titles(client) == []


async def test_exhausted_pool_gives_503(app, client, database_url, monkeypatch):
    monkeypatch.setattr(database, "POOL_TIMEOUT_S", 0.01)
    engine = database.create_database_engine(database_url, pool_size=1)
    app.state.session_factory = database.create_session_factory(engine)

    async with engine.connect():
        response = await client.get("/me")
    await engine.dispose()

    assert response.status_code == 503


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 204), ("/health/ready", 503)])
async def test_process_is_alive_but_not_ready(client, database_proxy, path, expected_status):
    await database_proxy.start_outage()

    response = await client.get(path)

    assert response.status_code == expected_status
