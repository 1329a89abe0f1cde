import io
from zipfile import ZipFile

import pytest
from redis import Redis

from tests.factories import create_workout
from tests.imports.uploads import upload_file
from waypace.exports import account_archive, tasks
from waypace.exports.maintenance import maintain_exports
from waypace.exports.tasks import build_account_export
from waypace.imports.maintenance import restart_imports
from waypace.kit.jobs import runner
from waypace.kit.jobs.job import Job


class WorkerKilled(BaseException):
    pass


def count_waiting_jobs(settings):
    with Redis.from_url(settings.redis_url) as redis:
        return redis.llen(f"{settings.redis_key_prefix}:jobs:bulk")


@pytest.fixture
async def export_id(client, db_session, user, monkeypatch):
    """An export of three workouts, which takes one run for each."""
    monkeypatch.setattr(tasks, "TIME_SLICE_S", 0)
    for _ in range(3):
        await create_workout(db_session, user)
    return (await client.post("/me/export")).json()["id"]


async def finish_export(job_context, export_id):
    """Return the number of runs."""
    run_count = 1
    while await build_account_export(job_context, export_id):
        run_count += 1
    return run_count


async def test_lost_imports_of_a_user_wait_as_one_job(client, job_context, settings):
    for _ in range(3):
        await upload_file(client, b"content")

    for _ in range(5):
        await restart_imports(job_context)

    assert count_waiting_jobs(settings) == 1


async def test_lost_export_waits_as_one_job(job_context, settings, export_id):
    for _ in range(5):
        await maintain_exports(job_context)

    assert count_waiting_jobs(settings) == 1


@pytest.mark.parametrize(("second_argument", "expected_result"), [("a", False), ("b", True)])
async def test_only_the_same_bulk_job_is_excluded(
    job_context, monkeypatch, second_argument, expected_result
):
    job = Job("module:handler", is_bulk=True)

    async def run_second_job(context, _argument):
        monkeypatch.setattr(runner, "resolve_name", lambda _: report_more_work)
        return await runner.run_exclusively(context, job, [second_argument])

    async def report_more_work(_context, _argument):
        return True

    monkeypatch.setattr(runner, "resolve_name", lambda _: run_second_job)

    assert await runner.run_exclusively(job_context, job, ["a"]) is expected_result


async def test_export_in_time_slices_holds_each_workout_once(client, job_context, export_id):
    run_count = await finish_export(job_context, export_id)

    names = ZipFile(io.BytesIO((await client.get("/me/export/archive")).content)).namelist()
    assert run_count == 3
    assert len(names) == len(set(names))
    assert sum(name.startswith("workouts/") for name in names) == 3
    assert (await client.get("/me/export")).json()["workoutCount"] == 3


async def test_killed_export_leaves_no_partial_file(job_context, settings, export_id, monkeypatch):
    def kill_worker(*_arguments):
        raise WorkerKilled

    with monkeypatch.context() as patch, pytest.raises(WorkerKilled):
        patch.setattr(account_archive, "_write_workout", kill_worker)
        await build_account_export(job_context, export_id)

    await finish_export(job_context, export_id)

    assert [path.name for path in settings.upload_directory.glob("*/exports/*/*")] == [
        "waypace.zip"
    ]
