from typing import Literal
from uuid import UUID

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import CreatedAt, UserId, WorkoutId
from waypace.kit.database import Base
from waypace.users.models import User

ContentKind = Literal["person", "workout", "comment", "route"]
ReportReason = Literal["harassment", "inappropriate", "spam", "privacy", "other"]


class Like(Base):
    __tablename__ = "likes"

    workout_id: Mapped[WorkoutId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreatedAt]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "workout_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    workout_id: Mapped[WorkoutId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    # None after deletion. The row remains, so that a retried request cannot restore the comment.
    text: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    author_id: Mapped[UserId] = mapped_column(index=True)
    content_kind: Mapped[ContentKind]
    content_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[CreatedAt]


SEARCH_NAME = func.normalize_search_text(User.display_name).label("search_name")

Index(
    "ix_users_search_name",
    SEARCH_NAME,
    postgresql_using="gin",
    postgresql_ops={"search_name": "gin_trgm_ops"},
)
