import asyncio
from contextlib import asynccontextmanager

import pytest

from tests.factories import build_mutation, list_workouts
from tests.faults.blocked_sync import BLOCKED_LOCK_QUERY
from tests.support.polling import wait_until
from waypace.auth import request_slots
from waypace.imports import limits
from waypace.kit import middleware
from waypace.users.locking import lock_user


def send_sync(client):
    return client.post("/workouts/sync", json={"mutations": [build_mutation()]})


@asynccontextmanager
async def start_blocked_syncs(engine, client, user, sync_count):
    """Yield a future of the responses while the user's lock is held."""
    async with engine.begin() as connection:
        await lock_user(connection, user.id)
        responses = asyncio.gather(*(send_sync(client) for _ in range(sync_count)))
        await wait_until(lambda: connection.scalar(BLOCKED_LOCK_QUERY))
        yield responses
    await responses


async def test_waiting_syncs_hold_one_connection(client, user, engine, app_engine):
    async with start_blocked_syncs(engine, client, user, 20):
        assert app_engine.pool.checkedout() == 1


async def test_waiting_syncs_do_not_block_another_account(client, other_client, user, engine):
    async with start_blocked_syncs(engine, client, user, 20):
        response = await send_sync(other_client)

    assert response.status_code == 200


async def test_waiting_syncs_are_all_stored(client, user, engine):
    async with start_blocked_syncs(engine, client, user, 8):
        pass

    assert len(await list_workouts(client)) == 8


async def test_request_without_a_slot_in_time_gets_429(client, user, engine, monkeypatch):
    async with start_blocked_syncs(engine, client, user, 1):
        monkeypatch.setattr(request_slots, "SLOT_TIMEOUT_S", 0.01)
        response = await send_sync(client)

    assert response.status_code == 429


async def test_parallel_uploads_stay_within_the_queue_limit(client, settings, monkeypatch):
    monkeypatch.setattr(limits, "MAX_QUEUED_BYTES", 30)

    responses = await asyncio.gather(
        *(client.post("/imports?fileName=a.zip", files={"file": bytes(22)}) for _ in range(8))
    )

    assert sorted(response.status_code for response in responses) == [202] + [409] * 7
    assert len(list(settings.upload_directory.glob("*/imports/*"))) == 1


@pytest.mark.parametrize(
    ("url", "content_type"),
    [
        ("/imports?fileName=a.zip", "multipart/form-data; boundary=x"),
        ("/workouts/sync", "application/json"),
        ("/auth/session", "application/json"),
    ],
)
async def test_stalled_body_gets_408(client, monkeypatch, url, content_type):
    monkeypatch.setattr(middleware, "READ_TIMEOUT_S", 0.05)

    async def generate_chunks():
        yield b"--x"
        await asyncio.Event().wait()

    headers = {"Content-Type": content_type}
    response = await client.post(url, content=generate_chunks(), headers=headers)

    assert response.status_code == 408
    assert response.headers["Connection"] == "close"
