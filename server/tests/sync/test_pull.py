from datetime import timedelta

import pytest

from tests.factories import START_AT, build_mutation, create_workout, push_mutations


@pytest.fixture
async def workouts(db_session, user):
    return [
        await create_workout(
            db_session, user, title=title, start_at=START_AT + timedelta(days=index)
        )
        for index, title in enumerate(["First", "Second", "Third"])
    ]


async def get_changes(client, **params):
    return (await client.get("/workouts/changes", params=params)).json()


async def test_changes_start_after_the_given_revision(client, workouts):
    changes = await get_changes(client, afterRevision=1)

    assert [workout["title"] for workout in changes["workouts"]] == ["Second", "Third"]


async def test_full_page_points_to_the_next_page(client, workouts):
    changes = await get_changes(client, limit=2)

    assert changes["lastRevision"] == 2
    assert changes["hasMore"] is True


async def test_deletion_arrives_as_a_tombstone_without_content(client, workouts):
    await push_mutations(client, build_mutation("delete", workout_id=workouts[0].id))

    changes = await get_changes(client, afterRevision=3)

    assert changes["tombstones"] == [
        {"workoutId": str(workouts[0].id), "revision": 4, "mergedIntoId": None}
    ]


async def test_changes_exclude_other_accounts(other_client, workouts):
    changes = await get_changes(other_client)

    assert changes["workouts"] == []


async def test_newest_workouts_are_ordered_by_start_time(client, workouts):
    response = await client.get("/workouts/newest", params={"limit": 2})

    assert [workout["title"] for workout in response.json()] == ["Third", "Second"]
