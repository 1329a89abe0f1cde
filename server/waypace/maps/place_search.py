"""Finds towns, districts, parks and streets by name, whatever its case and accents."""

import re
import unicodedata

import numpy as np

from waypace.maps.places import find_nearest_name
from waypace.maps.projection import project_coordinates, unproject_points
from waypace.maps.regions import Region, Regions
from waypace.maps.schemas import Place, PlaceKind
from waypace.tracks.geo import FloatArray

MAX_RESULT_COUNT = 6
# Bounds the work for a vague text in a country. The index lists larger kinds of place first.
MAX_RANKED_COUNT = 20_000
AREA_RADIUS_M = 15_000
DISTRICT_RADIUS_M = 1_500
# Whole names come before prefixes, then larger kinds of place, then the nearest.
SEARCH_STATEMENT = f"""
    SELECT length(search_text) > :length, instr('town district park street', kind),
        (x - :x) * (x - :x) + (y - :y) * (y - :y), name, kind, x, y
    FROM (
        SELECT * FROM place_search WHERE place_search MATCH :expression
        ORDER BY rowid LIMIT {MAX_RANKED_COUNT}
    )
    ORDER BY 1, 2, 3 LIMIT :limit
"""


def find_matching_places(regions: Regions, text: str, center: FloatArray) -> list[Place]:
    """Each word of `text` must begin a word of the name. After a comma, `text` names the area."""
    name_text, _, area_text = unicodedata.normalize("NFC", text).partition(",")
    words = re.findall(r"[^\W_]+", name_text)
    if not words:
        return []
    if area_text and (areas := find_matching_places(regions, area_text.split(",")[0], center)):
        center = project_coordinates((areas[0].lat, areas[0].lng))
    expression = " ".join(f'"{word.replace("ß", "ss")}"*' for word in words)
    parameters = {
        "expression": expression,
        "length": len(name_text.strip().casefold()),
        "x": center[0],
        "y": center[1],
        "limit": 2 * MAX_RESULT_COUNT,
    }
    matches = [
        (row, region)
        for region in regions
        for row in region.features.fetch_rows(SEARCH_STATEMENT, parameters)
    ]
    places: dict[tuple[str, str, str], Place] = {}
    for (*_, name, kind, x, y), region in sorted(matches, key=lambda match: match[0]):
        point = np.array([x, y])
        area_name = find_area_name(region, point, kind)
        lat, lng = unproject_points(point).round(5)
        place = Place(name=name, kind=kind, area_name=area_name, lat=lat, lng=lng)
        places.setdefault((name, kind, area_name), place)
    return list(places.values())[:MAX_RESULT_COUNT]


def find_area_name(region: Region, point: FloatArray, kind: PlaceKind) -> str:
    if kind == "town":
        return region.name
    if kind != "district" and (
        name := find_nearest_name((region,), point, ["district"], DISTRICT_RADIUS_M)
    ):
        return name
    return find_nearest_name((region,), point, ["town"], AREA_RADIUS_M) or region.name
