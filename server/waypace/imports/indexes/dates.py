"""The dates of one CSV column, in any language that Strava has."""

import re
from contextlib import suppress
from datetime import UTC, datetime
from functools import cached_property
from typing import TYPE_CHECKING

from waypace.imports.errors import RefusalReason

if TYPE_CHECKING:
    from dateparser.date import DateDataParser

LANGUAGES = ["en", "de", "fr", "es", "it", "pt", "nl", "ru", "ja", "zh", "ko", "pl", "id"]
DAY_AND_MONTH_PATTERN = re.compile(r"(\d\d?)([-./]) ?(\d\d?)\2 ?\d\d")
MAX_DATE_LENGTH = 60


class DateColumn:
    def __init__(self, cells: list[str]) -> None:
        matches = list(filter(None, map(DAY_AND_MONTH_PATTERN.match, cells)))
        self._is_day_first = any(match[2] == "." or int(match[1]) > 12 for match in matches)
        self._is_month_first = any(int(match[3]) > 12 for match in matches)

    def parse_time_s(self, text: str) -> float | None:
        """A time without an offset is read as UTC."""
        if ":" not in text or len(text) > MAX_DATE_LENGTH or self._is_ambiguous(text):
            return None
        time = None
        with suppress(ValueError):
            time = datetime.fromisoformat(text)
        time = time or self._parser.get_date_data(text).date_obj
        return (time if time.tzinfo else time.replace(tzinfo=UTC)).timestamp() if time else None

    def get_refusal_reason(self, text: str) -> RefusalReason:
        """Why `parse_time_s` returned None."""
        return "ambiguous_date" if self._is_ambiguous(text) else "unreadable_date"

    def _is_ambiguous(self, text: str) -> bool:
        match = DAY_AND_MONTH_PATTERN.match(text)
        has_order = self._is_day_first != self._is_month_first
        return match is not None and int(match[1]) != int(match[3]) and not has_order

    @cached_property
    def _parser(self) -> "DateDataParser":
        # The import takes a second and 30 MB, which the API's processes need not spend.
        from dateparser.date import DateDataParser

        order = "DMY" if self._is_day_first else "MDY"
        return DateDataParser(
            languages=LANGUAGES,
            settings={"PARSERS": ["absolute-time"], "STRICT_PARSING": True, "DATE_ORDER": order},
        )
