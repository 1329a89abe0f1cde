"""A CSV index, as its app wrote it or as a spreadsheet saved it again."""

import csv
import io
import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import islice

from waypace.imports import limits
from waypace.imports.errors import FileRefusedError
from waypace.imports.indexes.reader import IndexRow, OpenFile
from waypace.imports.stages.zip_members import read_content, refuse_corrupt_data

DELIMITERS = ",;\t|"
MIN_COLUMN_COUNT = 5
MISSING_VALUES = {"", "-", "--", "na", "n/a", "#n/a", "nan", "null", "none"}


@dataclass(frozen=True)
class CsvTable:
    delimiter: str
    headers: list[str]
    # Keyed by the row number that a spreadsheet shows.
    cells_by_row_number: dict[int, list[str]]

    def list_cells(self, column_index: int) -> list[str]:
        return [cells[column_index] for cells in self.cells_by_row_number.values()]

    def iterate_rows(
        self, column_indexes: dict[str, int], build_row: Callable[[str, dict[str, str]], IndexRow]
    ) -> Iterator[IndexRow]:
        """`build_row` gets a label and the cells by name, and may raise FileRefusedError."""
        for row_number, cells in self.cells_by_row_number.items():
            label = f"row {row_number}"
            try:
                if any(cells[len(self.headers) :]):
                    raise FileRefusedError("unreadable_row", f"{len(cells)} cells")
                yield build_row(label, {name: cells[i] for name, i in column_indexes.items()})
            except FileRefusedError as error:
                yield IndexRow(label=f"{label}: {error}", refusal_reason=error.reason)

    def parse_number(self, text: str) -> float | None:
        """The message of the refusal is `text`, which the report shows."""
        digits = re.sub(r"[\s'\u2019]", "", text)
        if digits.lower() in MISSING_VALUES:
            return None
        if re.fullmatch(r"[1-9]\d{0,2}[.,]\d{3}", digits):
            # Only a comma-separated file is known to have a decimal point.
            if self.delimiter != ",":
                raise FileRefusedError("ambiguous_number", text)
            digits = digits.replace(",", "")
        elif digits.rfind(",") > digits.rfind("."):
            digits = digits.replace(".", "").replace(",", ".")
        try:
            return float(digits.replace(",", ""))
        except ValueError:
            raise FileRefusedError("unreadable_row", text) from None


def normalize_header(header: str) -> str:
    """Some tools number the second of two equal headers, as in "Distance.1"."""
    return " ".join(re.sub(r"[._]\d+$", "", header).replace("_", " ").lower().split())


def read_csv_table(open_file: OpenFile) -> CsvTable:
    with open_file() as stream:
        content = read_content(stream)
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise FileRefusedError("index_encoding", f"the index is not UTF-8: {error}") from error
    delimiter = _find_delimiter(text)
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    with refuse_corrupt_data():
        rows = [
            [cell.strip() for cell in row] for row in islice(reader, limits.MAX_ENTRY_COUNT + 1)
        ]
    if len(rows) > limits.MAX_ENTRY_COUNT:
        raise FileRefusedError("too_many_entries", f"over {limits.MAX_ENTRY_COUNT} rows")
    numbered_rows = ((number, row) for number, row in enumerate(rows, start=1) if any(row))
    # Title rows above the header have fewer cells.
    headers = next((row for _, row in numbered_rows if sum(map(bool, row)) >= MIN_COLUMN_COUNT), [])
    if not headers:
        raise FileRefusedError("unreadable_index", "the index has no header row")
    cells_by_row_number = {
        number: row + [""] * (len(headers) - len(row))
        for number, row in numbered_rows
        if row != headers
    }
    return CsvTable(delimiter, list(map(normalize_header, headers)), cells_by_row_number)


def _find_delimiter(text: str) -> str:
    for line in islice(io.StringIO(text, newline=None), 20):
        delimiter = max(DELIMITERS, key=line.count)
        if line.count(delimiter) >= MIN_COLUMN_COUNT - 1:
            return delimiter
    return ","
