"""Stops a sync inside its transaction, so that a test can inject a fault there."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

from tests.support.polling import wait_until

BLOCKED_LOCK_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@asynccontextmanager
async def start_blocked_sync(engine, client, mutation):
    """Yield the request's task once it has written the workout and waits to write the track."""
    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE workout_tracks IN SHARE MODE"))
        request = client.post("/workouts/sync", json={"mutations": [mutation]})
        request_task = asyncio.create_task(request)
        await wait_until(lambda: connection.scalar(BLOCKED_LOCK_QUERY))
        yield request_task


async def list_workout_titles(client):
    changes = (await client.get("/workouts/changes")).raise_for_status().json()
    return [workout["title"] for workout in changes["workouts"]]
