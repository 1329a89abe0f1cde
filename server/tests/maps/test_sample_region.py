import pytest

from dev.seed.map_region import import_sample_region
from dev.seed.streets import build_street_path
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
