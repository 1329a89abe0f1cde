import numpy as np

from tests.maps.builders import build_coordinate, build_highway
from waypace.maps.engine import Costing
from waypace.maps.regions import load_regions
from waypace.maps.routing.hairpins import remove_hairpins
from waypace.tracks.geo import calculate_length_m

HAIRPIN = [(-300, 0), (0, 0), (0, 150), (20, 150), (20, 0), (320, 0)]


def measure_remaining_length_m(settings):
    [region] = load_regions(settings)
    coordinates = np.array([build_coordinate(position) for position in HAIRPIN])
    return round(
        calculate_length_m(remove_hairpins(region.engine, coordinates, Costing(), 800)), -1
    )


def test_replaces_a_hairpin_with_the_crossing_at_its_base(settings, import_ways):
    import_ways(build_highway(*HAIRPIN), build_highway((0, 0), (20, 0)))

    assert measure_remaining_length_m(settings) == 620


def test_keeps_a_hairpin_that_has_no_shortcut(settings, import_ways):
    import_ways(build_highway(*HAIRPIN))

    assert measure_remaining_length_m(settings) == 920
