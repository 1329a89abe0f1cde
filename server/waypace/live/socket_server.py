"""The Socket.IO events of live tracking."""

import asyncio
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Literal

import socketio
from fastapi import FastAPI
from limits import parse
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from waypace.auth.tokens import authenticate_access_token
from waypace.kit.database import SessionFactory
from waypace.kit.errors import UnauthorizedError
from waypace.kit.settings import Settings
from waypace.live import viewer_state
from waypace.live.broadcast import build_manager_options, serialize_payload
from waypace.live.positions import RunnerIdentity, store_position
from waypace.live.schemas import ConnectPayload, JoinPayload, PositionPayload
from waypace.live.viewer_registry import ViewerRegistry

MAX_MESSAGE_BYTES = 4096
# A burst of events must leave most of the pool to HTTP requests.
MAX_DATABASE_CONNECTION_COUNT = 5
EVENT_LIMIT_PER_CONNECTION = parse("120/minute")

PositionAck = Literal["stored", "denied", "invalid", "rate_limited"]


@dataclass(frozen=True)
class Connection:
    # None for a viewer.
    runner: RunnerIdentity | None
    rate_limiter: FixedWindowRateLimiter = field(
        default_factory=lambda: FixedWindowRateLimiter(MemoryStorage())
    )


class LiveEventHandlers:
    def __init__(
        self, server: socketio.AsyncServer, session_factory: SessionFactory, settings: Settings
    ) -> None:
        self._server = server
        self._session_factory = session_factory
        self._settings = settings
        self._database_semaphore = asyncio.Semaphore(MAX_DATABASE_CONNECTION_COUNT)
        self._viewers = ViewerRegistry(server, session_factory)

    async def handle_connect(self, sid: str, _environ: object, auth: object) -> None:
        runner = await self._authenticate_runner(auth) if auth else None
        await self._server.save_session(sid, Connection(runner))

    async def handle_disconnect(self, sid: str, _reason: str) -> None:
        await self._viewers.remove_viewer(sid)

    async def handle_position(self, sid: str, payload: object = None) -> PositionAck:
        connection: Connection = await self._server.get_session(sid)
        if not await connection.rate_limiter.hit(EVENT_LIMIT_PER_CONNECTION):
            return "rate_limited"
        try:
            position = PositionPayload.model_validate(payload)
        except ValidationError:
            return "invalid"
        if connection.runner and await self._publish_position(connection.runner, position):
            return "stored"
        await self._emit_denied(sid)
        return "denied"

    async def handle_join(self, sid: str, payload: object = None) -> None:
        connection: Connection = await self._server.get_session(sid)
        if not await connection.rate_limiter.hit(EVENT_LIMIT_PER_CONNECTION):
            return
        try:
            viewer_token = JoinPayload.model_validate(payload).viewer_token
        except ValidationError:
            await self._emit_denied(sid)
            return
        async with self._database_semaphore, self._session_factory() as db_session:
            session_id = await viewer_state.find_session_id(db_session, viewer_token)
            if session_id is None:
                await self._emit_denied(sid)
                return
            # Entering the room before reading the state leaves no gap between the two.
            await self._viewers.add_viewer(sid, session_id)
            state = await viewer_state.load_stored_state(db_session, session_id, datetime.now(UTC))
        if state is None:
            await self._viewers.emit_end(sid)
        else:
            await self._server.emit(
                "live:update", serialize_payload(state), to=sid, ignore_queue=True
            )

    async def _authenticate_runner(self, auth: object) -> RunnerIdentity:
        try:
            access_token = ConnectPayload.model_validate(auth).access_token
            async with self._database_semaphore, self._session_factory() as db_session:
                user = await authenticate_access_token(db_session, access_token, self._settings)
        except (ValidationError, UnauthorizedError) as error:
            raise socketio.exceptions.ConnectionRefusedError("unauthorized") from error
        except SQLAlchemyError as error:
            raise socketio.exceptions.ConnectionRefusedError("service_unavailable") from error
        return RunnerIdentity(user.id, user.token_version)

    async def _publish_position(self, runner: RunnerIdentity, position: PositionPayload) -> bool:
        now = datetime.now(UTC)
        async with self._database_semaphore, self._session_factory() as db_session:
            # One statement is atomic without the round trips of BEGIN and COMMIT.
            db_connection = await db_session.connection(
                execution_options={"isolation_level": "AUTOCOMMIT"}
            )
            update = await store_position(db_connection, runner, position, now)
        if update is None:
            return False
        room = str(position.session_id)
        await self._server.emit("live:update", serialize_payload(update), to=room)
        return True

    async def _emit_denied(self, sid: str) -> None:
        await self._server.emit("live:denied", to=sid, ignore_queue=True)


def mount_socket_server(app: FastAPI, settings: Settings) -> None:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(**build_manager_options(settings)),
        # Long polling would need each client's requests to reach the same API process.
        transports=["websocket"],
        # A phone's Origin header is arbitrary. No cookie is used, so an origin grants nothing.
        cors_allowed_origins="*",
        cors_credentials=False,
        # One event at a time per connection keeps a runner's positions in order.
        async_handlers=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    handlers = LiveEventHandlers(server, app.state.session_factory, settings)
    server.on("connect", handlers.handle_connect)
    server.on("disconnect", handlers.handle_disconnect)
    server.on("live:position", handlers.handle_position)
    server.on("live:join", handlers.handle_join)
    app.mount("/socket.io", socketio.ASGIApp(server, socketio_path=None))
