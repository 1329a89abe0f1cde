import numpy as np
import pytest
import shapely
from lxml import etree

from tests.maps.builders import build_highway, build_way

# The tile spans about -1,320 to 540 m east and -1,510 to 350 m north of the origin.
TILE_PATH = "14/8032/6172"
DIAGONAL_STREET = build_highway((-3000, -3000), (3000, 3000), highway="residential")
TRIANGLE = [(0, 0), (100, 0), (0, 100), (0, 0)]


async def fetch_tile(client, path=f"light/{TILE_PATH}"):
    response = await client.get(f"/maps/tiles/{path}")
    return etree.fromstring(response.raise_for_status().content)


def list_colors(tile):
    elements = [tile[0], *tile.iter("{*}path")]
    return [element.get("stroke") or element.get("fill") for element in elements]


@pytest.mark.parametrize(
    ("theme", "expected_colors"),
    [
        ("light", ["#EEF0F3", "#D3EACF", "#AFD8F5", "#E0E3E9", "#FFFFFF"]),
        ("dark", ["#181C24", "#1C3028", "#15344F", "#232934", "#394150"]),
    ],
)
async def test_draws_the_layers_in_order(anonymous_client, import_ways, theme, expected_colors):
    import_ways(
        DIAGONAL_STREET,
        build_way(*TRIANGLE, building="yes"),
        build_way(*TRIANGLE, natural="water"),
        build_way(*TRIANGLE, leisure="park"),
    )

    tile = await fetch_tile(anonymous_client, f"{theme}/{TILE_PATH}")

    assert list_colors(tile) == expected_colors


async def test_draws_the_sea_on_the_right_of_a_clipped_coastline(anonymous_client, import_ways):
    import_ways(DIAGONAL_STREET, build_way((0, -2900), (0, 2900), natural="coastline"))

    water, _ = (await fetch_tile(anonymous_client)).iter("{*}path")

    sea = shapely.Polygon(np.array(water.get("d")[1:].split(), dtype=int).reshape(-1, 2))
    assert shapely.contains_xy(sea, [100, 4000], 2000).tolist() == [False, True]


@pytest.mark.parametrize("path", ["light/14/0/0", "light/0/0/0", "light/9/262143/262143"])
async def test_draws_only_land_outside_the_regions(anonymous_client, import_ways, path):
    import_ways(DIAGONAL_STREET)

    assert list_colors(await fetch_tile(anonymous_client, path)) == ["#EEF0F3"]


async def test_serves_a_cacheable_svg(anonymous_client):
    response = await anonymous_client.get(f"/maps/tiles/light/{TILE_PATH}")

    assert response.headers["Content-Type"] == "image/svg+xml"
    assert response.headers["Cache-Control"] == "public, max-age=3600"


@pytest.mark.parametrize(("end_m", "expected_mask_count"), [(3000, 0), (400, 2)])
async def test_fades_a_region_only_at_its_edge(
    anonymous_client, import_ways, end_m, expected_mask_count
):
    import_ways(build_highway((-3000, -3000), (end_m, end_m)))

    tile = await fetch_tile(anonymous_client)

    assert len(list(tile.iter("{*}mask"))) == expected_mask_count
