"""Starts, updates and ends live sessions."""

import secrets
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    and_,
    any_,
    delete,
    exists,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.auth.digests import hash_token
from waypace.kit.errors import ConflictError, RateLimitedError
from waypace.live.models import LiveSession, LiveTrailPoint
from waypace.users.models import User
from waypace.workouts.models import Workout, WorkoutTombstone
from waypace.workouts.schemas import MAX_DURATION_S

STALE_TIMEOUT = timedelta(minutes=10)
END_TIMEOUT = timedelta(hours=12)
MAX_RECORDING_DURATION = timedelta(seconds=MAX_DURATION_S)
MAX_SESSION_COUNT_PER_HOUR = 30

HAS_ACTIVE_OWNER = and_(LiveSession.user_id == User.id, User.deleted_at.is_(None))
IS_OPEN = LiveSession.ended_at.is_(None)


def is_premium_recording(user: User, started_at: datetime | None, now: datetime) -> bool:
    """The recording started before `premium_until` and can still be in progress."""
    if started_at is None or started_at < now - MAX_RECORDING_DURATION:
        return False
    return user.has_premium(started_at)


async def start_session(
    db_session: AsyncSession, *, user_id: UUID, workout_id: UUID, now: datetime
) -> tuple[LiveSession, str]:
    """Return the session and its viewer token. The caller holds `lock_user`."""
    if await _is_workout_synced(db_session, user_id=user_id, workout_id=workout_id):
        raise ConflictError(f"workout {workout_id} is already saved or discarded")
    await _enforce_session_limit(db_session, user_id, now)
    viewer_token = secrets.token_urlsafe(24)
    session = LiveSession(
        user_id=user_id,
        workout_id=workout_id,
        viewer_token_hash=hash_token(viewer_token),
        started_at=now,
        updated_at=now,
    )
    db_session.add(session)
    await db_session.flush()
    return session, viewer_token


async def mark_session_finished(
    db_session: AsyncSession, *, session_id: UUID, user_id: UUID, now: datetime
) -> None:
    await db_session.execute(
        update(LiveSession)
        .where(IS_OPEN, LiveSession.id == session_id, LiveSession.user_id == user_id)
        .values(is_finished=True, updated_at=now)
    )


async def end_sessions(
    db_session: AsyncSession, *conditions: ColumnElement[bool], now: datetime
) -> None:
    """End the open sessions that match `conditions`, and erase their positions."""
    result = await db_session.scalars(
        update(LiveSession)
        .where(IS_OPEN, *conditions)
        .values(ended_at=now, last_lat=None, last_lng=None, last_at=None)
        .returning(LiveSession.id)
    )
    if session_ids := list(result):
        await db_session.execute(
            delete(LiveTrailPoint).where(LiveTrailPoint.session_id.in_(session_ids))
        )


async def apply_timeouts(db_session: AsyncSession, now: datetime) -> Sequence[LiveSession]:
    """Return the sessions that became stale."""
    is_inactive = LiveSession.updated_at <= now - END_TIMEOUT
    is_too_long = LiveSession.started_at <= now - MAX_RECORDING_DURATION
    await end_sessions(db_session, is_inactive | is_too_long, now=now)
    result = await db_session.scalars(
        update(LiveSession)
        .where(IS_OPEN, ~LiveSession.is_stale, LiveSession.updated_at <= now - STALE_TIMEOUT)
        .values(is_stale=True)
        .returning(LiveSession)
    )
    return result.all()


async def filter_open_session_ids(
    db_session: AsyncSession, session_ids: Collection[UUID]
) -> set[UUID]:
    is_listed = LiveSession.id == any_(literal(list(session_ids), ARRAY(Uuid)))
    query = select(LiveSession.id).where(is_listed, IS_OPEN, HAS_ACTIVE_OWNER)
    return set(await db_session.scalars(query))


async def _is_workout_synced(db_session: AsyncSession, *, user_id: UUID, workout_id: UUID) -> bool:
    is_saved = exists().where(Workout.id == workout_id, Workout.user_id == user_id)
    is_discarded = exists().where(
        WorkoutTombstone.workout_id == workout_id, WorkoutTombstone.user_id == user_id
    )
    return bool(await db_session.scalar(select(is_saved | is_discarded)))


async def _enforce_session_limit(db_session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Counted in PostgreSQL, so that a session can start while Redis is down."""
    result = await db_session.execute(
        select(func.count()).where(
            LiveSession.user_id == user_id, LiveSession.started_at > now - timedelta(hours=1)
        )
    )
    if result.scalar_one() >= MAX_SESSION_COUNT_PER_HOUR:
        raise RateLimitedError(
            f"live sessions are limited to {MAX_SESSION_COUNT_PER_HOUR}/hour", retry_after_s=3600
        )
