import pytest

from tests.account.api_requests import EMAIL, PASSWORD, sign_in
from tests.factories import create_user
from waypace.auth.passwords import hash_password


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password(PASSWORD)


@pytest.fixture
async def user(db_session, password_hash):
    return await create_user(db_session, email=EMAIL, password_hash=password_hash)


@pytest.fixture
async def tokens(anonymous_client, user):
    return (await sign_in(anonymous_client)).json()
