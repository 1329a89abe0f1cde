"""Confirming, changing and claiming an address."""

import pytest

from tests.account.api_requests import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    get_field_error,
    read_code,
    request_reset_code,
    sign_in,
)

TYPO = "bea@example.com"


def sign_in_client(create_client, response):
    client = create_client()
    client.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"
    return client


async def register(client, email=TYPO):
    return await client.post("/auth/register", json={"email": email, "password": PASSWORD})


@pytest.fixture
async def new_client(create_client):
    return sign_in_client(create_client, await register(create_client()))


@pytest.fixture
def confirm_email(deliver_mails):
    async def send_latest_code(client, email):
        mail = [mail for mail in await deliver_mails() if mail["recipients"] == [email]][-1]
        body = {"email": email, "code": read_code(mail)}
        return await client.post("/account/email-confirmation", json=body)

    return send_latest_code


async def change_email(client, email, password=PASSWORD):
    body = {"email": email, "currentPassword": password}
    return await client.post("/account/email-change", json=body)


async def get_email_state(client):
    user = (await client.get("/me")).json()
    return user["email"], user["emailStatus"]


async def test_a_new_account_works_unconfirmed(new_client):
    assert await get_email_state(new_client) == (TYPO, "unconfirmed")


async def test_the_sign_up_code_confirms_also_on_a_retry(new_client, confirm_email):
    responses = [await confirm_email(new_client, TYPO) for _ in range(2)]

    assert [response.json()["emailStatus"] for response in responses] == ["confirmed"] * 2


async def test_a_code_confirms_only_the_address_that_got_it(new_client, deliver_mails):
    body = {"email": "other@example.com", "code": read_code((await deliver_mails())[0])}

    response = await new_client.post("/account/email-confirmation", json=body)

    assert get_field_error(response)["field"] == "code"


async def test_a_code_for_another_address_needs_the_password(new_client):
    body = {"email": "other@example.com"}

    assert (await new_client.post("/account/confirmation-code", json=body)).status_code == 409
    assert (await change_email(new_client, body["email"], "wrong")).status_code == 422


async def test_an_unconfirmed_address_gets_no_reset_code(new_client, deliver_mails):
    await request_reset_code(new_client, TYPO)

    assert "Your code" not in (await deliver_mails())[-1]["body"]


async def test_the_confirmation_code_resets_no_password(new_client, deliver_mails):
    code = read_code((await deliver_mails())[0])

    body = {"email": TYPO, "code": code, "newPassword": NEW_PASSWORD}

    assert (await new_client.post("/account/password-reset", json=body)).status_code == 422


async def test_the_address_changes_only_with_the_code(client, anonymous_client, confirm_email):
    await change_email(client, "new@example.com")
    assert await get_email_state(client) == (EMAIL, "confirmed")

    await confirm_email(client, "new@example.com")

    assert await get_email_state(client) == ("new@example.com", "confirmed")
    assert (await sign_in(anonymous_client)).status_code == 401


async def test_a_change_tells_the_old_address(client, confirm_email, deliver_mails):
    await change_email(client, "new@example.com")

    await confirm_email(client, "new@example.com")

    assert (await deliver_mails())[-1]["recipients"] == [EMAIL]


async def test_a_correction_tells_the_stranger_nothing(new_client, confirm_email, deliver_mails):
    await change_email(new_client, "new@example.com")

    await confirm_email(new_client, "new@example.com")

    assert [mail["recipients"] for mail in await deliver_mails()] == [[TYPO], ["new@example.com"]]


@pytest.mark.usefixtures("user")
async def test_a_confirmed_address_cannot_be_taken(new_client):
    assert get_field_error(await change_email(new_client, EMAIL))["code"] == "email_taken"


async def test_the_real_owner_claims_an_address_into_a_new_account(
    new_client, anonymous_client, create_client, deliver_mails
):
    assert (await register(anonymous_client)).json()["code"] == "email_claimable"
    await anonymous_client.post("/account/claim-code", json={"email": TYPO})
    code = read_code((await deliver_mails())[-1])

    body = {"email": TYPO, "code": code, "newPassword": NEW_PASSWORD}
    response = await anonymous_client.post("/account/claim", json=body)

    assert await get_email_state(sign_in_client(create_client, response)) == (TYPO, "confirmed")
    assert (await get_email_state(new_client))[1] == "claimed"


@pytest.mark.usefixtures("user")
async def test_a_confirmed_address_gets_no_claim_code(anonymous_client, deliver_mails):
    await anonymous_client.post("/account/claim-code", json={"email": EMAIL})

    assert await deliver_mails() == []


async def test_an_encoded_word_cannot_register(anonymous_client):
    response = await register(anonymous_client, "=?utf-8?q?x=40example.org=2C?=@example.com")

    assert get_field_error(response)["field"] == "email"


async def test_an_international_domain_is_sent_as_punycode(anonymous_client, deliver_mails):
    await register(anonymous_client, "ada@müller.example.com")

    assert (await deliver_mails())[0]["recipients"] == ["ada@xn--mller-kva.example.com"]
