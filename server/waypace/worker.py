"""The entry point of `celery -A waypace.worker worker` and `celery -A waypace.worker beat`."""

from typing import TYPE_CHECKING

from celery.signals import setup_logging

from waypace.kit.broker_settings import BrokerSettings
from waypace.kit.logs import configure_logging
from waypace.worker_app import create_worker_app

if TYPE_CHECKING:
    from waypace.kit.settings import Settings


def load_settings() -> "Settings":
    from waypace.kit.settings import Settings

    return Settings()


broker_settings = BrokerSettings()
app = create_worker_app(broker_settings, load_settings)


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(broker_settings.log_level)
