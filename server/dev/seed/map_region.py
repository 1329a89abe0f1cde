"""Imports the bundled Helsinki sample, with synthetic terrain because it has no elevation tile."""

from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from waypace.kit.settings import MapSettings
from waypace.maps.importing.region_import import get_region_path, import_region
from waypace.maps.regions import UnusableRegionError, open_region

SAMPLE_EXTRACT_PATH = Path(__file__).parent / "sample_map" / "helsinki.osm.pbf"


def import_sample_region(settings: MapSettings) -> Path:
    """Return the path of the sample region, after importing it if it is missing or outdated."""
    region_path = get_region_path(settings, SAMPLE_EXTRACT_PATH)
    try:
        open_region(region_path)
    except UnusableRegionError:
        with TemporaryDirectory() as temporary_directory:
            tile_path = Path(temporary_directory) / "N60E024.hgt"
            tile_path.write_bytes(build_synthetic_tile())
            import_region(settings, SAMPLE_EXTRACT_PATH, [tile_path])
    return region_path


def build_synthetic_tile() -> bytes:
    """A 3 arc second SRTM tile of invented hills, 2 to 34 m high and about 1.5 km apart."""
    rows, columns = np.ogrid[:1201, :1201]
    elevations_m = 18 + 9 * np.sin(rows / 2.6) + 7 * np.sin(columns / 4.4 + rows / 9)
    return bytes(elevations_m.round().astype(">i2"))
