from typing import Literal

from pydantic import Field

from waypace.kit.schemas import ApiModel, Latitude, Longitude, UserText

MAX_WAYPOINT_COUNT = 100

StraightLegReason = Literal["outside_map", "no_path", "too_long"]
LoopFailureReason = Literal["outside_map", "no_way_nearby", "no_loop_of_distance"]
LoopTerrain = Literal["any", "flat", "hilly"]
PlaceKind = Literal["town", "district", "park", "street"]
TurnDirection = Literal[
    "slight_left", "left", "sharp_left", "slight_right", "right", "sharp_right", "u_turn"
]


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
    terrain: LoopTerrain = "any"


class LoopAlternative(MeasuredPolyline):
    lap_count: int | None = Field(description="Null for a route that goes out and back.")


class LoopResponse(ApiModel):
    """Up to three loops, the best first. `failure_reason` is set exactly when there is none."""

    loops: list[MeasuredPolyline]
    failure_reason: LoopFailureReason | None
    alternatives: list[LoopAlternative] = Field(
        default=[], description="Routes of the requested distance, offered when there is no loop."
    )


class TurnsRequest(ApiModel):
    polyline: str = Field(max_length=100_000, pattern=r"^[?-~]+$")


class Turn(ApiModel):
    distance_m: float = Field(description="From the start, in the direction of travel.")
    direction: TurnDirection
    street_name: str | None


class RouteTurns(ApiModel):
    forward: list[Turn]
    backward: list[Turn]


class ShortestPathRequest(ApiModel):
    start: Waypoint
    end: Waypoint


class ShortestPath(MeasuredPolyline):
    turns: RouteTurns


class PlaceQuery(ApiModel):
    """Among equally good matches, the nearest to `lat` and `lng` come first."""

    text: UserText = Field(min_length=2, max_length=100)
    lat: Latitude = 0
    lng: Longitude = 0


class Place(Waypoint):
    name: str
    kind: PlaceKind
    area_name: str = Field(description="The nearest district or town, or else the region.")


class CoveredRegion(ApiModel):
    name: str
    south_west: Waypoint
    north_east: Waypoint
