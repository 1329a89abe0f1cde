"""Keeps the shared routes that were made from workouts outside their owner's privacy zones."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.maps.measurement import round_coordinates
from waypace.routes.models import Route
from waypace.tracks.geo import FloatArray, calculate_length_m
from waypace.tracks.polyline_codec import decode_polyline, encode_polyline
from waypace.visibility.redaction import Circle, redact_track
from waypace.visibility.zones import create_missing_zones, load_zones

MIN_ROUTE_DISTANCE_M = 100


def find_longest_visible_segment(
    coordinates: FloatArray, zones: Sequence[Circle]
) -> FloatArray | None:
    """Return None when no segment outside `zones` is long enough to be a route."""
    segment = max(redact_track([coordinates], zones), key=calculate_length_m, default=None)
    if segment is None or calculate_length_m(segment) < MIN_ROUTE_DISTANCE_M:
        return None
    return segment


async def redact_shared_routes(
    db_session: AsyncSession, owner_id: UUID, zones: Sequence[Circle]
) -> None:
    """The row locks keep `describe_redacted_routes` from storing the name of a former start."""
    routes = await db_session.scalars(select(Route).filter_by(owner_id=owner_id).with_for_update())
    for route in routes:
        if route.is_shared and route.workout_polyline is not None:
            _redact_route(route, decode_polyline(route.workout_polyline), zones)


def _redact_route(route: Route, workout_coordinates: FloatArray, zones: Sequence[Circle]) -> None:
    segment = find_longest_visible_segment(workout_coordinates, zones)
    if segment is None:
        route.privacy = "private"
        route.share_token = None
        _replace_polyline(route, workout_coordinates)
    else:
        _replace_polyline(route, segment)


def _replace_polyline(route: Route, coordinates: FloatArray) -> None:
    encoded_polyline = encode_polyline(round_coordinates(coordinates))
    if encoded_polyline != route.polyline:
        route.polyline = encoded_polyline
        route.distance_m = calculate_length_m(coordinates)
        route.start_lat, route.start_lng = coordinates[0].tolist()
        route.elev_gain_m = route.elevation_profile_m = route.start_place_name = None
        route.needs_description = True


async def protect_positions(db_session: AsyncSession, user_id: UUID, positions: FloatArray) -> None:
    """Make sure that each position has a zone, and apply new zones to the user's shared routes."""
    if await create_missing_zones(db_session, user_id, positions):
        await redact_shared_routes(db_session, user_id, await load_zones(db_session, user_id))
