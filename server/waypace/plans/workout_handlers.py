from datetime import UTC, datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.plans.adjustments import reevaluate_week
from waypace.plans.linking import MATCHED_FIELDS, is_match
from waypace.plans.local_time import get_local_date
from waypace.plans.models import Plan, PlanSession
from waypace.plans.service import find_current_plan
from waypace.users.models import User
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout


async def _has_affected_session(db_session: AsyncSession, workout: Workout) -> bool:
    query = select(
        exists().where(
            Plan.user_id == workout.user_id,
            Plan.is_current,
            PlanSession.plan_id == Plan.id,
            (PlanSession.workout_id == workout.id) | (PlanSession.date == workout.local_date),
        )
    )
    return bool(await db_session.scalar(query))


async def link_workout_to_session(db_session: AsyncSession, event: WorkoutSaved) -> None:
    """Costs one query unless the workout is linked or has a session on its date."""
    if not event.has_changed("effort", *MATCHED_FIELDS):
        return
    user, workout = event.user, event.workout
    is_affected = await _has_affected_session(db_session, workout)
    plan = await find_current_plan(db_session, user.id) if is_affected else None
    if plan is None:
        return
    now = datetime.now(UTC)
    linked = plan.find_linked_session(workout.id)
    candidate = plan.find_session_on(workout.local_date)
    if event.has_changed(*MATCHED_FIELDS) and not (linked and linked.is_linked_manually):
        if linked is not None:
            linked.reset_status(get_local_date(user, now))
            # `workout_id` is unique, so the old link must be gone before the new one is written.
            await db_session.flush()
        if candidate is not None and candidate.workout_id is None and is_match(candidate, workout):
            candidate.link_workout(workout.id)
    week_number = min(session.week_number for session in (linked, candidate) if session)
    await reevaluate_week(db_session, plan, user, week_number, now)


async def release_workout_session(db_session: AsyncSession, user: User, workout: Workout) -> None:
    is_linked = Plan.sessions.any(PlanSession.workout_id == workout.id)
    plan = await find_current_plan(db_session, user.id, is_linked)
    if plan is not None and (session := plan.find_linked_session(workout.id)):
        now = datetime.now(UTC)
        session.reset_status(get_local_date(user, now))
        await reevaluate_week(db_session, plan, user, session.week_number, now)
        await db_session.flush()
