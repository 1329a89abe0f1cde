import pytest

from tests.routes.factories import create_route, list_route_names


async def list_nearby_names(client, **params):
    return await list_route_names(client, "/routes/nearby", **{"lat": 60, "lng": 25} | params)


async def test_nearby_lists_routes_within_10_km_nearest_first(client, db_session, other_user):
    for north_m in (9_900, -200, 10_100):
        await create_route(db_session, other_user, name=str(north_m), north_m=north_m)

    assert await list_nearby_names(client) == ["-200", "9900"]


async def test_nearby_crosses_the_antimeridian(client, db_session, other_user):
    await create_route(db_session, other_user, name="Taveuni", start_lat=-16.8, start_lng=-179.99)

    assert await list_nearby_names(client, lat=-16.8, lng=179.99) == ["Taveuni"]


async def test_nearby_filters_by_distance(client, db_session, other_user):
    for distance_m in (3_000, 7_000, 12_000):
        await create_route(db_session, other_user, name=str(distance_m), distance_m=distance_m)

    assert await list_nearby_names(client, minDistanceM=5_000, maxDistanceM=10_000) == ["7000"]


async def test_nearby_hides_a_friends_only_route_from_a_stranger(client, db_session, other_user):
    await create_route(db_session, other_user, privacy="friends")

    assert await list_nearby_names(client) == []


@pytest.mark.parametrize("url", ["/routes/nearby", "/routes/search"])
async def test_a_private_route_is_not_found_even_by_its_owner(client, db_session, user, url):
    await create_route(db_session, user, name="Riverside", privacy="private")

    assert await list_route_names(client, url, lat=60, lng=25, text="Riverside") == []


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("BAY", ["Bay loop"]),
        ("toolo", ["Bay loop"]),
        ("  TÖÖLÖ   loop ", ["Bay loop"]),
        ("%", ["100% uphill"]),
        ("_", []),
        ("\\", []),
        ("-", []),
        ("\N{FULLWIDTH LOW LINE}", []),
        ("to\N{COMBINING DIAERESIS}o\N{COMBINING DIAERESIS}l", ["Bay loop"]),
    ],
)
async def test_search_matches_the_name_and_the_start_place(
    client, db_session, other_user, text, expected_names
):
    await create_route(db_session, other_user, name="Bay loop", start_place_name="Töölönlahti")
    await create_route(db_session, other_user, name="100% uphill")

    assert await list_route_names(client, "/routes/search", text=text) == expected_names


async def test_search_has_no_radius_and_lists_the_nearest_first(client, db_session, other_user):
    await create_route(db_session, other_user, name="Near park")
    await create_route(db_session, other_user, name="Far park", north_m=500_000)

    names = await list_route_names(client, "/routes/search", text="park", lat=60, lng=25)

    assert names == ["Near park", "Far park"]
