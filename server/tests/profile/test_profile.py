import pytest


async def test_update_changes_only_the_sent_fields(client):
    await client.put("/me", json={"weightKg": 72.5})

    profile = (await client.get("/me")).json()

    assert profile["weightKg"] == 72.5
    assert profile["displayName"] == "Test Runner"


async def test_update_cannot_set_premium_until(client):
    response = await client.put("/me", json={"premiumUntil": "2100-01-01T00:00:00Z"})

    assert response.json()["premiumUntil"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "   "),
        ("displayName", "a\x00b"),
        ("displayName", None),
        ("birthYear", 1800),
        ("weightKg", 0),
        ("timeZone", "Mars/Olympus"),
        ("hrZoneBounds", [100, 120, 120, 160, 180]),
    ],
)
async def test_update_names_the_invalid_field(client, field, value):
    response = await client.put("/me", json={field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]
