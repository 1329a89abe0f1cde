"""Puts jobs into Redis."""

from collections.abc import Iterable, Sequence
from contextlib import closing
from functools import cached_property
from typing import TYPE_CHECKING
from uuid import uuid4

from redis import Redis

from waypace.kit.broker_settings import BrokerSettings
from waypace.kit.jobs.job import BULK_QUEUE_NAME, Job
from waypace.kit.redis_options import build_timeout_options

if TYPE_CHECKING:
    from celery import Celery

# Frees a job whose message was lost while its marker was not.
WAITING_MARKER_LIFETIME_S = 300


class JobPublisher:
    """Marks each waiting bulk job with a Redis key, which is lost together with the queue."""

    def __init__(self, settings: BrokerSettings) -> None:
        self._settings = settings
        self._redis = Redis.from_url(settings.redis_url, **build_timeout_options())
        self._key_prefix = f"{settings.redis_key_prefix}:jobs:waiting"

    @cached_property
    def _celery_app(self) -> "Celery":
        # Imported on demand, so that an idle API process stays small.
        from waypace.kit.jobs.celery_app import create_celery_app

        return create_celery_app(self._settings)

    def publish_job(self, job: Job, *arguments: str) -> None:
        """Does nothing for a bulk job that already waits with the same `arguments`."""
        task_id = str(uuid4())
        if job.is_bulk and not self._redis.set(
            self._build_marker_key(job, arguments), task_id, nx=True, ex=WAITING_MARKER_LIFETIME_S
        ):
            return
        self._celery_app.send_task(
            job.name,
            arguments,
            task_id=task_id,
            queue=BULK_QUEUE_NAME if job.is_bulk else None,
            retry=False,
            ignore_result=True,
        )

    def delete_waiting_marker(self, job: Job, arguments: Sequence[str], task_id: str) -> None:
        """A marker with another `task_id` belongs to a later message, which still waits."""
        key = self._build_marker_key(job, arguments)
        if self._redis.get(key) == task_id.encode():
            self._redis.delete(key)

    def close(self) -> None:
        self._celery_app.close()
        self._redis.close()

    def _build_marker_key(self, job: Job, arguments: Sequence[str]) -> str:
        return ":".join((self._key_prefix, job.name, *arguments))


def publish_jobs(settings: BrokerSettings, job: Job, arguments: Iterable[str]) -> None:
    """Enqueue `job` once for each of `arguments`."""
    with closing(JobPublisher(settings)) as publisher:
        for argument in arguments:
            publisher.publish_job(job, argument)
