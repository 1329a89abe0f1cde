"""A client-side deadline for PostgreSQL. A hung server enforces no timeout, and keeps TCP alive."""

from typing import Any

import psycopg
from psycopg.pq import TransactionStatus


def build_connection_class(response_timeout_s: float) -> type[psycopg.AsyncConnection[Any]]:
    class TimedConnection(psycopg.AsyncConnection[Any]):
        async def wait(self, *arguments: Any, **options: Any) -> Any:
            """psycopg calls this for every round trip, the pool's ping and a commit included."""
            options.setdefault("timeout", response_timeout_s)
            try:
                return await super().wait(*arguments, **options)
            except psycopg.OperationalError:
                # The response is outstanding, so the pool must replace this connection.
                if self.info.transaction_status == TransactionStatus.ACTIVE:
                    await self.close()
                raise

    return TimedConnection
