import asyncio
import json
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy.ext.asyncio import async_sessionmaker
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.redis_keys import create_temporary_key_prefix
from dev.settings import DevSettings
from dev.smtp import start_smtp_server
from tests.factories import create_user
from waypace import cli
from waypace.auth.tokens import create_access_token
from waypace.kit.database import create_database_engine
from waypace.kit.jobs.job import JobContext
from waypace.kit.rate_limit import RateLimiter
from waypace.mail.tasks import send_queued_mail
from waypace.main import create_app
from waypace.migrations.runner import migrate_database


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def redis_key_prefix():
    with create_temporary_key_prefix() as key_prefix:
        yield key_prefix


@pytest.fixture
def settings(database_url, redis_key_prefix, tmp_path):
    return DevSettings(
        database_url=database_url,
        redis_key_prefix=f"{redis_key_prefix}:{uuid4().hex}",
        public_url="http://localhost:8000",
        upload_directory=tmp_path / "uploads",
        map_data_directory=tmp_path / "maps",
    )


@pytest.fixture
async def session_factory(engine):
    """Sessions share one outer transaction, which is rolled back after the test."""
    async with engine.connect() as connection, connection.begin() as transaction:
        yield async_sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        await transaction.rollback()


@pytest.fixture
async def db_session(session_factory):
    async with session_factory() as db_session:
        yield db_session


@pytest.fixture(scope="session")
def shared_app(database_url, redis_key_prefix):
    return create_app(DevSettings(database_url=database_url, redis_key_prefix=redis_key_prefix))


@pytest.fixture
def app(shared_app, settings, session_factory):
    """The routes are built once per test run; the state is new for each test."""
    shared_app.state.settings = settings
    shared_app.state.session_factory = session_factory
    shared_app.state.rate_limiter = RateLimiter(settings)
    shared_app.state.purchase_verifier = FakePurchaseVerifier()
    return shared_app


@pytest.fixture
def create_client(app, settings):
    """Return a function that builds an HTTP client, signed in as `user` if one is given."""

    def build_client(user=None):
        headers = {"Authorization": f"Bearer {create_access_token(user, settings)}"} if user else {}
        return AsyncClient(transport=ASGITransport(app), base_url="http://test", headers=headers)

    return build_client


@pytest.fixture
def job_context(settings, session_factory):
    return JobContext(settings, session_factory)


@pytest.fixture
async def user(db_session):
    return await create_user(db_session)


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
async def other_user(db_session):
    return await create_user(db_session, display_name="Jonas Okafor")


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def run_command(database_url):
    """Return a function that runs `waypace` in a thread, where it can start its own event loop."""
    runner = CliRunner(env={"DATABASE_URL": database_url})
    return lambda *arguments: asyncio.to_thread(runner.invoke, cli.app, list(map(str, arguments)))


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
