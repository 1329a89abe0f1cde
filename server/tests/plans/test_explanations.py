"""Each adjustment has the totals of the weeks on screen, whatever was edited."""

from datetime import date, timedelta
from random import Random

import pytest

from tests.community.factories import list_values

HALF_MARATHON = {"targetValue": 21_098, "weeklyDistanceM": 25_000}


def calculate_week_total(plan, week_number):
    sessions = [row for row in plan["sessions"] if row["weekNumber"] == week_number]
    return sum(row["volumeM"] for row in sessions if row["status"] != "skipped")


async def apply_random_edit(driver, generator, today):
    day = str(today + timedelta(days=generator.randint(0, 10)))
    sessions = [row for row in (await driver.get_plan())["sessions"] if row["date"] >= str(today)]
    session = generator.choice(sessions[:6])
    weekdays = generator.sample(range(7), generator.randint(2, 6))
    steps = [{"kind": "steady", "durationS": 1_800}]
    edits = [
        lambda: driver.update_session(session["date"], isSkipped=True),
        lambda: driver.update_session(session["date"], size=generator.randint(4, 12) * 1_000),
        lambda: driver.update_session(session["date"], date=day),
        lambda: driver.add_break(str(today), day),
        lambda: driver.send_change("PUT", "days", weekdays=weekdays, longRunWeekday=weekdays[0]),
        lambda: driver.send_change("PUT", "repeated-week", isEndPostponed=generator.random() < 0.5),
        lambda: driver.send_change("PUT", "return", isAccepted=True),
        lambda: driver.send_change("PUT", f"tune-ups/{day}", distanceM=5_000),
        lambda: driver.send_change("PUT", f"custom-sessions/{day}", name="Mine", steps=steps),
        lambda: driver.send_change(
            "PUT", "target-date", targetDate=str(today + timedelta(weeks=9))
        ),
    ]
    response = await generator.choice(edits)()
    assert response.status_code in (200, 409, 422)


@pytest.mark.parametrize("seed", range(8))
async def test_adjustments_equal_the_weeks_after_any_edits(driver, seed):
    generator = Random(seed)
    await driver.start_plan(**HALF_MARATHON)
    for day_index in range(0, 30, 2):
        today = date(2026, 5, 4) + timedelta(days=day_index)
        await driver.run_job(f"{today}T06:00")
        await apply_random_edit(driver, generator, today)
        if generator.random() < 0.7:
            await driver.save_workout(str(today), distanceM=8_000, effort=generator.randint(3, 9))

        plan = await driver.get_plan()
        for row in plan["adjustments"]:
            assert row["baselineVolumeM"] == calculate_week_total(plan, row["weekNumber"] - 1)
            assert row["volumeM"] == calculate_week_total(plan, row["weekNumber"])
        assert len({row["date"] for row in plan["sessions"]}) == len(plan["sessions"])
    notified = await list_values(driver.client, "/notifications", "planAdjustment")
    assert sorted(notified, key=lambda row: row["weekNumber"]) == plan["adjustments"]


async def test_dropped_day_is_the_reason_for_a_smaller_week(driver):
    await driver.start_plan(**HALF_MARATHON)
    await driver.send_change("PUT", "days", weekdays=[1, 3, 6], longRunWeekday=6)
    await driver.complete_week(1)

    await driver.run_job("2026-05-11T00:05")

    [row] = (await driver.get_plan())["adjustments"]
    assert (row["reason"], row["baselineVolumeM"], row["volumeM"]) == ("fewer_days", 25_000, 20_500)
