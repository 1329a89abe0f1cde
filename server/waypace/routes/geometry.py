"""Sets a route's polyline and the values that follow from it."""

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import ConflictError, DomainError, InvalidFieldError
from waypace.kit.settings import Settings
from waypace.maps.service import describe_polyline
from waypace.routes.models import Route
from waypace.routes.redaction import protect_positions, redact_route
from waypace.routes.schemas import RouteGeometry
from waypace.routes.shared_part import MIN_ROUTE_DISTANCE_M, extract_ring
from waypace.tracks.geo import FloatArray, calculate_length_m
from waypace.tracks.polyline_codec import decode_polyline
from waypace.tracks.summary_polyline import decode_valid_segments
from waypace.visibility.zones import load_zones, retain_zones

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


async def build_geometry(coordinates: FloatArray, settings: Settings) -> RouteGeometry:
    description = await describe_polyline(settings, coordinates.tolist())
    return RouteGeometry(
        **dict(description), start_lat=coordinates[0, 0], start_lng=coordinates[0, 1]
    )


async def describe_route(route: Route, settings: Settings) -> None:
    """Look up the elevation and start place of the geometries that lack them."""
    route.set_shared_geometry(await build_geometry(decode_polyline(route.polyline), settings))
    if route.whole_geometry is not None and route.whole_geometry.elev_gain_m is None:
        whole = decode_polyline(route.whole_geometry.polyline)
        route.whole_geometry = await build_geometry(whole, settings)
    route.needs_description = False


async def apply_privacy_zones(db_session: AsyncSession, route: Route, settings: Settings) -> None:
    """Update what other users get of `route`. The owner keeps the whole route."""
    whole = decode_polyline(route.get_geometry(route.owner_id).polyline)
    starts_where_user_was = route.is_from_workout or (
        route.is_generated_loop and extract_ring(whole) is None
    )
    is_shared = route.is_shared
    if is_shared and starts_where_user_was:
        # A new zone that covers the route makes it private.
        await protect_positions(db_session, route.owner_id, whole[[0, -1]])
    elif is_shared and not route.is_generated_loop and not route.is_shared_whole:
        await retain_zones(db_session, route.owner_id, whole[[0, -1]])
    zones = await load_zones(db_session, route.owner_id)
    if route.is_shared != is_shared or not redact_route(route, zones):
        raise ConflictError(
            f"no segment of {MIN_ROUTE_DISTANCE_M} m lies outside the owner's privacy zones",
            code="route_inside_privacy_zones",
        )
    if route.needs_description:
        await describe_route(route, settings)
