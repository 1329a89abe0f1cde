"""Writes the extract from which Valhalla builds its graph: all nodes, then the walkable ways.

Valhalla's own profile passes fences, locked gates and car tunnels, and its builder can crash on a
way that refers to a missing node.
"""

from itertools import count, groupby
from pathlib import Path

import osmium
from osmium.osm import Node, Way, mutable

from waypace.maps.importing.pedestrian_profile import Tags, build_graph_tags, is_blocking_barrier

BLOCKED_NODE_TAGS = {"barrier": "gate", "access": "no", "foot": "no"}


class WalkableExtract:
    def __init__(self, writer: osmium.SimpleWriter) -> None:
        self._writer = writer
        self._way_ids = count(1)
        self.is_empty = True

    def copy_nodes(self, extract_path: Path) -> None:
        processor = (
            osmium.FileProcessor(extract_path, osmium.osm.NODE)
            .with_filter(osmium.filter.KeyFilter("barrier"))
            .handler_for_filtered(self._writer)
        )
        for node in processor:
            assert isinstance(node, Node)
            tags = BLOCKED_NODE_TAGS if is_blocking_barrier(dict(node.tags)) else {}
            self._writer.add_node(node.replace(tags=tags))

    def add_way(self, way: Way, tags: Tags) -> None:
        graph_tags = build_graph_tags(tags)
        if graph_tags is None:
            return
        for has_location, nodes in groupby(way.nodes, lambda node: node.location.valid()):
            node_ids = [node.ref for node in nodes]
            if has_location and len(node_ids) >= 2:
                self._writer.add_way(
                    mutable.Way(id=next(self._way_ids), nodes=node_ids, tags=graph_tags)
                )
                self.is_empty = False
