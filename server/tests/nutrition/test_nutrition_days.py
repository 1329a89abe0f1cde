def build_day(date, calories_in=1800):
    return {"date": date, "caloriesIn": calories_in, "caloriesOut": 2100}


async def upload_days(client, *days):
    return await client.put("/nutrition/days", json={"days": days})


async def list_days(client):
    return (await client.get("/nutrition/days")).json()


async def test_upload_replaces_only_its_own_dates(client):
    await upload_days(client, build_day("2026-05-05"), build_day("2026-05-06", 400))

    await upload_days(client, build_day("2026-05-06", 1100))

    assert await list_days(client) == [build_day("2026-05-06", 1100), build_day("2026-05-05")]


async def test_last_item_wins_for_a_repeated_date(client):
    await upload_days(client, build_day("2026-05-06", 400), build_day("2026-05-06", 900))

    assert await list_days(client) == [build_day("2026-05-06", 900)]


async def test_days_are_private(client, other_client):
    await upload_days(client, build_day("2026-05-06"))

    assert await list_days(other_client) == []


async def test_negative_calories_are_refused(client):
    response = await upload_days(client, build_day("2026-05-06", -1))

    assert response.json()["fieldErrors"][0]["field"] == "caloriesIn"
