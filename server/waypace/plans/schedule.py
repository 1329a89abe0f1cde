"""Synchronizes a stored plan's sessions with the generator and the calendar."""

from collections import defaultdict
from datetime import date

from waypace.plans.generator.adaptation import WeekResult, decide_volume
from waypace.plans.generator.interruptions import Week, apply_events
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import SessionContent, sum_volume_m
from waypace.plans.generator.weeks import build_week
from waypace.plans.models import Plan, PlanSession
from waypace.plans.totals import calculate_adjustment_totals


def _is_frozen(session: PlanSession, first_date: date) -> bool:
    return session.status == "done" or session.date < first_date


def _apply_edits(generated: Week, sessions: list[PlanSession], first_date: date) -> Week:
    """Return the generated week with each session on its present date and the user's content."""
    unclaimed, week = dict(generated), {}
    # A session that was added on the former date of a moved one must not claim its content.
    for session in sorted(sessions, key=lambda row: row.date == row.generated_date):
        content = unclaimed.pop(session.generated_date, None)
        is_own = session.focus == "custom" or (content is not None and session.is_resized)
        if is_own or _is_frozen(session, first_date):
            week[session.date] = session.content
        elif content is not None:
            week[session.date] = content
    return {day: content for day, content in unclaimed.items() if day >= first_date} | week


def _update_content(session: PlanSession, content: SessionContent) -> None:
    if content == session.content:
        return
    session.content, session.name, session.is_resized = content, None, False
    if content.kind == "race":
        session.status = "planned"


def _regenerate_week(
    plan: Plan,
    parameters: PlanParameters,
    week_number: int,
    sessions: list[PlanSession],
    first_date: date,
) -> None:
    generated = build_week(parameters, week_number, plan.week_volumes_m[week_number])
    week = _apply_edits(generated, sessions, first_date)
    fixed_dates = [
        row.date
        for row in sessions
        if row.date in week and (row.is_resized or _is_frozen(row, first_date))
    ]
    week = apply_events(parameters, week_number, week, fixed_dates)
    for session in sessions:
        content = week.pop(session.date, None)
        if content is None:
            plan.sessions.remove(session)
        elif not _is_frozen(session, first_date):
            _update_content(session, content)
    plan.sessions.extend(
        PlanSession(
            week_number=week_number,
            date=day,
            generated_date=day,
            status="planned",
            is_resized=False,
            content=content,
        )
        for day, content in week.items()
    )


def measure_week(plan: Plan, week_number: int, average_effort: float | None) -> WeekResult:
    sessions = plan.list_week_sessions(week_number)
    return WeekResult(
        session_count=len(sessions),
        done_count=sum(session.status == "done" for session in sessions),
        average_effort=average_effort,
        volume_m=sum_volume_m(session.content for session in sessions),
    )


def decide_week_volume(plan: Plan, parameters: PlanParameters, week_number: int) -> int:
    """Also updates the week's adjustment, which only an evaluated week of an adaptive plan has."""
    volumes_m = plan.week_volumes_m[:week_number]
    adjustment = plan.find_adjustment(week_number)
    if adjustment is None:
        return decide_volume(parameters, volumes_m).volume_m
    result = measure_week(plan, week_number - 1, adjustment.average_effort)
    volume_m, adjustment.reason = decide_volume(parameters, volumes_m, result)
    adjustment.session_count, adjustment.done_count = result.session_count, result.done_count
    return volume_m


def regenerate_weeks(plan: Plan, first_week_number: int, first_date: date = date.min) -> None:
    """Generate the weeks from `first_week_number` on again.

    Sessions keep their id, date, status and chosen content. Those that are done or before
    `first_date` do not change.
    """
    parameters = plan.parameters
    sessions_by_week = defaultdict(list)
    for session in plan.sessions:
        sessions_by_week[session.week_number].append(session)
    for number in range(max(first_week_number, 0), parameters.week_count + 1):
        if number > 0:
            volume_m = decide_week_volume(plan, parameters, number)
            plan.week_volumes_m = [*plan.week_volumes_m[:number], volume_m]
        _regenerate_week(plan, parameters, number, sessions_by_week[number], first_date)


def regenerate_weeks_from_date(plan: Plan, changed_date: date, today: date) -> None:
    """Call after a change to the plan's events that takes effect on `changed_date`."""
    regenerate_weeks(plan, plan.parameters.get_week_number(changed_date), today)


def update_statuses(plan: Plan, today: date) -> None:
    """Call last after any change: marks missed sessions, completes the plan and updates totals."""
    for session in plan.sessions:
        if session.status == "planned" and session.date < today:
            session.status = "missed"
    race = plan.find_session_on(plan.target_date)
    is_race_done = race is not None and race.kind == "race" and race.status == "done"
    plan.state = "completed" if is_race_done or today > plan.target_date else "active"
    for adjustment in plan.adjustments:
        for name, total in calculate_adjustment_totals(plan, adjustment.week_number).items():
            setattr(adjustment, name, total)
