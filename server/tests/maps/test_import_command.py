import gzip
import re
from pathlib import Path

import pytest
from typer.testing import CliRunner

from tests.maps.builders import build_highway, build_tile, build_way, request_snap, write_extract
from waypace.cli import app as cli_app
from waypace.maps.regions import load_regions
from waypace.maps.valhalla_config import build_config_json

FLAT_TILE = build_tile(lambda north_m: 100)


@pytest.fixture
def run_import(settings):
    runner = CliRunner(env={"MAP_DATA_DIRECTORY": str(settings.map_data_directory)})
    return lambda *arguments: runner.invoke(cli_app, ["import-map", *map(str, arguments)])


@pytest.fixture
def extract_path(tmp_path):
    return write_extract(tmp_path / "town.osm.pbf", [build_highway((0, 0), (0, 57_000))])


async def get_straight_reason(client):
    route = await request_snap(client, (0, 0), (0, 1000))
    return route["legs"][0]["straightReason"]


async def test_a_running_server_uses_a_new_region(client, run_import, extract_path):
    assert await get_straight_reason(client) == "outside_map"

    result = run_import(extract_path)

    assert result.exit_code == 0
    assert await get_straight_reason(client) is None


@pytest.mark.parametrize(("name", "expected_reason"), [("town", "outside_map"), ("other", None)])
async def test_replaces_only_the_region_of_the_same_name(
    client, import_ways, name, expected_reason
):
    import_ways(build_highway((0, 0), (0, 1000)), name="town")
    assert await get_straight_reason(client) is None

    import_ways(build_highway((9000, 0), (9000, 1000)), name=name)

    assert await get_straight_reason(client) == expected_reason


async def test_joins_several_tiles(client, run_import, extract_path, tmp_path):
    tile_paths = [tmp_path / "N40W004.hgt", tmp_path / "N41W004.hgt"]
    for tile_path in tile_paths:
        tile_path.write_bytes(FLAT_TILE)

    run_import(extract_path, "--elevation", *tile_paths)

    route = await request_snap(client, (0, 54_000), (0, 57_000))
    assert set(route["elevationProfileM"]) == {100}


@pytest.mark.parametrize("end_index", [0, 10, -20])
def test_rejects_a_truncated_extract(run_import, extract_path, end_index):
    extract_path.write_bytes(extract_path.read_bytes()[:end_index])

    result = run_import(extract_path)

    assert result.exit_code == 1
    assert "town.osm.pbf is damaged or not an OpenStreetMap extract" in result.stderr


@pytest.mark.parametrize("end_index", [0, 10, -20])
async def test_a_truncated_extract_keeps_the_region(client, run_import, extract_path, end_index):
    run_import(extract_path)
    extract_path.write_bytes(extract_path.read_bytes()[:end_index])

    run_import(extract_path)

    assert await get_straight_reason(client) is None


@pytest.mark.parametrize(
    ("tile_name", "content", "expected_message"),
    [
        ("N40W004.hgt", FLAT_TILE[:100], "3601 x 3601 samples, got 100 bytes"),
        ("N40W004.hgt.gz", gzip.compress(FLAT_TILE)[:100], "N40W004.hgt.gz is damaged"),
        ("N40W004.hgt.zip", b"<html>", "N40W004.hgt.zip is damaged"),
        ("terrain.hgt", FLAT_TILE, "terrain.hgt must be named after its corner"),
        ("S40E004.hgt", FLAT_TILE, "outside the elevation tiles S40E004.hgt"),
    ],
    ids=["truncated", "damaged gzip", "damaged zip", "unnamed", "elsewhere"],
)
def test_rejects_a_bad_tile(run_import, extract_path, tile_name, content, expected_message):
    tile_path = extract_path.with_name(tile_name)
    tile_path.write_bytes(content)

    result = run_import(extract_path, "--elevation", tile_path)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_rejects_an_extract_without_walkable_ways(run_import, extract_path):
    write_extract(extract_path, [build_way((0, 0), (0, 1000), railway="rail")])

    assert "town.osm.pbf contains no walkable way" in run_import(extract_path).stderr


async def test_skips_an_unreadable_region_file(client, run_import, extract_path, settings):
    run_import(extract_path)

    (settings.map_data_directory / "damaged.region").write_bytes(b"damaged")

    assert await get_straight_reason(client) is None


def test_names_an_outdated_region_and_its_command(settings, caplog):
    settings.map_data_directory.mkdir()
    (settings.map_data_directory / "madrid.region").write_bytes(b"format version 1")

    load_regions(settings)

    assert "madrid.region has an outdated format" in caplog.text
    assert "waypace import-map madrid.osm.pbf" in caplog.text


def test_a_second_import_deletes_the_first(run_import, extract_path, settings):
    run_import(extract_path)

    run_import(extract_path)

    assert len(list(settings.map_data_directory.glob("town.region-*"))) == 1


async def test_a_moved_map_directory_still_routes(client, run_import, extract_path, settings):
    run_import(extract_path)

    directory = settings.map_data_directory
    settings.map_data_directory = directory.rename(directory.with_name("moved"))

    assert await get_straight_reason(client) is None


def test_valhalla_is_given_only_paths_and_sockets_inside_the_region():
    config_json = build_config_json(Path("/maps/town"))

    assert set(re.findall(r'"(?:\w+://)?(/\w+/?\w*)|"(tcp:)', config_json)) == {("/maps/town", "")}
