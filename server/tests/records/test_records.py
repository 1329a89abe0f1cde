from datetime import timedelta

import pytest

from tests.factories import (
    START_AT,
    build_mutation,
    build_straight_track,
    create_tracked_workout,
    create_workout,
    push_mutations,
)
from waypace.records.service import list_record_badges

RIDE_ACTIVITY_TYPE_ID = 4


async def create_run(db_session, user, *, distance_m=1_200, speed_mps=4, start_at=START_AT):
    track = build_straight_track(distance_m=distance_m, speed_mps=speed_mps, start_at=start_at)
    return await create_tracked_workout(db_session, user, track)


async def get_records_by_kind(client):
    return {record["kind"]: record for record in (await client.get("/records")).json()["records"]}


async def test_a_run_sets_a_record_for_each_distance_that_it_covers(client, db_session, user):
    await create_run(db_session, user, distance_m=5_200)

    assert list(await get_records_by_kind(client)) == ["1k", "mile", "5k", "longest"]


async def test_the_fastest_run_holds_the_record(client, db_session, user):
    await create_run(db_session, user, speed_mps=5)
    await create_run(db_session, user, speed_mps=4)

    assert (await get_records_by_kind(client))["1k"]["durationS"] == pytest.approx(200)


async def test_a_run_without_a_track_can_be_the_longest(client, db_session, user):
    await create_run(db_session, user)
    await create_workout(db_session, user, source="manual", distance_m=15_000, duration_s=5_400)

    assert (await get_records_by_kind(client))["longest"]["distanceM"] == 15_000


async def test_runs_of_other_users_do_not_count(client, other_user, db_session):
    await create_run(db_session, other_user)

    assert await get_records_by_kind(client) == {}


async def test_a_deletion_restores_the_previous_record(client, db_session, user):
    await create_run(db_session, user, speed_mps=4)
    fastest_run = await create_run(db_session, user, speed_mps=5)

    await push_mutations(client, build_mutation("delete", workout_id=fastest_run.id))

    assert (await get_records_by_kind(client))["1k"]["durationS"] == pytest.approx(250)


async def test_a_trim_removes_an_effort_that_no_longer_fits(client, db_session, user):
    run = await create_run(db_session, user, distance_m=2_000)
    trim = {"startOffsetS": 0, "endOffsetS": 300, "originalMetrics": build_mutation()["workout"]}

    await push_mutations(
        client, build_mutation("edit", workout_id=run.id, trim=trim, durationS=300, movingS=300)
    )

    assert list(await get_records_by_kind(client)) == ["1k", "longest"]


async def test_a_run_changed_to_a_ride_loses_its_records(client, db_session, user):
    run = await create_run(db_session, user)

    await push_mutations(
        client, build_mutation("edit", workout_id=run.id, activityTypeId=RIDE_ACTIVITY_TYPE_ID)
    )

    assert await get_records_by_kind(client) == {}


async def test_a_record_names_the_best_time_before_it(client, db_session, user):
    await create_run(db_session, user, speed_mps=4, start_at=START_AT - timedelta(days=1))
    await create_run(db_session, user, speed_mps=5)

    assert (await get_records_by_kind(client))["1k"]["previousDurationS"] == pytest.approx(250)


async def test_badges_compare_each_workout_with_its_own_users_runs(other_user, db_session, user):
    fast_run = await create_run(db_session, user, speed_mps=5)
    slow_run = await create_run(db_session, user, distance_m=1_100)
    other_users_run = await create_run(db_session, other_user, speed_mps=3)

    badges = await list_record_badges(db_session, [fast_run, slow_run, other_users_run])

    assert list(badges.values()) == [["longest", "1k"], [], ["longest", "1k"]]
