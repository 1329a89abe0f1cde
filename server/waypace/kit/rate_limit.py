"""Rate limits. Those of single actions are counted in Redis, so they hold across API processes."""

import hashlib
import logging
import math
from time import monotonic, time
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request
from limits import RateLimitItem, parse
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from redis.asyncio import ConnectionPool

from waypace.kit.dependencies import AppSettings
from waypace.kit.errors import RateLimitedError
from waypace.kit.redis_options import build_timeout_options
from waypace.kit.settings import Settings

USER_REQUEST_LIMIT = "1200/minute"
# A mobile carrier puts many phones behind one address.
ADDRESS_REQUEST_LIMIT = "6000/minute"
REDIS_RETRY_INTERVAL_S = 10

logger = logging.getLogger(__name__)


class RateLimiter:
    """Each method raises RateLimitedError beyond its limit."""

    def __init__(self, settings: Settings) -> None:
        # `limits` would refuse a URL without a port, which every other client here accepts.
        pool: Any = ConnectionPool.from_url(settings.redis_url, **build_timeout_options())
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            wrap_exceptions=True,
            connection_pool=pool,
        )
        self._redis_strategy = FixedWindowRateLimiter(storage)
        self._memory_strategy = FixedWindowRateLimiter(MemoryStorage())
        self._redis_retry_time_s = -math.inf
        self._multiplier = settings.rate_limit_multiplier
        self._user_rate = self._parse_limit(USER_REQUEST_LIMIT)
        self._address_rate = self._parse_limit(ADDRESS_REQUEST_LIMIT)

    async def count_user_request(self, user_id: UUID) -> None:
        await self._count_request(self._user_rate, f"user:{user_id}")

    async def count_address_request(self, address: str | None) -> None:
        await self._count_request(self._address_rate, f"address:{address}")

    async def enforce_limit(self, limit: str, *, action: str, subject: object) -> None:
        """Count one `action` by `subject` against `limit`, such as "5/minute"."""
        rate = self._parse_limit(limit)
        subject_hash = hashlib.sha256(str(subject).encode()).hexdigest()
        if not await self._count_action(rate, action, subject_hash):
            raise RateLimitedError(
                f"{action} is limited to {rate}", retry_after_s=rate.get_expiry()
            )

    def _parse_limit(self, limit: str) -> RateLimitItem:
        rate = parse(limit)
        rate.amount *= self._multiplier
        return rate

    async def _count_request(self, rate: RateLimitItem, subject: str) -> None:
        """Counted in this process, so that an ordinary request never waits for Redis."""
        if not await self._memory_strategy.hit(rate, subject):
            window = await self._memory_strategy.get_window_stats(rate, subject)
            raise RateLimitedError(
                f"requests are limited to {rate}",
                retry_after_s=math.ceil(window.reset_time - time()),
            )

    async def _count_action(self, rate: RateLimitItem, *identifiers: str) -> bool:
        # Without the interval, every request would wait for the timeout of an unresponsive Redis.
        if monotonic() >= self._redis_retry_time_s:
            try:
                return await self._redis_strategy.hit(rate, *identifiers)
            except StorageError:
                self._redis_retry_time_s = monotonic() + REDIS_RETRY_INTERVAL_S
                logger.warning("Redis is unreachable; rate limits are counted per process")
        return await self._memory_strategy.hit(rate, *identifiers)


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]


def get_client_address(request: Request) -> str | None:
    return request.client.host if request.client else None


async def enforce_address_limit(
    request: Request, settings: AppSettings, rate_limiter: AppRateLimiter
) -> None:
    await rate_limiter.enforce_limit(
        settings.address_rate_limit,
        action="unauthenticated_request",
        subject=get_client_address(request),
    )
