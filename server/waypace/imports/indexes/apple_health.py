"""`export.xml` of Apple Health, which can be several GB.

The file is scanned for its few relevant elements instead of being parsed: that is faster, and
some iOS versions write an invalid DTD. XML allows no "<" in a value, so a scan is exact.
"""

import re
from bisect import bisect_right
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from itertools import accumulate

from lxml import etree

from waypace.imports import limits
from waypace.imports.errors import FileRefusedError
from waypace.imports.formats.xml_document import Element
from waypace.imports.indexes.reader import HEART_RATE_INTERVAL_S, IndexReader, IndexRow, OpenFile
from waypace.workouts.schemas import MAX_DURATION_S

# The file's name is translated, and "export_cda.xml" holds clinical records.
PATH_PATTERN = re.compile(r"((^|/)export|apple_health_export[^/]*/[^/]*(?<!_cda))\.xml$", re.I)
CHUNK_BYTES = 1024**2
MAX_ELEMENT_BYTES = 16 * 1024**2
MAX_HEART_RATE_COUNT = 10 * 366 * 86_400 // HEART_RATE_INTERVAL_S
WORKOUT_START_PATTERN = re.compile(rb"<Workout\s[^<]*")
WORKOUT_END = b"</Workout>"
HEART_RATE_PATTERN = re.compile(
    rb'<Record\s+type="HKQuantityTypeIdentifierHeartRate"[^<]*? startDate="([^"]+)"'
    rb'[^<]*? value="(\d{1,3})[."]'
)
# Converts to seconds, metres, kilocalories or beats per minute.
FACTORS_BY_UNIT = {
    **{"s": 1, "sec": 1, "min": 60, "hr": 3600, "count/min": 1},
    **{"cm": 0.01, "m": 1, "km": 1000, "ft": 0.3048, "yd": 0.9144, "mi": 1609.344},
    **{"kcal": 1, "Cal": 1, "kJ": 1 / 4.184},
}
# The total and the attribute that holds it, by the start of a statistic's type.
STATISTICS = {
    "HKQuantityTypeIdentifierDistance": ("distance_m", "sum"),
    "HKQuantityTypeIdentifierActiveEnergyBurned": ("calories", "sum"),
    "HKQuantityTypeIdentifierHeartRate": ("avg_hr", "average"),
}


def read_apple_health_rows(open_file: OpenFile) -> list[IndexRow]:
    rows = []
    for number, xml in enumerate(_iterate_workout_elements(open_file), start=1):
        if number > limits.MAX_ENTRY_COUNT:
            raise FileRefusedError("too_many_entries", f"over {limits.MAX_ENTRY_COUNT} workouts")
        label = f"workout {number}"
        try:
            parser = etree.XMLParser(recover=True, resolve_entities=False)
            rows.append(_build_row(label, etree.fromstring(xml, parser)))
        except (KeyError, ValueError, etree.XMLSyntaxError) as error:
            rows.append(IndexRow(label=f"{label}: {error}", refusal_reason="unreadable_row"))
    if rows:
        _attach_heart_rates(open_file, rows)
    return rows


def _iterate_blocks(open_file: OpenFile) -> Iterator[bytes]:
    """Yield the file in blocks that end between two tags."""
    remainder = b""
    with open_file() as stream:
        while chunk := stream.read(CHUNK_BYTES):
            block, separator, tail = (remainder + chunk).rpartition(b"<")
            remainder = separator + tail
            _validate_element_size(remainder)
            yield block
    yield remainder


def _validate_element_size(xml: bytes) -> None:
    if len(xml) > MAX_ELEMENT_BYTES:
        raise FileRefusedError("file_too_large", f"an element has over {MAX_ELEMENT_BYTES} bytes")


def _iterate_workout_elements(open_file: OpenFile) -> Iterator[bytes]:
    unfinished, has_root = b"", False
    for block in _iterate_blocks(open_file):
        has_root = has_root or b"<HealthData" in block
        block, unfinished, offset = unfinished + block, b"", 0
        while start := WORKOUT_START_PATTERN.search(block, offset):
            offset = start.end()
            if not start[0].rstrip().endswith(b"/>"):
                offset = block.find(WORKOUT_END, offset) + len(WORKOUT_END)
            if offset < start.end():
                unfinished = block[start.start() :]
                _validate_element_size(unfinished)
                break
            yield block[start.start() : offset]
    if not has_root:
        raise FileRefusedError("unreadable_index", "the XML is not an Apple Health export")
    if unfinished:
        yield unfinished


