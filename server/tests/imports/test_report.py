import pytest
from sqlalchemy import select

from tests.factories import build_mutation, list_workouts, push_mutations
from tests.imports.activity_files import build_daily_gpx, build_gpx, build_zip
from tests.imports.archives import STRAVA_HEADER, build_strava_row
from tests.imports.uploads import import_file, list_items, upload_file
from waypace.imports.runs import run_import
from waypace.imports.stages import stage1_unpack
from waypace.records.models import BestEffort


async def import_strava_rows(client, job_context, *rows):
    content = build_zip({"activities.csv": STRAVA_HEADER + "".join(rows)})
    return await import_file(client, job_context, content)


async def test_the_newest_workouts_arrive_first(client, job_context):
    content = build_zip({f"{day}.gpx": build_daily_gpx(day) for day in (1, 2, 0)})

    items = await list_items(client, await import_file(client, job_context, content), "imported")

    assert [item["name"] for item in items] == ["2.gpx", "1.gpx", "0.gpx"]


async def test_a_later_run_does_not_read_the_index_again(client, job_context, monkeypatch):
    content = build_zip({f"{day}.gpx": build_daily_gpx(day) for day in range(2)})
    import_id = await upload_file(client, content)
    await run_import(job_context, import_id, time_limit_s=0)
    monkeypatch.delattr(stage1_unpack, "list_entries")

    await run_import(job_context, import_id)

    assert len(await list_workouts(client)) == 2


async def test_other_files_are_listed(client, job_context):
    content = build_zip({"1.gpx": build_gpx(), "media/photo.jpg": "x"})

    items = await list_items(client, await import_file(client, job_context, content), "other")

    assert [item["name"] for item in items] == ["photo.jpg"]


@pytest.fixture
async def repeated_import(client, job_context):
    await import_file(client, job_context, build_gpx())
    return await import_file(client, job_context, build_zip({"1.gpx": build_gpx(), "2.gpx": ""}))


async def test_duplicates_are_counted_within_the_skipped_items(repeated_import):
    assert (repeated_import["counts"]["skipped"], repeated_import["duplicateCount"]) == (2, 1)


@pytest.mark.parametrize(("is_duplicate", "expected_name"), [(True, "1.gpx"), (False, "2.gpx")])
async def test_duplicates_are_listed_apart_from_refusals(
    client, repeated_import, is_duplicate, expected_name
):
    items = await list_items(client, repeated_import, "skipped", isDuplicate=is_duplicate)

    assert [item["name"] for item in items] == [expected_name]


@pytest.mark.parametrize("order_uploads", [list, reversed])
async def test_a_cropped_activity_and_its_whole_file_give_one_trimmed_workout(
    client, job_context, order_uploads
):
    row = build_strava_row(
        date="May 4, 2026, 7:02:00 AM", elapsed_s=300, distance_m=1200, path="1.gpx"
    )
    archive = build_zip({"activities.csv": STRAVA_HEADER + row, "1.gpx": build_gpx()})

    for content in order_uploads([archive, build_gpx()]):
        await import_file(client, job_context, content)

    [workout] = await list_workouts(client)
    assert (workout["durationS"], round(workout["distanceM"])) == (300, 1200)
    assert workout["trim"]["originalMetrics"]["durationS"] == 600


async def test_a_single_empty_file_says_so(client, job_context):
    assert (await import_file(client, job_context, b""))["skipReason"] == "empty_file"


async def test_a_row_whose_file_is_missing_says_so(client, job_context):
    file_import = await import_strava_rows(client, job_context, build_strava_row(path="a/1.gpx"))

    [item] = await list_items(client, file_import, "imported")

    assert item["fileError"] == "missing_file"


async def test_an_unreadable_row_is_named_with_its_value(client, job_context):
    file_import = await import_strava_rows(client, job_context, build_strava_row(distance_m="far"))

    [item] = await list_items(client, file_import, "skipped")

    assert item["name"] == "activities.csv, row 2: far"


async def test_the_gear_of_runs_becomes_one_pair_of_shoes(client, job_context):
    await import_strava_rows(
        client,
        job_context,
        build_strava_row(gear="Pegasus"),
        build_strava_row(gear="Pegasus", date="May 5, 2026, 7:00:00 AM"),
        build_strava_row(gear="Canyon", date="May 6, 2026, 7:00:00 AM", sport="Ride"),
    )

    [shoe] = (await client.get("/shoes")).json()

    shoe_ids = [workout["shoeId"] for workout in await list_workouts(client)]
    assert (shoe["name"], shoe_ids.count(shoe["id"])) == ("Pegasus", 2)


async def test_a_runkeeper_row_without_a_file_is_in_the_users_time_zone(client, job_context):
    await client.put("/me", json={"timeZone": "Europe/Helsinki"})
    index = "Date,Type,Distance (km),Duration,Notes\n2025-06-12 09:00:00,Running,5.00,30:00,\n"

    await import_file(client, job_context, build_zip({"cardioActivities.csv": index}))

    [workout] = await list_workouts(client)
    assert workout["startAt"] == "2025-06-12T06:00:00Z"


async def test_a_guessed_sport_is_marked(client, job_context):
    file_import = await import_file(client, job_context, build_gpx(sport=""))

    [item] = await list_items(client, file_import, "imported")

    assert (item["isSportGuessed"], file_import["guessedSportCount"]) == (True, 1)


async def test_a_guessed_run_sets_records_only_once_confirmed(client, job_context, db_session):
    await import_file(client, job_context, build_gpx(sport=""))
    [workout] = await list_workouts(client)
    assert await db_session.scalar(select(BestEffort)) is None
    mutation = build_mutation("edit", workout_id=workout["id"])
    edit_times = {"activityTypeId": {"minTime": "2026-05-05T00:00:00Z", "phoneTime": None}}

    await push_mutations(
        client, mutation | {"workout": {"activityTypeId": 1}, "editTimes": edit_times}
    )

    assert await db_session.scalar(select(BestEffort)) is not None
