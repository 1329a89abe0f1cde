"""Lets a request start a job without waiting for Redis."""

import logging
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from kombu.exceptions import OperationalError
from redis import RedisError

from waypace.kit.jobs.job import Job
from waypace.kit.jobs.publishing import JobPublisher

logger = logging.getLogger(__name__)


class JobQueue:
    def __init__(self, publisher: JobPublisher, background_tasks: BackgroundTasks) -> None:
        self._publisher = publisher
        self._background_tasks = background_tasks

    def enqueue_after_commit(self, job: Job, *arguments: str) -> None:
        """Publishing can fail, so also store the work in a row that a scheduled job picks up."""
        self._background_tasks.add_task(self._publish_job, job, arguments)

    def _publish_job(self, job: Job, arguments: tuple[str, ...]) -> None:
        try:
            self._publisher.publish_job(job, *arguments)
        except (OperationalError, RedisError):
            logger.warning("job %s was not published; the scheduler will start it", job.name)


async def get_job_queue(request: Request, background_tasks: BackgroundTasks) -> JobQueue:
    return JobQueue(request.app.state.job_publisher, background_tasks)


AppJobQueue = Annotated[JobQueue, Depends(get_job_queue)]
