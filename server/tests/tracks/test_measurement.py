from datetime import timedelta

import pytest

from tests.factories import START_AT, build_straight_track, build_track_fields, build_workout_fields
from waypace.tracks.measurement import measure_track
from waypace.workouts.distance_series import build_distance_series
from waypace.workouts.trim import apply_trim


def test_cumulative_totals_do_not_advance_across_a_pause():
    track = build_straight_track(distance_m=12, segment_index=[0, 0, 1, 1])

    series = build_distance_series(track, build_track_fields(track))

    assert series.distances_m == pytest.approx([0, 4, 4, 8])
    assert series.moving_s.tolist() == [0, 1, 1, 2]


def test_trim_keeps_the_points_inside_the_workout():
    workout = build_workout_fields(
        start_at=START_AT + timedelta(seconds=50),
        trim={
            "start_offset_s": 50,
            "end_offset_s": 150,
            "original_metrics": build_workout_fields(),
        },
    )

    trimmed_track = apply_trim(build_straight_track(distance_m=1_000), workout)

    assert measure_track(trimmed_track, 1).distance_m == pytest.approx(400)
