from typing import Any

from celery.bootsteps import ConsumerStep
from kombu import Consumer, Queue

from waypace.kit.jobs.job import BULK_QUEUE_NAME


class BulkConsumer(ConsumerStep):
    """Gives bulk jobs all of a worker's processes but one, which stays free for the other jobs."""

    requires = ("celery.worker.consumer.tasks:Tasks",)

    def __init__(self, parent: Any, **options: Any) -> None:
        super().__init__(parent, **options)
        self._worker_consumer = parent

    def get_consumers(self, channel: Any) -> list[Consumer]:
        consumer = Consumer(
            channel,
            [Queue(BULK_QUEUE_NAME, routing_key=BULK_QUEUE_NAME)],
            on_message=self._worker_consumer.create_task_handler(),
            accept=["json"],
            prefetch_count=max(1, self._worker_consumer.pool.num_processes - 1),
        )
        return [consumer]
