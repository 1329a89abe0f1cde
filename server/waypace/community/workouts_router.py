"""Shared workouts, with their likes and comments."""

from uuid import UUID

from fastapi import APIRouter, status

from waypace.auth.dependencies import CurrentUser
from waypace.community import people, reactions, shared_workouts
from waypace.community.dependencies import InteractingUser
from waypace.community.schemas import (
    Audience,
    CommentCreate,
    CommentPage,
    PersonPage,
    SharedWorkout,
    SharedWorkoutPage,
)
from waypace.community.shared_workouts import get_visible_workout
from waypace.kit.dependencies import DbSession
from waypace.kit.pagination import PageCursor

router = APIRouter()


@router.get("/feed")
async def get_feed(
    user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> SharedWorkoutPage:
    return await shared_workouts.list_shared_workouts(db_session, cursor, viewer_id=user.id)


@router.get("/shared-workouts/{workout_id}")
async def get_shared_workout(
    workout_id: UUID, user: CurrentUser, db_session: DbSession, audience: Audience = "friends"
) -> SharedWorkout:
    """With `audience=everyone`, the owner or a friend gets what any other account gets."""
    return await shared_workouts.get_shared_workout(
        db_session, workout_id=workout_id, viewer_id=user.id, audience=audience
    )


@router.get("/shared-workouts/{workout_id}/likes")
async def list_workout_likes(
    workout_id: UUID, user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> PersonPage:
    workout = await get_visible_workout(db_session, workout_id=workout_id, viewer_id=user.id)
    return await people.list_people(db_session, people.select_likers(workout, user.id), cursor)


@router.put("/shared-workouts/{workout_id}/like", status_code=status.HTTP_204_NO_CONTENT)
async def like_workout(workout_id: UUID, user: InteractingUser, db_session: DbSession) -> None:
    workout = await get_visible_workout(db_session, workout_id=workout_id, viewer_id=user.id)
    await reactions.add_like(db_session, workout, user.id)


@router.delete("/shared-workouts/{workout_id}/like", status_code=status.HTTP_204_NO_CONTENT)
async def unlike_workout(workout_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await reactions.remove_like(db_session, workout_id=workout_id, user_id=user.id)


@router.get("/shared-workouts/{workout_id}/comments")
async def list_workout_comments(
    workout_id: UUID, user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> CommentPage:
    await get_visible_workout(db_session, workout_id=workout_id, viewer_id=user.id)
    return await reactions.list_comments(
        db_session, cursor, workout_id=workout_id, viewer_id=user.id
    )


@router.post("/shared-workouts/{workout_id}/comments", status_code=status.HTTP_204_NO_CONTENT)
async def create_comment(
    workout_id: UUID, body: CommentCreate, user: InteractingUser, db_session: DbSession
) -> None:
    workout = await get_visible_workout(db_session, workout_id=workout_id, viewer_id=user.id)
    await reactions.add_comment(db_session, workout, user.id, body)


@router.delete("/comments/{comment_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_comment(comment_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    comment = await reactions.get_deletable_comment(
        db_session, comment_id=comment_id, user_id=user.id
    )
    await reactions.delete_comment(db_session, comment)
