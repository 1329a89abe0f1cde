import pytest

from tests.maps.builders import build_coordinate, build_highway, build_way
from waypace.maps.service import describe_polyline


@pytest.mark.parametrize(
    ("start", "expected_name"),
    [
        ((100, 200), "El Retiro"),
        ((100, 0), "El Retiro"),
        ((900, 20), "Calle de Alcalá"),
        ((3000, 500), "Salamanca"),
        ((9000, 0), None),
    ],
)
async def test_names_the_nearest_place(settings, import_ways, start, expected_name):
    import_ways(
        build_highway((0, 0), (1000, 0), name="Calle de Alcalá"),
        build_highway((1000, 0), (3000, 0)),
        build_way((0, 20), (400, 20), (0, 400), (0, 20), leisure="park", name="El Retiro"),
        node_tags={(3000, 0): {"place": "suburb", "name": "Salamanca"}},
    )

    description = await describe_polyline(settings, [build_coordinate(start)])

    assert description.start_place_name == expected_name
