"""Small maps for tests. A position is (east_m, north_m) from an origin at 40.5° N, 3.5° W."""

import math
from collections import defaultdict
from itertools import count

import numpy as np
import osmium
import polyline
from osmium.osm import mutable

from tests.factories import METERS_PER_LATITUDE_DEGREE

ORIGIN_LAT, ORIGIN_LNG = 40.5, -3.5
METERS_PER_LONGITUDE_DEGREE = METERS_PER_LATITUDE_DEGREE * math.cos(math.radians(ORIGIN_LAT))
TILE_NAME = "N40W004.hgt"


def build_coordinate(position):
    east_m, north_m = position
    return (
        ORIGIN_LAT + north_m / METERS_PER_LATITUDE_DEGREE,
        ORIGIN_LNG + east_m / METERS_PER_LONGITUDE_DEGREE,
    )


def build_waypoint(position):
    lat, lng = build_coordinate(position)
    return {"lat": lat, "lng": lng}


def decode_positions(encoded_polyline):
    """Return the polyline's positions, rounded to 10 m."""
    return [
        (
            round((lng - ORIGIN_LNG) * METERS_PER_LONGITUDE_DEGREE, -1),
            round((lat - ORIGIN_LAT) * METERS_PER_LATITUDE_DEGREE, -1),
        )
        for lat, lng in polyline.decode(encoded_polyline)
    ]


def build_way(*positions, **tags):
    return positions, tags


def build_highway(*positions, highway="footway", **tags):
    return build_way(*positions, highway=highway, **tags)


def build_street_grid(*, radius_m):
    offsets_m = range(-radius_m, radius_m + 1, 100)
    return [build_highway(*((x, y) for x in offsets_m)) for y in offsets_m] + [
        build_highway(*((x, y) for y in offsets_m)) for x in offsets_m
    ]


def write_extract(path, ways, *, node_tags=None, missing_positions=()):
    """Ways share a node where they share a position."""
    node_ids = defaultdict(count(1).__next__)
    osm_ways = [
        mutable.Way(id=way_id, nodes=[node_ids[position] for position in positions], tags=tags)
        for way_id, (positions, tags) in enumerate(ways, start=1)
    ]
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for position, node_id in node_ids.items():
            if position not in missing_positions:
                location = build_coordinate(position)[::-1]
                tags = (node_tags or {}).get(position)
                writer.add_node(mutable.Node(id=node_id, location=location, tags=tags))
        for way in osm_ways:
            writer.add_way(way)
    return path


def build_tile(get_elevation_m, *, side_length=1201):
    """An SRTM tile whose elevation is a function of north_m."""
    north_m = np.linspace(0.5, -0.5, side_length) * METERS_PER_LATITUDE_DEGREE
    rows = np.array([round(get_elevation_m(value)) for value in north_m], dtype=">i2")
    return rows.repeat(side_length).tobytes()


async def request_snap(client, *positions):
    waypoints = [build_waypoint(position) for position in positions]
    response = await client.post("/routes/snap", json={"waypoints": waypoints})
    return response.raise_for_status().json()
