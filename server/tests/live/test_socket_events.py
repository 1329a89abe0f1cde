"""Real Socket.IO clients against real API processes, so these tests commit their rows."""

import asyncio
import socket
import time
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest
import socketio
from httpx import AsyncClient

from dev.settings import DevSettings
from tests.factories import build_mutation, create_user, push_mutations
from tests.live.socket_client import EVENT_TIMEOUT_S, SocketClient
from tests.support.api_process import start_api_process
from tests.support.committed_data import open_committed_session
from waypace.auth.tokens import create_access_token, revoke_all_tokens
from waypace.kit.database import create_session_factory
from waypace.kit.jobs.job import JobContext
from waypace.live.service import start_session
from waypace.live.tasks import apply_live_session_timeouts


@pytest.fixture(scope="module")
def settings(database_url, redis_key_prefix):
    return DevSettings(database_url=database_url, redis_key_prefix=redis_key_prefix)


@pytest.fixture(scope="module")
def api_urls(settings):
    values = settings.model_dump(include={"database_url", "redis_key_prefix"})
    with start_api_process(**values) as first_api, start_api_process(**values) as second_api:
        first_api.wait_until_ready()
        second_api.wait_until_ready()
        yield first_api.url, second_api.url


@pytest.fixture(scope="module")
def api_url_without_redis(database_url):
    """Its Redis address accepts connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}"
        with start_api_process(database_url=database_url, redis_url=redis_url) as api:
            api.wait_until_ready()
            yield api.url


@pytest.fixture
async def db_session(engine):
    async with open_committed_session(engine) as db_session:
        yield db_session


@pytest.fixture
async def session(db_session, user):
    row, viewer_token = await start_session(
        db_session, user_id=user.id, workout_id=uuid4(), now=datetime.now(UTC)
    )
    return SimpleNamespace(id=row.id, workout_id=row.workout_id, viewer_token=viewer_token)


@pytest.fixture
async def connect_client(api_urls, settings):
    clients = []

    async def open_connection(user=None, url=api_urls[0]):
        client = SocketClient()
        clients.append(client)
        auth = user and {"accessToken": create_access_token(user, settings)}
        await client.socket.connect(
            url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_S
        )
        return client

    yield open_connection
    await asyncio.gather(*(client.socket.disconnect() for client in clients))


@pytest.fixture
async def runner(connect_client, user):
    return await connect_client(user)


@pytest.fixture
async def viewer(connect_client, api_urls, session):
    """Has joined `session` on another API process than the runner's."""
    viewer = await connect_client(url=api_urls[1])
    await viewer.join_session(session.viewer_token)
    return viewer


@pytest.fixture
def sync_workout(api_urls, settings, user, session):
    async def push_workout(kind="create", url=api_urls[0]):
        headers = {"Authorization": f"Bearer {create_access_token(user, settings)}"}
        async with AsyncClient(
            base_url=url, headers=headers, timeout=EVENT_TIMEOUT_S, trust_env=False
        ) as client:
            await push_mutations(client, build_mutation(kind, workout_id=session.workout_id))

    return push_workout


async def test_position_reaches_a_viewer_on_another_process(runner, viewer, session):
    await runner.post_position(session.id, lat=60.2, lng=24.9)

    event_name, update = await viewer.receive_event()

    assert event_name == "live:update"
    assert update["status"] == "live"
    assert update["position"]["lat"] == 60.2
    assert update["position"]["lng"] == 24.9


async def test_viewer_waits_for_the_first_position(connect_client, session):
    _, state = await (await connect_client()).join_session(session.viewer_token)

    assert state["status"] == "waiting"
    assert state["position"] is None


async def test_late_viewer_gets_the_stored_state(connect_client, runner, session):
    await runner.post_position(session.id, lat=60.1, lng=24.1)
    await runner.post_position(session.id, lat=60.2, lng=24.2)

    _, state = await (await connect_client()).join_session(session.viewer_token)

    assert state["displayName"] == "Test Runner"
    assert state["trail"] == [[60.1, 24.1], [60.2, 24.2]]


