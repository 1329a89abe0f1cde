"""What applies to every HTTP request. Plain ASGI classes avoid BaseHTTPMiddleware's extra task."""

import asyncio
import logging
import secrets
import time
from collections.abc import Mapping
from datetime import UTC, datetime

from fastapi import FastAPI, HTTPException, Request, status
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waypace.kit.error_handlers import build_error_response
from waypace.kit.errors import ContentTooLargeError, InternalError, RateLimitedError
from waypace.kit.logs import REQUEST_ID_HEADER, current_request_id
from waypace.kit.rate_limit import get_client_address, get_rate_limiter
from waypace.kit.settings import Settings

MAX_BODY_BYTES = 256 * 1024
# The longest wait for the next part of a body.
READ_TIMEOUT_S = 30

logger = logging.getLogger("waypace.requests")


def get_route_path(scope: Scope) -> str:
    return str(scope["path"]).removeprefix(scope.get("root_path", ""))


class HttpMiddleware:
    """Passes WebSocket and lifespan events on unchanged."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.handle_request if scope["type"] == "http" else self._app
        await handler(scope, receive, send)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        raise NotImplementedError


class RequestLogMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        # The id lasts until the request's task ends, so uvicorn's traceback also carries it.
        current_request_id.set(secrets.token_hex(8))
        Request(scope).state.received_at = datetime.now(UTC)
        start_time_s = time.perf_counter()
        status_code = InternalError.status_code

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, current_request_id.get())
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "method=%s route=%s status=%d duration_ms=%.1f",
                scope["method"],
                # The template, because a path can hold a share token.
                getattr(scope.get("route"), "path", "-"),
                status_code,
                (time.perf_counter() - start_time_s) * 1000,
            )


class AddressLimitMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        request = Request(scope)
        rate_limiter = await get_rate_limiter(request)
        try:
            await rate_limiter.count_address_request(get_client_address(request))
        except RateLimitedError as error:
            await build_error_response(error)(scope, receive, send)
        else:
            await self._app(scope, receive, send)


class BodyLimitMiddleware(HttpMiddleware):
    def __init__(self, app: ASGIApp, max_body_bytes_by_path: Mapping[str, int]) -> None:
        super().__init__(app)
        self._max_body_bytes_by_path = max_body_bytes_by_path

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_bytes = self._max_body_bytes_by_path.get(get_route_path(scope), MAX_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        # Starlette's middleware counts a chunked body, but refuses a declared size in plain text.
        if declared_bytes > max_bytes:
            message = f"body must have at most {max_bytes} bytes, got {declared_bytes}"
            await build_error_response(ContentTooLargeError(message))(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)


class ReadTimeoutMiddleware(HttpMiddleware):
    """uvicorn waits for a stalled body without limit, also when it shuts down."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        timeout_s: float | None = READ_TIMEOUT_S

        async def receive_with_timeout() -> Message:
            nonlocal timeout_s
            try:
                message = await asyncio.wait_for(receive(), timeout_s)
            except TimeoutError:
                detail = f"no part of the body arrived within {timeout_s} s"
                raise HTTPException(
                    status.HTTP_408_REQUEST_TIMEOUT, detail, {"Connection": "close"}
                ) from None
            # After the body, a call waits for the disconnect.
            if not message.get("more_body"):
                timeout_s = None
            return message

        await self._app(scope, receive_with_timeout, send)


def add_middleware(
    app: FastAPI, settings: Settings, max_body_bytes_by_path: Mapping[str, int]
) -> None:
    """The middleware that is added last runs first."""
    app.add_middleware(ReadTimeoutMiddleware)
    app.add_middleware(BodyLimitMiddleware, max_body_bytes_by_path)
    app.add_middleware(AddressLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    app.add_middleware(RequestLogMiddleware)
