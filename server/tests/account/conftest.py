import json

import pytest

from dev.smtp import start_smtp_server
from tests.account.api_requests import EMAIL, PASSWORD, sign_in
from tests.factories import create_user
from waypace.auth.passwords import hash_password
from waypace.mail.tasks import send_queued_mail


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password(PASSWORD)


@pytest.fixture
async def user(db_session, password_hash):
    return await create_user(db_session, email=EMAIL, password_hash=password_hash)


@pytest.fixture
async def tokens(anonymous_client, user):
    return (await sign_in(anonymous_client)).json()


@pytest.fixture
async def smtp_server(settings, tmp_path):
    settings.mailbox_directory = tmp_path / "mail"
    server = await start_smtp_server(0, settings.mailbox_directory)
    settings.smtp_host, settings.smtp_port = server.sockets[0].getsockname()
    yield server
    server.close()


@pytest.fixture
def deliver_mails(smtp_server, job_context, settings):
    """Return a function that runs the mail job and returns every mail received so far."""

    async def run_mail_job():
        await send_queued_mail(job_context)
        paths = sorted(settings.mailbox_directory.glob("*.json"))
        return [json.loads(path.read_text()) for path in paths]

    return run_mail_job
