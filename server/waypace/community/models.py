from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import CreatedAt, UserId, WorkoutId
from waypace.kit.database import Base
from waypace.users.models import User

ContentKind = Literal["person", "workout", "comment", "route", "photo", "challenge"]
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
    # A comment is in the thread of a workout or of a challenge.
    workout_id: Mapped[WorkoutId | None]
    challenge_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("challenges.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
    # None after deletion. The row remains, so that a retried request cannot restore the comment.
    text: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class FriendLink(Base):
    __tablename__ = "friend_links"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    invite_token: Mapped[str] = mapped_column(unique=True)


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
