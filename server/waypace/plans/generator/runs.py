"""Divides a training week's volume into runs, by weekday."""

from waypace.plans.generator import run_walk, sessions, volume
from waypace.plans.generator.goals import HILLS, RepeatSet
from waypace.plans.generator.interruptions import MAX_LONG_RUN_PERCENT, find_preceding_gap
from waypace.plans.generator.parameters import RECOVERY_WEEK_INTERVAL, PlanParameters
from waypace.plans.generator.repeats import (
    MIN_REPEAT_SESSION_M,
    build_repeat_session,
    build_strides_run,
)
from waypace.plans.generator.resizing import MIN_RACE_PACE_LONG_RUN_M
from waypace.plans.generator.sessions import SessionContent, build_steady_run, round_down
from waypace.plans.generator.weekdays import (
    choose_run_weekdays,
    count_days_apart,
    list_hard_weekdays,
)

# In a recovery or taper week, where the other runs can take over enough distance.
SHORTER_LONG_RUN_PERCENT = 30
MIN_RUNS_FOR_SHORTER_LONG_RUN = 4
MIN_RUNS_FOR_TWO_HARD_SESSIONS = 5
# A runner above the goal's ceiling still has a long run of this many average runs.
MIN_LONG_RUN_FACTOR = 1.5
SHORTER_OF_TWO_RUNS_SHARE = 0.45
# Of a run next to the long run, by the number of runs. With three, shortening one would make
# the other longer than the long run.
ADJACENT_RUN_WEIGHTS = {2: 1, 3: 1, 4: 0.8, 5: 0.7, 6: 0.7}
SECOND_REPEAT_SET: RepeatSet = ("threshold", 1_600)
# The week after the first of each cycle has the long run with race pace.
RACE_PACE_LONG_RUN_CYCLE_INDEX = 1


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
    distance_m = min(
        volume_m * MAX_LONG_RUN_PERCENT / 100,
        max(parameters.profile.max_long_run_m, volume_m / run_count * MIN_LONG_RUN_FACTOR),
    )
    is_light_week = parameters.phases[week_number] in ("recovery", "taper")
    if is_light_week and run_count >= MIN_RUNS_FOR_SHORTER_LONG_RUN:
        distance_m *= SHORTER_LONG_RUN_PERCENT / MAX_LONG_RUN_PERCENT
    return build_steady_run("long", round_down(distance_m, increment_m))


def _list_repeat_sets(parameters: PlanParameters, week_number: int, limit: int) -> list[RepeatSet]:
    stage = parameters.get_stage(week_number)
    first = parameters.profile.repeat_sets[stage][week_number % RECOVERY_WEEK_INTERVAL - 1]
    # The distance of a plan for a longer race leaves no room for a second set.
    if stage in ("base", "taper") or parameters.profile.has_race_pace_long_runs:
        return [first][:limit]
    return [first, HILLS if first[0] == "threshold" else SECOND_REPEAT_SET][:limit]


def _has_race_pace_long_run(parameters: PlanParameters, week_number: int, long_run_m: int) -> bool:
    return (
        parameters.profile.has_race_pace_long_runs
        and parameters.get_stage(week_number) in ("build", "peak")
        and week_number % RECOVERY_WEEK_INTERVAL - 1 == RACE_PACE_LONG_RUN_CYCLE_INDEX
        and long_run_m >= MIN_RACE_PACE_LONG_RUN_M
    )


def _build_hard_sessions(
    parameters: PlanParameters, week_number: int, runs: dict[int, SessionContent]
) -> dict[int, SessionContent]:
    long_run = runs[parameters.long_run_weekday]
    is_fourth_week = week_number % RECOVERY_WEEK_INTERVAL == 0
    # After a gap, the long run returns a week before the hard sessions do.
    if long_run.kind != "long" or is_fourth_week or find_preceding_gap(parameters, week_number - 1):
        return {}
    hard_sessions = {}
    if _has_race_pace_long_run(parameters, week_number, long_run.volume_m):
        race_pace_run = sessions.build_race_pace_long_run(long_run.volume_m)
        hard_sessions[parameters.long_run_weekday] = race_pace_run
    limit = (2 if len(runs) >= MIN_RUNS_FOR_TWO_HARD_SESSIONS else 1) - len(hard_sessions)
    weekdays = [
        weekday
        for weekday in list_hard_weekdays(parameters)
        if weekday in runs and runs[weekday].volume_m >= MIN_REPEAT_SESSION_M
    ]
    repeat_sets = _list_repeat_sets(parameters, week_number, limit)
    for weekday, (focus, repeat_m) in zip(weekdays, repeat_sets, strict=False):
        hard_sessions[weekday] = build_repeat_session(focus, runs[weekday].volume_m, repeat_m)
    return hard_sessions


