"""A workout's file in an account archive. Every later release must read what these models wrote.

They repeat the API's fields on purpose, so that a change to the API does not change the format.
A new field needs a default. The API's limits apply on import, in `build_workout_fields`.
"""

from datetime import datetime
from typing import Literal
from uuid import UUID

from waypace.form_tips.schemas import RunningDynamics
from waypace.kit.schemas import ApiModel
from waypace.tracks.schemas import Track
from waypace.workouts.schemas import WorkoutFields

ARCHIVED_WORKOUT_SUFFIX = ".waypace.json"


class ArchivedMetrics(ApiModel):
    duration_s: int
    moving_s: int
    distance_m: float | None
    retained_distance_m: float | None = None
    elev_gain_m: float | None
    calories: int | None
    avg_hr: int | None
    avg_cadence: int | None
    avg_stride_m: float | None
    summary_polyline: str | None
    hr_histogram: dict[str, int] | None


class ArchivedTrim(ApiModel):
    start_offset_s: int
    end_offset_s: int
    original_metrics: ArchivedMetrics


class ArchivedGoal(ApiModel):
    kind: str
    value: float


class ArchivedSpeedRange(ApiModel):
    min_mps: float
    max_mps: float


class ArchivedStep(ApiModel):
    kind: str
    distance_m: int | None
    duration_s: int | None
    intensity: str | None
    speed_range: ArchivedSpeedRange | None
    hr_zone: int | None


class ArchivedLap(ApiModel):
    start_ms: int
    end_ms: int
    moving_s: float
    distance_m: float | None
    avg_hr: int | None
    step: ArchivedStep | None
    is_automatic: bool


class ArchivedRace(ApiModel):
    distance_m: float
    duration_s: int


class ArchivedOrigins(ApiModel):
    activity_type_id: str = "calculated"
    title: str = "calculated"
    notes: str = "calculated"
    moving_s: str = "calculated"
    distance_m: str = "calculated"
    elev_gain_m: str = "calculated"
    calories: str = "calculated"
    avg_hr: str = "calculated"
    avg_cadence: str = "calculated"
    avg_stride_m: str = "calculated"


class ArchivedFields(ArchivedMetrics):
    activity_type_id: int
    start_at: datetime
    utc_offset_min: int
    title: str
    notes: str
    effort: int | None
    privacy: str
    is_map_hidden: bool
    shoe_id: UUID | None
    trim: ArchivedTrim | None
    source: str
    route_id: UUID | None
    device_id: UUID | None
    device_name: str | None
    goal: ArchivedGoal | None
    is_map_whole: bool = False
    is_excluded_from_records: bool = False
    replaces_workout_id: UUID | None = None
    origins: ArchivedOrigins | None = None
    laps: list[ArchivedLap] | None = None
    race: ArchivedRace | None = None


class ArchivedDynamics(ApiModel):
    ground_contact_ms: float | None
    vertical_oscillation_mm: float | None


class ArchivedWorkout(ApiModel):
    format_version: Literal[1]
    id: UUID
    workout: ArchivedFields
    dynamics: ArchivedDynamics
    # `Track` is a stored format itself, so its fields are never removed or made required.
    track: Track | None

    def build_workout_fields(self) -> WorkoutFields:
        return WorkoutFields.model_validate(self.workout.model_dump())

    def build_dynamics(self) -> RunningDynamics:
        return RunningDynamics.model_validate(self.dynamics)
