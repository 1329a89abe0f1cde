"""The entry point of `celery -A waypace.worker worker` and `celery -A waypace.worker beat`."""

from celery.signals import setup_logging

from waypace.kit.logs import configure_logging
from waypace.kit.settings import Settings
from waypace.worker_app import create_worker_app

settings = Settings()
app = create_worker_app(settings)


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(settings.log_level)
