from uuid import uuid4

import pytest

from tests.factories import START_AT
from waypace.shoes.models import Shoe

SHOE_ID = str(uuid4())
SHOE_PATH = f"/shoes/{SHOE_ID}"
TRAINERS = {
    "name": "Trainers",
    "initialDistanceM": 12_000,
    "isRetired": False,
    "addedAt": "2026-05-06T09:00:00Z",
}


@pytest.fixture
async def full_account_client(client, db_session, user):
    values = {"name": "Pair", "initial_distance_m": 0, "is_retired": False, "added_at": START_AT}
    db_session.add_all(Shoe(user_id=user.id, id=uuid4(), **values) for _ in range(199))
    await db_session.flush()
    await client.put(SHOE_PATH, json=TRAINERS)
    return client


async def test_free_account_stores_ordinary_shoes(client):
    await client.put(SHOE_PATH, json=TRAINERS)

    assert (await client.get("/shoes")).json() == [TRAINERS | {"id": SHOE_ID}]


async def test_deletion_is_idempotent(client):
    await client.put(SHOE_PATH, json=TRAINERS)
    await client.delete(SHOE_PATH)

    response = await client.delete(SHOE_PATH)

    assert response.status_code == 204
    assert (await client.get("/shoes")).json() == []


async def test_another_account_cannot_delete_a_pair(client, other_client):
    await client.put(SHOE_PATH, json=TRAINERS)

    await other_client.delete(SHOE_PATH)

    assert len((await client.get("/shoes")).json()) == 1


async def test_blank_name_is_refused(client):
    response = await client.put(SHOE_PATH, json=TRAINERS | {"name": "  "})

    assert response.json()["fieldErrors"][0]["field"] == "name"


async def test_pair_beyond_the_limit_is_refused(full_account_client):
    response = await full_account_client.put(f"/shoes/{uuid4()}", json=TRAINERS)

    assert response.status_code == 409
    assert response.json()["code"] == "equipment_limit_reached"


async def test_pair_can_be_edited_at_the_limit(full_account_client):
    response = await full_account_client.put(SHOE_PATH, json=TRAINERS | {"isRetired": True})

    assert response.status_code == 204
