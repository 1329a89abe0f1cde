from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.factories import PREMIUM_UNTIL, create_user
from tests.plans.plan_driver import PLAN_REQUEST

EXPIRED_AT = datetime(2020, 1, 1, tzinfo=UTC)
ZONE_BOUNDS = [100, 120, 140, 160, 180]
GATED_REQUESTS = [
    ("POST", "/live-sessions", {"workoutId": str(uuid4())}),
    ("PUT", "/me", {"hrZoneBounds": ZONE_BOUNDS}),
]
GATED_PLAN_REQUESTS = [("POST", "/plans", PLAN_REQUEST), ("POST", "/plans/preview", PLAN_REQUEST)]


@pytest.mark.parametrize("premium_until", [None, EXPIRED_AT])
@pytest.mark.parametrize(("method", "path", "body"), GATED_REQUESTS + GATED_PLAN_REQUESTS)
async def test_gated_request_needs_premium(
    create_client, db_session, method, path, body, premium_until
):
    client = create_client(await create_user(db_session, premium_until=premium_until))

    response = await client.request(method, path, json=body)

    assert response.status_code == 403
    assert response.json()["code"] == "premium_required"


@pytest.mark.parametrize(("method", "path", "body"), GATED_REQUESTS)
async def test_premium_account_passes_the_gate(create_client, db_session, method, path, body):
    user = await create_user(db_session, premium_until=PREMIUM_UNTIL)

    response = await create_client(user).request(method, path, json=body)

    assert response.is_success


async def test_expired_account_keeps_its_zone_bounds(create_client, db_session):
    user = await create_user(db_session, premium_until=EXPIRED_AT, hr_zone_bounds=ZONE_BOUNDS)

    response = await create_client(user).put("/me", json={"weightKg": 61})

    assert response.json()["hrZoneBounds"] == [100, 120, 140, 160, 180]
