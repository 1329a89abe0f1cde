"""Assigns OpenStreetMap objects to basemap layers and to named places."""

from waypace.maps.basemap_style import LayerName
from waypace.maps.feature_store import FeatureLayer
from waypace.maps.importing.pedestrian_profile import Tags, get_highway_class, is_bridge, is_tunnel
from waypace.maps.schemas import PlaceKind

TagValues = dict[str, set[str]]

WATER_TAGS = {"natural": {"water"}, "waterway": {"riverbank"}, "landuse": {"reservoir", "basin"}}
PARK_TAGS = {"leisure": {"park", "garden", "common", "recreation_ground"}}
GREEN_TAGS = {
    "leisure": PARK_TAGS["leisure"] | {"pitch", "golf_course", "playground"},
    "natural": {"wood", "scrub", "heath", "grassland", "wetland"},
    "landuse": {"forest", "grass", "meadow", "cemetery", "allotments", "vineyard", "orchard"},
}
TOWN_TAGS = {"place": {"city", "town", "village"}}
DISTRICT_TAGS = {"place": {"borough", "suburb", "quarter", "neighbourhood", "hamlet"}}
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


def get_settlement_kind(tags: Tags) -> PlaceKind | None:
    if has_any_tag(tags, TOWN_TAGS):
        return "town"
    return "district" if has_any_tag(tags, DISTRICT_TAGS) else None


def get_highway_layer(tags: Tags) -> LayerName | None:
    highway = get_highway_class(tags)
    return next((name for name, values in HIGHWAYS_BY_LAYER.items() if highway in values), None)


def list_line_layers(tags: Tags) -> list[FeatureLayer]:
    highway_layer = get_highway_layer(tags)
    is_walkable = highway_layer is not None and get_highway_class(tags) != "motorway"
    if is_tunnel(tags):
        return ["tunnels"] if is_walkable else []
    conditions: dict[FeatureLayer, bool] = {
        "rivers": has_any_tag(tags, RIVER_TAGS),
        "railways": tags.get("railway") == "rail",
        "coastlines": tags.get("natural") == "coastline",
        "bridges": is_walkable and is_bridge(tags),
        "street": is_walkable and "name" in tags,
    }
    if highway_layer:
        conditions[highway_layer] = tags.get("area") != "yes"
    return [layer for layer, is_member in conditions.items() if is_member]
