"""Stores positions. A thousand runners post 67 a second, so each takes one prebuilt statement."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from waypace.live.models import LiveSession, LiveTrailPoint
from waypace.live.schemas import LivePosition, PositionPayload, UpdatePayload
from waypace.live.service import HAS_ACTIVE_OWNER, IS_OPEN
from waypace.users.models import User

# 50 hours at one position per 15 s. Later positions add no trail point.
MAX_TRAIL_POINT_COUNT = 12_000

UPDATED_SESSION = (
    update(LiveSession)
    .where(LiveSession.id == bindparam("live_session_id"), IS_OPEN, HAS_ACTIVE_OWNER)
    .where(User.id == bindparam("runner_id"), User.token_version == bindparam("token_version"))
    .values(
        last_lat=bindparam("position_lat"),
        last_lng=bindparam("position_lng"),
        last_at=bindparam("measured_at"),
        updated_at=bindparam("now"),
        is_stale=False,
        position_count=LiveSession.position_count + 1,
    )
    .returning(
        LiveSession.id, LiveSession.position_count, LiveSession.last_lat, LiveSession.last_lng
    )
    .cte()
)
INSERTED_TRAIL_POINT = (
    insert(LiveTrailPoint)
    .from_select(
        ["session_id", "sequence_number", "lat", "lng"],
        select(UPDATED_SESSION).where(UPDATED_SESSION.c.position_count <= MAX_TRAIL_POINT_COUNT),
    )
    .cte()
)
STORE_POSITION = select(UPDATED_SESSION.c.position_count).add_cte(INSERTED_TRAIL_POINT)


@dataclass(frozen=True)
class RunnerIdentity:
    user_id: UUID
    # Compared on each position, so that revoking tokens also affects an open socket.
    token_version: int


async def store_position(
    connection: AsyncConnection, runner: RunnerIdentity, position: PositionPayload, now: datetime
) -> UpdatePayload | None:
    """Return the update for viewers, or None unless the session is open and is the runner's."""
    measured_at = min(datetime.fromtimestamp(position.t / 1000, UTC), now)
    parameters = {
        "live_session_id": position.session_id,
        "runner_id": runner.user_id,
        "token_version": runner.token_version,
        "position_lat": position.lat,
        "position_lng": position.lng,
        "measured_at": measured_at,
        "now": now,
    }
    position_count = await connection.scalar(STORE_POSITION, parameters)
    if position_count is None:
        return None
    age_s = (now - measured_at).total_seconds()
    return UpdatePayload(
        status="live",
        position=LivePosition(lat=position.lat, lng=position.lng, age_s=age_s),
        position_count=position_count,
    )