def _build_row(label: str, workout: Element) -> IndexRow:
    start_at = datetime.fromisoformat(str(workout.attrib["startDate"]))
    end_at = datetime.fromisoformat(str(workout.attrib["endDate"]))
    metadata = {item.get("key"): item.get("value", "") for item in workout.findall("MetadataEntry")}
    ascent, _, ascent_unit = metadata.get("HKElevationAscended", "").partition(" ")
    totals = {
        "duration_s": (end_at - start_at).total_seconds(),
        "moving_s": _read_attribute(workout, "duration"),
        "distance_m": _read_attribute(workout, "totalDistance"),
        "calories": _read_attribute(workout, "totalEnergyBurned"),
        # Other apps write this value as free text.
        "elev_gain_m": _convert_quantity(ascent, ascent_unit)
        if ascent_unit in FACTORS_BY_UNIT
        else None,
    }
    for statistic in workout.findall("WorkoutStatistics"):
        for type_prefix, (name, attribute) in STATISTICS.items():
            if statistic.get("type", "").startswith(type_prefix):
                totals[name] = _convert_quantity(statistic.get(attribute), statistic.get("unit"))
    sport = workout.get("workoutActivityType", "").removeprefix("HKWorkoutActivityType")
    is_indoor = metadata.get("HKIndoorWorkout") == "1"
    return IndexRow(
        label=label,
        file_paths=[item.get("path", "").lstrip("/") for item in workout.iter("FileReference")],
        start_time_s=start_at.timestamp(),
        sport_names=[f"indoor {sport}", sport] if is_indoor else [sport],
        device_name=workout.get("sourceName", ""),
        totals=totals,
        pauses=_list_pauses(workout),
    )


def _read_attribute(workout: Element, name: str) -> float | None:
    return _convert_quantity(workout.get(name), workout.get(f"{name}Unit"))


def _convert_quantity(value: str | None, unit: str | None) -> float | None:
    return float(value.replace(",", ".")) * FACTORS_BY_UNIT[unit or ""] if value else None


def _list_pauses(workout: Element) -> list[tuple[float, float]]:
    pauses, stop_time_s = [], None
    for event in workout.findall("WorkoutEvent"):
        event_type = event.get("type", "")
        if event_type.endswith(("Pause", "MotionPaused")) and stop_time_s is None:
            stop_time_s = datetime.fromisoformat(str(event.attrib["date"])).timestamp()
        elif event_type.endswith(("Resume", "MotionResumed")) and stop_time_s is not None:
            restart_time_s = datetime.fromisoformat(str(event.attrib["date"])).timestamp()
            pauses.append((stop_time_s, restart_time_s))
            stop_time_s = None
    return pauses


def _attach_heart_rates(open_file: OpenFile, rows: list[IndexRow]) -> None:
    """The readings precede the workouts, so a second pass keeps those that fall within one."""
    windows = sorted(
        (row.start_time_s, row.start_time_s + duration_s, index)
        for index, row in enumerate(rows)
        if row.start_time_s and 0 < (duration_s := row.totals["duration_s"] or 0) <= MAX_DURATION_S
    )
    start_times_s = [start_time_s for start_time_s, _, _ in windows]
    # Two apps can record overlapping workouts. The one that ends last gets the readings.
    latest_windows = list(accumulate(windows, lambda *pair: max(pair, key=lambda item: item[1])))
    readings_by_row: dict[int, bytearray] = {}
    total_slot_count = 0
    for time_s, bpm in _iterate_heart_rates(open_file):
        if (window_index := bisect_right(start_times_s, time_s) - 1) < 0:
            continue
        start_time_s, end_time_s, row_index = latest_windows[window_index]
        if time_s <= end_time_s and bpm < 255:
            if row_index not in readings_by_row:
                slot_count = int(end_time_s - start_time_s) // HEART_RATE_INTERVAL_S + 1
                if (total_slot_count := total_slot_count + slot_count) > MAX_HEART_RATE_COUNT:
                    raise FileRefusedError("file_too_large", "the workouts last over ten years")
                readings_by_row[row_index] = bytearray(slot_count)
            readings_by_row[row_index][int(time_s - start_time_s) // HEART_RATE_INTERVAL_S] = bpm
    for row_index, readings in readings_by_row.items():
        rows[row_index].heart_rates = bytes(readings)


def _iterate_heart_rates(open_file: OpenFile) -> Iterator[tuple[float, int]]:
    for block in _iterate_blocks(open_file):
        for start_date, bpm in HEART_RATE_PATTERN.findall(block):
            with suppress(ValueError):
                yield datetime.fromisoformat(start_date.decode()).timestamp(), int(bpm)


APPLE_HEALTH_READER = IndexReader(PATH_PATTERN, read_apple_health_rows)
