import pytest

from tests.community.factories import (
    create_follow,
    create_followee,
    get_json,
    list_all_values,
    list_values,
)
from tests.factories import create_user, create_workout
from waypace.community import relationships


@pytest.mark.parametrize("text", ["makela", "MÄKELÄ", " mäk  aino "])
async def test_search_ignores_case_accents_and_word_order(client, db_session, text):
    await create_user(db_session, display_name="Aino Mäkelä")

    assert await list_values(client, "/people/search", "displayName", text=text) == ["Aino Mäkelä"]


@pytest.mark.usefixtures("other_user")
@pytest.mark.parametrize("text", ["%", "_", "\\", "example.com"])
async def test_search_matches_neither_wildcards_nor_emails(client, text):
    assert await list_values(client, "/people/search", "id", text=text) == []


async def test_search_ranks_a_whole_word_first(client, db_session):
    for display_name in ("Adam Smith", "Zoe Ada"):
        await create_user(db_session, display_name=display_name)

    names = await list_values(client, "/people/search", "displayName", text="ada")

    assert names == ["Zoe Ada", "Adam Smith"]


@pytest.mark.parametrize("url", ["/people/search", "/people/{user_id}/followees"])
async def test_pages_hold_each_person_once(client, db_session, user, url):
    for _ in range(32):
        await create_followee(db_session, user)

    person_ids = await list_all_values(client, url.format(user_id=user.id), "id", text="runner")

    assert len(person_ids) == len(set(person_ids)) == 32


async def test_suggestions_put_followers_before_public_athletes(
    client, db_session, user, other_user
):
    athlete = await create_user(db_session, display_name="Mei Lin")
    await create_workout(db_session, athlete, privacy="public")
    await create_follow(db_session, other_user, user)

    names = await list_values(client, "/people/suggestions", "displayName")

    assert names == ["Jonas Okafor", "Mei Lin"]


async def test_a_suggestion_stays_listed_right_after_a_follow(client, db_session, user, other_user):
    await create_follow(db_session, other_user, user)

    await client.put(f"/me/followees/{other_user.id}")

    assert await list_values(client, "/people/suggestions", "isFollowee") == [True]


async def test_a_profile_counts_what_the_viewer_may_see(client, db_session, other_user):
    for privacy in ("public", "friends", "private"):
        await create_workout(db_session, other_user, privacy=privacy)

    await client.put(f"/me/followees/{other_user.id}")

    assert await get_json(client, f"/people/{other_user.id}") == {
        "id": str(other_user.id),
        "displayName": "Jonas Okafor",
        "isFollowee": True,
        "isFollower": False,
        "followerCount": 1,
        "followeeCount": 0,
        "workoutCount": 1,
        "distanceM": 5_000,
        "movingS": 1_800,
        "photoId": None,
    }


@pytest.mark.parametrize(
    ("list_name", "expected_flags"),
    [
        ("followees", {"isFollowee": False, "isFollower": True}),
        ("followers", {"isFollowee": True, "isFollower": False}),
    ],
)
async def test_removing_a_follow_keeps_the_opposite_one(
    client, db_session, user, list_name, expected_flags
):
    friend = await create_followee(db_session, user)
    await create_follow(db_session, friend, user)

    await client.delete(f"/me/{list_name}/{friend.id}")

    profile = await get_json(client, f"/people/{friend.id}")
    assert {name: profile[name] for name in expected_flags} == expected_flags


@pytest.mark.parametrize("list_name", ["followees", "blocks"])
async def test_a_user_cannot_follow_or_block_themselves(client, user, list_name):
    response = await client.put(f"/me/{list_name}/{user.id}")

    assert response.status_code == 409


async def test_the_followee_count_is_limited(client, db_session, user, other_user, monkeypatch):
    monkeypatch.setattr(relationships, "MAX_FOLLOWEE_COUNT", 1)
    await create_followee(db_session, user)

    response = await client.put(f"/me/followees/{other_user.id}")

    assert response.json()["code"] == "too_many_followees"


async def test_unblocking_does_not_restore_follows(client, db_session, user):
    friend = await create_followee(db_session, user)
    await create_follow(db_session, friend, user)
    await client.put(f"/me/blocks/{friend.id}")

    await client.delete(f"/me/blocks/{friend.id}")

    profile = await get_json(client, f"/people/{friend.id}")
    assert profile["isFollowee"] is False
    assert profile["isFollower"] is False


async def test_a_blocked_user_cannot_follow(client, other_client, user, other_user):
    await client.put(f"/me/blocks/{other_user.id}")

    response = await other_client.put(f"/me/followees/{user.id}")

    assert response.status_code == 404


async def test_only_the_blocker_sees_a_block(client, other_client, other_user):
    await client.put(f"/me/blocks/{other_user.id}")

    assert await list_values(client, "/me/blocks", "displayName") == ["Jonas Okafor"]
    assert await list_values(other_client, "/me/blocks", "displayName") == []
