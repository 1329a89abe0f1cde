"""Lists an upload's files, newest first, each with its rows in the archive's index."""

import posixpath
import re
from bisect import bisect_left
from collections.abc import Iterator
from functools import partial
from itertools import batched
from math import inf
from typing import NamedTuple

from pydantic import BaseModel

from waypace.exports.archive_format import ARCHIVED_WORKOUT_SUFFIX
from waypace.imports import limits
from waypace.imports.errors import FileRefusedError, RefusalReason
from waypace.imports.indexes.reader import IndexReader, IndexRow
from waypace.imports.indexes.registry import find_index_reader
from waypace.imports.restoring.photos import ARCHIVED_PHOTO_PATTERN
from waypace.imports.restoring.tables import RESTORED_TABLE_NAMES
from waypace.imports.stages.archive_quota import ArchiveLimitError, ArchiveQuota
from waypace.imports.stages.file_headers import read_start_time_s
from waypace.imports.stages.index_rows import MAX_START_DIFFERENCE_S
from waypace.imports.stages.upload_files import Location, UploadFiles

ACTIVITY_FILE_PATTERN = re.compile(
    rf"(\.(fit|gpx|tcx)(\.gz)?|training-session-[^/]*\.json|{re.escape(ARCHIVED_WORKOUT_SUFFIX)})$",
    re.IGNORECASE,
)
ACCOUNT_FILE_PATTERN = re.compile(r"(?:^|/)account/(\w+)\.json$")
ARCHIVED_ROUTE_PATTERN = re.compile(r"(^|/)routes/[-0-9a-f]{36}\.gpx$")
OTHER_NAMES_PER_ENTRY = 1_000


class ListedEntry(BaseModel):
    """What one transaction imports."""

    name: str = ""
    # One file, or the parts of one route. Empty for a row without a file.
    locations: list[Location] = []
    size_bytes: int = 0
    start_time_s: float | None = None
    rows: list[IndexRow] = []
    refusal_reason: RefusalReason | None = None
    # The files and rows that hold no workout, such as photos.
    other_names: list[str] = []
    # For the account files of Waypace's own archive, the table of each location.
    table_names: list[str] = []
    # For a photo of that archive, its path.
    photo_path: str | None = None


class Member(NamedTuple):
    path: str
    location: Location
    size_bytes: int


def list_entries(files: UploadFiles, upload_name: str) -> list[ListedEntry]:
    """Raises FileRefusedError if the upload as a whole is unreadable or over a limit."""
    if not files.is_archive() and find_index_reader(upload_name) is None:
        return [ListedEntry(name=upload_name, locations=[()])]
    listing = Listing(files)
    members = listing.list_members(()) if files.is_archive() else [Member(upload_name, (), 0)]
    paths = {member.path for member in members}
    has_routes = any(f"/{path}".endswith("/account/routes.json") for path in paths)
    indexes = []
    for member in members:
        account_match = ACCOUNT_FILE_PATTERN.search(member.path)
        # Waypace's own archive has a GPX copy of each workout and route, for other apps.
        is_copy = member.path.removesuffix(".gpx") + ARCHIVED_WORKOUT_SUFFIX in paths or (
            has_routes and ARCHIVED_ROUTE_PATTERN.search(member.path)
        )
        if reader := find_index_reader(member.path):
            indexes.append((member, reader))
        elif account_match and account_match[1] in RESTORED_TABLE_NAMES:
            listing.add_account_file(member, account_match[1])
        elif ARCHIVED_PHOTO_PATTERN.search(member.path):
            listing.add_photo(member)
        elif not is_copy:
            listing.add_file(member)
    listing.add_indexes(indexes)
    return listing.list_entries()


