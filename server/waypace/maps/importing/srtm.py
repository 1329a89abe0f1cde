"""Unpacks SRTM .hgt tiles for Valhalla. A tile is a square grid of big-endian 16-bit metres."""

import gzip
import re
import zipfile
import zlib
from collections.abc import Sequence
from itertools import pairwise
from pathlib import Path

import numpy as np

from waypace.maps.importing.errors import MapImportError
from waypace.maps.projection import unproject_points
from waypace.maps.valhalla_config import ELEVATION_DIRECTORY_NAME
from waypace.tracks.geo import FloatArray

VOID_VALUE = -32768
COARSE_SIDE_LENGTH = 1201
FINE_SIDE_LENGTH = 3601


def write_elevation_tiles(
    tile_paths: Sequence[Path], region_bounds: FloatArray, region_directory: Path
) -> None:
    """Write the tiles that overlap `region_bounds`, such as N49/N49E008.hgt."""
    elevation_directory = region_directory / ELEVATION_DIRECTORY_NAME
    lower, upper = unproject_points(region_bounds.reshape(2, 2))
    for tile_path in tile_paths:
        name, south_west = parse_tile_name(tile_path)
        if (south_west <= upper).all() and (south_west + 1 >= lower).all():
            output_path = elevation_directory / name[:3] / f"{name}.hgt"
            output_path.parent.mkdir(parents=True, exist_ok=True)
            write_fine_tile(tile_path, output_path)
    if tile_paths and not elevation_directory.exists():
        tile_names = ", ".join(path.name for path in tile_paths)
        raise MapImportError(f"the extract lies outside the elevation tiles {tile_names}")


def write_fine_tile(tile_path: Path, output_path: Path) -> None:
    """Valhalla reads only tiles of 1 arc second, so one of 3 is interpolated bilinearly."""
    content = read_tile_bytes(tile_path)
    if len(content) == 2 * FINE_SIDE_LENGTH**2:
        output_path.write_bytes(content)
        return
    if len(content) != 2 * COARSE_SIDE_LENGTH**2:
        raise MapImportError(
            f"{tile_path.name} must hold 1201 x 1201 or 3601 x 3601 samples, "
            f"got {len(content)} bytes"
        )
    samples = np.frombuffer(content, dtype=">i2").reshape(COARSE_SIDE_LENGTH, -1)
    columns, fine_columns = np.arange(COARSE_SIDE_LENGTH), np.arange(FINE_SIDE_LENGTH) / 3
    rows = (
        np.interp(fine_columns, columns, np.where(row == VOID_VALUE, np.nan, row))
        for row in samples
    )
    with output_path.open("wb") as file:
        for north_row, south_row in pairwise(rows):
            file.write(encode_samples(np.linspace(north_row, south_row, 3, endpoint=False)))
        file.write(encode_samples(south_row))


def encode_samples(elevations_m: FloatArray) -> bytes:
    return (
        np.where(np.isnan(elevations_m), VOID_VALUE, elevations_m.round()).astype(">i2").tobytes()
    )


def parse_tile_name(path: Path) -> tuple[str, FloatArray]:
    """Return the tile's standard name and its south-west corner, which only the name states."""
    match = re.match(r"([NS])(\d\d)([EW])(\d\d\d)", path.name.upper())
    if match is None:
        raise MapImportError(f"{path.name} must be named after its corner, such as N49E008.hgt")
    lat, lng = float(match[2]), float(match[4])
    return match[0], np.array([lat if match[1] == "N" else -lat, lng if match[3] == "E" else -lng])


def read_tile_bytes(path: Path) -> bytes:
    try:
        match path.suffix.lower():
            case ".gz":
                return gzip.decompress(path.read_bytes())
            case ".zip":
                return read_zipped_tile(path)
            case _:
                return path.read_bytes()
    except (EOFError, gzip.BadGzipFile, zipfile.BadZipFile, zlib.error) as error:
        raise MapImportError(f"{path.name} is damaged: {error}") from error


def read_zipped_tile(path: Path) -> bytes:
    with zipfile.ZipFile(path) as archive:
        # The pattern excludes the "._" metadata files that macOS adds to an archive.
        names = [name for name in archive.namelist() if Path(name.lower()).match("[!.]*.hgt")]
        if len(names) != 1:
            raise MapImportError(f"{path.name} must contain one .hgt file, got {len(names)}")
        return archive.read(names[0])
