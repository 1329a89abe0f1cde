"""Turns a week's volume into sessions on dates."""

from collections.abc import Sequence
from datetime import timedelta

from waypace.plans.generator import run_walk, sessions, volume
from waypace.plans.generator.adaptation import generate_volumes
from waypace.plans.generator.interruptions import Week, apply_events, find_preceding_gap
from waypace.plans.generator.parameters import RECOVERY_WEEK_INTERVAL, PlanParameters
from waypace.plans.generator.repeats import build_strides_run
from waypace.plans.generator.runs import build_equal_runs, build_runs
from waypace.plans.generator.sessions import SessionContent, build_steady_run, round_down
from waypace.plans.generator.weekdays import choose_run_weekdays

CROSS_DURATION_S = 30 * 60
RACE_WEEK_RUN_FACTOR = 0.65
MAX_RACE_WEEK_RUN_M = 8_000
MAX_RACE_WEEK_RUN_COUNT = 4


def _build_race_week_runs(
    parameters: PlanParameters, week_number: int, volume_m: int
) -> dict[int, SessionContent]:
    """A few short runs, sized from the preceding `volume_m`, and none the day before the race."""
    run_count = volume.count_runs(parameters, volume_m)
    last_run_date = parameters.target_date - timedelta(days=2)
    weekdays = [
        weekday
        for weekday in choose_run_weekdays(parameters, run_count)
        if parameters.get_date(week_number, weekday) <= last_run_date
    ][:MAX_RACE_WEEK_RUN_COUNT]
    if week_number > parameters.final_week_number or not weekdays:
        return {}
    if volume.is_run_walk_volume(parameters, volume_m):
        minutes = volume_m // run_count // sessions.RUN_WALK_METERS_PER_MINUTE
        duration_s = max(round(minutes * RACE_WEEK_RUN_FACTOR) * 60, run_walk.MIN_RUN_WALK_S)
        session = run_walk.build_run_walk_session(duration_s, run_walk.get_run_s(minutes))
        return dict.fromkeys(weekdays, session)
    run_m = round_down(volume_m / run_count * RACE_WEEK_RUN_FACTOR, sessions.COARSE_INCREMENT_M)
    run_m = min(max(run_m, sessions.MIN_RUN_M), MAX_RACE_WEEK_RUN_M)
    runs = dict.fromkeys(weekdays, build_steady_run("easy", run_m))
    if find_preceding_gap(parameters, week_number):
        return runs
    return runs | {weekdays[0]: build_strides_run(run_m)}


def _get_template_week_number(parameters: PlanParameters, week_number: int) -> int:
    """The week whose sessions `week_number` has. A fourth week stays without a hard session."""
    while parameters.is_repeated_week(week_number) and week_number % RECOVERY_WEEK_INTERVAL:
        week_number -= 1
    return week_number


def _clip_to_plan_dates(parameters: PlanParameters, week: Week) -> Week:
    """A partial week has no long run, which would exceed its share; a short run replaces it."""
    dates = [day for day in week if parameters.start_date <= day <= parameters.target_date]
    if len(dates) == len(week):
        return week
    short_run = build_steady_run("easy", min(run.volume_m for run in week.values() if run.volume_m))
    return {day: short_run if week[day].kind == "long" else week[day] for day in dates}


def _start_on_start_date(parameters: PlanParameters, week: Week, whole_week: Week) -> Week:
    """Bring the first session forward to the start date, or add a short one if there is none."""
    if parameters.start_date in week:
        return week
    later_sessions = dict(week)
    if week:
        first_session = later_sessions.pop(min(week))
    else:
        runs = [content for content in whole_week.values() if content.volume_m]
        first_session = min(runs, key=lambda content: content.volume_m)
    return {parameters.start_date: first_session} | later_sessions


def build_week(plan_parameters: PlanParameters, week_number: int, volume_m: int) -> Week:
    """Return the week's sessions in date order, before `apply_events`."""
    parameters = plan_parameters.select_week_days(week_number)
    if parameters.race_distance_m and parameters.phases[week_number] == "final":
        contents = _build_race_week_runs(parameters, week_number, volume_m)
        if week_number == parameters.week_count:
            race = build_steady_run("race", parameters.race_distance_m)
            contents[parameters.target_date.weekday()] = race
    else:
        template_number = _get_template_week_number(parameters, week_number)
        is_return = any(
            find_preceding_gap(parameters, number) for number in (week_number, template_number)
        )
        cross_session = sessions.build_cross_session(CROSS_DURATION_S)
        contents = dict.fromkeys(parameters.weekdays, cross_session) | (
            build_equal_runs(parameters, volume_m)
            if is_return
            else build_runs(parameters, template_number, volume_m)
        )
    whole_week = {parameters.get_date(week_number, day): contents[day] for day in sorted(contents)}
    week = _clip_to_plan_dates(parameters, whole_week)
    is_first_week = week_number == parameters.get_week_number(parameters.start_date)
    if is_first_week and parameters.events.has_session_on_start_date:
        return _start_on_start_date(parameters, week, whole_week)
    return week


def generate_weeks(parameters: PlanParameters, volumes_m: Sequence[int] = ()) -> list[Week]:
    """Return the sessions of a plan without edits, indexed by week number."""
    events = parameters.events
    weeks = (
        apply_events(parameters, week_number, build_week(parameters, week_number, volume_m))
        for week_number, volume_m in enumerate(volumes_m or generate_volumes(parameters))
    )
    return [
        {day: week[day] for day in sorted(week) if not events.is_break_day(day)} for week in weeks
    ]
