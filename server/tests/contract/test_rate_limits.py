import time

import pytest

from waypace.kit import rate_limit
from waypace.kit.errors import RateLimitedError


@pytest.fixture
async def exhausted_user_limit(app, user):
    for _ in range(1_200):
        await app.state.rate_limiter.count_user_request(user.id)


async def test_user_is_limited_to_1200_requests_per_minute(client, exhausted_user_limit):
    response = await client.get("/me")

    assert response.status_code == 429
    assert response.json()["code"] == "rate_limited"


async def test_limited_request_has_a_retry_after_header(client, exhausted_user_limit):
    response = await client.get("/me")

    assert 1 <= int(response.headers["Retry-After"]) <= 60


async def test_user_limit_does_not_affect_others(other_client, exhausted_user_limit):
    response = await other_client.get("/me")

    assert response.status_code == 200


async def test_address_is_limited_to_6000_requests_per_minute(app, anonymous_client):
    for _ in range(6_000):
        await app.state.rate_limiter.count_address_request("127.0.0.1")

    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": "unknown"})

    assert response.status_code == 429
    assert response.json()["code"] == "rate_limited"


async def test_limit_ends_after_a_minute(client, exhausted_user_limit, time_machine):
    time_machine.move_to(time.time() + 60)

    response = await client.get("/me")

    assert response.status_code == 200


async def test_multiplier_raises_the_limit_of_an_action(settings):
    settings.rate_limit_multiplier = 2
    rate_limiter = rate_limit.RateLimiter(settings)
    for _ in range(2):
        await rate_limiter.enforce_limit("1/minute", action="snap_route", subject=1)

    with pytest.raises(RateLimitedError, match="limited to 2 per 1 minute"):
        await rate_limiter.enforce_limit("1/minute", action="snap_route", subject=1)


async def test_redis_url_needs_no_port(settings):
    settings.redis_url = "redis://localhost"
    rate_limiter = rate_limit.RateLimiter(settings)

    await rate_limiter.enforce_limit("1/minute", action="sign_in", subject="runner")

    with pytest.raises(RateLimitedError):
        await rate_limiter.enforce_limit("1/minute", action="sign_in", subject="runner")
