"""Evaluates finished weeks of adaptive plans and stores the resulting adjustments."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.notifications.service import NotificationEvent, add_notification, remove_notification
from waypace.plans.generator.adaptation import WeekResult, adapt_volume
from waypace.plans.generator.sessions import convert_volume_to_duration_s, sum_volume_m
from waypace.plans.generator.volume import is_run_walk_volume
from waypace.plans.local_time import get_local_date, get_next_midnight
from waypace.plans.models import Plan, PlanAdjustment
from waypace.plans.schedule import (
    calculate_week_baseline,
    has_current_training_days,
    set_week_volume,
    update_statuses,
)
from waypace.plans.schemas import PlanAdjustmentResponse
from waypace.plans.service import is_adaptive
from waypace.users.models import User
from waypace.workouts.models import Workout

# A change to an older week no longer rewrites the weeks that followed it.
MAX_REEVALUATION_AGE_WEEKS = 3


async def _measure_week(db_session: AsyncSession, plan: Plan, week_number: int) -> WeekResult:
    sessions = plan.list_week_sessions(week_number)
    workout_ids = [session.workout_id for session in sessions if session.workout_id]
    average_effort = await db_session.scalar(
        select(func.avg(Workout.effort)).where(Workout.id.in_(workout_ids))
    )
    return WeekResult(
        session_count=len(sessions),
        done_count=len(workout_ids),
        average_effort=None if average_effort is None else float(average_effort),
    )


async def _store_adjustment(
    db_session: AsyncSession, plan: Plan, adjustment: PlanAdjustmentResponse
) -> None:
    """Insert the week's adjustment, or update it after a new evaluation."""
    row = plan.find_adjustment(adjustment.week_number)
    has_changed = row is None or row.volume_m != adjustment.volume_m
    if row is None:
        row = PlanAdjustment()
        plan.adjustments.append(row)
    for field_name, value in adjustment:
        setattr(row, field_name, value)
    if has_changed:
        await _notify_plan_adjustment(db_session, plan, adjustment.week_number)


async def _adapt_week(db_session: AsyncSession, plan: Plan, week_number: int) -> None:
    """Size the week from the one before it. Repeating this gives the same result."""
    result = await _measure_week(db_session, plan, week_number - 1)
    baseline_m = calculate_week_baseline(plan, week_number - 1)
    volume_m, reason = adapt_volume(plan.parameters, week_number, baseline_m, result)
    if volume_m != plan.week_volumes_m[week_number]:
        set_week_volume(plan, week_number, volume_m)
    planned_m = sum_volume_m(session.content for session in plan.list_week_sessions(week_number))
    is_timed = is_run_walk_volume(plan.parameters, volume_m)
    # The final week holds only a part of the volume that it is generated from.
    reported_m = planned_m if reason == "final_week" else volume_m
    adjustment = PlanAdjustmentResponse(
        week_number=week_number,
        reason=reason,
        session_count=result.session_count,
        done_count=result.done_count,
        average_effort=result.average_effort,
        baseline_volume_m=baseline_m,
        volume_m=reported_m,
        duration_s=convert_volume_to_duration_s(reported_m) if is_timed else None,
    )
    await _store_adjustment(db_session, plan, adjustment)


async def advance_plan(db_session: AsyncSession, plan: Plan, user: User, now: datetime) -> None:
    """Bring the plan up to the user's current day."""
    today = get_local_date(user, now)
    week_number = min(plan.parameters.get_week_number(today), plan.parameters.final_week_number)
    if is_adaptive(plan, user, now):
        # The lead-in is not a whole week, so week 2 is the first that adapts.
        for started_number in range(max(plan.current_week_number + 1, 2), week_number + 1):
            await _adapt_week(db_session, plan, started_number)
    plan.current_week_number = max(plan.current_week_number, week_number)
    plan.next_update_at = get_next_midnight(user, now)
    update_statuses(plan, today)


async def reevaluate_week(
    db_session: AsyncSession, plan: Plan, user: User, week_number: int, now: datetime
) -> None:
    """Call after a workout of `week_number` was linked, rated or released."""
    is_recent = plan.current_week_number - week_number <= MAX_REEVALUATION_AGE_WEEKS
    if is_recent and is_adaptive(plan, user, now):
        for later_number in range(week_number + 1, plan.current_week_number + 1):
            if plan.find_adjustment(later_number) and has_current_training_days(plan, later_number):
                await _adapt_week(db_session, plan, later_number)
    update_statuses(plan, get_local_date(user, now))


async def _notify_plan_adjustment(db_session: AsyncSession, plan: Plan, week_number: int) -> None:
    """Replaces the week's earlier notification, so that a revised adjustment is unread again."""
    event = NotificationEvent(plan.user_id, "plan", plan_id=plan.id, week_number=week_number)
    await remove_notification(db_session, event)
    await add_notification(db_session, event)
