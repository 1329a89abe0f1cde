"""Likes and comments. Every write is idempotent, because the app retries queued requests."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.community.models import Comment, Like
from waypace.community.schemas import CommentCreate, CommentPage, CommentResponse, PersonSummary
from waypace.kit.errors import NotFoundError
from waypace.kit.pagination import AnySelect, Cursor, fetch_page
from waypace.notifications.models import Notification
from waypace.notifications.service import NotificationEvent, add_notification, add_notifications
from waypace.users.models import User
from waypace.users.storage_quota import ROW_OVERHEAD_BYTES, reserve_storage
from waypace.visibility.predicates import (
    build_unblocked_predicate,
    build_user_visibility_predicate,
    build_visibility_predicate,
)
from waypace.workouts.models import Workout


async def add_like(db_session: AsyncSession, workout: Workout, user_id: UUID) -> None:
    await db_session.execute(
        insert(Like).values(workout_id=workout.id, user_id=user_id).on_conflict_do_nothing()
    )
    event = NotificationEvent(workout.user_id, "like", actor_id=user_id, workout_id=workout.id)
    await add_notification(db_session, event)


async def remove_like(db_session: AsyncSession, *, workout_id: UUID, user_id: UUID) -> None:
    await db_session.execute(delete(Like).filter_by(workout_id=workout_id, user_id=user_id))
    await db_session.execute(
        delete(Notification).filter_by(kind="like", workout_id=workout_id, actor_id=user_id)
    )


async def insert_comment(
    db_session: AsyncSession, fields: CommentCreate, *, user_id: UUID, **thread_ids: UUID
) -> bool:
    """`thread_ids` has a `workout_id` or a `challenge_id`. False for a comment that exists."""
    await reserve_storage(db_session, user_id, ROW_OVERHEAD_BYTES + len(fields.model_dump_json()))
    statement = insert(Comment).values(
        id=fields.id, text=fields.text, user_id=user_id, **thread_ids
    )
    comment_id = await db_session.scalar(statement.on_conflict_do_nothing().returning(Comment.id))
    return comment_id is not None


async def add_comment(
    db_session: AsyncSession, workout: Workout, user_id: UUID, fields: CommentCreate
) -> None:
    """Notifies the owner, and the others who have written in the thread."""
    if not await insert_comment(db_session, fields, user_id=user_id, workout_id=workout.id):
        return
    author_ids = await db_session.scalars(
        select(Comment.user_id).where(Comment.workout_id == workout.id, Comment.text.is_not(None))
    )
    events = [
        NotificationEvent(recipient_id, "comment", user_id, workout.id, fields.id)
        for recipient_id in {workout.user_id, *author_ids}
    ]
    await add_notifications(db_session, events)


async def get_deletable_comment(
    db_session: AsyncSession, *, comment_id: UUID, user_id: UUID
) -> Comment:
    """A comment can be deleted by its author and by the workout's owner."""
    comment = await db_session.scalar(
        select(Comment)
        .join(Workout, Workout.id == Comment.workout_id)
        .where(
            Comment.id == comment_id, (Comment.user_id == user_id) | (Workout.user_id == user_id)
        )
    )
    if comment is None:
        raise NotFoundError(f"comment {comment_id} does not exist")
    return comment


async def delete_comment(db_session: AsyncSession, comment: Comment) -> None:
    comment.text = None
    await db_session.execute(delete(Notification).filter_by(comment_id=comment.id))


def select_visible_comments(viewer_id: UUID) -> AnySelect:
    """A block between a comment's author and the workout's owner hides it from everyone."""
    return (
        select(Comment, User.display_name, User.photo_id)
        .join(User, User.id == Comment.user_id)
        .join(Workout, Workout.id == Comment.workout_id)
        .where(
            Comment.text.is_not(None),
            build_user_visibility_predicate(Comment.user_id, viewer_id=viewer_id),
            build_unblocked_predicate(Comment.user_id, Workout.user_id),
            build_visibility_predicate(Workout.user_id, Workout.privacy, viewer_id=viewer_id),
        )
    )


async def list_comments(
    db_session: AsyncSession, cursor: Cursor, *, workout_id: UUID, viewer_id: UUID
) -> CommentPage:
    statement = select_visible_comments(viewer_id).where(Comment.workout_id == workout_id)
    return await fetch_comment_page(db_session, statement, cursor)


async def fetch_comment_page(
    db_session: AsyncSession, statement: AnySelect, cursor: Cursor
) -> CommentPage:
    """`statement` selects a comment, and its author's name and photo id."""
    rows, next_cursor = await fetch_page(
        db_session, statement, cursor, order_by=(Comment.created_at, Comment.id)
    )
    items = [
        CommentResponse(
            id=comment.id,
            author=PersonSummary(id=comment.user_id, display_name=author_name, photo_id=photo_id),
            text=comment.text,
            created_at=comment.created_at,
        )
        for comment, author_name, photo_id, *_ in rows
    ]
    return CommentPage(items=items, next_cursor=next_cursor)
