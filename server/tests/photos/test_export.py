from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.community.factories import get_json
from tests.factories import create_workout, list_workouts
from tests.imports.uploads import import_file
from tests.photos.uploads import upload_photo
from waypace.exports.tasks import build_account_export


@pytest.fixture
async def archive(client, db_session, user, job_context):
    await upload_photo(client)
    await upload_photo(client, (await create_workout(db_session, user)).id)
    await build_account_export(job_context, (await client.post("/me/export")).json()["id"])
    return (await client.get("/me/export/archive")).content


async def list_photo_ids(client):
    [workout] = await list_workouts(client)
    return (await get_json(client, f"/shared-workouts/{workout['id']}"))["photoIds"]


def test_the_archive_holds_each_photo(archive):
    names = ZipFile(BytesIO(archive)).namelist()

    assert len([name for name in names if name.endswith(".jpg")]) == 2


async def test_another_account_gets_each_photo_once(archive, other_client, job_context):
    for _ in range(2):
        await import_file(other_client, job_context, archive)

    assert len(await list_photo_ids(other_client)) == 1
    assert (await get_json(other_client, "/me"))["photoId"] is not None


async def test_a_removed_photo_does_not_come_back(archive, client, job_context):
    await client.delete(f"/photos/{(await list_photo_ids(client))[0]}")

    await import_file(client, job_context, archive)

    assert await list_photo_ids(client) == []
