import pytest

from dev.seed.map_region import import_sample_region
from dev.seed.streets import build_street_path
from waypace.maps.regions import load_regions
from waypace.maps.service import describe_polyline


async def test_fits_a_5_km_loop_into_the_small_sample(client, settings):
    import_sample_region(settings)
    body = {"start": {"lat": 60.1671, "lng": 24.946}, "distanceM": 5000}

    response = await client.post("/routes/loops", json=body)

    assert response.json()["loops"][0]["distanceM"] == pytest.approx(5000, rel=0.05)


async def test_builds_a_closed_half_marathon_on_the_sample_streets(settings):
    path = build_street_path(settings, distance_m=21_100, seed=1)

    description = await describe_polyline(settings, [(lat, lng) for lat, lng, _ in path])
    assert description.distance_m == pytest.approx(21_100, rel=0.05)
    assert path[0] == path[-1]


async def test_offers_laps_for_a_long_run(client, settings):
    import_sample_region(settings)
    body = {"start": {"lat": 60.1671, "lng": 24.946}, "distanceM": 14_000}

    response = await client.post("/routes/loops", json=body)

    assert response.json()["alternatives"][0]["distanceM"] == pytest.approx(14_000, rel=0.05)


async def test_finds_a_district_that_has_only_a_clipped_boundary(client, settings):
    import_sample_region(settings)

    response = await client.get("/maps/places", params={"text": "Kamppi"})

    assert response.json()[0]["kind"] == "district"


def test_rebuilds_an_outdated_sample(settings):
    settings.map_data_directory.mkdir()
    (settings.map_data_directory / "helsinki.region").write_bytes(b"format version 1")

    import_sample_region(settings)

    assert [region.name for region in load_regions(settings)] == ["Helsinki"]
