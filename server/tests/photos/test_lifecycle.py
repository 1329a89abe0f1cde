from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from tests.community.factories import create_follow, get_json
from tests.factories import build_mutation, build_straight_track, create_workout, push_mutations
from tests.photos.uploads import post_photo, upload_photo
from tests.sync.mutations import build_tracked_create
from waypace.account.tasks import purge_deleted_accounts
from waypace.moderation.service import remove_content
from waypace.photos.tasks import delete_removed_photo_files
from waypace.users.storage_quota import measure_storage


@pytest.fixture
async def workout(db_session, user):
    return await create_workout(db_session, user, privacy="public")


async def list_photo_ids(client, workout_id):
    return (await get_json(client, f"/shared-workouts/{workout_id}"))["photoIds"]


async def get_status(client, photo_id):
    return (await client.get(f"/photos/{photo_id}/thumbnail")).status_code


def list_files(settings):
    return list(settings.upload_directory.rglob("*.jpg"))


@pytest.mark.parametrize(
    ("privacy", "relationship", "expected_status"),
    [
        ("public", "stranger", 200),
        ("public", "blocked", 404),
        ("friends", "stranger", 404),
        ("friends", "friend", 200),
        ("private", "friend", 404),
    ],
)
async def test_a_photo_has_the_visibility_of_its_workout(
    client, other_client, db_session, user, other_user, privacy, relationship, expected_status
):
    workout = await create_workout(db_session, user, privacy=privacy)
    photo_id = await upload_photo(client, workout.id)
    if relationship == "friend":
        await create_follow(db_session, user, other_user)
        await create_follow(db_session, other_user, user)
    if relationship == "blocked":
        await client.put(f"/me/blocks/{other_user.id}")

    assert await get_status(other_client, photo_id) == expected_status


async def test_a_block_hides_the_profile_photo(client, other_client, other_user):
    photo_id = await upload_photo(client)

    await client.put(f"/me/blocks/{other_user.id}")

    assert await get_status(other_client, photo_id) == 404


async def test_a_profile_photo_replaces_the_previous_one(client, other_client, user):
    previous_id, photo_id = await upload_photo(client), await upload_photo(client)

    assert (await get_json(other_client, f"/people/{user.id}"))["photoId"] == photo_id
    assert await get_status(other_client, previous_id) == 404


async def test_a_fifth_photo_is_refused(client, workout):
    for _ in range(4):
        await upload_photo(client, workout.id)

    assert (await post_photo(client, workout.id)).json()["code"] == "too_many_photos"


async def test_another_user_cannot_add_a_photo(other_client, workout):
    assert (await post_photo(other_client, workout.id)).status_code == 404


async def test_another_user_cannot_delete_a_photo(client, other_client, workout):
    photo_id = await upload_photo(client, workout.id)

    await other_client.delete(f"/photos/{photo_id}")

    assert await list_photo_ids(client, workout.id) == [photo_id]


async def test_a_retry_does_not_restore_a_deleted_photo(client, workout):
    photo_id = await upload_photo(client, workout.id)
    await client.delete(f"/photos/{photo_id}")

    await post_photo(client, workout.id, photo_id=photo_id)

    assert await list_photo_ids(client, workout.id) == []


async def test_the_photo_of_a_duplicate_goes_to_its_merge_target(client):
    track = build_straight_track()
    recording, duplicate = build_tracked_create(track), build_tracked_create(track, source="import")
    await push_mutations(client, recording, duplicate)

    photo_id = await upload_photo(client, duplicate["workoutId"])

    assert await list_photo_ids(client, recording["workoutId"]) == [photo_id]


async def test_a_deleted_workout_takes_its_photos_and_their_files(
    client, other_client, workout, job_context, settings
):
    photo_id = await upload_photo(client, workout.id)

    await push_mutations(client, build_mutation("delete", workout_id=workout.id))
    await delete_removed_photo_files(job_context)

    assert await get_status(other_client, photo_id) == 404
    assert list_files(settings) == []


async def test_the_purge_removes_the_files(client, db_session, user, job_context, settings):
    await upload_photo(client)
    user.deleted_at = datetime.now(UTC)
    await db_session.flush()

    await purge_deleted_accounts(job_context)

    assert list_files(settings) == []


async def test_the_files_count_towards_the_quota(client, db_session, user, settings):
    previous_bytes = await measure_storage(db_session, user.id)

    await upload_photo(client)

    file_bytes = sum(path.stat().st_size for path in list_files(settings))
    assert await measure_storage(db_session, user.id) >= previous_bytes + file_bytes


async def test_a_reported_photo_can_be_removed(client, other_client, db_session, workout):
    photo_id = await upload_photo(client, workout.id)
    report = {"id": str(uuid4()), "contentKind": "photo", "contentId": photo_id, "reason": "spam"}
    (await other_client.post("/reports", json=report)).raise_for_status()

    await remove_content(db_session, "photo", UUID(photo_id), now=datetime.now(UTC))

    assert await get_status(client, photo_id) == 404
