"""Checks the spoken turns of loops, by replaying them through the app's own follower."""

import json
import random
import subprocess
from collections.abc import Iterator
from itertools import product
from pathlib import Path
from typing import Any

import numpy as np

from waypace.kit.settings import MapSettings
from waypace.maps.engine import build_location, decode_shape, encode_shape
from waypace.maps.projection import unproject_points
from waypace.maps.regions import Region, load_regions
from waypace.maps.routing.loop_scoring import SAME_WAY_RADIUS_M
from waypace.maps.routing.paths import MeasuredPath
from waypace.maps.routing.turns import normalize_angle_deg
from waypace.maps.service import find_route_turns
from waypace.tracks.geo import FloatArray, calculate_length_m
from waypace.tracks.polyline_codec import encode_polyline

APP_DIRECTORY = Path(__file__).parents[2]
# Valhalla's maneuver types: turn and sharp turn.
SIDES_BY_MANEUVER_TYPE = {10: "right", 11: "right", 14: "left", 15: "left"}
CHORD_LENGTH_M = 30
MIN_ANGLE_DEG = 50
# Nothing can be spoken 20 m ahead of a turn that is this near the start or the finish.
END_MARGIN_M = 60
SPEED_RANGE_MPS = (2.2, 4.5)
MAX_NOISE_OFFSET_S = 10_000


def is_junction(region: Region, coordinate: FloatArray) -> bool:
    """Valhalla also gives a maneuver at a bend where one way ends and the next begins."""
    request = {"locations": [build_location(coordinate)], "costing": "pedestrian", "verbose": True}
    [location] = region.engine.send_request("locate", request)
    return any(node["edge_count"] > 2 for node in location["nodes"] or [])


def list_reference_turns(region: Region, coordinates: FloatArray) -> list[dict[str, Any]]:
    """Valhalla's own turn maneuvers at junctions, without those that only change the pavement."""
    path = MeasuredPath(coordinates)
    distances_m = np.union1d(path.distances_m, np.arange(0, path.length_m, 20))
    trace = unproject_points(path.interpolate_points(distances_m))
    request = {"encoded_polyline": encode_shape(trace), "costing": "pedestrian"}
    response = region.engine.send_request("trace_route", request | {"shape_match": "map_snap"})
    leg = response["trip"]["legs"][0]
    matched_path = MeasuredPath(decode_shape(leg["shape"]))
    turns = []
    for maneuver in leg["maneuvers"]:
        index = maneuver["begin_shape_index"]
        is_nearby = np.abs(path.distances_m - matched_path.distances_m[index]) < 200
        offsets = np.hypot(*(path.points - matched_path.points[index]).T)
        distance_m = path.distances_m[np.where(is_nearby, offsets, np.inf).argmin()]
        starts_m = np.array([distance_m - CHORD_LENGTH_M, distance_m])
        inbound_deg, outbound_deg = path.calculate_bearings_deg(starts_m, starts_m + CHORD_LENGTH_M)
        angle_deg = normalize_angle_deg(float(outbound_deg - inbound_deg))
        side = SIDES_BY_MANEUVER_TYPE.get(maneuver["type"])
        is_turn = side == ("right" if angle_deg > 0 else "left") and abs(angle_deg) >= MIN_ANGLE_DEG
        is_inside = END_MARGIN_M < distance_m < path.length_m - END_MARGIN_M
        if is_turn and is_inside and is_junction(region, matched_path.coordinates[index]):
            turns.append({"distanceM": distance_m, "side": side})
    return turns


def has_shared_start(loop: FloatArray) -> bool:
    """True if both directions leave the start along the same street."""
    path = MeasuredPath(loop)
    ends = unproject_points(path.interpolate_points([END_MARGIN_M, path.length_m - END_MARGIN_M]))
    return calculate_length_m(ends) <= SAME_WAY_RADIUS_M


def build_replay_cases(
    settings: MapSettings, loops: list[FloatArray], seed: int
) -> Iterator[dict[str, Any]]:
    [region] = load_regions(settings)
    generator = random.Random(seed)
    for loop, is_backward in product(loops, (False, True)):
        path = loop[::-1] if is_backward else loop
        # Positions cannot show the direction before the fork, so the runner uses Reverse.
        is_reversed = is_backward and not has_shared_start(loop)
        route_polyline = encode_polyline(loop if is_reversed else path)
        yield {
            "polyline": route_polyline,
            "turns": find_route_turns(settings, route_polyline).model_dump(by_alias=True),
            "isReversed": is_reversed,
            "speedMps": generator.uniform(*SPEED_RANGE_MPS),
            "noiseOffsetS": generator.uniform(0, MAX_NOISE_OFFSET_S),
            "referenceTurns": list_reference_turns(region, path),
        }


def check_turns(settings: MapSettings, label: str, loops: list[FloatArray], seed: int) -> bool:
    result = subprocess.run(
        ["npx", "tsx", "scripts/replayTurns.ts", label],
        cwd=APP_DIRECTORY,
        input=json.dumps(list(build_replay_cases(settings, loops, seed))),
        text=True,
        check=False,
    )
    return result.returncode == 0
