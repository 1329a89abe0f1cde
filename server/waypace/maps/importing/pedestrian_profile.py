"""Decides from OpenStreetMap tags where a runner may go, and which ways are preferable."""

from collections.abc import Mapping

Tags = Mapping[str, str]

# Cost per metre. The path search requires that no factor is below 1.
COST_FACTORS = {
    "footway": 1.0,
    "path": 1.0,
    "pedestrian": 1.0,
    "track": 1.0,
    "living_street": 1.05,
    "cycleway": 1.1,
    "residential": 1.1,
    "bridleway": 1.15,
    "service": 1.15,
    "unclassified": 1.15,
    "road": 1.2,
    "tertiary": 1.2,
    "secondary": 1.3,
    "platform": 1.4,
    "primary": 1.4,
    "steps": 1.4,
    "trunk": 2.0,
}
# For any other kind of highway that explicitly allows pedestrians.
DEFAULT_COST_FACTOR = 1.5
# There is no GPS signal in a tunnel or indoors.
ENCLOSED_COST_FACTOR = 3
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


def get_cost_factor(tags: Tags) -> float | None:
    """Return None for a way that is closed to pedestrians."""
    highway = get_highway_class(tags)
    if not highway or highway in EXCLUDED_HIGHWAYS:
        return None
    if is_foot_access_denied(tags) or tags.get("sac_scale") in ALPINE_GRADES:
        return None
    is_for_vehicles = tags.get("motorroad") == "yes" or (highway == "service" and is_tunnel(tags))
    needs_permission = is_for_vehicles or highway not in COST_FACTORS
    if needs_permission and tags.get("foot") not in ALLOWED_ACCESS:
        return None
    cost_factor = COST_FACTORS.get(highway, DEFAULT_COST_FACTOR)
    is_enclosed = is_tunnel(tags) or tags.get("indoor", "no") != "no"
    return cost_factor * ENCLOSED_COST_FACTOR if is_enclosed else cost_factor


def is_blocking_barrier(tags: Tags) -> bool:
    if "barrier" not in tags:
        return False
    if tags.get("locked") == "yes" or is_foot_access_denied(tags):
        return True
    return tags["barrier"] in SOLID_BARRIERS and tags.get("foot") not in ALLOWED_ACCESS
