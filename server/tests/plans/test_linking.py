import pytest

from tests.factories import build_mutation, push_mutations

TUESDAY = "2026-05-05"
THURSDAY = "2026-05-07"


@pytest.fixture(autouse=True)
async def start_plan(driver):
    await driver.start_plan()


async def link_workout(driver, workout_id, date):
    session_id = date and (await driver.get_session(date))["id"]
    url = f"{driver.plan_url}/workouts/{workout_id}"
    await driver.client.put(url, json={"sessionId": session_id})


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"distanceM": 3_150}, "done"),
        ({"distanceM": 3_149}, "planned"),
        ({"activityTypeId": 4}, "planned"),
        ({"startAt": "2026-05-04T22:00:00Z", "utcOffsetMin": 180}, "done"),
        ({"startAt": "2026-05-04T22:00:00Z", "utcOffsetMin": 0}, "planned"),
    ],
)
async def test_run_links_on_its_local_date_from_70_percent(driver, fields, expected_status):
    await driver.save_workout(TUESDAY, **fields)

    assert (await driver.get_session(TUESDAY))["status"] == expected_status


async def test_second_workout_does_not_replace_the_link(driver):
    first_id = await driver.save_workout(TUESDAY)

    await driver.save_workout(TUESDAY, startAt=f"{TUESDAY}T09:00:00Z")

    assert (await driver.get_session(TUESDAY))["workoutId"] == first_id


@pytest.mark.parametrize(("today", "expected_status"), [(TUESDAY, "planned"), (THURSDAY, "missed")])
async def test_deleting_a_workout_releases_its_session(driver, today, expected_status):
    workout_id = await driver.save_workout(TUESDAY)
    driver.set_time(f"{today}T20:00")

    await driver.delete_workout(workout_id)

    session = await driver.get_session(TUESDAY)
    assert session["status"] == expected_status
    assert session["workoutId"] is None


async def test_link_follows_a_workout_to_its_new_date(driver):
    workout_id = await driver.save_workout(TUESDAY)

    await driver.save_workout(THURSDAY, "edit", workout_id=workout_id)

    sessions = await driver.list_week_sessions(1)
    assert [session["status"] for session in sessions[:2]] == ["missed", "done"]


async def test_user_relinks_a_workout(driver):
    workout_id = await driver.save_workout(TUESDAY)

    await link_workout(driver, workout_id, THURSDAY)

    sessions = await driver.list_week_sessions(1)
    assert [session["status"] for session in sessions[:2]] == ["planned", "done"]


async def test_manual_link_survives_an_edit(driver):
    workout_id = await driver.save_workout(TUESDAY)
    await link_workout(driver, workout_id, THURSDAY)

    await driver.save_workout(TUESDAY, "edit", workout_id=workout_id, distanceM=6_000)

    assert (await driver.get_session(THURSDAY))["workoutId"] == workout_id


async def test_rating_an_unlinked_workout_does_not_link_it_again(driver):
    workout_id = await driver.save_workout(TUESDAY)
    await link_workout(driver, workout_id, None)

    await driver.save_workout(TUESDAY, "edit", workout_id=workout_id, effort=4)

    assert (await driver.get_session(TUESDAY))["status"] == "planned"


async def test_moved_session_links_to_the_workout_of_that_day(driver):
    workout_id = await driver.save_workout("2026-05-04")

    await driver.update_session(TUESDAY, date="2026-05-04")

    assert (await driver.get_session("2026-05-04"))["workoutId"] == workout_id


async def test_running_the_race_completes_the_plan(driver):
    await driver.save_workout("2026-07-26", distanceM=10_000)

    assert (await driver.get_plan())["state"] == "completed"


async def test_link_survives_a_merge_with_an_import(driver):
    workout_id = await driver.save_workout(TUESDAY)
    duplicate = build_mutation(source="import", startAt=f"{TUESDAY}T07:00:30Z", avgHr=150)

    await push_mutations(driver.client, duplicate)

    assert (await driver.get_session(TUESDAY))["workoutId"] == workout_id


async def test_second_matching_run_takes_over_when_the_first_is_deleted(driver):
    first_id = await driver.save_workout(TUESDAY)
    second_id = await driver.save_workout(TUESDAY, startAt=f"{TUESDAY}T09:00:00Z")

    await driver.delete_workout(first_id)

    assert (await driver.get_session(TUESDAY))["workoutId"] == second_id


async def test_second_matching_run_takes_over_when_the_first_becomes_a_ride(driver):
    first_id = await driver.save_workout(TUESDAY)
    second_id = await driver.save_workout(TUESDAY, startAt=f"{TUESDAY}T09:00:00Z")

    await driver.save_workout(TUESDAY, "edit", workout_id=first_id, activityTypeId=4)

    assert (await driver.get_session(TUESDAY))["workoutId"] == second_id


async def test_walk_counts_for_a_run_walk(driver):
    await driver.client.delete(driver.plan_url)
    await driver.start_plan(weeklyDistanceM=0)

    await driver.save_workout(TUESDAY, activityTypeId=2)

    assert (await driver.get_session(TUESDAY))["status"] == "done"
