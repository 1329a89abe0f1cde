"""These tests send parallel requests, so they use a connection pool and commit their rows."""

import pytest

from tests.support.committed_data import open_committed_session
from waypace.kit.database import create_database_engine, create_session_factory


@pytest.fixture
async def db_session(engine):
    async with open_committed_session(engine) as db_session:
        yield db_session


@pytest.fixture
async def app_engine(database_url):
    engine = create_database_engine(database_url, pool_size=5)
    yield engine
    await engine.dispose()


@pytest.fixture
def session_factory(app_engine):
    return create_session_factory(app_engine)
