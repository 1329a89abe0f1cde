"""The API. Serve it with `uvicorn waypace.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from waypace.database import create_database_engine, create_session_factory
from waypace.error_handlers import register_error_handlers
from waypace.jobs.celery_app import create_celery_app
from waypace.live.socket_server import mount_socket_server
from waypace.logs import configure_logging
from waypace.middleware import add_middleware
from waypace.premium.verifier import PurchaseVerifier
from waypace.rate_limit import RateLimiter
from waypace.routers import ROUTERS
from waypace.schemas import ErrorResponse
from waypace.settings import Settings
from waypace.web.static_files import mount_static_files


def create_app(
    settings: Settings | None = None, *, purchase_verifier: PurchaseVerifier | None = None
) -> FastAPI:
    """Without a `purchase_verifier` the server accepts no receipt."""
    settings = settings or Settings()
    configure_logging(settings.log_level)
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)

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
    app.state.job_publisher = create_celery_app(settings)
    app.state.purchase_verifier = purchase_verifier
    register_error_handlers(app)
    add_middleware(app, settings)
    for router in ROUTERS:
        app.include_router(router)
    mount_static_files(app)
    mount_socket_server(app, settings)
    return app
