from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from waypace.imports.errors import RefusalReason
from waypace.kit.schemas import ApiModel
from waypace.workouts.laps import Lap

ImportOutcome = Literal["imported", "merged", "route", "skipped", "restored", "other"]
SkipReason = Literal[RefusalReason, "already_imported"]


class OfferedRoute(ApiModel):
    """A file without times. `POST /routes` saves it."""

    name: str
    polyline: str
    distance_m: float


class ImportCounts(ApiModel):
    imported: int
    merged: int = Field(description="Duplicates that added something to an existing workout.")
    route: int
    skipped: int


class ImportProgress(ApiModel):
    id: UUID
    file_name: str
    created_at: datetime
    finished_at: datetime | None
    entry_count: int | None = Field(description="Null until the worker has listed the files.")
    processed_count: int
    failure_reason: RefusalReason | None = Field(description="Why the whole upload was refused.")


class ImportResponse(ImportProgress):
    counts: ImportCounts
    restored_count: int = Field(description="The kinds of account data that were restored.")
    other_file_count: int = Field(description="The archive's files that hold no workout.")
    guessed_sport_count: int
    duplicate_count: int = Field(
        default=0, description="The part of `counts.skipped` that the account already had."
    )
    skip_reason: SkipReason | None = Field(description="Set if exactly one item was skipped.")


class ImportItemsQuery(ApiModel):
    outcome: ImportOutcome
    is_duplicate: bool | None = Field(
        default=None, description="Whether `skipReason` is `already_imported`. Without it, both."
    )
    after_position: int = Field(default=0, ge=0, le=2**53)
    limit: int = Field(default=50, ge=1, le=200)


class ImportItemResponse(ApiModel):
    id: UUID
    position: int
    name: str = Field(description="The item's file, its row in an index, or the restored data.")
    outcome: ImportOutcome
    skip_reason: SkipReason | None
    is_damaged: bool = Field(description="Only a part of the file was readable.")
    is_sport_guessed: bool = Field(description="Only the speed gave the sport.")
    file_error: RefusalReason | None = Field(
        description="Why the workout came from its row in the index alone."
    )
    workout_id: UUID | None
    route: OfferedRoute | None


class InspectedWorkout(ApiModel):
    """An item of the output of `waypace inspect-file`."""

    start_at: datetime
    duration_s: int
    moving_s: int
    distance_m: float | None
    elev_gain_m: float | None
    avg_hr: int | None
    avg_cadence: int | None
    point_count: int
    track_distance_m: float | None
    track_elev_gain_m: float | None
    activity_type: str
    is_type_inferred: bool
    title: str
    notes: str
    device_name: str | None
    is_damaged: bool
    laps: list[Lap]
