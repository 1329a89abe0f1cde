"""The changes that a user can make to one session."""

from datetime import date
from uuid import UUID

from waypace.kit.errors import ConflictError, InvalidFieldError, NotFoundError
from waypace.plans.generator import sessions
from waypace.plans.generator.interruptions import is_interrupted_week
from waypace.plans.generator.repeats import MIN_REPEAT_SESSION_M
from waypace.plans.generator.resizing import resize_session_content
from waypace.plans.generator.run_walk import MIN_RUN_WALK_S
from waypace.plans.models import Plan, PlanSession
from waypace.plans.request_schemas import CustomSessionUpdate, PlanSessionUpdate
from waypace.plans.schedule import regenerate_weeks_from_date
from waypace.plans.schemas import SessionSizeRange

SIZE_RANGES: dict[sessions.SessionKind, SessionSizeRange] = {
    "easy": SessionSizeRange(minimum=sessions.MIN_RUN_M, maximum=25_000),
    "long": SessionSizeRange(minimum=sessions.MIN_RUN_M, maximum=35_000),
    "interval": SessionSizeRange(minimum=MIN_REPEAT_SESSION_M, maximum=20_000),
    "run_walk": SessionSizeRange(minimum=MIN_RUN_WALK_S, maximum=60 * 60),
    "cross": SessionSizeRange(minimum=10 * 60, maximum=120 * 60),
}
MAX_CUSTOM_SESSION_M = 60_000


def get_session(plan: Plan, session_id: UUID) -> PlanSession:
    for session in plan.list_scheduled_sessions():
        if session.id == session_id:
            return session
    raise NotFoundError(f"session {session_id} is not in plan {plan.id}")


def find_size_range(session: PlanSession) -> SessionSizeRange | None:
    limits = None if session.focus == "custom" else SIZE_RANGES.get(session.kind)
    distance_m = session.content.target_distance_m or 0
    if limits and distance_m > limits.maximum:
        return SessionSizeRange(minimum=limits.minimum, maximum=distance_m)
    return limits


def _is_editable(session: PlanSession) -> bool:
    return session.status != "done" and session.kind != "race"


def validate_free_date(plan: Plan, day: date, today: date) -> PlanSession | None:
    """Raise unless a session may be put on `day`. Return the one that is there."""
    other = plan.find_session_on(day)
    is_in_plan = max(today, plan.start_date) <= day <= plan.target_date
    if not is_in_plan or plan.events.is_break_day(day) or (other and not _is_editable(other)):
        raise ConflictError(
            f"date must be an available day of plan {plan.id}, got {day}",
            code="session_date_unavailable",
        )
    return other


def _validate_hard_session_spacing(plan: Plan, changed_sessions: list[PlanSession]) -> None:
    others = [row for row in plan.list_scheduled_sessions() if row.status in ("planned", "done")]
    for changed in changed_sessions:
        for other in others:
            kinds = {changed.kind, other.kind}
            is_hard_pair = "interval" in kinds and kinds <= {"interval", "long", "race"}
            if is_hard_pair and abs(changed.date - other.date).days == 1:
                raise ConflictError(
                    f"the hard sessions on {changed.date} and {other.date} would be adjacent",
                    code="hard_sessions_adjacent",
                )


def _move_session(plan: Plan, session: PlanSession, new_date: date, today: date) -> None:
    """A session stays in its week, so that a move changes no week's volume."""
    other = validate_free_date(plan, new_date, today)
    is_same_week = plan.parameters.get_week_number(new_date) == session.week_number
    if not is_same_week or (other is not None and session.date < today):
        raise ConflictError(
            f"date must be an available day in week {session.week_number}, got {new_date}",
            code="session_date_unavailable",
        )
    if other is not None:
        other.date = session.date
    session.date = new_date
    session.reset_status(today)
    # The days that are eased are dates, whichever session is on them.
    if is_interrupted_week(plan.parameters, session.week_number):
        regenerate_weeks_from_date(plan, new_date, today)
    _validate_hard_session_spacing(plan, [session, other] if other else [session])


def _resize_session(session: PlanSession, size: int) -> None:
    limits = find_size_range(session)
    if limits is None:
        raise ConflictError(f"session {session.id} has no size range", code="session_not_editable")
    if not limits.minimum <= size <= limits.maximum:
        raise InvalidFieldError(
            "size",
            f"size must be between {limits.minimum} and {limits.maximum}, got {size}",
            code="out_of_range",
        )
    session.content = resize_session_content(session.content, size)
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


def put_custom_session(plan: Plan, day: date, update: CustomSessionUpdate, today: date) -> None:
    """The user's workout replaces the session on `day`, or fills a rest day."""
    content = sessions.build_custom_session(update.steps)
    if content.volume_m > MAX_CUSTOM_SESSION_M:
        raise InvalidFieldError(
            "steps",
            f"steps must total at most {MAX_CUSTOM_SESSION_M} m, got {content.volume_m}",
            code="custom_session_too_long",
        )
    session = validate_free_date(plan, day, today)
    if session is None:
        week_number = plan.parameters.get_week_number(day)
        session = PlanSession(week_number=week_number, date=day, generated_date=day)
        plan.sessions.append(session)
    session.content, session.name, session.is_resized = content, update.name, True
    session.reset_status(today)
    _validate_hard_session_spacing(plan, [session])


def remove_custom_session(plan: Plan, day: date, today: date) -> None:
    """The session that it replaced returns."""
    session = validate_free_date(plan, day, today)
    if session is not None and session.focus == "custom":
        session.focus, session.name, session.is_resized = None, None, False
        regenerate_weeks_from_date(plan, day, today)
