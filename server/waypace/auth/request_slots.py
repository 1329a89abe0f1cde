"""Limits how many requests of one account run at a time, so that the others find a connection."""

import asyncio
from collections.abc import Mapping
from contextlib import ExitStack, suppress
from weakref import WeakValueDictionary

from fastapi import Request
from fastapi.security.utils import get_authorization_scheme_param
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waypace.auth.tokens import decode_access_token
from waypace.kit.error_handlers import build_error_response
from waypace.kit.errors import RateLimitedError, UnauthorizedError
from waypace.kit.middleware import HttpMiddleware, get_route_path

DEFAULT_SLOT_COUNT = 4
# Below the app's request timeout of 20 s.
SLOT_TIMEOUT_S = 15


def _find_user_id(request: Request) -> str | None:
    _, access_token = get_authorization_scheme_param(request.headers.get("Authorization"))
    try:
        return str(decode_access_token(access_token, request.app.state.settings)["sub"])
    except UnauthorizedError:
        return None


async def _refuse_request(scope: Scope, receive: Receive, send: Send) -> None:
    # An unread body would keep the connection open, or reset it before the response is read.
    with suppress(HTTPException):
        while (await receive()).get("more_body"):
            pass
    message = f"earlier requests of this account did not end within {SLOT_TIMEOUT_S} s"
    response = build_error_response(RateLimitedError(message, retry_after_s=SLOT_TIMEOUT_S))
    response.headers["Connection"] = "close"
    await response(scope, receive, send)


class RequestSlotMiddleware(HttpMiddleware):
    """A request waits for its slot before its body is read, so it holds almost no memory.

    A POST to a path in `slot_counts_by_path` has slots of its own, since its body can take minutes.
    """

    def __init__(self, app: ASGIApp, slot_counts_by_path: Mapping[str, int]) -> None:
        super().__init__(app)
        self._slot_counts_by_path = slot_counts_by_path
        self._semaphores = WeakValueDictionary[tuple[str, str], asyncio.Semaphore]()

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        user_id = _find_user_id(Request(scope))
        if user_id is None:
            await self._app(scope, receive, send)
            return
        semaphore = self._get_semaphore(user_id, scope)
        try:
            await asyncio.wait_for(semaphore.acquire(), SLOT_TIMEOUT_S)
        except TimeoutError:
            await _refuse_request(scope, receive, send)
            return
        with ExitStack() as slot:
            slot.callback(semaphore.release)

            # The transaction has ended when the response starts, and a download can take long.
            async def release_and_send(message: Message) -> None:
                slot.close()
                await send(message)

            await self._app(scope, receive, release_and_send)

    def _get_semaphore(self, user_id: str, scope: Scope) -> asyncio.Semaphore:
        path = get_route_path(scope)
        if scope["method"] != "POST" or path not in self._slot_counts_by_path:
            path = ""
        slot_count = self._slot_counts_by_path.get(path, DEFAULT_SLOT_COUNT)
        return self._semaphores.setdefault((user_id, path), asyncio.Semaphore(slot_count))
