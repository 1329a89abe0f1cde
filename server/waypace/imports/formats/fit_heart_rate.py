"""The `hr` messages of a strap that stored its beats, as it does under water."""

from collections.abc import Iterator
from math import isnan, nan
from typing import Any

from waypace.imports.formats.fit_messages import Message, get_number

TICKS_PER_SECOND = 1024
PACKED_TIME_BITS = 12
PACKED_TIME_PERIOD_S = 2**PACKED_TIME_BITS / TICKS_PER_SECOND


def iterate_heartbeats(hr_messages: list[Message]) -> Iterator[tuple[float, float]]:
    """Yield (Unix time, bpm). A message with a timestamp anchors the strap's own clock."""
    previous_beat_time_s = strap_offset_s = nan
    for message in hr_messages:
        if "timestamp" in message:
            fraction_s = get_number(message, "fractional_timestamp", 0)
            time_s = get_number(message, "timestamp") + fraction_s
            anchor_time_s, *_ = _convert_to_tuple(message.get("event_timestamp"))
            strap_offset_s = time_s - (nan if anchor_time_s is None else anchor_time_s)
        beat_times_s = _read_beat_times_s(message, previous_beat_time_s)
        rates = _convert_to_tuple(message.get("filtered_bpm"))
        for beat_time_s, bpm in zip(beat_times_s, rates, strict=False):
            previous_beat_time_s = beat_time_s
            if bpm and not isnan(beat_time_s + strap_offset_s):
                yield beat_time_s + strap_offset_s, bpm


def _read_beat_times_s(message: Message, previous_time_s: float) -> list[float]:
    if "event_timestamp_12" not in message:
        return [time_s or nan for time_s in _convert_to_tuple(message.get("event_timestamp"))]
    # Neither decoder starts these rolling 12-bit times from the anchor.
    packed_bytes = bytes(_convert_to_tuple(message["event_timestamp_12"]))
    packed_times = int.from_bytes(packed_bytes, "little")
    times_s = []
    for _ in range(len(packed_bytes) * 8 // PACKED_TIME_BITS):
        packed_times, ticks = divmod(packed_times, 2**PACKED_TIME_BITS)
        previous_time_s += (ticks / TICKS_PER_SECOND - previous_time_s) % PACKED_TIME_PERIOD_S
        times_s.append(previous_time_s)
    return times_s


def _convert_to_tuple(value: Any) -> tuple[Any, ...]:
    return tuple(value) if isinstance(value, tuple | list | bytes) else (value,)
