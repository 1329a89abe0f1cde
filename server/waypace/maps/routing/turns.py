"""Finds where a runner who follows a polyline has to choose a way.

The polyline's own shape gives each corner and its side. Map matching then tells a junction from a
bend, and names the street.
"""

import math
from dataclasses import dataclass

import numpy as np
import scipy

from waypace.maps.engine import MatchedEdge
from waypace.maps.places import find_parallel_street_name
from waypace.maps.projection import calculate_units_per_meter, unproject_points
from waypace.maps.regions import Regions, select_covering_regions
from waypace.maps.routing.paths import MeasuredPath
from waypace.maps.schemas import Turn, TurnDirection
from waypace.tracks.geo import FloatArray, calculate_haversine_m

SAMPLE_SPACING_M = 2
# A corner's angle is measured between the chords of this length before and after it.
CHORD_LENGTH_M = 24
MIN_CORNER_ANGLE_DEG = 28
MIN_TURN_ANGLE_DEG = 45
MIN_SHARP_ANGLE_DEG = 125
MIN_U_TURN_ANGLE_DEG = 168
# From this angle, the two chords are too close together to lie on different ways.
MAX_HAIRPIN_ANGLE_DEG = 176
# Two opposite corners within this distance, after which the bearing is the same, change pavement.
MAX_SIDESTEP_LENGTH_M = 24
MAX_SIDESTEP_ANGLE_DEG = 30
# The corners of a sidestep of 16 m have this angle. A wider one leads into another street.
MAX_SIDESTEP_CORNER_DEG = 66
# From the line before the first corner, one chord after the second.
MAX_SIDESTEP_SHIFT_M = 20
MAX_JUNCTION_OFFSET_M = 20
# At a slight corner, another way competes unless it turns off this much more sharply.
COMPETING_BRANCH_MARGIN_DEG = 30
MATCH_OFFSETS_M = np.arange(-36, 37, 12)
STREET_OFFSETS_M = np.array([16, 36])
# Bounds the work of one request. A 100 km city route has about 800 corners.
MAX_CORNER_COUNT = 2_000


@dataclass(frozen=True)
class Corner:
    distance_m: float
    inbound_bearing_deg: float
    # Positive to the right.
    angle_deg: float


def normalize_angle_deg[Angle: (float, FloatArray)](angle_deg: Angle) -> Angle:
    return (angle_deg + 180) % 360 - 180


def find_corners(path: MeasuredPath) -> list[Corner]:
    distances_m = np.arange(SAMPLE_SPACING_M, path.length_m, SAMPLE_SPACING_M, dtype=np.float64)
    inbound_deg = path.calculate_bearings_deg(distances_m - CHORD_LENGTH_M, distances_m)
    outbound_deg = path.calculate_bearings_deg(distances_m, distances_m + CHORD_LENGTH_M)
    angles_deg = normalize_angle_deg(outbound_deg - inbound_deg)
    # At a U-turn the sign is arbitrary, so both sides get the same peak.
    is_reversal = np.abs(angles_deg) >= MIN_U_TURN_ANGLE_DEG
    side_angles_deg = np.where(is_reversal, np.abs(angles_deg), np.outer([-1, 1], angles_deg))
    # Near a U-turn all angles are equal. Its tip is where the far ends of the chords are closest.
    chord_ends = [path.interpolate_points(distances_m + side * CHORD_LENGTH_M) for side in (-1, 1)]
    tie_breakers = 1e-3 * np.hypot(*(chord_ends[1] - chord_ends[0]).T) + 1e-9 * distances_m
    side_angles_deg -= tie_breakers
    window_maxima_deg = scipy.ndimage.maximum_filter1d(
        side_angles_deg, CHORD_LENGTH_M // SAMPLE_SPACING_M + 1
    )
    is_peak = (side_angles_deg == window_maxima_deg) & (side_angles_deg >= MIN_CORNER_ANGLE_DEG)
    return [
        Corner(distances_m[index], inbound_deg[index], angles_deg[index])
        for index in np.flatnonzero(is_peak.any(axis=0))
    ]


