import re

import pytest

from tests.factories import START_AT, create_user
from tests.routes.factories import create_route, list_route_names


@pytest.fixture
async def linked_route(db_session, user):
    return await create_route(db_session, user, privacy="private", share_token="token")


async def create_link(client, route):
    return (await client.put(f"/routes/{route.id}/link")).json()["ownerDetails"]["shareUrl"]


async def test_a_link_holds_a_token_of_128_bits(client, db_session, user):
    share_url = await create_link(client, await create_route(db_session, user))

    assert re.fullmatch(r"http://localhost:8000/r/[\w-]{22}", share_url)


async def test_sharing_again_keeps_the_link(client, linked_route):
    assert await create_link(client, linked_route) == "http://localhost:8000/r/token"


async def test_a_recipient_sees_the_route_without_owner_details(other_client, linked_route):
    body = (await other_client.get("/shared-routes/token")).json()

    assert body["name"] == "Riverside"
    assert body["ownerDetails"] is None


async def test_a_recipient_can_save_the_route(other_client, linked_route):
    await other_client.post("/shared-routes/token/save")

    assert await list_route_names(other_client, "/routes/saved") == ["Riverside"]


async def test_a_new_link_does_not_restore_revoked_access(client, other_client, linked_route):
    await other_client.post("/shared-routes/token/save")

    await client.delete(f"/routes/{linked_route.id}/link")
    await create_link(client, linked_route)

    assert await list_route_names(other_client, "/routes/saved") == []


async def test_making_a_route_private_revokes_its_link(client, anonymous_client, db_session, user):
    route = await create_route(db_session, user, privacy="public", share_token="token")

    await client.patch(f"/routes/{route.id}", json={"privacy": "private"})

    assert "no longer shared" in (await anonymous_client.get("/r/token")).text


async def test_the_page_shows_the_name_as_text(anonymous_client, db_session, user):
    await create_route(db_session, user, name="<b>Hills</b>", share_token="token")

    assert "<h1>&lt;b&gt;Hills&lt;/b&gt;</h1>" in (await anonymous_client.get("/r/token")).text


async def test_the_page_uses_the_owners_units(anonymous_client, db_session):
    owner = await create_user(db_session, units="imperial")
    await create_route(
        db_session, owner, share_token="token", elev_gain_m=30, elevation_profile_m=[0, 30]
    )

    html = (await anonymous_client.get("/r/token")).text

    assert re.findall(r"([\d.]+)\s+<small>(\w+)", html) == [("0.62", "mi"), ("98", "ft")]


async def test_account_deletion_revokes_the_link_at_once(anonymous_client, db_session):
    owner = await create_user(db_session, deleted_at=START_AT)
    await create_route(db_session, owner, share_token="token")

    assert (await anonymous_client.get("/r/token")).status_code == 404
