"""Which days and weeks a plan's events affect, and how their sessions are eased."""

from collections.abc import Collection, Iterator
from datetime import date

from waypace.plans.generator import run_walk, sessions
from waypace.plans.generator.events import DAY, MIN_GAP_DAY_COUNT, Break
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import EasingFocus, SessionContent

Week = dict[date, SessionContent]

MAX_LONG_RUN_PERCENT = 35
SHORT_ILLNESS_EASY_DAY_COUNT = 3
EASY_DAY_COUNT_BEFORE_TUNE_UP = 2
MIN_RETURN_DAY_COUNT = 5
# Of the week's average run.
EASED_RUN_FACTOR = 0.55


def list_return_week_numbers(parameters: PlanParameters, gap: Break) -> range:
    """The weeks of equal, easy runs after `gap`: two if few days of the first remain."""
    if gap.day_count < MIN_GAP_DAY_COUNT:
        return range(0)
    last_easy_date = gap.last_date + MIN_RETURN_DAY_COUNT * DAY
    first_number = parameters.get_week_number(gap.return_date)
    return range(first_number, parameters.get_week_number(last_easy_date) + 1)


def find_preceding_gap(parameters: PlanParameters, week_number: int) -> Break | None:
    """Return the gap that `week_number` is a return week of."""
    gaps = reversed(parameters.events.merge_breaks())
    return next(
        (gap for gap in gaps if week_number in list_return_week_numbers(parameters, gap)), None
    )


def _iterate_eased_days(parameters: PlanParameters) -> Iterator[tuple[date, EasingFocus]]:
    events = parameters.events
    for gap in events.merge_breaks():
        if gap.day_count < MIN_GAP_DAY_COUNT and gap.reason != "away":
            for offset in range(SHORT_ILLNESS_EASY_DAY_COUNT):
                yield gap.return_date + offset * DAY, "after_break"
    for effort in (*events.hard_efforts, *events.tune_ups):
        focus: EasingFocus = "after_race" if effort.race_distance_m else "after_hard_run"
        for offset in range(1, effort.easy_day_count + 1):
            yield effort.date + offset * DAY, focus
    for tune_up in events.tune_ups:
        for offset in range(1, EASY_DAY_COUNT_BEFORE_TUNE_UP + 1):
            yield tune_up.date - offset * DAY, "before_race"


def is_interrupted_week(parameters: PlanParameters, week_number: int) -> bool:
    """True if an event took training out of the week, so that it cannot be built on."""
    events = parameters.events
    first_date, last_date = parameters.get_date(week_number), parameters.get_date(week_number, 6)
    dates = [day for day, _ in _iterate_eased_days(parameters)] + [
        tune_up.date for tune_up in events.tune_ups
    ]
    return any(first_date <= day <= last_date for day in dates) or any(
        row.first_date <= last_date and first_date <= row.last_date for row in events.breaks
    )


def _ease_session(content: SessionContent, max_m: float, focus: EasingFocus) -> SessionContent:
    if content.kind == "run_walk":
        minutes = int(min(content.volume_m, max_m) // sessions.RUN_WALK_METERS_PER_MINUTE)
        duration_s = max(minutes * 60, run_walk.MIN_RUN_WALK_S)
        return run_walk.build_run_walk_session(duration_s, run_walk.get_run_s(minutes), focus)
    limit_m = max(sessions.round_down(max_m, sessions.COARSE_INCREMENT_M), sessions.MIN_RUN_M)
    return sessions.build_steady_run("easy", min(content.volume_m, limit_m), focus)


def limit_long_run(week: Week, counted_dates: Collection[date]) -> Week:
    """Shorten a long run that exceeds its share of the runs on `counted_dates`."""
    long_date = next((day for day in counted_dates if week[day].kind == "long"), None)
    if long_date is None:
        return week
    others_m = [week[day].volume_m for day in counted_dates if day != long_date]
    limit_m = sum(others_m) * MAX_LONG_RUN_PERCENT // (100 - MAX_LONG_RUN_PERCENT)
    if week[long_date].volume_m <= limit_m:
        return week
    limit_m = sessions.round_down(limit_m, sessions.COARSE_INCREMENT_M)
    if limit_m > max(others_m, default=0):
        return week | {long_date: sessions.build_steady_run("long", limit_m)}
    # Too few runs remain for a long run, so it becomes an ordinary one.
    runs_m = [content.volume_m for content in week.values() if content.kind != "long"]
    distance_m = min(max([*runs_m, sessions.MIN_RUN_M]), week[long_date].volume_m)
    return week | {long_date: sessions.build_steady_run("easy", distance_m)}


def apply_events(
    parameters: PlanParameters, week_number: int, week: Week, fixed_dates: Collection[date] = ()
) -> Week:
    """Add the tune-up races and ease the sessions around events, except on `fixed_dates`.

    The sessions on the days of a break remain in the result.
    """
    if not is_interrupted_week(parameters, week_number):
        return week
    runs = {day: content for day, content in week.items() if content.volume_m}
    average_m = sessions.sum_volume_m(runs.values()) / max(len(runs), 1)
    races = {
        tune_up.date: sessions.build_steady_run("race", tune_up.race_distance_m, "tune_up")
        for tune_up in parameters.events.tune_ups
        if parameters.get_week_number(tune_up.date) == week_number
    }
    eased_days = dict(_iterate_eased_days(parameters))
    result = dict(week)
    for day, content in runs.items():
        if day in eased_days:
            result[day] = _ease_session(content, average_m * EASED_RUN_FACTOR, eased_days[day])
        elif races and content.kind in ("long", "interval"):
            focus: EasingFocus = "before_race" if day < max(races) else "after_race"
            result[day] = _ease_session(content, average_m, focus)
    fixed = {day: week[day] for day in fixed_dates}
    result |= fixed | races
    counted_dates = [day for day in result if not parameters.events.is_break_day(day)]
    return limit_long_run(result, counted_dates) | fixed | races
