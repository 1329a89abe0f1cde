import pytest
from sqlalchemy import select

from tests.factories import build_mutation, push_mutations
from waypace.auth.tokens import issue_tokens
from waypace.kit import rate_limit
from waypace.kit.errors import RateLimitedError
from waypace.kit.jobs.publishing import JobPublisher
from waypace.mail.models import OutboxMail


@pytest.fixture(autouse=True)
async def redis_outage(app, settings, redis_proxy):
    shared_publisher = app.state.job_publisher
    app.state.job_publisher = JobPublisher(settings)
    await redis_proxy.start_outage()
    yield
    app.state.job_publisher = shared_publisher


async def count_action(rate_limiter):
    await rate_limiter.enforce_limit("1/minute", action="sign_in", subject="runner@example.com")


async def test_workouts_sync(client):
    [result] = await push_mutations(client, build_mutation())

    assert result["status"] == "stored"


async def test_access_token_is_refreshed(anonymous_client, db_session, user, settings):
    tokens = await issue_tokens(db_session, user, settings)
    await db_session.flush()

    response = await anonymous_client.post(
        "/auth/refresh", json={"refreshToken": tokens.refresh_token}
    )

    assert response.status_code == 200


async def test_rate_limited_endpoint_stays_available(anonymous_client):
    response = await anonymous_client.get("/maps/tiles/light/0/0/0")

    assert response.status_code == 200


async def test_limits_are_counted_in_the_process(app):
    await count_action(app.state.rate_limiter)

    with pytest.raises(RateLimitedError):
        await count_action(app.state.rate_limiter)


async def test_limits_are_shared_again_after_the_outage(app, settings, redis_proxy, monkeypatch):
    monkeypatch.setattr(rate_limit, "REDIS_RETRY_INTERVAL_S", 0)
    await count_action(app.state.rate_limiter)
    redis_proxy.end_outage()

    await count_action(app.state.rate_limiter)

    with pytest.raises(RateLimitedError):
        await count_action(rate_limit.RateLimiter(settings))


async def test_mail_waits_in_the_outbox(anonymous_client, db_session, user):
    response = await anonymous_client.post("/account/reset-code", json={"email": user.email})

    assert response.is_success
    assert list(await db_session.scalars(select(OutboxMail.recipient))) == [user.email]


async def test_readiness_is_degraded(anonymous_client):
    response = await anonymous_client.get("/health/ready")

    assert response.status_code == 200
    assert response.json() == {"status": "degraded"}


async def test_readiness_recovers_after_the_outage(anonymous_client, redis_proxy):
    await anonymous_client.get("/health/ready")
    redis_proxy.end_outage()

    response = await anonymous_client.get("/health/ready")

    assert response.json() == {"status": "ok"}
