"""What other users get of drawn and generated routes that start at a hidden place."""

import numpy as np
import polyline
import pytest
import shapely

from dev.seed.map_region import import_sample_region
from tests.routes.factories import build_polyline, convert_to_meters, create_route, post_route
from waypace.routes.backfill import backfill_routes
from waypace.tracks.geo import calculate_haversine_m
from waypace.visibility.models import PrivacyZone

RING = [(300, 0), (300, 700), (1500, 700), (1500, -700), (300, -700), (300, 0)]
LOOP_WITH_STRETCH = build_polyline((0, 0), (150, 0), *RING, (0, 0))
PLAIN_LOOP = build_polyline((0, 0), (0, 700), (900, 700), (900, -700), (0, -700), (0, 0))
DRAWN_LINE = build_polyline((0, 0), (2000, 0))


@pytest.fixture
async def zone(db_session, user):
    db_session.add(PrivacyZone(user_id=user.id, lat=60, lng=25, radius_m=400))
    await db_session.flush()


@pytest.fixture
def share_route(client, other_client):
    async def post_and_search(**wire_fields):
        await post_route(client, privacy="public", **wire_fields)
        return await find_route(other_client)

    return post_and_search


async def find_route(client):
    (route,) = (await client.get("/routes/nearby", params={"lat": 60, "lng": 25})).json()
    return route


def list_offsets_m(route):
    return convert_to_meters(polyline.decode(route["polyline"]))


def measure_distance_from_origin_m(route):
    return shapely.LineString(list_offsets_m(route)).distance(shapely.Point(0, 0))


@pytest.mark.usefixtures("zone")
async def test_a_loop_starts_outside_the_zone(share_route):
    route = await share_route(polyline=PLAIN_LOOP, isGeneratedLoop=True)

    assert np.hypot(*convert_to_meters((route["startLat"], route["startLng"]))) > 399
    assert route["distanceM"] == pytest.approx(4600, abs=10)


async def test_a_loop_has_no_vertex_at_its_real_start(share_route):
    route = await share_route(polyline=PLAIN_LOOP, isGeneratedLoop=True)

    assert np.hypot(*list_offsets_m(route).T).min() > 199


async def test_a_loop_loses_the_stretch_to_its_real_start(share_route):
    route = await share_route(polyline=LOOP_WITH_STRETCH, isGeneratedLoop=True)

    assert measure_distance_from_origin_m(route) == pytest.approx(300, abs=5)
    assert route["distanceM"] == pytest.approx(5200, abs=10)


@pytest.mark.parametrize(
    "offsets_m",
    [[(0, 0), (2000, 0), (0, 0)], [(0, 0), *RING, (0, 0), *RING, (0, 0)]],
    ids=["out_and_back", "laps"],
)
async def test_a_generated_route_that_turns_at_its_start_is_cut(share_route, offsets_m):
    route = await share_route(polyline=build_polyline(*offsets_m), isGeneratedLoop=True)

    assert measure_distance_from_origin_m(route) >= 199


async def test_no_loop_of_the_sample_region_is_shared_from_its_start(
    client, other_client, settings
):
    import_sample_region(settings)
    distances_m = []

    for distance_m in (2_000, 5_000, 14_000):
        body = {"start": {"lat": 60.1671, "lng": 24.946}, "distanceM": distance_m}
        found = (await client.post("/routes/loops", json=body)).json()
        for loop in found["loops"] + found["alternatives"]:
            own = await post_route(
                client, polyline=loop["polyline"], privacy="public", isGeneratedLoop=True
            )
            shared = (await other_client.get(f"/routes/{own['id']}")).json()
            starts = [route[name] for route in (own, shared) for name in ("startLat", "startLng")]
            distances_m.append(calculate_haversine_m(*starts))

    assert min(distances_m) >= 195


async def test_renaming_a_loop_keeps_its_shared_start(share_route, client, other_client):
    expected_route = await share_route(polyline=PLAIN_LOOP, isGeneratedLoop=True)

    await client.patch(f"/routes/{expected_route['id']}", json={"name": "Park"})

    assert (await find_route(other_client))["polyline"] == expected_route["polyline"]


async def test_the_owner_keeps_the_real_start_of_a_loop(share_route, client):
    await share_route(polyline=LOOP_WITH_STRETCH, isGeneratedLoop=True)

    assert (await find_route(client))["polyline"] == LOOP_WITH_STRETCH


@pytest.mark.usefixtures("zone")
async def test_only_the_owner_exports_the_whole_route(share_route, client, other_client):
    url = f"/routes/{(await share_route(polyline=DRAWN_LINE))['id']}/gpx"

    assert 'lat="60.00000"' in (await client.get(url)).text
    assert 'lat="60.00000"' not in (await other_client.get(url)).text


@pytest.mark.usefixtures("zone")
async def test_a_drawn_route_loses_its_end_in_a_zone(share_route):
    route = await share_route(polyline=DRAWN_LINE)

    assert measure_distance_from_origin_m(route) == pytest.approx(402, abs=1)


@pytest.mark.usefixtures("zone")
async def test_the_owner_can_share_a_drawn_route_whole(share_route):
    assert (await share_route(polyline=DRAWN_LINE, isSharedWhole=True))["polyline"] == DRAWN_LINE


@pytest.mark.usefixtures("zone")
async def test_a_drawn_route_that_only_passes_a_zone_is_shared_as_drawn(share_route):
    line = build_polyline((-1000, 0), (1000, 0))

    assert (await share_route(polyline=line))["polyline"] == line


async def test_a_later_zone_cuts_a_drawn_route(share_route, client, other_client):
    await share_route(polyline=DRAWN_LINE)

    await client.post("/privacy-zones", json={"lat": 60, "lng": 25})

    assert measure_distance_from_origin_m(await find_route(other_client)) >= 199


@pytest.mark.usefixtures("zone")
async def test_the_upgrade_cuts_a_released_route(db_session, job_context, user, other_client):
    await create_route(db_session, user, needs_description=True)

    await backfill_routes(job_context.session_factory)

    db_session.expire_all()
    assert measure_distance_from_origin_m(await find_route(other_client)) >= 400
