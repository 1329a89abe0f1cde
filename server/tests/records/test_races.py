import pytest

from tests.factories import (
    build_mutation,
    build_straight_track,
    create_tracked_workout,
    create_workout,
    push_mutations,
)

PARKRUN = {"distanceM": 5_000, "durationS": 1_251}


async def get_record_durations_s(client):
    records = (await client.get("/records")).json()["records"]
    return {record["kind"]: record["durationS"] for record in records}


async def edit_race(client, workout, race):
    edit = build_mutation("edit", workout_id=workout.id) | {"workout": {"race": race}}
    [result] = await push_mutations(client, edit)
    return result


@pytest.fixture
async def short_parkrun(db_session, user):
    return await create_tracked_workout(db_session, user, build_straight_track(distance_m=4_980))


async def test_a_race_measured_at_4_98_km_counts_as_a_5k(client, short_parkrun):
    await edit_race(client, short_parkrun, PARKRUN)

    assert (await get_record_durations_s(client))["5k"] == 1_251


async def test_the_longest_run_is_no_shorter_than_its_official_distance(client, short_parkrun):
    await edit_race(client, short_parkrun, PARKRUN)

    longest_run = (await client.get("/records")).json()["records"][-1]

    assert (longest_run["kind"], longest_run["distanceM"]) == ("longest", 5_000)


async def test_removing_the_race_mark_removes_its_record(client, short_parkrun):
    await edit_race(client, short_parkrun, PARKRUN)

    await edit_race(client, short_parkrun, None)

    assert "5k" not in await get_record_durations_s(client)


async def test_the_official_time_replaces_a_faster_measured_one(client, db_session, user):
    run = await create_tracked_workout(db_session, user, build_straight_track(distance_m=5_100))

    await edit_race(client, run, PARKRUN | {"durationS": 1_275})

    assert (await get_record_durations_s(client))["5k"] == 1_275


async def test_a_manual_entry_of_21_1_km_counts_as_a_half_marathon(client, db_session, user):
    await create_workout(
        db_session, user, source="manual", race={"distance_m": 21_100, "duration_s": 6_300}
    )

    assert (await get_record_durations_s(client))["half"] == 6_300


async def test_a_time_that_nobody_can_run_sets_no_record(client, short_parkrun):
    await edit_race(client, short_parkrun, PARKRUN | {"durationS": 125})

    assert "5k" not in await get_record_durations_s(client)


async def test_a_guessed_sport_sets_no_record_until_it_is_confirmed(client, db_session, user):
    track = build_straight_track(distance_m=1_200)
    run = await create_tracked_workout(db_session, user, track, source="import", origins={})
    assert await get_record_durations_s(client) == {}
    edit = build_mutation("edit", workout_id=run.id)
    edit_time = {"phoneTime": edit["updatedAt"], "minTime": edit["updatedAt"]}

    await push_mutations(
        client,
        edit | {"workout": {"activityTypeId": 1}, "editTimes": {"activityTypeId": edit_time}},
    )

    assert list(await get_record_durations_s(client)) == ["1k", "longest"]
