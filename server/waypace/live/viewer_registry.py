import asyncio
import logging
from uuid import UUID

from socketio import AsyncServer
from sqlalchemy.exc import SQLAlchemyError

from waypace.kit.database import SessionFactory
from waypace.live.service import filter_open_session_ids

POLL_INTERVAL_S = 1

logger = logging.getLogger(__name__)


class ViewerRegistry:
    """This process's viewers. One query per second for all of them finds who gets `live:end`.

    Ending a session is therefore only a database write: a workout sync or an account deletion
    does not wait for Redis, and the event is neither lost nor sent for a rolled-back write.
    """

    def __init__(self, server: AsyncServer, session_factory: SessionFactory) -> None:
        self._server = server
        self._session_factory = session_factory
        self._session_ids_by_sid: dict[str, UUID] = {}
        self._poll_task: asyncio.Task[None] | None = None

    async def add_viewer(self, sid: str, session_id: UUID) -> None:
        """Move the socket `sid` to the room of `session_id`."""
        await self.remove_viewer(sid)
        self._session_ids_by_sid[sid] = session_id
        await self._server.enter_room(sid, str(session_id))
        if self._poll_task is None or self._poll_task.done():
            self._poll_task = asyncio.create_task(self._poll_sessions())

    async def remove_viewer(self, sid: str) -> None:
        if session_id := self._session_ids_by_sid.pop(sid, None):
            await self._server.leave_room(sid, str(session_id))

    async def emit_end(self, sid: str) -> None:
        await self.remove_viewer(sid)
        await self._server.emit("live:end", to=sid, ignore_queue=True)

    async def _poll_sessions(self) -> None:
        while self._session_ids_by_sid:
            await asyncio.sleep(POLL_INTERVAL_S)
            try:
                await self._notify_ended_sessions()
            except SQLAlchemyError:
                logger.warning("the query for ended live sessions failed; retrying")

    async def _notify_ended_sessions(self) -> None:
        viewed_ids = set(self._session_ids_by_sid.values())
        async with self._session_factory() as db_session:
            ended_ids = viewed_ids - await filter_open_session_ids(db_session, viewed_ids)
        for sid, session_id in list(self._session_ids_by_sid.items()):
            if session_id in ended_ids:
                await self.emit_end(sid)
