from datetime import datetime
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.kit.schemas import ApiModel, Privacy, Timestamp, UserText
from waypace.workouts.laps import Laps

Origin = Literal["calculated", "stated", "entered"]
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


DistanceM = Annotated[float, Field(ge=0, le=20_000_000)]
ElevGainM = Annotated[float, Field(ge=0, le=1_000_000)]
Calories = Annotated[int, Field(ge=0, le=500_000)]
AvgHr = Annotated[int, Field(ge=0, le=300)]
AvgCadence = Annotated[int, Field(ge=0, le=600)]
AvgStrideM = Annotated[float, Field(ge=0, le=10)]
ActivityTypeId = Annotated[int, AfterValidator(validate_activity_type_id)]
UtcOffsetMin = Annotated[int, Field(ge=MIN_UTC_OFFSET_MIN, le=MAX_UTC_OFFSET_MIN)]
Title = Annotated[UserText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Notes = Annotated[UserText, Field(max_length=MAX_NOTES_LENGTH)]
Effort = Annotated[int, Field(ge=1, le=10)]


class WorkoutMetrics(ApiModel):
    """The values that follow from a workout's track, and so change with a trim."""

    duration_s: DurationS
    moving_s: DurationS
    distance_m: DistanceM | None
    retained_distance_m: DistanceM | None = Field(
        default=None, description="The distance, while the activity type is one that has none."
    )
    elev_gain_m: ElevGainM | None
    calories: Calories | None
    avg_hr: AvgHr | None
    avg_cadence: AvgCadence | None
    avg_stride_m: AvgStrideM | None
    summary_polyline: SummaryPolyline | None
    hr_histogram: HrHistogram | None


class ValueOrigins(ApiModel):
    """Where each value came from. Entered by the user beats stated by a device beats calculated."""

    activity_type_id: Origin = "calculated"
    title: Origin = "calculated"
    notes: Origin = "calculated"
    # Also the origin of `start_at` and `duration_s`.
    moving_s: Origin = "calculated"
    distance_m: Origin = "calculated"
    elev_gain_m: Origin = "calculated"
    calories: Origin = "calculated"
    avg_hr: Origin = "calculated"
    avg_cadence: Origin = "calculated"
    avg_stride_m: Origin = "calculated"


class TimeRange(ApiModel):
    """Seconds after the untrimmed start."""

    start_offset_s: DurationS
    end_offset_s: DurationS


class WorkoutTrim(TimeRange):
    """The kept part of the track.

    The workout's `startAt` is `startOffsetS` later than the untrimmed start. The stored track
    stays whole, and `originalMetrics` keeps the untrimmed values, so a trim can be undone.
    """

    original_metrics: WorkoutMetrics


class RunGoal(ApiModel):
    kind: Literal["pace", "distance", "duration", "calories"]
    value: float = Field(
        gt=0, le=1_000_000, description="Seconds per kilometre, metres, seconds or kilocalories."
    )


class RaceResult(ApiModel):
    """The official distance and time, which can differ from the measured ones."""

    distance_m: float = Field(ge=100, le=1_000_000)
    duration_s: int = Field(ge=1, le=MAX_DURATION_S)


class WorkoutFields(WorkoutMetrics):
    """A new field needs a default, and a rule in `sync/merge_policy.py`."""

    activity_type_id: ActivityTypeId
    start_at: Timestamp
    utc_offset_min: UtcOffsetMin
    title: Title
    notes: Notes
    effort: Effort | None
    privacy: Privacy
    is_map_hidden: bool
    is_map_whole: bool = Field(
        default=False, description="A public workout shows its uncut map to everyone."
    )
    is_excluded_from_records: bool = False
    shoe_id: UUID | None
    trim: WorkoutTrim | None
    source: WorkoutSource
    route_id: UUID | None
    device_id: UUID | None
    device_name: Annotated[UserText, Field(max_length=100)] | None
    goal: RunGoal | None
    race: RaceResult | None = None
    laps: Laps | None = Field(default=None, description="Of the untrimmed workout, in order.")
    replaces_workout_id: UUID | None = Field(
        default=None, description="The phone's recording that this watch workout began as."
    )
    origins: ValueOrigins | None = Field(
        default=None, description="Null in a workout that release 1.0.0 wrote."
    )

    def get_origin(self, field_name: str) -> Origin:
        origin: Origin = getattr(self.origins or ValueOrigins(), field_name)
        return origin

    def replace_values(self, **values: Any) -> Self:
        return self.model_copy(update=values)

    def replace_origins(self, **origins: Origin) -> Self:
        return self.replace_values(
            origins=(self.origins or ValueOrigins()).model_copy(update=origins)
        )


# The units of an edit, by their names on the wire. `workouts/editing.py` lists their fields.
EditKey = Literal[
    "activityTypeId",
    "title",
    "notes",
    "effort",
    "privacy",
    "isMapHidden",
    "isMapWhole",
    "isExcludedFromRecords",
    "race",
    "shoeId",
    "startAt",
    "movingS",
    "distanceM",
    "calories",
    "trim",
]


class WorkoutResponse(WorkoutFields):
    """A workout as its owner sees it. Never return it to another user."""

    id: UUID
    revision: int
    updated_at: datetime
    base_updated_at: datetime = Field(description="The time of every value that `editedAt` lacks.")
    edited_at: dict[EditKey, datetime] = Field(description="When the user last changed each value.")
    has_track: bool
    track_version: int = Field(description="Rises whenever a merge changes the track.")
    suggested_trim: TimeRange | None = Field(
        description="The part to keep of a run that starts or ends faster than running."
    )
