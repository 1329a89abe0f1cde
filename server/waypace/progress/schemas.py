import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from waypace.fitness.paces import TrainingSpeeds
from waypace.kit.schemas import ApiModel
from waypace.records.schemas import RacePrediction, YearBest


class WeekValue(ApiModel):
    date: dt.date
    value: float | None


class Trend(ApiModel):
    """The change from the first value of a period to its last."""

    week_count: int = Field(description="The length of the period, which ends today.")
    first_date: dt.date
    last_date: dt.date
    change_percent: float
    direction: Literal["up", "level", "down"]
    run_count: int = Field(description="The runs that the period's values are based on.")


class FitnessSpeeds(TrainingSpeeds):
    """Named apart from a plan's speeds, which add the race."""


class FitnessProgress(ApiModel):
    score: float
    is_lower_bound: bool = Field(description="There was no race or hard run.")
    workout_id: UUID = Field(description="The run that the score rests on.")
    evidence_date: dt.date = Field(description="The date of that run.")
    last_hard_run_date: dt.date | None
    last_run_date: dt.date
    predictions: list[RacePrediction]
    speeds: FitnessSpeeds | None
    weeks: list[WeekValue] = Field(description="Scores, ending today.")
    trends: list[Trend] = Field(description="Shortest period first. Empty with too little data.")


class SteadySpeedProgress(ApiModel):
    reference_hr: int | None
    run_count: int
    weeks: list[WeekValue] = Field(description="Metres per second at `referenceHr`.")
    trends: list[Trend]


class ProgressResponse(ApiModel):
    fitness: FitnessProgress | None
    steady_speed: SteadySpeedProgress
    year_bests: list[YearBest]
    estimated_efforts: dict[UUID, int] = Field(description="For recent workouts without a rating.")


class RunMapResponse(ApiModel):
    workout_ids: list[UUID] = Field(description="Runs that together cover every place of all runs.")
