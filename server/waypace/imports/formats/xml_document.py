"""Reads GPX and TCX incrementally, turning each point into a row so that the tree stays small."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import UTC, datetime
from functools import lru_cache
from itertools import chain
from math import nan
from typing import Any

from lxml import etree

from waypace.imports.errors import FileRefusedError
from waypace.imports.formats.decoded import SAMPLE_COLUMNS, Samples, build_samples

Element = etree._Element

# The root must start within one chunk, and the nodes are counted after each.
CHUNK_BYTES = 1024**2
# Points are freed after each feed, and a small tree is built faster.
FEED_BYTES = 16 * 1024
# Counts the nodes outside points, and one per point.
MAX_RETAINED_NODE_COUNT = 400_000
# Some exporters write whitespace before the XML declaration, with or without a byte order mark.
LEADING_BYTES = b"\xef\xbb\xbf \t\r\n"
ROOT_TAGS = ("{*}gpx", "{*}TrainingCenterDatabase")
POINT_TAGS = ("{*}trkpt", "{*}rtept", "{*}Trackpoint")
# Exporters disagree on namespaces and nesting, so only an element's lower-case name counts.
ELEMENT_NAMES_BY_COLUMN = {
    "time_s": ("time",),
    "lat": ("latitudedegrees",),
    "lng": ("longitudedegrees",),
    "alt_m": ("ele", "altitudemeters"),
    "accuracy_m": ("hacc", "accuracy", "accuracy_horizontal"),
    "hr": ("hr", "heartrate", "heartratebpm"),
    "cadence": ("cad", "cadence", "runcadence"),
    "distance_m": ("distancemeters",),
}
COLUMN_INDEXES_BY_ELEMENT_NAME = {
    element_name: SAMPLE_COLUMNS.index(column)
    for column, element_names in ELEMENT_NAMES_BY_COLUMN.items()
    for element_name in element_names
}
TIME_INDEX, LAT_INDEX, LNG_INDEX = map(SAMPLE_COLUMNS.index, ("time_s", "lat", "lng"))


@lru_cache(maxsize=256)
def _find_column_index(tag: str) -> int | None:
    # A prefix that the file never declares stays in the tag, before a colon.
    return COLUMN_INDEXES_BY_ELEMENT_NAME.get(tag.replace("}", ":").rpartition(":")[2].lower())


def _iterate_events(parser: Any, chunk: bytes) -> Iterator[tuple[str, Any]]:
    for offset in range(0, len(chunk), FEED_BYTES):
        parser.feed(chunk[offset : offset + FEED_BYTES])
        yield from parser.read_events()


class XmlDocument:
    """Entities stay unresolved. After a syntax error, the readable part is kept."""

    root: Element

    def __init__(self, content: bytes) -> None:
        self.is_damaged = False
        # The last non-zero offset among the times that were parsed.
        self.utc_offset_min: int | None = None
        self._rows_by_parent: dict[Element | None, list[tuple[float, ...]]] = defaultdict(list)
        parser: Any = etree.XMLPullParser(
            events=("start", "end"),
            tag=ROOT_TAGS + POINT_TAGS,
            recover=True,
            resolve_entities=False,
            remove_blank_text=True,
            remove_comments=True,
            remove_pis=True,
        )
        root = None
        for offset in range(0, len(content), CHUNK_BYTES):
            chunk = content[offset : offset + CHUNK_BYTES]
            if offset == 0:
                chunk = chunk.lstrip(LEADING_BYTES)
            for event, element in _iterate_events(parser, chunk):
                if root is None:
                    root = element
                elif event == "end" and element is not root:
                    self._rows_by_parent[element.getparent()].append(self._read_point(element))
                    element.clear(keep_tail=True)
            if root is None:
                break
            if offset and root.xpath("count(//node()) + count(//@*)") > MAX_RETAINED_NODE_COUNT:
                raise FileRefusedError(
                    "file_too_large", f"the XML has over {MAX_RETAINED_NODE_COUNT} points or nodes"
                )
        if root is None:
            raise FileRefusedError("unsupported_format", "the file is not FIT, GPX or TCX")
        self.root = root
        parser.close()
        self.is_damaged |= bool(parser.feed_error_log.filter_from_fatals())

    def collect_samples(self, parents: Iterable[Element]) -> Samples:
        """Return the points that were children of `parents`."""
        return build_samples(chain.from_iterable(self._rows_by_parent[item] for item in parents))

    def parse_number(self, text: str | None) -> float:
        """Return NaN for a missing value. Some exporters write their locale's decimal comma."""
        if not text:
            return nan
        try:
            return float(text.replace(",", "."))
        except ValueError:
            self.is_damaged |= not text.isspace()
            return nan

    def parse_time_s(self, text: str | None) -> float:
        """Return NaN for a missing value. Both formats define a time without an offset as UTC."""
        if not text:
            return nan
        try:
            time = datetime.fromisoformat(text.strip())
        except ValueError:
            self.is_damaged |= not text.isspace()
            return nan
        if utc_offset := time.utcoffset():
            self.utc_offset_min = round(utc_offset.total_seconds() / 60)
        return (time if time.tzinfo else time.replace(tzinfo=UTC)).timestamp()

    def _read_point(self, point: Element) -> tuple[float, ...]:
        row = [nan] * len(SAMPLE_COLUMNS)
        row[LAT_INDEX] = self.parse_number(point.get("lat"))
        row[LNG_INDEX] = self.parse_number(point.get("lon"))
        for element in point.iterdescendants("*"):
            index = _find_column_index(element.tag)
            if index == TIME_INDEX:
                row[index] = self.parse_time_s(element.text)
            elif index is not None:
                # TCX wraps some numbers in a Value element.
                row[index] = self.parse_number(element[0].text if len(element) else element.text)
        return tuple(row)
