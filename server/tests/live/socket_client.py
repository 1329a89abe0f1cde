import asyncio
import time

import socketio

EVENT_TIMEOUT_S = 20


class SocketClient:
    """A real Socket.IO client that queues the events it receives."""

    def __init__(self):
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._events = asyncio.Queue()
        self.socket.on("*", lambda name, payload=None: self._events.put_nowait((name, payload)))

    async def receive_event(self):
        return await asyncio.wait_for(self._events.get(), EVENT_TIMEOUT_S)

    async def join_session(self, viewer_token):
        await self.socket.emit("live:join", {"viewerToken": viewer_token})
        return await self.receive_event()

    async def post_position(self, session_id, **overrides):
        """Return the server's acknowledgement."""
        position = {
            "sessionId": str(session_id),
            "lat": 60.17,
            "lng": 24.94,
            "t": time.time() * 1000,
        }
        return await self.socket.call(
            "live:position", position | overrides, timeout=EVENT_TIMEOUT_S
        )
