from waypace.maps.array_archive import read_blobs
from waypace.maps.regions import Regions
from waypace.tracks.geo import FloatArray

SEARCH_RADII_M = (200, 2_000)
# A start at a park's gate is named after the park, not after the street beside it.
PARK_PREFERENCE_M = 40


def find_place_name(regions: Regions, point: FloatArray) -> str | None:
    """Return the name of the nearest park, street or district."""
    for radius_m in SEARCH_RADII_M:
        candidates: list[tuple[float, bytes]] = []
        for region in regions:
            nearby = region.places.find_nearby(point, radius_m)
            is_park = region.places.arrays["is_park"][nearby.indexes]
            names = read_blobs("name", region.places.arrays, nearby.indexes)
            candidates += zip(nearby.distances_m - PARK_PREFERENCE_M * is_park, names, strict=True)
        if candidates:
            _, name = min(candidates)
            return name.decode()
    return None
