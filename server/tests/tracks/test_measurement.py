from datetime import timedelta

import numpy as np
import pytest

from tests.factories import START_AT, build_straight_track
from waypace.tracks.measurement import measure_track
from waypace.tracks.summary_polyline import decode_summary_polyline, encode_summary_polyline
from waypace.tracks.trim import apply_trim
from waypace.workouts.models import Workout


def test_cumulative_totals_do_not_advance_across_a_pause():
    track = build_straight_track(distance_m=12, segment_index=[0, 0, 1, 1])

    measured = measure_track(track, 1)

    assert measured.cumulative_distances_m == pytest.approx([0, 4, 4, 8])
    assert measured.cumulative_moving_s.tolist() == [0, 1, 1, 2]


def test_trim_keeps_the_points_inside_the_workout():
    workout = Workout(start_at=START_AT + timedelta(seconds=50), duration_s=100, trim={})

    trimmed_track = apply_trim(build_straight_track(distance_m=1_000), workout)

    assert measure_track(trimmed_track, 1).distance_m == pytest.approx(400)


@pytest.fixture
def closed_loop_summary():
    angles = np.append(np.linspace(0, 6.28, 3_000), 0)
    loop = np.column_stack([60 + 0.05 * np.sin(angles), 25 + 0.1 * np.cos(angles)])
    [summary] = decode_summary_polyline(encode_summary_polyline([loop]))
    return summary


def test_summary_has_at_most_150_points(closed_loop_summary):
    assert 50 < len(closed_loop_summary) <= 150


def test_summary_of_a_closed_loop_keeps_its_start_and_end(closed_loop_summary):
    assert closed_loop_summary[[0, -1]].tolist() == [[60, 25.1], [60, 25.1]]


def test_truncated_summary_polyline_is_refused():
    with pytest.raises(ValueError, match="not a valid encoded polyline"):
        decode_summary_polyline("_p~iF")
