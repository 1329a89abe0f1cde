"""Synchronizes a stored plan's sessions with the generator and the calendar."""

from collections import defaultdict
from datetime import date

from waypace.plans.generator.adaptation import calculate_baseline
from waypace.plans.generator.volume import project_volumes
from waypace.plans.generator.weeks import build_week
from waypace.plans.models import Plan, PlanSession


def regenerate_sessions(plan: Plan, *, first_week_number: int) -> None:
    """Existing sessions keep their id, date and status, and a size that the user chose."""
    parameters = plan.parameters
    sessions_by_week = defaultdict(list)
    for session in plan.sessions:
        sessions_by_week[session.week_number].append(session)
    for week_number in range(first_week_number, parameters.week_count + 1):
        contents = build_week(parameters, week_number, plan.week_volumes_m[week_number])
        occupied_dates = set()
        for session in sessions_by_week[week_number]:
            content = contents.pop(session.generated_date, None)
            if content is None and session.status != "done":
                plan.sessions.remove(session)
                continue
            occupied_dates.add(session.date)
            if content is not None and not session.is_resized:
                session.content = content
        plan.sessions.extend(
            PlanSession(
                week_number=week_number,
                date=session_date,
                generated_date=session_date,
                status="planned",
                content=content,
            )
            for session_date, content in contents.items()
            if session_date not in occupied_dates
        )


def has_current_training_days(plan: Plan, week_number: int) -> bool:
    """False for a week that was generated before the user changed their training days."""
    contents = build_week(plan.parameters, week_number, plan.week_volumes_m[week_number])
    sessions = plan.list_week_sessions(week_number)
    return {session.generated_date for session in sessions} == contents.keys() and all(
        session.is_resized or session.content == contents[session.generated_date]
        for session in sessions
    )


def set_week_volume(plan: Plan, week_number: int, volume_m: int) -> None:
    """Regenerate the week from `volume_m`, and every later week from that one."""
    projected_volumes_m = project_volumes(plan.parameters, week_number, volume_m)
    plan.week_volumes_m = plan.week_volumes_m[:week_number] + projected_volumes_m
    regenerate_sessions(plan, first_week_number=week_number)


def calculate_week_baseline(plan: Plan, week_number: int) -> int:
    contents = [session.content for session in plan.list_week_sessions(week_number)]
    return calculate_baseline(plan.parameters, plan.week_volumes_m[week_number], contents)


def update_statuses(plan: Plan, today: date) -> None:
    """Mark past sessions as missed, and complete the plan after its race or its target date."""
    for session in plan.sessions:
        if session.status == "planned" and session.date < today:
            session.status = "missed"
    is_race_done = any(row.kind == "race" and row.status == "done" for row in plan.sessions)
    plan.state = "completed" if is_race_done or today > plan.target_date else "active"
