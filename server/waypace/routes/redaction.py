"""Applies a new privacy zone to its owner's shared routes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.maps.measurement import round_coordinates
from waypace.routes.models import Route
from waypace.routes.schemas import RouteGeometry
from waypace.routes.shared_part import find_shared_part
from waypace.tracks.geo import FloatArray, calculate_length_m
from waypace.tracks.polyline_codec import decode_polyline, encode_polyline
from waypace.visibility.redaction import Circle
from waypace.visibility.zones import create_missing_zones, load_zones


async def protect_positions(
    db_session: AsyncSession,
    user_id: UUID,
    positions: FloatArray,
    *,
    workout_id: UUID | None = None,
) -> None:
    """Make sure that each position has a zone, and apply new zones to the user's shared routes."""
    if await create_missing_zones(db_session, user_id, positions, workout_id=workout_id):
        await redact_shared_routes(db_session, user_id)


async def redact_shared_routes(db_session: AsyncSession, owner_id: UUID) -> None:
    """The row locks keep `describe_redacted_routes` from storing the name of a former start."""
    zones = await load_zones(db_session, owner_id)
    routes = await db_session.scalars(select(Route).filter_by(owner_id=owner_id).with_for_update())
    for route in routes:
        if route.is_shared and not redact_route(route, zones):
            route.privacy = "private"
            route.share_token = None
            redact_route(route, zones)


def redact_route(route: Route, zones: Sequence[Circle]) -> bool:
    """Set what other users get. Returns False, and changes nothing, if too little is left."""
    whole = route.get_geometry(route.owner_id)
    coordinates = decode_polyline(whole.polyline)
    part = find_shared_part(route, coordinates, zones) if route.is_shared else coordinates
    if part is None:
        return False
    part = round_coordinates(part)
    if encode_polyline(part) == encode_polyline(round_coordinates(coordinates)):
        route.set_shared_geometry(whole)
        route.whole_geometry = None
    elif encode_polyline(part) != route.polyline:
        route.set_shared_geometry(_build_undescribed_geometry(part))
        route.whole_geometry = whole
        route.needs_description = True
    return True


def _build_undescribed_geometry(coordinates: FloatArray) -> RouteGeometry:
    return RouteGeometry(
        polyline=encode_polyline(coordinates),
        distance_m=calculate_length_m(coordinates),
        elev_gain_m=None,
        elevation_profile_m=None,
        start_lat=coordinates[0, 0],
        start_lng=coordinates[0, 1],
        start_place_name=None,
    )
