"""Collects the messages of a FIT file, and of the files chained after it.

fitfast decodes a whole file natively, or refuses it. fitdecode streams, so it takes the damaged and
the very large files. Both give the same messages: the profile's main field names, enums by name,
arrays as sequences and times as Unix time.
"""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, field
from math import nan
from typing import Any

import fitdecode
import fitfast
import numpy as np
from fastcrc import crc16

from waypace.imports.errors import FileRefusedError
from waypace.tracks.geo import FloatArray

Message = dict[Any, Any]

MAX_MESSAGE_COUNT = 300_000
# fitfast holds every message in memory, at up to 100 times the file's size.
MAX_NATIVE_DECODING_BYTES = 4 * 1024**2
SIGNATURE = b".FIT"
SIGNATURE_OFFSET = 8
HEADER_DATA_SIZE = slice(4, 8)
HEADER_CRC_OFFSET = 12
CRC_BYTES = 2
TIME_TYPE_NAMES = ("date_time", "local_date_time")
# The fields that are kept, by message name.
FIELD_NAMES = {
    "file_id": {"type", "manufacturer", "product", "product_name", "time_created"},
    "activity": {"timestamp", "local_timestamp"},
    "course": {"name"},
    "sport": {"sport", "sub_sport"},
    "event": {"timestamp", "event", "event_type"},
    "hr": {
        "timestamp",
        "fractional_timestamp",
        "filtered_bpm",
        "event_timestamp",
        "event_timestamp_12",
    },
    "session": {
        "sport",
        "sub_sport",
        "start_time",
        "total_elapsed_time",
        "total_timer_time",
        "total_distance",
        "total_ascent",
        "total_calories",
        "avg_heart_rate",
        "avg_cadence",
        "avg_fractional_cadence",
        "avg_step_length",
        "avg_stance_time",
        "avg_vertical_oscillation",
    },
    "lap": {
        "start_time",
        "total_elapsed_time",
        "total_timer_time",
        "total_distance",
        "avg_heart_rate",
        "intensity",
        "lap_trigger",
        "wkt_step_index",
    },
    "workout_step": {
        "message_index",
        "intensity",
        "duration_type",
        "duration_value",
        "target_type",
        "target_value",
        "custom_target_value_low",
        "custom_target_value_high",
    },
    "record": {
        "timestamp",
        "position_lat",
        "position_long",
        "enhanced_altitude",
        "gps_accuracy",
        "heart_rate",
        "cadence",
        "fractional_cadence",
        "distance",
        "step_length",
        "stance_time",
        "vertical_oscillation",
    },
}


@dataclass
class FitMessages:
    by_name: defaultdict[str, list[Message]] = field(default_factory=lambda: defaultdict(list))
    is_damaged: bool = False

    def get_first(self, message_name: str) -> Message:
        return next(iter(self.by_name[message_name]), {})


def get_number(message: Message, field_name: str, default: float = nan) -> float:
    """A field that the device declared with the wrong size decodes as an array, and is missing."""
    value = message.get(field_name)
    return value if isinstance(value, (int, float)) else default


def read_column(messages: list[Message], field_name: str) -> FloatArray:
    """`get_number` of each message. NumPy converts an ordinary column several times as fast."""
    with suppress(TypeError, ValueError):
        return np.fromiter((item.get(field_name, nan) for item in messages), float, len(messages))
    return np.array([get_number(item, field_name) for item in messages], dtype=float)


def is_fit(content: bytes) -> bool:
    return content.startswith(SIGNATURE, SIGNATURE_OFFSET)


def validate_file_type(file_id: Message) -> None:
    if file_id.get("type", "activity") not in ("activity", "course"):
        raise FileRefusedError("not_an_activity", f"the FIT file's type is {file_id['type']}")


def read_file_id(content: bytes) -> Message:
    """`content` can be the start of a file, since `file_id` is its first message."""
    frame = next(_iterate_kept_frames(content, FitMessages()), None)
    return _read_frame(frame) if frame and frame.name == "file_id" else {}


