from uuid import uuid4

from tests.factories import PREMIUM_UNTIL, create_user

DEVICE_ID = str(uuid4())
DEVICE_PATH = f"/devices/{DEVICE_ID}"
STRAP = {"kind": "hrSensor", "name": "Chest strap", "status": "connected", "lastSyncAt": None}
SHOE_SENSOR = STRAP | {"kind": "shoe"}


async def test_second_report_updates_the_device(client):
    await client.put(DEVICE_PATH, json=STRAP)

    await client.put(DEVICE_PATH, json=STRAP | {"status": "error"})

    assert (await client.get("/devices")).json() == [STRAP | {"id": DEVICE_ID, "status": "error"}]


async def test_same_id_in_another_account_is_another_device(client, other_client):
    await client.put(DEVICE_PATH, json=STRAP)

    await other_client.put(DEVICE_PATH, json=STRAP | {"name": "Armband"})

    assert [device["name"] for device in (await client.get("/devices")).json()] == ["Chest strap"]


async def test_shoe_sensor_needs_premium(client):
    response = await client.put(DEVICE_PATH, json=SHOE_SENSOR)

    assert response.status_code == 403
    assert response.json()["code"] == "premium_required"


async def test_premium_account_connects_a_shoe_sensor(create_client, db_session):
    user = await create_user(db_session, premium_until=PREMIUM_UNTIL)

    response = await create_client(user).put(DEVICE_PATH, json=SHOE_SENSOR)

    assert response.status_code == 204


async def test_shoe_sensor_disconnects_without_premium(client):
    response = await client.put(DEVICE_PATH, json=SHOE_SENSOR | {"status": "disconnected"})

    assert response.status_code == 204
