from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import CreatedAt, UserId, WorkoutId
from waypace.kit.database import Base

NotificationKind = Literal["like", "comment", "follow", "plan", "invitation", "challengeComment"]


class Notification(Base):
    """Holds references only, so that it never outlives or contradicts what it reports."""

    __tablename__ = "notifications"
    __table_args__ = (
        ForeignKeyConstraint(
            ["plan_id", "week_number"],
            ["plan_adjustments.plan_id", "plan_adjustments.week_number"],
            ondelete="CASCADE",
        ),
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    kind: Mapped[NotificationKind]
    is_read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreatedAt]

    actor_id: Mapped[UserId | None] = mapped_column(index=True)
    workout_id: Mapped[WorkoutId | None] = mapped_column(index=True)
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    challenge_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("challenges.id", ondelete="CASCADE"), index=True
    )
    plan_id: Mapped[UUID | None] = mapped_column(index=True)
    week_number: Mapped[int | None]
