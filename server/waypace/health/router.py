from typing import Literal

from fastapi import APIRouter, status
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import select

from waypace.kit.database import DbSession
from waypace.kit.redis_options import build_timeout_options
from waypace.kit.schemas import ApiModel
from waypace.kit.settings import AppSettings

router = APIRouter(prefix="/health", tags=["health"])


class ReadinessResponse(ApiModel):
    status: Literal["ok", "degraded"]


async def _ping_redis(redis_url: str) -> bool:
    try:
        async with Redis.from_url(redis_url, **build_timeout_options()) as redis_client:
            return bool(await redis_client.ping())
    except RedisError:
        return False


@router.get("", status_code=status.HTTP_204_NO_CONTENT)
async def check_liveness() -> None:
    """Succeeds while the process handles requests, whatever the state of PostgreSQL and Redis."""


@router.get("/ready")
async def check_readiness(db_session: DbSession, settings: AppSettings) -> ReadinessResponse:
    """503 without PostgreSQL. `degraded` without Redis, because workouts still sync."""
    await db_session.execute(select(1))
    # The connection returns to the pool before the wait for Redis.
    await db_session.commit()
    return ReadinessResponse(status="ok" if await _ping_redis(settings.redis_url) else "degraded")
