from itertools import accumulate

import pytest

from tests.factories import METERS_PER_LATITUDE_DEGREE, build_straight_track, build_track_fields
from waypace.records.best_efforts import find_best_efforts_s
from waypace.records.non_running import find_non_running_stretches
from waypace.workouts.distance_series import build_distance_series


def find_track_efforts(track):
    series = build_distance_series(track, build_track_fields(track))
    return find_best_efforts_s(series, find_non_running_stretches(series))


def find_efforts(steps_m, interval_s=1):
    """The best efforts of a track that advances by each of `steps_m` in `interval_s`."""
    distances_m = list(accumulate(steps_m, initial=0))
    track = build_straight_track(
        distance_m=len(steps_m),
        speed_mps=1,
        t=[index * interval_s * 1000 for index in range(len(distances_m))],
        lat=[60 + distance_m / METERS_PER_LATITUDE_DEGREE for distance_m in distances_m],
    )
    return find_track_efforts(track)


def test_the_fastest_section_need_not_align_with_a_split():
    assert find_efforts([4] * 100 + [5] * 200 + [4] * 100)["1k"] == pytest.approx(200)


@pytest.mark.parametrize("steps_m", [[800, 400], [400, 800]])
def test_either_end_of_a_section_is_interpolated(steps_m):
    assert find_efforts(steps_m, interval_s=200)["1k"] == pytest.approx(300)


def test_a_run_under_one_kilometre_has_no_effort():
    assert find_efforts([4] * 249) == {}


def test_a_gps_spike_sets_no_record():
    efforts = find_efforts([4] * 150 + [504, -496] + [4] * 150)

    assert efforts == {"1k": pytest.approx(250)}


def test_a_track_without_positions_has_no_effort():
    track = build_straight_track(distance_m=4, lat=[None, None], lng=[None, None])

    assert find_track_efforts(track) == {}
