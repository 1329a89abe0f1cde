import pytest

from dev.seed.streets import build_street_path
from waypace.maps.service import describe_polyline


async def test_builds_a_closed_half_marathon_on_the_sample_streets(settings):
    path = build_street_path(settings, distance_m=21_100, seed=1)

    description = await describe_polyline(settings, [(lat, lng) for lat, lng, _ in path])
    assert description.distance_m == pytest.approx(21_100, rel=0.05)
    assert path[0] == path[-1]
