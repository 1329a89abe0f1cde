import asyncio

import pytest
from sqlalchemy import update

from tests.factories import (
    build_mutation,
    build_straight_track,
    create_workout,
    list_workouts,
    push_mutations,
)
from tests.imports.activity_files import build_gpx
from tests.imports.uploads import import_file
from waypace.users import storage_quota
from waypace.users.models import User
from waypace.users.storage_quota import StorageQuotaError, measure_storage, reserve_storage


@pytest.fixture
async def stored_workout(db_session, user, monkeypatch):
    """A workout that leaves no room for another, in an account from before the quota."""
    workout = await create_workout(db_session, user, track=build_straight_track(distance_m=20_000))
    await db_session.execute(update(User).values(storage_bytes=None))
    quota_bytes = await measure_storage(db_session, user.id)
    monkeypatch.setattr(storage_quota, "STORAGE_QUOTA_BYTES", quota_bytes)
    return workout


async def test_new_workout_is_rejected(client, stored_workout):
    [result] = await push_mutations(client, build_mutation())

    assert [error["code"] for error in result["fieldErrors"]] == ["storage_quota_exceeded"]
    assert len(await list_workouts(client)) == 1


async def test_workout_can_still_be_edited(client, stored_workout):
    edit = build_mutation("edit", workout_id=stored_workout.id, title="Renamed")

    [result] = await push_mutations(client, edit)

    assert result["workout"]["title"] == "Renamed"


async def test_deletion_makes_room(client, stored_workout):
    deletion = build_mutation("delete", workout_id=stored_workout.id)

    results = await push_mutations(client, deletion, build_mutation())

    assert [result["status"] for result in results] == ["deleted", "stored"]


async def test_another_account_is_not_affected(other_client, stored_workout):
    [result] = await push_mutations(other_client, build_mutation())

    assert result["status"] == "stored"


async def test_import_stops_with_its_reason(client, job_context, stored_workout):
    file_import = await import_file(client, job_context, build_gpx())

    assert file_import["failureReason"] == "storage_quota_exceeded"


async def test_reservations_beyond_the_real_usage_are_forgotten(db_session, user, monkeypatch):
    monkeypatch.setattr(storage_quota, "STORAGE_QUOTA_BYTES", 100_000)

    for _ in range(3):
        await reserve_storage(db_session, user.id, 60_000)

    await db_session.refresh(user)
    assert 60_000 < user.storage_bytes < 61_000


async def test_parallel_writes_stay_within_the_quota(session_factory, user, monkeypatch):
    track = build_straight_track(distance_m=20_000)
    monkeypatch.setattr(storage_quota, "STORAGE_QUOTA_BYTES", 100_000)

    async def store_workout():
        async with session_factory.begin() as db_session:
            await reserve_storage(db_session, user.id, 90_000)
            await create_workout(db_session, user, track=track)

    results = await asyncio.gather(*(store_workout() for _ in range(4)), return_exceptions=True)

    assert sum(isinstance(result, StorageQuotaError) for result in results) == 3
