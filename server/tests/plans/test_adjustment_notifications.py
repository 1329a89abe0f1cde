from tests.community.factories import list_values


async def test_a_plan_adjustment_notifies_its_owner(driver):
    await driver.start_plan()

    await driver.run_job("2026-05-11T00:05")

    (adjustment,) = await list_values(driver.client, "/notifications", "planAdjustment")
    assert adjustment["weekNumber"] == 2
    assert adjustment["volumeM"] == 18_000


async def test_a_revised_adjustment_makes_its_notification_unread_again(driver):
    await driver.start_plan()
    await driver.run_job("2026-05-11T00:05")
    await driver.client.post("/notifications/read", json={"until": "2199-01-01T00:00:00Z"})

    await driver.complete_week(1, effort=5)

    assert await list_values(driver.client, "/notifications", "isRead") == [False]
