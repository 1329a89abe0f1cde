"""Stage 1: lists the activity files of an upload, which is one such file or a zip archive."""

import re
import shutil
import zlib
from collections.abc import Callable, Generator, Iterator
from contextlib import AbstractContextManager
from dataclasses import dataclass
from functools import partial
from pathlib import Path, PurePosixPath
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZipFile, ZipInfo

from waypace.exports.archive_format import ARCHIVED_WORKOUT_SUFFIX
from waypace.imports import limits
from waypace.imports.errors import FileRefusedError
from waypace.imports.formats.decoded import DecodedActivity
from waypace.imports.formats.strava_index import STRAVA_INDEX_NAME, decode_strava_index
from waypace.imports.stages.archive_quota import ArchiveLimitError, ArchiveQuota
from waypace.imports.stages.zip_members import open_member, refuse_corrupt_data

ZIP_SIGNATURE = b"PK"
ACTIVITY_FILE_PATTERN = re.compile(r"\.(fit|gpx|tcx)(\.gz)?$", re.IGNORECASE)


GZIP_SIGNATURE = b"\x1f\x8b"
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


@dataclass(frozen=True)
class UnpackedFile:
    # None for a workout that exists only as a row of an archive's index.
    content: bytes | None
    # The title, notes and sport that an archive's index gives this file.
    details: DecodedActivity | None = None


@dataclass(frozen=True)
class UploadEntry:
    name: str
    # Valid until the iteration advances. It raises FileRefusedError for a refused entry.
    unpack: Callable[[], UnpackedFile]


def read_content(stream: IO[bytes]) -> bytes:
    """Read at most limits.MAX_FILE_BYTES, and decompress gzip."""
    content = stream.read(limits.MAX_FILE_BYTES + 1)
    if content.startswith(GZIP_SIGNATURE) and len(content) <= limits.MAX_FILE_BYTES:
        # Unlike the gzip module, this returns the readable part of a truncated stream.
        content = zlib.decompressobj(GZIP_WINDOW_BITS).decompress(
            content, limits.MAX_FILE_BYTES + 1
        )
    if len(content) > limits.MAX_FILE_BYTES:
        raise FileRefusedError("file_too_large", f"the file has over {limits.MAX_FILE_BYTES} bytes")
    return content


def build_refused_entry(name: str, error: FileRefusedError) -> UploadEntry:
    if isinstance(error, ArchiveLimitError):
        raise error
    # The traceback of `error` would keep the file's content in memory.
    reason, message = error.reason, str(error)

    def raise_refusal() -> UnpackedFile:
        raise FileRefusedError(reason, message)

    return UploadEntry(name, raise_refusal)


def _is_activity_file(name: str, sibling_names: set[str]) -> bool:
    # Waypace's own archive has a GPX copy of each workout, for other apps.
    is_copy = name.removesuffix(".gpx") + ARCHIVED_WORKOUT_SUFFIX in sibling_names
    is_supported = name.endswith(ARCHIVED_WORKOUT_SUFFIX) or ACTIVITY_FILE_PATTERN.search(name)
    return bool(is_supported) and not is_copy


class UploadReader:
    """Enforces the limits over one iteration. Entries always come in the same order."""

    def __init__(self, path: Path, name: str, quota: ArchiveQuota | None = None) -> None:
        self._path = path
        self._name = name
        self._quota = quota or ArchiveQuota()

    def iterate_entries(self) -> Generator[UploadEntry, None, None]:
        with self._path.open("rb") as stream:
            if stream.read(len(ZIP_SIGNATURE)) == ZIP_SIGNATURE:
                yield from self._iterate_archive(stream, depth=1)
            else:
                unpack = partial(self._unpack_entry, lambda: self._path.open("rb"), None)
                yield UploadEntry(self._name, unpack)

    def _iterate_archive(self, stream: IO[bytes], depth: int) -> Iterator[UploadEntry]:
        self._quota.count_entries(stream)
        with refuse_corrupt_data():
            archive = ZipFile(stream)
        # macOS adds a "._" file with the metadata of each real file.
        members = [item for item in archive.infolist() if "/._" not in f"/{item.filename}"]
        names = {member.filename for member in members}
        details_by_path = yield from self._iterate_strava_index(archive, members)
        for member in members:
            name = PurePosixPath(member.filename).name
            if member.filename.lower().endswith(".zip"):
                self._quota.add_unpacked_bytes(member.file_size)
                try:
                    yield from self._iterate_nested_archive(archive, member, depth + 1)
                except FileRefusedError as error:
                    yield build_refused_entry(name, error)
            elif _is_activity_file(member.filename, names):
                self._quota.add_unpacked_bytes(member.file_size)
                open_file = partial(open_member, archive, member)
                details = details_by_path.get(member.filename)
                yield UploadEntry(name, partial(self._unpack_entry, open_file, details))

    def _iterate_nested_archive(
        self, archive: ZipFile, member: ZipInfo, depth: int
    ) -> Iterator[UploadEntry]:
        if depth > limits.MAX_ARCHIVE_DEPTH:
            raise FileRefusedError(
                "nested_too_deeply", f"archives nest at most {limits.MAX_ARCHIVE_DEPTH} deep"
            )
        with TemporaryFile() as nested_stream:
            with open_member(archive, member) as stream:
                shutil.copyfileobj(stream, nested_stream)
            yield from self._iterate_archive(nested_stream, depth)

    def _iterate_strava_index(
        self, archive: ZipFile, members: list[ZipInfo]
    ) -> Generator[UploadEntry, None, dict[str, DecodedActivity]]:
        """Yield the workouts without a file, and return the others' details by member name."""
        indexes = (
            item for item in members if f"/{item.filename}".endswith(f"/{STRAVA_INDEX_NAME}")
        )
        if (member := next(indexes, None)) is None:
            return {}
        self._quota.add_unpacked_bytes(member.file_size)
        try:
            with open_member(archive, member) as stream:
                index = decode_strava_index(read_content(stream))
        except FileRefusedError as error:
            yield build_refused_entry(STRAVA_INDEX_NAME, error)
            return {}
        self._quota.add_entries(len(index.manual_activities))
        for activity in index.manual_activities:
            if activity.stated_totals:
                yield UploadEntry(activity.title, partial(UnpackedFile, None, activity))
            else:
                refusal = FileRefusedError("unreadable_index", "the row has no readable totals")
                yield build_refused_entry(activity.title, refusal)
        directory = member.filename.removesuffix(STRAVA_INDEX_NAME)
        return {directory + path: details for path, details in index.details_by_path.items()}

    def _unpack_entry(
        self,
        open_file: Callable[[], AbstractContextManager[IO[bytes]]],
        details: DecodedActivity | None,
    ) -> UnpackedFile:
        # The archive's directory does not say how large a gzipped member becomes.
        try:
            with refuse_corrupt_data(), open_file() as stream:
                content = read_content(stream)
                expansion_bytes = len(content) - stream.tell()
        except FileRefusedError as error:
            if error.reason == "file_too_large":
                self._quota.add_expansion_bytes(limits.MAX_FILE_BYTES)
            raise
        self._quota.add_expansion_bytes(expansion_bytes)
        return UnpackedFile(content, details)
