from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from waypace.kit.schemas import ApiModel, Latitude, Longitude, Timestamp
from waypace.tracks.schemas import MAX_TIMESTAMP_MS

LiveStatus = Literal["waiting", "live", "stale", "finished"]


class LiveSessionRequest(ApiModel):
    workout_id: UUID
    recording_started_at: Timestamp | None = Field(
        default=None,
        description="A recording that started with Premium in the last 48 hours outlasts expiry.",
    )


class LiveSessionResponse(ApiModel):
    id: UUID
    workout_id: UUID
    viewer_url: str = Field(description="Returned only once; the server stores a hash.")


class ConnectPayload(ApiModel):
    access_token: str


class JoinPayload(ApiModel):
    viewer_token: str = Field(max_length=128)


class PositionPayload(ApiModel):
    session_id: UUID
    lat: Latitude
    lng: Longitude
    t: float = Field(ge=0, le=MAX_TIMESTAMP_MS, description="Unix time in milliseconds.")


class LivePosition(ApiModel):
    lat: float
    lng: float
    # An age instead of a time, since the viewer's clock may be wrong.
    age_s: float


class UpdatePayload(ApiModel):
    status: LiveStatus
    position: LivePosition | None
    # A viewer that sees this rise by more than 1 has missed an update, and joins again.
    position_count: int


class StoredStatePayload(UpdatePayload):
    """The `live:update` in response to `live:join`."""

    display_name: str | None
    started_at: datetime
    trail: list[tuple[float, float]]
