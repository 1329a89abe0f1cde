from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, false
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import JsonDocument, UserId, WorkoutId
from waypace.kit.database import Base
from waypace.workouts.schemas import WorkoutFields


class ImportFingerprint(Base):
    """A device's workout as it arrived, so that it is recognized after an edit or a deletion."""

    __tablename__ = "import_fingerprints"
    __table_args__ = (Index(None, "user_id", "start_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    # Null once the user has deleted the workout.
    workout_id: Mapped[WorkoutId | None] = mapped_column(index=True)
    start_at: Mapped[datetime]
    duration_s: Mapped[int]
    moving_s: Mapped[int]
    # Null when the source named no sport.
    activity_type_id: Mapped[int | None]
    # A damaged copy matches by its start alone.
    is_damaged: Mapped[bool] = mapped_column(server_default=false())


class WorkoutCopy(Base):
    """One copy of a merged workout, as it arrived. The workout is derived from all of them."""

    __tablename__ = "workout_copies"

    workout_id: Mapped[WorkoutId] = mapped_column(primary_key=True)
    # The id under which a phone uploaded the copy, or else a new one.
    copy_id: Mapped[UUID] = mapped_column(primary_key=True)
    fields: Mapped[WorkoutFields] = mapped_column(JsonDocument(WorkoutFields))
    gzipped_track: Mapped[bytes | None]
    is_damaged: Mapped[bool]


class AppliedMutation(Base):
    """Makes a repeated mutation a no-op, even after later edits from another phone."""

    __tablename__ = "applied_mutations"

    workout_id: Mapped[WorkoutId] = mapped_column(primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)


class SyncState(Base):
    """One row. A new `sync_epoch` tells phones that the database was restored from a backup."""

    __tablename__ = "sync_state"

    sync_epoch: Mapped[UUID] = mapped_column(primary_key=True)
