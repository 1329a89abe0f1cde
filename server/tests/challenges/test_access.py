from uuid import uuid4

import pytest

from tests.challenges.factories import build_rules, create_challenge
from tests.community.factories import create_follow, get_json, list_values
from tests.factories import create_user, create_workout


@pytest.fixture
async def invited_challenge(challenge, client, db_session, user, other_user):
    await create_follow(db_session, other_user, user)
    (await client.put(f"{challenge.url}/members/{other_user.id}")).raise_for_status()
    return challenge


async def test_a_member_sees_the_total_of_a_private_workout_and_nothing_else(
    shared_challenge, client, db_session, other_user
):
    await create_workout(db_session, other_user, privacy="private")

    leader, _ = await shared_challenge.list_standings(client)

    assert leader["total"] == 5_000
    assert leader.keys() == {"id", "displayName", "photoId", "total", "rank"}


@pytest.mark.parametrize("path", ["", "/standings", "/comments"])
async def test_a_stranger_finds_nothing(challenge, other_client, path):
    assert (await other_client.get(challenge.url + path)).status_code == 404


@pytest.mark.parametrize("path", ["/standings", "/comments"])
async def test_an_invitation_shows_no_members(invited_challenge, other_client, path):
    assert (await other_client.get(invited_challenge.url + path)).status_code == 404


async def test_a_link_shows_no_total(challenge, other_client):
    linked = await get_json(other_client, f"/challenge-links/{challenge.invite_token}")

    assert linked["progress"] is None


async def test_an_invited_person_counts_only_after_joining(
    invited_challenge, client, other_client, db_session, other_user
):
    await create_workout(db_session, other_user)
    assert len(await invited_challenge.list_standings(client)) == 1

    await other_client.put(f"{invited_challenge.url}/membership")

    assert (await get_json(client, invited_challenge.url))["progress"]["teamTotal"] == 5_000


async def test_an_invitation_notifies(invited_challenge, other_client):
    assert await list_values(other_client, "/notifications", "challengeName") == ["Harbour hundred"]


async def test_only_a_follower_can_be_invited(challenge, client, other_user):
    assert (await client.put(f"{challenge.url}/members/{other_user.id}")).status_code == 403


async def test_the_page_needs_no_account_and_keeps_the_name_as_text(client, anonymous_client):
    challenge = await create_challenge(client, name="<b>Fast</b>")

    page = await anonymous_client.get(f"/c/{challenge.invite_token}")

    assert "&lt;b&gt;Fast&lt;/b&gt;" in page.text


async def test_a_revoked_link_admits_nobody(challenge, client, other_client, anonymous_client):
    await client.delete(f"{challenge.url}/link")

    assert (await challenge.join(other_client)).status_code == 404
    assert (await anonymous_client.get(f"/c/{challenge.invite_token}")).status_code == 404


async def test_a_person_whom_the_creator_blocked_cannot_join(
    challenge, client, other_client, other_user
):
    await client.put(f"/me/blocks/{other_user.id}")

    assert (await challenge.join(other_client)).status_code == 404


async def test_a_block_hides_a_members_row_total_and_comments(
    shared_challenge, client, other_client, db_session, user, other_user
):
    await create_workout(db_session, user)
    await shared_challenge.post_comment(client)

    await client.put(f"/me/blocks/{other_user.id}")

    progress = (await get_json(other_client, shared_challenge.url))["progress"]
    assert len(await shared_challenge.list_standings(other_client)) == 1
    assert progress["teamTotal"] == 0
    assert progress["commentCount"] == 0


async def test_a_comment_by_someone_whom_the_creator_blocked_is_shown_to_nobody(
    shared_challenge, client, other_client, other_user, create_client, db_session
):
    third_client = create_client(await create_user(db_session))
    await shared_challenge.join(third_client)
    await shared_challenge.post_comment(other_client)

    await client.put(f"/me/blocks/{other_user.id}")

    assert await list_values(third_client, f"{shared_challenge.url}/comments", "id") == []


async def test_a_member_cannot_remove_another(shared_challenge, other_client, user):
    response = await other_client.delete(f"{shared_challenge.url}/members/{user.id}")

    assert response.status_code == 403


async def test_a_member_who_leaves_is_no_longer_shown(
    shared_challenge, client, other_client, other_user
):
    await other_client.delete(f"{shared_challenge.url}/members/{other_user.id}")

    assert len(await shared_challenge.list_standings(client)) == 1


async def test_a_repeated_creation_gives_one_challenge(client):
    rules = build_rules()
    for _ in range(2):
        await client.post("/challenges", json=rules)

    assert len(await get_json(client, "/challenges")) == 1


async def test_another_users_id_gives_no_membership(challenge, other_client):
    response = await other_client.post("/challenges", json=build_rules(id=challenge.id))

    assert response.status_code == 404


async def test_a_reply_notifies_the_others_in_the_thread(
    shared_challenge, client, other_client, create_client, db_session
):
    silent_client = create_client(await create_user(db_session))
    await shared_challenge.join(silent_client)
    await shared_challenge.post_comment(other_client)

    await shared_challenge.post_comment(client, "On it")

    assert await list_values(other_client, "/notifications", "commentText") == ["On it"]
    assert await list_values(silent_client, "/notifications", "commentText") == []


async def test_the_creator_can_delete_any_comment(shared_challenge, client, other_client):
    comment_id = await shared_challenge.post_comment(other_client)

    await client.delete(f"{shared_challenge.url}/comments/{comment_id}")

    assert await list_values(client, f"{shared_challenge.url}/comments", "id") == []


@pytest.mark.parametrize("content_kind", ["challenge", "comment"])
async def test_a_member_can_report(shared_challenge, client, other_client, content_kind):
    ids = {"challenge": shared_challenge.id, "comment": await shared_challenge.post_comment(client)}
    report = {"id": str(uuid4()), "contentKind": content_kind, "contentId": ids[content_kind]}

    response = await other_client.post("/reports", json=report | {"reason": "spam"})

    assert response.status_code == 204
