"""Rate limits. Those of single actions are counted in Redis, so they hold across API processes."""

import hashlib
import logging
import math
from collections import Counter
from collections.abc import Hashable
from time import monotonic
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from limits import RateLimitItem, parse
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from waypace.kit.errors import RateLimitedError
from waypace.kit.redis_options import build_timeout_options
from waypace.kit.settings import AppSettings, Settings

MAX_USER_REQUESTS_PER_MINUTE = 1_200
# A mobile carrier puts many phones behind one address.
MAX_ADDRESS_REQUESTS_PER_MINUTE = 6_000
REDIS_RETRY_INTERVAL_S = 10

logger = logging.getLogger(__name__)


class RequestCounter:
    """A per-minute limit in one process. The MemoryStorage of `limits` scans all keys per hit."""

    def __init__(self, max_count: int) -> None:
        self._max_count = max_count
        self._counts: Counter[Hashable] = Counter()
        self._window_end_s = -math.inf

    def count_request(self, subject: Hashable) -> None:
        now_s = monotonic()
        if now_s >= self._window_end_s:
            self._counts.clear()
            self._window_end_s = now_s + 60
        self._counts[subject] += 1
        if self._counts[subject] > self._max_count:
            raise RateLimitedError(
                f"requests are limited to {self._max_count}/minute",
                retry_after_s=math.ceil(self._window_end_s - now_s),
            )


class RateLimiter:
    """Each method raises RateLimitedError beyond its limit."""

    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            wrap_exceptions=True,
            **build_timeout_options(),
        )
        self._redis_strategy = FixedWindowRateLimiter(storage)
        self._fallback_strategy = FixedWindowRateLimiter(MemoryStorage())
        self._redis_retry_time_s = -math.inf
        self._multiplier = settings.rate_limit_multiplier
        self._user_counter = RequestCounter(MAX_USER_REQUESTS_PER_MINUTE * self._multiplier)
        self._address_counter = RequestCounter(MAX_ADDRESS_REQUESTS_PER_MINUTE * self._multiplier)

    def count_user_request(self, user_id: UUID) -> None:
        self._user_counter.count_request(user_id)

    def count_address_request(self, address: str | None) -> None:
        self._address_counter.count_request(address)

    async def enforce_limit(self, limit: str, *, action: str, subject: object) -> None:
        """Count one `action` by `subject` against `limit`, such as "5/minute"."""
        rate = parse(limit)
        rate.amount *= self._multiplier
        subject_hash = hashlib.sha256(str(subject).encode()).hexdigest()
        if not await self._count_action(rate, action, subject_hash):
            raise RateLimitedError(
                f"{action} is limited to {rate}", retry_after_s=rate.get_expiry()
            )

    async def _count_action(self, rate: RateLimitItem, *identifiers: str) -> bool:
        # Without the interval, every request would wait for the timeout of an unresponsive Redis.
        if monotonic() >= self._redis_retry_time_s:
            try:
                return await self._redis_strategy.hit(rate, *identifiers)
            except StorageError:
                self._redis_retry_time_s = monotonic() + REDIS_RETRY_INTERVAL_S
                logger.warning("Redis is unreachable; rate limits are counted per process")
        return await self._fallback_strategy.hit(rate, *identifiers)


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
