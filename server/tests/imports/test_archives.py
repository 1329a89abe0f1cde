import gzip

import pytest

from tests.factories import list_workouts
from tests.imports.activity_files import (
    build_daily_gpx,
    build_fit,
    build_gpx,
    build_zip,
    encode_fit_records,
)
from tests.imports.uploads import import_file, list_items
from waypace.imports import limits

STRAVA_HEADER = (
    "Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,"
    "Elapsed Time,Distance,Filename,Elapsed Time,Moving Time,Distance\n"
)
THREE_RUNS = {f"{day}.gpx": build_daily_gpx(day) for day in range(3)}


async def list_skip_reasons(client, file_import):
    items = await list_items(client, file_import, "skipped")
    return {item["name"]: item["skipReason"] for item in items}


async def test_a_second_import_adds_nothing(client, job_context):
    await import_file(client, job_context, build_zip(THREE_RUNS))

    file_import = await import_file(client, job_context, build_zip(THREE_RUNS))

    assert file_import["counts"] == {"imported": 0, "merged": 0, "route": 0, "skipped": 3}
    assert len(await list_workouts(client)) == 3


async def test_bad_files_do_not_fail_the_archive(client, job_context):
    bad_files = {"a.gpx": b"hello", "b.fit.gz": b"\x1f\x8bbroken", "c.zip": b"broken"}

    file_import = await import_file(client, job_context, build_zip(bad_files | THREE_RUNS))

    assert file_import["counts"]["imported"] == 3
    assert await list_skip_reasons(client, file_import) == {
        "a.gpx": "unsupported_format",
        "b.fit.gz": "unreadable",
        "c.zip": "unreadable",
    }


async def test_a_strava_index_names_its_files(client, job_context):
    row = (
        '1,"May 4, 2026, 7:00:00 AM",Park loop,Hike,Muddy,600,2.4,activities/1.fit.gz,600,600,2400'
    )
    fit = gzip.compress(build_fit(encode_fit_records()))
    files = {"export/activities.csv": STRAVA_HEADER + row, "export/activities/1.fit.gz": fit}

    await import_file(client, job_context, build_zip(files))

    [workout] = await list_workouts(client)
    assert workout["title"] == "Park loop"
    assert workout["notes"] == "Muddy"
    assert workout["activityTypeId"] == 3


async def test_a_strava_row_without_a_file_is_a_workout(client, job_context):
    row = '2,"May 4, 2026, 7:30:00 PM",Track night,Run,,1800,5.00,,1800.0,1800.0,5000.0'

    await import_file(client, job_context, build_zip({"activities.csv": STRAVA_HEADER + row}))

    [workout] = await list_workouts(client)
    assert workout["startAt"] == "2026-05-04T19:30:00Z"
    assert workout["distanceM"] == 5_000


async def test_a_garmin_exports_other_data_is_not_counted_as_skipped(client, job_context):
    uploads = {"1.fit": build_fit(encode_fit_records()), "2.fit": build_fit(type="monitoring_b")}
    files = {"DI_CONNECT/Part1.zip": build_zip(uploads), "user.json": "{}", "__MACOSX/._1.fit": "x"}

    file_import = await import_file(client, job_context, build_zip(files))

    assert file_import["counts"] == {"imported": 1, "merged": 0, "route": 0, "skipped": 0}


async def test_a_third_level_of_archives_is_skipped(client, job_context):
    content = build_zip({"second.zip": build_zip({"third.zip": build_zip(THREE_RUNS)})})

    file_import = await import_file(client, job_context, content)

    assert await list_skip_reasons(client, file_import) == {"third.zip": "nested_too_deeply"}


async def test_a_file_that_unpacks_beyond_the_limit_is_skipped(client, job_context, monkeypatch):
    monkeypatch.setattr(limits, "MAX_FILE_BYTES", 2_000)

    file_import = await import_file(client, job_context, gzip.compress(build_gpx()), "run.gpx.gz")

    assert await list_skip_reasons(client, file_import) == {"run.gpx.gz": "file_too_large"}


@pytest.mark.parametrize(
    ("limit_name", "limit", "expected_reason"),
    [
        ("MAX_ENTRY_COUNT", 2, "too_many_entries"),
        ("MAX_UNPACKED_BYTES", 10_000, "archive_too_large"),
    ],
)
async def test_an_archive_over_a_limit_imports_nothing(
    client, job_context, monkeypatch, limit_name, limit, expected_reason
):
    monkeypatch.setattr(limits, limit_name, limit)

    file_import = await import_file(client, job_context, build_zip(THREE_RUNS))

    assert file_import["failureReason"] == expected_reason
    assert await list_workouts(client) == []


async def test_an_archive_without_activities_says_so(client, job_context):
    file_import = await import_file(client, job_context, build_zip({"photo.jpg": "x"}))

    assert file_import["failureReason"] == "no_workout"


async def test_a_truncated_archive_is_refused(client, job_context):
    file_import = await import_file(client, job_context, build_zip(THREE_RUNS)[:-30])

    assert file_import["failureReason"] == "unreadable"
