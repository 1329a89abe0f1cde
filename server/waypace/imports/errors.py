from typing import Literal

RefusalReason = Literal[
    "ambiguous_date",
    "ambiguous_number",
    "archive_too_large",
    "empty_file",
    "encrypted",
    "file_too_large",
    "index_encoding",
    "missing_file",
    "nested_too_deeply",
    "no_date",
    "no_workout",
    "not_an_activity",
    "not_restored",
    "processing_failed",
    "storage_quota_exceeded",
    "too_long",
    "too_many_entries",
    "unreadable",
    "unreadable_date",
    "unreadable_index",
    "unreadable_row",
    "unsupported_format",
]


class FileRefusedError(Exception):
    """The app translates `reason` into user text; the message is for operators."""

    def __init__(self, reason: RefusalReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
