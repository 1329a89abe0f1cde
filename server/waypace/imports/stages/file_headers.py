"""Reads the start of an activity file, which is enough to order it and to find its index row."""

import re
import zlib
from contextlib import suppress
from datetime import UTC, datetime
from typing import IO

from waypace.imports.formats.fit_messages import (
    get_number,
    is_fit,
    read_file_id,
    validate_file_type,
)
from waypace.imports.stages.zip_members import GZIP_SIGNATURE, GZIP_WINDOW_BITS

HEADER_BYTES = 8 * 1024
TIME = rb"(\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[-+][\d:]+)?)"
# A GPX file's own time can be that of its export, so the first point's comes first.
START_TIME_PATTERNS = (
    re.compile(rb"<trkpt.*?<time>\s*" + TIME, re.DOTALL),
    re.compile(rb'(?:<Id>|<time>|StartTime="|"start(?:At|Time)" ?: ?")\s*' + TIME),
)


def read_start_time_s(stream: IO[bytes]) -> float | None:
    """Raises FileRefusedError for a FIT file about other data."""
    header = stream.read(HEADER_BYTES)
    if header.startswith(GZIP_SIGNATURE):
        header = zlib.decompressobj(GZIP_WINDOW_BITS).decompress(header, HEADER_BYTES)
    if is_fit(header):
        file_id = read_file_id(header)
        validate_file_type(file_id)
        return get_number(file_id, "time_created", 0) or None
    for pattern in START_TIME_PATTERNS:
        if match := pattern.search(header):
            with suppress(ValueError):
                time = datetime.fromisoformat(match[1].decode())
                return (time if time.tzinfo else time.replace(tzinfo=UTC)).timestamp()
    return None
