from typing import Literal

RefusalReason = Literal[
    "archive_too_large",
    "encrypted",
    "file_too_large",
    "nested_too_deeply",
    "no_date",
    "no_workout",
    "not_an_activity",
    "processing_failed",
    "storage_quota_exceeded",
    "too_long",
    "too_many_entries",
    "unreadable",
    "unreadable_index",
    "unsupported_format",
]


class FileRefusedError(Exception):
    """The app translates `reason` into user text; the message is for operators."""

    def __init__(self, reason: RefusalReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
