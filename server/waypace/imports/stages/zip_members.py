"""Opens the members of a zip archive, and turns the errors of corrupt data into refusals."""

import csv
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from waypace.imports.errors import FileRefusedError

ENCRYPTED_FLAG = 0x1


@contextmanager
def refuse_corrupt_data() -> Iterator[None]:
    try:
        yield
    except (
        BadZipFile,
        zlib.error,
        csv.Error,
        EOFError,
        NotImplementedError,
        UnicodeError,
    ) as error:
        raise FileRefusedError("unreadable", f"the data is corrupt: {error}") from error


@contextmanager
def open_member(archive: ZipFile, member: ZipInfo) -> Iterator[IO[bytes]]:
    if member.flag_bits & ENCRYPTED_FLAG:
        raise FileRefusedError("encrypted", "the file is encrypted")
    # zipfile cannot bound the output of its other methods.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise FileRefusedError("unreadable", f"compress_type {member.compress_type} is unsupported")
    with refuse_corrupt_data(), archive.open(member) as stream:
        yield stream
