"""The step model that plan sessions, saved workouts and laps share."""

from typing import Literal, Self

from pydantic import ConfigDict, Field, model_validator

from waypace.kit.schemas import ApiModel

StepKind = Literal["warm_up", "fast", "recovery", "run", "walk", "cool_down", "steady"]
Intensity = Literal[
    "easy", "threshold", "fast", "race", "stride", "hill", "jog", "walk", "gentleRun", "cross"
]

MAX_STEP_COUNT = 200
MAX_STEP_DISTANCE_M = 1_000_000
MAX_STEP_DURATION_S = 48 * 3600
MAX_TARGET_SPEED_MPS = 30


class SpeedRange(ApiModel):
    model_config = ConfigDict(frozen=True)

    min_mps: float = Field(gt=0, le=MAX_TARGET_SPEED_MPS)
    max_mps: float = Field(gt=0, le=MAX_TARGET_SPEED_MPS)

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.min_mps > self.max_mps:
            raise ValueError(f"min_mps must not exceed {self.max_mps}, got {self.min_mps}")
        return self


class WorkoutStep(ApiModel):
    """Ends after `distanceM`, after `durationS` or, with neither, when the runner presses Lap.

    Its target is `speedRange`, else `hrZone`, else a plan's speeds for `intensity`.
    """

    model_config = ConfigDict(frozen=True)

    kind: StepKind
    distance_m: int | None = Field(default=None, gt=0, le=MAX_STEP_DISTANCE_M)
    duration_s: int | None = Field(default=None, gt=0, le=MAX_STEP_DURATION_S)
    intensity: Intensity | None = Field(default=None, description="Null follows from the kind.")
    speed_range: SpeedRange | None = None
    hr_zone: int | None = Field(default=None, ge=1, le=5)

    @model_validator(mode="after")
    def validate_end_condition(self) -> Self:
        if self.distance_m and self.duration_s:
            raise ValueError("a step must not have both distance_m and duration_s")
        return self
