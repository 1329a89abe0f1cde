"""Validates a setup request and turns it into an unsaved plan."""

from dataclasses import replace
from datetime import date, datetime, timedelta

from waypace.fitness.formulas import calculate_fitness_score
from waypace.kit.errors import InvalidFieldError
from waypace.plans.catalog import CATALOG
from waypace.plans.generator.adaptation import generate_volumes
from waypace.plans.generator.events import PlanEvents
from waypace.plans.generator.feasibility import MAX_PLAN_LENGTH, MIN_PLAN_LENGTH
from waypace.plans.generator.goals import RACE_PROFILES_BY_MAX_DISTANCE_M
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.local_time import get_local_date, get_next_midnight
from waypace.plans.models import Plan
from waypace.plans.request_schemas import PersonalizedPlanRequest, PlanRequest
from waypace.plans.schedule import regenerate_weeks
from waypace.users.models import User

MIN_RACE_DISTANCE_M = 3_000
MAX_RACE_DISTANCE_M = max(RACE_PROFILES_BY_MAX_DISTANCE_M)
MAX_WEEKLY_LOSS_KG = 1
MIN_TARGET_BMI = 18.5
MIN_RACE_SPEED_MPS = 1
MAX_RACE_SPEED_MPS = 7.3


def _build_target_error(message: str, code: str) -> InvalidFieldError:
    return InvalidFieldError("targetValue", f"target_value {message}", code=code)


def _validate_target_weight(user: User, target_kg: float | None, length: timedelta) -> float:
    if target_kg is None or user.weight_kg is None or user.height_cm is None:
        raise _build_target_error("and the profile's weight and height are required", "missing")
    if target_kg >= user.weight_kg:
        raise _build_target_error("must be below weight_kg", "target_weight_not_lower")
    if target_kg / (user.height_cm / 100) ** 2 < MIN_TARGET_BMI:
        raise _build_target_error(
            f"must give a BMI of at least {MIN_TARGET_BMI}", "target_weight_too_low"
        )
    if round((user.weight_kg - target_kg) / (length.days / 7), 3) > MAX_WEEKLY_LOSS_KG:
        raise _build_target_error(
            f"must need a loss of at most {MAX_WEEKLY_LOSS_KG} kg a week", "weight_loss_too_fast"
        )
    return target_kg


def _validate_race_speed(field: str, speed_mps: float) -> None:
    if not MIN_RACE_SPEED_MPS <= speed_mps <= MAX_RACE_SPEED_MPS:
        raise InvalidFieldError(
            field,
            f"speed must be {MIN_RACE_SPEED_MPS} to {MAX_RACE_SPEED_MPS} m/s, got {speed_mps:.2f}",
            code="race_time_implausible",
        )


def _build_personalized_parameters(request: PersonalizedPlanRequest, today: date) -> PlanParameters:
    if not MIN_PLAN_LENGTH <= request.target_date - today <= MAX_PLAN_LENGTH:
        raise InvalidFieldError(
            "targetDate",
            f"target_date must be 4 to 52 weeks after {today}, got {request.target_date}",
            code="target_date_out_of_range",
        )
    is_race = request.goal_type == "distance"
    if is_race and not MIN_RACE_DISTANCE_M <= request.target_value <= MAX_RACE_DISTANCE_M:
        raise _build_target_error(
            f"must be between {MIN_RACE_DISTANCE_M} and {MAX_RACE_DISTANCE_M} m",
            "race_distance_out_of_range",
        )
    return PlanParameters(
        race_distance_m=round(request.target_value) if is_race else None,
        start_date=today,
        target_date=request.target_date,
        weekdays=request.weekdays,
        long_run_weekday=request.long_run_weekday,
        weekly_distance_m=round(request.weekly_distance_m),
    )


def build_plan(user: User, request: PlanRequest, now: datetime) -> Plan:
    today = get_local_date(user, now)
    if request.kind == "catalog":
        entry = CATALOG[request.catalog_id]
        parameters = entry.build_parameters(today, request.weekdays, request.long_run_weekday)
    else:
        parameters = _build_personalized_parameters(request, today)
    target_value = parameters.race_distance_m or _validate_target_weight(
        user, request.target_value, parameters.target_date - today
    )
    events = PlanEvents(has_session_on_start_date=request.is_starting_today)
    parameters = replace(parameters, events=events)
    goal_time_s = request.goal_time_s if parameters.race_distance_m else None
    if goal_time_s:
        _validate_race_speed("goalTimeS", target_value / goal_time_s)
    if result := request.recent_result:
        _validate_race_speed("recentResult", result.distance_m / result.duration_s)
    plan = Plan(
        user_id=user.id,
        state="active",
        is_current=True,
        catalog_id=request.catalog_id if request.kind == "catalog" else None,
        goal_type="distance" if parameters.race_distance_m else "weight",
        target_value=target_value,
        start_date=today,
        target_date=parameters.target_date,
        weekdays=list(parameters.weekdays),
        long_run_weekday=parameters.long_run_weekday,
        weekly_distance_m=parameters.weekly_distance_m,
        week_volumes_m=generate_volumes(parameters),
        events=parameters.events,
        goal_time_s=goal_time_s,
        result_score=result and calculate_fitness_score(result.distance_m, result.duration_s),
        current_week_number=parameters.get_week_number(today),
        next_update_at=get_next_midnight(user, now),
        sessions=[],
        adjustments=[],
    )
    regenerate_weeks(plan, 0)
    return plan
