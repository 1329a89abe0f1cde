import pytest

from tests.factories import START_AT
from tests.routes.factories import create_route, list_route_names


@pytest.fixture
async def saved_route(client, db_session, other_user):
    route = await create_route(db_session, other_user, name="Two bridges")
    await client.post(f"/routes/{route.id}/save")
    return route


async def test_saving_twice_lists_the_route_once(client, saved_route):
    await client.post(f"/routes/{saved_route.id}/save")

    assert await list_route_names(client, "/routes/saved") == ["Two bridges"]


async def test_unsaving_removes_the_route(client, saved_route):
    await client.delete(f"/routes/{saved_route.id}/save")

    assert await list_route_names(client, "/routes/saved") == []


async def test_a_route_made_private_leaves_the_list(client, other_client, saved_route):
    await other_client.patch(f"/routes/{saved_route.id}", json={"privacy": "private"})

    assert await list_route_names(client, "/routes/saved") == []


async def test_a_deleted_accounts_route_leaves_the_list(
    client, db_session, other_user, saved_route
):
    other_user.deleted_at = START_AT
    await db_session.flush()

    assert await list_route_names(client, "/routes/saved") == []


@pytest.mark.parametrize("privacy", ["private", "friends"])
@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/save")])
async def test_a_stranger_gets_404(client, db_session, other_user, privacy, method, suffix):
    route = await create_route(db_session, other_user, privacy=privacy, share_token="token")

    response = await client.request(method, f"/routes/{route.id}{suffix}")

    assert response.status_code == 404
