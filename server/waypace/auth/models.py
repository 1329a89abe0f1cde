from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId
from waypace.kit.database import Base


class RefreshToken(Base):
    """One signed-in phone."""

    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class DeletedSession(Base):
    """A refresh token of a deleted account. It tells that phone to erase its copy of the data."""

    __tablename__ = "deleted_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