class Listing:
    def __init__(self, files: UploadFiles) -> None:
        self._files = files
        self._quota = ArchiveQuota()
        self._entries: list[ListedEntry] = []
        self._entries_by_path: dict[str, ListedEntry] = {}
        self._other_names: list[str] = []
        self._account_entry = ListedEntry(name="account")
        self._photo_entries: list[ListedEntry] = []

    def list_members(self, location: Location) -> list[Member]:
        members = []
        for index, item in enumerate(self._files.list_members(location, self._quota)):
            member = Member(item.filename.replace("\\", "/"), (*location, index), item.file_size)
            if member.path.lower().endswith(".zip"):
                members += self._list_nested_members(member)
            # macOS adds a "._" file with the metadata of each real file.
            elif not item.is_dir() and "/._" not in f"/{member.path}":
                members.append(member)
        return members

    def add_file(self, member: Member) -> None:
        if not ACTIVITY_FILE_PATTERN.search(member.path):
            self._other_names.append(posixpath.basename(member.path))
            return
        self._quota.add_unpacked_bytes(member.size_bytes)
        name = posixpath.basename(member.path)
        entry = ListedEntry(name=name, locations=[member.location], size_bytes=member.size_bytes)
        try:
            with self._files.open_file(member.location) as stream:
                entry.start_time_s = read_start_time_s(stream)
        except FileRefusedError as error:
            # Any other refusal recurs when the entry is read, together with its rows.
            if error.reason == "not_an_activity":
                self._other_names.append(name)
                return
        self._entries.append(entry)
        self._entries_by_path[member.path] = entry

    def add_account_file(self, member: Member, table_name: str) -> None:
        self._quota.add_unpacked_bytes(member.size_bytes)
        self._account_entry.locations.append(member.location)
        self._account_entry.table_names.append(table_name)
        self._account_entry.size_bytes += member.size_bytes

    def add_photo(self, member: Member) -> None:
        self._quota.add_unpacked_bytes(member.size_bytes)
        self._photo_entries.append(
            ListedEntry(
                name=posixpath.basename(member.path),
                locations=[member.location],
                size_bytes=member.size_bytes,
                photo_path=member.path,
            )
        )

    def add_indexes(self, indexes: list[tuple[Member, IndexReader]]) -> None:
        rows = [
            (member, row)
            for member, reader in indexes
            for row in self._read_rows(member, reader)
            if not self._link_by_path(member, row)
        ]
        unlinked = [
            entry
            for entry in self._entries
            if entry.start_time_s and entry.locations and not entry.rows
        ]
        unlinked.sort(key=lambda entry: entry.start_time_s or 0)
        for member, row in rows:
            if entry := _pop_entry_at_start(unlinked, row):
                entry.rows.append(row)
            else:
                self._add_lone_row(member, row)

    def list_entries(self) -> list[ListedEntry]:
        entries = [
            item for item in self._entries if item.locations or item.rows or item.refusal_reason
        ]
        entries.sort(key=lambda entry: -(entry.start_time_s or -inf))
        # A plan's sessions refer to workouts, so the account comes after them.
        if self._account_entry.locations:
            entries.append(self._account_entry)
        entries += self._photo_entries
        batches = batched(self._other_names, OTHER_NAMES_PER_ENTRY) if entries else ()
        return entries + [ListedEntry(other_names=list(names)) for names in batches]

    def _list_nested_members(self, member: Member) -> list[Member]:
        self._quota.add_unpacked_bytes(member.size_bytes)
        try:
            if len(member.location) >= limits.MAX_ARCHIVE_DEPTH:
                raise FileRefusedError(
                    "nested_too_deeply", f"archives nest at most {limits.MAX_ARCHIVE_DEPTH} deep"
                )
            members = self.list_members(member.location)
        except FileRefusedError as error:
            self._add_refusal(member, error)
            return []
        return [item._replace(path=f"{member.path}/{item.path}") for item in members]

    def _add_refusal(self, member: Member, error: FileRefusedError) -> None:
        if isinstance(error, ArchiveLimitError):
            raise error
        name = posixpath.basename(member.path)
        self._entries.append(ListedEntry(name=name, refusal_reason=error.reason))

    def _read_rows(self, member: Member, reader: IndexReader) -> Iterator[IndexRow]:
        self._quota.add_unpacked_bytes(member.size_bytes)
        try:
            for row in reader.read_rows(partial(self._files.open_file, member.location)):
                self._quota.add_entries(not row.file_paths)
                yield row
        except FileRefusedError as error:
            self._add_refusal(member, error)

    def _link_by_path(self, index: Member, row: IndexRow) -> bool:
        directory = posixpath.dirname(index.path)
        paths = (posixpath.join(directory, path) for path in dict.fromkeys(row.file_paths))
        entries = [self._entries_by_path[path] for path in paths if path in self._entries_by_path]
        if not entries:
            return False
        entry, *continuations = entries
        entry.rows.append(row)
        entry.start_time_s = entry.start_time_s or row.start_time_s
        for continuation in filter(lambda item: not item.rows, continuations):
            entry.locations += continuation.locations
            entry.size_bytes += continuation.size_bytes
            continuation.locations = []
        return True

    def _add_lone_row(self, index: Member, row: IndexRow) -> None:
        name = f"{posixpath.basename(index.path)}, {row.label}"
        if row.refusal_reason == "not_an_activity":
            self._other_names.append(name)
        else:
            self._entries.append(
                ListedEntry(
                    name=name,
                    start_time_s=row.start_time_s,
                    rows=[row],
                    refusal_reason=row.refusal_reason,
                )
            )


def _pop_entry_at_start(entries: list[ListedEntry], row: IndexRow) -> ListedEntry | None:
    """Remove and return the entry that starts nearest to `row`. `entries` are in start order."""
    if (row_time_s := row.start_time_s) is None or row.is_start_local:
        return None
    next_index = bisect_left(entries, row_time_s, key=lambda entry: entry.start_time_s or 0)
    gaps_s = {
        index: abs((entries[index].start_time_s or 0) - row_time_s)
        for index in (next_index - 1, next_index)
        if 0 <= index < len(entries)
    }
    index = min(gaps_s, key=gaps_s.__getitem__, default=None)
    return None if index is None or gaps_s[index] > MAX_START_DIFFERENCE_S else entries.pop(index)
