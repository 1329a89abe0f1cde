import pytest

from tests.maps.builders import build_highway, build_way, build_waypoint


@pytest.fixture(autouse=True)
def import_town(import_ways):
    import_ways(
        build_highway((0, 0), (500, 0), name="Töölönkatu"),
        build_highway((500, 0), (900, 0), name="Töölönkatu"),
        build_highway((0, 100), (900, 100), name="Hauptstraße"),
        build_highway((20_000, 0), (20_900, 0), name="Hauptstraße"),
        build_way((0, 20), (400, 20), (0, 400), (0, 20), leisure="park", name="Töölön puisto"),
        name="new-town-latest",
        node_tags={
            (0, 0): {"place": "suburb", "name": "Töölö"},
            (900, 0): {"place": "city", "name": "Helsinki"},
            (20_000, 0): {"place": "village", "name": "Sipoo"},
        },
    )


async def search_places(client, text, near=(0, 0)):
    response = await client.get("/maps/places", params={"text": text, **build_waypoint(near)})
    return [
        (place["name"], place["kind"], place["areaName"])
        for place in response.raise_for_status().json()
    ]


@pytest.mark.parametrize("text", ["Töölö", "toolo", " TÖÖL", "To\u0308o\u0308lo\u0308"])
async def test_finds_each_place_once_whatever_the_case_and_accents(client, text):
    assert await search_places(client, text) == [
        ("Töölö", "district", "Helsinki"),
        ("Töölön puisto", "park", "Töölö"),
        ("Töölönkatu", "street", "Töölö"),
    ]


@pytest.mark.parametrize(
    ("text", "near", "expected_area"),
    [
        ("hauptstrasse", (0, 0), "Töölö"),
        ("Hauptstraße", (19_000, 0), "Sipoo"),
        ("Hauptstraße, Sipoo", (0, 0), "Sipoo"),
    ],
)
async def test_lists_the_nearest_street_of_a_name_first(client, text, near, expected_area):
    assert (await search_places(client, text, near))[0] == ("Hauptstraße", "street", expected_area)


@pytest.mark.parametrize("text", ['"*', "a OR b", "NEAR(", "name:x", ",,"])
async def test_query_syntax_stays_text(client, text):
    assert await search_places(client, text) == []


async def test_lists_the_covered_regions(client):
    response = await client.get("/maps/regions")

    [region] = response.json()
    assert region["name"] == "New Town"
    assert region["southWest"] == pytest.approx(build_waypoint((0, 0)), abs=1e-4)
