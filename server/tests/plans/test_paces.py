import pytest

RESULT_5K_IN_25_MINUTES = {"distanceM": 5_000, "durationS": 1_500}


def convert_to_paces_s(speed_range):
    return [round(1000 / speed_range[name]) for name in ("maxMps", "minMps")]


async def test_paces_come_from_the_entered_result(driver):
    speeds = (await driver.start_plan(recentResult=RESULT_5K_IN_25_MINUTES))["speeds"]

    assert convert_to_paces_s(speeds["easy"]) == [379, 417]
    assert convert_to_paces_s(speeds["threshold"]) == [314, 324]


async def test_goal_time_does_not_change_the_paces(driver):
    without_goal = await driver.preview_plan(recentResult=RESULT_5K_IN_25_MINUTES)

    with_goal = await driver.preview_plan(recentResult=RESULT_5K_IN_25_MINUTES, goalTimeS=2_400)

    assert with_goal.json()["speeds"] == without_goal.json()["speeds"]


async def test_plan_has_no_paces_without_evidence(driver):
    assert (await driver.start_plan())["speeds"] is None


async def test_tune_up_has_the_pace_of_its_own_distance(driver):
    await driver.start_plan(targetValue=21_098, recentResult=RESULT_5K_IN_25_MINUTES)

    await driver.send_change("PUT", "tune-ups/2026-05-17", distanceM=5_000)

    [step] = (await driver.get_session("2026-05-17"))["steps"]
    assert convert_to_paces_s(step["speedRange"]) == [295, 305]


@pytest.mark.parametrize(
    ("goal_minutes", "expected_verdict"),
    [(51, "in_reach"), (49, "ambitious"), (45, "out_of_reach")],
)
async def test_goal_for_a_10k_is_judged_from_the_result(driver, goal_minutes, expected_verdict):
    response = await driver.preview_plan(
        recentResult=RESULT_5K_IN_25_MINUTES, goalTimeS=goal_minutes * 60
    )

    assert response.json()["goalOutlook"]["verdict"] == expected_verdict


async def test_goal_is_not_judged_without_evidence(driver):
    response = await driver.preview_plan(goalTimeS=3_000)

    assert response.json()["goalOutlook"]["verdict"] == "unknown"


async def test_goal_is_not_in_reach_on_too_little_training(driver):
    response = await driver.preview_plan(
        targetValue=42_195, recentResult=RESULT_5K_IN_25_MINUTES, goalTimeS=5 * 3600
    )

    assert response.json()["goalOutlook"]["verdict"] == "needs_more_training"
