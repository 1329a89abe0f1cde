from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import (
    START_AT,
    build_mutation,
    build_straight_track,
    create_workout,
    list_workouts,
    push_mutations,
)

NEXT_YEAR = datetime.now(UTC) + timedelta(days=365)


@pytest.fixture
async def workout(db_session, user):
    return await create_workout(db_session, user, title="Original", track=build_straight_track())


async def test_uploaded_track_downloads_unchanged(client):
    track = build_straight_track(distance_m=8, alt_m=[12.3, None, 12.5], hr=[140, 141, None])
    mutation = build_mutation(track=track)
    await push_mutations(client, mutation)

    response = await client.get(f"/workouts/{mutation['workoutId']}/track")

    assert response.json() == mutation["track"]


async def test_repeated_create_is_applied_once(client):
    mutation = build_mutation(updated_at=NEXT_YEAR)

    results = await push_mutations(client, mutation, mutation)

    assert [result["workout"]["revision"] for result in results] == [1, 1]


async def test_create_for_a_known_id_supplies_a_missing_track(client):
    summary = build_mutation(updated_at=START_AT)
    track = build_straight_track(distance_m=8)
    complete = build_mutation(workout_id=summary["workoutId"], updated_at=START_AT, track=track)

    await push_mutations(client, summary, complete)

    response = await client.get(f"/workouts/{summary['workoutId']}/track")
    assert response.json() == complete["track"]


async def test_repeated_edit_does_not_undo_a_later_edit(client, workout):
    first_edit = build_mutation("edit", workout_id=workout.id, updated_at=NEXT_YEAR, title="First")
    await push_mutations(client, first_edit)
    await push_mutations(client, build_mutation("edit", workout_id=workout.id, title="Second"))

    [result] = await push_mutations(client, first_edit)

    assert result["workout"]["title"] == "Second"


@pytest.mark.parametrize(("offset_s", "expected_title"), [(1, "Edited"), (-1, "Original")])
async def test_later_updated_at_wins(client, workout, offset_s, expected_title):
    updated_at = START_AT + timedelta(seconds=offset_s)
    edit = build_mutation("edit", workout_id=workout.id, updated_at=updated_at, title="Edited")

    [result] = await push_mutations(client, edit)

    assert result["workout"]["title"] == expected_title


async def test_future_updated_at_is_clamped_to_server_time(client):
    [result] = await push_mutations(client, build_mutation(updated_at=NEXT_YEAR))

    assert datetime.fromisoformat(result["workout"]["updatedAt"]) <= datetime.now(UTC)


async def test_edit_cannot_change_the_source(client, workout):
    edit = build_mutation("edit", workout_id=workout.id, source="import")

    [result] = await push_mutations(client, edit)

    assert result["workout"]["source"] == "gps"


async def test_deletion_overrides_a_later_edit(client, workout):
    await push_mutations(client, build_mutation("delete", workout_id=workout.id))

    [result] = await push_mutations(client, build_mutation("edit", workout_id=workout.id))

    assert result["status"] == "deleted"


async def test_deletion_removes_the_track(client, workout):
    await push_mutations(client, build_mutation("delete", workout_id=workout.id))

    response = await client.get(f"/workouts/{workout.id}/track")

    assert response.status_code == 404


@pytest.mark.parametrize(
    "invalid_mutation", [build_mutation(effort=11), build_mutation(movingS=9_999), "text"]
)
async def test_rejected_mutation_does_not_block_the_batch(client, invalid_mutation):
    results = await push_mutations(client, invalid_mutation, build_mutation())

    assert [result["status"] for result in results] == ["rejected", "stored"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("durationS", 59),
        ("durationS", 172_801),
        ("distanceM", 1_000_001),
        ("startAt", NEXT_YEAR.isoformat()),
    ],
    ids=["too short", "too long", "too far", "in the future"],
)
async def test_manual_entry_outside_its_limits_is_rejected(client, field, value):
    mutation = build_mutation(source="manual", movingS=0, **{field: value})

    [result] = await push_mutations(client, mutation)

    assert [error["field"] for error in result["fieldErrors"]] == [field]


async def test_recording_under_a_minute_is_accepted(client):
    [result] = await push_mutations(client, build_mutation(durationS=20, movingS=20))

    assert result["status"] == "stored"


async def test_track_with_unequal_columns_is_rejected(client):
    mutation = build_mutation(track=build_straight_track())
    mutation["track"]["hr"].pop()

    [result] = await push_mutations(client, mutation)

    assert [error["field"] for error in result["fieldErrors"]] == ["track"]


@pytest.mark.parametrize("kind", ["create", "edit", "delete"])
async def test_another_account_cannot_change_a_workout(client, other_client, workout, kind):
    await push_mutations(other_client, build_mutation(kind, workout_id=workout.id))

    workouts = await list_workouts(client)
    assert [item["title"] for item in workouts] == ["Original"]


async def test_another_account_cannot_download_a_track(other_client, workout):
    response = await other_client.get(f"/workouts/{workout.id}/track")

    assert response.status_code == 404
