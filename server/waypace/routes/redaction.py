"""Keeps the shared routes that were made from workouts outside their owner's privacy zones."""

from collections.abc import Sequence
from uuid import UUID

import numpy as np
import polyline
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.privacy.redaction import Circle, calculate_length_m, redact_track
from waypace.routes.models import Route
from waypace.tracks.geo import FloatArray

MIN_ROUTE_DISTANCE_M = 100


def find_longest_stretch(coordinates: FloatArray, zones: Sequence[Circle]) -> FloatArray | None:
    """Return None when no stretch outside `zones` is long enough to be a route."""
    stretch = max(redact_track([coordinates], zones), key=calculate_length_m, default=None)
    if stretch is None or calculate_length_m(stretch) < MIN_ROUTE_DISTANCE_M:
        return None
    return stretch


async def redact_shared_routes(
    db_session: AsyncSession, owner_id: UUID, new_zones: Sequence[Circle]
) -> None:
    routes = await db_session.scalars(
        select(Route).where(Route.owner_id == owner_id, Route.workout_polyline.is_not(None))
    )
    for route in routes:
        if route.is_shared:
            _redact_route(route, new_zones)


def _redact_route(route: Route, zones: Sequence[Circle]) -> None:
    coordinates = np.array(polyline.decode(route.polyline))
    stretch = find_longest_stretch(coordinates, zones)
    if stretch is None:
        route.privacy = "private"
        route.share_token = None
    elif not np.array_equal(stretch, coordinates):
        route.polyline = polyline.encode(stretch.tolist())
        route.distance_m = calculate_length_m(stretch)
        route.start_lat, route.start_lng = stretch[0].tolist()
        route.elev_gain_m = route.elevation_profile_m = route.start_place_name = None
        route.needs_description = True
