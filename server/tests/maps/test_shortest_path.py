from tests.maps.builders import build_highway, build_waypoint, decode_positions


async def request_path(client, start, end):
    body = {"start": build_waypoint(start), "end": build_waypoint(end)}
    response = await client.post("/routes/shortest-path", json=body)
    return response.raise_for_status().json()


async def test_takes_a_main_road_that_is_shorter_than_a_path(client, import_ways):
    main_road = build_highway((0, 0), (1000, 0), highway="primary")
    import_ways(main_road, build_highway((0, 0), (500, 200), (1000, 0)))

    path = await request_path(client, (0, 0), (1000, 0))

    assert decode_positions(path["polyline"]) == [(0, 0), (1000, 0)]


async def test_includes_the_turns(client, import_ways):
    import_ways(build_highway((0, 0), (0, 300), (0, 600)), build_highway((0, 300), (300, 300)))

    path = await request_path(client, (0, 0), (300, 300))

    assert [turn["direction"] for turn in path["turns"]["forward"]] == ["right"]


async def test_is_null_outside_the_regions(client):
    assert await request_path(client, (0, 0), (1000, 0)) is None
