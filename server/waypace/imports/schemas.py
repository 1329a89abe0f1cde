from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from waypace.imports.errors import RefusalReason
from waypace.kit.schemas import ApiModel
from waypace.workouts.laps import Lap

ImportOutcome = Literal["imported", "merged", "route", "skipped"]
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


class ImportItemsQuery(ApiModel):
    outcome: ImportOutcome
    after_position: int = Field(default=0, ge=0, le=2**53)
    limit: int = Field(default=50, ge=1, le=200)


class ImportItemResponse(ApiModel):
    id: UUID
    position: int
    name: str = Field(description="The name of the file that the item came from.")
    outcome: ImportOutcome
    skip_reason: SkipReason | None
    is_damaged: bool = Field(description="Only a part of the file was readable.")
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
    device_name: str | None
    is_damaged: bool
    laps: list[Lap]
