"""Sets a route's polyline and the values that follow from it."""

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import ConflictError, DomainError, InvalidFieldError
from waypace.kit.settings import Settings
from waypace.maps.service import describe_polyline
from waypace.routes.models import Route
from waypace.routes.redaction import (
    MIN_ROUTE_DISTANCE_M,
    find_longest_visible_segment,
    protect_positions,
)
from waypace.tracks.geo import FloatArray, calculate_length_m
from waypace.tracks.polyline_codec import decode_polyline
from waypace.tracks.summary_polyline import decode_valid_segments
from waypace.visibility.zones import load_zones

MAX_ROUTE_DISTANCE_M = 1_000_000


class RouteDistanceError(DomainError):
    status_code = 422


def parse_route_polyline(encoded_polyline: str) -> FloatArray:
    segments = decode_valid_segments(encoded_polyline)
    if not segments:
        raise InvalidFieldError(
            "polyline", "polyline must be an encoded polyline of precision 5", code="bad_polyline"
        )
    distance_m = calculate_length_m(segments[0])
    if not MIN_ROUTE_DISTANCE_M <= distance_m <= MAX_ROUTE_DISTANCE_M:
        raise RouteDistanceError(
            f"distance_m must be between {MIN_ROUTE_DISTANCE_M} and {MAX_ROUTE_DISTANCE_M}, "
            f"got {distance_m:.0f}",
            code="route_too_short" if distance_m < MIN_ROUTE_DISTANCE_M else "route_too_long",
        )
    return segments[0]


async def set_geometry(route: Route, coordinates: FloatArray, settings: Settings) -> None:
    description = await describe_polyline(settings, coordinates.tolist())
    route.polyline = description.polyline
    route.distance_m = description.distance_m
    route.elev_gain_m = description.elev_gain_m
    route.elevation_profile_m = description.elevation_profile_m
    route.start_lat, route.start_lng = coordinates[0].tolist()
    route.start_place_name = description.start_place_name
    route.needs_description = False


async def apply_privacy_zones(db_session: AsyncSession, route: Route, settings: Settings) -> None:
    """A route from a workout is whole while unshared, and its longest visible segment otherwise."""
    if route.workout_polyline is None:
        return
    coordinates = decode_polyline(route.workout_polyline)
    if route.is_shared:
        await protect_positions(db_session, route.owner_id, coordinates[[0, -1]])
        zones = await load_zones(db_session, route.owner_id)
        segment = find_longest_visible_segment(coordinates, zones)
        if segment is None:
            raise ConflictError(
                f"no segment of {MIN_ROUTE_DISTANCE_M} m lies outside the owner's privacy zones",
                code="route_inside_privacy_zones",
            )
        coordinates = segment
    await set_geometry(route, coordinates, settings)
