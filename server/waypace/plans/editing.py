"""The changes that a user can make to a plan."""

from datetime import date
from uuid import UUID

from waypace.kit.errors import ConflictError, InvalidFieldError, NotFoundError
from waypace.plans.generator import sessions
from waypace.plans.generator.volume import calculate_next_volume, generate_volumes
from waypace.plans.models import Plan, PlanSession
from waypace.plans.request_schemas import PlanSessionUpdate, TrainingDays
from waypace.plans.schedule import calculate_week_baseline, set_week_volume
from waypace.plans.schemas import SessionSizeRange

SIZE_RANGES: dict[sessions.SessionKind, SessionSizeRange] = {
    "easy": SessionSizeRange(minimum=sessions.MIN_RUN_M, maximum=25_000),
    "long": SessionSizeRange(minimum=sessions.MIN_RUN_M, maximum=35_000),
    "interval": SessionSizeRange(minimum=sessions.MIN_INTERVAL_SESSION_M, maximum=20_000),
    "run_walk": SessionSizeRange(minimum=sessions.MIN_RUN_WALK_S, maximum=60 * 60),
    "cross": SessionSizeRange(minimum=10 * 60, maximum=120 * 60),
}


def get_session(plan: Plan, session_id: UUID) -> PlanSession:
    for session in plan.sessions:
        if session.id == session_id:
            return session
    raise NotFoundError(f"session {session_id} is not in plan {plan.id}")


def _is_editable(session: PlanSession) -> bool:
    return session.status != "done" and session.kind != "race"


def _has_adjacent_hard_sessions(plan: Plan, moved_sessions: list[PlanSession]) -> bool:
    return any(
        {moved.kind, other.kind} == {"interval", "long"} and abs(moved.date - other.date).days == 1
        for moved in moved_sessions
        for other in plan.sessions
    )


def _move_session(plan: Plan, session: PlanSession, new_date: date, today: date) -> None:
    """A session stays in its week, so that a move changes no week's volume."""
    is_same_week = plan.parameters.get_week_number(new_date) == session.week_number
    other = plan.find_session_on(new_date)
    is_available = other is None or (_is_editable(other) and session.date >= today)
    if not (is_same_week and is_available and today <= new_date <= plan.target_date):
        raise ConflictError(
            f"date must be an available day in week {session.week_number}, got {new_date}",
            code="session_date_unavailable",
        )
    if other is not None:
        other.date = session.date
    session.date = new_date
    session.reset_status(today)
    if _has_adjacent_hard_sessions(plan, [session, other] if other else [session]):
        raise ConflictError(
            f"date {new_date} puts an interval session next to a long run",
            code="hard_sessions_adjacent",
        )


def _resize_session(session: PlanSession, size: int) -> None:
    limits = SIZE_RANGES[session.kind]
    if not limits.minimum <= size <= limits.maximum:
        raise InvalidFieldError(
            "size",
            f"size must be between {limits.minimum} and {limits.maximum}, got {size}",
            code="out_of_range",
        )
    session.content = sessions.resize_session_content(session.content, size)
    session.is_resized = True


def update_session(
    plan: Plan, session: PlanSession, update: PlanSessionUpdate, today: date
) -> None:
    if not _is_editable(session):
        raise ConflictError(f"session {session.id} is done or a race", code="session_not_editable")
    if update.date is not None:
        _move_session(plan, session, update.date, today)
    if update.size is not None:
        _resize_session(session, update.size)
    if update.is_skipped:
        session.status = "skipped"
    elif update.is_skipped is not None:
        session.reset_status(today)


def change_training_days(plan: Plan, days: TrainingDays, today: date) -> None:
    """Replace every week after the current one."""
    next_number = max(plan.parameters.get_week_number(today), 0) + 1
    if next_number > plan.parameters.final_week_number:
        raise ConflictError(f"plan {plan.id} has no later training week", code="plan_in_final_week")
    plan.weekdays = list(days.weekdays)
    plan.long_run_weekday = days.long_run_weekday
    plan.sessions = [
        session
        for session in plan.sessions
        if session.week_number < next_number or session.status == "done"
    ]
    if next_number == 1:
        volume_m = generate_volumes(plan.parameters)[1]
    else:
        baseline_m = calculate_week_baseline(plan, next_number - 1)
        volume_m = calculate_next_volume(plan.parameters, next_number, baseline_m)
    set_week_volume(plan, next_number, volume_m)
