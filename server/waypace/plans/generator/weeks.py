"""Turns a week's volume into sessions on dates."""

from datetime import date, timedelta
from itertools import combinations

from waypace.plans.generator import sessions, volume
from waypace.plans.generator.parameters import RECOVERY_WEEK_INTERVAL, PlanParameters
from waypace.plans.generator.sessions import SessionContent, build_steady_run, round_down

MAX_LONG_RUN_PERCENT = 35
# From five runs a week the others can take over enough distance to shorten the long run.
RECOVERY_LONG_RUN_PERCENT = 30
MIN_RUNS_FOR_SHORTER_LONG_RUN = 5
SHORTER_OF_TWO_RUNS_SHARE = 0.45
ADJACENT_RUN_WEIGHT = 0.7
CROSS_DURATION_S = 30 * 60

RACE_WEEK_RUN_FACTOR = 0.65
MAX_RACE_WEEK_RUN_M = 6_000
MAX_RACE_WEEK_RUN_COUNT = 3

# The length of each run in a run-walk session that lasts at least the key, in minutes.
RUN_MINUTES_BY_SESSION_MINUTES = {
    0: 1,
    22: 1.5,
    24: 3,
    26: 5,
    28: 8,
    30: 10,
    33: 21,
    36: 26,
    39: 30,
}


def _count_days_apart(first_weekday: int, second_weekday: int) -> int:
    """Sunday and Monday are one day apart."""
    return min((first_weekday - second_weekday) % 7, (second_weekday - first_weekday) % 7)


def _choose_run_weekdays(parameters: PlanParameters, run_count: int) -> tuple[int, ...]:
    """Return the most evenly spread training days that include the long run day."""
    return max(
        (
            weekdays
            for weekdays in combinations(parameters.weekdays, run_count)
            if parameters.long_run_weekday in weekdays
        ),
        key=lambda weekdays: sorted(_count_days_apart(*pair) for pair in combinations(weekdays, 2)),
    )


def _build_run_walk(session_m: int, factor: float = 1) -> SessionContent:
    session_minutes = session_m // sessions.RUN_WALK_METERS_PER_MINUTE
    run_minutes = max(
        minutes
        for min_session_minutes, minutes in RUN_MINUTES_BY_SESSION_MINUTES.items()
        if session_minutes >= min_session_minutes
    )
    duration_s = max(round(session_minutes * factor) * 60, sessions.MIN_RUN_WALK_S)
    return sessions.build_run_walk_session(duration_s, round(run_minutes * 60))


def _split_distance(total_m: int, weights: dict[int, float], increment_m: int) -> dict[int, int]:
    """Split `total_m` in proportion to `weights`, in whole increments that add up exactly."""
    distances_m: dict[int, int] = {}
    remaining_weight = sum(weights.values())
    for weekday, weight in weights.items():
        share_m = (total_m - sum(distances_m.values())) * weight / remaining_weight
        distances_m[weekday] = round(share_m / increment_m) * increment_m
        remaining_weight -= weight
    return distances_m


