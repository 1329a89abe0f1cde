import gc
import gzip
import tracemalloc
from contextlib import suppress
from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import list_workouts
from tests.imports.activity_files import build_daily_gpx, build_zip
from tests.imports.uploads import get_latest_import, list_items, upload_file
from waypace.imports import limits, pipeline, tasks
from waypace.imports.maintenance import clean_up_imports
from waypace.imports.models import FileImport
from waypace.imports.runs import RunResult, run_import
from waypace.imports.stages.stage5_store import store_item
from waypace.imports.tasks import process_imports

ALL_IMPORTED = {"imported": 3, "merged": 0, "route": 0, "skipped": 0}


class WorkerKilled(BaseException):
    pass


@pytest.fixture
async def import_id(client):
    content = build_zip({f"{day}.gpx": build_daily_gpx(day) for day in range(3)})
    return await upload_file(client, content)


def fail_after_storing_second_entry(monkeypatch, error):
    async def store_and_fail(db_session, user, item, entry_name):
        report_item = await store_item(db_session, user, item, entry_name)
        if entry_name == "1.gpx" and report_item.outcome == "imported":
            raise error
        return report_item

    monkeypatch.setattr(pipeline, "store_item", store_and_fail)


async def test_a_killed_run_resumes_without_loss_or_duplicates(
    client, job_context, import_id, monkeypatch
):
    fail_after_storing_second_entry(monkeypatch, WorkerKilled)
    with pytest.raises(WorkerKilled):
        await run_import(job_context, import_id)
    monkeypatch.undo()

    await run_import(job_context, import_id)

    assert (await get_latest_import(client))["counts"] == ALL_IMPORTED


@pytest.mark.parametrize("error", [WorkerKilled, ZeroDivisionError])
async def test_an_entry_that_always_fails_is_skipped(
    client, job_context, import_id, monkeypatch, error
):
    fail_after_storing_second_entry(monkeypatch, error)

    for _ in range(7):
        with suppress(WorkerKilled):
            await run_import(job_context, import_id)

    file_import = await get_latest_import(client)
    [item] = await list_items(client, file_import, "skipped")
    assert file_import["counts"]["imported"] == 2
    assert item["skipReason"] == "processing_failed"


async def test_a_run_stops_at_its_time_limit(client, job_context, import_id):
    result = await run_import(job_context, import_id, time_limit_s=0)

    file_import = await get_latest_import(client)
    assert result is RunResult.TIME_LIMIT_REACHED
    assert file_import["processedCount"] == 1
    assert file_import["entryCount"] == 3


async def test_the_upload_is_deleted_when_the_import_ends(job_context, import_id, settings):
    await run_import(job_context, import_id)

    assert list(settings.upload_directory.glob("*/imports/*")) == []


async def test_the_unpacked_size_is_limited_across_runs(client, job_context, monkeypatch):
    monkeypatch.setattr(limits, "MAX_UNPACKED_BYTES", 250_000)
    entries = {f"{index}.gpx.gz": gzip.compress(bytes(100_000)) for index in range(5)}
    import_id = await upload_file(client, build_zip(entries))

    for _ in entries:
        await run_import(job_context, import_id, time_limit_s=0)

    file_import = await get_latest_import(client)
    assert file_import["failureReason"] == "archive_too_large"
    assert file_import["processedCount"] == 2


async def test_refused_entries_are_not_kept_in_memory(client, job_context, monkeypatch):
    monkeypatch.setattr(limits, "MAX_FILE_BYTES", 1_000_000)
    entries = {f"{index}.gpx.gz": gzip.compress(bytes(1_100_000)) for index in range(20)}
    import_id = await upload_file(client, build_zip(entries))

    gc.disable()
    tracemalloc.start()
    try:
        await run_import(job_context, import_id)
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()
        gc.enable()

    assert peak_bytes < 10_000_000


async def test_one_job_processes_all_imports_of_a_user(client, job_context, user, import_id):
    await upload_file(client, build_daily_gpx(5))

    has_more_work = await process_imports(job_context, str(user.id))

    assert not has_more_work
    assert len(await list_workouts(client)) == 4


async def test_a_job_asks_to_continue_after_its_time_slice(
    job_context, user, import_id, monkeypatch
):
    monkeypatch.setattr(tasks, "TIME_SLICE_S", 0)

    assert await process_imports(job_context, str(user.id))


async def test_a_report_is_deleted_after_30_days(client, job_context, import_id, time_machine):
    await run_import(job_context, import_id)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=31))

    await clean_up_imports(job_context)

    async with job_context.session_factory() as db_session:
        assert await db_session.get(FileImport, import_id) is None


async def test_only_an_upload_without_an_unfinished_import_is_deleted(
    job_context, settings, import_id, time_machine
):
    [upload_path] = settings.upload_directory.glob("*/imports/*")
    upload_path.with_name("orphan").touch()
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=2))

    await clean_up_imports(job_context)

    assert list(upload_path.parent.iterdir()) == [upload_path]
