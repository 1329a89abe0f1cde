import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from waypace.kit.schemas import ApiModel, UserText
from waypace.plans.catalog import CatalogId
from waypace.plans.generator.events import DeclaredBreakReason
from waypace.plans.generator.feasibility import MAX_DAYS_PER_WEEK
from waypace.plans.models import GoalType
from waypace.users.schemas import WeightKg
from waypace.workouts.steps import MAX_STEP_COUNT, WorkoutStep

MAX_RACE_DURATION_S = 24 * 3600

Weekday = Annotated[int, Field(ge=0, le=6, description="Monday is 0.")]


class TrainingDays(ApiModel):
    weekdays: tuple[Weekday, ...] = Field(min_length=2, max_length=MAX_DAYS_PER_WEEK)
    long_run_weekday: Weekday

    @field_validator("weekdays")
    @classmethod
    def sort_weekdays(cls, weekdays: tuple[int, ...]) -> tuple[int, ...]:
        if len(set(weekdays)) < len(weekdays):
            raise ValueError(f"weekdays must be distinct, got {weekdays}")
        return tuple(sorted(weekdays))

    @field_validator("long_run_weekday")
    @classmethod
    def validate_long_run_weekday(cls, weekday: int, info: ValidationInfo) -> int:
        if weekday not in info.data.get("weekdays", [weekday]):
            raise ValueError(f"long_run_weekday must be one of weekdays, got {weekday}")
        return weekday


class RecentResult(ApiModel):
    distance_m: float = Field(ge=1_500, le=43_000)
    duration_s: int = Field(gt=0, le=MAX_RACE_DURATION_S)


class PlanOptions(TrainingDays):
    goal_time_s: int | None = Field(None, gt=0, le=MAX_RACE_DURATION_S)
    recent_result: RecentResult | None = None
    is_starting_today: bool = Field(False, description="Puts the first session on today.")


class CatalogPlanRequest(PlanOptions):
    kind: Literal["catalog"]
    catalog_id: CatalogId
    target_value: WeightKg | None = Field(description="Kilograms. Required for a weight plan.")


class PersonalizedPlanRequest(PlanOptions):
    kind: Literal["personalized"]
    goal_type: GoalType
    target_value: float = Field(gt=0, le=1_000_000, description="Metres or kilograms.")
    target_date: dt.date
    weekly_distance_m: float = Field(ge=0, le=300_000)


PlanRequest = Annotated[CatalogPlanRequest | PersonalizedPlanRequest, Field(discriminator="kind")]


class PlanSessionUpdate(ApiModel):
    """Only the fields that are sent change."""

    date: dt.date | None = Field(None, description="Swaps with the session on that date, if any.")
    size: int | None = Field(
        None, ge=1, le=100_000, description="Seconds for a timed session, otherwise metres."
    )
    is_skipped: bool | None = None


class BreakCreate(ApiModel):
    reason: DeclaredBreakReason
    first_date: dt.date
    last_date: dt.date


class ReturnDecision(ApiModel):
    is_accepted: bool


class WeekRepeat(ApiModel):
    is_end_postponed: bool = Field(description="Moves the target date by a week.")


class TuneUpUpdate(ApiModel):
    distance_m: int = Field(ge=1_500, le=21_098)


class CustomSessionUpdate(ApiModel):
    name: UserText = Field(min_length=1, max_length=100)
    steps: tuple[WorkoutStep, ...] = Field(min_length=1, max_length=MAX_STEP_COUNT)


class TargetDateUpdate(ApiModel):
    target_date: dt.date


class WorkoutLinkUpdate(ApiModel):
    session_id: UUID | None


class WeightEntryUpdate(ApiModel):
    weight_kg: WeightKg
