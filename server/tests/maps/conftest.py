import pytest

from tests.maps.builders import TILE_NAME, write_extract
from waypace.maps.importing.region_import import import_region


@pytest.fixture
def import_ways(settings, tmp_path):
    def write_and_import(*ways, name="town", tile=None, tile_name=TILE_NAME, **extract_options):
        extract_path = write_extract(tmp_path / f"{name}.osm.pbf", ways, **extract_options)
        if tile:
            (tmp_path / tile_name).write_bytes(tile)
        import_region(settings, extract_path, [tmp_path / tile_name] if tile else [])

    return write_and_import
