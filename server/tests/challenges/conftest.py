import pytest

from tests.challenges.factories import create_challenge


@pytest.fixture
async def challenge(client):
    return await create_challenge(client)


@pytest.fixture
async def shared_challenge(challenge, other_client):
    """Created by `user`, and joined by `other_user`."""
    await challenge.join(other_client)
    return challenge
