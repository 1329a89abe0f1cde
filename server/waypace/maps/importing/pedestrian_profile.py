"""Decides from OpenStreetMap tags where a runner may go, and which ways are preferable."""

from collections.abc import Mapping

Tags = Mapping[str, str]

# Valhalla has pedestrian cost factors for only a few kinds of way, so each of our classes is
# written as one of them. `engine.build_costing` sets the factors.
PATH_TAGS = {"highway": "footway"}
STEPS_TAGS = {"highway": "steps"}
STREET_TAGS = {"highway": "service"}
BUSY_ROAD_TAGS = {"highway": "service", "service": "alley"}
ENCLOSED_TAGS = {"highway": "service", "service": "driveway"}
GRAPH_TAGS_BY_HIGHWAY = {
    **dict.fromkeys(["footway", "path", "pedestrian", "track", "cycleway", "bridleway"], PATH_TAGS),
    **dict.fromkeys(["living_street", "residential", "service", "unclassified"], STREET_TAGS),
    **dict.fromkeys(["road", "tertiary"], STREET_TAGS),
    **dict.fromkeys(["secondary", "primary", "trunk", "platform"], BUSY_ROAD_TAGS),
    "steps": STEPS_TAGS,
}
EXCLUDED_HIGHWAYS = {"motorway", "construction", "proposed", "abandoned", "razed"}
ALLOWED_ACCESS = {"yes", "designated", "permissive", "official", "destination"}
DENIED_ACCESS = {"no", "private", "military", "permit", "customers", "use_sidepath"}
ALPINE_GRADES = {"alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking"}
SOLID_BARRIERS = {"fence", "wall", "hedge", "retaining_wall"}


def get_highway_class(tags: Tags) -> str:
    return tags.get("highway", "").removesuffix("_link")


def is_foot_access_denied(tags: Tags) -> bool:
    return tags.get("foot", tags.get("access")) in DENIED_ACCESS


def is_tunnel(tags: Tags) -> bool:
    return tags.get("tunnel", "no") not in {"no", "building_passage"}


def is_bridge(tags: Tags) -> bool:
    return tags.get("bridge", "no") != "no"


def build_graph_tags(tags: Tags) -> dict[str, str] | None:
    """Return None for a way that is closed to pedestrians."""
    highway = get_highway_class(tags)
    if not highway or highway in EXCLUDED_HIGHWAYS:
        return None
    if is_foot_access_denied(tags) or tags.get("sac_scale") in ALPINE_GRADES:
        return None
    is_for_vehicles = tags.get("motorroad") == "yes" or (highway == "service" and is_tunnel(tags))
    needs_permission = is_for_vehicles or highway not in GRAPH_TAGS_BY_HIGHWAY
    if needs_permission and tags.get("foot") not in ALLOWED_ACCESS:
        return None
    # There is no GPS signal in a tunnel or indoors.
    if is_tunnel(tags) or tags.get("indoor", "no") != "no":
        class_tags = ENCLOSED_TAGS
    elif tags.get("footway") == "sidewalk":
        class_tags = STREET_TAGS
    else:
        class_tags = GRAPH_TAGS_BY_HIGHWAY.get(highway, BUSY_ROAD_TAGS)
    return class_tags | {key: tags[key] for key in ("name", "bridge", "tunnel") if key in tags}


def is_blocking_barrier(tags: Tags) -> bool:
    if "barrier" not in tags:
        return False
    if tags.get("locked") == "yes" or is_foot_access_denied(tags):
        return True
    return tags["barrier"] in SOLID_BARRIERS and tags.get("foot") not in ALLOWED_ACCESS
