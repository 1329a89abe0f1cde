"""Builds the API's view of a plan."""

from datetime import date, datetime
from functools import cache
from operator import attrgetter
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.fitness.service import get_fitness
from waypace.plans import schemas
from waypace.plans.catalog import CATALOG
from waypace.plans.editing import SIZE_RANGES
from waypace.plans.generator import feasibility
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import sum_volume_m
from waypace.plans.generator.weeks import generate_weeks
from waypace.plans.models import Plan, PlanSession
from waypace.plans.paces import calculate_training_speeds
from waypace.plans.service import is_adaptive
from waypace.plans.weights import list_weight_entries
from waypace.records.predictions import predict_races
from waypace.users.models import User


def _build_session_fields(session: PlanSession) -> dict[str, Any]:
    content = session.content
    return {
        "id": session.id,
        "date": session.date,
        "week_number": session.week_number,
        "kind": session.kind,
        "steps": session.steps,
        "target_distance_m": content.target_distance_m,
        "target_duration_s": content.target_duration_s,
        "volume_m": content.volume_m,
        "status": session.status,
        "workout_id": session.workout_id,
        "size_range": SIZE_RANGES.get(session.kind),
    }


async def _build_plan_fields(db_session: AsyncSession, plan: Plan, now: datetime) -> dict[str, Any]:
    """The fields that a preview and a stored plan share."""
    parameters = plan.parameters
    fitness = await get_fitness(db_session, plan.user_id, now.date())
    return {
        "catalog_id": plan.catalog_id,
        "goal_type": plan.goal_type,
        "target_value": plan.target_value,
        "start_date": plan.start_date,
        "target_date": plan.target_date,
        "days_per_week": len(plan.weekdays),
        "weekdays": plan.weekdays,
        "long_run_weekday": plan.long_run_weekday,
        "weeks": [
            schemas.PlanWeek(number=number, start_date=parameters.get_date(number), phase=phase)
            for number, phase in enumerate(parameters.phases)
        ],
        "speeds": calculate_training_speeds(predict_races(fitness), parameters.race_distance_m),
        "sessions": [
            _build_session_fields(row) for row in sorted(plan.sessions, key=attrgetter("date"))
        ],
    }


async def build_plan_response(
    db_session: AsyncSession, plan: Plan, user: User, now: datetime
) -> schemas.PlanResponse:
    # New sessions get their ids here.
    await db_session.flush()
    return schemas.PlanResponse(
        **await _build_plan_fields(db_session, plan, now),
        id=plan.id,
        state=plan.state,
        adaptive=is_adaptive(plan, user, now),
        adjustments=sorted(plan.adjustments, key=attrgetter("week_number")),
        weight_entries=await list_weight_entries(db_session, plan),
    )


def _build_warning(parameters: PlanParameters) -> schemas.PeakRunWarning | None:
    if feasibility.is_feasible(parameters):
        return None
    return schemas.PeakRunWarning(
        recommended_run_m=feasibility.get_recommended_peak_run_m(parameters),
        alternatives=[
            schemas.PlanAlternative(
                days_per_week=len(variant.weekdays), target_date=variant.target_date
            )
            for variant in feasibility.list_feasible_variants(parameters)
        ],
    )


async def build_plan_preview(
    db_session: AsyncSession, plan: Plan, now: datetime
) -> schemas.PlanPreview:
    return schemas.PlanPreview(
        **await _build_plan_fields(db_session, plan, now), warning=_build_warning(plan.parameters)
    )


@cache
def build_catalog() -> list[schemas.CatalogPlan]:
    catalog = []
    for catalog_id, entry in CATALOG.items():
        # From week 1 on, the volumes do not depend on the start date.
        parameters = entry.build_parameters(date(2024, 1, 1), entry.weekdays, entry.weekdays[-1])
        weeks = generate_weeks(parameters)[1:]
        catalog.append(
            schemas.CatalogPlan(
                id=catalog_id,
                goal_type="distance" if entry.race_distance_m else "weight",
                weekly_distance_m=entry.weekly_distance_m,
                weekdays=entry.weekdays,
                long_run_weekday=parameters.long_run_weekday,
                week_volumes_m=[sum_volume_m(week.values()) for week in weeks],
            )
        )
    return catalog
