from tests.factories import build_straight_track, create_tracked_workout


async def test_paces_come_from_a_recent_5k_in_25_minutes(driver, db_session):
    track = build_straight_track(distance_m=5_100, speed_mps=10 / 3)
    await create_tracked_workout(db_session, driver.user, track)

    speeds = (await driver.start_plan())["speeds"]

    paces_s = {name: [round(1000 / mps) for mps in row.values()] for name, row in speeds.items()}
    assert paces_s == {"easy": [395, 360], "fast": [305, 295], "race": [320, 310]}


async def test_plan_has_no_paces_without_best_efforts(driver):
    assert (await driver.start_plan())["speeds"] is None
