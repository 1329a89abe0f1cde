import os
import shutil
import sqlite3
from collections.abc import Callable, Sequence
from contextlib import closing
from pathlib import Path
from uuid import uuid4

import osmium

from waypace.kit.settings import MapSettings
from waypace.maps.feature_store import FEATURE_FILE_NAME
from waypace.maps.importing.errors import MapImportError
from waypace.maps.importing.feature_writer import FeatureWriter
from waypace.maps.importing.graph import build_graph
from waypace.maps.importing.osm_reader import count_ways, read_features
from waypace.maps.importing.sea import write_sea
from waypace.maps.importing.srtm import write_elevation_tiles
from waypace.maps.importing.walkable_extract import WalkableExtract
from waypace.maps.regions import REGION_SUFFIX

FEATURES_END_PERCENT = 65
GRAPH_START_PERCENT = 70
WALKABLE_EXTRACT_NAME = "walkable.osm.pbf"
# By default, osmium decodes about 150 MB ahead of its reader. Only the environment changes that.
OSMIUM_LIMITS = {
    "OSMIUM_POOL_THREADS": "1",
    **{f"OSMIUM_MAX_{name}_QUEUE_SIZE": "2" for name in ("INPUT", "OSMDATA", "OUTPUT", "WORK")},
}


def get_region_path(settings: MapSettings, extract_path: Path) -> Path:
    return settings.map_data_directory / (extract_path.stem.removesuffix(".osm") + REGION_SUFFIX)


def import_region(
    settings: MapSettings,
    extract_path: Path,
    tile_paths: Sequence[Path],
    *,
    report_progress: Callable[[int], None] = lambda percent: None,
) -> Path:
    """Return the path of the region's link, which changes only once the region is complete."""
    region_path = get_region_path(settings, extract_path)
    directory = region_path.with_name(f"{region_path.name}-{uuid4().hex[:8]}").resolve()
    directory.mkdir(parents=True)
    try:
        write_features(extract_path, tile_paths, directory, report_progress)
        build_graph(
            directory / WALKABLE_EXTRACT_NAME,
            directory,
            lambda fraction: report_progress(
                int(GRAPH_START_PERCENT + (100 - GRAPH_START_PERCENT) * fraction)
            ),
        )
        (directory / WALKABLE_EXTRACT_NAME).unlink()
    except BaseException:
        shutil.rmtree(directory)
        raise
    publish_region(region_path, directory)
    return region_path


def write_features(
    extract_path: Path,
    tile_paths: Sequence[Path],
    directory: Path,
    report_progress: Callable[[int], None],
) -> None:
    os.environ.update(OSMIUM_LIMITS)
    way_count = count_ways(extract_path)
    with (
        closing(sqlite3.connect(directory / FEATURE_FILE_NAME)) as connection,
        osmium.SimpleWriter(directory / WALKABLE_EXTRACT_NAME) as osm_writer,
    ):
        walkable_extract = WalkableExtract(osm_writer)
        writer = FeatureWriter(connection)
        read_features(
            extract_path,
            writer,
            walkable_extract,
            directory,
            lambda read_count: report_progress(FEATURES_END_PERCENT * read_count // way_count),
        )
        bounds = writer.calculate_way_bounds()
        if bounds is None or walkable_extract.is_empty:
            raise MapImportError(f"{extract_path.name} contains no walkable way")
        write_elevation_tiles(tile_paths, bounds, directory)
        write_sea(connection, writer, bounds)
        writer.index_place_names()
        writer.write_summary(bounds, has_elevation=bool(tile_paths))
        connection.commit()
    report_progress(GRAPH_START_PERCENT)


def publish_region(region_path: Path, directory: Path) -> None:
    """Point `region_path` at `directory` atomically, and delete the previous import."""
    previous_directory = region_path.resolve()
    new_link_path = directory / "link"
    new_link_path.symlink_to(directory.name, target_is_directory=True)
    new_link_path.replace(region_path)
    if previous_directory.match(f"{region_path.name}-*") and previous_directory.is_dir():
        shutil.rmtree(previous_directory)
