from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.factories import PREMIUM_UNTIL, START_AT, build_mutation, create_user, push_mutations
from waypace.live import service
from waypace.live.models import LiveTrailPoint
from waypace.live.positions import RunnerIdentity, store_position
from waypace.live.schemas import PositionPayload
from waypace.live.viewer_state import build_update, find_session_id


@pytest.fixture
async def user(db_session):
    return await create_user(db_session, premium_until=PREMIUM_UNTIL)


@pytest.fixture
async def session(db_session, user):
    session, _ = await service.start_session(
        db_session, user_id=user.id, workout_id=uuid4(), now=START_AT
    )
    return session


def request_session(client, workout_id=None, **wire_fields):
    body = {"workoutId": str(workout_id or uuid4()), **wire_fields}
    return client.post("/live-sessions", json=body)


async def post_position(db_session, session, now=START_AT):
    position = PositionPayload(session_id=session.id, lat=60, lng=25, t=now.timestamp() * 1000)
    runner = RunnerIdentity(session.user_id, token_version=0)
    await db_session.flush()
    update = await store_position(await db_session.connection(), runner, position, now)
    await db_session.refresh(session)
    return update


def count_trail_points(db_session):
    return db_session.scalar(select(func.count()).select_from(LiveTrailPoint))


async def test_link_holds_the_viewer_token_in_its_fragment(client, db_session):
    body = (await request_session(client)).json()

    page_url, viewer_token = body["viewerUrl"].split("#")

    assert page_url == "http://localhost:8000/live"
    assert str(await find_session_id(db_session, viewer_token)) == body["id"]


@pytest.mark.parametrize("mutation_kind", ["create", "delete"])
async def test_synced_workout_gets_no_session(client, mutation_kind):
    workout_id = uuid4()
    await push_mutations(client, build_mutation(mutation_kind, workout_id=workout_id))

    response = await request_session(client, workout_id)

    assert response.status_code == 409


async def test_sessions_are_limited_to_30_per_hour(client):
    status_codes = [(await request_session(client)).status_code for _ in range(31)]

    assert status_codes[-2:] == [201, 429]


async def test_ending_erases_the_positions(client, db_session, session):
    await post_position(db_session, session)

    await client.delete(f"/live-sessions/{session.id}")

    await db_session.refresh(session)
    assert session.last_lat is None
    assert await count_trail_points(db_session) == 0


async def test_ended_session_accepts_no_position(client, db_session, session):
    await client.delete(f"/live-sessions/{session.id}")

    assert await post_position(db_session, session) is None


async def test_another_account_cannot_end_a_session(other_client, db_session, session):
    await other_client.delete(f"/live-sessions/{session.id}")
    await push_mutations(other_client, build_mutation("delete", workout_id=session.workout_id))

    await db_session.refresh(session)
    assert session.ended_at is None


async def test_premium_expiry_does_not_interrupt_a_session(db_session, session, user):
    user.premium_until = START_AT - timedelta(days=1)

    assert await post_position(db_session, session) is not None


@pytest.mark.parametrize(
    ("recording_age_h", "expiry_age_h", "expected_status_code"),
    [
        pytest.param(2, 1, 201, id="started_before_expiry"),
        pytest.param(47, 46, 201, id="nearly_the_longest_recording"),
        pytest.param(1, 2, 403, id="started_after_expiry"),
        pytest.param(49, 1, 403, id="too_old_to_be_in_progress"),
    ],
)
async def test_expired_account_shares_only_a_recording_that_started_with_premium(
    client, db_session, user, recording_age_h, expiry_age_h, expected_status_code
):
    now = datetime.now(UTC)
    user.premium_until = now - timedelta(hours=expiry_age_h)
    await db_session.flush()
    started_at = now - timedelta(hours=recording_age_h)

    response = await request_session(client, recordingStartedAt=started_at.isoformat())

    assert response.status_code == expected_status_code


async def test_premium_account_shares_despite_a_wrong_phone_clock(client):
    response = await request_session(client, recordingStartedAt="2001-01-01T00:00:00Z")

    assert response.status_code == 201


async def test_trail_length_is_limited(db_session, session):
    session.position_count = 12_000

    await post_position(db_session, session)

    assert session.last_lat == 60
    assert await count_trail_points(db_session) == 0


@pytest.mark.parametrize(("idle_s", "expected_is_stale"), [(599, False), (600, True)])
async def test_session_is_stale_after_10_minutes(db_session, session, idle_s, expected_is_stale):
    updated_at = START_AT + timedelta(hours=1)
    await post_position(db_session, session, updated_at)

    await service.apply_timeouts(db_session, updated_at + timedelta(seconds=idle_s))

    assert session.is_stale is expected_is_stale


async def test_position_makes_a_stale_session_live(db_session, session):
    await service.apply_timeouts(db_session, START_AT + timedelta(minutes=10))

    await post_position(db_session, session)

    assert session.is_stale is False


@pytest.mark.parametrize(("idle_min", "expected_is_ended"), [(719, False), (720, True)])
async def test_session_ends_after_12_hours(db_session, session, idle_min, expected_is_ended):
    await service.apply_timeouts(db_session, START_AT + timedelta(minutes=idle_min))

    await db_session.refresh(session)
    assert (session.ended_at is not None) is expected_is_ended


async def test_session_ends_after_48_hours_despite_positions(db_session, session):
    now = START_AT + timedelta(hours=48)
    await post_position(db_session, session, now)

    await service.apply_timeouts(db_session, now)

    await db_session.refresh(session)
    assert session.ended_at == now


async def test_viewer_page_is_not_indexed_and_sends_no_referrer(anonymous_client):
    headers = (await anonymous_client.get("/live")).headers

    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Referrer-Policy"] == "no-referrer"


async def test_a_finished_session_does_not_show_as_stale(client, db_session, session):
    await post_position(db_session, session)
    await client.post(f"/live-sessions/{session.id}/finish")
    await db_session.refresh(session)
    later = datetime.now(UTC) + timedelta(minutes=11)

    await service.apply_timeouts(db_session, later)

    assert build_update(session, later).status == "finished"


async def test_resuming_makes_a_finished_session_live(client, db_session, session):
    await client.post(f"/live-sessions/{session.id}/finish")

    await post_position(db_session, session, datetime.now(UTC) + timedelta(seconds=5))

    assert session.is_finished is False
