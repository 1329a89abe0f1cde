"""Builds the API's view of a plan."""

from datetime import date, datetime
from functools import cache
from operator import attrgetter
from typing import Any, cast, get_args

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.fitness.estimate import Fitness
from waypace.plans import schemas
from waypace.plans.breaks import find_open_gap
from waypace.plans.catalog import CATALOG
from waypace.plans.editing import find_size_range
from waypace.plans.generator.adaptation import calculate_return_volume, decide_volume
from waypace.plans.generator.events import PlanEvents
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import RUN_WALK_METERS_PER_MINUTE
from waypace.plans.generator.volume import is_run_walk_volume
from waypace.plans.generator.weeks import generate_weeks
from waypace.plans.local_time import get_local_date
from waypace.plans.models import Plan, PlanSession
from waypace.plans.paces import (
    add_tune_up_pace,
    assess_goal_time,
    calculate_plan_speeds,
    get_plan_fitness,
)
from waypace.plans.readiness import build_peak_run_warning
from waypace.plans.rescheduling import can_repeat_week
from waypace.plans.service import is_adaptive
from waypace.plans.totals import calculate_adjustment_totals, sum_sessions
from waypace.plans.weights import list_weight_entries
from waypace.users.models import User


def _build_session_fields(session: PlanSession, fitness: Fitness | None) -> dict[str, Any]:
    content = session.content
    return {
        "id": session.id,
        "date": session.date,
        "week_number": session.week_number,
        "kind": session.kind,
        "focus": session.focus,
        "name": session.name,
        "steps": add_tune_up_pace(content, fitness),
        "target_distance_m": content.target_distance_m,
        "target_duration_s": content.target_duration_s,
        "volume_m": content.volume_m,
        "status": session.status,
        "workout_id": session.workout_id,
        "size_range": find_size_range(session),
    }


def _find_week_change(
    plan: Plan, parameters: PlanParameters, number: int
) -> schemas.WeekChange | None:
    if number == 0 or plan.events == PlanEvents():
        return None
    reason = decide_volume(parameters, plan.week_volumes_m[:number]).reason
    return cast(schemas.WeekChange, reason) if reason in get_args(schemas.WeekChange) else None


def _build_week(plan: Plan, parameters: PlanParameters, number: int) -> schemas.PlanWeek:
    phase, stage = parameters.phases[number], parameters.get_stage(number)
    # A plan of release 1.0.0 may have been generated with a shorter taper.
    if phase == "taper" and plan.week_volumes_m[number] >= plan.week_volumes_m[number - 1]:
        phase, stage = "build", "peak"
    return schemas.PlanWeek(
        number=number,
        start_date=parameters.get_date(number),
        phase=phase,
        stage=stage if parameters.race_distance_m else None,
        change=_find_week_change(plan, parameters, number),
    )


async def _build_plan_fields(db_session: AsyncSession, plan: Plan, today: date) -> dict[str, Any]:
    """The fields that a preview and a stored plan share."""
    parameters = plan.parameters
    fitness = await get_plan_fitness(db_session, plan, today)
    warning = build_peak_run_warning(plan, today)
    return {
        "catalog_id": plan.catalog_id,
        "goal_type": plan.goal_type,
        "target_value": plan.target_value,
        "start_date": plan.start_date,
        "target_date": plan.target_date,
        "days_per_week": len(plan.weekdays),
        "weekdays": plan.weekdays,
        "long_run_weekday": plan.long_run_weekday,
        "weekly_distance_m": plan.weekly_distance_m,
        "weeks": [
            _build_week(plan, parameters, number) for number in range(len(parameters.phases))
        ],
        "speeds": calculate_plan_speeds(fitness, parameters.race_distance_m),
        "goal_outlook": assess_goal_time(plan, fitness, today, is_prepared=warning is None),
        "warning": warning,
        "sessions": [_build_session_fields(row, fitness) for row in plan.list_scheduled_sessions()],
    }


async def _build_return_offer(
    db_session: AsyncSession, plan: Plan, today: date
) -> schemas.ReturnOffer | None:
    gap = await find_open_gap(db_session, plan, today)
    if gap is None:
        return None
    parameters = plan.parameters.select_week_days(plan.parameters.get_week_number(today))
    volume_m = calculate_return_volume(parameters, plan.week_volumes_m, gap)
    is_timed = is_run_walk_volume(parameters, volume_m)
    duration_s = volume_m // RUN_WALK_METERS_PER_MINUTE * 60 if is_timed else None
    return schemas.ReturnOffer(day_count=gap.day_count, volume_m=volume_m, duration_s=duration_s)


async def build_plan_response(
    db_session: AsyncSession, plan: Plan, user: User, now: datetime
) -> schemas.PlanResponse:
    # New sessions get their ids here.
    await db_session.flush()
    today = get_local_date(user, now)
    return schemas.PlanResponse(
        **await _build_plan_fields(db_session, plan, today),
        id=plan.id,
        state=plan.state,
        adaptive=is_adaptive(plan, user, now),
        adjustments=[
            schemas.PlanAdjustmentResponse.model_validate(row).model_copy(
                update=calculate_adjustment_totals(plan, row.week_number)
            )
            for row in sorted(plan.adjustments, key=attrgetter("week_number"))
        ],
        weight_entries=await list_weight_entries(db_session, plan),
        breaks=sorted(plan.events.breaks, key=attrgetter("first_date")),
        return_offer=await _build_return_offer(db_session, plan, today),
        can_repeat_week=can_repeat_week(plan, today, is_end_postponed=False),
        can_repeat_week_by_postponing=can_repeat_week(plan, today, is_end_postponed=True),
    )


async def build_plan_preview(db_session: AsyncSession, plan: Plan) -> schemas.PlanPreview:
    return schemas.PlanPreview(**await _build_plan_fields(db_session, plan, plan.start_date))


@cache
def build_catalog() -> list[schemas.CatalogPlan]:
    catalog = []
    for catalog_id, entry in CATALOG.items():
        # From week 1 on, the volumes do not depend on the start date.
        parameters = entry.build_parameters(date(2024, 1, 1), entry.weekdays, entry.weekdays[-1])
        totals = [sum_sessions(week.values()) for week in generate_weeks(parameters)[1:]]
        catalog.append(
            schemas.CatalogPlan(
                id=catalog_id,
                goal_type="distance" if entry.race_distance_m else "weight",
                race_distance_m=entry.race_distance_m,
                weekly_distance_m=entry.weekly_distance_m,
                weekdays=entry.weekdays,
                long_run_weekday=parameters.long_run_weekday,
                week_volumes_m=[total.volume_m for total in totals],
                week_durations_s=[total.duration_s for total in totals],
            )
        )
    return catalog
