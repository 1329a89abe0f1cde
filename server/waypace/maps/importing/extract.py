"""The contents of an OpenStreetMap extract that a region needs."""

from collections import defaultdict
from dataclasses import dataclass, field

import shapely
from shapely.geometry.base import BaseGeometry

from waypace.maps.basemap_style import LayerName
from waypace.maps.importing.feature_classes import (
    DISTRICT_TAGS,
    PARK_TAGS,
    get_line_layer,
    has_any_tag,
)
from waypace.maps.importing.pedestrian_profile import (
    Tags,
    get_cost_factor,
    is_blocking_barrier,
    is_bridge,
    is_tunnel,
)


@dataclass(frozen=True)
class WalkableWay:
    node_ids: list[int]
    line: shapely.LineString
    cost_factor: float


@dataclass(frozen=True)
class Place:
    name: str
    geometry: BaseGeometry
    is_park: bool = False


@dataclass
class Extract:
    """Geometries are not projected: x is the longitude and y the latitude."""

    ways: list[WalkableWay] = field(default_factory=list)
    blocked_node_ids: list[int] = field(default_factory=list)
    structures: list[BaseGeometry] = field(default_factory=list)
    coastlines: list[BaseGeometry] = field(default_factory=list)
    places: list[Place] = field(default_factory=list)
    layers: dict[LayerName, list[BaseGeometry]] = field(default_factory=lambda: defaultdict(list))

    def add_node(self, tags: Tags, node_id: int, location: tuple[float, float]) -> None:
        if is_blocking_barrier(tags):
            self.blocked_node_ids.append(node_id)
        if "name" in tags and has_any_tag(tags, DISTRICT_TAGS):
            self.places.append(Place(tags["name"], shapely.Point(location)))

    def add_line(self, tags: Tags, node_ids: list[int], line: shapely.LineString) -> None:
        if layer_name := get_line_layer(tags):
            self.layers[layer_name].append(line)
        if tags.get("natural") == "coastline":
            self.coastlines.append(line)
        if cost_factor := get_cost_factor(tags):
            self.ways.append(WalkableWay(node_ids, line, cost_factor))
            if is_bridge(tags) or is_tunnel(tags):
                self.structures.append(line)
            if "name" in tags and not is_tunnel(tags):
                self.places.append(Place(tags["name"], line))

    def add_polygon(self, tags: Tags, layer_name: LayerName, polygon: BaseGeometry) -> None:
        if not polygon.is_valid:
            polygon = shapely.make_valid(polygon, method="structure", keep_collapsed=False)
        if polygon.is_empty:
            return
        self.layers[layer_name].append(polygon)
        if "name" in tags and has_any_tag(tags, PARK_TAGS):
            self.places.append(Place(tags["name"], polygon, is_park=True))
