import json
from zipfile import ZipFile

import pytest

from tests.factories import list_workouts
from tests.imports.uploads import import_file
from tests.released.fixture_files import FIXTURE_DIRECTORY, select_released_fields

ARCHIVE_PATH = FIXTURE_DIRECTORY / "account_archive_1.zip"


def read_documents_by_title():
    with ZipFile(ARCHIVE_PATH) as archive:
        names = [name for name in archive.namelist() if name.endswith(".waypace.json")]
        documents = [json.loads(archive.read(name)) for name in names]
    return {document["workout"]["title"]: document for document in documents}


@pytest.fixture
async def workouts_by_title(client, job_context):
    await import_file(client, job_context, ARCHIVE_PATH.read_bytes())
    return {workout["title"]: workout for workout in await list_workouts(client)}


def test_every_workout_is_restored_as_private(workouts_by_title):
    expected_workouts = {
        title: document["workout"] | {"privacy": "private"}
        for title, document in read_documents_by_title().items()
    }

    assert select_released_fields(workouts_by_title, expected_workouts) == expected_workouts


async def test_a_track_is_restored_whole(client, workouts_by_title):
    expected_track = read_documents_by_title()["Trimmed run"]["track"]

    track = (await client.get(f"/workouts/{workouts_by_title['Trimmed run']['id']}/track")).json()

    assert select_released_fields(track, expected_track) == expected_track
