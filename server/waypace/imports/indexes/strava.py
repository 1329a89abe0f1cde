"""`activities.csv` of a Strava export.

Until July 2019 it had ten lower-case headers and metres. It then changed to kilometres and the
account's language, and later gained a second block of totals after the file name, in metres.
"""

import re
from collections import defaultdict
from collections.abc import Iterator

from waypace.imports.errors import FileRefusedError
from waypace.imports.indexes.csv_table import CsvTable, read_csv_table
from waypace.imports.indexes.dates import DateColumn
from waypace.imports.indexes.reader import IndexReader, IndexRow, OpenFile
from waypace.imports.sports import find_activity_family

# A translated index has these first, and the others at an offset from the file name.
LEADING_COLUMNS = ("id", "date", "name", "type", "description", "elapsed time", "short distance")
OFFSETS_FROM_FILENAME = {
    "gear": -1,
    "filename": 0,
    "moving time": 4,
    "distance": 5,
    "elevation gain": 8,
    "average heart rate": 19,
    "calories": 22,
}
SECOND_BLOCK_OFFSET = 3
PRIVATE_NOTE_OFFSET = -2
FILENAME_INDEX_WITH_PRIVATE_NOTE = 12
REQUIRED_COLUMNS = {"date", "name", "type", "elapsed time", "short distance"}
COLUMNS_BY_TOTAL = {
    "duration_s": "elapsed time",
    "moving_s": "moving time",
    "distance_m": "distance",
    "elev_gain_m": "elevation gain",
    "avg_hr": "average heart rate",
    "calories": "calories",
}


def read_strava_rows(open_file: OpenFile) -> Iterator[IndexRow]:
    table = read_csv_table(open_file)
    english_indexes = _find_english_columns(table)
    column_indexes = english_indexes or _find_translated_columns(table)
    if missing_columns := REQUIRED_COLUMNS - column_indexes.keys():
        raise FileRefusedError("unreadable_index", f"the index lacks {sorted(missing_columns)}")
    dates = DateColumn(table.list_cells(column_indexes["date"]))
    is_first_generation = bool(english_indexes) and "date" in table.headers

    def build_row(label: str, cells: dict[str, str]) -> IndexRow:
        cells = defaultdict(str, cells)
        totals = {name: table.parse_number(cells[key]) for name, key in COLUMNS_BY_TOTAL.items()}
        if totals["distance_m"] is None and (short := table.parse_number(cells["short distance"])):
            is_swim = find_activity_family([cells["type"]]) == "swim"
            totals["distance_m"] = short if is_first_generation or is_swim else short * 1000
        start_time_s = dates.parse_time_s(cells["date"])
        return IndexRow(
            label=label if start_time_s else f"{label}: {cells['date']}",
            refusal_reason=None if start_time_s else dates.get_refusal_reason(cells["date"]),
            file_paths=[cells["filename"]] if "." in cells["filename"] else [],
            start_time_s=start_time_s,
            title=cells["name"],
            notes="\n\n".join(filter(None, [cells["description"], cells["private note"]])),
            sport_names=[cells["type"]],
            gear_name=cells["gear"],
            totals=totals,
        )

    return table.iterate_rows(column_indexes, build_row)


def _find_english_columns(table: CsvTable) -> dict[str, int]:
    headers = table.headers
    names = [header.removeprefix("activity ") for header in headers]
    if "elapsed time" not in names:
        return {}
    indexes = {name: names.index(name) for name in names}
    # The later "Type" and "Gear" columns hold ids.
    indexes |= {names[i]: i for i, header in enumerate(headers) if header.startswith("activity ")}
    indexes.pop("distance", None)
    # The two distances have one header, and a spreadsheet may have moved them.
    distance_indexes = sorted(
        (index for index, name in enumerate(names) if name == "distance"),
        key=lambda index: sum(map(_count_integer_digits, table.list_cells(index))),
    )
    return indexes | dict(zip(("short distance", "distance"), distance_indexes, strict=False))


def _count_integer_digits(cell: str) -> int:
    """A spreadsheet may write 5400 as 5.40E+03."""
    if match := re.fullmatch(r"\d[.,]\d*E([-+]\d\d)", cell, re.IGNORECASE):
        return 1 + int(match[1])
    return len(re.sub(r"[.,]\d*$", "", cell))


def _find_translated_columns(table: CsvTable) -> dict[str, int]:
    """The columns keep their order in every language."""
    headers = table.headers
    if len(headers) <= len(LEADING_COLUMNS) or not any(map(_is_id, table.list_cells(0))):
        return {}
    filename_index = _find_filename_index(table)
    indexes = {name: filename_index + offset for name, offset in OFFSETS_FROM_FILENAME.items()}
    if filename_index >= FILENAME_INDEX_WITH_PRIVATE_NOTE:
        indexes["private note"] = filename_index + PRIVATE_NOTE_OFFSET
    indexes = {name: i for name, i in indexes.items() if len(LEADING_COLUMNS) <= i < len(headers)}
    if "distance" in indexes and headers[indexes["distance"]] != headers[len(LEADING_COLUMNS) - 1]:
        raise FileRefusedError("unreadable_index", "the columns are not in Strava's order")
    return indexes | {name: index for index, name in enumerate(LEADING_COLUMNS)}


def _is_id(cell: str) -> bool:
    """A spreadsheet may write 101 as 101.0 or 1.01E+02."""
    return re.fullmatch(r"\d[\d.,Ee+ ]*", cell) is not None


def _find_filename_index(table: CsvTable) -> int:
    later_indexes = range(len(LEADING_COLUMNS), len(table.headers))
    elapsed_header = table.headers[LEADING_COLUMNS.index("elapsed time")]
    for index in later_indexes:
        if any(cell.startswith("activities/") for cell in table.list_cells(index)):
            return index
        if table.headers[index] == elapsed_header:
            return index - SECOND_BLOCK_OFFSET
    return later_indexes[-1]


STRAVA_READER = IndexReader(re.compile(r"(^|/)activities\.csv$", re.IGNORECASE), read_strava_rows)
