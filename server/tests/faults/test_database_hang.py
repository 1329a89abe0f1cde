import pytest

from tests.factories import build_mutation
from waypace.health import router as health_router
from waypace.kit import database
from waypace.users.locking import lock_user


@pytest.fixture
async def session_factory(database_proxy):
    engine = database.create_database_engine(database_proxy.url, statement_timeout_s=1)
    yield database.create_session_factory(engine)
    await engine.dispose()


async def test_request_during_a_hang_gets_503(client, database_proxy):
    await client.get("/me")
    database_proxy.start_hang()

    response = await client.get("/me")

    assert response.status_code == 503


async def test_first_request_after_a_hang_succeeds(client, database_proxy):
    await client.get("/me")
    database_proxy.start_hang()
    await client.get("/me")
    database_proxy.end_outage()

    response = await client.get("/me")

    assert response.status_code == 200


async def test_readiness_fails_during_a_hang(anonymous_client, database_proxy, monkeypatch):
    monkeypatch.setattr(health_router, "READINESS_TIMEOUT_S", 0.1)
    database_proxy.start_hang()

    response = await anonymous_client.get("/health/ready")

    assert response.status_code == 503


async def test_wait_for_the_user_lock_ends_with_503(client, user, engine):
    async with database.create_session_factory(engine).begin() as lock_session:
        await lock_user(lock_session, user.id)

        response = await client.post("/workouts/sync", json={"mutations": [build_mutation()]})

    assert response.status_code == 503
