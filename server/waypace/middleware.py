from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware

from waypace.settings import Settings

# A 48-hour track with every sensor column is about 12 MB of JSON.
MAX_BODY_BYTES = 20 * 1024 * 1024


def add_middleware(app: FastAPI, settings: Settings) -> None:
    """The middleware that is added last runs first."""
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
