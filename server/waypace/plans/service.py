"""Loads, starts and closes plans. Writers hold `lock_user`, as workout sync does."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from waypace.kit.errors import ConflictError
from waypace.plans.linking import link_stored_workouts
from waypace.plans.models import Plan
from waypace.users.models import User


def is_adaptive(plan: Plan, user: User, now: datetime) -> bool:
    return plan.catalog_id is None and user.has_premium(now)


async def find_current_plan(
    db_session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> Plan | None:
    plans = await db_session.scalars(
        select(Plan)
        .where(Plan.user_id == user_id, Plan.is_current, *conditions)
        .options(selectinload(Plan.sessions), selectinload(Plan.adjustments))
    )
    return plans.one_or_none()


async def start_plan(db_session: AsyncSession, plan: Plan) -> None:
    previous_plan = await find_current_plan(db_session, plan.user_id)
    if previous_plan is not None:
        if previous_plan.state == "active":
            raise ConflictError(f"plan {previous_plan.id} is active", code="plan_already_active")
        close_plan(previous_plan)
        await db_session.flush()
    db_session.add(plan)
    await link_stored_workouts(db_session, plan.user_id, plan.sessions)


def close_plan(plan: Plan) -> None:
    plan.is_current = False
    if plan.state == "active":
        plan.state = "abandoned"
    # A workout links to one session at most, and today's may count for the next plan.
    for session in plan.sessions:
        session.workout_id = None
