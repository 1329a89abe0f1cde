import pytest

from tests.account.api_requests import EMAIL, PASSWORD, delete_account, get_field_error, sign_in
from tests.factories import create_user
from tests.support.committed_data import open_committed_session
from waypace.account.tasks import purge_deleted_accounts


async def test_wrong_password_deletes_nothing(client):
    response = await delete_account(client, "wrong")

    assert get_field_error(response) == {
        "status": 422,
        "field": "currentPassword",
        "code": "wrong_password",
    }
    assert (await client.get("/me")).status_code == 200


async def test_access_ends_before_the_purge(client, anonymous_client, tokens):
    await delete_account(client)

    assert (await client.get("/me")).status_code == 401
    assert (await anonymous_client.post("/auth/refresh", json=tokens)).status_code == 401
    assert (await sign_in(anonymous_client)).status_code == 401


async def test_address_can_register_again_before_the_purge(client, anonymous_client):
    await delete_account(client)

    response = await anonymous_client.post(
        "/auth/register", json={"email": EMAIL, "password": PASSWORD}
    )

    assert response.status_code == 201


async def test_confirmation_goes_to_the_former_address(client, deliver_mails):
    await delete_account(client)

    [mail] = await deliver_mails()

    assert mail["recipients"] == ["ada@example.com"]


async def test_another_phone_learns_of_the_deletion_after_the_purge(client, tokens, job_context):
    await delete_account(client)
    await purge_deleted_accounts(job_context)

    response = await client.post("/auth/refresh", json=tokens)

    assert response.json()["code"] == "account_deleted"


@pytest.mark.parametrize("path", ["/privacy", "/delete-account"])
async def test_a_public_page_names_the_operator(anonymous_client, settings, path):
    settings.operator_name, settings.support_email = "Run & Co", "help@example.com"

    response = await anonymous_client.get(path)

    assert "Run &amp; Co" in response.text
    assert 'href="mailto:help@example.com"' in response.text


async def test_the_operator_command_names_an_unknown_address(run_command):
    result = await run_command("delete-account", "nobody@example.com")

    assert "no account has the address" in result.output


@pytest.mark.parametrize(
    ("email_status", "is_deleted"), [("confirmed", True), ("unconfirmed", False)]
)
async def test_the_operator_deletes_by_confirmed_address(
    engine, run_command, email_status, is_deleted
):
    async with open_committed_session(engine) as db_session:
        user = await create_user(db_session, email_status=email_status)

        await run_command("delete-account", user.email)

        await db_session.refresh(user)
        assert (user.deleted_at is not None) == is_deleted
