"""One user's notifications and their read state."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.community.models import Comment
from waypace.community.schemas import PersonSummary
from waypace.inbox.schemas import NotificationPage, NotificationResponse
from waypace.kit.pagination import Cursor, fetch_page
from waypace.notifications.models import Notification
from waypace.plans.models import PlanAdjustment
from waypace.users.models import User
from waypace.visibility.predicates import build_user_visibility_predicate
from waypace.workouts.models import Workout


def _build_inbox_predicate(user_id: UUID) -> ColumnElement[bool]:
    is_actor_visible = build_user_visibility_predicate(Notification.actor_id, viewer_id=user_id)
    return (Notification.user_id == user_id) & (Notification.actor_id.is_(None) | is_actor_visible)


def _build_actor(actor_id: UUID | None, display_name: str | None) -> PersonSummary | None:
    if actor_id is None or display_name is None:
        return None
    return PersonSummary(id=actor_id, display_name=display_name)


async def list_notifications(
    db_session: AsyncSession, user_id: UUID, cursor: Cursor
) -> NotificationPage:
    statement = (
        select(Notification, User.display_name, Workout.title, Comment.text, PlanAdjustment)
        .outerjoin(User, User.id == Notification.actor_id)
        .outerjoin_from(Notification, Workout, Workout.id == Notification.workout_id)
        .outerjoin_from(Notification, Comment, Comment.id == Notification.comment_id)
        .outerjoin_from(Notification, PlanAdjustment)
        .where(_build_inbox_predicate(user_id))
    )
    rows, next_cursor = await fetch_page(
        db_session, statement, cursor, order_by=(Notification.created_at, Notification.id)
    )
    items = [
        NotificationResponse(
            id=notification.id,
            kind=notification.kind,
            target_id=notification.workout_id or notification.actor_id or notification.plan_id,
            is_read=notification.is_read,
            created_at=notification.created_at,
            actor=_build_actor(notification.actor_id, actor_name),
            workout_title=workout_title,
            comment_text=comment_text,
            plan_adjustment=plan_adjustment,
        )
        for notification, actor_name, workout_title, comment_text, plan_adjustment, *_ in rows
    ]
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
