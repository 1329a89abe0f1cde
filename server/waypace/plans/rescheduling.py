"""The changes that a user can make to a whole plan."""

from dataclasses import replace
from datetime import date, timedelta

from waypace.kit.errors import ConflictError, InvalidFieldError
from waypace.plans.editing import validate_free_date
from waypace.plans.generator.events import DAY, EarlierDays, TuneUp
from waypace.plans.generator.feasibility import MAX_PLAN_LENGTH, MIN_PLAN_LENGTH
from waypace.plans.generator.interruptions import EASY_DAY_COUNT_BEFORE_TUNE_UP
from waypace.plans.models import Plan, PlanSession
from waypace.plans.request_schemas import TrainingDays
from waypace.plans.schedule import regenerate_weeks, regenerate_weeks_from_date

WEEK = timedelta(weeks=1)
# From the last easy day after a tune-up race to the plan's end.
MIN_TUNE_UP_MARGIN = timedelta(days=5)


def _map_weekdays(plan: Plan, days: TrainingDays) -> dict[int, int]:
    """Pair each old training day with the new one that takes over its session."""
    old = [day for day in plan.weekdays if day != plan.long_run_weekday]
    new = [day for day in days.weekdays if day != days.long_run_weekday]
    dropped, added = [day for day in old if day not in new], [day for day in new if day not in old]
    kept = {day: day for day in old if day in new}
    long_run = {plan.long_run_weekday: days.long_run_weekday}
    return kept | dict(zip(dropped, added, strict=False)) | long_run


def _move_sessions_to_new_days(plan: Plan, days: TrainingDays, first_week_number: int) -> None:
    """Skips and sizes go along. Races, done sessions and the user's workouts keep their dates."""
    weekday_map, parameters = _map_weekdays(plan, days), plan.parameters
    movable: list[PlanSession] = []
    pinned_dates = set()
    for session in plan.sessions:
        is_pinned = session.kind == "race" or session.status == "done" or session.focus == "custom"
        if session.week_number >= first_week_number and is_pinned:
            session.generated_date = session.date
            pinned_dates.add(session.date)
        elif session.week_number >= first_week_number:
            movable.append(session)
    for session in movable:
        weekday = weekday_map.get(session.generated_date.weekday())
        day = None if weekday is None else parameters.get_date(session.week_number, weekday)
        if day is None or day in pinned_dates:
            plan.sessions.remove(session)
        else:
            session.date = session.generated_date = day


def change_training_days(plan: Plan, days: TrainingDays, today: date) -> None:
    """The days apply from next week."""
    present = EarlierDays(
        max(plan.parameters.get_week_number(today), 0), tuple(plan.weekdays), plan.long_run_weekday
    )
    if (days.weekdays, days.long_run_weekday) == (present.weekdays, present.long_run_weekday):
        return
    next_number = present.last_week_number + 1
    if next_number > plan.parameters.final_week_number:
        raise ConflictError(f"plan {plan.id} has no later training week", code="plan_in_final_week")
    _move_sessions_to_new_days(plan, days, next_number)
    earlier_days = plan.events.earlier_days
    if not earlier_days or earlier_days[-1].last_week_number < present.last_week_number:
        plan.events = replace(plan.events, earlier_days=(*earlier_days, present))
    plan.weekdays, plan.long_run_weekday = list(days.weekdays), days.long_run_weekday
    regenerate_weeks(plan, next_number)


def _is_clear_of_target_date(tune_up: TuneUp, target_date: date) -> bool:
    return tune_up.date + tune_up.easy_day_count * DAY + MIN_TUNE_UP_MARGIN <= target_date


def move_target_date(plan: Plan, target_date: date, today: date) -> None:
    """A tune-up race that would be too close to the new date is removed."""
    if target_date == plan.target_date:
        return
    # An earlier end would make a weight target steeper than setup allowed.
    first_date = max(today + WEEK, plan.start_date + MIN_PLAN_LENGTH)
    if plan.goal_type == "weight":
        first_date = plan.target_date
    last_date = plan.start_date + MAX_PLAN_LENGTH
    if not first_date <= target_date <= last_date:
        raise InvalidFieldError(
            "targetDate",
            f"target_date must be from {first_date} to {last_date}, got {target_date}",
            code="moved_date_out_of_range",
        )
    if plan.events.is_break_day(target_date):
        raise InvalidFieldError(
            "targetDate", f"target_date {target_date} is in a break", code="break_includes_race"
        )
    plan.target_date = target_date
    tune_ups = (row for row in plan.events.tune_ups if _is_clear_of_target_date(row, target_date))
    plan.events = replace(plan.events, tune_ups=tuple(tune_ups))
    # Edits to what is now race week were made for other sessions.
    first_date = max(plan.parameters.get_date(plan.parameters.final_week_number), today + DAY)
    plan.sessions = [session for session in plan.sessions if session.date < first_date]
    regenerate_weeks_from_date(plan, today, today)


def can_repeat_week(plan: Plan, today: date, *, is_end_postponed: bool) -> bool:
    """A repeat must not take a week from the taper."""
    parameters = plan.parameters
    next_number = parameters.get_week_number(today) + 1
    if is_end_postponed:
        parameters = replace(parameters, target_date=plan.target_date + WEEK)
    return (
        1 < next_number <= parameters.last_peak_week_number
        and not parameters.is_repeated_week(next_number)
        and parameters.target_date <= plan.start_date + MAX_PLAN_LENGTH
    )


def repeat_week(plan: Plan, today: date, *, is_end_postponed: bool) -> None:
    """Next week repeats this one. Asking again in the same week changes nothing."""
    next_number = plan.parameters.get_week_number(today) + 1
    if plan.parameters.is_repeated_week(next_number):
        return
    if not can_repeat_week(plan, today, is_end_postponed=is_end_postponed):
        raise ConflictError(f"week {next_number} cannot be a repeat", code="week_not_repeatable")
    numbers = (*plan.events.repeated_week_numbers, next_number)
    plan.events = replace(plan.events, repeated_week_numbers=numbers)
    if is_end_postponed:
        move_target_date(plan, plan.target_date + WEEK, today)
    else:
        regenerate_weeks(plan, next_number)


def _replace_tune_up(plan: Plan, day: date, added: list[TuneUp], today: date) -> None:
    others = [row for row in plan.events.tune_ups if row.date != day]
    plan.events = replace(plan.events, tune_ups=(*others, *added))
    regenerate_weeks_from_date(plan, day - EASY_DAY_COUNT_BEFORE_TUNE_UP * DAY, today)


def _has_tune_up(plan: Plan, day: date) -> bool:
    return any(row.date == day for row in plan.events.tune_ups)


def put_tune_up(plan: Plan, tune_up: TuneUp, today: date) -> None:
    if not _has_tune_up(plan, tune_up.date):
        validate_free_date(plan, tune_up.date, today)
    if not _is_clear_of_target_date(tune_up, plan.target_date):
        raise InvalidFieldError(
            "date",
            f"date {tune_up.date} leaves no time to recover before {plan.target_date}",
            code="tune_up_too_late",
        )
    _replace_tune_up(plan, tune_up.date, [tune_up], today)


def remove_tune_up(plan: Plan, day: date, today: date) -> None:
    if _has_tune_up(plan, day):
        _replace_tune_up(plan, day, [], today)
