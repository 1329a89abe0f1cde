from contextlib import suppress
from datetime import UTC, datetime, timedelta

import pytest

from tests.imports.activity_files import build_daily_gpx, build_zip
from tests.imports.uploads import get_latest_import, list_items, upload_file
from waypace.imports import pipeline, service
from waypace.imports.runs import RunResult, run_import
from waypace.imports.stages.stage5_store import store_item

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


async def test_a_new_import_is_not_restarted(db_session, import_id):
    assert await service.claim_stalled_imports(db_session, datetime.now(UTC)) == []


async def test_a_stalled_import_is_restarted(db_session, import_id):
    now = datetime.now(UTC) + timedelta(minutes=2)

    assert await service.claim_stalled_imports(db_session, now) == [import_id]


async def test_a_report_is_deleted_after_30_days(client, db_session, job_context, import_id):
    await run_import(job_context, import_id)

    now = datetime.now(UTC) + timedelta(days=31)
    await service.delete_expired_imports(db_session, job_context.settings, now)

    assert (await client.get("/imports")).json() == []
