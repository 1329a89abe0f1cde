"""Collects the messages of a FIT file, and of the files chained after it."""

from collections import defaultdict
from dataclasses import dataclass, field
from math import isnan, nan
from typing import Any

import fitdecode

from waypace.imports.errors import FileRefusedError

Message = dict[str, Any]

MAX_MESSAGE_COUNT = 300_000
HEADER_DATA_SIZE = slice(4, 8)
# The fields that are kept, by message name.
FIELD_NAMES = {
    "file_id": {"type", "manufacturer", "garmin_product", "product_name"},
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
        "avg_running_cadence",
        "avg_fractional_cadence",
        "avg_step_length",
        "avg_stance_time",
        "avg_vertical_oscillation",
    },
}
# Records are many, so they are kept as rows instead of dictionaries.
RECORD_FIELD_NAMES = (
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
)


@dataclass
class FitMessages:
    by_name: defaultdict[str, list[Message]] = field(default_factory=lambda: defaultdict(list))
    record_rows: list[tuple[float, ...]] = field(default_factory=list)
    is_damaged: bool = False

    def get_first(self, message_name: str) -> Message:
        return next(iter(self.by_name[message_name]), {})


def get_number(message: Message, field_name: str, default: float = nan) -> float:
    """A field that the device declared with the wrong size decodes as a tuple, and is missing."""
    value = message.get(field_name)
    return value if isinstance(value, int | float) else default


def read_fit_messages(content: bytes) -> FitMessages:
    messages = FitMessages()
    reader = fitdecode.FitReader(
        _repair_data_size(content),
        processor=None,
        check_crc=fitdecode.CrcCheck.READONLY,
        error_handling=fitdecode.ErrorHandling.IGNORE,
    )
    try:
        for frame in reader:
            if frame.frame_type == fitdecode.FIT_FRAME_DATA:
                _add_message(messages, frame)
            elif frame.frame_type == fitdecode.FIT_FRAME_CRC and not frame.matched:
                messages.is_damaged = True
    # After a complete file, bytes that start no chained file are padding.
    except fitdecode.FitHeaderError:
        messages.is_damaged |= not messages.get_first("file_id")
    # fitdecode reports some corrupt input through assertions and built-in errors.
    except (fitdecode.FitError, AssertionError, LookupError, TypeError, ValueError):
        messages.is_damaged = True
    return messages


def _repair_data_size(content: bytes) -> bytes:
    """A device writes the header's data size on saving, so it is 0 after a crash or power loss."""
    if any(content[HEADER_DATA_SIZE]):
        return content
    header_size = content[0]
    repaired_content = bytearray(content)
    repaired_content[HEADER_DATA_SIZE] = len(content[header_size:]).to_bytes(4, "little")
    return bytes(repaired_content)


def _add_message(messages: FitMessages, frame: Any) -> None:
    if frame.name != "record" and frame.name not in FIELD_NAMES:
        return
    # In reverse, so that a native field overrides a developer field of the same name.
    values = {item.name: item.value for item in reversed(frame.fields) if item.value is not None}
    if frame.name == "record":
        _add_record(messages.record_rows, values)
    else:
        kept_names = FIELD_NAMES[frame.name] & values.keys()
        messages.by_name[frame.name].append({name: values[name] for name in kept_names})
    file_type = messages.get_first("file_id").get("type", "activity")
    if file_type not in ("activity", "course"):
        raise FileRefusedError("not_an_activity", f"the FIT file's type is {file_type}")
    if len(messages.record_rows) + sum(map(len, messages.by_name.values())) > MAX_MESSAGE_COUNT:
        raise FileRefusedError("file_too_large", f"the file has over {MAX_MESSAGE_COUNT} messages")


def _add_record(rows: list[tuple[float, ...]], values: Message) -> None:
    row = [get_number(values, name) for name in RECORD_FIELD_NAMES]
    # Some devices spread one sample over several records with the same timestamp.
    if rows and rows[-1][0] == row[0]:
        row = [old if isnan(new) else new for old, new in zip(rows.pop(), row, strict=True)]
    rows.append(tuple(row))
