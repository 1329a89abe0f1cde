from itertools import combinations, pairwise

import pytest

from tests.maps.builders import build_highway, build_street_grid, build_waypoint, decode_positions


async def request_loops(client, *, start=(30, 10), distance_m=4000, seed=0):
    body = {"start": build_waypoint(start), "distanceM": distance_m, "seed": seed}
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

    assert result == {"loops": [], "failureReason": expected_reason}
