from datetime import datetime
from typing import Literal
from uuid import UUID

from waypace.form_tips.schemas import RunningDynamics
from waypace.kit.schemas import ApiModel
from waypace.tracks.schemas import Track
from waypace.workouts.schemas import WorkoutFields

ARCHIVED_WORKOUT_SUFFIX = ".waypace.json"
WAYPACE_NAMESPACE = "urn:waypace:gpx:1"

ExportStatus = Literal["preparing", "ready", "failed"]


class ArchivedWorkout(ApiModel):
    """One file of an account archive. Later releases must keep reading this version."""

    format_version: Literal[1]
    id: UUID
    workout: WorkoutFields
    dynamics: RunningDynamics
    track: Track | None


class AccountExportResponse(ApiModel):
    id: UUID
    status: ExportStatus
    created_at: datetime
    expires_at: datetime
    size_bytes: int | None
    workout_count: int | None
