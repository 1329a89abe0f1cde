from datetime import UTC, datetime

import pytest

from tests.factories import create_user
from waypace.auth.passwords import hash_password


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password("contract test password")


@pytest.fixture
async def user(db_session, password_hash):
    """A premium user, so that requests reach every handler."""
    premium_until = datetime(2100, 1, 1, tzinfo=UTC)
    return await create_user(db_session, password_hash=password_hash, premium_until=premium_until)