@pytest.mark.parametrize(("offset_s", "expected_age_s"), [(-300, 300), (3600, 0)])
async def test_age_counts_from_the_measurement(runner, viewer, session, offset_s, expected_age_s):
    await runner.post_position(session.id, t=(time.time() + offset_s) * 1000)

    _, update = await viewer.receive_event()

    assert update["position"]["ageS"] == pytest.approx(expected_age_s, abs=20)


@pytest.mark.parametrize("viewer_token", ["wrong", "", None, 7, "a\x00", "\ud800"])
async def test_unknown_viewer_token_is_denied(connect_client, viewer_token):
    event = await (await connect_client()).join_session(viewer_token)

    assert event == ("live:denied", None)


async def test_another_account_cannot_post_a_position(connect_client, db_session, viewer, session):
    other_runner = await connect_client(await create_user(db_session))

    await other_runner.post_position(session.id)

    _, state = await viewer.join_session(session.viewer_token)
    assert state["position"] is None
    assert await other_runner.receive_event() == ("live:denied", None)


async def test_viewer_cannot_post_a_position(viewer, session):
    assert await viewer.post_position(session.id) == "denied"


async def test_revoked_access_token_cannot_connect(connect_client, user):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_client(SimpleNamespace(id=user.id, token_version=-1))


async def test_revoking_tokens_affects_an_open_socket(db_session, runner, session, user):
    await revoke_all_tokens(db_session, user)

    assert await runner.post_position(session.id) == "denied"


@pytest.mark.parametrize("fields", [{"lat": 91}, {"lng": None}, {"t": -1}, {"sessionId": "x"}])
async def test_invalid_position_is_rejected(runner, session, fields):
    assert await runner.post_position(session.id, **fields) == "invalid"


async def test_events_are_rate_limited(runner):
    acknowledgements = [await runner.post_position("x") for _ in range(121)]

    assert acknowledgements[-2:] == ["invalid", "rate_limited"]


@pytest.mark.parametrize("mutation_kind", ["create", "delete"])
async def test_workout_sync_notifies_viewers_of_the_end(viewer, sync_workout, mutation_kind):
    await sync_workout(mutation_kind)

    assert await viewer.receive_event() == ("live:end", None)


async def test_ended_session_shows_no_position(connect_client, runner, session, sync_workout):
    await runner.post_position(session.id)
    await sync_workout()

    event = await (await connect_client()).join_session(session.viewer_token)

    assert event == ("live:end", None)


async def test_account_deletion_notifies_viewers_of_the_end(db_session, viewer, user):
    user.deleted_at = datetime.now(UTC)
    await db_session.flush()

    assert await viewer.receive_event() == ("live:end", None)


async def test_account_deletion_invalidates_the_link(connect_client, db_session, session, user):
    user.deleted_at = datetime.now(UTC)
    await db_session.flush()

    event = await (await connect_client()).join_session(session.viewer_token)

    assert event == ("live:denied", None)


async def test_timeout_job_notifies_viewers_of_a_stale_session(engine, settings, viewer):
    context = JobContext(settings, create_session_factory(engine))

    await apply_live_session_timeouts(context, datetime.now(UTC) + timedelta(minutes=10))

    _, update = await viewer.receive_event()
    assert update["status"] == "stale"


async def test_position_is_stored_without_redis(
    api_url_without_redis, connect_client, viewer, session, user
):
    runner = await connect_client(user, api_url_without_redis)

    await runner.post_position(session.id, lat=60.2, lng=24.9)

    _, state = await viewer.join_session(session.viewer_token)
    assert state["trail"] == [[60.2, 24.9]]


async def test_workout_sync_ends_the_session_without_redis(
    api_url_without_redis, viewer, sync_workout
):
    await sync_workout(url=api_url_without_redis)

    assert await viewer.receive_event() == ("live:end", None)
