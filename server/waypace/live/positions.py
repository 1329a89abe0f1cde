"""Stores positions. A thousand runners post 67 a second, so each takes one statement."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from waypace.live.models import LiveSession, LiveTrailPoint
from waypace.live.schemas import LivePosition, PositionPayload, UpdatePayload
from waypace.live.service import HAS_ACTIVE_OWNER, IS_OPEN
from waypace.users.models import User

# 50 hours at one position per 15 s. Later positions add no trail point.
MAX_TRAIL_POINT_COUNT = 12_000


@dataclass(frozen=True)
class RunnerIdentity:
    user_id: UUID
    # Compared on each position, so that revoking tokens also affects an open socket.
    token_version: int


def _build_store_statement(
    runner: RunnerIdentity, position: PositionPayload, *, measured_at: datetime, now: datetime
) -> Select[int]:
    """Update the session, extend its trail, and select its new `position_count`."""
    session = (
        update(LiveSession)
        .where(LiveSession.id == position.session_id, IS_OPEN, HAS_ACTIVE_OWNER)
        .where(User.id == runner.user_id, User.token_version == runner.token_version)
        .values(
            last_lat=position.lat,
            last_lng=position.lng,
            last_at=measured_at,
            updated_at=now,
            is_stale=False,
            # A position that was measured before Finish can arrive after it.
            is_finished=LiveSession.is_finished & (LiveSession.updated_at >= measured_at),
            position_count=LiveSession.position_count + 1,
        )
        .returning(
            LiveSession.id, LiveSession.position_count, LiveSession.last_lat, LiveSession.last_lng
        )
        .cte()
    )
    trail_point = insert(LiveTrailPoint).from_select(
        ["session_id", "sequence_number", "lat", "lng"],
        select(session).where(session.c.position_count <= MAX_TRAIL_POINT_COUNT),
    )
    return select(session.c.position_count).add_cte(trail_point.cte())


async def store_position(
    connection: AsyncConnection, runner: RunnerIdentity, position: PositionPayload, now: datetime
) -> UpdatePayload | None:
    """Return the update for viewers, or None unless the session is open and is the runner's."""
    measured_at = min(datetime.fromtimestamp(position.t / 1000, UTC), now)
    statement = _build_store_statement(runner, position, measured_at=measured_at, now=now)
    position_count = await connection.scalar(statement)
    if position_count is None:
        return None
    age_s = (now - measured_at).total_seconds()
    return UpdatePayload(
        status="live",
        position=LivePosition(lat=position.lat, lng=position.lng, age_s=age_s),
        position_count=position_count,
    )
