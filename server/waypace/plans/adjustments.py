"""Evaluates finished weeks of adaptive plans and stores the resulting adjustments."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.notifications.service import NotificationEvent, add_notification, remove_notification
from waypace.plans.efforts import calculate_average_effort
from waypace.plans.local_time import get_local_date, get_next_midnight
from waypace.plans.models import Plan, PlanAdjustment
from waypace.plans.schedule import decide_week_volume, regenerate_weeks, update_statuses
from waypace.plans.service import is_adaptive
from waypace.plans.totals import calculate_adjustment_totals
from waypace.users.models import User

# A change to an older week no longer rewrites the weeks that followed it.
MAX_REEVALUATION_AGE_WEEKS = 3


async def _adapt_week(db_session: AsyncSession, plan: Plan, user: User, week_number: int) -> None:
    """Size the week from the one before it. Repeating this gives the same result."""
    average_effort = await calculate_average_effort(db_session, plan, user, week_number - 1)
    adjustment = plan.find_adjustment(week_number)
    is_new = adjustment is None
    if adjustment is None:
        totals = calculate_adjustment_totals(plan, week_number)
        adjustment = PlanAdjustment(week_number=week_number, **totals)
        plan.adjustments.append(adjustment)
    adjustment.average_effort = average_effort
    volume_m = decide_week_volume(plan, plan.parameters, week_number)
    has_changed = volume_m != plan.week_volumes_m[week_number]
    if has_changed:
        regenerate_weeks(plan, week_number)
    if is_new or has_changed:
        await _notify_plan_adjustment(db_session, plan, week_number)


async def advance_plan(db_session: AsyncSession, plan: Plan, user: User, now: datetime) -> None:
    """Bring the plan up to the user's current day."""
    today = get_local_date(user, now)
    week_number = min(plan.parameters.get_week_number(today), plan.parameters.final_week_number)
    if is_adaptive(plan, user, now):
        # The lead-in is not a whole week, so week 2 is the first that adapts.
        for started_number in range(max(plan.current_week_number + 1, 2), week_number + 1):
            await _adapt_week(db_session, plan, user, started_number)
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
            if plan.find_adjustment(later_number):
                await _adapt_week(db_session, plan, user, later_number)
    update_statuses(plan, get_local_date(user, now))


async def _notify_plan_adjustment(db_session: AsyncSession, plan: Plan, week_number: int) -> None:
    """Replaces the week's earlier notification, so that a revised adjustment is unread again."""
    event = NotificationEvent(plan.user_id, "plan", plan_id=plan.id, week_number=week_number)
    await remove_notification(db_session, event)
    await add_notification(db_session, event)
