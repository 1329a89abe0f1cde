from collections.abc import Callable, Iterable
from itertools import groupby
from pathlib import Path

import osmium
import shapely
from osmium.osm import Area, Node, NodeRef, Way

from waypace.maps.importing.errors import MapImportError
from waypace.maps.importing.extract import Extract
from waypace.maps.importing.feature_classes import get_polygon_layer

NODE_KEYS = ("barrier", "place")
POLYGON_KEYS = ("building", "landuse", "leisure", "natural", "waterway")
WAY_KEYS = ("highway", "railway", *POLYGON_KEYS)


def read_extract(path: Path, report_progress: Callable[[float], None]) -> Extract:
    """`report_progress` receives the fraction of the ways that has been read."""
    extract = Extract()
    node_filter = osmium.filter.KeyFilter(*NODE_KEYS)
    node_filter.enable_for(osmium.osm.NODE)
    way_filter = osmium.filter.KeyFilter(*WAY_KEYS)
    way_filter.enable_for(osmium.osm.WAY)
    try:
        way_count = sum(
            1 for _ in osmium.FileProcessor(path, osmium.osm.WAY).with_filter(way_filter)
        )
        processor = (
            osmium.FileProcessor(path)
            .with_areas(osmium.filter.KeyFilter(*POLYGON_KEYS))
            .with_filter(node_filter)
            .with_filter(way_filter)
        )
        read_count = 0
        for entity in processor:
            if isinstance(entity, Node):
                extract.add_node(dict(entity.tags), entity.id, (entity.lon, entity.lat))
            elif isinstance(entity, Way):
                read_way(extract, entity)
                read_count += 1
                report_progress(read_count / way_count)
            elif isinstance(entity, Area) and not entity.from_way():
                read_multipolygon(extract, entity)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise MapImportError(
            f"{path.name} is damaged or not an OpenStreetMap extract: {error}"
        ) from error
    return extract


def read_way(extract: Extract, way: Way) -> None:
    """A way at the edge of an extract may refer to missing nodes.

    Its polygon closes over the gap, which osmium's area builder refuses to do. Its line is split
    there, because a shortcut over the gap would be a way that does not exist.
    """
    tags = dict(way.tags)
    runs = [
        list(nodes)
        for has_location, nodes in groupby(way.nodes, lambda node: node.location.valid())
        if has_location
    ]
    if (layer_name := get_polygon_layer(tags)) and sum(map(len, runs)) >= 3 and way.is_closed():
        shell = read_locations(node for nodes in runs for node in nodes)
        extract.add_polygon(tags, layer_name, shapely.Polygon(shell))
        if "highway" not in tags:
            return
    for nodes in runs:
        if len(nodes) >= 2:
            line = shapely.LineString(read_locations(nodes))
            extract.add_line(tags, [node.ref for node in nodes], line)


def read_multipolygon(extract: Extract, area: Area) -> None:
    tags = dict(area.tags)
    if layer_name := get_polygon_layer(tags):
        for shell in area.outer_rings():
            holes = [read_locations(hole) for hole in area.inner_rings(shell)]
            extract.add_polygon(tags, layer_name, shapely.Polygon(read_locations(shell), holes))


def read_locations(nodes: Iterable[NodeRef]) -> list[tuple[float, float]]:
    return [(node.lon, node.lat) for node in nodes]
