import json
from datetime import UTC, datetime, timedelta

import pytest

from waypace.main import create_app
from waypace.premium.service import grant_premium

EARLIER = "2026-01-01T00:00:00Z"
LATER = "2026-02-01T00:00:00Z"
FUTURE = "2100-01-01T00:00:00Z"


def submit_receipt(client, **overrides):
    defaults = {
        "subscriptionId": "first",
        "issuedAt": EARLIER,
        "expiresAt": FUTURE,
        "isTrial": False,
        "willRenew": True,
    }
    return client.post("/subscription/receipts", json={"receipt": json.dumps(defaults | overrides)})


async def get_premium_until(client):
    return (await client.get("/me")).json()["premiumUntil"]


async def test_new_account_can_start_a_trial(client):
    response = await client.get("/subscription")

    assert response.json() == {"status": "none", "premiumUntil": None, "isTrialAvailable": True}


async def test_verified_receipt_sets_premium_until(client):
    await submit_receipt(client)

    assert await get_premium_until(client) == FUTURE


@pytest.mark.parametrize(
    ("receipt_fields", "expected_status"),
    [
        ({}, "active"),
        ({"isTrial": True}, "trial"),
        ({"willRenew": False}, "cancelled"),
        ({"expiresAt": LATER}, "expired"),
    ],
)
async def test_status_follows_the_receipt(client, receipt_fields, expected_status):
    response = await submit_receipt(client, **receipt_fields)

    assert response.json()["status"] == expected_status


async def test_unverifiable_receipt_is_rejected(client):
    response = await client.post("/subscription/receipts", json={"receipt": "not a receipt"})

    assert response.json()["fieldErrors"][0]["code"] == "invalid_receipt"


async def test_production_server_accepts_no_fake_receipt(app, client, settings):
    app.state.purchase_verifier = create_app(settings).state.purchase_verifier

    response = await submit_receipt(client)

    assert response.status_code == 403
    assert await get_premium_until(client) is None


async def test_receipt_is_bound_to_one_account(client, other_client):
    await submit_receipt(client)

    response = await submit_receipt(other_client)

    assert response.json()["code"] == "receipt_in_use"
    assert await get_premium_until(other_client) is None


async def test_receipt_of_a_deleted_account_can_be_restored(client, other_client, db_session, user):
    await submit_receipt(client)
    user.deleted_at = datetime.now(UTC)
    await db_session.flush()

    await submit_receipt(other_client)

    assert await get_premium_until(other_client) == FUTURE


async def test_second_trial_is_rejected(client):
    await submit_receipt(client, isTrial=True, expiresAt=LATER)

    response = await submit_receipt(client, isTrial=True, subscriptionId="second")

    assert response.json()["code"] == "trial_already_used"


async def test_trial_receipt_can_be_submitted_again(client):
    await submit_receipt(client, isTrial=True)

    response = await submit_receipt(client, isTrial=True)

    assert response.json() == {"status": "trial", "premiumUntil": FUTURE, "isTrialAvailable": False}


async def test_replayed_receipt_does_not_undo_a_refund(client):
    await submit_receipt(client)
    await submit_receipt(client, issuedAt=LATER, expiresAt=LATER)

    await submit_receipt(client)

    assert await get_premium_until(client) == LATER


async def test_expired_receipt_keeps_an_operator_grant(client, db_session, user):
    await grant_premium(db_session, user, duration=timedelta(days=30), now=datetime.now(UTC))
    await db_session.flush()

    response = await submit_receipt(client, expiresAt=LATER)

    assert response.json()["status"] == "granted"
