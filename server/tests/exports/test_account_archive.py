import io
import json
from datetime import UTC, datetime, timedelta
from zipfile import ZipFile

import pytest

from tests.factories import (
    build_mutation,
    build_straight_track,
    create_workout,
    list_workouts,
    push_mutations,
)
from tests.imports.uploads import import_file
from waypace.exports.maintenance import maintain_exports
from waypace.exports.tasks import build_account_export


@pytest.fixture
async def workouts(db_session, user):
    track = build_straight_track(hr=[150] * 251, cadence=[171] * 251, alt_m=[12.3] * 251)
    return [
        await create_workout(db_session, user, track=track, title="A", notes="Windy", effort=6),
        await create_workout(db_session, user, source="manual", title="B"),
        await create_workout(db_session, user, source="manual", title="C"),
    ]


@pytest.fixture
async def archive(client, job_context, workouts):
    await build_account_export(job_context, (await client.post("/me/export")).json()["id"])
    return (await client.get("/me/export/archive")).raise_for_status().content


async def list_contents(client):
    """Every workout with its track, without the values that identify its row."""
    contents = []
    for workout in sorted(await list_workouts(client), key=lambda workout: workout["title"]):
        response = await client.get(f"/workouts/{workout['id']}/track")
        identity = dict.fromkeys(["id", "revision", "updatedAt"])
        contents.append((workout | identity, response.is_success and response.json()))
    return contents


async def test_another_account_imports_it_without_loss(client, other_client, job_context, archive):
    await import_file(other_client, job_context, archive)

    assert await list_contents(other_client) == await list_contents(client)


async def test_a_second_import_into_that_account_adds_nothing(other_client, job_context, archive):
    await import_file(other_client, job_context, archive)

    file_import = await import_file(other_client, job_context, archive)

    assert file_import["counts"] == {"imported": 0, "merged": 0, "route": 0, "skipped": 3}


async def test_the_same_account_gets_back_only_what_it_deleted(
    client, job_context, archive, workouts
):
    await push_mutations(client, build_mutation("delete", workout_id=workouts[1].id))

    file_import = await import_file(client, job_context, archive)

    assert file_import["counts"] == {"imported": 1, "merged": 0, "route": 0, "skipped": 2}


def read_profiles(archive):
    return json.loads(ZipFile(io.BytesIO(archive)).read("account/users.json"))


def test_it_holds_only_the_owners_profile(other_user, archive, user):
    assert [profile["email"] for profile in read_profiles(archive)] == [user.email]


def test_the_profile_has_no_password_hash(archive):
    assert "password_hash" not in read_profiles(archive)[0]


async def test_another_user_cannot_download_it(other_client, archive):
    assert (await other_client.get("/me/export/archive")).status_code == 404


async def test_it_is_deleted_after_a_week(client, job_context, settings, archive, time_machine):
    now = datetime.now(UTC)
    time_machine.move_to(now + timedelta(days=8))

    await maintain_exports(job_context)

    time_machine.move_to(now)
    assert (await client.get("/me/export")).json() is None
    assert list(settings.upload_directory.glob("*/exports/*")) == []


async def test_a_storage_failure_is_reported(client, job_context, settings):
    settings.upload_directory.write_text("not a directory")

    with pytest.raises(NotADirectoryError):
        await build_account_export(job_context, (await client.post("/me/export")).json()["id"])

    assert (await client.get("/me/export")).json()["status"] == "failed"
