"""A guesser is slowed, and the owner is not stopped. The clients call the app in process."""

import pytest
from httpx import ASGITransport, AsyncClient

from tests.account.api_requests import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    read_code,
    request_reset_code,
    sign_in,
)

pytestmark = pytest.mark.usefixtures("user")


def create_client_at(app, address):
    return AsyncClient(transport=ASGITransport(app, client=(address, 1)), base_url="http://test")


@pytest.fixture
def guesser(app):
    return create_client_at(app, "192.0.2.1")


@pytest.fixture
async def code(anonymous_client, deliver_mails):
    await request_reset_code(anonymous_client)
    return read_code((await deliver_mails())[-1])


async def reset_password(client, code):
    body = {"email": EMAIL, "code": code, "newPassword": NEW_PASSWORD}
    return (await client.post("/account/password-reset", json=body)).status_code


async def test_wrong_passwords_stop_only_the_guesser(guesser, anonymous_client):
    for _ in range(10):
        await sign_in(guesser, "wrong")

    assert (await sign_in(guesser)).status_code == 429
    assert (await sign_in(anonymous_client)).status_code == 200


async def test_a_known_phone_signs_in_on_the_guessers_network(anonymous_client, tokens):
    for _ in range(10):
        await sign_in(anonymous_client, "wrong")
    body = {"email": EMAIL, "password": PASSWORD}

    responses = [
        await anonymous_client.post("/auth/session", json=body | {"deviceToken": device_token})
        for device_token in ("forged.token", tokens["deviceToken"])
    ]

    assert [response.status_code for response in responses] == [429, 200]


async def test_wrong_codes_stop_everyone_but_the_requester(app, guesser, anonymous_client, code):
    for _ in range(5):
        await reset_password(guesser, "wrong")

    assert await reset_password(create_client_at(app, "192.0.2.2"), code) == 422
    assert await reset_password(anonymous_client, code) == 200


async def test_a_code_works_from_another_network(app, code):
    assert await reset_password(create_client_at(app, "192.0.2.2"), code) == 200


async def test_anothers_request_does_not_replace_the_code(guesser, anonymous_client, code):
    await request_reset_code(guesser)

    assert await reset_password(anonymous_client, code) == 200


async def test_after_ten_requests_the_owner_gets_a_longer_code(
    app, anonymous_client, deliver_mails
):
    for index in range(10):
        await request_reset_code(create_client_at(app, f"192.0.2.{index}"))

    await request_reset_code(anonymous_client)

    code = read_code((await deliver_mails())[-1])
    assert len(code) == 12
    assert await reset_password(anonymous_client, code) == 200


async def test_an_ipv6_network_counts_as_one_requester(app):
    clients = [create_client_at(app, f"2001:db8::{index}") for index in range(1, 5)]

    responses = [await request_reset_code(client) for client in clients]

    assert responses[-1].status_code == 429
