from collections.abc import Callable, Sequence
from pathlib import Path

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from waypace.kit.settings import MapSettings
from waypace.maps.array_archive import Arrays, add_prefix, pack_blobs, write_array_archive
from waypace.maps.basemap_style import LAYER_STYLES
from waypace.maps.geometry_table import GeometryArray, build_geometry_table
from waypace.maps.importing.errors import MapImportError
from waypace.maps.importing.extract import Extract, Place
from waypace.maps.importing.network import build_edge_table
from waypace.maps.importing.osm_reader import read_extract
from waypace.maps.importing.sea import build_sea_polygons
from waypace.maps.importing.srtm import read_terrain_grid
from waypace.maps.projection import calculate_bounds, project_coordinates
from waypace.maps.regions import FORMAT_VERSION, REGION_SUFFIX
from waypace.tracks.geo import FloatArray


def get_region_path(settings: MapSettings, extract_path: Path) -> Path:
    return settings.map_data_directory / (extract_path.stem.removesuffix(".osm") + REGION_SUFFIX)


def import_region(
    settings: MapSettings,
    extract_path: Path,
    tile_paths: Sequence[Path],
    *,
    report_progress: Callable[[int], None] = lambda percent: None,
) -> Path:
    """Return the path of the region file, which is written only after every input has been read."""
    extract = read_extract(extract_path, lambda fraction: report_progress(int(75 * fraction)))
    if not extract.ways:
        raise MapImportError(f"{extract_path.name} contains no walkable way")
    edge_table = build_edge_table(extract.ways, extract.blocked_node_ids)
    report_progress(85)
    bounds = calculate_bounds(edge_table["bounds"].reshape(-1, 2))
    arrays = {
        "format_version": np.array(FORMAT_VERSION),
        "bounds": bounds,
        **build_terrain_arrays(tile_paths, bounds),
        **add_prefix("edges", edge_table),
        **add_prefix("structures", build_geometry_table(project_geometries(extract.structures))),
        **add_prefix("places", build_place_table(extract.places)),
        **add_prefix("basemap", build_basemap_tables(extract, bounds)),
    }
    report_progress(95)
    region_path = get_region_path(settings, extract_path)
    region_path.parent.mkdir(parents=True, exist_ok=True)
    write_array_archive(region_path, arrays)
    report_progress(100)
    return region_path


def project_geometries(geometries: list[BaseGeometry]) -> GeometryArray:
    return shapely.transform(
        np.array(geometries, dtype=object),
        lambda locations: project_coordinates(locations[:, ::-1]),
    )


def build_terrain_arrays(tile_paths: Sequence[Path], bounds: FloatArray) -> Arrays:
    grids = [grid for path in tile_paths if (grid := read_terrain_grid(path, bounds))]
    if tile_paths and not grids:
        tile_names = ", ".join(path.name for path in tile_paths)
        raise MapImportError(f"the extract lies outside the elevation tiles {tile_names}")
    arrays = {"terrain_count": np.array(len(grids))}
    for index, grid in enumerate(grids):
        arrays |= add_prefix(f"terrain/{index}", vars(grid))
    return arrays


def build_place_table(places: list[Place]) -> Arrays:
    return {
        **build_geometry_table(project_geometries([place.geometry for place in places])),
        **pack_blobs("name", [place.name.encode() for place in places]),
        "is_park": np.array([place.is_park for place in places], dtype=np.bool_),
    }


def build_basemap_tables(extract: Extract, bounds: FloatArray) -> Arrays:
    layers = {name: project_geometries(extract.layers[name]) for name in LAYER_STYLES}
    if extract.coastlines:
        sea_polygons = build_sea_polygons(project_geometries(extract.coastlines), bounds)
        layers["water"] = np.concatenate([layers["water"], sea_polygons])
    arrays: Arrays = {}
    for name, geometries in layers.items():
        arrays |= add_prefix(name, build_geometry_table(geometries))
    return arrays
