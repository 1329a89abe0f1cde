import asyncio
import os
import signal
import subprocess
import sys
from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from tests.factories import create_user
from tests.support.api_process import SERVER_DIRECTORY, build_environment
from tests.support.polling import WAIT_TIMEOUT_S, wait_until
from waypace.account.tasks import PURGE_ACCOUNTS_JOB
from waypace.kit.jobs.celery_app import create_celery_app
from waypace.users.models import User


@pytest.fixture
def job_publisher(database_proxy, settings):
    """Publishes to a real worker that reaches PostgreSQL and Redis through the proxies."""
    environment = build_environment(
        database_url=database_proxy.url,
        **settings.model_dump(include={"redis_url", "redis_key_prefix", "upload_directory"}),
    )
    with subprocess.Popen(
        [sys.executable, "-m", "dev.worker"], cwd=SERVER_DIRECTORY, env=environment, process_group=0
    ) as worker:
        yield create_celery_app(settings)
        os.killpg(worker.pid, signal.SIGKILL)


async def purge_new_account(db_session, job_publisher):
    """Return once the worker has purged it; raise TimeoutError otherwise."""
    await create_user(db_session, deleted_at=datetime(2026, 1, 1, tzinfo=UTC))
    await asyncio.to_thread(job_publisher.send_task, PURGE_ACCOUNTS_JOB.name)
    await wait_until(lambda: db_session.scalar(select(func.count(User.deleted_at) == 0)))


async def test_worker_resumes_after_postgresql_and_redis_restart(
    db_session, job_publisher, database_proxy, redis_proxy
):
    await purge_new_account(db_session, job_publisher)
    for proxy in (database_proxy, redis_proxy):
        await proxy.start_outage()
    await asyncio.wait_for(redis_proxy.refusal_event.wait(), WAIT_TIMEOUT_S)
    for proxy in (database_proxy, redis_proxy):
        proxy.end_outage()

    await purge_new_account(db_session, job_publisher)

    assert list(await db_session.scalars(select(User))) == []
