from datetime import timedelta

import pytest

from tests.factories import START_AT, build_mutation, list_workouts, push_mutations
from tests.imports.activity_files import build_gpx
from tests.imports.uploads import import_file


def format_start(offset_s):
    return (START_AT + timedelta(seconds=offset_s)).isoformat()


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"startAt": format_start(60)}, 1),
        ({"startAt": format_start(-60)}, 1),
        ({"startAt": format_start(61)}, 2),
        ({"durationS": 1_710, "movingS": 1_000}, 1),
        ({"durationS": 1_709, "movingS": 1_709}, 2),
        ({"durationS": 3_000, "movingS": 1_800}, 1),
        ({"activityTypeId": 5}, 1),
        ({"activityTypeId": 4}, 2),
    ],
    ids=str,
)
async def test_an_import_matches_by_family_start_and_duration(client, fields, expected_count):
    await push_mutations(client, build_mutation(), build_mutation(source="import", **fields))

    assert len(await list_workouts(client)) == expected_count


async def test_a_watch_recording_merges_into_the_phones(client):
    recording = build_mutation()

    _, result = await push_mutations(client, recording, build_mutation(deviceName="Apple Watch"))

    assert result["mergedIntoId"] == recording["workoutId"]


@pytest.mark.parametrize("source", ["manual", "gps"])
async def test_workouts_made_on_the_phone_are_never_merged(client, source):
    await push_mutations(client, build_mutation(source=source), build_mutation(source=source))

    assert len(await list_workouts(client)) == 2


async def test_consecutive_sprints_are_not_duplicates(client):
    sprint = {"deviceName": "Apple Watch", "durationS": 20, "movingS": 20}

    await push_mutations(
        client, build_mutation(**sprint), build_mutation(**sprint, startAt=format_start(45))
    )

    assert len(await list_workouts(client)) == 2


async def test_a_file_without_a_sport_matches_any_family(client, job_context):
    await push_mutations(client, build_mutation(activityTypeId=4, durationS=600, movingS=600))

    await import_file(client, job_context, build_gpx(sport=""))

    assert [workout["activityTypeId"] for workout in await list_workouts(client)] == [4]


async def test_a_stated_sport_replaces_an_inferred_one(client, job_context):
    await import_file(client, job_context, build_gpx(sport=""))

    await import_file(client, job_context, build_gpx(sport="cycling"))

    assert [workout["activityTypeId"] for workout in await list_workouts(client)] == [4]


async def test_an_import_is_recognized_after_the_user_changes_its_type(client):
    create = build_mutation(source="import")
    edit = build_mutation("edit", workout_id=create["workoutId"], activityTypeId=4)

    await push_mutations(client, create, edit, build_mutation(source="import"))

    assert [workout["activityTypeId"] for workout in await list_workouts(client)] == [4]


@pytest.mark.parametrize(("source", "expected_status"), [("import", "deleted"), ("gps", "stored")])
async def test_a_deleted_import_suppresses_only_imports(client, source, expected_status):
    create = build_mutation(source="import")
    await push_mutations(client, create, build_mutation("delete", workout_id=create["workoutId"]))

    [result] = await push_mutations(client, build_mutation(source=source))

    assert result["status"] == expected_status


async def test_choosing_a_file_again_restores_its_deleted_workout(client, job_context):
    await import_file(client, job_context, build_gpx())
    [workout] = await list_workouts(client)
    await push_mutations(client, build_mutation("delete", workout_id=workout["id"]))

    file_import = await import_file(client, job_context, build_gpx())

    assert file_import["counts"]["imported"] == 1
