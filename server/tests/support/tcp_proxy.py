"""A loopback proxy in front of PostgreSQL or Redis, so that a test can simulate an outage."""

import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url


async def forward_stream(reader, writer, forwarding_event):
    with suppress(ConnectionError):
        while chunk := await reader.read(65_536):
            await forwarding_event.wait()
            writer.write(chunk)
            await writer.drain()
    writer.close()


class TcpProxy:
    def __init__(self, target_address):
        self.url = None
        self.refusal_event = asyncio.Event()
        self._target_address = target_address
        self._is_available = True
        self._client_writers = set()
        self._forwarding_event = asyncio.Event()
        self._forwarding_event.set()

    def start_hang(self):
        """Keep connections open, but forward nothing until `end_outage`."""
        self._forwarding_event.clear()

    async def start_outage(self):
        """Close every open connection, and every new one until `end_outage`."""
        self._is_available = False
        for writer in list(self._client_writers):
            writer.close()
            await writer.wait_closed()

    def end_outage(self):
        self._forwarding_event.set()
        self._is_available = True

    async def handle_connection(self, client_reader, client_writer):
        if not self._is_available:
            client_writer.close()
            self.refusal_event.set()
            return
        self._client_writers.add(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target_address)
        await asyncio.gather(
            forward_stream(client_reader, target_writer, self._forwarding_event),
            forward_stream(target_reader, client_writer, self._forwarding_event),
        )
        self._client_writers.remove(client_writer)


@asynccontextmanager
async def start_tcp_proxy(target_url, *, default_port):
    """Yield a proxy whose `url` is `target_url` with the proxy's own host and port."""
    target = make_url(target_url)
    proxy = TcpProxy((target.host or "localhost", target.port or default_port))
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1") as server:
        host, port = server.sockets[0].getsockname()
        proxy.url = target.set(host=host, port=port).render_as_string(hide_password=False)
        try:
            yield proxy
        finally:
            proxy.end_outage()
            await proxy.start_outage()
