import asyncio
import time

import pytest

from tests.factories import create_user
from waypace.auth import passwords, service

PASSWORD = "correct horse battery"


@pytest.fixture
async def user(db_session):
    return await create_user(db_session, password_hash=await passwords.hash_password(PASSWORD))


def sign_in(client, user):
    return client.post("/auth/session", json={"email": user.email, "password": PASSWORD})


async def test_one_hash_is_calculated_at_a_time(monkeypatch):
    events = []

    def record_hash(_password):
        events.append("start")
        time.sleep(0.01)
        events.append("end")

    monkeypatch.setattr(passwords._context, "hash", record_hash)

    await asyncio.gather(*(passwords.hash_password(PASSWORD) for _ in range(3)))

    assert events == ["start", "end"] * 3


async def test_sign_in_holds_no_connection_while_hashing(
    anonymous_client, user, app_engine, monkeypatch
):
    connection_counts = []

    async def count_connections(_password, _password_hash):
        connection_counts.append(app_engine.pool.checkedout())
        return True

    monkeypatch.setattr(service, "verify_password", count_connections)

    await sign_in(anonymous_client, user)

    assert connection_counts == [0]


async def test_password_that_is_replaced_during_the_wait_is_refused(
    anonymous_client, user, db_session, monkeypatch
):
    async def replace_and_verify(password, password_hash):
        user.password_hash = "replaced"
        await db_session.flush()
        return await passwords.verify_password(password, password_hash)

    monkeypatch.setattr(service, "verify_password", replace_and_verify)

    response = await sign_in(anonymous_client, user)

    assert response.status_code == 401
