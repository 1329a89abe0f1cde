from uuid import uuid4

import pytest

from tests.routes.factories import (
    build_polyline,
    build_route_body,
    create_route,
    list_route_names,
    post_route,
)
from waypace.routes import service


async def test_a_new_route_is_private(client):
    assert (await post_route(client))["privacy"] == "private"


async def test_a_route_outside_the_map_has_a_distance_and_no_elevation(client):
    route = await post_route(client, polyline=build_polyline((0, 0), (1500, 0)))

    assert round(route["distanceM"]) == 1500
    assert route["elevGainM"] is None


async def test_a_retry_creates_one_route_with_the_latest_name(client):
    route_id = str(uuid4())
    await post_route(client, id=route_id, name="First try")

    await post_route(client, id=route_id, name="Second try")

    assert await list_route_names(client, "/routes/mine") == ["Second try"]


async def test_the_id_of_another_users_route_is_refused(client, other_user, db_session):
    route = await create_route(db_session, other_user, privacy="private")

    response = await client.post("/routes", json=build_route_body(id=str(route.id)))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("encoded_polyline", "expected_code"),
    [
        ("_", "invalid_request"),
        ("~~~~~~~??", "invalid_request"),
        (build_polyline((0, 0)), "route_too_short"),
        (build_polyline((0, 0), (1_100_000, 0)), "route_too_long"),
    ],
)
async def test_an_unusable_polyline_is_refused(client, encoded_polyline, expected_code):
    response = await client.post("/routes", json=build_route_body(polyline=encoded_polyline))

    assert response.status_code == 422
    assert response.json()["code"] == expected_code


async def test_the_route_count_is_limited(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_ROUTE_COUNT", 1)
    await post_route(client)

    response = await client.post("/routes", json=build_route_body())

    assert response.json()["code"] == "route_limit_reached"


async def test_renaming_keeps_the_privacy(client, db_session, user):
    route = await create_route(db_session, user, privacy="friends")

    body = (await client.patch(f"/routes/{route.id}", json={"name": " Hills "})).json()

    assert body["name"] == "Hills"
    assert body["privacy"] == "friends"


async def test_deleting_removes_the_route(client, db_session, user):
    route = await create_route(db_session, user)

    await client.delete(f"/routes/{route.id}")

    assert await list_route_names(client, "/routes/mine") == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("PUT", "/link"), ("DELETE", "/link")]
)
async def test_only_the_owner_changes_a_route(client, other_user, db_session, method, suffix):
    route = await create_route(db_session, other_user)

    response = await client.request(method, f"/routes/{route.id}{suffix}", json={})

    assert response.status_code == 404