def is_sidestep(path: MeasuredPath, first: Corner, second: Corner) -> bool:
    """True if the path continues on nearly the same line after both corners."""
    is_wide = max(abs(first.angle_deg), abs(second.angle_deg)) > MAX_SIDESTEP_CORNER_DEG
    if is_wide or second.distance_m - first.distance_m > MAX_SIDESTEP_LENGTH_M:
        return False
    exit_bearing_deg = second.inbound_bearing_deg + second.angle_deg
    net_angle_deg = normalize_angle_deg(exit_bearing_deg - first.inbound_bearing_deg)
    start, end = path.interpolate_points([first.distance_m, second.distance_m + CHORD_LENGTH_M])
    east_m, north_m = (end - start) / calculate_units_per_meter(start)
    bearing_rad = math.radians(first.inbound_bearing_deg)
    shift_m = east_m * math.cos(bearing_rad) - north_m * math.sin(bearing_rad)
    return abs(net_angle_deg) <= MAX_SIDESTEP_ANGLE_DEG and abs(shift_m) <= MAX_SIDESTEP_SHIFT_M


def remove_sidesteps(path: MeasuredPath, corners: list[Corner]) -> list[Corner]:
    kept_corners: list[Corner] = []
    for corner in corners:
        if kept_corners and is_sidestep(path, kept_corners[-1], corner):
            kept_corners.pop()
        else:
            kept_corners.append(corner)
    return kept_corners


def has_competing_branch(corner: Corner, coordinate: FloatArray, edges: list[MatchedEdge]) -> bool:
    is_slight = abs(corner.angle_deg) < MIN_TURN_ANGLE_DEG
    max_angle_deg = abs(corner.angle_deg) + COMPETING_BRANCH_MARGIN_DEG if is_slight else 180
    return any(
        abs(normalize_angle_deg(bearing_deg - corner.inbound_bearing_deg)) <= max_angle_deg
        for edge in edges
        if calculate_haversine_m(*coordinate, *edge.end_coordinate) <= MAX_JUNCTION_OFFSET_M
        for bearing_deg in edge.branch_bearings_deg
    )


def classify_angle(angle_deg: float) -> TurnDirection:
    if abs(angle_deg) < MIN_TURN_ANGLE_DEG:
        return "slight_right" if angle_deg > 0 else "slight_left"
    if abs(angle_deg) < MIN_SHARP_ANGLE_DEG:
        return "right" if angle_deg > 0 else "left"
    return "sharp_right" if angle_deg > 0 else "sharp_left"


def is_u_turn(corner: Corner, edges: list[MatchedEdge]) -> bool:
    """A hairpin onto a parallel way has nearly the same shape, but the runner needs its side."""
    angle_deg = abs(corner.angle_deg)
    if not edges:
        return angle_deg >= MIN_U_TURN_ANGLE_DEG
    if edges[0].way_id != edges[-1].way_id:
        return angle_deg > MAX_HAIRPIN_ANGLE_DEG
    is_retraced = edges[0].is_forward != edges[-1].is_forward
    return angle_deg >= (MIN_SHARP_ANGLE_DEG if is_retraced else MIN_U_TURN_ANGLE_DEG)


def build_turn(regions: Regions, path: MeasuredPath, corner: Corner) -> Turn | None:
    """Return None for a bend. Away from known ways, every corner but a slight one is a turn."""
    point = path.interpolate_points(corner.distance_m)
    trace = unproject_points(path.interpolate_points(corner.distance_m + MATCH_OFFSETS_M))
    regions = select_covering_regions(regions, point)
    edges = max((region.engine.match_edges(trace) for region in regions), key=len, default=[])
    if is_u_turn(corner, edges):
        return Turn(distance_m=corner.distance_m, direction="u_turn", street_name=None)
    is_unmapped_turn = not edges and abs(corner.angle_deg) >= MIN_TURN_ANGLE_DEG
    if not is_unmapped_turn and not has_competing_branch(corner, unproject_points(point), edges):
        return None
    street_points = path.interpolate_points(corner.distance_m + STREET_OFFSETS_M)
    return Turn(
        distance_m=corner.distance_m,
        direction=classify_angle(corner.angle_deg),
        street_name=find_parallel_street_name(regions, street_points),
    )


def find_turns(regions: Regions, coordinates: FloatArray) -> list[Turn]:
    path = MeasuredPath(coordinates)
    corners = remove_sidesteps(path, find_corners(path))[:MAX_CORNER_COUNT]
    return [turn for corner in corners if (turn := build_turn(regions, path, corner))]
