"""Builds the Celery application that runs and schedules the jobs."""

import gc
from collections.abc import Callable
from functools import cache
from typing import TYPE_CHECKING, Any

from celery import Celery
from celery.bootsteps import Step

from waypace.kit.broker_settings import BrokerSettings
from waypace.kit.jobs.bulk_consumer import BulkConsumer
from waypace.kit.jobs.catalog import JOBS
from waypace.kit.jobs.celery_app import create_celery_app
from waypace.kit.jobs.job import Job

if TYPE_CHECKING:
    from waypace.kit.jobs.runner import JobRunner
    from waypace.kit.settings import Settings

WORKER_REDIS_TIMEOUT_S = 30


def create_worker_app(
    broker_settings: BrokerSettings, load_settings: Callable[[], "Settings"]
) -> Celery:
    """Only a worker calls `load_settings` and imports the database code, never the scheduler."""
    app = create_celery_app(broker_settings, redis_timeout_s=WORKER_REDIS_TIMEOUT_S)

    # Built on first use, after the fork.
    @cache
    def get_job_runner() -> "JobRunner":
        from waypace.kit.jobs.runner import JobRunner

        return JobRunner(load_settings())

    class PrepareFork(Step):
        """Refuses invalid settings when the worker starts, and not at its first job."""

        def create(self, parent: Any) -> None:
            load_settings()
            # A collection in a forked process would otherwise copy the pages that it shares.
            gc.freeze()

    def register_job(job: Job) -> None:
        @app.task(name=job.name, shared=False, bind=True)
        def run_job(task: Any, *arguments: str) -> None:
            get_job_runner().run_job(job, arguments, task.request.id)

    for job in JOBS:
        register_job(job)
    app.steps["worker"].add(PrepareFork)
    app.steps["consumer"].add(BulkConsumer)
    app.conf.beat_schedule = {
        job.name: {"task": job.name, "schedule": job.interval} for job in JOBS if job.interval
    }
    return app
