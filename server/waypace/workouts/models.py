from datetime import date, datetime, timedelta, timezone
from uuid import UUID

from sqlalchemy import BigInteger, Index, false, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import JsonDocument, UserId
from waypace.kit.database import Base
from waypace.kit.schemas import Privacy
from waypace.workouts.laps import Lap
from waypace.workouts.schemas import (
    EditKey,
    RaceResult,
    RunGoal,
    TimeRange,
    ValueOrigins,
    WorkoutSource,
    WorkoutTrim,
)


class Workout(Base):
    """A saved workout. A recording in progress exists only on the phone."""

    __tablename__ = "workouts"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(None, "user_id", "start_at"),
        Index(
            "ix_workouts_feed",
            "user_id",
            "privacy",
            "start_at",
            "id",
            postgresql_where=text("privacy <> 'private'"),
        ),
        Index(
            None, "replaces_workout_id", postgresql_where=text("replaces_workout_id IS NOT NULL")
        ),
        Index("ix_workouts_public", "start_at", postgresql_where=text("privacy = 'public'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    # The time of the values that the user has not edited, and the times of the others.
    base_updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    edited_at: Mapped[dict[EditKey, datetime]] = mapped_column(
        JsonDocument(dict[EditKey, datetime]), server_default="{}"
    )
    # Null only until `sync/backfill.py` has upgraded a workout of release 1.0.0.
    origins: Mapped[ValueOrigins | None] = mapped_column(JsonDocument(ValueOrigins))

    activity_type_id: Mapped[int]
    source: Mapped[WorkoutSource]
    start_at: Mapped[datetime]
    utc_offset_min: Mapped[int]
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(server_default="")
    effort: Mapped[int | None]
    privacy: Mapped[Privacy] = mapped_column(server_default="private")
    is_map_hidden: Mapped[bool] = mapped_column(server_default=false())
    is_map_whole: Mapped[bool] = mapped_column(server_default=false())
    is_excluded_from_records: Mapped[bool] = mapped_column(server_default=false())

    duration_s: Mapped[int]
    moving_s: Mapped[int]
    distance_m: Mapped[float | None]
    retained_distance_m: Mapped[float | None]
    elev_gain_m: Mapped[float | None]
    calories: Mapped[int | None]
    avg_hr: Mapped[int | None]
    avg_cadence: Mapped[int | None]
    avg_stride_m: Mapped[float | None]
    has_track: Mapped[bool] = mapped_column(server_default=false())
    track_version: Mapped[int] = mapped_column(server_default="0")
    summary_polyline: Mapped[str | None]
    hr_histogram: Mapped[dict[str, int] | None] = mapped_column(JSONB(none_as_null=True))
    trim: Mapped[WorkoutTrim | None] = mapped_column(JsonDocument(WorkoutTrim))
    goal: Mapped[RunGoal | None] = mapped_column(JsonDocument(RunGoal))
    race: Mapped[RaceResult | None] = mapped_column(JsonDocument(RaceResult))
    laps: Mapped[list[Lap] | None] = mapped_column(JsonDocument(list[Lap]))

    # The part of a run's totals that is faster than running. `records` maintains these three.
    non_running_distance_m: Mapped[float] = mapped_column(server_default="0")
    non_running_s: Mapped[float] = mapped_column(server_default="0")
    suggested_trim: Mapped[TimeRange | None] = mapped_column(JsonDocument(TimeRange))

    # Not foreign keys: a workout recorded offline must sync even if its route or device has been
    # deleted since. They are client input, so a reader checks the referenced row's owner.
    route_id: Mapped[UUID | None]
    device_id: Mapped[UUID | None]
    shoe_id: Mapped[UUID | None]
    replaces_workout_id: Mapped[UUID | None]
    device_name: Mapped[str | None]

    @property
    def local_start_at(self) -> datetime:
        return self.start_at.astimezone(timezone(timedelta(minutes=self.utc_offset_min)))

    @property
    def local_date(self) -> date:
        return self.local_start_at.date()


class WorkoutTombstone(Base):
    """Tells the owner's other phones that a workout was deleted or merged into another."""

    __tablename__ = "workout_tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    workout_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    merged_into_id: Mapped[UUID | None]
