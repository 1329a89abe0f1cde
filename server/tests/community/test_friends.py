import pytest

from tests.community.factories import get_json, list_values, post_comment
from tests.factories import create_user, create_workout, push_mutations
from tests.sync.mutations import build_edit


@pytest.fixture
async def invite_token(client):
    return (await client.put("/me/friend-link")).json()["url"].rpartition("/")[2]


async def test_a_friend_link_leads_to_its_owner(invite_token, other_client, user):
    assert (await get_json(other_client, f"/friend-links/{invite_token}"))["id"] == str(user.id)


async def test_a_friend_links_page_needs_no_account(invite_token, anonymous_client, user):
    assert user.display_name in (await anonymous_client.get(f"/i/{invite_token}")).text


async def test_a_revoked_friend_link_shows_nobody(invite_token, client, anonymous_client):
    await client.delete("/me/friend-link")

    assert (await anonymous_client.get(f"/i/{invite_token}")).status_code == 404


async def test_a_profile_totals_only_what_the_viewer_may_see(other_client, db_session, user):
    for privacy in ("public", "friends", "private"):
        await create_workout(db_session, user, privacy=privacy)

    profile = await get_json(other_client, f"/people/{user.id}")

    assert profile["distanceM"] == 5_000
    assert profile["movingS"] == 1_800


@pytest.fixture
async def answered_workout(client, other_client, create_client, db_session, user):
    workout = await create_workout(db_session, user, privacy="public")
    await post_comment(other_client, workout)
    await post_comment(create_client(await create_user(db_session)), workout, "Agreed")
    return workout


async def test_a_reply_notifies_an_earlier_commenter(answered_workout, other_client):
    assert await list_values(other_client, "/notifications", "commentText") == ["Agreed"]


async def test_a_reply_is_withdrawn_with_its_workout(answered_workout, client, other_client):
    await push_mutations(client, build_edit(answered_workout.id, privacy="private"))

    assert await list_values(other_client, "/notifications", "commentText") == []
