import asyncio
from typing import Literal

from fastapi import APIRouter, Request, status
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from waypace.kit.database import SessionFactory
from waypace.kit.dependencies import AppSettings
from waypace.kit.errors import ServiceUnavailableError
from waypace.kit.redis_options import build_timeout_options
from waypace.kit.schemas import ApiModel

READINESS_TIMEOUT_S = 3

router = APIRouter(prefix="/health", tags=["health"])


class ReadinessResponse(ApiModel):
    status: Literal["ok", "degraded"]


async def _ping_database(session_factory: SessionFactory) -> bool:
    try:
        async with session_factory() as db_session:
            return bool(await db_session.scalar(select(1)))
    except SQLAlchemyError:
        return False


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
async def check_readiness(request: Request, settings: AppSettings) -> ReadinessResponse:
    """503 without PostgreSQL. `degraded` without Redis, because workouts still sync."""
    # The ping is left to end by itself, since cancelling it waits for a hung PostgreSQL too.
    ping = asyncio.create_task(_ping_database(request.app.state.session_factory))
    await asyncio.wait([ping], timeout=READINESS_TIMEOUT_S)
    if not (ping.done() and ping.result()):
        raise ServiceUnavailableError(f"no response of the database in {READINESS_TIMEOUT_S} s")
    return ReadinessResponse(status="ok" if await _ping_redis(settings.redis_url) else "degraded")
