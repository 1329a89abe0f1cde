"""Writes notifications, in the transaction of the change that they report."""

from dataclasses import asdict, astuple, dataclass
from uuid import UUID, uuid5

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.notifications.models import Notification, NotificationKind


@dataclass(frozen=True)
class NotificationEvent:
    user_id: UUID
    kind: NotificationKind
    actor_id: UUID | None = None
    workout_id: UUID | None = None
    comment_id: UUID | None = None
    plan_id: UUID | None = None
    week_number: int | None = None
    challenge_id: UUID | None = None

    @property
    def notification_id(self) -> UUID:
        """Derived from the fields, so that a repeated event has one notification."""
        return uuid5(self.user_id, ":".join(str(value) for value in astuple(self) if value))


async def add_notifications(db_session: AsyncSession, events: list[NotificationEvent]) -> None:
    """Nobody is notified of their own action."""
    rows = [
        {"id": event.notification_id, **asdict(event)}
        for event in events
        if event.actor_id != event.user_id
    ]
    if rows:
        await db_session.execute(insert(Notification).values(rows).on_conflict_do_nothing())


async def add_notification(db_session: AsyncSession, event: NotificationEvent) -> None:
    await add_notifications(db_session, [event])


async def remove_notification(db_session: AsyncSession, event: NotificationEvent) -> None:
    await db_session.execute(delete(Notification).filter_by(id=event.notification_id))
