from datetime import timedelta

import pytest
import time_machine

CREDENTIALS = {"email": "ada@example.com", "password": "correct horse"}


@pytest.fixture
async def tokens(anonymous_client):
    response = await anonymous_client.post("/auth/register", json=CREDENTIALS)
    return response.json()


async def get_me(client, tokens):
    return await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


async def test_registration_returns_a_working_access_token(anonymous_client, tokens):
    response = await get_me(anonymous_client, tokens)

    assert response.json()["email"] == "ada@example.com"


async def test_email_cannot_be_registered_twice(anonymous_client, tokens):
    response = await anonymous_client.post("/auth/register", json=CREDENTIALS)

    assert response.json()["fieldErrors"][0]["code"] == "email_taken"


async def test_sign_in_ignores_email_case_and_surrounding_spaces(anonymous_client, tokens):
    body = CREDENTIALS | {"email": " Ada@Example.COM "}

    response = await anonymous_client.post("/auth/session", json=body)

    assert response.status_code == 200


@pytest.mark.parametrize("override", [{"password": "wrong"}, {"email": "unknown@example.com"}])
async def test_sign_in_rejects_wrong_credentials(anonymous_client, tokens, override):
    response = await anonymous_client.post("/auth/session", json=CREDENTIALS | override)

    assert response.status_code == 401
    assert response.json()["code"] == "invalid_credentials"


async def test_eleventh_sign_in_attempt_is_rate_limited(anonymous_client):
    for _ in range(10):
        await anonymous_client.post("/auth/session", json=CREDENTIALS)

    response = await anonymous_client.post("/auth/session", json=CREDENTIALS)

    assert response.status_code == 429


async def test_registration_is_rate_limited_by_address(anonymous_client, settings):
    settings.address_rate_limit = "1/minute"
    await anonymous_client.post("/auth/register", json=CREDENTIALS)

    response = await anonymous_client.post("/auth/register", json=CREDENTIALS)

    assert response.status_code == 429


async def test_validation_error_does_not_echo_the_password(anonymous_client):
    body = CREDENTIALS | {"password": "hunter2"}

    response = await anonymous_client.post("/auth/register", json=body)

    assert response.status_code == 422
    assert "hunter2" not in response.text


async def test_access_token_expires_after_15_minutes(anonymous_client, tokens):
    with time_machine.travel(timedelta(minutes=16)):
        response = await get_me(anonymous_client, tokens)

    assert response.status_code == 401


async def test_refresh_token_yields_a_new_access_token(anonymous_client, tokens):
    with time_machine.travel(timedelta(days=30)):
        refresh_response = await anonymous_client.post("/auth/refresh", json=tokens)
        response = await get_me(anonymous_client, refresh_response.json())

    assert response.status_code == 200


async def test_sign_out_revokes_the_refresh_token(anonymous_client, tokens):
    await anonymous_client.post("/auth/sign-out", json=tokens)

    response = await anonymous_client.post("/auth/refresh", json=tokens)

    assert response.status_code == 401
