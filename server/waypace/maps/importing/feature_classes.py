"""Assigns OpenStreetMap objects to basemap layers and to named places."""

from waypace.maps.basemap_style import LayerName
from waypace.maps.importing.pedestrian_profile import Tags, get_highway_class, is_tunnel

TagValues = dict[str, set[str]]

WATER_TAGS = {"natural": {"water"}, "waterway": {"riverbank"}, "landuse": {"reservoir", "basin"}}
PARK_TAGS = {"leisure": {"park", "garden", "common", "recreation_ground"}}
GREEN_TAGS = {
    "leisure": PARK_TAGS["leisure"] | {"pitch", "golf_course", "playground"},
    "natural": {"wood", "scrub", "heath", "grassland", "wetland"},
    "landuse": {"forest", "grass", "meadow", "cemetery", "allotments", "vineyard", "orchard"},
}
DISTRICT_TAGS = {"place": {"suburb", "quarter", "neighbourhood", "town", "village", "hamlet"}}
RIVER_TAGS = {"waterway": {"river", "canal", "stream"}}
HIGHWAYS_BY_LAYER: dict[LayerName, set[str]] = {
    "major_roads": {"motorway", "trunk", "primary", "secondary"},
    "streets": {"tertiary", "residential", "unclassified", "living_street", "pedestrian", "road"},
    "paths": {"footway", "path", "track", "cycleway", "bridleway", "steps", "service"},
}


def has_any_tag(tags: Tags, tag_values: TagValues) -> bool:
    return any(tags.get(key) in values for key, values in tag_values.items())


def get_polygon_layer(tags: Tags) -> LayerName | None:
    if tags.get("building", "no") != "no":
        return "buildings"
    if has_any_tag(tags, WATER_TAGS):
        return "water"
    return "green" if has_any_tag(tags, GREEN_TAGS) else None


def get_line_layer(tags: Tags) -> LayerName | None:
    if is_tunnel(tags) or tags.get("area") == "yes":
        return None
    if has_any_tag(tags, RIVER_TAGS):
        return "rivers"
    if tags.get("railway") == "rail":
        return "railways"
    highway = get_highway_class(tags)
    return next((name for name, values in HIGHWAYS_BY_LAYER.items() if highway in values), None)
