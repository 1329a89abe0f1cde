"""One user's notifications and their read state."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.challenges.comments import select_challenge_comments
from waypace.challenges.models import Challenge
from waypace.community.models import Comment
from waypace.community.reactions import select_visible_comments
from waypace.community.schemas import PersonSummary
from waypace.inbox.schemas import NotificationPage, NotificationResponse
from waypace.kit.pagination import Cursor, fetch_page
from waypace.notifications.models import Notification
from waypace.plans.models import PlanAdjustment
from waypace.users.models import User
from waypace.visibility.predicates import build_user_visibility_predicate
from waypace.workouts.models import Workout


def _build_inbox_predicate(user_id: UUID) -> ColumnElement[bool]:
    """A reply shows only while its recipient may see it in its thread."""
    is_actor_visible = build_user_visibility_predicate(Notification.actor_id, viewer_id=user_id)
    is_comment_visible = or_(
        *(
            comments.where(Comment.id == Notification.comment_id).correlate(Notification).exists()
            for comments in (select_visible_comments(user_id), select_challenge_comments(user_id))
        )
    )
    return (
        (Notification.user_id == user_id)
        & (Notification.actor_id.is_(None) | is_actor_visible)
        & (Notification.comment_id.is_(None) | is_comment_visible)
    )


def _build_response(row: Row[*tuple[Any, ...]]) -> NotificationResponse:
    notification: Notification = row.Notification
    subject_id = notification.workout_id or notification.challenge_id
    actor = None
    if notification.actor_id is not None and row.display_name is not None:
        actor = PersonSummary(
            id=notification.actor_id, display_name=row.display_name, photo_id=row.photo_id
        )
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        target_id=subject_id or notification.actor_id or notification.plan_id,
        is_read=notification.is_read,
        created_at=notification.created_at,
        actor=actor,
        workout_title=row.title,
        challenge_name=row.name,
        comment_text=row.text,
        plan_adjustment=row.PlanAdjustment,
    )


async def list_notifications(
    db_session: AsyncSession, user_id: UUID, cursor: Cursor
) -> NotificationPage:
    statement = (
        select(Notification, User.display_name, Workout.title, Comment.text, PlanAdjustment)
        .add_columns(User.photo_id, Challenge.name)
        .outerjoin(User, User.id == Notification.actor_id)
        .outerjoin_from(Notification, Workout, Workout.id == Notification.workout_id)
        .outerjoin_from(Notification, Comment, Comment.id == Notification.comment_id)
        .outerjoin_from(Notification, Challenge, Challenge.id == Notification.challenge_id)
        .outerjoin_from(Notification, PlanAdjustment)
        .where(_build_inbox_predicate(user_id))
    )
    rows, next_cursor = await fetch_page(
        db_session, statement, cursor, order_by=(Notification.created_at, Notification.id)
    )
    items = [_build_response(row) for row in rows]
    return NotificationPage(items=items, next_cursor=next_cursor)


async def count_unread_notifications(db_session: AsyncSession, user_id: UUID) -> int:
    result = await db_session.execute(
        select(func.count()).where(_build_inbox_predicate(user_id), ~Notification.is_read)
    )
    return result.scalar_one()


async def mark_notifications_read(db_session: AsyncSession, user_id: UUID, until: datetime) -> None:
    await db_session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.is_read)
        .where(Notification.created_at <= until)
        .values(is_read=True)
    )
