from uuid import uuid4

from tests.factories import START_AT, create_user
from waypace.visibility.models import Follow


async def create_follow(db_session, follower, followee):
    db_session.add(Follow(follower_id=follower.id, followee_id=followee.id, created_at=START_AT))
    await db_session.flush()


async def create_followee(db_session, follower, **overrides):
    followee = await create_user(db_session, **overrides)
    await create_follow(db_session, follower, followee)
    return followee


async def get_json(client, url, **params):
    return (await client.get(url, params=params)).raise_for_status().json()


async def list_values(client, url, field_name, **params):
    """One field of each item on a page."""
    return [item[field_name] for item in (await get_json(client, url, **params))["items"]]


async def list_all_values(client, url, field_name, **params):
    """One field of each item on all pages."""
    page = await get_json(client, url, **params)
    values = [item[field_name] for item in page["items"]]
    if page["nextCursor"] is None:
        return values
    next_params = params | {"cursor": page["nextCursor"]}
    return values + await list_all_values(client, url, field_name, **next_params)


async def post_comment(client, workout, text="Nice run", comment_id=None):
    """Return the comment's id."""
    body = {"id": comment_id or str(uuid4()), "text": text}
    (await client.post(f"/shared-workouts/{workout.id}/comments", json=body)).raise_for_status()
    return body["id"]


async def list_comment_texts(client, workout):
    return await list_all_values(client, f"/shared-workouts/{workout.id}/comments", "text")
