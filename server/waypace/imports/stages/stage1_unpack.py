"""Stage 1: reads the entries of an upload, which is one activity file or a zip archive."""

from collections.abc import Callable, Generator, Iterator
from contextlib import closing
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path
from uuid import uuid4

from waypace.imports import limits
from waypace.imports.errors import FileRefusedError
from waypace.imports.indexes.reader import IndexRow
from waypace.imports.restoring.photos import ArchivedPhoto, read_archived_photo
from waypace.imports.stages.archive_quota import ArchiveLimitError, ArchiveQuota
from waypace.imports.stages.listing import ListedEntry, list_entries
from waypace.imports.stages.upload_files import Location, UploadFiles
from waypace.imports.stages.zip_members import read_content


@dataclass(frozen=True)
class UnpackedFile:
    # None for a workout that exists only in an archive's index.
    content: bytes | None
    name: str = ""
    rows: list[IndexRow] = field(default_factory=list)
    # The later parts of a route that was saved as several files.
    continuations: list[bytes] = field(default_factory=list)
    # Why `content` is None although the entry has a file.
    error: FileRefusedError | None = None


@dataclass(frozen=True)
class OtherFiles:
    names: list[str]


@dataclass(frozen=True)
class AccountFiles:
    """The files in `account/` of Waypace's own archive."""

    contents_by_table: dict[str, bytes]


@dataclass(frozen=True)
class UploadEntry:
    name: str
    # Valid until the iteration ends. It raises FileRefusedError for a refused entry.
    unpack: Callable[[], UnpackedFile | OtherFiles | AccountFiles | ArchivedPhoto]


def build_refused_entry(name: str, error: FileRefusedError) -> UploadEntry:
    def raise_refusal() -> UnpackedFile:
        raise FileRefusedError(error.reason, str(error))

    return UploadEntry(name, raise_refusal)


class UploadReader:
    """Enforces the limits over one iteration. Entries always come in the same order."""

    def __init__(
        self,
        path: Path,
        name: str,
        quota: ArchiveQuota | None = None,
        listing_path: Path | None = None,
    ) -> None:
        """`listing_path` keeps the list of entries for later readers, as an index can be huge."""
        self._files = UploadFiles(path)
        self._name = name
        self._quota = quota or ArchiveQuota()
        self._listing_path = listing_path

    def iterate_entries(self) -> Generator[UploadEntry, None, None]:
        with closing(self._files):
            for entry in self._iterate_listing():
                self._quota.add_unpacked_bytes(entry.size_bytes)
                yield UploadEntry(entry.name, partial(self._unpack_entry, entry))

    def _iterate_listing(self) -> Iterator[ListedEntry]:
        path = self._listing_path
        if path is not None and path.exists():
            with path.open("rb") as lines:
                yield from map(ListedEntry.model_validate_json, lines)
            return
        entries = list_entries(self._files, self._name)
        if path is not None and len(entries) > 1:
            temporary_path = path.with_suffix(f".{uuid4()}")
            with temporary_path.open("w", encoding="utf-8") as stream:
                stream.writelines(f"{entry.model_dump_json()}\n" for entry in entries)
            temporary_path.replace(path)
        yield from entries

    def _unpack_entry(
        self, entry: ListedEntry
    ) -> UnpackedFile | OtherFiles | AccountFiles | ArchivedPhoto:
        if entry.refusal_reason:
            raise FileRefusedError(entry.refusal_reason, "the entry was refused on listing")
        if entry.other_names:
            return OtherFiles(entry.other_names)
        if entry.photo_path:
            return read_archived_photo(entry.photo_path, self._read_file(entry.locations[0]))
        if entry.table_names:
            contents = self._read_files(entry.locations)
            return AccountFiles(dict(zip(entry.table_names, contents, strict=True)))
        try:
            contents = self._read_files(entry.locations)
        except FileRefusedError as error:
            if isinstance(error, ArchiveLimitError) or not entry.rows:
                raise
            refusal = FileRefusedError(error.reason, str(error))
            return UnpackedFile(None, entry.name, entry.rows, error=refusal)
        content = contents[0] if contents else None
        return UnpackedFile(content, entry.name, entry.rows, list(filter(None, contents[1:])))

    def _read_files(self, locations: list[Location]) -> list[bytes]:
        contents: list[bytes] = []
        for location in locations:
            contents.append(self._read_file(location))
            if sum(map(len, contents)) > limits.MAX_FILE_BYTES:
                raise FileRefusedError("file_too_large", "the entry's files are too large together")
        return contents

    def _read_file(self, location: Location) -> bytes:
        # The archive's directory does not say how large a gzipped member becomes.
        try:
            with self._files.open_file(location) as stream:
                content = read_content(stream)
                expansion_bytes = len(content) - stream.tell()
        except FileRefusedError as error:
            if error.reason == "file_too_large":
                self._quota.add_expansion_bytes(limits.MAX_FILE_BYTES)
            raise
        self._quota.add_expansion_bytes(expansion_bytes)
        return content
