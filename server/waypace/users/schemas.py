from datetime import UTC, datetime
from itertools import pairwise
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from waypace.kit.schemas import ApiModel, Timestamp, UserText

MIN_AGE_YEARS = 13
MAX_AGE_YEARS = 110
TIME_ZONES = available_timezones()

# "claimed": the address's real owner has taken it, and `email` holds a placeholder.
EmailStatus = Literal["confirmed", "unconfirmed", "claimed"]
Sex = Literal["female", "male", "other"]
Units = Literal["metric", "imperial"]
CueStat = Literal["duration", "distance", "pace", "elevation", "heartRate", "cadence", "calories"]


def validate_birth_year(birth_year: int) -> int:
    age_years = datetime.now(UTC).year - birth_year
    if not MIN_AGE_YEARS <= age_years <= MAX_AGE_YEARS:
        raise ValueError(
            f"age must be between {MIN_AGE_YEARS} and {MAX_AGE_YEARS} years, got {age_years}"
        )
    return birth_year


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError(f"time_zone must be an IANA name, got {time_zone!r}")
    return time_zone


def validate_zone_bounds(bounds: list[int]) -> list[int]:
    if any(lower >= upper for lower, upper in pairwise(bounds)):
        raise ValueError(f"hr_zone_bounds must be strictly increasing, got {bounds}")
    return bounds


HrZoneBounds = Annotated[
    list[Annotated[int, Field(ge=30, le=250)]],
    Field(min_length=5, max_length=5),
    AfterValidator(validate_zone_bounds),
]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]
WeightKg = Annotated[float, Field(ge=25, le=350)]


IntervalKind = Literal["distance", "time"]
IntervalValue = Annotated[
    float,
    Field(ge=0.25, le=60, description="Kilometres or miles, by the user's units; or minutes."),
]
CueStats = Annotated[list[CueStat], Field(max_length=7)]
VoiceId = Annotated[UserText, Field(max_length=200)]


def _reject_null(value: object, info: ValidationInfo) -> object:
    if value is None:
        raise ValueError(f"{info.field_name} can be omitted but must not be null")
    return value


class VoiceSettings(ApiModel):
    enabled: bool
    interval_kind: IntervalKind
    interval_value: IntervalValue
    stats: CueStats
    voice_id: VoiceId | None


class VoiceSettingsUpdate(ApiModel):
    enabled: bool | None = None
    interval_kind: IntervalKind | None = None
    interval_value: IntervalValue | None = None
    stats: CueStats | None = None
    voice_id: VoiceId | None = None

    @field_validator("enabled", "interval_kind", "interval_value", "stats")
    @classmethod
    def reject_null(cls, value: object, info: ValidationInfo) -> object:
        return _reject_null(value, info)


class UserUpdate(ApiModel):
    """Only the fields that are sent change, so edits from two phones do not undo each other."""

    display_name: Annotated[UserText, Field(min_length=1, max_length=50)] | None = None
    birth_year: Annotated[int, AfterValidator(validate_birth_year)] | None = None
    sex: Sex | None = None
    weight_kg: WeightKg | None = None
    height_cm: Annotated[float, Field(ge=90, le=250)] | None = None
    units: Units | None = None
    time_zone: TimeZoneName | None = None
    max_hr: Annotated[int, Field(ge=100, le=230)] | None = None
    hr_zone_bounds: HrZoneBounds | None = None
    weekly_goal_m: Annotated[float, Field(ge=1_000, le=1_000_000)] | None = None
    monthly_goal_m: Annotated[float, Field(ge=1_000, le=4_000_000)] | None = None
    yearly_goal_m: Annotated[float, Field(ge=1_000, le=40_000_000)] | None = None
    voice_settings: VoiceSettingsUpdate | None = None
    updated_at: Timestamp | None = Field(
        default=None, description="When the user made the change, by the phone's clock."
    )

    @field_validator(
        "display_name", "birth_year", "sex", "weight_kg", "height_cm", "units", "time_zone"
    )
    @classmethod
    def reject_null(cls, value: object, info: ValidationInfo) -> object:
        return _reject_null(value, info)


class UserResponse(ApiModel):
    """The caller's own account. Never return it to another user."""

    id: UUID
    email: str
    email_status: EmailStatus = "confirmed"
    display_name: str | None
    photo_id: UUID | None
    birth_year: int | None
    sex: Sex | None
    weight_kg: float | None
    height_cm: float | None
    units: Units
    time_zone: str
    max_hr: int | None
    hr_zone_bounds: list[int] | None
    weekly_goal_m: float | None
    monthly_goal_m: float | None = None
    yearly_goal_m: float | None = None
    voice_settings: VoiceSettings | None
    premium_until: datetime | None
    created_at: datetime
