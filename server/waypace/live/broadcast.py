"""What the API and the worker share to reach viewers. A session's room is named by its id."""

from typing import Any

from waypace.kit.redis_options import build_timeout_options
from waypace.kit.schemas import ApiModel
from waypace.kit.settings import Settings


def build_manager_options(settings: Settings) -> dict[str, Any]:
    """The arguments of `socketio.AsyncRedisManager` and `socketio.RedisManager`."""
    return {
        "url": settings.redis_url,
        "channel": f"{settings.redis_key_prefix}:live",
        "redis_options": build_timeout_options(),
    }


def serialize_payload(payload: ApiModel) -> dict[str, Any]:
    return payload.model_dump(mode="json", by_alias=True)
