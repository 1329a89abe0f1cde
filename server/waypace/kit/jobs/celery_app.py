from celery import Celery

from waypace.kit.redis_options import REDIS_TIMEOUT_S, build_timeout_options
from waypace.kit.settings import Settings


def create_celery_app(settings: Settings, *, redis_timeout_s: float = REDIS_TIMEOUT_S) -> Celery:
    app = Celery("waypace", broker=settings.redis_url, set_as_current=False)
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:jobs:",
            **build_timeout_options(redis_timeout_s),
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )
    return app
