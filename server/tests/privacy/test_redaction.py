import numpy as np
import polyline
import pytest
import shapely
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.routes.factories import build_coordinates, build_polyline, convert_to_meters
from waypace.visibility.redaction import Circle, redact_summary_polyline, redact_track


def build_zone(north_m=0, east_m=0):
    return Circle(*build_coordinates((north_m, east_m))[0], radius_m=400)


def list_north_m(segments):
    return [[round(north_m) for north_m, _ in convert_to_meters(segment)] for segment in segments]


def test_removes_the_start_inside_a_zone():
    track = build_coordinates((0, 0), (300, 0), (600, 0), (900, 0))

    assert list_north_m(redact_track([track], [build_zone()])) == [[402, 600, 900]]


def test_splits_a_line_whose_end_points_are_both_outside_the_zone():
    track = build_coordinates((-1000, 0), (1000, 0))

    assert list_north_m(redact_track([track], [build_zone()])) == [[-1000, -402], [402, 1000]]


def test_leaves_nothing_between_overlapping_zones():
    track = build_coordinates((0, 0), (2000, 0))

    segments = redact_track([track], [build_zone(1000), build_zone(500)])

    assert list_north_m(segments) == [[0, 98], [1402, 2000]]


def test_keeps_a_track_that_misses_every_zone():
    track = build_coordinates((0, 500), (300, 500), (600, 500))

    assert list_north_m(redact_track([track], [build_zone()])) == [[0, 300, 600]]


def test_removes_a_repeated_point_inside_a_zone():
    track = build_coordinates((100, 0), (100, 0), (200, 0))

    assert redact_track([track], [build_zone()]) == []


def test_a_zone_extends_across_the_antimeridian():
    track = np.array([(0, -179.9995), (0.001, -179.9995)])

    assert redact_track([track], [Circle(0, 179.9995, 400)]) == []


@pytest.mark.parametrize("summary_polyline", ["_", "~" * 500 + "??", "~~~~~~~??"])
def test_a_malformed_summary_shows_nothing(summary_polyline):
    assert redact_summary_polyline(summary_polyline, ()) is None


OFFSETS_M = st.tuples(st.integers(-1500, 1500), st.integers(-1500, 1500))


@settings(derandomize=True, database=None, deadline=None)
@given(st.lists(OFFSETS_M, min_size=2, max_size=12), st.lists(OFFSETS_M, min_size=1, max_size=3))
def test_no_drawn_line_comes_within_a_zone(track_offsets_m, zone_offsets_m):
    zones = tuple(build_zone(*offset_m) for offset_m in zone_offsets_m)

    redacted_polyline = redact_summary_polyline(build_polyline(*track_offsets_m), zones) or ""

    for segment in redacted_polyline.split():
        line = shapely.LineString(convert_to_meters(polyline.decode(segment)))
        assert line.distance(shapely.MultiPoint(zone_offsets_m)) >= 400
