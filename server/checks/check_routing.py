"""Checks routing accuracy on a real city. Exits with 1 if a target is missed."""

import json
import random
from collections import Counter
from itertools import pairwise
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import numpy as np
import osmium
import polyline
import typer

from checks.turn_replays import check_turns
from waypace.kit.settings import MapSettings
from waypace.maps.importing.region_import import import_region
from waypace.maps.schemas import LoopRequest, MeasuredPolyline, Waypoint
from waypace.maps.service import find_loops, snap_waypoints
from waypace.tracks.geo import FloatArray, calculate_haversine_m

MAX_LEG_ERROR = 0.1
MIN_LEG_PASS_RATE = 0.95
LOOP_REQUEST_COUNT = 50
MAX_LOOP_ERROR = 0.05
MAX_REPEATED_FRACTION = 0.2
MIN_LOOP_PASS_RATE = 0.96


def check_legs(settings: MapSettings, reference_path: Path) -> list[bool]:
    results = []
    for leg in json.loads(reference_path.read_bytes()):
        route = snap_waypoints(settings, [Waypoint(**leg["from"]), Waypoint(**leg["to"])])
        error = abs(route.distance_m / leg["distanceM"] - 1)
        results.append(route.legs[0].straight_reason is None and error <= MAX_LEG_ERROR)
        if not results[-1]:
            print(f"Leg from {leg['from']}: expected {leg['distanceM']} m, got {route.distance_m}")
    return results


def read_town_starts(extract_path: Path) -> list[Waypoint]:
    """Return a point on each residential street, whether or not the router accepts the street."""
    processor = (
        osmium.FileProcessor(extract_path)
        .with_locations()
        .with_filter(osmium.filter.TagFilter(("highway", "residential")))
    )
    return [
        Waypoint(lat=way.nodes[0].lat, lng=way.nodes[0].lon)
        for way in processor
        if isinstance(way, osmium.osm.Way) and way.nodes[0].location.valid()
    ]


def is_loop_acceptable(loop: MeasuredPolyline, distance_m: float) -> bool:
    """Measure the encoded polyline, independently of the generator's own totals."""
    coordinates = polyline.decode(loop.polyline)
    segment_counts = Counter(tuple(sorted(segment)) for segment in pairwise(coordinates))
    length_m = repeated_m = 0.0
    for (start, end), count in segment_counts.items():
        segment_length_m = float(calculate_haversine_m(*start, *end))
        length_m += count * segment_length_m
        repeated_m += (count - 1) * segment_length_m
    return (
        coordinates[0] == coordinates[-1]
        and abs(length_m / distance_m - 1) <= MAX_LOOP_ERROR
        and repeated_m / length_m < MAX_REPEATED_FRACTION
    )


def check_loops(settings: MapSettings, extract_path: Path, seed: int) -> list[bool]:
    generator = random.Random(seed)
    results = []
    for start in generator.sample(read_town_starts(extract_path), LOOP_REQUEST_COUNT):
        distance_m = generator.randint(3_000, 15_000)
        response = find_loops(settings, LoopRequest(start=start, distance_m=distance_m))
        results.append(any(is_loop_acceptable(loop, distance_m) for loop in response.loops))
        if not results[-1]:
            print(f"Loop of {distance_m} m from {start}: {response.failure_reason or 'inaccurate'}")
    return results


def read_real_loops(directory: Path) -> list[FloatArray]:
    loops = json.loads((directory / "loops.json").read_bytes())["loops"]
    return [np.array(loop["geometry"]) for loop in loops]


def report_results(label: str, results: list[bool], min_pass_rate: float) -> bool:
    is_met = sum(results) / len(results) >= min_pass_rate
    status = "met" if is_met else "MISSED"
    print(f"{label}: {sum(results)} of {len(results)} (target {min_pass_rate:.0%}: {status})")
    return is_met


def main(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)], seed: int = 0
) -> None:
    """DIRECTORY holds one .osm.pbf extract, reference-legs.json and loops.json."""
    extract_path = next(directory.glob("*.osm.pbf"), None)
    reference_path = directory / "reference-legs.json"
    if extract_path is None or not reference_path.exists():
        raise typer.BadParameter(f"{directory} must hold an .osm.pbf file and reference-legs.json")
    with TemporaryDirectory() as temporary_directory:
        settings = MapSettings(map_data_directory=Path(temporary_directory))
        import_region(settings, extract_path, list(directory.glob("*.hgt*")))
        leg_results = check_legs(settings, reference_path)
        loop_results = check_loops(settings, extract_path, seed)
        are_turns_met = check_turns(settings, read_real_loops(directory))
    target_results = [
        are_turns_met,
        report_results("Legs within 10% of the reference", leg_results, MIN_LEG_PASS_RATE),
        report_results("Loops within 5% that repeat under 20%", loop_results, MIN_LOOP_PASS_RATE),
    ]
    raise typer.Exit(0 if all(target_results) else 1)


if __name__ == "__main__":
    typer.run(main)
