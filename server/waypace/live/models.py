from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId
from waypace.kit.database import Base


class LiveSession(Base):
    """One link to a recording. Sharing again after Stop creates another session."""

    __tablename__ = "live_sessions"
    __table_args__ = (
        Index(None, "user_id", "workout_id"),
        Index("ix_live_sessions_open", "id", postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    # Not a foreign key: the workout reaches the server only after it is saved.
    workout_id: Mapped[UUID]
    viewer_token_hash: Mapped[str] = mapped_column(unique=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    # When the latest position arrived, by the server's clock; `started_at` before the first.
    updated_at: Mapped[datetime]
    is_stale: Mapped[bool] = mapped_column(server_default=false())
    # The runner has pressed Finish, and has not yet saved, discarded or resumed.
    is_finished: Mapped[bool] = mapped_column(server_default=false())
    position_count: Mapped[int] = mapped_column(server_default="0")
    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]
    # When the phone measured the latest position.
    last_at: Mapped[datetime | None]


class LiveTrailPoint(Base):
    """Deleted when its session ends."""

    __tablename__ = "live_trail_points"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("live_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    sequence_number: Mapped[int] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
