from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from waypace.exports.schemas import ExportStatus
from waypace.kit.columns import CreatedAt, UserId
from waypace.kit.database import Base
from waypace.kit.settings import Settings

EXPORT_LIFETIME = timedelta(days=7)


class AccountExport(Base):
    """A user's latest archive of all their data."""

    __tablename__ = "account_exports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(unique=True)
    status: Mapped[ExportStatus] = mapped_column(default="preparing")
    created_at: Mapped[CreatedAt]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    workout_count: Mapped[int | None]

    @property
    def expires_at(self) -> datetime:
        return self.created_at + EXPORT_LIFETIME

    def get_archive_path(self, settings: Settings) -> Path:
        """Its directory holds nothing but this export's files."""
        return settings.get_user_directory(self.user_id) / "exports" / str(self.id) / "waypace.zip"
