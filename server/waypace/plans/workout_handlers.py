from datetime import UTC, date, datetime

from sqlalchemy import ColumnElement, true
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.plans.adjustments import reevaluate_week
from waypace.plans.efforts import HARD_EFFORT_WINDOW, update_hard_efforts
from waypace.plans.linking import MATCHED_FIELDS, is_match, link_stored_workouts
from waypace.plans.local_time import get_local_date
from waypace.plans.models import Plan, PlanSession
from waypace.plans.service import find_current_plan
from waypace.users.models import User
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout

EFFORT_FIELDS = ("effort", "hr_histogram", "race")


def _build_affected_condition(workout: Workout, today: date) -> ColumnElement[bool]:
    """A recent workout can ease the next days; an older one matters only to its own session."""
    if workout.local_date >= today - HARD_EFFORT_WINDOW:
        return true()
    return Plan.sessions.any(
        (PlanSession.workout_id == workout.id) | (PlanSession.date == workout.local_date)
    )


async def _release_session(
    db_session: AsyncSession, session: PlanSession, workout: Workout, today: date
) -> None:
    """Another workout of the session's day takes the place of `workout`."""
    session.reset_status(today)
    # `workout_id` is unique, so the old link must be gone before a new one is written.
    await db_session.flush()
    await link_stored_workouts(db_session, workout.user_id, [session], excluded_id=workout.id)


async def link_workout_to_session(db_session: AsyncSession, event: WorkoutSaved) -> None:
    """Costs one query unless the workout affects the user's plan."""
    if not event.has_changed(*EFFORT_FIELDS, *MATCHED_FIELDS):
        return
    user, workout, now = event.user, event.workout, datetime.now(UTC)
    today = get_local_date(user, now)
    plan = await find_current_plan(db_session, user.id, _build_affected_condition(workout, today))
    if plan is None:
        return
    linked = plan.find_linked_session(workout.id)
    if event.has_changed(*MATCHED_FIELDS) and not (linked and linked.is_linked_manually):
        if linked is not None and not is_match(linked, workout):
            await _release_session(db_session, linked, workout, today)
        candidate = plan.find_session_on(workout.local_date)
        if candidate is not None and candidate.workout_id is None and is_match(candidate, workout):
            candidate.link_workout(workout.id)
    await update_hard_efforts(db_session, plan, user, today)
    week_number = plan.parameters.get_week_number(workout.local_date)
    if linked is not None:
        week_number = min(week_number, linked.week_number)
    await reevaluate_week(db_session, plan, user, week_number, now)


async def release_workout_session(db_session: AsyncSession, user: User, workout: Workout) -> None:
    """Call before `workout` is deleted."""
    now = datetime.now(UTC)
    today = get_local_date(user, now)
    plan = await find_current_plan(db_session, user.id, _build_affected_condition(workout, today))
    if plan is None:
        return
    week_number = plan.current_week_number
    if session := plan.find_linked_session(workout.id):
        week_number = session.week_number
        await _release_session(db_session, session, workout, today)
    await update_hard_efforts(db_session, plan, user, today, excluded_id=workout.id)
    await reevaluate_week(db_session, plan, user, week_number, now)
    await db_session.flush()
