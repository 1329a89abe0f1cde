from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from redis import Redis

from dev.settings import DevSettings


@contextmanager
def create_temporary_key_prefix() -> Iterator[str]:
    """Yield a new value for `redis_key_prefix`, and delete its keys afterwards."""
    key_prefix = f"waypace-tmp-{uuid4().hex}"
    try:
        yield key_prefix
    finally:
        with Redis.from_url(DevSettings().redis_url) as redis_client:
            for key in redis_client.scan_iter(f"{key_prefix}*", count=1000):
                redis_client.delete(key)
