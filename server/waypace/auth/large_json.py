"""Requests that carry a track or a photo, which can be megabytes of JSON."""

import asyncio
import json
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param
from pydantic_core import from_json

from waypace.auth.tokens import decode_access_token
from waypace.kit.dependencies import get_settings


def _parse_json(body: bytes) -> Any:
    try:
        return from_json(body)
    except ValueError:
        # `from_json` refuses a lone surrogate, which must reject one mutation and not its batch.
        return json.loads(body)


class LargeJsonRequest(Request):
    async def json(self) -> Any:
        """Parse the body with pydantic, which reads numbers several times as fast as `json`."""
        return await asyncio.to_thread(_parse_json, await self.body())


class LargeJsonRoute(APIRoute):
    """Verifies the access token first, since FastAPI parses a body before any dependency runs."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        if self.body_field is None:
            return handle_request

        async def handle_large_request(request: Request) -> Response:
            _, access_token = get_authorization_scheme_param(request.headers.get("Authorization"))
            decode_access_token(access_token, await get_settings(request))
            return await handle_request(LargeJsonRequest(request.scope, request.receive))

        return handle_large_request
