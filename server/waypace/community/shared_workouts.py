"""The only code that shows a workout to other users. It always redacts, also for the owner."""

from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.community.schemas import PersonSummary, SharedWorkout, SharedWorkoutPage
from waypace.community.workout_queries import (
    FEED_PAGE_SIZE,
    select_feed_page,
    select_profile_page,
    select_shared_workout,
)
from waypace.kit.errors import NotFoundError
from waypace.kit.pagination import Cursor, Rows, split_page
from waypace.records.schemas import RecordKind
from waypace.records.service import list_record_badges
from waypace.visibility.predicates import build_visibility_predicate
from waypace.visibility.redaction import Circle, redact_summary_polyline
from waypace.visibility.zones import load_zones_by_user
from waypace.workouts.models import Workout


async def get_visible_workout(
    db_session: AsyncSession, *, workout_id: UUID, viewer_id: UUID
) -> Workout:
    is_visible = build_visibility_predicate(Workout.user_id, Workout.privacy, viewer_id=viewer_id)
    workout = await db_session.scalar(select(Workout).where(Workout.id == workout_id, is_visible))
    if workout is None:
        raise NotFoundError(f"workout {workout_id} does not exist")
    return workout


async def get_shared_workout(
    db_session: AsyncSession, *, workout_id: UUID, viewer_id: UUID
) -> SharedWorkout:
    statement = select_shared_workout(workout_id=workout_id, viewer_id=viewer_id)
    rows = (await db_session.execute(statement)).all()
    if not rows:
        raise NotFoundError(f"workout {workout_id} does not exist")
    return (await _load_shared_workouts(db_session, rows))[0]


async def list_shared_workouts(
    db_session: AsyncSession, cursor: Cursor, *, viewer_id: UUID, owner_id: UUID | None = None
) -> SharedWorkoutPage:
    """A page of the workouts of `owner_id`, or without one, of the viewer's feed."""
    result = await db_session.execute(
        select_feed_page(cursor, viewer_id=viewer_id)
        if owner_id is None
        else select_profile_page(cursor, owner_id=owner_id, viewer_id=viewer_id)
    )
    rows, next_cursor = split_page(result.all(), FEED_PAGE_SIZE)
    items = await _load_shared_workouts(db_session, rows)
    return SharedWorkoutPage(items=items, next_cursor=next_cursor)


async def _load_shared_workouts(db_session: AsyncSession, rows: Rows) -> list[SharedWorkout]:
    workouts = [row.Workout for row in rows]
    zones = await load_zones_by_user(db_session, {workout.user_id for workout in workouts})
    record_kinds = await list_record_badges(db_session, workouts)
    return await run_in_threadpool(_build_shared_workouts, rows, zones, record_kinds)


def _build_shared_workouts(
    rows: Rows,
    zones_by_user: dict[UUID, tuple[Circle, ...]],
    record_kinds_by_workout: dict[UUID, list[RecordKind]],
) -> list[SharedWorkout]:
    return [
        SharedWorkout(
            id=workout.id,
            owner=PersonSummary(id=workout.user_id, display_name=owner_name),
            activity_type_id=workout.activity_type_id,
            title=workout.title,
            privacy=workout.privacy,
            start_at=workout.start_at,
            # Exact totals would tell how far the track continues inside a zone.
            distance_m=None if workout.distance_m is None else round(workout.distance_m, -2),
            moving_s=max(round(workout.moving_s / 60), 1) * 60,
            polyline=_redact_polyline(workout, zones_by_user[workout.user_id]),
            record_kinds=record_kinds_by_workout[workout.id],
            like_count=like_count,
            comment_count=comment_count,
            is_liked=is_liked,
        )
        for workout, owner_name, like_count, comment_count, is_liked, *_ in rows
    ]


def _redact_polyline(workout: Workout, zones: tuple[Circle, ...]) -> str | None:
    if workout.summary_polyline is None or workout.is_map_hidden or workout.privacy == "private":
        return None
    return redact_summary_polyline(workout.summary_polyline, zones)
