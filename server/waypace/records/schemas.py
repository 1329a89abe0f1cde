from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from waypace.kit.schemas import ApiModel
from waypace.records.models import RaceDistance

RecordKind = Literal[RaceDistance, "longest"]


class PersonalRecord(ApiModel):
    kind: RecordKind
    distance_m: float
    duration_s: float
    workout_id: UUID
    workout_title: str
    local_date: date
    previous_duration_s: float | None = Field(
        default=None, description="The best time at this race distance before the workout."
    )


class YearBest(ApiModel):
    year: int
    race_distance: RaceDistance
    duration_s: float
    workout_id: UUID


class RacePrediction(ApiModel):
    race_distance: RaceDistance
    distance_m: float
    duration_s: float
    max_duration_s: float | None = Field(description="The slow end of the marathon's range.")
    workout_id: UUID = Field(description="The run that the prediction is based on.")


class RecordsResponse(ApiModel):
    records: list[PersonalRecord]
    predictions: list[RacePrediction]
