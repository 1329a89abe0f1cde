"""Imported regions. NAME.region in the map data directory is a link to a region's directory."""

import logging
import re
import sqlite3
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import numpy as np

from waypace.kit.settings import MapSettings
from waypace.maps.engine import RoutingEngine
from waypace.maps.feature_store import FORMAT_VERSION, FeatureStore
from waypace.maps.projection import calculate_bounds, intersects_bounds
from waypace.tracks.geo import FloatArray

REGION_SUFFIX = ".region"
# In projected units. A waypoint just beyond the outermost way still snaps to it.
COVERAGE_MARGIN = 500

logger = logging.getLogger(__name__)


class UnusableRegionError(Exception):
    """The message names the region and the command that rebuilds it."""


@dataclass(frozen=True, eq=False)
class Region:
    name: str
    # Projected, around the region's roads and paths.
    bounds: FloatArray
    has_elevation: bool
    engine: RoutingEngine
    features: FeatureStore


Regions = tuple[Region, ...]


def format_region_name(path: Path) -> str:
    """Return "New Zealand" for new-zealand-latest.region and new-zealand-260101.region."""
    return re.sub(r"[-_]+", " ", re.sub(r"-(latest|\d{6})$", "", path.stem)).title()


def open_region(path: Path) -> Region:
    remedy = f"Rebuild it with: waypace import-map {path.stem}.osm.pbf [--elevation TILE...]"
    outdated_error = UnusableRegionError(f"{path} has an outdated format. {remedy}")
    if path.is_file():
        raise outdated_error
    directory = path.resolve()
    try:
        features = FeatureStore(directory)
        if features.fetch_rows("PRAGMA user_version") != [(FORMAT_VERSION,)]:
            raise outdated_error
        [(has_elevation, *bounds)] = features.fetch_rows("SELECT * FROM region")
        engine = RoutingEngine(directory)
    except (OSError, RuntimeError, sqlite3.Error) as error:
        raise UnusableRegionError(f"{path} is unreadable ({error}). {remedy}") from error
    return Region(format_region_name(path), np.array(bounds), has_elevation, engine, features)


@lru_cache(maxsize=1)
def open_regions(link_versions: tuple[tuple[int, Path], ...]) -> Regions:
    regions = []
    for _, path in link_versions:
        try:
            regions.append(open_region(path))
        except UnusableRegionError as error:
            logger.error("Skipped a map region: %s", error)
    return tuple(regions)


def load_regions(settings: MapSettings) -> Regions:
    """Return the regions, the newest first. They are reopened when a link has changed."""
    paths = settings.map_data_directory.glob(f"*{REGION_SUFFIX}")
    link_versions = sorted(((path.lstat().st_mtime_ns, path) for path in paths), reverse=True)
    return open_regions(tuple(link_versions))


def select_covering_regions(regions: Regions, points: FloatArray) -> Regions:
    """Return the regions that cover every one of `points`."""
    point_bounds = [calculate_bounds(point, COVERAGE_MARGIN) for point in np.atleast_2d(points)]
    return tuple(
        region
        for region in regions
        if intersects_bounds(np.array(point_bounds), region.bounds).all()
    )
