"""Lets a job start other jobs."""

from collections.abc import Iterable

from waypace.kit.jobs.celery_app import create_celery_app
from waypace.kit.jobs.job import Job
from waypace.kit.settings import Settings


def publish_jobs(settings: Settings, job: Job, arguments: Iterable[str]) -> None:
    """Enqueue `job` once for each of `arguments`."""
    with create_celery_app(settings) as publisher:
        for argument in arguments:
            publisher.send_task(job.name, (argument,), retry=False, ignore_result=True)
