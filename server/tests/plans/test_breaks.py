import pytest

from tests.plans.plan_driver import FIXED_PLAN


@pytest.fixture(autouse=True, params=[{}, FIXED_PLAN], ids=["adaptive", "fixed"])
async def complete_first_week(driver, request):
    await driver.start_plan(**request.param)
    await driver.complete_week(1)


async def test_break_takes_its_sessions_out_of_the_plan(driver):
    await driver.add_break("2026-05-11", "2026-05-14", "away")

    assert [row["date"] for row in await driver.list_week_sessions(2)] == [
        "2026-05-16",
        "2026-05-17",
    ]


async def test_first_day_after_ten_days_ill_is_a_short_easy_run(driver):
    await driver.add_break("2026-05-14", "2026-05-23")

    await driver.run_job("2026-05-24T08:00")

    session = await driver.get_session("2026-05-24")
    assert session["focus"] == "after_break"
    assert session["targetDistanceM"] < 5_000


@pytest.mark.parametrize(
    ("last_date", "week_number", "expected_m"),
    [("2026-05-17", 3, 16_000), ("2026-05-24", 4, 13_000), ("2026-06-07", 6, 10_000)],
)
async def test_longer_break_returns_to_less(driver, last_date, week_number, expected_m):
    await driver.add_break("2026-05-11", last_date)

    assert await driver.get_week_volume(week_number) == expected_m


async def test_return_is_a_share_of_the_last_whole_week(driver):
    """Week 1 was 20 km, and the break cuts short a week of 22 km."""
    await driver.add_break("2026-05-13", "2026-05-24")

    assert await driver.get_week_volume(4) == 16_000


async def test_adding_a_break_twice_changes_nothing(driver):
    plan = (await driver.add_break("2026-05-11", "2026-05-20")).json()

    assert (await driver.add_break("2026-05-11", "2026-05-20")).json() == plan


async def test_removing_a_break_restores_the_plan_with_its_edits(driver):
    await driver.update_session("2026-05-12", size=3_000)
    plan = await driver.get_plan()
    await driver.add_break("2026-05-11", "2026-05-20")

    await driver.send_change("DELETE", "breaks/2026-05-11")

    assert await driver.get_plan() == plan


async def test_removing_a_break_counts_a_run_that_was_done_in_it(driver):
    await driver.add_break("2026-05-11", "2026-05-20", "away")
    await driver.save_workout("2026-05-12")
    await driver.run_job("2026-05-15T08:00")

    await driver.send_change("DELETE", "breaks/2026-05-11")

    assert (await driver.get_session("2026-05-12"))["status"] == "done"


async def test_ending_a_break_early_counts_a_run_after_its_new_end(driver):
    await driver.add_break("2026-05-11", "2026-05-20")
    await driver.save_workout("2026-05-16")
    await driver.run_job("2026-05-17T08:00")

    await driver.add_break("2026-05-11", "2026-05-15")

    assert (await driver.get_session("2026-05-16"))["status"] == "done"


async def test_break_over_race_day_is_refused(driver):
    response = await driver.add_break("2026-07-20", "2026-07-26")

    assert response.json()["fieldErrors"][0]["code"] == "break_includes_race"


async def test_long_break_says_that_a_later_race_would_help(driver):
    plan = (await driver.add_break("2026-05-11", "2026-06-28")).json()

    alternative = plan["warning"]["alternatives"][-1]
    response = await driver.send_change("PUT", "target-date", targetDate=alternative["targetDate"])

    assert response.json()["warning"] is None


async def test_six_days_without_a_run_bring_no_offer(driver):
    await driver.run_job("2026-05-17T08:00")

    assert (await driver.get_plan())["returnOffer"] is None


async def test_seven_days_without_a_run_bring_an_offer(driver):
    await driver.run_job("2026-05-18T08:00")

    offer = (await driver.get_plan())["returnOffer"]
    assert offer == {"dayCount": 7, "volumeM": 16_000, "durationS": None}


async def test_accepted_offer_gives_an_easy_week_of_the_offered_volume(driver):
    await driver.run_job("2026-05-25T08:00")

    await driver.send_change("PUT", "return", isAccepted=True)

    assert await driver.list_focuses(4) == ["after_break"] * 4
    assert await driver.get_week_volume(4) == 13_000


async def test_declined_offer_leaves_the_plan_as_it_is(driver):
    await driver.run_job("2026-05-18T08:00")
    plan = await driver.get_plan()

    await driver.send_change("PUT", "return", isAccepted=False)

    assert await driver.get_plan() == plan | {"returnOffer": None}


async def test_declared_break_brings_no_offer(driver):
    await driver.add_break("2026-05-11", "2026-05-20")

    await driver.run_job("2026-05-21T08:00")

    assert (await driver.get_plan())["returnOffer"] is None
