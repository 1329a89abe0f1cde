"""Imported regions: one array archive each in the map data directory."""

import logging
import tarfile
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from waypace.kit.settings import MapSettings
from waypace.maps.array_archive import map_array_archive, select_prefix
from waypace.maps.basemap_style import LAYER_STYLES, LayerName
from waypace.maps.geometry_table import GeometryTable
from waypace.maps.terrain import TerrainGrid
from waypace.tracks.geo import FloatArray

FORMAT_VERSION = 1
REGION_SUFFIX = ".region"

logger = logging.getLogger(__name__)


@dataclass(frozen=True, eq=False)
class Region:
    bounds: FloatArray
    # Columns: `vertices` (start and end), `endpoints` (their points), `length_m` and `cost`.
    edges: GeometryTable
    # Bridges and tunnels.
    structures: GeometryTable
    # Columns: `name` and `is_park`.
    places: GeometryTable
    basemap_layers: dict[LayerName, GeometryTable]
    terrain_grids: list[TerrainGrid]


Regions = tuple[Region, ...]


def open_region(path: Path) -> Region:
    arrays = map_array_archive(path)
    if arrays["format_version"] != FORMAT_VERSION:
        raise ValueError(f"format_version must be {FORMAT_VERSION}, got {arrays['format_version']}")
    return Region(
        bounds=arrays["bounds"],
        edges=GeometryTable(select_prefix("edges", arrays)),
        structures=GeometryTable(select_prefix("structures", arrays)),
        places=GeometryTable(select_prefix("places", arrays)),
        basemap_layers={
            name: GeometryTable(select_prefix(f"basemap/{name}", arrays)) for name in LAYER_STYLES
        },
        terrain_grids=[
            TerrainGrid(**select_prefix(f"terrain/{index}", arrays))
            for index in range(int(arrays["terrain_count"]))
        ],
    )


@lru_cache(maxsize=1)
def open_regions(file_versions: tuple[tuple[int, Path], ...]) -> Regions:
    regions = []
    for _, path in file_versions:
        try:
            regions.append(open_region(path))
        except (OSError, tarfile.TarError, KeyError, ValueError):
            logger.exception("region file %s is unreadable and was skipped", path)
    return tuple(regions)


def load_regions(settings: MapSettings) -> Regions:
    """Return the regions, the newest first. They are reopened when a file has changed."""
    paths = settings.map_data_directory.glob(f"*{REGION_SUFFIX}")
    file_versions = sorted(((path.stat().st_mtime_ns, path) for path in paths), reverse=True)
    return open_regions(tuple(file_versions))
