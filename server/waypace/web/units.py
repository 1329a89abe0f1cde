"""The units in which a page shows a number."""

from typing import NamedTuple

from waypace.tracks.geo import METERS_PER_MILE


class Unit(NamedTuple):
    symbol: str
    meters: float


DISTANCE_UNITS = {"metric": Unit("km", 1000), "imperial": Unit("mi", METERS_PER_MILE)}
ELEVATION_UNITS = {"metric": Unit("m", 1), "imperial": Unit("ft", 0.3048)}