def _build_main_run(parameters: PlanParameters, week_number: int, volume_m: int) -> SessionContent:
    """The run on the long run day. Neither of two runs can stay within the long run's limit."""
    run_count = volume.count_runs(parameters, volume_m)
    increment_m = volume.get_increment_m(parameters, volume_m)
    if run_count == volume.MIN_RUN_COUNT:
        shorter_m = round_down(volume_m * SHORTER_OF_TWO_RUNS_SHARE, increment_m)
        return build_steady_run("easy", volume_m - max(shorter_m, sessions.MIN_RUN_M))
    is_shortened = (
        parameters.phases[week_number] == "recovery" and run_count >= MIN_RUNS_FOR_SHORTER_LONG_RUN
    )
    percent = RECOVERY_LONG_RUN_PERCENT if is_shortened else MAX_LONG_RUN_PERCENT
    distance_m = min(volume_m * percent // 100, parameters.profile.max_long_run_m)
    return build_steady_run("long", round_down(distance_m, increment_m))


def _build_runs(
    parameters: PlanParameters, week_number: int, volume_m: int
) -> dict[int, SessionContent]:
    weekdays = _choose_run_weekdays(parameters, volume.count_runs(parameters, volume_m))
    if volume.is_run_walk_volume(parameters, volume_m):
        return dict.fromkeys(weekdays, _build_run_walk(volume_m // len(weekdays)))

    main_run = _build_main_run(parameters, week_number, volume_m)
    gaps = {
        weekday: _count_days_apart(weekday, parameters.long_run_weekday)
        for weekday in weekdays
        if weekday != parameters.long_run_weekday
    }
    # With three runs, shortening one would make the other longer than the long run.
    adjacent_weight = ADJACENT_RUN_WEIGHT if len(weekdays) > 3 else 1
    distances_m = _split_distance(
        volume_m - main_run.volume_m,
        {weekday: adjacent_weight if gap == 1 else 1 for weekday, gap in gaps.items()},
        volume.get_increment_m(parameters, volume_m),
    )
    runs = {weekday: build_steady_run("easy", distances_m[weekday]) for weekday in gaps}

    interval_weekday = max(gaps, key=lambda weekday: gaps[weekday])
    repeat_distances_m = parameters.profile.repeat_distances_m
    # 0 in a recovery week and in the lead-in.
    cycle_week_number = week_number % RECOVERY_WEEK_INTERVAL
    if (
        repeat_distances_m
        and main_run.kind == "long"
        and cycle_week_number > 0
        and gaps[interval_weekday] > 1
        and distances_m[interval_weekday] >= sessions.MIN_INTERVAL_SESSION_M
    ):
        runs[interval_weekday] = sessions.build_interval_session(
            distances_m[interval_weekday], repeat_distances_m[cycle_week_number - 1]
        )
    return runs | {parameters.long_run_weekday: main_run}


def _build_race_week_runs(
    parameters: PlanParameters, week_number: int, volume_m: int
) -> dict[int, SessionContent]:
    """A few short runs, sized from the preceding `volume_m`, and none the day before the race."""
    if week_number > parameters.final_week_number:
        return {}
    run_count = volume.count_runs(parameters, volume_m)
    if volume.is_run_walk_volume(parameters, volume_m):
        run = _build_run_walk(volume_m // run_count, RACE_WEEK_RUN_FACTOR)
    else:
        run_m = round_down(volume_m / run_count * RACE_WEEK_RUN_FACTOR, volume.COARSE_INCREMENT_M)
        run = build_steady_run("easy", min(max(run_m, sessions.MIN_RUN_M), MAX_RACE_WEEK_RUN_M))
    last_run_date = parameters.target_date - timedelta(days=2)
    weekdays = [
        weekday
        for weekday in _choose_run_weekdays(parameters, run_count)
        if parameters.get_date(week_number, weekday) <= last_run_date
    ]
    return dict.fromkeys(weekdays[:MAX_RACE_WEEK_RUN_COUNT], run)


def _clip_to_plan_dates(
    parameters: PlanParameters, week: dict[date, SessionContent]
) -> dict[date, SessionContent]:
    """A partial week has no long run, which would exceed its share; a short run replaces it."""
    dates = [day for day in week if parameters.start_date <= day <= parameters.target_date]
    if len(dates) == len(week):
        return week
    short_run = build_steady_run("easy", min(run.volume_m for run in week.values() if run.volume_m))
    return {day: short_run if week[day].kind == "long" else week[day] for day in dates}


def build_week(
    parameters: PlanParameters, week_number: int, volume_m: int
) -> dict[date, SessionContent]:
    """Return the week's sessions in date order. A date without a session is a rest day."""
    if parameters.race_distance_m and parameters.phases[week_number] == "final":
        contents = _build_race_week_runs(parameters, week_number, volume_m)
        if week_number == parameters.week_count:
            race = build_steady_run("race", parameters.race_distance_m)
            contents[parameters.target_date.weekday()] = race
    else:
        cross_session = sessions.build_cross_session(CROSS_DURATION_S)
        contents = dict.fromkeys(parameters.weekdays, cross_session)
        contents |= _build_runs(parameters, week_number, volume_m)
    week = {parameters.get_date(week_number, day): contents[day] for day in sorted(contents)}
    return _clip_to_plan_dates(parameters, week)


def generate_weeks(parameters: PlanParameters) -> list[dict[date, SessionContent]]:
    """Return the sessions of a new plan, indexed by week number."""
    return [
        build_week(parameters, week_number, volume_m)
        for week_number, volume_m in enumerate(volume.generate_volumes(parameters))
    ]
