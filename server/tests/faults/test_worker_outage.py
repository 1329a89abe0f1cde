import asyncio
import os
import signal
import subprocess
import sys
from contextlib import asynccontextmanager
from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select, text

from tests.factories import create_user
from tests.faults.blocked_sync import BLOCKED_LOCK_QUERY
from tests.imports.activity_files import build_gpx
from tests.imports.uploads import get_latest_import, upload_file
from tests.support.api_process import SERVER_DIRECTORY, build_environment
from tests.support.polling import WAIT_TIMEOUT_S, wait_until
from waypace.kit.jobs.catalog import PROCESS_IMPORTS_JOB, PURGE_ACCOUNTS_JOB
from waypace.kit.jobs.publishing import JobPublisher
from waypace.users.models import User


@pytest.fixture
def publish_job(database_proxy, settings):
    """Publishes to a real worker of two processes, which reaches its services by the proxies."""
    environment = build_environment(
        database_url=database_proxy.url,
        **settings.model_dump(include={"redis_url", "redis_key_prefix", "upload_directory"}),
    )
    with subprocess.Popen(
        [sys.executable, "-m", "dev.worker"], cwd=SERVER_DIRECTORY, env=environment, process_group=0
    ) as worker:
        yield lambda *arguments: asyncio.to_thread(JobPublisher(settings).publish_job, *arguments)
        os.killpg(worker.pid, signal.SIGKILL)


async def purge_new_account(db_session, publish_job):
    """Return once the worker has purged it; raise TimeoutError otherwise."""
    await create_user(db_session, deleted_at=datetime(2026, 1, 1, tzinfo=UTC))
    await publish_job(PURGE_ACCOUNTS_JOB)
    await wait_until(lambda: db_session.scalar(select(func.count(User.deleted_at) == 0)))


@asynccontextmanager
async def start_blocked_imports(engine, publish_job, *users):
    """Yield once an import waits for its user's lock. On exit the imports continue."""
    async with engine.begin() as connection:
        query = select(User.id).where(User.id.in_([user.id for user in users]))
        await connection.execute(query.with_for_update(key_share=True))
        for user in users:
            await publish_job(PROCESS_IMPORTS_JOB, str(user.id))
        await wait_until(lambda: connection.scalar(BLOCKED_LOCK_QUERY))
        yield


async def wait_until_imported(db_session):
    await wait_until(
        lambda: db_session.scalar(text("SELECT every(finished_at IS NOT NULL) FROM file_imports"))
    )


async def test_worker_resumes_after_postgresql_and_redis_restart(
    db_session, publish_job, database_proxy, redis_proxy
):
    await purge_new_account(db_session, publish_job)
    for proxy in (database_proxy, redis_proxy):
        await proxy.start_outage()
    await asyncio.wait_for(redis_proxy.refusal_event.wait(), WAIT_TIMEOUT_S)
    for proxy in (database_proxy, redis_proxy):
        proxy.end_outage()

    await purge_new_account(db_session, publish_job)

    assert list(await db_session.scalars(select(User))) == []


async def test_worker_survives_losing_redis_during_a_job(
    client, user, db_session, engine, publish_job, redis_proxy
):
    await upload_file(client, build_gpx())
    async with start_blocked_imports(engine, publish_job, user):
        await redis_proxy.start_outage()
        await asyncio.wait_for(redis_proxy.refusal_event.wait(), WAIT_TIMEOUT_S)
    await wait_until_imported(db_session)
    redis_proxy.end_outage()

    await upload_file(client, build_gpx())
    await publish_job(PROCESS_IMPORTS_JOB, str(user.id))
    await wait_until_imported(db_session)

    assert (await get_latest_import(client))["processedCount"] == 1


async def test_imports_leave_a_process_to_other_jobs(
    client, other_client, user, other_user, db_session, engine, publish_job
):
    for uploader in (client, other_client):
        await upload_file(uploader, build_gpx())

    async with start_blocked_imports(engine, publish_job, user, other_user):
        await purge_new_account(db_session, publish_job)

    await wait_until_imported(db_session)
    assert (await get_latest_import(other_client))["counts"]["imported"] == 1
