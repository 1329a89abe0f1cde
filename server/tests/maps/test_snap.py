import pytest

from tests.maps.builders import (
    build_highway,
    build_street_grid,
    build_waypoint,
    decode_positions,
    request_snap,
)

DIRECT_POSITIONS = [(0, 0), (500, 0), (1000, 0)]
DETOUR_POSITIONS = [(0, 0), (0, 600), (1000, 600), (1000, 0)]


async def test_snaps_to_the_nearest_point_between_nodes(client, import_ways):
    import_ways(build_highway((0, 0), (1000, 0)), build_highway((1000, 0), (1000, 1000)))

    route = await request_snap(client, (300, 30), (900, 400))

    assert decode_positions(route["polyline"]) == [(300, 0), (1000, 0), (1000, 400)]
    assert route["distanceM"] == pytest.approx(1100, abs=2)


async def test_joins_two_points_of_one_edge_against_its_direction(client, import_ways):
    import_ways(build_highway((0, 0), (1000, 0)))

    route = await request_snap(client, (700, 0), (200, 0))

    assert decode_positions(route["polyline"]) == [(700, 0), (200, 0)]


async def test_returns_a_leg_of_zero_length_for_a_repeated_waypoint(client, import_ways):
    import_ways(build_highway((0, 0), (1000, 0)))

    route = await request_snap(client, (200, 0), (200, 0), (600, 0))

    assert [leg["distanceM"] for leg in route["legs"]] == pytest.approx([0, 400], abs=1)


@pytest.mark.parametrize(
    ("tags", "expected_positions"),
    [
        ({"highway": "motorway"}, DETOUR_POSITIONS),
        ({"highway": "motorway_link"}, DETOUR_POSITIONS),
        ({"highway": "primary", "motorroad": "yes"}, DETOUR_POSITIONS),
        ({"highway": "service", "tunnel": "yes"}, DETOUR_POSITIONS),
        ({"foot": "no"}, DETOUR_POSITIONS),
        ({"access": "private"}, DETOUR_POSITIONS),
        ({"access": "no", "foot": "yes"}, DIRECT_POSITIONS),
        ({"highway": "residential", "oneway": "-1"}, DIRECT_POSITIONS),
    ],
)
async def test_follows_pedestrian_access(client, import_ways, tags, expected_positions):
    import_ways(build_highway(*DIRECT_POSITIONS, **tags), build_highway(*DETOUR_POSITIONS))

    route = await request_snap(client, (0, 0), (1000, 0))

    assert decode_positions(route["polyline"]) == expected_positions


@pytest.mark.parametrize(
    ("tags", "expected_positions"),
    [
        ({"barrier": "gate", "locked": "yes"}, DETOUR_POSITIONS),
        ({"barrier": "gate", "access": "private"}, DETOUR_POSITIONS),
        ({"barrier": "fence"}, DETOUR_POSITIONS),
        ({"barrier": "gate", "access": "private", "foot": "yes"}, DIRECT_POSITIONS),
        ({"barrier": "gate"}, DIRECT_POSITIONS),
    ],
)
async def test_passes_only_open_barriers(client, import_ways, tags, expected_positions):
    ways = [build_highway(*DIRECT_POSITIONS), build_highway(*DETOUR_POSITIONS)]
    import_ways(*ways, node_tags={(500, 0): tags})

    route = await request_snap(client, (0, 0), (1000, 0))

    assert decode_positions(route["polyline"]) == expected_positions


async def test_prefers_a_slightly_longer_path_to_a_main_road(client, import_ways):
    main_road = build_highway((0, 0), (1000, 0), highway="primary")
    import_ways(main_road, build_highway((0, 0), (500, 200), (1000, 0)))

    route = await request_snap(client, (0, 0), (1000, 0))

    assert decode_positions(route["polyline"]) == [(0, 0), (500, 200), (1000, 0)]


async def test_finds_a_crossing_far_from_both_waypoints(client, import_ways):
    parallel_ways = [build_highway((0, north_m), (3000, north_m)) for north_m in (0, 100)]
    import_ways(*parallel_ways, build_highway((3000, 0), (3000, 100)))

    route = await request_snap(client, (0, 0), (0, 100))

    assert route["distanceM"] == pytest.approx(6100, abs=3)


async def test_ignores_a_small_isolated_way(client, import_ways):
    import_ways(*build_street_grid(radius_m=900), build_highway((110, 20), (170, 20)))

    route = await request_snap(client, (130, 20), (200, 0))

    assert decode_positions(route["polyline"]) == [(130, 0), (200, 0)]


@pytest.mark.parametrize(
    ("end", "expected_reason"),
    [
        ((0, -5000), "outside_map"),
        ((0, 2000), "no_path"),
        ((0, 1000), "no_path"),
        ((21_000, 0), "too_long"),
    ],
)
async def test_gives_the_reason_for_a_straight_leg(client, import_ways, end, expected_reason):
    import_ways(build_highway((0, 0), (21_000, 0)), build_highway((-500, 2000), (2000, 2000)))

    route = await request_snap(client, (500, 20), (100, 20), end)

    assert [leg["straightReason"] for leg in route["legs"]] == [None, expected_reason]
    assert decode_positions(route["legs"][1]["polyline"]) == [(100, 0), end]


async def test_does_not_cross_the_missing_nodes_of_a_clipped_way(client, import_ways):
    way = build_highway((0, 0), (0, 1500), (250, 3000), (500, 1500), (500, 0))
    import_ways(way, missing_positions=[(250, 3000)])

    route = await request_snap(client, (0, 0), (500, 0))

    assert route["legs"][0]["straightReason"] == "no_path"


async def test_takes_the_best_path_of_overlapping_regions(client, import_ways):
    import_ways(build_highway(*DIRECT_POSITIONS), name="older")
    import_ways(build_highway(*DETOUR_POSITIONS), name="newer")

    route = await request_snap(client, (0, 0), (1000, 0))

    assert decode_positions(route["polyline"]) == DIRECT_POSITIONS


async def test_measures_a_leg_between_the_poles(client, import_ways):
    import_ways(build_highway(*DIRECT_POSITIONS))
    waypoints = [{"lat": 90, "lng": 180}, {"lat": -90, "lng": -180}]

    response = await client.post("/routes/snap", json={"waypoints": waypoints})

    assert response.json()["distanceM"] == pytest.approx(20_015_114, abs=1)


@pytest.mark.parametrize("waypoint_count", [1, 101])
async def test_rejects_a_waypoint_count_outside_the_limits(client, waypoint_count):
    waypoints = [build_waypoint((0, 0))] * waypoint_count

    response = await client.post("/routes/snap", json={"waypoints": waypoints})

    assert response.status_code == 422
