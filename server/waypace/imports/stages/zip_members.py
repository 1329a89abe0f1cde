"""Opens the members of a zip archive, and turns the errors of corrupt data into refusals."""

import csv
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from waypace.imports import limits
from waypace.imports.errors import FileRefusedError

ENCRYPTED_FLAG = 0x1
GZIP_SIGNATURE = b"\x1f\x8b"
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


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
