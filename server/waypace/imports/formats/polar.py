"""`training-session-*.json` of a Polar export, which has no separate index.

Older exports give each reading a local time. Newer ones give an interval, and the sport as an id.
"""

from collections.abc import Iterator
from datetime import datetime, timedelta, timezone
from math import nan
from typing import Any

import numpy as np
from pydantic import TypeAdapter

from waypace.imports.errors import FileRefusedError
from waypace.imports.formats.decoded import SAMPLE_DTYPE, DecodedActivity, Samples
from waypace.imports.indexes.json_rows import parse_json

COLUMNS_BY_STREAM = {
    "heartrate": "hr",
    "cadence": "cadence",
    "altitude": "alt_m",
    "distance": "distance_m",
}
ISO_DURATION = TypeAdapter(timedelta)

Document = dict[str, Any]


def decode_polar(content: bytes) -> list[DecodedActivity]:
    session = parse_json(content)
    try:
        return [_decode_exercise(session, item) for item in session.get("exercises") or [session]]
    except (ArithmeticError, AttributeError, LookupError, TypeError, ValueError) as error:
        raise FileRefusedError("unsupported_format", f"not a Polar session: {error!r}") from error


def _decode_exercise(session: Document, exercise: Document) -> DecodedActivity:
    values = session | exercise
    offset_names = ("timezoneOffsetMinutes", "timezoneOffset", "timeZoneOffset")
    utc_offset_min = next((int(values[name]) for name in offset_names if name in values), None)
    clock = LocalClock(utc_offset_min or 0)
    start_time_s = clock.parse_time_s(values["startTime"])
    sport = values.get("sport", "")
    sport_name = f"polar {sport.get('id')}" if isinstance(sport, dict) else str(sport)
    return DecodedActivity(
        samples=np.concatenate(
            [_read_route(exercise, clock), *_iterate_streams(exercise, clock, start_time_s)]
        ),
        start_time_s=start_time_s,
        stated_totals=_read_totals(exercise),
        # A session is named after its sport, unless the user renamed it.
        sport_names=[sport_name, str(session.get("name", ""))],
        title=str(session.get("name") or ""),
        notes=str(session.get("note") or ""),
        device_name=str((session.get("product") or {}).get("modelName", "")),
        utc_offset_min=utc_offset_min,
        is_start_local=utc_offset_min is None,
        altitude_source="barometer",
    )


class LocalClock:
    def __init__(self, utc_offset_min: int) -> None:
        self._time_zone = timezone(timedelta(minutes=utc_offset_min))

    def parse_time_s(self, text: str) -> float:
        time = datetime.fromisoformat(text)
        return (time if time.tzinfo else time.replace(tzinfo=self._time_zone)).timestamp()


def _read_totals(exercise: Document) -> dict[str, float]:
    moving_s = float(exercise.get("durationMillis", nan)) / 1000
    if "duration" in exercise:
        moving_s = ISO_DURATION.validate_python(exercise["duration"]).total_seconds()
    totals = {
        "moving_s": moving_s,
        "distance_m": exercise.get("distanceMeters") or exercise.get("distance"),
        "elev_gain_m": exercise.get("ascentMeters") or exercise.get("ascent"),
        "calories": exercise.get("calories") or exercise.get("kiloCalories"),
        "avg_hr": exercise.get("hrAvg") or (exercise.get("heartRate") or {}).get("avg"),
    }
    return {name: float(value) for name, value in totals.items() if value}


def _build_samples(times_s: Any, **columns: list[Any]) -> Samples:
    samples = np.full(len(times_s), nan, SAMPLE_DTYPE)
    samples["time_s"] = times_s
    for name, values in columns.items():
        samples[name] = np.array(values, dtype=float)
    return samples


def _read_route(exercise: Document, clock: LocalClock) -> Samples:
    if route := (exercise.get("routes") or {}).get("route"):
        points = route.get("wayPoints", [])
        start_time_s = clock.parse_time_s(route.get("startTime") or exercise["startTime"])
        times_s = [start_time_s + float(point.get("elapsedMillis", 0)) / 1000 for point in points]
    else:
        points = (exercise.get("samples") or {}).get("recordedRoute", [])
        times_s = [clock.parse_time_s(point["dateTime"]) for point in points]
    return _build_samples(
        times_s,
        lat=[point.get("latitude") for point in points],
        lng=[point.get("longitude") for point in points],
    )


def _iterate_streams(
    exercise: Document, clock: LocalClock, start_time_s: float
) -> Iterator[Samples]:
    streams = exercise.get("samples") or {}
    for name, readings in streams.items():
        if column := COLUMNS_BY_STREAM.get(name.lower()):
            times_s = [clock.parse_time_s(reading["dateTime"]) for reading in readings]
            yield _build_samples(times_s, **{column: [item.get("value") for item in readings]})
    for stream in streams.get("samples", []):
        if column := COLUMNS_BY_STREAM.get(stream["type"].lower().replace("_", "")):
            offsets_s = np.arange(len(stream["values"])) * float(stream["intervalMillis"]) / 1000
            yield _build_samples(start_time_s + offsets_s, **{column: stream["values"]})
