from uuid import uuid4

import pytest

from tests.account.api_requests import delete_account, send_support_message
from tests.factories import create_user
from waypace.account.tasks import purge_deleted_accounts


async def test_mail_goes_to_the_support_address(client, settings, deliver_mails):
    settings.support_email = "help@example.com"

    await send_support_message(client)

    [mail] = await deliver_mails()
    assert mail["recipients"] == ["help@example.com"]


async def test_operator_can_reply_to_the_user(client, deliver_mails):
    await send_support_message(client)

    [mail] = await deliver_mails()
    assert mail["headers"]["Reply-To"] == "ada@example.com"


async def test_mail_has_the_app_version_device_and_message(client, deliver_mails):
    await send_support_message(client, message="Töölö <b>run</b>\n.\nis missing")

    [mail] = await deliver_mails()

    assert mail["body"].endswith(
        "App version: 1.2.0\nDevice: Pixel 9, Android 16\n\nTöölö <b>run</b>\n.\nis missing\n"
    )


@pytest.mark.parametrize(
    ("display_name", "expected_text"),
    [
        ("Åsa\r\nBcc: eve@example.com", "Åsa Bcc: eve@example.com"),
        ("=?utf-8?q?=0ABcc:_eve?=", "= ?utf-8?q?=0ABcc:_eve?="),
    ],
)
async def test_name_stays_text_in_the_subject(
    create_client, db_session, deliver_mails, display_name, expected_text
):
    client = create_client(await create_user(db_session, display_name=display_name))

    await send_support_message(client)

    [mail] = await deliver_mails()
    assert mail["headers"]["Subject"] == f"Waypace support (sync): {expected_text}"


@pytest.mark.parametrize("message", ["  ", "x" * 4001, "a\x00b"], ids=["blank", "long", "null"])
async def test_invalid_message_is_refused(client, message):
    response = await send_support_message(client, message=message)

    assert response.status_code == 422


async def test_fourth_message_is_rate_limited(client):
    responses = [await send_support_message(client) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


async def test_a_retry_sends_one_mail(client, deliver_mails):
    message_id = str(uuid4())

    responses = [await send_support_message(client, id=message_id) for _ in range(4)]

    assert {response.status_code for response in responses} == {204}
    assert len(await deliver_mails()) == 1


async def test_a_message_outlasts_the_account(client, job_context, deliver_mails):
    await send_support_message(client)
    await delete_account(client)

    await purge_deleted_accounts(job_context)

    assert ["support@localhost"] in [mail["recipients"] for mail in await deliver_mails()]


@pytest.mark.parametrize(
    ("email", "expected_header"),
    [
        ("=?utf-8?q?x=40example.org=2C?=@example.com", None),
        ("ada@straße.example.com", "ada@xn--strae-oqa.example.com"),
    ],
)
async def test_reply_to_is_the_address_or_absent(
    create_client, db_session, deliver_mails, email, expected_header
):
    await send_support_message(create_client(await create_user(db_session, email=email)))

    [mail] = await deliver_mails()
    assert mail["headers"].get("Reply-To") == expected_header
