import datetime as dt
from uuid import UUID

from pydantic import Field

from waypace.kit.schemas import ApiModel
from waypace.plans.catalog import CatalogId
from waypace.plans.generator.adaptation import AdjustmentReason
from waypace.plans.generator.parameters import WeekPhase
from waypace.plans.generator.sessions import SessionKind, StepKind
from waypace.plans.models import GoalType, PlanState, SessionStatus
from waypace.workouts.steps import SpeedRange


class PlanStep(ApiModel):
    kind: StepKind
    distance_m: int | None
    duration_s: int | None


class PlanSessionContent(ApiModel):
    kind: SessionKind
    target_distance_m: int | None
    target_duration_s: int | None
    volume_m: int = Field(description="Estimated for run-walk; 0 for a race or cross-training.")
    steps: list[PlanStep]


class ScheduledSession(PlanSessionContent):
    date: dt.date
    week_number: int


class SessionSizeRange(ApiModel):
    """Seconds for a timed session, otherwise metres."""

    minimum: int
    maximum: int


class PlanSessionResponse(ScheduledSession):
    id: UUID
    status: SessionStatus
    workout_id: UUID | None
    size_range: SessionSizeRange | None = Field(description="Null for a race, which is fixed.")


class PlanWeek(ApiModel):
    number: int = Field(description="0 for the days before the first Monday.")
    start_date: dt.date
    phase: WeekPhase


class PlanAdjustmentResponse(ApiModel):
    week_number: int
    reason: AdjustmentReason
    session_count: int
    done_count: int
    average_effort: float | None
    baseline_volume_m: int
    volume_m: int
    duration_s: int | None


class TrainingSpeeds(ApiModel):
    easy: SpeedRange
    fast: SpeedRange
    race: SpeedRange | None


class WeightEntryResponse(ApiModel):
    date: dt.date
    weight_kg: float


class PlanOutline(ApiModel):
    catalog_id: CatalogId | None
    goal_type: GoalType
    target_value: float
    start_date: dt.date
    target_date: dt.date
    days_per_week: int
    weekdays: list[int]
    long_run_weekday: int
    weeks: list[PlanWeek] = Field(description="Indexed by week number.")
    speeds: TrainingSpeeds | None


class PlanResponse(PlanOutline):
    id: UUID
    state: PlanState
    adaptive: bool
    sessions: list[PlanSessionResponse]
    adjustments: list[PlanAdjustmentResponse]
    weight_entries: list[WeightEntryResponse]


class PlanAlternative(ApiModel):
    days_per_week: int
    target_date: dt.date


class PeakRunWarning(ApiModel):
    """The longest run is too short for the race. Each alternative would make it long enough."""

    recommended_run_m: int
    alternatives: list[PlanAlternative]


class PlanPreview(PlanOutline):
    sessions: list[ScheduledSession]
    warning: PeakRunWarning | None


class CatalogPlan(ApiModel):
    id: CatalogId
    goal_type: GoalType
    weekly_distance_m: int
    weekdays: list[int]
    long_run_weekday: int
    week_volumes_m: list[int] = Field(description="From week 1.")
