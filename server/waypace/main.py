"""The API. Serve it with `uvicorn waypace.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from waypace.auth.request_slots import RequestSlotMiddleware
from waypace.imports.limits import MAX_UPLOAD_BYTES, UPLOAD_PATH
from waypace.kit.database import (
    REQUEST_STATEMENT_TIMEOUT_S,
    create_database_engine,
    create_session_factory,
)
from waypace.kit.error_handlers import register_error_handlers
from waypace.kit.jobs.publishing import JobPublisher
from waypace.kit.logs import configure_logging
from waypace.kit.middleware import add_middleware
from waypace.kit.rate_limit import RateLimiter
from waypace.kit.schemas import ErrorResponse
from waypace.kit.settings import Settings
from waypace.live.socket_server import mount_socket_server
from waypace.photos.schemas import MAX_PHOTO_BODY_BYTES, PHOTO_UPLOAD_PATH
from waypace.premium.verifier import PurchaseVerifier
from waypace.routers import ROUTERS
from waypace.web.static_files import mount_static_files

SYNC_PATH = "/workouts/sync"
MULTIPART_OVERHEAD_BYTES = 4096
MAX_BODY_BYTES_BY_PATH = {
    # A 48-hour track with every sensor column is about 12 MB of JSON.
    SYNC_PATH: 20 * 1024**2,
    UPLOAD_PATH: MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    PHOTO_UPLOAD_PATH: MAX_PHOTO_BODY_BYTES,
}
# A second sync of an account could only wait for the first one's lock.
SLOT_COUNTS_BY_PATH = {SYNC_PATH: 1, UPLOAD_PATH: 2, PHOTO_UPLOAD_PATH: 1}


def create_app(
    settings: Settings | None = None, *, purchase_verifier: PurchaseVerifier | None = None
) -> FastAPI:
    """Without a `purchase_verifier` the server accepts no receipt."""
    settings = settings or Settings()
    configure_logging(settings.log_level)
    engine = create_database_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        statement_timeout_s=REQUEST_STATEMENT_TIMEOUT_S,
    )

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        # Every full collection would otherwise stall all requests to scan the imported modules.
        gc.freeze()
        yield
        await engine.dispose()

    app = FastAPI(
        title="Waypace",
        version=version("waypace"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        separate_input_output_schemas=False,
        # The interactive documentation pages load scripts from other hosts.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.session_factory = create_session_factory(engine)
    app.state.rate_limiter = RateLimiter(settings)
    app.state.job_publisher = JobPublisher(settings)
    app.state.purchase_verifier = purchase_verifier
    register_error_handlers(app)
    app.add_middleware(RequestSlotMiddleware, SLOT_COUNTS_BY_PATH)
    add_middleware(app, settings, MAX_BODY_BYTES_BY_PATH)
    for router in ROUTERS:
        app.include_router(router)
    mount_static_files(app)
    mount_socket_server(app, settings)
    return app
