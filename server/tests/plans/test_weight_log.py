async def test_weight_log_starts_with_the_profile_weight(driver):
    await driver.start_plan(goalType="weight", targetValue=75)
    driver.set_time("2026-05-11T12:00")

    await driver.client.put(f"{driver.plan_url}/weights/2026-05-11", json={"weightKg": 79.2})

    assert (await driver.get_plan())["weightEntries"] == [
        {"date": "2026-05-04", "weightKg": 80},
        {"date": "2026-05-11", "weightKg": 79.2},
    ]


async def test_latest_weight_entry_updates_the_profile(driver):
    await driver.start_plan(goalType="weight", targetValue=75)

    await driver.client.put(f"{driver.plan_url}/weights/2026-05-04", json={"weightKg": 79.2})

    assert (await driver.client.get("/me")).json()["weightKg"] == 79.2
