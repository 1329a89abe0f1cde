from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import CreatedAt, UserId
from waypace.kit.database import Base
from waypace.users.storage_quota import FILE_SIZE_INFO

PhotoSize = Literal["thumbnail", "full"]


class Photo(Base):
    """The row of a removed photo remains, so that a retried upload cannot restore it."""

    __tablename__ = "photos"
    __table_args__ = (
        Index("ix_photos_removed", "id", postgresql_where=text("is_removed AND size_bytes > 0")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Null for a profile photo, and for a removed photo whose workout is deleted.
    workout_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workouts.id", ondelete="SET NULL"), index=True
    )
    # Of both files. Zero once they are deleted.
    size_bytes: Mapped[int] = mapped_column(info=FILE_SIZE_INFO)
    is_removed: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreatedAt]
