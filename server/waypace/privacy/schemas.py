from datetime import datetime
from uuid import UUID

from pydantic import Field

from waypace.kit.schemas import ApiModel, Latitude, Longitude


class PrivacyZoneCreate(ApiModel):
    """The position to protect. The zone's centre is offset from it."""

    lat: Latitude
    lng: Longitude


class PrivacyZoneResponse(ApiModel):
    id: UUID
    lat: float
    lng: float
    radius_m: float
    workout_id: UUID | None = Field(
        default=None, description="Set while only this workout needs it."
    )
    created_at: datetime
