"""Checks routing accuracy on a real city. Exits with 1 if a target is missed."""

import json
import random
from collections import Counter
from collections.abc import Iterator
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


def generate_valid_loops(settings: MapSettings, extract_path: Path, seed: int) -> list[FloatArray]:
    """Return the first acceptable loop of each random request that has one."""
    generator = random.Random(seed)
    valid_loops = []
    for start in generator.sample(read_town_starts(extract_path), LOOP_REQUEST_COUNT):
        distance_m = generator.randint(3_000, 15_000)
        response = find_loops(settings, LoopRequest(start=start, distance_m=distance_m))
        if loops := [loop for loop in response.loops if is_loop_acceptable(loop, distance_m)]:
            valid_loops.append(np.array(polyline.decode(loops[0].polyline)))
        else:
            print(f"Loop of {distance_m} m from {start}: {response.failure_reason or 'inaccurate'}")
    return valid_loops


def read_real_loops(path: Path) -> list[FloatArray]:
    return [np.array(loop["geometry"]) for loop in json.loads(path.read_bytes())["loops"]]


def report_count(label: str, pass_count: int, total_count: int, min_pass_rate: float) -> bool:
    is_met = pass_count / total_count >= min_pass_rate
    status = "met" if is_met else "MISSED"
    print(f"{label}: {pass_count} of {total_count} (target {min_pass_rate:.0%}: {status})")
    return is_met


def check_targets(settings: MapSettings, extract_path: Path, seed: int) -> Iterator[bool]:
    if (legs_path := extract_path.with_name("reference-legs.json")).exists():
        results = check_legs(settings, legs_path)
        label = "Legs within 10% of the reference"
        yield report_count(label, sum(results), len(results), MIN_LEG_PASS_RATE)
    loops = generate_valid_loops(settings, extract_path, seed)
    label = "Loops within 5% that repeat under 20%"
    yield report_count(label, len(loops), LOOP_REQUEST_COUNT, MIN_LOOP_PASS_RATE)
    # Reported only: the last turn of a zigzag within the noise can count as on the wrong side.
    check_turns(settings, "generated loops", loops, seed)
    if (loops_path := extract_path.with_name("loops.json")).exists():
        yield check_turns(settings, loops_path.name, read_real_loops(loops_path), seed)


def main(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)], seed: int = 0
) -> None:
    """DIRECTORY holds one .osm.pbf extract, and optionally reference-legs.json and loops.json."""
    extract_path = next(directory.glob("*.osm.pbf"), None)
    if extract_path is None:
        raise typer.BadParameter(f"{directory} must hold an .osm.pbf file")
    with TemporaryDirectory() as temporary_directory:
        settings = MapSettings(map_data_directory=Path(temporary_directory))
        import_region(settings, extract_path, list(directory.glob("*.hgt*")))
        target_results = list(check_targets(settings, extract_path, seed))
    raise typer.Exit(0 if all(target_results) else 1)


if __name__ == "__main__":
    typer.run(main)
