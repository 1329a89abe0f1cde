import math

import polyline
import pytest

from tests.factories import create_workout
from tests.routes.factories import (
    build_coordinates,
    build_polyline,
    build_route_body,
    convert_to_meters,
    create_route,
    post_route,
)
from waypace.routes.tasks import describe_redacted_routes
from waypace.visibility.models import PrivacyZone

NORTHWARD_5_KM = build_polyline((0, 0), (5000, 0))


async def post_workout_route(client, **wire_fields):
    return await post_route(client, polyline=NORTHWARD_5_KM, isFromWorkout=True, **wire_fields)


async def create_zones(db_session, user, *norths_m):
    for lat, lng in build_coordinates(*[(north_m, 0) for north_m in norths_m]):
        db_session.add(PrivacyZone(user_id=user.id, lat=lat, lng=lng, radius_m=400))
    await db_session.flush()


async def share_workout_from_origin(db_session, user):
    loop = build_polyline((0, 0), (0, 2000), (0, 0))
    await create_workout(db_session, user, privacy="public", summary_polyline=loop)


def list_north_m(route):
    offsets_m = convert_to_meters(polyline.decode(route["polyline"]))
    return [round(north_m, -1) for north_m, _ in offsets_m]


async def test_a_private_route_keeps_the_whole_workout(client, db_session, user):
    await create_zones(db_session, user, 0)

    assert list_north_m(await post_workout_route(client)) == [0, 5000]


async def test_sharing_hides_both_ends_without_an_earlier_zone(client, other_client):
    route = await post_workout_route(client, privacy="public")

    start_m, end_m = list_north_m((await other_client.get(f"/routes/{route['id']}")).json())

    assert 200 <= start_m < end_m <= 4800


async def test_the_owner_keeps_the_whole_of_a_shared_route(client):
    route = await post_workout_route(client, privacy="public")

    assert list_north_m(route) == [0, 5000]
    assert route["distanceM"] == pytest.approx(5000, abs=2)


async def test_a_stranger_gets_the_longest_segment(client, other_client, db_session, user):
    await create_zones(db_session, user, 0, 1500, 5000)
    route = await post_workout_route(client)

    await client.patch(f"/routes/{route['id']}", json={"privacy": "public"})

    response = await other_client.get(f"/routes/{route['id']}")
    assert list_north_m(response.json()) == [1900, 4600]


async def test_a_link_redacts_a_private_route(client, other_client, db_session, user):
    await create_zones(db_session, user, 0, 5000)
    route = await post_workout_route(client)

    owner_details = (await client.put(f"/routes/{route['id']}/link")).json()["ownerDetails"]

    response = await other_client.get(f"/shared-routes/{owner_details['shareUrl'].split('/')[-1]}")
    assert list_north_m(response.json()) == [400, 4600]


async def test_making_the_route_private_restores_it(client):
    route = await post_workout_route(client, privacy="public")

    response = await client.patch(f"/routes/{route['id']}", json={"privacy": "private"})

    assert list_north_m(response.json()) == [0, 5000]


async def test_a_route_inside_the_zones_cannot_be_shared(client):
    lap = build_polyline((0, 0), (150, 0), (0, 0))
    body = build_route_body(polyline=lap, isFromWorkout=True, privacy="public")

    response = await client.post("/routes", json=body)

    assert response.json()["code"] == "route_inside_privacy_zones"


@pytest.fixture
async def route_cut_by_later_zone(db_session, user):
    route = await create_route(
        db_session,
        user,
        polyline=NORTHWARD_5_KM,
        is_from_workout=True,
        start_place_name="Home Street",
    )
    await share_workout_from_origin(db_session, user)
    return route


def test_a_later_zone_moves_the_start(route_cut_by_later_zone):
    route = route_cut_by_later_zone

    assert math.hypot(*convert_to_meters((route.start_lat, route.start_lng))) >= 200


def test_a_later_zone_clears_the_place_name_until_the_job_runs(route_cut_by_later_zone):
    route = route_cut_by_later_zone

    assert route.start_place_name is None
    assert route.needs_description is True


async def test_the_job_describes_a_cut_route(db_session, job_context, route_cut_by_later_zone):
    await describe_redacted_routes(job_context)

    await db_session.refresh(route_cut_by_later_zone)
    assert not route_cut_by_later_zone.needs_description


async def test_a_later_zone_that_covers_a_route_makes_it_private(db_session, user):
    encoded_polyline = build_polyline((0, 0), (150, 0))
    route = await create_route(db_session, user, polyline=encoded_polyline, is_from_workout=True)

    await share_workout_from_origin(db_session, user)

    assert route.privacy == "private"


async def test_a_later_zone_can_make_another_segment_the_longest(
    client, other_client, db_session, user
):
    await create_zones(db_session, user, 0, 2400, 5000)
    route = await post_workout_route(client, privacy="public")
    [(lat, lng)] = build_coordinates((3700, 0))

    await client.post("/privacy-zones", json={"lat": lat, "lng": lng})

    assert list_north_m((await other_client.get(f"/routes/{route['id']}")).json()) == [400, 2000]


async def test_a_route_that_a_zone_makes_private_is_whole_again(client, db_session, user):
    await create_zones(db_session, user, -500, 500)
    encoded_polyline = build_polyline((-500, 0), (500, 0))
    route = await post_route(
        client, polyline=encoded_polyline, isFromWorkout=True, privacy="public"
    )

    await share_workout_from_origin(db_session, user)

    assert list_north_m((await client.get(f"/routes/{route['id']}")).json()) == [-500, 500]
