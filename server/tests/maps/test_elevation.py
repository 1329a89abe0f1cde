import gzip
import io
import zipfile

import pytest

from tests.maps.builders import TILE_NAME, build_highway, build_tile, request_snap

NORTHBOUND_WAY = build_highway((0, 0), (0, 2000))
VOID = -32768


def get_slope_elevation_m(north_m):
    return 100 + north_m / 20


def compress_as_zip(content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr(f"__MACOSX/._{TILE_NAME}", b"metadata")
        archive.writestr(TILE_NAME, content)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("tile_name", "side_length", "encode_tile"),
    [
        ("N40W004.hgt", 1201, bytes),
        ("n40w004.hgt", 3601, bytes),
        ("N40W004.hgt.gz", 1201, gzip.compress),
        ("N40W004.SRTMGL3.hgt.zip", 1201, compress_as_zip),
    ],
)
async def test_reads_each_tile_format(client, import_ways, tile_name, side_length, encode_tile):
    tile = encode_tile(build_tile(get_slope_elevation_m, side_length=side_length))
    import_ways(NORTHBOUND_WAY, tile=tile, tile_name=tile_name)

    route = await request_snap(client, (0, 0), (0, 2000))

    assert route["elevGainM"] == pytest.approx(100, abs=1)
    assert route["elevationProfileM"][0] == pytest.approx(100, abs=1)


async def test_elevation_is_null_without_a_tile(client, import_ways):
    import_ways(NORTHBOUND_WAY)

    route = await request_snap(client, (0, 0), (0, 2000))

    assert route["elevGainM"] is None
    assert route["elevationProfileM"] is None


@pytest.mark.parametrize(("void_length_m", "expected_gain_m"), [(200, 100), (700, None)])
async def test_interpolates_only_short_voids(client, import_ways, void_length_m, expected_gain_m):
    def get_elevation_m(north_m):
        return VOID if 600 < north_m < 600 + void_length_m else get_slope_elevation_m(north_m)

    import_ways(NORTHBOUND_WAY, tile=build_tile(get_elevation_m))

    route = await request_snap(client, (0, 0), (0, 2000))

    assert route["elevGainM"] == pytest.approx(expected_gain_m, abs=1)


async def test_smooths_terrain_noise(client, import_ways):
    tile = build_tile(lambda north_m: 100 + 6 * (north_m // 50 % 2), side_length=3601)
    import_ways(NORTHBOUND_WAY, tile=tile)

    route = await request_snap(client, (0, 0), (0, 2000))

    assert route["elevGainM"] < 7


@pytest.mark.parametrize(("tags", "terrain_m"), [({"bridge": "yes"}, 40), ({"tunnel": "yes"}, 160)])
async def test_ignores_the_terrain_at_bridges_and_tunnels(client, import_ways, tags, terrain_m):
    import_ways(
        build_highway((0, 0), (0, 700)),
        build_highway((0, 700), (0, 1300), **tags),
        build_highway((0, 1300), (0, 2000)),
        tile=build_tile(lambda north_m: terrain_m if 800 < north_m < 1200 else 100),
    )

    route = await request_snap(client, (0, 0), (0, 2000))

    assert set(route["elevationProfileM"]) == {100}


async def test_a_route_of_zero_length_has_a_flat_profile(client, import_ways):
    import_ways(NORTHBOUND_WAY, tile=build_tile(get_slope_elevation_m))

    route = await request_snap(client, (0, 0), (0, 0))

    assert route["elevationProfileM"] == [100, 100]
