from dev.seed.map_region import import_sample_region


async def test_a_released_route_gets_turns(create_released_client, settings):
    import_sample_region(settings)
    client = await create_released_client()
    routes = (await client.get("/routes/mine")).json()
    [route] = [route for route in routes if route["name"] == "Esplanadi"]

    response = await client.post("/routes/turns", json={"polyline": route["polyline"]})

    assert [len(turns) for turns in response.json().values()] == [1, 1]
