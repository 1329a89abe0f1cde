import polyline
import pytest

from tests.maps.builders import build_coordinate, build_highway

CROSSROADS = [
    build_highway((0, 0), (0, 300), (0, 600), name="Annankatu"),
    build_highway((-300, 300), (0, 300), (300, 300), name="Bulevardi"),
]


async def request_turns(client, *positions, direction="forward"):
    body = {"polyline": polyline.encode([build_coordinate(position) for position in positions])}
    response = await client.post("/routes/turns", json=body)
    return [
        (round(turn["distanceM"], -1), turn["direction"], turn["streetName"])
        for turn in response.raise_for_status().json()[direction]
    ]


@pytest.mark.parametrize(
    ("direction", "expected_turn"),
    [("forward", (300, "left", "Bulevardi")), ("backward", (200, "right", "Annankatu"))],
)
async def test_finds_a_junction_turn(client, import_ways, direction, expected_turn):
    import_ways(*CROSSROADS)

    turns = await request_turns(client, (0, 0), (0, 300), (-200, 300), direction=direction)

    assert turns == [expected_turn]


async def test_finds_the_turn_of_a_noisy_recording(client, import_ways):
    import_ways(*CROSSROADS)
    northbound = [(5 + 2 * (-1) ** step, 15 * step) for step in range(21)]
    eastbound = [(15 * step, 296 + 2 * (-1) ** step) for step in range(2, 15)]

    turns = await request_turns(client, *northbound, *eastbound)

    assert [turn[1:] for turn in turns] == [("right", "Bulevardi")]


async def test_says_nothing_straight_across_a_junction(client, import_ways):
    import_ways(*CROSSROADS)

    assert await request_turns(client, (0, 0), (0, 300), (0, 600)) == []


async def test_says_nothing_at_a_bend(client, import_ways):
    import_ways(build_highway((0, 0), (0, 300), (300, 300)))

    assert await request_turns(client, (0, 0), (0, 300), (300, 300)) == []


async def test_says_nothing_at_a_change_of_pavement(client, import_ways):
    pavements = [build_highway((east_m, 0), (east_m, 300), (east_m, 600)) for east_m in (0, 16)]
    import_ways(*pavements, build_highway((0, 300), (16, 300)))

    assert await request_turns(client, (0, 0), (0, 300), (16, 300), (16, 600)) == []


async def test_names_a_pavement_after_its_street(client, import_ways):
    street = build_highway((0, 310), (300, 310), highway="residential", name="Bulevardi")
    import_ways(
        street,
        build_highway((0, 0), (0, 300), (0, 310), (0, 600)),
        build_highway((0, 300), (300, 300)),
    )

    assert await request_turns(client, (0, 0), (0, 300), (300, 300)) == [
        (300, "right", "Bulevardi")
    ]


async def test_chooses_a_side_at_a_fork(client, import_ways):
    import_ways(build_highway((0, 0), (0, 300), (-200, 600)), build_highway((0, 300), (200, 600)))

    turns = await request_turns(client, (0, 0), (0, 300), (200, 600))

    assert turns == [(300, "slight_right", None)]


async def test_gives_the_side_of_a_hairpin_onto_a_parallel_way(client, import_ways):
    import_ways(build_highway((0, 0), (0, 300), (0, 600)), build_highway((0, 300), (-40, 0)))

    turns = await request_turns(client, (0, 0), (0, 300), (-40, 0))

    assert turns == [(300, "sharp_left", None)]


async def test_finds_the_far_end_of_a_noisy_out_and_back(client, import_ways):
    import_ways(build_highway((0, 0), (0, 600)))

    turns = await request_turns(client, (-4, 0), (-4, 280), (0, 300), (4, 280), (4, 0))

    assert turns == [(300, "u_turn", None)]


async def test_finds_a_turn_that_a_bend_to_the_other_side_follows(client, import_ways):
    side_path = [(0, 300), (18, 308), (130, 600)]
    import_ways(build_highway((0, 0), (0, 300), (0, 600)), build_highway(*side_path))

    turns = await request_turns(client, (0, 0), *side_path)

    assert [turn[:2] for turn in turns] == [(300, "right")]


async def test_finds_the_far_end_of_an_out_and_back_without_a_map(client):
    assert await request_turns(client, (0, 0), (0, 500), (0, 0)) == [(500, "u_turn", None)]


async def test_counts_a_corner_as_a_turn_without_a_map(client):
    assert await request_turns(client, (0, 0), (0, 500), (300, 500)) == [(500, "right", None)]


async def test_a_polyline_of_zero_length_has_no_turns(client):
    assert await request_turns(client, (0, 0), (0, 0)) == []


@pytest.mark.parametrize("encoded_polyline", ["~", polyline.encode([(0, 0), (20, 0)])])
async def test_rejects_a_malformed_or_overlong_polyline(client, encoded_polyline):
    response = await client.post("/routes/turns", json={"polyline": encoded_polyline})

    assert response.status_code == 422
