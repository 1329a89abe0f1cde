"""`cardioActivities.csv` of a Runkeeper export. Its times are local."""

import re
from collections import defaultdict
from collections.abc import Iterator

from waypace.imports.errors import FileRefusedError
from waypace.imports.indexes.csv_table import read_csv_table
from waypace.imports.indexes.dates import DateColumn
from waypace.imports.indexes.reader import IndexReader, IndexRow, OpenFile

REQUIRED_COLUMNS = {"date", "type", "duration"}
MIN_MISREAD_HOURS = 10
# The total of a column, and the factor that converts its unit.
TOTALS_BY_COLUMN = {
    "distance (km)": ("distance_m", 1000),
    "distance (mi)": ("distance_m", 1609.344),
    "climb (m)": ("elev_gain_m", 1),
    "climb (ft)": ("elev_gain_m", 0.3048),
    "calories burned": ("calories", 1),
    "average heart rate (bpm)": ("avg_hr", 1),
}


def read_runkeeper_rows(open_file: OpenFile) -> Iterator[IndexRow]:
    table = read_csv_table(open_file)
    column_indexes = {header: index for index, header in enumerate(table.headers)}
    has_distance = not column_indexes.keys().isdisjoint({"distance (km)", "distance (mi)"})
    if not (has_distance and column_indexes.keys() >= REQUIRED_COLUMNS):
        raise FileRefusedError("unreadable_index", "the index does not have Runkeeper's columns")
    dates = DateColumn(table.list_cells(column_indexes["date"]))

    def build_row(label: str, cells: dict[str, str]) -> IndexRow:
        cells = defaultdict(str, cells)
        totals: dict[str, float | None] = {"moving_s": _parse_duration_s(cells["duration"])}
        for column, (name, factor) in TOTALS_BY_COLUMN.items():
            if value := table.parse_number(cells[column]):
                totals[name] = value * factor
        start_time_s = dates.parse_time_s(cells["date"])
        return IndexRow(
            label=label if start_time_s else f"{label}: {cells['date']}",
            refusal_reason=None if start_time_s else dates.get_refusal_reason(cells["date"]),
            file_paths=[cells["gpx file"]] if "." in cells["gpx file"] else [],
            start_time_s=start_time_s,
            is_start_local=True,
            title=cells["route name"],
            notes=cells["notes"],
            sport_names=[cells["type"]],
            totals=totals,
        )

    return table.iterate_rows(column_indexes, build_row)


def _parse_duration_s(text: str) -> float | None:
    """A spreadsheet takes the minutes of 26:42 for hours, and saves 26:42:00."""
    if not text:
        return None
    match = re.fullmatch(r"(?:(\d+):)?(\d+):(\d\d)", text)
    if match is None:
        raise FileRefusedError("unreadable_row", text)
    hours, minutes, seconds = (int(part or 0) for part in match.groups())
    if hours >= MIN_MISREAD_HOURS and seconds == 0:
        raise FileRefusedError("ambiguous_number", text)
    return hours * 3600 + minutes * 60 + seconds


RUNKEEPER_READER = IndexReader(
    re.compile(r"(^|/)cardioActivities\.csv$", re.IGNORECASE), read_runkeeper_rows
)
