from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event, insert

from tests.community.factories import create_followee, get_json, list_all_values, list_values
from tests.factories import START_AT, build_workout_fields, create_user, create_workout
from tests.routes.factories import build_polyline
from waypace.sync.workout_writes import delete_workout
from waypace.workouts.models import Workout

POLYLINE = build_polyline((0, 0), (4000, 0))


async def create_hourly_workouts(db_session, owner, hours, privacy="public"):
    """Each workout's title is its hour."""
    return [
        await create_workout(
            db_session,
            owner,
            title=str(hour),
            privacy=privacy,
            start_at=START_AT + timedelta(hours=hour),
        )
        for hour in hours
    ]


async def count_feed_queries(client, engine):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    await get_json(client, "/feed")
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return sum(statement.startswith(("SELECT", "WITH")) for statement in statements)


async def test_pages_merge_all_owners_newest_first(client, db_session, user):
    for hour in range(0, 30, 2):
        await create_hourly_workouts(db_session, await create_followee(db_session, user), [hour])
    await create_hourly_workouts(db_session, user, range(1, 30, 2), privacy="friends")
    await create_hourly_workouts(db_session, user, range(30, 45))

    titles = await list_all_values(client, "/feed", "title")

    assert titles == [str(hour) for hour in reversed(range(45))]


async def test_workouts_with_the_same_start_appear_once_each(client, db_session, user):
    for _ in range(13):
        await create_workout(db_session, await create_followee(db_session, user), privacy="public")

    workout_ids = await list_all_values(client, "/feed", "id")

    assert len(workout_ids) == len(set(workout_ids)) == 13


async def test_a_page_is_full_however_much_strangers_post(client, db_session, user):
    await create_hourly_workouts(db_session, user, [*range(9), 20])
    stranger = await create_user(db_session)
    fields = build_workout_fields(privacy="public", start_at=START_AT + timedelta(hours=10))
    row = fields.model_dump() | {"user_id": stranger.id, "revision": 1, "updated_at": START_AT}
    await db_session.execute(insert(Workout), [row | {"id": uuid4()} for _ in range(1_000)])

    titles = await list_values(client, "/feed", "title")

    assert titles == ["20", "8", "7", "6", "5", "4", "3", "2", "1", "0"]


async def test_a_full_page_holds_only_what_a_follower_may_see(client, db_session, user):
    followee = await create_followee(db_session, user)
    await create_hourly_workouts(db_session, followee, range(11))
    await create_hourly_workouts(db_session, followee, [11], privacy="friends")
    await create_hourly_workouts(db_session, followee, [12], privacy="private")
    await create_hourly_workouts(db_session, await create_user(db_session), [13])

    titles = await list_values(client, "/feed", "title")

    assert titles[0] == "10"


async def test_a_cursor_outlives_its_workout(client, db_session, user):
    workouts = await create_hourly_workouts(db_session, user, range(12))
    cursor = (await get_json(client, "/feed"))["nextCursor"]

    await delete_workout(db_session, user, workouts[2])

    assert await list_values(client, "/feed", "title", cursor=cursor) == ["1", "0"]


@pytest.mark.parametrize("cursor", ["", "abc", f"{'9' * 17}_{'0' * 32}", "1_2"])
async def test_a_malformed_cursor_is_refused(client, cursor):
    response = await client.get("/feed", params={"cursor": cursor})

    assert response.status_code == 422


@pytest.mark.parametrize("followee_count", [1, 12])
async def test_a_page_takes_four_queries(client, db_session, engine, user, followee_count):
    for _ in range(followee_count):
        followee = await create_followee(db_session, user)
        await create_workout(db_session, followee, privacy="public", summary_polyline=POLYLINE)

    assert await count_feed_queries(client, engine) == 4


async def test_distance_and_time_are_exact(client, db_session, user):
    await create_workout(db_session, user, privacy="public", distance_m=9_873, duration_s=2_951)

    (item,) = (await get_json(client, "/feed"))["items"]

    assert item["distanceM"] == 9_873
    assert item["movingS"] == 2_951


async def test_a_hidden_map_is_not_sent(client, db_session, user):
    followee = await create_followee(db_session, user)
    await create_workout(
        db_session, followee, privacy="public", summary_polyline=POLYLINE, is_map_hidden=True
    )

    assert await list_values(client, "/feed", "polyline") == [None]


async def test_the_owner_previews_what_everyone_sees(client, other_client, db_session, user):
    workout = await create_workout(db_session, user, privacy="public", summary_polyline=POLYLINE)
    url = f"/shared-workouts/{workout.id}"

    preview = await get_json(client, url, audience="everyone")

    assert preview == await get_json(other_client, url)


async def test_a_new_zone_cuts_a_workout_that_is_already_shared(client, db_session, user):
    await create_workout(db_session, user, privacy="public", summary_polyline=POLYLINE)

    await client.post("/privacy-zones", json={"lat": 60.018, "lng": 25})

    (polyline,) = await list_values(client, "/feed", "polyline")
    assert len(polyline.split()) == 2


@pytest.mark.usefixtures("workout")
async def test_a_workout_carries_its_records(client):
    assert await list_values(client, "/feed", "recordKinds") == [["longest"]]


async def test_a_deleted_account_leaves_the_feed_at_once(client, db_session, user):
    followee = await create_followee(db_session, user, deleted_at=START_AT)
    await create_workout(db_session, followee, privacy="public")

    assert await list_values(client, "/feed", "id") == []
