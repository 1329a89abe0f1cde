"""Fits a running plan to the user's life. Each change returns the whole plan."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.kit.errors import ConflictError
from waypace.plans import breaks, editing, request_schemas, rescheduling
from waypace.plans.adjustments import reevaluate_week
from waypace.plans.dependencies import OwnPlan, RequestTime
from waypace.plans.generator.events import Break, TuneUp
from waypace.plans.linking import link_stored_workouts
from waypace.plans.local_time import get_local_date
from waypace.plans.models import PlanSession
from waypace.plans.responses import build_plan_response
from waypace.plans.schedule import update_statuses
from waypace.plans.schemas import PlanResponse
from waypace.users.storage_quota import reserve_storage

router = APIRouter(prefix="/{plan_id}")


@dataclass
class PlanChange:
    """What a change to the caller's active plan needs."""

    plan: OwnPlan
    user: CurrentUser
    db_session: DbSession
    now: RequestTime

    @property
    def today(self) -> date:
        return get_local_date(self.user, self.now)

    async def link_revealed_sessions(self, hidden_sessions: list[PlanSession]) -> None:
        """The user may have run on the days that a removed or shortened break no longer covers."""
        sessions = [row for row in self.plan.list_scheduled_sessions() if row in hidden_sessions]
        await link_stored_workouts(self.db_session, self.user.id, sessions)
        if sessions:
            week_number = sessions[0].week_number
            await reevaluate_week(self.db_session, self.plan, self.user, week_number, self.now)

    async def build_response(self) -> PlanResponse:
        session = self.plan.find_session_on(self.today)
        if session is not None and session.status == "planned":
            await link_stored_workouts(self.db_session, self.user.id, [session])
        update_statuses(self.plan, self.today)
        return await build_plan_response(self.db_session, self.plan, self.user, self.now)


async def begin_plan_change(
    plan: OwnPlan, user: CurrentUser, db_session: DbSession, now: RequestTime
) -> PlanChange:
    if plan.state != "active":
        raise ConflictError(f"plan {plan.id} is completed", code="plan_completed")
    return PlanChange(plan, user, db_session, now)


Change = Annotated[PlanChange, Depends(begin_plan_change)]


@router.put("/days")
async def update_plan_days(days: request_schemas.TrainingDays, change: Change) -> PlanResponse:
    rescheduling.change_training_days(change.plan, days, change.today)
    return await change.build_response()


@router.put("/target-date")
async def update_plan_target_date(
    update: request_schemas.TargetDateUpdate, change: Change
) -> PlanResponse:
    rescheduling.move_target_date(change.plan, update.target_date, change.today)
    return await change.build_response()


@router.put("/repeated-week")
async def repeat_plan_week(repeat: request_schemas.WeekRepeat, change: Change) -> PlanResponse:
    """Make next week the same as this one."""
    rescheduling.repeat_week(change.plan, change.today, is_end_postponed=repeat.is_end_postponed)
    return await change.build_response()


@router.post("/breaks")
async def add_plan_break(body: request_schemas.BreakCreate, change: Change) -> PlanResponse:
    """Replaces a break that has the same first date."""
    hidden_sessions = change.plan.list_hidden_sessions()
    breaks.add_break(change.plan, Break(body.reason, body.first_date, body.last_date), change.today)
    await change.link_revealed_sessions(hidden_sessions)
    return await change.build_response()


@router.delete("/breaks/{first_date}")
async def remove_plan_break(first_date: date, change: Change) -> PlanResponse:
    hidden_sessions = change.plan.list_hidden_sessions()
    breaks.remove_break(change.plan, first_date, change.today)
    await change.link_revealed_sessions(hidden_sessions)
    return await change.build_response()


@router.put("/return")
async def answer_return_offer(
    decision: request_schemas.ReturnDecision, change: Change
) -> PlanResponse:
    await breaks.answer_return_offer(
        change.db_session, change.plan, change.today, is_accepted=decision.is_accepted
    )
    return await change.build_response()


@router.put("/tune-ups/{session_date}")
async def put_tune_up(
    session_date: date, update: request_schemas.TuneUpUpdate, change: Change
) -> PlanResponse:
    rescheduling.put_tune_up(change.plan, TuneUp(session_date, update.distance_m), change.today)
    return await change.build_response()


@router.delete("/tune-ups/{session_date}")
async def remove_tune_up(session_date: date, change: Change) -> PlanResponse:
    rescheduling.remove_tune_up(change.plan, session_date, change.today)
    return await change.build_response()


@router.put("/custom-sessions/{session_date}")
async def put_custom_session(
    session_date: date, update: request_schemas.CustomSessionUpdate, change: Change
) -> PlanResponse:
    await reserve_storage(change.db_session, change.user.id, len(update.model_dump_json()) * 2)
    editing.put_custom_session(change.plan, session_date, update, change.today)
    return await change.build_response()


@router.delete("/custom-sessions/{session_date}")
async def remove_custom_session(session_date: date, change: Change) -> PlanResponse:
    editing.remove_custom_session(change.plan, session_date, change.today)
    return await change.build_response()
