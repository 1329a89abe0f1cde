"""Reads SRTM .hgt tiles: square grids of big-endian 16-bit metres, with rows north to south."""

import gzip
import re
import zipfile
import zlib
from pathlib import Path

import numpy as np

from waypace.maps.importing.errors import MapImportError
from waypace.maps.projection import unproject_points
from waypace.maps.terrain import TerrainGrid
from waypace.tracks.geo import FloatArray

VOID_VALUE = -32768
# Tiles of 3 and of 1 arc second.
SIDE_LENGTHS_BY_BYTE_COUNT = {2 * side_length**2: side_length for side_length in (1201, 3601)}
# Straight legs and recorded routes may leave the region's ways.
CROP_MARGIN_DEGREES = 0.02


def read_terrain_grid(path: Path, region_bounds: FloatArray) -> TerrainGrid | None:
    """Return the part of the tile around `region_bounds`, or None if the tile is elsewhere."""
    south_west = parse_tile_name(path)
    content = read_tile_bytes(path)
    side_length = SIDE_LENGTHS_BY_BYTE_COUNT.get(len(content))
    if side_length is None:
        raise MapImportError(
            f"{path.name} must hold 1201 x 1201 or 3601 x 3601 samples, got {len(content)} bytes"
        )
    samples_per_degree = side_length - 1
    lower, upper = unproject_points(region_bounds.reshape(2, 2)) - south_west
    start = np.floor((lower - CROP_MARGIN_DEGREES).clip(0, 1) * samples_per_degree).astype(int)
    end = np.ceil((upper + CROP_MARGIN_DEGREES).clip(0, 1) * samples_per_degree).astype(int)
    if (start == end).any():
        return None
    samples = np.frombuffer(content, dtype=">i2").reshape(side_length, side_length)[::-1]
    elevations_m = samples[start[0] : end[0] + 1, start[1] : end[1] + 1].astype(np.float32)
    elevations_m[elevations_m == VOID_VALUE] = np.nan
    return TerrainGrid(
        elevations_m=elevations_m,
        south_west=south_west + start / samples_per_degree,
        samples_per_degree=np.array(samples_per_degree, dtype=np.float64),
    )


def parse_tile_name(path: Path) -> FloatArray:
    """Return the tile's south-west corner, which only its file name states."""
    match = re.match(r"([NS])(\d\d)([EW])(\d\d\d)", path.name.upper())
    if match is None:
        raise MapImportError(f"{path.name} must be named after its corner, such as N49E008.hgt")
    lat, lng = float(match[2]), float(match[4])
    return np.array([lat if match[1] == "N" else -lat, lng if match[3] == "E" else -lng])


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
