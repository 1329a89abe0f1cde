"""These tests use a connection pool and commit their rows, as production does."""

import pytest

from tests.support.committed_data import open_committed_session
from tests.support.tcp_proxy import start_tcp_proxy
from waypace.kit.database import create_database_engine, create_session_factory


@pytest.fixture
async def db_session(engine):
    async with open_committed_session(engine) as db_session:
        yield db_session


@pytest.fixture
async def database_proxy(database_url):
    async with start_tcp_proxy(database_url, default_port=5432) as proxy:
        yield proxy


@pytest.fixture(autouse=True)
async def redis_proxy(settings):
    """Autouse, so that `settings` names the proxy before the app's fixtures read it."""
    async with start_tcp_proxy(settings.redis_url, default_port=6379) as proxy:
        settings.redis_url = proxy.url
        yield proxy


@pytest.fixture
async def session_factory(database_proxy):
    engine = create_database_engine(database_proxy.url)
    yield create_session_factory(engine)
    await engine.dispose()
