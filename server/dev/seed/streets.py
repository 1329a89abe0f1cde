"""Paths along the sample region's streets, for seeded workouts and routes."""

import math
import random
from functools import cache
from pathlib import Path

import numpy as np

from dev.seed.map_region import import_sample_region
from waypace.kit.settings import MapSettings
from waypace.maps.elevation import sample_terrain_m
from waypace.maps.measurement import round_coordinates
from waypace.maps.projection import project_coordinates
from waypace.maps.regions import Region, open_region
from waypace.maps.routing.legs import snap_coordinate
from waypace.maps.routing.loops import generate_loops
from waypace.maps.schemas import LoopRequest, Waypoint

# Longer loops all follow the edge of the small sample.
MAX_LAP_DISTANCE_M = 3_800
MAX_ATTEMPT_COUNT = 20
START_COORDINATES = (
    (60.1675, 24.9478),
    (60.1693, 24.9519),
    (60.1735, 24.9452),
    (60.1742, 24.9380),
    (60.1664, 24.9396),
    (60.1762, 24.9503),
    (60.1655, 24.9490),
)


@cache
def open_sample_region(map_data_directory: Path) -> Region:
    return open_region(import_sample_region(MapSettings(map_data_directory=map_data_directory)))


def build_street_path(
    settings: MapSettings, *, distance_m: float, seed: int
) -> list[tuple[float, float, float]]:
    """Return a closed path of (lat, lng, alt_m) within 5% of `distance_m`, in one or more laps."""
    region = open_sample_region(settings.map_data_directory)
    generator = random.Random(seed)
    lap_count = math.ceil(distance_m / MAX_LAP_DISTANCE_M)
    for _ in range(MAX_ATTEMPT_COUNT):
        lat, lng = snap_coordinate((region,), np.array(generator.choice(START_COORDINATES)))
        request = LoopRequest.model_construct(
            start=Waypoint(lat=lat, lng=lng),
            distance_m=distance_m / lap_count,
            seed=generator.getrandbits(31),
        )
        loops = generate_loops(region, np.array([lat, lng]), request, max_count=1)
        if loops:
            coordinates = round_coordinates(np.vstack([loops[0]] * lap_count))
            altitudes_m = sample_terrain_m((region,), project_coordinates(coordinates))
            return list(map(tuple, np.column_stack([coordinates, altitudes_m]).tolist()))
    raise ValueError(f"the sample region has no path for distance_m={distance_m}, seed={seed}")
