from itertools import combinations, pairwise

import pytest

from tests.maps.builders import (
    build_highway,
    build_street_grid,
    build_tile,
    build_way,
    build_waypoint,
    decode_positions,
)


async def request_loops(client, *, start=(30, 10), distance_m=4000, seed=0, **fields):
    body = {"start": build_waypoint(start), "distanceM": distance_m, "seed": seed, **fields}
    response = await client.post("/routes/loops", json=body)
    return response.raise_for_status().json()


def list_segments(loop):
    return [frozenset(segment) for segment in pairwise(decode_positions(loop["polyline"]))]


@pytest.fixture
async def grid_loops(client, import_ways):
    import_ways(*build_street_grid(radius_m=1200))
    return (await request_loops(client))["loops"]


def test_returns_three_loops_of_the_requested_distance(grid_loops):
    assert [loop["distanceM"] for loop in grid_loops] == pytest.approx([4000] * 3, rel=0.05)


def test_loops_start_and_end_at_the_snapped_start(grid_loops):
    paths = [decode_positions(loop["polyline"]) for loop in grid_loops]

    assert {(path[0], path[-1]) for path in paths} == {((30, 0), (30, 0))}


def test_loops_on_a_grid_repeat_almost_no_street(grid_loops):
    segment_lists = [list_segments(loop) for loop in grid_loops]

    assert min(len(set(segments)) / len(segments) for segments in segment_lists) > 0.9


def test_loops_differ_from_each_other(grid_loops):
    pairs = combinations([set(list_segments(loop)) for loop in grid_loops], 2)

    assert max(len(first & second) / len(first) for first, second in pairs) < 0.6


async def test_the_same_seed_gives_the_same_loops(client, grid_loops):
    assert (await request_loops(client, seed=0))["loops"] == grid_loops


async def test_another_seed_gives_other_loops(client, grid_loops):
    assert (await request_loops(client, seed=1))["loops"] != grid_loops


async def test_returns_the_only_ring_once(client, import_ways):
    import_ways(build_highway((0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)))

    result = await request_loops(client)

    assert [round(loop["distanceM"], -1) for loop in result["loops"]] == [4000]


@pytest.mark.parametrize(
    ("start", "expected_reason"),
    [
        ((0, 0), "no_loop_of_distance"),
        ((1500, 1500), "no_way_nearby"),
        ((-9000, 0), "outside_map"),
    ],
)
async def test_gives_the_reason_when_there_is_no_loop(client, import_ways, start, expected_reason):
    import_ways(build_highway((0, 0), (2000, 0)), build_highway((0, 0), (0, 2000)))

    result = await request_loops(client, start=start)

    assert (result["loops"], result["failureReason"]) == ([], expected_reason)


def test_loops_have_no_spurs(grid_loops):
    segment_lists = [list_segments(loop) for loop in grid_loops]

    assert not any(
        first == second for segments in segment_lists for first, second in pairwise(segments)
    )


@pytest.mark.parametrize(("terrain", "is_gain_expected"), [("flat", False), ("hilly", True)])
async def test_follows_the_requested_terrain(client, import_ways, terrain, is_gain_expected):
    tile = build_tile(lambda north_m: max(0, north_m - 300) / 10)
    import_ways(*build_street_grid(radius_m=1200), tile=tile)

    result = await request_loops(client, terrain=terrain)

    assert (result["loops"][0]["elevGainM"] > 20) == is_gain_expected


@pytest.mark.parametrize("side", [-1, 1])
async def test_prefers_the_side_with_a_park(client, import_ways, side):
    corners = [(150, -1250), (1250, -1250), (1250, 1250), (150, 1250), (150, -1250)]
    park = build_way(*((side * east_m, north_m) for east_m, north_m in corners), leisure="park")
    import_ways(*build_street_grid(radius_m=1200), park)

    result = await request_loops(client)

    positions = decode_positions(result["loops"][0]["polyline"])
    assert sum(side * east_m for east_m, _ in positions) / len(positions) > 200


async def test_offers_laps_of_a_shorter_ring(client, import_ways):
    import_ways(build_highway((0, 0), (500, 0), (500, 500), (0, 500), (0, 0)))

    [laps] = (await request_loops(client))["alternatives"]

    assert (laps["lapCount"], round(laps["distanceM"], -1)) == (2, 4000)


async def test_offers_out_and_back_on_a_single_way(client, import_ways):
    import_ways(build_highway((0, 0), (3000, 0)))

    [route] = (await request_loops(client))["alternatives"]

    assert route["lapCount"] is None
    assert decode_positions(route["polyline"]) == [(30, 0), (2030, 0), (30, 0)]
