from typing import Any

REDIS_TIMEOUT_S = 1


def build_timeout_options(timeout_s: float = REDIS_TIMEOUT_S) -> dict[str, Any]:
    """The redis-py options that keep an unresponsive Redis from delaying a request."""
    return {"socket_timeout": timeout_s, "socket_connect_timeout": timeout_s}
