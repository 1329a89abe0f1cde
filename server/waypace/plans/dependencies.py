from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.kit.errors import NotFoundError
from waypace.kit.rate_limit import AppRateLimiter
from waypace.plans.adjustments import advance_plan
from waypace.plans.models import Plan
from waypace.plans.request_schemas import PlanRequest
from waypace.plans.service import find_current_plan
from waypace.plans.setup import build_plan
from waypace.users.locking import lock_user
from waypace.users.premium_gate import require_premium

GENERATION_RATE_LIMIT = "120/hour"


async def get_request_time() -> datetime:
    return datetime.now(UTC)


RequestTime = Annotated[datetime, Depends(get_request_time)]


async def build_requested_plan(
    body: PlanRequest, user: CurrentUser, rate_limiter: AppRateLimiter, now: RequestTime
) -> Plan:
    if body.kind == "personalized":
        require_premium(user)
    await rate_limiter.enforce_limit(GENERATION_RATE_LIMIT, action="generate_plan", subject=user.id)
    return build_plan(user, body, now)


RequestedPlan = Annotated[Plan, Depends(build_requested_plan)]


async def lock_own_plan(
    plan_id: UUID, user: CurrentUser, db_session: DbSession, now: RequestTime
) -> Plan:
    """Return the caller's current plan, advanced to today in case the job has not run yet."""
    await lock_user(db_session, user.id)
    plan = await find_current_plan(db_session, user.id, Plan.id == plan_id)
    if plan is None:
        raise NotFoundError(f"plan {plan_id} is not the current plan")
    await advance_plan(db_session, plan, user, now)
    return plan


OwnPlan = Annotated[Plan, Depends(lock_own_plan)]
