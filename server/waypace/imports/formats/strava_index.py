"""`activities.csv` of a Strava export: the titles of its files, and the workouts without a file."""

import csv
import io
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime
from math import nan

from waypace.imports.errors import FileRefusedError
from waypace.imports.formats.decoded import DecodedActivity
from waypace.imports.limits import MAX_ENTRY_COUNT

STRAVA_INDEX_NAME = "activities.csv"
# The headers are in the account's language, but these columns keep their positions.
DATE_INDEX, TITLE_INDEX, SPORT_INDEX, NOTES_INDEX = 1, 2, 3, 4
ENGLISH_HEADERS = [f"Activity {name}" for name in ("ID", "Date", "Name", "Type", "Description")]
DATE_FORMATS = ("%b %d, %Y, %I:%M:%S %p", "%d %b %Y, %H:%M:%S")
TOTAL_HEADERS = {
    "duration_s": "Elapsed Time",
    "moving_s": "Moving Time",
    "distance_m": "Distance",
    "elev_gain_m": "Elevation Gain",
    "calories": "Calories",
}


@dataclass
class StravaIndex:
    # Keyed by the file's path relative to the index.
    details_by_path: dict[str, DecodedActivity] = field(default_factory=dict)
    manual_activities: list[DecodedActivity] = field(default_factory=list)


def decode_strava_index(content: bytes) -> StravaIndex:
    rows = csv.reader(io.StringIO(content.decode("utf-8-sig", errors="replace"), newline=""))
    headers = next(rows, [])
    _validate_headers(headers)
    index = StravaIndex()
    for row_count, row in enumerate(rows, start=1):
        if row_count > MAX_ENTRY_COUNT:
            raise FileRefusedError("too_many_entries", f"the index has over {MAX_ENTRY_COUNT} rows")
        if len(row) <= NOTES_INDEX or not row[0].isdigit():
            continue
        activity = DecodedActivity(
            title=row[TITLE_INDEX], notes=row[NOTES_INDEX], sport_names=[row[SPORT_INDEX]]
        )
        paths = [cell for cell in row[NOTES_INDEX + 1 :] if cell.startswith("activities/")]
        if paths:
            index.details_by_path[paths[0]] = activity
        else:
            activity.start_time_s = _parse_time_s(row[DATE_INDEX])
            # Of two columns with the same header, the later one is in metres and seconds.
            activity.stated_totals = _read_totals(dict(zip(headers, row, strict=False)))
            index.manual_activities.append(activity)
    return index


def _validate_headers(headers: list[str]) -> None:
    """A spreadsheet may have saved the index with other columns or another delimiter."""
    is_english = not set(ENGLISH_HEADERS).isdisjoint(headers)
    is_rearranged = is_english and headers[: len(ENGLISH_HEADERS)] != ENGLISH_HEADERS
    if is_rearranged or len(headers) <= NOTES_INDEX:
        raise FileRefusedError("unreadable_index", "the index does not have Strava's columns")


def _parse_time_s(text: str) -> float:
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            time = datetime.strptime(text.replace("Sept", "Sep"), date_format).replace(tzinfo=UTC)
            return time.timestamp()
    return nan


def _read_totals(cells_by_header: dict[str, str]) -> dict[str, float]:
    totals = {}
    for name, header in TOTAL_HEADERS.items():
        with suppress(KeyError, ValueError):
            totals[name] = float(cells_by_header[header])
    return totals
