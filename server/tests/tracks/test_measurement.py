from datetime import timedelta

import pytest

from tests.factories import START_AT, build_straight_track
from waypace.tracks.measurement import measure_track
from waypace.workouts.models import Workout
from waypace.workouts.trim import apply_trim


def test_cumulative_totals_do_not_advance_across_a_pause():
    track = build_straight_track(distance_m=12, segment_index=[0, 0, 1, 1])

    measured = measure_track(track, 1)

    assert measured.cumulative_distances_m == pytest.approx([0, 4, 4, 8])
    assert measured.cumulative_moving_s.tolist() == [0, 1, 1, 2]


def test_trim_keeps_the_points_inside_the_workout():
    workout = Workout(start_at=START_AT + timedelta(seconds=50), duration_s=100, trim={})

    trimmed_track = apply_trim(build_straight_track(distance_m=1_000), workout)

    assert measure_track(trimmed_track, 1).distance_m == pytest.approx(400)
