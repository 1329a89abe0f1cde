import math

from tests.factories import build_workout_fields, create_workout
from tests.routes.factories import build_polyline, convert_to_meters
from waypace.sync.workout_writes import update_workout
from waypace.visibility.zones import load_zones

LOOP = build_polyline((0, 0), (2000, 0), (0, 20))


async def test_a_private_workout_creates_no_zone(db_session, user):
    await create_workout(db_session, user, privacy="private", summary_polyline=LOOP)

    assert await load_zones(db_session, user.id) == ()


async def test_a_shared_loop_creates_one_offset_zone(db_session, user):
    await create_workout(db_session, user, privacy="friends", summary_polyline=LOOP)

    (zone,) = await load_zones(db_session, user.id)

    assert zone.radius_m == 400
    assert 0 < math.hypot(*convert_to_meters((zone.lat, zone.lng))) <= 200


async def test_a_one_way_workout_creates_a_zone_at_each_end(db_session, user):
    one_way = build_polyline((0, 0), (2000, 0))

    await create_workout(db_session, user, privacy="public", summary_polyline=one_way)

    assert len(await load_zones(db_session, user.id)) == 2


async def test_bad_first_fixes_do_not_take_the_zone_from_the_real_start(db_session, user):
    segments = [build_polyline((9000, 0), (9010, 0)), build_polyline((0, 0), (2000, 0))]

    await create_workout(db_session, user, privacy="public", summary_polyline=" ".join(segments))

    assert len(await load_zones(db_session, user.id)) == 3


async def test_a_later_start_nearby_keeps_the_same_zone(db_session, user):
    await create_workout(db_session, user, privacy="public", summary_polyline=LOOP)
    expected_zones = await load_zones(db_session, user.id)
    other_loop = build_polyline((40, 30), (-3000, 0), (-50, 0))

    await create_workout(db_session, user, privacy="public", summary_polyline=other_loop)

    assert await load_zones(db_session, user.id) == expected_zones


async def test_sharing_a_workout_later_creates_its_zone(db_session, user):
    workout = await create_workout(db_session, user, summary_polyline=LOOP)

    fields = build_workout_fields(summary_polyline=LOOP, privacy="public")
    await update_workout(db_session, user, workout, fields)

    assert len(await load_zones(db_session, user.id)) == 1


async def test_protecting_a_position_again_keeps_its_zone(client):
    expected_zones = (await client.post("/privacy-zones", json={"lat": 60, "lng": 25})).json()

    response = await client.post("/privacy-zones", json={"lat": 60, "lng": 25})

    assert len(expected_zones) == 1
    assert response.json() == expected_zones
