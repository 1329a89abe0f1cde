from uuid import uuid4

import pytest

from tests.factories import build_workout_fields
from tests.fitness.generated_runs import TODAY
from waypace.fitness.effort import estimate_effort
from waypace.fitness.estimate import Fitness
from waypace.users.models import User
from waypace.workouts.models import Workout

YOGA_ACTIVITY_TYPE_ID = 11


def estimate_for(*, is_lower_bound=False, **overrides):
    """For a runner who races 5K in 25:00, with a maximum heart rate of 190."""
    fields = build_workout_fields(**overrides)
    workout = Workout(**dict(fields), non_running_distance_m=0, non_running_s=0)
    return estimate_effort(workout, User(max_hr=190), Fitness(38.3, is_lower_bound, uuid4(), TODAY))


@pytest.mark.parametrize(("hr", "expected_effort"), [("125", 3), ("140", 4), ("175", 9)])
def test_heart_rate_zones_come_first(hr, expected_effort):
    assert estimate_for(hr_histogram={hr: 1_800}) == expected_effort


@pytest.mark.parametrize(("pace_s", "expected_effort"), [(417, 3), (379, 4), (319, 7), (300, 9)])
def test_without_heart_rate_the_pace_is_compared_with_fitness(pace_s, expected_effort):
    assert estimate_for(duration_s=5 * pace_s) == expected_effort


def test_a_minute_of_readings_does_not_decide():
    assert estimate_for(duration_s=2_000, hr_histogram={"180": 60}) == 3


def test_pace_is_not_compared_with_a_lower_bound():
    assert estimate_for(duration_s=1_500, is_lower_bound=True) == 4


def test_another_activity_is_estimated_from_its_met():
    assert estimate_for(activity_type_id=YOGA_ACTIVITY_TYPE_ID, distance_m=None) == 2
