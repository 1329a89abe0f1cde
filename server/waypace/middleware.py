from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from waypace.imports.limits import MAX_UPLOAD_BYTES, UPLOAD_PATH
from waypace.settings import Settings

# A 48-hour track with every sensor column is about 12 MB of JSON.
MAX_BODY_BYTES = 20 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096


class BodyLimitMiddleware:
    """Gives file uploads a higher limit than every other request."""

    def __init__(self, app: ASGIApp) -> None:
        self._default_app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)
        self._upload_app = RequestBodyLimitMiddleware(
            app, MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path") == scope.get("root_path", "") + UPLOAD_PATH
        await (self._upload_app if is_upload else self._default_app)(scope, receive, send)


def add_middleware(app: FastAPI, settings: Settings) -> None:
    """The middleware that is added last runs first."""
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
