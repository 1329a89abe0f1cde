"""Rate limits, counted in Redis so that they hold across API processes."""

import hashlib
from typing import Annotated

from fastapi import Depends, Request
from limits import parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from waypace.errors import RateLimitedError, ServiceUnavailableError
from waypace.settings import AppSettings, Settings

REDIS_TIMEOUT_S = 1


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
        )
        self._strategy = FixedWindowRateLimiter(storage)

    async def enforce_limit(self, limit: str, *, action: str, subject: object) -> None:
        """Count one `action` by `subject`; raise RateLimitedError beyond `limit` ("5/minute")."""
        rate = parse(limit)
        subject_hash = hashlib.sha256(str(subject).encode()).hexdigest()
        try:
            is_allowed = await self._strategy.hit(rate, action, subject_hash)
        except StorageError as error:
            raise ServiceUnavailableError("the rate limit store is unreachable") from error
        if not is_allowed:
            raise RateLimitedError(
                f"{action} is limited to {limit}", retry_after_s=rate.get_expiry()
            )


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]


async def enforce_address_limit(
    request: Request, settings: AppSettings, rate_limiter: AppRateLimiter
) -> None:
    address = request.client.host if request.client else None
    await rate_limiter.enforce_limit(
        settings.address_rate_limit, action="unauthenticated_request", subject=address
    )
