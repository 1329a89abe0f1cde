import pytest

from tests.factories import create_workout


@pytest.fixture
async def workout(db_session, user):
    return await create_workout(db_session, user, privacy="public")
