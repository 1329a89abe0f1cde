"""The entry point of `celery -A waypace.worker worker` and `celery -A waypace.worker beat`."""

from waypace.jobs.worker_app import create_worker_app
from waypace.settings import Settings

app = create_worker_app(Settings())
