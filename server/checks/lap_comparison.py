"""Compares imported laps with those that a plain read of the file gives.

The reference uses fitdecode and lxml directly, whereas the importer reads a whole FIT file with
fitfast.
"""

from contextlib import suppress
from pathlib import Path

import fitdecode
from lxml import etree

from waypace.imports.stages.stage3_analyze import AnalyzedWorkout

# A lap's timer time and distance.
StatedLap = tuple[float, float]


def _read_fit_laps(path: Path) -> list[StatedLap]:
    laps = []
    reader = fitdecode.FitReader(
        path, check_crc=fitdecode.CrcCheck.DISABLED, error_handling=fitdecode.ErrorHandling.IGNORE
    )
    # The readable part of a damaged file counts.
    with suppress(fitdecode.FitError), reader:
        for frame in reader:
            if frame.frame_type == fitdecode.FIT_FRAME_DATA and frame.name == "lap":
                timer_s = frame.get_value("total_timer_time", fallback=None)
                distance_m = frame.get_value("total_distance", fallback=None)
                trigger = frame.get_value("lap_trigger", fallback=None)
                laps.append((trigger, (timer_s or 0, distance_m or 0)))
    # Beside a complete series of automatic laps, a single pressed one counts its time twice.
    triggers = [trigger for trigger, _ in laps]
    has_extra_lap = triggers.count("manual") == 1 and triggers[-1] == "distance"
    return [lap for trigger, lap in laps if not (has_extra_lap and trigger == "manual")]


def _read_tcx_laps(path: Path) -> list[StatedLap]:
    root = etree.fromstring(path.read_bytes().strip())
    return [
        (
            float(lap.findtext("{*}TotalTimeSeconds") or 0),
            float(lap.findtext("{*}DistanceMeters") or 0),
        )
        for lap in root.iterfind(".//{*}Activity/{*}Lap")
    ]


def read_stated_laps(path: Path) -> list[StatedLap]:
    read_laps = {".fit": _read_fit_laps, ".tcx": _read_tcx_laps}.get(path.suffix)
    return [lap for lap in read_laps(path) if lap[0] > 0] if read_laps else []


def compare_laps(
    stated_laps: list[StatedLap], workouts: list[AnalyzedWorkout], session_count: int
) -> list[str]:
    """A session with a single lap has none."""
    expected_laps = stated_laps if workouts and len(stated_laps) > session_count else []
    laps = [lap for workout in workouts for lap in workout.laps or []]
    if len(laps) != len(expected_laps):
        return [f"got {len(laps)} laps, expected {len(expected_laps)}"]
    return [
        f"lap {number} is {lap.moving_s} s and {lap.distance_m} m, expected {expected}"
        for number, (lap, expected) in enumerate(zip(laps, expected_laps, strict=True), start=1)
        if abs(lap.moving_s - expected[0]) > 0.001
        or abs((lap.distance_m or 0) - expected[1]) > 0.01
    ]
