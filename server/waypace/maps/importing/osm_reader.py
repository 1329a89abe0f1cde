"""Streams the basemap's features, the places and the walkable ways of an OpenStreetMap extract."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from itertools import groupby
from pathlib import Path

import osmium
import shapely
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Way
from shapely.geometry.base import BaseGeometry

from waypace.maps.importing.boundaries import BoundaryPlaces
from waypace.maps.importing.errors import MapImportError
from waypace.maps.importing.feature_classes import (
    PARK_TAGS,
    get_polygon_layer,
    get_settlement_kind,
    has_any_tag,
    list_line_layers,
)
from waypace.maps.importing.feature_writer import FeatureWriter
from waypace.maps.importing.pedestrian_profile import Tags
from waypace.maps.importing.walkable_extract import WalkableExtract

POLYGON_KEYS = ("building", "landuse", "leisure", "natural", "waterway")
WAY_KEYS = ("boundary", "highway", "railway", *POLYGON_KEYS)
WKB_FACTORY = WKBFactory()


@contextmanager
def translate_osmium_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise MapImportError(
            f"{path.name} is damaged or not an OpenStreetMap extract: {error}"
        ) from error


def count_ways(path: Path) -> int:
    """Count the ways that `read_features` reads. This also verifies the whole file."""
    with translate_osmium_errors(path):
        processor = osmium.FileProcessor(path, osmium.osm.WAY)
        return sum(1 for _ in processor.with_filter(osmium.filter.KeyFilter(*WAY_KEYS)))


def read_features(
    path: Path,
    writer: FeatureWriter,
    walkable_extract: WalkableExtract,
    directory: Path,
    report_way_count: Callable[[int], None],
) -> None:
    """Node locations are indexed in a temporary file in `directory`, not in memory."""
    index_path = directory / "node-locations"
    node_filter = osmium.filter.KeyFilter("place")
    node_filter.enable_for(osmium.osm.NODE)
    way_filter = osmium.filter.KeyFilter(*WAY_KEYS)
    way_filter.enable_for(osmium.osm.WAY)
    with translate_osmium_errors(path):
        walkable_extract.copy_nodes(path)
        processor = (
            osmium.FileProcessor(path)
            .with_locations(f"sparse_file_array,{index_path}")
            .with_areas(osmium.filter.KeyFilter(*POLYGON_KEYS))
            .with_filter(node_filter)
            .with_filter(way_filter)
        )
        boundary_places = BoundaryPlaces(path)
        settlement_names: set[str] = set()
        way_count = 0
        for entity in processor:
            if isinstance(entity, Node):
                tags = dict(entity.tags)
                if "name" in tags and (kind := get_settlement_kind(tags)):
                    writer.add_feature(kind, shapely.Point(entity.lon, entity.lat), tags["name"])
                    settlement_names.add(tags["name"])
            elif isinstance(entity, Way):
                tags, lines = dict(entity.tags), read_lines(entity)
                write_way(writer, tags, lines, is_closed=entity.is_closed())
                boundary_places.add_way(entity.id, lines)
                walkable_extract.add_way(entity, tags)
                way_count += 1
                report_way_count(way_count)
            elif isinstance(entity, Area) and not entity.from_way() and entity.num_rings()[0] > 0:
                polygon = shapely.from_wkb(WKB_FACTORY.create_multipolygon(entity))
                add_polygon(writer, dict(entity.tags), polygon)
    index_path.unlink()
    boundary_places.write_places(writer, settlement_names)
    writer.flush_batches()


def write_way(
    writer: FeatureWriter, tags: Tags, lines: list[BaseGeometry], *, is_closed: bool
) -> None:
    """A clipped polygon closes over its gaps, which osmium's area builder refuses to do."""
    if lines and is_closed and get_polygon_layer(tags):
        shell = shapely.get_coordinates(lines)
        if len(shell) >= 4:
            add_polygon(writer, tags, shapely.Polygon(shell))
    for layer in list_line_layers(tags):
        for line in lines:
            writer.add_feature(layer, line, tags["name"] if layer == "street" else None)


def read_lines(way: Way) -> list[BaseGeometry]:
    """A way at the edge of an extract may refer to missing nodes, and is split there."""
    try:
        return [shapely.from_wkb(WKB_FACTORY.create_linestring(way))]
    except (osmium.InvalidLocationError, RuntimeError):
        runs = [
            [(node.lon, node.lat) for node in nodes]
            for has_location, nodes in groupby(way.nodes, lambda node: node.location.valid())
            if has_location
        ]
        return [shapely.LineString(run) for run in runs if len(run) >= 2]


def add_polygon(writer: FeatureWriter, tags: Tags, polygon: BaseGeometry) -> None:
    layer = get_polygon_layer(tags)
    if not polygon.is_valid:
        polygon = shapely.make_valid(polygon, method="structure", keep_collapsed=False)
    if layer is None or polygon.is_empty:
        return
    writer.add_feature(layer, polygon)
    if "name" in tags and has_any_tag(tags, PARK_TAGS):
        writer.add_feature("park", polygon, tags["name"])
