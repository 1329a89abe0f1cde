from datetime import timedelta

import time_machine

from dev.smtp import start_smtp_server
from tests.account.api_requests import send_support_message


async def test_mail_is_sent_once(client, deliver_mails):
    await send_support_message(client)
    await deliver_mails()

    mails = await deliver_mails()

    assert len(mails) == 1


async def test_mail_is_retried_after_an_smtp_outage(client, settings, smtp_server, deliver_mails):
    smtp_server.close()
    await send_support_message(client)
    assert await deliver_mails() == []

    async with await start_smtp_server(settings.smtp_port, settings.mailbox_directory):
        with time_machine.travel(timedelta(minutes=1)):
            mails = await deliver_mails()

    assert len(mails) == 1


async def test_unsendable_mail_does_not_block_the_next(client, settings, deliver_mails):
    settings.support_email = "invalid\naddress"
    await send_support_message(client)
    settings.support_email = "help@example.com"
    await send_support_message(client)

    mails = await deliver_mails()

    assert [mail["recipients"] for mail in mails] == [["help@example.com"]]
