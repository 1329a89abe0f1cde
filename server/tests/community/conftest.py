import pytest

from tests.factories import create_user, create_workout


@pytest.fixture
async def other_user(db_session):
    return await create_user(db_session, display_name="Jonas Okafor")


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)


@pytest.fixture
async def workout(db_session, user):
    return await create_workout(db_session, user, privacy="public")
