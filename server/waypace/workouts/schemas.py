from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.kit.schemas import ApiModel, Privacy, Timestamp, UserText

WorkoutSource = Literal["gps", "manual", "import"]

MAX_DURATION_S = 48 * 3600
MAX_TITLE_LENGTH = 100
MAX_NOTES_LENGTH = 2_000
MIN_UTC_OFFSET_MIN = -12 * 60
MAX_UTC_OFFSET_MIN = 14 * 60


def validate_activity_type_id(activity_type_id: int) -> int:
    if activity_type_id not in ACTIVITY_TYPES_BY_ID:
        raise ValueError(f"activity_type_id must be in the catalog, got {activity_type_id}")
    return activity_type_id


DurationS = Annotated[int, Field(ge=0, le=MAX_DURATION_S)]
SummaryPolyline = Annotated[
    str,
    Field(
        max_length=20_000,
        pattern=r"^[ ?-~]+$",
        description="Encoded polylines of precision 5, one per segment, separated by spaces.",
    ),
]
HrHistogram = Annotated[
    dict[Annotated[str, StringConstraints(pattern=r"^[0-9]{1,3}$")], DurationS],
    Field(
        description="Seconds spent at each heart rate, keyed by bpm.",
        json_schema_extra={"additionalProperties": {"type": "integer"}},
    ),
]


class WorkoutMetrics(ApiModel):
    """The values that follow from a workout's track, and so change with a trim."""

    duration_s: DurationS
    moving_s: DurationS
    distance_m: Annotated[float, Field(ge=0, le=20_000_000)] | None
    elev_gain_m: Annotated[float, Field(ge=0, le=1_000_000)] | None
    calories: Annotated[int, Field(ge=0, le=500_000)] | None
    avg_hr: Annotated[int, Field(ge=0, le=300)] | None
    avg_cadence: Annotated[int, Field(ge=0, le=600)] | None
    avg_stride_m: Annotated[float, Field(ge=0, le=10)] | None
    summary_polyline: SummaryPolyline | None
    hr_histogram: HrHistogram | None


class WorkoutTrim(ApiModel):
    """The kept part of the track, in seconds after the untrimmed start.

    The workout's `startAt` is `startOffsetS` later than the untrimmed start. The stored track
    stays whole, and `originalMetrics` keeps the untrimmed values, so a trim can be undone.
    """

    start_offset_s: DurationS
    end_offset_s: DurationS
    original_metrics: WorkoutMetrics


class RunGoal(ApiModel):
    kind: Literal["pace", "distance", "duration", "calories"]
    value: float = Field(
        gt=0, le=1_000_000, description="Seconds per kilometre, metres, seconds or kilocalories."
    )


class EditableWorkoutFields(WorkoutMetrics):
    """What a user can change, directly or through a trim."""

    activity_type_id: Annotated[int, AfterValidator(validate_activity_type_id)]
    start_at: Timestamp
    utc_offset_min: int = Field(ge=MIN_UTC_OFFSET_MIN, le=MAX_UTC_OFFSET_MIN)
    title: UserText = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    notes: UserText = Field(max_length=MAX_NOTES_LENGTH)
    effort: Annotated[int, Field(ge=1, le=10)] | None
    privacy: Privacy
    is_map_hidden: bool
    shoe_id: UUID | None
    trim: WorkoutTrim | None


class WorkoutFields(EditableWorkoutFields):
    source: WorkoutSource
    route_id: UUID | None
    device_id: UUID | None
    device_name: Annotated[UserText, Field(max_length=100)] | None
    goal: RunGoal | None


class WorkoutResponse(WorkoutFields):
    """A workout as its owner sees it. Never return it to another user."""

    id: UUID
    revision: int
    updated_at: datetime
    has_track: bool
