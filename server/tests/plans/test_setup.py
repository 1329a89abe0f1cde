import pytest

from tests.plans.plan_driver import FIXED_PLAN, PLAN_REQUEST


async def test_catalog_lists_the_weeks_of_six_plans(driver):
    catalog = (await driver.client.get("/plans/catalog")).json()

    assert {plan["id"]: len(plan["weekVolumesM"]) for plan in catalog} == {
        "first_5k": 12,
        "5k": 8,
        "10k": 12,
        "half_marathon": 16,
        "marathon": 20,
        "get_active": 12,
    }


async def test_catalog_gives_a_week_of_run_walks_its_duration(driver):
    catalog = {plan["id"]: plan for plan in (await driver.client.get("/plans/catalog")).json()}

    assert catalog["first_5k"]["weekDurationsS"][0] == 3_600
    assert catalog["10k"]["weekDurationsS"][0] is None


async def test_free_user_starts_a_fixed_plan(driver):
    await driver.update_user(premium_until=None)

    plan = await driver.start_plan(**FIXED_PLAN)

    assert plan["state"] == "active"
    assert plan["adaptive"] is False
    assert plan["targetDate"] == "2026-07-26"


async def test_preview_stores_nothing(driver):
    await driver.preview_plan()

    assert await driver.get_plan() is None


@pytest.mark.parametrize(
    ("overrides", "field", "code"),
    [
        ({"targetDate": "2026-05-31"}, "targetDate", "target_date_out_of_range"),
        ({"targetDate": "2027-05-04"}, "targetDate", "target_date_out_of_range"),
        ({"targetValue": 50_000}, "targetValue", "race_distance_out_of_range"),
        ({"goalType": "weight", "targetValue": 68}, "targetValue", "weight_loss_too_fast"),
        ({"goalType": "weight", "targetValue": 53}, "targetValue", "target_weight_too_low"),
        ({"goalType": "weight", "targetValue": 80}, "targetValue", "target_weight_not_lower"),
        (FIXED_PLAN | {"catalogId": "get_active"}, "targetValue", "missing"),
        ({"weekdays": [6]}, "weekdays", "too_short"),
        ({"weekdays": [0, 1, 2, 3, 4, 5, 6]}, "weekdays", "too_long"),
        ({"weekdays": [6, 6]}, "weekdays", "value_error"),
        ({"goalTimeS": 600}, "goalTimeS", "race_time_implausible"),
        ({"longRunWeekday": 0}, "longRunWeekday", "value_error"),
    ],
)
async def test_setup_names_the_invalid_field(driver, overrides, field, code):
    response = await driver.preview_plan(**overrides)

    assert [(row["field"], row["code"]) for row in response.json()["fieldErrors"]] == [
        (field, code)
    ]


async def test_setup_accepts_4_kg_in_exactly_4_weeks(driver):
    response = await driver.preview_plan(goalType="weight", targetValue=76, targetDate="2026-06-01")

    assert response.status_code == 200


@pytest.mark.parametrize("weekdays", [[1, 3, 6], [1, 3, 5, 6]], ids=str)
async def test_preview_suggests_five_days_for_a_marathon(driver, weekdays):
    response = await driver.preview_plan(
        targetValue=42_195, weekdays=weekdays, weeklyDistanceM=60_000
    )

    warning = response.json()["warning"]
    assert warning["requiredDayCount"] == 5
    assert warning["alternatives"] == [{"daysPerWeek": 5, "targetDate": "2026-07-26"}]


async def test_half_marathon_on_three_days_is_not_enough_training(driver):
    response = await driver.preview_plan(
        targetValue=21_098, weekdays=[1, 3, 6], weeklyDistanceM=50_000
    )

    assert response.json()["warning"]["requiredDayCount"] == 4


@pytest.mark.parametrize("day", range(4, 11))
async def test_plan_can_start_today_on_any_weekday(driver, day):
    driver.set_time(f"2026-05-{day:02}T12:00")
    days = {"weekdays": [1, 3, 5], "longRunWeekday": 5}

    plan = await driver.start_plan(**FIXED_PLAN | days, isStartingToday=True)

    assert plan["sessions"][0]["date"] == f"2026-05-{day:02}"


async def test_suggested_date_removes_the_warning(driver):
    goal = {"targetValue": 21_098, "weeklyDistanceM": 0}
    [alternative] = (await driver.preview_plan(**goal)).json()["warning"]["alternatives"]

    response = await driver.preview_plan(**goal, targetDate=alternative["targetDate"])

    assert response.json()["warning"] is None


async def test_second_active_plan_is_refused(driver):
    await driver.start_plan()

    response = await driver.client.post("/plans", json=PLAN_REQUEST)

    assert response.json()["code"] == "plan_already_active"


async def test_abandoned_plan_is_no_longer_current(driver):
    await driver.start_plan()

    await driver.client.delete(driver.plan_url)

    assert await driver.get_plan() is None


async def test_plan_of_another_user_is_not_found(other_client, driver):
    await driver.start_plan()

    response = await other_client.delete(driver.plan_url)

    assert response.status_code == 404
