"""A workout's laps. Like its track, they are stored whole, and a trim applies on reading."""

from typing import Annotated, Self

from pydantic import Field, model_validator

from waypace.kit.schemas import ApiModel
from waypace.tracks.schemas import MAX_TIMESTAMP_MS
from waypace.workouts.steps import WorkoutStep

MAX_LAP_COUNT = 1_000


class Lap(ApiModel):
    start_ms: int = Field(ge=0, le=MAX_TIMESTAMP_MS, description="Unix time, like a track's `t`.")
    end_ms: int = Field(ge=0, le=MAX_TIMESTAMP_MS)
    moving_s: float = Field(ge=0, le=48 * 3600)
    distance_m: float | None = Field(default=None, ge=0, le=20_000_000)
    avg_hr: int | None = Field(default=None, ge=0, le=300, description="As a device states it.")
    step: WorkoutStep | None = Field(default=None, description="With the target that applied.")
    is_automatic: bool = Field(default=False, description="A device's lap by distance or time.")

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_ms < self.start_ms:
            raise ValueError(f"end_ms must be at least {self.start_ms}, got {self.end_ms}")
        return self


Laps = Annotated[list[Lap], Field(max_length=MAX_LAP_COUNT, fail_fast=True)]
