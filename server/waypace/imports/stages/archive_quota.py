"""Enforces the limits that cover an archive together with the archives inside it."""

from typing import IO

from waypace.imports import limits
from waypace.imports.errors import FileRefusedError

DIRECTORY_ENTRY_SIGNATURE = b"PK\x01\x02"
SCAN_CHUNK_BYTES = 1024**2


class ArchiveLimitError(FileRefusedError):
    """Refuses the whole upload, whichever of its files exceeded the limit."""


class ArchiveQuota:
    def __init__(self, expansion_bytes: int = 0) -> None:
        self._entry_count = 0
        self._unpacked_bytes = expansion_bytes
        # What entries unpacked to beyond their listed size. Listing them again does not count it.
        self.expansion_bytes = expansion_bytes

    def count_entries(self, stream: IO[bytes]) -> None:
        """ZipFile loads its whole directory into memory, so count before opening it."""
        stream.seek(0)
        while chunk := stream.read(SCAN_CHUNK_BYTES):
            self.add_entries(chunk.count(DIRECTORY_ENTRY_SIGNATURE))

    def add_entries(self, entry_count: int) -> None:
        self._entry_count += entry_count
        if self._entry_count > limits.MAX_ENTRY_COUNT:
            raise ArchiveLimitError(
                "too_many_entries", f"the archive has over {limits.MAX_ENTRY_COUNT} entries"
            )

    def add_expansion_bytes(self, byte_count: int) -> None:
        self.expansion_bytes += byte_count
        self.add_unpacked_bytes(byte_count)

    def add_unpacked_bytes(self, byte_count: int) -> None:
        self._unpacked_bytes += byte_count
        if self._unpacked_bytes > limits.MAX_UNPACKED_BYTES:
            raise ArchiveLimitError(
                "archive_too_large",
                f"the archive unpacks to over {limits.MAX_UNPACKED_BYTES} bytes",
            )
