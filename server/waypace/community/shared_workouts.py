"""The only code that shows a workout to other users. The owner gets what friends get."""

from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.community.schemas import Audience, PersonSummary, SharedWorkout, SharedWorkoutPage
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
from waypace.visibility.redaction import Circle
from waypace.visibility.workout_maps import build_shared_map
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
    db_session: AsyncSession, *, workout_id: UUID, viewer_id: UUID, audience: Audience
) -> SharedWorkout:
    statement = select_shared_workout(workout_id=workout_id, viewer_id=viewer_id)
    rows = (await db_session.execute(statement)).all()
    if not rows:
        raise NotFoundError(f"workout {workout_id} does not exist")
    return (await _load_shared_workouts(db_session, rows, audience))[0]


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


async def _load_shared_workouts(
    db_session: AsyncSession, rows: Rows, audience: Audience = "friends"
) -> list[SharedWorkout]:
    workouts = [row.Workout for row in rows]
    zones = await load_zones_by_user(db_session, {workout.user_id for workout in workouts})
    record_kinds = await list_record_badges(db_session, workouts)
    return await run_in_threadpool(_build_shared_workouts, rows, zones, record_kinds, audience)


def _build_shared_workouts(
    rows: Rows,
    zones_by_user: dict[UUID, tuple[Circle, ...]],
    record_kinds_by_workout: dict[UUID, list[RecordKind]],
    audience: Audience,
) -> list[SharedWorkout]:
    shared_workouts = []
    for row in rows:
        workout: Workout = row.Workout
        is_friend = row.is_friend and audience == "friends"
        shared_map = build_shared_map(workout, zones_by_user[workout.user_id], is_friend=is_friend)
        # A best effort tells how fast a part of the track was, perhaps one inside a zone.
        record_kinds = [
            kind
            for kind in record_kinds_by_workout[workout.id]
            if kind == "longest" or is_friend or shared_map.is_whole
        ]
        shared_workouts.append(
            SharedWorkout(
                id=workout.id,
                owner=PersonSummary(
                    id=workout.user_id, display_name=row.owner_name, photo_id=row.owner_photo_id
                ),
                activity_type_id=workout.activity_type_id,
                title=workout.title,
                privacy=workout.privacy,
                start_at=workout.start_at,
                distance_m=workout.distance_m,
                moving_s=workout.moving_s,
                polyline=shared_map.polyline,
                is_map_whole=shared_map.is_whole,
                record_kinds=record_kinds,
                photo_ids=row.photo_ids,
                like_count=row.like_count,
                comment_count=row.comment_count,
                is_liked=row.is_liked,
            )
        )
    return shared_workouts
