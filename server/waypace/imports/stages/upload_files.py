"""Random access to the files of an upload: the upload itself, or the members of its archives."""

import shutil
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZipFile, ZipInfo

from waypace.imports.stages.archive_quota import ArchiveQuota
from waypace.imports.stages.zip_members import open_member, refuse_corrupt_data

ZIP_SIGNATURE = b"PK"
MAX_OPEN_ARCHIVE_COUNT = 16

# The index of a member in each enclosing archive. The empty location is the upload itself.
Location = tuple[int, ...]


class UploadFiles:
    def __init__(self, path: Path) -> None:
        self._path = path
        # The most recently used comes last.
        self._archives: dict[Location, tuple[ZipFile, ExitStack]] = {}

    def close(self) -> None:
        for _, resources in self._archives.values():
            resources.close()
        self._archives.clear()

    def is_archive(self) -> bool:
        with self._path.open("rb") as stream:
            return stream.read(len(ZIP_SIGNATURE)) == ZIP_SIGNATURE

    def list_members(self, location: Location, quota: ArchiveQuota) -> list[ZipInfo]:
        return self._open_archive(location, quota).infolist()

    @contextmanager
    def open_file(self, location: Location) -> Iterator[IO[bytes]]:
        if location:
            archive = self._open_archive(location[:-1], ArchiveQuota())
            with open_member(archive, archive.infolist()[location[-1]]) as stream:
                yield stream
        else:
            with refuse_corrupt_data(), self._path.open("rb") as stream:
                yield stream

    def _open_archive(self, location: Location, quota: ArchiveQuota) -> ZipFile:
        is_open = location in self._archives
        archive = self._archives.pop(location) if is_open else self._load_archive(location, quota)
        self._archives[location] = archive
        if len(self._archives) > MAX_OPEN_ARCHIVE_COUNT:
            _, resources = self._archives.pop(next(filter(None, self._archives)))
            resources.close()
        return self._archives[location][0]

    def _load_archive(self, location: Location, quota: ArchiveQuota) -> tuple[ZipFile, ExitStack]:
        with ExitStack() as resources:
            stream: IO[bytes]
            if not location:
                stream = resources.enter_context(self._path.open("rb"))
            else:
                stream = resources.enter_context(TemporaryFile())
                with self.open_file(location) as member_stream:
                    shutil.copyfileobj(member_stream, stream)
            quota.count_entries(stream)
            with refuse_corrupt_data():
                return ZipFile(stream), resources.pop_all()
