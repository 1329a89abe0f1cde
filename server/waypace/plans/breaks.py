"""Time off that the user declares, and the gentler way back after a gap that they did not."""

from dataclasses import replace
from datetime import date, timedelta
from itertools import pairwise

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.kit.errors import InvalidFieldError
from waypace.plans.generator.events import DAY, MIN_GAP_DAY_COUNT, Break
from waypace.plans.models import Plan
from waypace.plans.schedule import regenerate_weeks_from_date
from waypace.workouts.models import Workout

MAX_BREAK_COUNT = 50
# The way back is still offered this long after the first run that ended a gap.
OFFER_GRACE_PERIOD = timedelta(days=3)


def _store_break(plan: Plan, new_break: Break, today: date) -> None:
    plan.events = replace(plan.events, breaks=(*plan.events.breaks, new_break))
    # A size that was chosen before the break must not make the first days after it hard.
    for session in plan.sessions:
        is_first_week = 0 < (session.date - new_break.last_date).days <= MIN_GAP_DAY_COUNT
        if is_first_week and session.focus != "custom" and new_break.reason != "away":
            session.is_resized = False
    regenerate_weeks_from_date(plan, new_break.first_date, today)


def add_break(plan: Plan, new_break: Break, today: date) -> None:
    """Adding the same break again changes nothing."""
    if not plan.start_date <= new_break.first_date <= new_break.last_date:
        raise InvalidFieldError(
            "firstDate",
            f"first_date must be from {plan.start_date} to last_date, got {new_break.first_date}",
            code="break_dates_invalid",
        )
    if new_break.last_date >= plan.target_date:
        raise InvalidFieldError(
            "lastDate",
            f"last_date must be before {plan.target_date}, got {new_break.last_date}",
            code="break_includes_race",
        )
    if len(plan.events.breaks) >= MAX_BREAK_COUNT:
        raise InvalidFieldError(
            "firstDate", f"a plan has at most {MAX_BREAK_COUNT} breaks", code="too_many_breaks"
        )
    remove_break(plan, new_break.first_date, today)
    _store_break(plan, new_break, today)


def remove_break(plan: Plan, first_date: date, today: date) -> None:
    breaks = tuple(row for row in plan.events.breaks if row.first_date != first_date)
    if breaks != plan.events.breaks:
        plan.events = replace(plan.events, breaks=breaks)
        regenerate_weeks_from_date(plan, first_date, today)


async def _list_run_dates(db_session: AsyncSession, plan: Plan, today: date) -> list[date]:
    """In order, from the plan's start. A run-walk that was recorded as a walk counts."""
    rows = await db_session.execute(
        select(Workout.start_at, Workout.utc_offset_min).where(
            Workout.user_id == plan.user_id,
            Workout.activity_type_id.in_(RUN_ACTIVITY_TYPE_IDS),
            Workout.start_at >= plan.start_date - DAY,
        )
    )
    dates = {(start_at + timedelta(minutes=offset_min)).date() for start_at, offset_min in rows}
    dates |= {row.date for row in plan.sessions if row.status == "done" and row.kind != "cross"}
    return sorted(day for day in dates if plan.start_date <= day < today)


def _is_answered(plan: Plan, gap: Break, today: date) -> bool:
    """A gap is offered again once it has lasted another week."""
    answered_dates = [
        row.last_date
        for row in plan.events.merge_breaks()
        if row.first_date <= today
        and (row.day_count >= MIN_GAP_DAY_COUNT or row.last_date >= today)
    ]
    last_date = max([*answered_dates, plan.return_declined_on or date.min])
    return (gap.last_date - last_date).days < MIN_GAP_DAY_COUNT


async def find_open_gap(db_session: AsyncSession, plan: Plan, today: date) -> Break | None:
    """Return a current or just ended gap that the plan does not yet allow for."""
    has_run_left = any(row.date >= today and row.content.volume_m for row in plan.sessions)
    if plan.state != "active" or not has_run_left:
        return None
    dates = [plan.start_date - DAY, *await _list_run_dates(db_session, plan, today), today]
    for earlier, later in reversed(list(pairwise(dates))):
        gap = Break("unplanned", earlier + DAY, later - DAY)
        if gap.day_count >= MIN_GAP_DAY_COUNT and later >= today - OFFER_GRACE_PERIOD:
            has_session = any(earlier < row.date < later for row in plan.sessions)
            return gap if has_session and not _is_answered(plan, gap, today) else None
    return None


async def answer_return_offer(
    db_session: AsyncSession, plan: Plan, today: date, *, is_accepted: bool
) -> None:
    gap = await find_open_gap(db_session, plan, today)
    if gap is not None and is_accepted:
        _store_break(plan, gap, today)
    elif gap is not None:
        plan.return_declined_on = today
