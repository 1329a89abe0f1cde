"""The interface between an archive's index and the rest of the import."""

import re
from collections.abc import Callable, Iterable
from contextlib import AbstractContextManager
from dataclasses import dataclass
from typing import IO

from pydantic import BaseModel, ConfigDict

from waypace.imports.errors import RefusalReason

HEART_RATE_INTERVAL_S = 5

OpenFile = Callable[[], AbstractContextManager[IO[bytes]]]


class IndexRow(BaseModel):
    """What an index says about one workout."""

    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    # Where the user finds the row, such as "row 12".
    label: str
    # Why the row cannot be a workout by itself.
    refusal_reason: RefusalReason | None = None
    # Relative to the index. Without one, the row belongs to the file that starts at its time.
    file_paths: list[str] = []
    start_time_s: float | None = None
    # `start_time_s` is the user's local time, read as if it were UTC.
    is_start_local: bool = False
    utc_offset_min: int | None = None
    title: str = ""
    notes: str = ""
    # Most specific first.
    sport_names: list[str] = []
    gear_name: str = ""
    device_name: str = ""
    # Keyed by the field names of WorkoutMetrics. None is a missing value.
    totals: dict[str, float | None] = {}
    # (stop, restart) in Unix time.
    pauses: list[tuple[float, float]] = []
    # One reading per HEART_RATE_INTERVAL_S from the start, or 0.
    heart_rates: bytes = b""


@dataclass(frozen=True)
class IndexReader:
    # Searched for in the member's path.
    path_pattern: re.Pattern[str]
    # Raises FileRefusedError if the whole index is unreadable.
    read_rows: Callable[[OpenFile], Iterable[IndexRow]]
