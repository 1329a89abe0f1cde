"""Mirrors src/domain/calories.ts."""

from datetime import UTC, datetime

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.tracks.geo import METERS_PER_MILE
from waypace.tracks.rounding import round_half_up
from waypace.users.models import User
from waypace.users.schemas import Sex
from waypace.workouts.schemas import WorkoutFields

KILOJOULES_PER_KILOCALORIE = 4.184
# Keytel's regression was fitted above this heart rate and goes negative well below it.
MIN_KEYTEL_HR = 90


def calculate_calories(
    user: User,
    *,
    activity_type_id: int,
    start_at: datetime,
    moving_s: int,
    distance_m: float | None,
    avg_hr: int | None,
) -> int | None:
    """Return None until `user` has completed profile setup."""
    if user.weight_kg is None or user.birth_year is None or user.sex is None:
        return None
    if avg_hr is not None and avg_hr >= MIN_KEYTEL_HR:
        age_years = start_at.astimezone(UTC).year - user.birth_year
        kcal_per_minute = _calculate_keytel_rate(avg_hr, user.weight_kg, age_years, user.sex)
        # The female formula is also negative for a high weight_kg at a low heart rate.
        if kcal_per_minute > 0:
            return round_half_up(kcal_per_minute * moving_s / 60)
    met = _select_met(activity_type_id, distance_m, moving_s)
    return round_half_up(met * user.weight_kg * moving_s / 3600)


def calculate_workout_calories(user: User, fields: WorkoutFields) -> int | None:
    return calculate_calories(
        user,
        activity_type_id=fields.activity_type_id,
        start_at=fields.start_at,
        moving_s=fields.moving_s,
        distance_m=fields.distance_m,
        avg_hr=fields.avg_hr,
    )


def _calculate_keytel_rate(hr: int, weight_kg: float, age_years: int, sex: Sex) -> float:
    """Kilocalories per minute, from Keytel et al., 2005."""
    male = -55.0969 + 0.6309 * hr + 0.1988 * weight_kg + 0.2017 * age_years
    female = -20.4022 + 0.4472 * hr - 0.1263 * weight_kg + 0.074 * age_years
    kilojoules_per_minute = {"male": male, "female": female, "other": (male + female) / 2}[sex]
    return kilojoules_per_minute / KILOJOULES_PER_KILOCALORIE


def _select_met(activity_type_id: int, distance_m: float | None, moving_s: int) -> float:
    activity_type = ACTIVITY_TYPES_BY_ID[activity_type_id]
    if distance_m and moving_s:
        speed_mph = distance_m / METERS_PER_MILE / (moving_s / 3600)
        for min_speed_mph, met in reversed(activity_type.met_by_speed_mph or []):
            if speed_mph >= min_speed_mph:
                return met
    return activity_type.met
