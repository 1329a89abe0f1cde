from datetime import UTC, datetime, timedelta


async def update_profile(client, *, minutes_ago=0, **values):
    updated_at = datetime.now(UTC) - timedelta(minutes=minutes_ago)
    response = await client.put("/me", json=values | {"updatedAt": updated_at.isoformat()})
    return response.raise_for_status().json()


async def test_an_earlier_change_that_arrives_later_loses(client):
    await update_profile(client, weightKg=70)

    assert (await update_profile(client, weightKg=80, minutes_ago=5))["weightKg"] == 70


async def test_changes_of_different_voice_settings_both_hold(client):
    await update_profile(client, voiceSettings={"enabled": False})

    user = await update_profile(client, voiceSettings={"stats": ["pace"]}, minutes_ago=5)

    assert user["voiceSettings"]["enabled"] is False
    assert user["voiceSettings"]["stats"] == ["pace"]
