from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, false, func
from sqlalchemy.orm import Mapped, mapped_column

from waypace.imports.errors import RefusalReason
from waypace.imports.schemas import ImportOutcome, OfferedRoute, SkipReason
from waypace.kit.columns import CreatedAt, JsonDocument, UserId, WorkoutId
from waypace.kit.database import Base
from waypace.kit.settings import Settings


class FileImport(Base):
    """One uploaded file or archive, and the progress of its import."""

    __tablename__ = "file_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    file_name: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreatedAt]
    finished_at: Mapped[datetime | None] = mapped_column(index=True)
    failure_reason: Mapped[RefusalReason | None]

    entry_count: Mapped[int | None]
    processed_count: Mapped[int] = mapped_column(server_default="0")
    # The runs that have started since the last progress.
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # `ArchiveQuota.expansion_bytes` of the processed entries, which a later run skips.
    expansion_bytes: Mapped[int] = mapped_column(BigInteger, server_default="0")
    heartbeat_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())

    def get_upload_path(self, settings: Settings) -> Path:
        return settings.get_user_directory(self.user_id) / "imports" / str(self.id)

    def get_listing_path(self, settings: Settings) -> Path:
        return self.get_upload_path(settings).with_suffix(".jsonl")


class ImportItem(Base):
    """One line of an import's report."""

    __tablename__ = "import_items"
    __table_args__ = (Index(None, "import_id", "outcome", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    import_id: Mapped[UUID] = mapped_column(ForeignKey("file_imports.id", ondelete="CASCADE"))
    position: Mapped[int] = mapped_column(BigInteger, Identity())
    name: Mapped[str]
    outcome: Mapped[ImportOutcome]
    skip_reason: Mapped[SkipReason | None]
    is_damaged: Mapped[bool] = mapped_column(default=False)
    is_sport_guessed: Mapped[bool] = mapped_column(server_default=false())
    file_error: Mapped[RefusalReason | None]
    workout_id: Mapped[WorkoutId | None] = mapped_column(index=True)
    route: Mapped[OfferedRoute | None] = mapped_column(JsonDocument(OfferedRoute))
