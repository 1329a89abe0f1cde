from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import CreatedAt, UserId
from waypace.kit.database import Base
from waypace.users.models import User


class PrivacyZone(Base):
    """A circle inside which other users see nothing of this user's tracks."""

    __tablename__ = "privacy_zones"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # The offset centre. The position that the zone protects is not stored.
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[float]
    # Set while only this workout needs the zone. Showing its whole map then removes the zone.
    workout_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workouts.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        Index(None, "followee_id", "created_at", "follower_id"),
    )

    follower_id: Mapped[UserId] = mapped_column(primary_key=True)
    followee_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreatedAt]


# Nearly empty, since deleted accounts are purged. Every visibility check probes it.
Index("ix_users_deleted", User.id, postgresql_where=User.deleted_at.is_not(None))
