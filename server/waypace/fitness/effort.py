"""A workout's effort from 1 to 10, for when the user has not rated it."""

from bisect import bisect_right
from statistics import fmean

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.fitness.estimate import Fitness
from waypace.fitness.formulas import calculate_oxygen_cost
from waypace.tracks.rounding import round_half_up
from waypace.users.models import User
from waypace.workouts.models import Workout

# Mirrors src/domain/heartRateZones.ts.
DEFAULT_BOUND_FRACTIONS = (0.5, 0.6, 0.7, 0.8, 0.9)
# From below zone 1 to zone 5.
ZONE_EFFORTS = (1, 2, 3, 4, 6, 9)
MIN_HR_COVERAGE = 0.5
# The lower bounds of efforts 2 to 10: a run's oxygen cost as a fraction of the fitness score.
INTENSITY_BOUNDS = (0.3, 0.52, 0.66, 0.73, 0.78, 0.83, 0.88, 0.92, 0.97)
METS_PER_EFFORT_POINT = 3


def get_max_hr(user: User, year: int) -> int | None:
    if user.max_hr is None and user.birth_year is not None:
        return 220 - (year - user.birth_year)
    return user.max_hr


def estimate_effort(workout: Workout, user: User, fitness: Fitness | None) -> int:
    """From time in heart-rate zones, else from pace against `fitness`, else from MET."""
    effort = (
        _estimate_from_hr(workout, user)
        or _estimate_from_pace(workout, fitness)
        or 1 + ACTIVITY_TYPES_BY_ID[workout.activity_type_id].met / METS_PER_EFFORT_POINT
    )
    return round_half_up(effort)


def _estimate_from_hr(workout: Workout, user: User) -> float | None:
    histogram = workout.hr_histogram or {}
    max_hr = get_max_hr(user, workout.start_at.year)
    if max_hr is None or sum(histogram.values()) <= MIN_HR_COVERAGE * workout.moving_s:
        return None
    bounds = user.hr_zone_bounds or [
        round_half_up(max_hr * fraction) for fraction in DEFAULT_BOUND_FRACTIONS
    ]
    efforts = [ZONE_EFFORTS[bisect_right(bounds, int(hr))] for hr in histogram]
    return fmean(efforts, weights=list(histogram.values()))


def _estimate_from_pace(workout: Workout, fitness: Fitness | None) -> float | None:
    """Against a lower bound, every easy run would look like a race."""
    is_run = ACTIVITY_TYPES_BY_ID[workout.activity_type_id].activity_family == "run"
    if fitness is None or fitness.is_lower_bound or not is_run:
        return None
    distance_m = (workout.distance_m or 0) - workout.non_running_distance_m
    moving_s = workout.moving_s - workout.non_running_s
    if distance_m <= 0 or moving_s <= 0:
        return None
    intensity = calculate_oxygen_cost(distance_m / moving_s) / fitness.score
    return 1 + bisect_right(INTENSITY_BOUNDS, intensity)
