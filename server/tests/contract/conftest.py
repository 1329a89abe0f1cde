import pytest

from tests.factories import PREMIUM_UNTIL, create_user
from waypace.auth.passwords import hash_password


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password("contract test password")


@pytest.fixture
async def user(db_session, password_hash):
    """A premium user, so that requests reach every handler."""
    return await create_user(db_session, password_hash=password_hash, premium_until=PREMIUM_UNTIL)
