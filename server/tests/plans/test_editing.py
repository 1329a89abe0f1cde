import pytest

EASY_DATE = "2026-05-05"
INTERVAL_DATE = "2026-05-07"


@pytest.fixture(autouse=True)
async def start_plan(driver):
    await driver.start_plan()


async def test_moving_onto_another_session_swaps_them(driver):
    await driver.update_session(EASY_DATE, date=INTERVAL_DATE)

    sessions = await driver.list_week_sessions(1)
    assert [session["kind"] for session in sessions] == ["interval", "easy", "easy", "long"]


async def test_missed_session_is_planned_again_after_a_move(driver):
    await driver.run_job("2026-05-06T12:00")

    await driver.update_session(EASY_DATE, date="2026-05-06")

    assert (await driver.get_session("2026-05-06"))["status"] == "planned"


@pytest.mark.parametrize(
    ("session_date", "new_date", "expected_code"),
    [
        (EASY_DATE, "2026-05-11", "session_date_unavailable"),
        (INTERVAL_DATE, "2026-05-09", "hard_sessions_adjacent"),
        ("2026-05-14", "2026-05-11", "hard_sessions_adjacent"),
        ("2026-07-26", "2026-07-25", "session_not_editable"),
    ],
)
async def test_refused_move_changes_nothing(driver, session_date, new_date, expected_code):
    plan = await driver.get_plan()

    response = await driver.update_session(session_date, date=new_date)

    assert response.json()["code"] == expected_code
    assert await driver.get_plan() == plan


async def test_skipped_session_does_not_become_missed(driver):
    await driver.update_session(EASY_DATE, isSkipped=True)

    await driver.run_job("2026-05-06T12:00")

    assert (await driver.get_session(EASY_DATE))["status"] == "skipped"


async def test_skip_can_be_undone(driver):
    await driver.update_session(EASY_DATE, isSkipped=True)

    await driver.update_session(EASY_DATE, isSkipped=False)

    assert (await driver.get_session(EASY_DATE))["status"] == "planned"


async def test_longer_interval_session_has_more_repeats(driver):
    await driver.update_session(INTERVAL_DATE, size=7_000)

    session = await driver.get_session(INTERVAL_DATE)
    assert session["targetDistanceM"] == 7_000
    assert [step["distanceM"] for step in session["steps"] if step["kind"] == "fast"] == [200] * 8


async def test_size_outside_the_range_is_refused(driver):
    response = await driver.update_session(INTERVAL_DATE, size=3_000)

    assert response.status_code == 422


async def test_new_days_apply_from_next_week(driver):
    days = {"weekdays": [0, 2, 4, 5], "longRunWeekday": 5}

    plan = (await driver.client.put(f"{driver.plan_url}/days", json=days)).json()

    days_of_may = [int(session["date"][-2:]) for session in plan["sessions"][:8]]
    assert days_of_may == [5, 7, 9, 10, 11, 13, 15, 16]


async def test_fewer_days_lower_the_volume_instead_of_lengthening_runs(driver):
    days = {"weekdays": [2, 6], "longRunWeekday": 6}

    await driver.client.put(f"{driver.plan_url}/days", json=days)

    assert await driver.get_week_volume(2) == 11_000


async def test_saving_the_same_days_changes_nothing(driver):
    await driver.update_session("2026-05-12", date="2026-05-13", size=3_000)
    plan = await driver.get_plan()

    await driver.send_change("PUT", "days", weekdays=[1, 3, 5, 6], longRunWeekday=6)

    assert await driver.get_plan() == plan


async def test_skips_and_sizes_move_to_the_new_days(driver):
    await driver.update_session("2026-05-12", isSkipped=True)
    await driver.update_session("2026-05-17", size=9_000)

    await driver.send_change("PUT", "days", weekdays=[0, 3, 4, 5], longRunWeekday=5)

    assert (await driver.get_session("2026-05-11"))["status"] == "skipped"
    assert (await driver.get_session("2026-05-16"))["targetDistanceM"] == 9_000
