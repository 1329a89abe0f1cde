from random import Random

import pytest

from tests.factories import build_straight_track, build_track_fields
from waypace.users.models import User
from waypace.workouts.schemas import TimeRange
from waypace.workouts.trim import trim_workout, undo_trim

USER = User(sex="female", weight_kg=60, birth_year=1996)
STATED_ORIGINS = {"distance_m": "stated", "calories": "stated"}


def trim_range(fields, track, start_s, end_s):
    return trim_workout(fields, track, TimeRange(start_offset_s=start_s, end_offset_s=end_s), USER)


def test_a_trim_takes_its_part_from_the_stated_totals():
    track = build_straight_track(distance_m=5_100, speed_mps=3.4)
    fields = build_track_fields(track, distance_m=5_020, calories=280, origins=STATED_ORIGINS)

    trimmed = trim_range(fields, track, 0, 1_490)

    assert trimmed.distance_m == pytest.approx(4_987, abs=1)
    assert trimmed.calories == 278


def test_the_range_reaches_a_track_that_outlasts_the_stated_duration():
    track = build_straight_track()
    fields = build_track_fields(track, duration_s=200, moving_s=200)

    assert trim_range(fields, track, 10, 250).distance_m == pytest.approx(960)


def test_an_undo_restores_the_workout():
    track = build_straight_track()
    fields = build_track_fields(track, distance_m=1_034)

    assert undo_trim(trim_range(fields, track, 20, 200)) == fields


@pytest.mark.parametrize("seed", range(40))
def test_no_trim_raises_a_total(seed):
    random = Random(seed)
    track = build_straight_track(
        alt_m=[random.uniform(0, 30) for _ in range(251)],
        hr=[random.choice([None, 100, 180]) for _ in range(251)],
        segment_index=sorted(random.choices(range(3), k=251)),
    )
    fields = build_track_fields(
        track,
        distance_m=random.uniform(500, 1_500),
        moving_s=random.randint(150, 250),
        calories=random.randint(10, 100),
        origins=random.choice([{}, STATED_ORIGINS]),
    )

    trimmed = trim_range(fields, track, *sorted(random.sample(range(251), 2)))

    totals = ["duration_s", "moving_s", "distance_m", "elev_gain_m", "calories"]
    assert [name for name in totals if getattr(trimmed, name) > getattr(fields, name)] == []
