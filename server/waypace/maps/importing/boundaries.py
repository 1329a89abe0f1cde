"""Places that an extract holds only as an administrative boundary, possibly a clipped one."""

from collections import defaultdict
from dataclasses import dataclass, field
from pathlib import Path

import osmium
import shapely
from osmium.osm import Relation
from shapely.geometry.base import BaseGeometry

from waypace.maps.importing.feature_writer import FeatureWriter
from waypace.maps.schemas import PlaceKind

KINDS_BY_ADMIN_LEVEL: dict[str, PlaceKind] = {"8": "town", "9": "district", "10": "district"}


@dataclass
class Boundary:
    name: str
    kind: PlaceKind
    way_bounds: list[tuple[float, float, float, float]] = field(default_factory=list)


class BoundaryPlaces:
    def __init__(self, extract_path: Path) -> None:
        self._boundaries: list[Boundary] = []
        self._boundaries_by_way_id: dict[int, list[Boundary]] = defaultdict(list)
        processor = osmium.FileProcessor(extract_path, osmium.osm.RELATION).with_filter(
            osmium.filter.TagFilter(("boundary", "administrative"))
        )
        for relation in processor:
            assert isinstance(relation, Relation)
            tags = dict(relation.tags)
            if "name" in tags and (kind := KINDS_BY_ADMIN_LEVEL.get(tags.get("admin_level", ""))):
                self._boundaries.append(Boundary(tags["name"], kind))
                for member in relation.members:
                    if member.type == "w":
                        self._boundaries_by_way_id[member.ref].append(self._boundaries[-1])

    def add_way(self, way_id: int, lines: list[BaseGeometry]) -> None:
        for boundary in self._boundaries_by_way_id.pop(way_id, []):
            boundary.way_bounds += [line.bounds for line in lines]

    def write_places(self, writer: FeatureWriter, settlement_names: set[str]) -> None:
        """A settlement's own node marks its centre better than its boundary does."""
        for boundary in self._boundaries:
            if boundary.way_bounds and boundary.name not in settlement_names:
                boxes = [shapely.box(*bounds) for bounds in boundary.way_bounds]
                center = shapely.GeometryCollection(boxes).envelope.centroid
                writer.add_feature(boundary.kind, center, boundary.name)
