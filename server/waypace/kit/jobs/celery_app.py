from celery import Celery

from waypace.kit.broker_settings import BrokerSettings
from waypace.kit.redis_options import REDIS_TIMEOUT_S, build_timeout_options

# A process that has passed this peak is replaced after its job, which returns the memory.
MAX_WORKER_PROCESS_MEMORY_KIB = 320 * 1024


def create_celery_app(
    settings: BrokerSettings, *, redis_timeout_s: float = REDIS_TIMEOUT_S
) -> Celery:
    app = Celery("waypace", broker=settings.redis_url, set_as_current=False)
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:jobs:",
            **build_timeout_options(redis_timeout_s),
            "max_retries": 0,
            # The scheduler restarts a lost job from its row. kombu would also keep running jobs in
            # Redis, and end the worker when it fails to restore them after a lost connection.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # With late acknowledgement, a queue's prefetch count limits its running jobs.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_max_memory_per_child=MAX_WORKER_PROCESS_MEMORY_KIB,
    )
    return app
