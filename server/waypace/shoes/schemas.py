from uuid import UUID

from pydantic import Field

from waypace.kit.schemas import ApiModel, Timestamp, UserText


class ShoeFields(ApiModel):
    name: UserText = Field(min_length=1, max_length=60)
    initial_distance_m: float = Field(
        ge=0, le=10_000_000, description="Distance covered outside the account's workouts."
    )
    is_retired: bool
    added_at: Timestamp


class ShoeResponse(ShoeFields):
    id: UUID