def _add_faster_running(
    parameters: PlanParameters, week_number: int, runs: dict[int, SessionContent]
) -> dict[int, SessionContent]:
    """A week with room for another hard session, or in the base stage, gets strides."""
    hard_sessions = _build_hard_sessions(parameters, week_number, runs)
    easy_weekdays = runs.keys() - hard_sessions.keys() - {parameters.long_run_weekday}
    runs = runs | hard_sessions
    if easy_weekdays and (not hard_sessions or parameters.get_stage(week_number) == "base"):
        weekday = max(sorted(easy_weekdays), key=lambda day: runs[day].volume_m)
        runs[weekday] = build_strides_run(runs[weekday].volume_m)
    return runs


def _weigh_other_runs(parameters: PlanParameters, weekdays: tuple[int, ...]) -> dict[int, float]:
    """A run is shorter next to the long run and, in a week of many runs, next to a hard day."""
    key_weekdays = [parameters.long_run_weekday]
    if len(weekdays) >= MIN_RUNS_FOR_TWO_HARD_SESSIONS:
        key_weekdays += list_hard_weekdays(parameters)[:1]
    return {
        day: ADJACENT_RUN_WEIGHTS[len(weekdays)]
        if any(count_days_apart(day, key_weekday) == 1 for key_weekday in key_weekdays)
        else 1
        for day in weekdays
        if day != parameters.long_run_weekday
    }


def build_equal_runs(parameters: PlanParameters, volume_m: int) -> dict[int, SessionContent]:
    """The week after a gap: no long run and nothing fast."""
    weekdays = choose_run_weekdays(parameters, volume.count_runs(parameters, volume_m))
    if volume.is_run_walk_volume(parameters, volume_m):
        minutes = volume_m // len(weekdays) // sessions.RUN_WALK_METERS_PER_MINUTE
        run_s = run_walk.get_run_s(minutes)
        session = run_walk.build_run_walk_session(minutes * 60, run_s, "after_break")
        return dict.fromkeys(weekdays, session)
    increment_m = volume.get_increment_m(parameters, volume_m)
    distances_m = _split_distance(volume_m, dict.fromkeys(weekdays, 1), increment_m)
    return {day: build_steady_run("easy", distances_m[day], "after_break") for day in weekdays}


def build_runs(
    parameters: PlanParameters, week_number: int, volume_m: int
) -> dict[int, SessionContent]:
    long_run_weekday = parameters.long_run_weekday
    weekdays = choose_run_weekdays(parameters, volume.count_runs(parameters, volume_m))
    if volume.is_run_walk_volume(parameters, volume_m):
        minutes = volume_m // len(weekdays) // sessions.RUN_WALK_METERS_PER_MINUTE
        return {
            day: run_walk.build_run_walk_session(
                minutes * 60, run_walk.get_run_s(minutes, is_long_run_day=day == long_run_weekday)
            )
            for day in weekdays
        }

    main_run = _build_main_run(parameters, week_number, volume_m)
    weights = _weigh_other_runs(parameters, weekdays)
    increment_m = volume.get_increment_m(parameters, volume_m)
    distances_m = _split_distance(volume_m - main_run.volume_m, weights, increment_m)
    runs = {day: build_steady_run("easy", distance_m) for day, distance_m in distances_m.items()}
    runs[long_run_weekday] = main_run
    if parameters.race_distance_m is None or week_number == 0:
        return runs
    return _add_faster_running(parameters, week_number, runs)
