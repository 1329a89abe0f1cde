from uuid import uuid4

import pytest

from tests.community.factories import get_json, list_comment_texts, list_values, post_comment
from tests.factories import (
    build_mutation,
    build_straight_track,
    create_user,
    create_workout,
    push_mutations,
)
from tests.support.table_scan import list_tables_matching


async def test_a_repeated_like_counts_once(other_client, workout):
    url = f"/shared-workouts/{workout.id}"

    await other_client.put(f"{url}/like")
    await other_client.put(f"{url}/like")

    shared_workout = await get_json(other_client, url)
    assert shared_workout["likeCount"] == 1
    assert shared_workout["isLiked"] is True


async def test_unliking_keeps_the_likes_of_others(client, other_client, workout):
    url = f"/shared-workouts/{workout.id}"
    await client.put(f"{url}/like")
    await other_client.put(f"{url}/like")

    await client.delete(f"{url}/like")

    assert await list_values(client, f"{url}/likes", "displayName") == ["Jonas Okafor"]


async def test_a_repeated_comment_is_stored_once(other_client, workout):
    comment_id = await post_comment(other_client, workout)

    await post_comment(other_client, workout, comment_id=comment_id)

    assert await list_comment_texts(other_client, workout) == ["Nice run"]


async def test_a_retry_does_not_restore_a_deleted_comment(client, other_client, workout):
    comment_id = await post_comment(other_client, workout)
    await client.delete(f"/comments/{comment_id}")

    await post_comment(other_client, workout, comment_id=comment_id)

    assert await list_comment_texts(client, workout) == []


async def test_comments_are_paged_newest_first(client, workout):
    for index in range(32):
        await post_comment(client, workout, str(index))

    assert await list_comment_texts(client, workout) == [str(index) for index in range(31, -1, -1)]


@pytest.mark.parametrize("text", ["", " \n ", "a" * 1001, "a\x00b"])
async def test_invalid_comment_text_is_refused(client, workout, text):
    body = {"id": str(uuid4()), "text": text}

    response = await client.post(f"/shared-workouts/{workout.id}/comments", json=body)

    assert response.json()["fieldErrors"][0]["field"] == "text"


async def test_an_author_deletes_their_comment(client, other_client, workout):
    comment_id = await post_comment(other_client, workout)

    await other_client.delete(f"/comments/{comment_id}")

    assert await list_values(client, "/feed", "commentCount") == [0]


async def test_a_third_user_cannot_delete_a_comment(client, other_client, workout):
    comment_id = await post_comment(client, workout)

    response = await other_client.delete(f"/comments/{comment_id}")

    assert response.status_code == 404
    assert await list_comment_texts(client, workout) == ["Nice run"]


async def test_a_block_hides_reactions_on_a_third_users_workout(
    create_client, db_session, other_client, other_user, workout
):
    url = f"/shared-workouts/{workout.id}"
    await other_client.put(f"{url}/like")
    await post_comment(other_client, workout)
    blocker_client = create_client(await create_user(db_session))

    await blocker_client.put(f"/me/blocks/{other_user.id}")

    shared_workout = await get_json(blocker_client, url)
    assert shared_workout["likeCount"] == 0
    assert shared_workout["commentCount"] == 0
    assert await list_comment_texts(blocker_client, workout) == []
    assert await list_values(blocker_client, f"{url}/likes", "id") == []


async def test_a_user_without_a_name_cannot_react(create_client, db_session, workout):
    client = create_client(await create_user(db_session, display_name=None))

    response = await client.put(f"/shared-workouts/{workout.id}/like")

    assert response.status_code == 403


async def test_a_deleted_workout_leaves_only_its_tombstone(client, other_client, db_session, user):
    track = build_straight_track(distance_m=1_200)
    workout = await create_workout(db_session, user, track=track, privacy="public")
    await other_client.put(f"/shared-workouts/{workout.id}/like")
    await post_comment(other_client, workout)

    await push_mutations(client, build_mutation("delete", workout_id=workout.id))

    assert await list_tables_matching(db_session, str(workout.id)) == ["workout_tombstones"]
