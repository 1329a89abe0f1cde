"""An uncompressed tar of .npy files. Unlike in an .npz, its members can be memory-mapped."""

import io
import mmap
import os
import tarfile
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import numpy as np
from numpy.lib import format as npy_format
from numpy.typing import NDArray

Arrays = dict[str, NDArray[Any]]


def write_array_archive(path: Path, arrays: Arrays) -> None:
    """Replace `path` atomically. A process that has mapped the previous file can still read it."""
    with TemporaryDirectory(dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory) / path.name
        with temporary_path.open("wb") as file:
            with tarfile.open(fileobj=file, mode="w") as archive:
                for name, array in arrays.items():
                    add_array(archive, name, array)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)


def add_array(archive: tarfile.TarFile, name: str, array: NDArray[Any]) -> None:
    content = io.BytesIO()
    npy_format.write_array(content, np.asarray(array, order="C"), version=(1, 0))
    member = tarfile.TarInfo(f"{name}.npy")
    member.size = content.tell()
    content.seek(0)
    archive.addfile(member, content)


def map_array_archive(path: Path) -> Arrays:
    arrays: Arrays = {}
    with path.open("rb") as file, tarfile.open(fileobj=file, mode="r:") as archive:
        buffer = mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)
        for member in archive.getmembers():
            file.seek(member.offset_data)
            npy_format.read_magic(file)
            shape, _, dtype = npy_format.read_array_header_1_0(file)
            arrays[member.name.removesuffix(".npy")] = np.ndarray(shape, dtype, buffer, file.tell())
    return arrays


def add_prefix(prefix: str, arrays: Arrays) -> Arrays:
    return {f"{prefix}/{name}": array for name, array in arrays.items()}


def select_prefix(prefix: str, arrays: Arrays) -> Arrays:
    return {
        name.removeprefix(f"{prefix}/"): array
        for name, array in arrays.items()
        if name.startswith(f"{prefix}/")
    }


def pack_blobs(name: str, blobs: list[bytes]) -> Arrays:
    return {
        f"{name}_bytes": np.frombuffer(b"".join(blobs), dtype=np.uint8),
        f"{name}_offsets": np.cumsum([0, *map(len, blobs)]),
    }


def read_blobs(name: str, arrays: Arrays, indexes: NDArray[np.int64]) -> list[bytes]:
    content, offsets = arrays[f"{name}_bytes"].data, arrays[f"{name}_offsets"]
    ranges = zip(offsets[indexes].tolist(), offsets[indexes + 1].tolist(), strict=True)
    return [bytes(content[start:end]) for start, end in ranges]
