import pytest

from tests.plans.plan_driver import FIXED_PLAN

CLUB_SESSION = {
    "name": "Club night",
    "steps": [{"kind": "warm_up", "distanceM": 2_000}, {"kind": "fast", "distanceM": 3_000}],
}


@pytest.fixture(autouse=True)
async def start_plan(driver):
    await driver.start_plan()


async def list_steps(driver, week_number):
    return [session["steps"] for session in await driver.list_week_sessions(week_number)]


async def test_repeated_week_has_the_same_sessions(driver):
    await driver.send_change("PUT", "repeated-week", isEndPostponed=False)
    await driver.complete_week(1)

    await driver.run_job("2026-05-11T00:05")

    assert await list_steps(driver, 2) == await list_steps(driver, 1)


async def test_repeating_twice_postpones_the_end_once(driver):
    await driver.send_change("PUT", "repeated-week", isEndPostponed=True)

    await driver.send_change("PUT", "repeated-week", isEndPostponed=True)

    assert (await driver.get_plan())["sessions"][-1]["date"] == "2026-08-02"


async def test_tune_up_eases_the_days_around_it(driver):
    await driver.send_change("PUT", "tune-ups/2026-05-17", distanceM=5_000)

    assert (await driver.list_focuses(2))[1:] == ["before_race", "before_race", "tune_up"]
    assert (await driver.list_focuses(3))[0] == "after_race"


async def test_running_a_tune_up_does_not_complete_the_plan(driver):
    await driver.send_change("PUT", "tune-ups/2026-05-17", distanceM=5_000)

    await driver.save_workout("2026-05-17")

    assert (await driver.get_session("2026-05-17"))["status"] == "done"
    assert (await driver.get_plan())["state"] == "active"


@pytest.mark.parametrize("date", ["2026-05-13", "2026-05-14"], ids=["rest day", "training day"])
@pytest.mark.parametrize(
    ("resource", "body"), [("tune-ups", {"distanceM": 5_000}), ("custom-sessions", CLUB_SESSION)]
)
async def test_removing_an_added_session_restores_the_plan(driver, resource, body, date):
    plan = await driver.get_plan()
    await driver.send_change("PUT", f"{resource}/{date}", **body)

    await driver.send_change("DELETE", f"{resource}/{date}")

    assert await driver.get_plan() == plan


async def test_tune_up_in_race_week_is_refused(driver):
    response = await driver.send_change("PUT", "tune-ups/2026-07-22", distanceM=5_000)

    assert response.json()["fieldErrors"][0]["code"] == "tune_up_too_late"


async def test_own_workout_survives_adaptation(driver):
    await driver.send_change("PUT", "custom-sessions/2026-05-14", **CLUB_SESSION)

    await driver.run_job("2026-05-11T00:05")

    session = await driver.get_session("2026-05-14")
    assert (session["name"], session["targetDistanceM"]) == ("Club night", 5_000)


async def test_own_hard_workout_next_to_the_long_run_is_refused(driver):
    response = await driver.send_change("PUT", "custom-sessions/2026-05-16", **CLUB_SESSION)

    assert response.json()["code"] == "hard_sessions_adjacent"


@pytest.mark.parametrize("target_date", ["2026-06-20", "2026-07-21", "2026-09-06"])
async def test_moved_race_is_the_only_race_and_the_last_session(driver, target_date):
    response = await driver.send_change("PUT", "target-date", targetDate=target_date)

    sessions = response.json()["sessions"]
    assert [row["date"] for row in sessions if row["kind"] == "race"] == [target_date]
    assert sessions[-1]["kind"] == "race"


async def test_moving_the_race_keeps_done_sessions(driver):
    await driver.complete_week(1)
    sessions = await driver.list_week_sessions(1)

    await driver.send_change("PUT", "target-date", targetDate="2026-06-07")

    assert await driver.list_week_sessions(1) == sessions


async def test_very_hard_run_eases_the_next_two_days(driver):
    await driver.save_workout("2026-05-05", effort=9)

    assert (await driver.list_focuses(1))[1:3] == ["after_hard_run", "easy"]


async def test_race_outside_the_plan_eases_a_fixed_plan(driver):
    await driver.client.delete(driver.plan_url)
    await driver.start_plan(**FIXED_PLAN)

    await driver.save_workout(
        "2026-05-10",
        distanceM=10_000,
        durationS=3_000,
        movingS=3_000,
        race={"distanceM": 10_000, "durationS": 3_000},
    )

    assert (await driver.list_focuses(2))[:2] == ["after_race", "after_race"]


async def test_deleting_a_very_hard_run_undoes_the_easing(driver):
    plan = await driver.get_plan()
    workout_id = await driver.save_workout("2026-05-05", effort=9)

    await driver.delete_workout(workout_id)

    assert (await driver.get_plan())["sessions"] == plan["sessions"]


async def test_beginner_who_never_ran_is_offered_the_first_week_again(driver):
    await driver.client.delete(driver.plan_url)
    await driver.start_plan(**FIXED_PLAN | {"catalogId": "first_5k"})
    await driver.run_job("2026-06-29T08:00")

    await driver.send_change("PUT", "return", isAccepted=True)

    assert await list_steps(driver, 9) == await list_steps(driver, 1)
