from dataclasses import dataclass
from datetime import timedelta
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from waypace.kit.database import SessionFactory
    from waypace.kit.settings import Settings

BULK_QUEUE_NAME = "bulk"
TIME_SLICE_S = 10


@dataclass(frozen=True)
class JobContext:
    settings: "Settings"
    session_factory: "SessionFactory"


@dataclass(frozen=True)
class Job:
    """Work for the Celery worker. A job may run twice, so its handler must be idempotent."""

    # "module:function". The coroutine function is called with a JobContext and the enqueued
    # arguments, and commits its own transactions.
    handler_path: str
    # The scheduler runs the job, without arguments, at this interval.
    interval: timedelta | None = None
    # Work that grows with an account's data. Its handler stops after TIME_SLICE_S, and returns
    # True to be enqueued again. With the same arguments, one run waits and one runs at most.
    is_bulk: bool = False

    @property
    def name(self) -> str:
        return self.handler_path.partition(":")[2]
