from datetime import date
from uuid import UUID

from fastapi import APIRouter, status

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.plans import change_router, editing, service, weights
from waypace.plans.adjustments import reevaluate_week
from waypace.plans.dependencies import OwnPlan, RequestedPlan, RequestTime
from waypace.plans.efforts import update_hard_efforts
from waypace.plans.linking import link_stored_workouts
from waypace.plans.local_time import get_local_date
from waypace.plans.request_schemas import (
    PlanSessionUpdate,
    WeightEntryUpdate,
    WorkoutLinkUpdate,
)
from waypace.plans.responses import build_catalog, build_plan_preview, build_plan_response
from waypace.plans.schemas import CatalogPlan, PlanPreview, PlanResponse
from waypace.users.locking import lock_user
from waypace.users.storage_quota import reserve_storage
from waypace.workouts.queries import get_own_workout

# An upper bound of a stored session with its steps.
SESSION_BYTES = 4096

router = APIRouter(prefix="/plans", tags=["plans"])
router.include_router(change_router.router)


@router.get("/catalog")
async def list_catalog_plans(_: CurrentUser) -> list[CatalogPlan]:
    return build_catalog()


@router.post("/preview")
async def preview_plan(plan: RequestedPlan, db_session: DbSession) -> PlanPreview:
    return await build_plan_preview(db_session, plan)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_plan(
    plan: RequestedPlan, user: CurrentUser, db_session: DbSession, now: RequestTime
) -> PlanResponse:
    await lock_user(db_session, user.id)
    await reserve_storage(db_session, user.id, SESSION_BYTES * len(plan.sessions))
    await service.start_plan(db_session, plan)
    await update_hard_efforts(db_session, plan, user, plan.start_date)
    if plan.goal_type == "weight" and user.weight_kg is not None:
        await weights.store_weight_entry(db_session, plan, user, plan.start_date, user.weight_kg)
    return await build_plan_response(db_session, plan, user, now)


@router.get("/current")
async def get_current_plan(
    user: CurrentUser, db_session: DbSession, now: RequestTime
) -> PlanResponse | None:
    plan = await service.find_current_plan(db_session, user.id)
    return None if plan is None else await build_plan_response(db_session, plan, user, now)


@router.delete("/{plan_id}", status_code=status.HTTP_204_NO_CONTENT)
async def close_plan(plan: OwnPlan) -> None:
    """Abandon an active plan, or dismiss a completed one."""
    service.close_plan(plan)


@router.patch("/{plan_id}/sessions/{session_id}")
async def update_plan_session(
    session_id: UUID,
    update: PlanSessionUpdate,
    plan: OwnPlan,
    user: CurrentUser,
    db_session: DbSession,
    now: RequestTime,
) -> PlanResponse:
    session = editing.get_session(plan, session_id)
    editing.update_session(plan, session, update, get_local_date(user, now))
    if session.status != "skipped":
        await link_stored_workouts(db_session, user.id, [session])
    await reevaluate_week(db_session, plan, user, session.week_number, now)
    return await build_plan_response(db_session, plan, user, now)


@router.put("/{plan_id}/workouts/{workout_id}")
async def update_workout_link(
    workout_id: UUID,
    update: WorkoutLinkUpdate,
    plan: OwnPlan,
    user: CurrentUser,
    db_session: DbSession,
    now: RequestTime,
) -> PlanResponse:
    """Count the workout for the given session, or for none."""
    workout = await get_own_workout(db_session, workout_id=workout_id, user_id=user.id)
    if linked := plan.find_linked_session(workout.id):
        linked.reset_status(get_local_date(user, now))
        await reevaluate_week(db_session, plan, user, linked.week_number, now)
        # `workout_id` is unique, so the old link must be gone before the new one is written.
        await db_session.flush()
    if update.session_id is not None:
        session = editing.get_session(plan, update.session_id)
        session.link_workout(workout.id, is_manual=True)
        await reevaluate_week(db_session, plan, user, session.week_number, now)
    return await build_plan_response(db_session, plan, user, now)


@router.put("/{plan_id}/weights/{entry_date}", status_code=status.HTTP_204_NO_CONTENT)
async def update_weight_entry(
    entry_date: date,
    update: WeightEntryUpdate,
    plan: OwnPlan,
    user: CurrentUser,
    db_session: DbSession,
    now: RequestTime,
) -> None:
    weights.validate_entry_date(plan, entry_date, get_local_date(user, now))
    await weights.store_weight_entry(db_session, plan, user, entry_date, update.weight_kg)
