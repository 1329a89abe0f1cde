from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from waypace.kit.schemas import ApiModel, Timestamp, UserText
from waypace.workouts.steps import MAX_STEP_COUNT, WorkoutStep


class StepBlock(ApiModel):
    repeat_count: int = Field(ge=1, le=50)
    steps: list[WorkoutStep] = Field(min_length=1, max_length=10)


class WorkoutTemplateContent(ApiModel):
    name: UserText = Field(min_length=1, max_length=60)
    blocks: list[StepBlock] = Field(min_length=1, max_length=30)

    @model_validator(mode="after")
    def validate_step_count(self) -> Self:
        step_count = sum(block.repeat_count * len(block.steps) for block in self.blocks)
        if step_count > MAX_STEP_COUNT:
            raise ValueError(f"blocks must have at most {MAX_STEP_COUNT} steps, got {step_count}")
        return self


class WorkoutTemplateFields(WorkoutTemplateContent):
    updated_at: Timestamp = Field(description="By the phone's clock. The later version wins.")


class WorkoutTemplateResponse(WorkoutTemplateContent):
    id: UUID
    updated_at: datetime
