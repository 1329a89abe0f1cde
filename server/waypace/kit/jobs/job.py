from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from waypace.kit.database import SessionFactory
from waypace.kit.settings import Settings


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory


@dataclass(frozen=True)
class Job:
    """Work for the Celery worker. A job may run twice, so its handler must be idempotent."""

    # Called with a JobContext and the enqueued arguments. It commits its own transactions.
    handler: Callable[..., Coroutine[Any, Any, None]]
    # The scheduler runs the job, without arguments, at this interval.
    interval: timedelta | None = None

    @property
    def name(self) -> str:
        return self.handler.__name__
