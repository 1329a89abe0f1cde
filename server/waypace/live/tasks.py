from datetime import UTC, datetime

from waypace.kit.jobs.job import JobContext
from waypace.live.broadcast import build_manager_options, serialize_payload
from waypace.live.service import apply_timeouts
from waypace.live.viewer_state import build_update


async def apply_live_session_timeouts(context: JobContext, now: datetime | None = None) -> None:
    now = now or datetime.now(UTC)
    async with context.session_factory.begin() as db_session:
        stale_sessions = await apply_timeouts(db_session, now)
    if not stale_sessions:
        return
    # Imported on demand, so that an idle worker stays small.
    from socketio import RedisManager

    manager = RedisManager(write_only=True, **build_manager_options(context.settings))
    for session in stale_sessions:
        update = serialize_payload(build_update(session, now))
        manager.emit("live:update", update, to=str(session.id))
