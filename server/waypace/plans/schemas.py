import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from waypace.kit.schemas import ApiModel
from waypace.plans.catalog import CatalogId
from waypace.plans.generator.adaptation import AdjustmentReason
from waypace.plans.generator.events import BreakReason
from waypace.plans.generator.goals import TrainingStage
from waypace.plans.generator.parameters import WeekPhase
from waypace.plans.generator.sessions import SessionFocus, SessionKind
from waypace.plans.models import GoalType, PlanState, SessionStatus
from waypace.workouts.steps import SpeedRange, WorkoutStep

GoalVerdict = Literal["in_reach", "ambitious", "out_of_reach", "needs_more_training", "unknown"]
WeekChange = Literal["return_from_break", "repeated_week", "fewer_days", "interrupted_week"]


class ScheduledSession(ApiModel):
    date: dt.date
    week_number: int
    kind: SessionKind
    focus: SessionFocus | None = Field(description="Refines `kind`.")
    name: str | None = Field(description="Only a workout that the user put in has one.")
    target_distance_m: int | None
    target_duration_s: int | None
    volume_m: int = Field(description="Estimated for timed steps; 0 for a race or cross-training.")
    steps: list[WorkoutStep]


class SessionSizeRange(ApiModel):
    """Seconds for a timed session, otherwise metres."""

    minimum: int
    maximum: int


class PlanSessionResponse(ScheduledSession):
    id: UUID
    status: SessionStatus
    workout_id: UUID | None
    size_range: SessionSizeRange | None = Field(description="Null if the size is fixed.")


class PlanWeek(ApiModel):
    number: int = Field(description="0 for the days before the first Monday.")
    start_date: dt.date
    phase: WeekPhase
    stage: TrainingStage | None = Field(description="Null in a weight plan.")
    change: WeekChange | None = Field(description="Why the week departs from the schedule.")


class PlanAdjustmentResponse(ApiModel):
    """The volumes and durations are the totals of the week before and of this week."""

    week_number: int
    reason: AdjustmentReason
    session_count: int
    done_count: int
    average_effort: float | None
    baseline_volume_m: int
    baseline_duration_s: int | None
    volume_m: int
    duration_s: int | None


class TrainingSpeeds(ApiModel):
    easy: SpeedRange
    threshold: SpeedRange | None = None
    fast: SpeedRange
    race: SpeedRange | None


class GoalOutlook(ApiModel):
    goal_time_s: int
    verdict: GoalVerdict
    expected_time_s: int | None = Field(description="On race day, after the remaining training.")


class PlanAlternative(ApiModel):
    days_per_week: int
    target_date: dt.date


class PeakRunWarning(ApiModel):
    """The long run is too limited for the race. Each alternative would remove the warning."""

    peak_run_m: int
    recommended_run_m: int
    required_day_count: int | None = Field(description="Set if the plan has too few days.")
    alternatives: list[PlanAlternative]


class BreakResponse(ApiModel):
    reason: BreakReason
    first_date: dt.date
    last_date: dt.date


class ReturnOffer(ApiModel):
    """A gentler way back after `dayCount` days without a run."""

    day_count: int
    volume_m: int = Field(description="Of a whole week.")
    duration_s: int | None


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
    weekly_distance_m: int
    weeks: list[PlanWeek] = Field(description="Indexed by week number.")
    speeds: TrainingSpeeds | None
    goal_outlook: GoalOutlook | None
    warning: PeakRunWarning | None


class PlanResponse(PlanOutline):
    id: UUID
    state: PlanState
    adaptive: bool
    sessions: list[PlanSessionResponse]
    adjustments: list[PlanAdjustmentResponse]
    weight_entries: list[WeightEntryResponse]
    # Optional, because a phone may hold a cached plan of release 1.0.0.
    breaks: list[BreakResponse] = Field(default_factory=list)
    return_offer: ReturnOffer | None
    can_repeat_week: bool
    can_repeat_week_by_postponing: bool


class PlanPreview(PlanOutline):
    sessions: list[ScheduledSession]


class CatalogPlan(ApiModel):
    id: CatalogId
    goal_type: GoalType
    race_distance_m: int | None
    weekly_distance_m: int
    weekdays: list[int]
    long_run_weekday: int
    week_volumes_m: list[int] = Field(description="From week 1.")
    week_durations_s: list[int | None] = Field(description="Null unless every run is timed.")
