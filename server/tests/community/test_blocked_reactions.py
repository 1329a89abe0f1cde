"""A block between a workout's owner and someone who reacted to it, in either direction."""

from uuid import uuid4

import pytest

from tests.community.factories import get_json, list_comment_texts, list_values, post_comment
from tests.factories import create_user
from tests.routes.factories import post_route
from waypace.visibility.models import Block


@pytest.fixture
async def author(db_session):
    return await create_user(db_session)


@pytest.fixture(params=["owner_blocks", "author_blocks"])
async def comment_id(request, db_session, create_client, user, author, workout):
    author_client = create_client(author)
    await author_client.put(f"/shared-workouts/{workout.id}/like")
    comment_id = await post_comment(author_client, workout)
    blocker, blocked = (user, author) if request.param == "owner_blocks" else (author, user)
    db_session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
    await db_session.flush()
    return comment_id


async def post_report(client, content_kind, content_id, **wire_fields):
    body = {"id": str(uuid4()), "contentKind": content_kind, "contentId": str(content_id)}
    return await client.post("/reports", json=body | {"reason": "spam"} | wire_fields)


@pytest.mark.usefixtures("comment_id")
async def test_a_third_person_sees_neither_the_comment_nor_the_like(other_client, workout):
    url = f"/shared-workouts/{workout.id}"

    shared_workout = await get_json(other_client, url)

    assert (shared_workout["commentCount"], shared_workout["likeCount"]) == (0, 0)
    assert await list_comment_texts(other_client, workout) == []
    assert await list_values(other_client, f"{url}/likes", "id") == []


async def test_the_owner_can_report_the_comment(client, comment_id):
    assert (await post_report(client, "comment", comment_id)).status_code == 204


@pytest.mark.usefixtures("comment_id")
async def test_the_owner_can_report_the_author(client, author):
    assert (await post_report(client, "person", author.id)).status_code == 204


async def test_a_private_route_can_be_reported_through_its_link_only(client, other_client):
    route_id = (await post_route(client))["id"]
    share_url = (await client.put(f"/routes/{route_id}/link")).json()["ownerDetails"]["shareUrl"]

    responses = [
        await post_report(other_client, "route", route_id),
        await post_report(other_client, "route", route_id, shareToken=share_url.split("/")[-1]),
    ]

    assert [response.status_code for response in responses] == [404, 204]