def read_fit_messages(content: bytes) -> FitMessages:
    if len(content) <= MAX_NATIVE_DECODING_BYTES:
        try:
            return read_whole_file(content)
        # A Rust panic arrives as PanicException, which is neither importable nor an Exception.
        except BaseException as error:
            if type(error).__name__ not in ("FitDecodeError", "PanicException"):
                raise
    return read_message_stream(content)


def read_whole_file(content: bytes) -> FitMessages:
    content = _exclude_header_from_crc(content)
    # A message has at least one byte.
    if len(content) > MAX_MESSAGE_COUNT:
        _validate_message_count(fitfast.count(content)[0])
    decoded = fitfast.parse(content)
    return FitMessages(defaultdict(list, {name: decoded.get(name, []) for name in FIELD_NAMES}))


def _exclude_header_from_crc(content: bytes) -> bytes:
    """Older Garmins leave the header's CRC at 0, and cover the header with the file's CRC.

    fitfast then expects the CRC of the data alone.
    """
    header_size, data_size = content[0], int.from_bytes(content[HEADER_DATA_SIZE], "little")
    has_blank_crc = content[HEADER_CRC_OFFSET:header_size] == bytes(CRC_BYTES)
    is_single_file = len(content) == header_size + data_size + CRC_BYTES
    if not (has_blank_crc and is_single_file and crc16.arc(content) == 0):
        return content
    data_crc = crc16.arc(content[header_size:-CRC_BYTES])
    return content[:-CRC_BYTES] + data_crc.to_bytes(CRC_BYTES, "little")


def read_message_stream(content: bytes) -> FitMessages:
    messages = FitMessages()
    for message_count, frame in enumerate(_iterate_kept_frames(content, messages), start=1):
        _validate_message_count(message_count)
        messages.by_name[frame.name].append(_read_frame(frame))
    return messages


def _iterate_kept_frames(content: bytes, messages: FitMessages) -> Iterator[Any]:
    """Stop at the first unreadable byte, and set `messages.is_damaged`."""
    reader = fitdecode.FitReader(
        _repair_data_size(content),
        processor=None,
        check_crc=fitdecode.CrcCheck.READONLY,
        error_handling=fitdecode.ErrorHandling.IGNORE,
    )
    try:
        for frame in reader:
            if frame.frame_type == fitdecode.FIT_FRAME_DATA and frame.name in FIELD_NAMES:
                yield frame
            elif frame.frame_type == fitdecode.FIT_FRAME_CRC and not frame.matched:
                messages.is_damaged = True
    # After a complete file, bytes that start no chained file are padding.
    except fitdecode.FitHeaderError:
        messages.is_damaged |= not messages.get_first("file_id")
    # fitdecode reports some corrupt input through assertions and built-in errors.
    except (fitdecode.FitError, AssertionError, LookupError, TypeError, ValueError):
        messages.is_damaged = True


def _read_frame(frame: Any) -> Message:
    # In reverse, so that a native field overrides a developer field of the same name.
    values = dict(_read_field(item) for item in reversed(frame.fields) if item.value is not None)
    return {name: values[name] for name in FIELD_NAMES[frame.name] & values.keys()}


def _read_field(item: Any) -> tuple[str, Any]:
    """fitfast does not resolve subfields, so a subfield keeps its main field's name and value."""
    if item.parent_field is not None:
        return item.parent_field.name, item.raw_value
    if item.type.name in TIME_TYPE_NAMES and isinstance(item.value, int):
        return item.name, item.value + fitdecode.FIT_UTC_REFERENCE
    return item.name, item.value


def _repair_data_size(content: bytes) -> bytes:
    """A device writes the header's data size on saving, so it is 0 after a crash or power loss."""
    if any(content[HEADER_DATA_SIZE]):
        return content
    header_size = content[0]
    repaired_content = bytearray(content)
    repaired_content[HEADER_DATA_SIZE] = len(content[header_size:]).to_bytes(4, "little")
    return bytes(repaired_content)


def _validate_message_count(message_count: int) -> None:
    if message_count > MAX_MESSAGE_COUNT:
        raise FileRefusedError("file_too_large", f"the file has over {MAX_MESSAGE_COUNT} messages")
