from datetime import UTC, date, datetime, timedelta
from random import Random

import pytest
from sqlalchemy import update

from tests.factories import create_user
from tests.plans.plan_driver import FIXED_PLAN
from waypace.plans.models import Plan

SECOND_MONDAY = "2026-05-11T00:05"


async def test_week_done_at_effort_5_raises_the_next_one(driver):
    await driver.start_plan()
    await driver.complete_week(1, effort=5)

    await driver.run_job(SECOND_MONDAY)

    assert (await driver.get_plan())["adjustments"] == [
        {
            "weekNumber": 2,
            "reason": "progress",
            "sessionCount": 4,
            "doneCount": 4,
            "averageEffort": 5,
            "baselineVolumeM": 20_000,
            "volumeM": 22_000,
            "baselineDurationS": None,
            "durationS": None,
        }
    ]


async def test_each_missed_week_drops_10_percent(driver):
    await driver.start_plan()

    await driver.run_job("2026-05-18T00:05")

    assert [await driver.get_week_volume(number) for number in (2, 3)] == [18_000, 16_200]


@pytest.mark.parametrize(("utc_time", "expected_count"), [("06:55", 0), ("07:00", 1)])
async def test_week_ends_in_the_time_zone_of_the_user(driver, utc_time, expected_count):
    await driver.update_user(time_zone="America/Los_Angeles")
    await driver.start_plan()

    await driver.run_job(f"2026-05-11T{utc_time}")

    assert len((await driver.get_plan())["adjustments"]) == expected_count


async def test_session_is_missed_once_its_day_has_ended(driver):
    await driver.start_plan()

    await driver.run_job("2026-05-07T23:59")

    sessions = await driver.list_week_sessions(1)
    assert [session["status"] for session in sessions[:2]] == ["missed", "planned"]


async def test_fixed_plan_does_not_adapt(driver):
    await driver.start_plan(**FIXED_PLAN)

    await driver.run_job(SECOND_MONDAY)

    assert await driver.get_week_volume(2) == 22_000


async def test_plan_becomes_fixed_when_premium_expires(driver):
    await driver.start_plan()
    await driver.update_user(premium_until=datetime(2026, 5, 8, tzinfo=UTC))

    await driver.run_job(SECOND_MONDAY)

    assert (await driver.get_plan())["adaptive"] is False
    assert await driver.get_week_volume(2) == 22_000


async def test_late_workouts_are_evaluated_from_the_same_baseline(driver):
    await driver.start_plan()
    await driver.run_job(SECOND_MONDAY)

    await driver.complete_week(1)

    assert [row["reason"] for row in (await driver.get_plan())["adjustments"]] == ["progress"]
    assert await driver.get_week_volume(2) == 22_000


async def test_adaptation_keeps_the_edits_of_the_user(driver):
    await driver.start_plan()
    await driver.update_session("2026-05-12", date="2026-05-13", size=3_000)

    await driver.run_job(SECOND_MONDAY)

    assert (await driver.get_session("2026-05-13"))["targetDistanceM"] == 3_000


async def test_shortened_week_is_the_baseline_of_the_next(driver):
    await driver.start_plan()
    await driver.update_session("2026-05-10", size=2_000)
    await driver.complete_week(1)

    await driver.run_job(SECOND_MONDAY)

    assert await driver.get_week_volume(2) == 16_500


async def test_plan_completes_after_its_target_date(driver):
    await driver.start_plan()

    await driver.run_job("2026-07-27T00:05")

    assert (await driver.get_plan())["state"] == "completed"


async def test_failing_plan_does_not_stop_the_other_batches(create_driver, db_session):
    users = sorted([await create_user(db_session) for _ in range(5)], key=lambda user: user.id)
    failing_driver, *drivers = map(create_driver, users)
    for driver in (failing_driver, *drivers):
        await driver.start_plan(**FIXED_PLAN)
    await failing_driver.update_user(time_zone="Invalid/Zone")

    await failing_driver.run_job("2026-05-06T00:05", batch_size=2)

    statuses = [(await driver.get_session("2026-05-05"))["status"] for driver in drivers]
    assert statuses == ["missed"] * 4


@pytest.mark.parametrize("seed", range(10))
async def test_running_the_job_twice_changes_nothing(driver, db_session, seed):
    generator = Random(seed)
    weekdays = generator.sample(range(7), generator.randint(2, 6))
    goal_type, target_value = generator.choice(
        [("weight", 77), ("distance", 5_000), ("distance", 42_195)]
    )
    plan = await driver.start_plan(
        goalType=goal_type,
        targetValue=target_value,
        targetDate=str(date(2026, 5, 4) + timedelta(days=generator.randint(28, 364))),
        weekdays=weekdays,
        longRunWeekday=weekdays[0],
        weeklyDistanceM=generator.choice([0, 8_000, 40_000, 120_000]),
    )
    for week in plan["weeks"][2:5]:
        for session in await driver.list_week_sessions(week["number"] - 1):
            if generator.random() < 0.7:
                await driver.complete_session(session, effort=generator.randint(3, 8))
        await driver.run_job(f"{week['startDate']}T00:05")
    plan_after_first_run = await driver.get_plan()
    # Make the plan due again, as it is for a second worker that listed it at the same time.
    await db_session.execute(update(Plan).values(next_update_at=datetime(2026, 5, 1, tzinfo=UTC)))

    await driver.run_job("2026-05-25T00:05")

    assert len(plan_after_first_run["adjustments"]) == 3
    assert await driver.get_plan() == plan_after_first_run


@pytest.mark.parametrize(("weekdays", "long_run_weekday"), [([0, 2, 4], 4), ([1, 3, 5, 6], 1)])
async def test_late_workouts_do_not_move_this_week_to_the_new_days(
    driver, weekdays, long_run_weekday
):
    await driver.start_plan()
    await driver.run_job("2026-05-13T12:00")
    days = {"weekdays": weekdays, "longRunWeekday": long_run_weekday}
    await driver.client.put(f"{driver.plan_url}/days", json=days)

    await driver.complete_week(1)

    days_of_may = [int(row["date"][-2:]) for row in await driver.list_week_sessions(2)]
    assert days_of_may == [12, 14, 16, 17]


async def test_skipped_session_counts_as_not_done(driver):
    await driver.start_plan()
    skipped_session, *sessions = await driver.list_week_sessions(1)
    await driver.update_session(skipped_session["date"], isSkipped=True)
    for session in sessions:
        await driver.complete_session(session)

    await driver.run_job(SECOND_MONDAY)

    [adjustment] = (await driver.get_plan())["adjustments"]
    assert adjustment["doneCount"] == 3
    assert adjustment["sessionCount"] == 4


async def test_unrated_week_grows_by_its_estimated_effort(driver):
    await driver.start_plan()
    await driver.complete_week(1, effort=None)

    await driver.run_job(SECOND_MONDAY)

    assert await driver.get_week_volume(2) == 22_000
