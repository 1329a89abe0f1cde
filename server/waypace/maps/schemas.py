from typing import Literal

from pydantic import Field

from waypace.kit.schemas import ApiModel, Latitude, Longitude

MAX_WAYPOINT_COUNT = 100

StraightLegReason = Literal["outside_map", "no_path", "too_long"]
LoopFailureReason = Literal["outside_map", "no_way_nearby", "no_loop_of_distance"]


class Waypoint(ApiModel):
    lat: Latitude
    lng: Longitude


class MeasuredPolyline(ApiModel):
    """Both elevation fields are null unless elevation tiles cover the whole polyline."""

    polyline: str
    distance_m: float
    elev_gain_m: float | None
    elevation_profile_m: list[float] | None = Field(
        description="2 to 200 elevations, evenly spaced from the start to the end."
    )


class SnapRequest(ApiModel):
    waypoints: list[Waypoint] = Field(min_length=2, max_length=MAX_WAYPOINT_COUNT)


class SnappedLeg(ApiModel):
    polyline: str
    distance_m: float
    straight_reason: StraightLegReason | None


class SnapResponse(MeasuredPolyline):
    """Leg `i` joins the snapped positions of waypoints `i` and `i + 1`."""

    legs: list[SnappedLeg]


class LoopRequest(ApiModel):
    start: Waypoint
    distance_m: float = Field(ge=1_000, le=50_000)
    seed: int = Field(default=0, ge=0, le=2**31 - 1, description="Another seed gives other loops.")


class LoopResponse(ApiModel):
    """Up to three loops, the best first. `failure_reason` is set exactly when there is none."""

    loops: list[MeasuredPolyline]
    failure_reason: LoopFailureReason | None
