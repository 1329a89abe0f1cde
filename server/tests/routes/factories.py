"""Positions in these tests are (north, east) offsets in metres from `ORIGIN`."""

from uuid import uuid4

import numpy as np
import polyline

from tests.factories import METERS_PER_LATITUDE_DEGREE
from waypace.routes.models import Route

ORIGIN = (60, 25)
METERS_PER_DEGREE = (METERS_PER_LATITUDE_DEGREE, METERS_PER_LATITUDE_DEGREE / 2)


def build_coordinates(*offsets_m):
    return np.array(offsets_m) / METERS_PER_DEGREE + ORIGIN


def convert_to_meters(coordinates):
    return (np.array(coordinates) - ORIGIN) * METERS_PER_DEGREE


def build_polyline(*offsets_m):
    return polyline.encode(build_coordinates(*offsets_m).tolist())


async def create_route(db_session, owner, *, north_m=0, **overrides):
    """A public route of 1 km that starts `north_m` north of `ORIGIN`."""
    start_lat, start_lng = build_coordinates((north_m, 0))[0].tolist()
    defaults = {
        "id": uuid4(),
        "owner_id": owner.id,
        "name": "Riverside",
        "privacy": "public",
        "polyline": build_polyline((north_m, 0), (north_m + 1000, 0)),
        "distance_m": 1000,
        "start_lat": start_lat,
        "start_lng": start_lng,
    }
    route = Route(**defaults | overrides)
    db_session.add(route)
    await db_session.flush()
    return route


def build_route_body(**wire_fields):
    defaults = {
        "id": str(uuid4()),
        "name": "Riverside",
        "polyline": build_polyline((0, 0), (1000, 0)),
    }
    return defaults | wire_fields


async def post_route(client, **wire_fields):
    response = await client.post("/routes", json=build_route_body(**wire_fields))
    return response.raise_for_status().json()


async def list_route_names(client, url, **params):
    response = await client.get(url, params=params)
    return [route["name"] for route in response.raise_for_status().json()]
