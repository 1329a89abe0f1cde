"""The range of a plan's weekly volume, and how it develops from one week to the next."""

from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.run_walk import MIN_RUN_WALK_S
from waypace.plans.generator.sessions import (
    COARSE_INCREMENT_M,
    DISTANCE_INCREMENT_M,
    MIN_RUN_M,
    RUN_WALK_METERS_PER_MINUTE,
    round_down,
)

MIN_RUN_COUNT = 2
MIN_VOLUME_M_BY_RUN_COUNT = {2: 0, 3: 6_000, 4: 13_000, 5: 20_000, 6: 28_000}
MAX_RUN_WALK_COUNT = 3
FIRST_RUN_WALK_M = 20 * RUN_WALK_METERS_PER_MINUTE
# A beginner whose sessions reach this length continues by distance.
RUN_WALK_LIMIT_M = 40 * RUN_WALK_METERS_PER_MINUTE
# Below this, volume grows as fast as it may and a recovery week holds it.
SMALL_VOLUME_M = 15_000
# A runner keeps their weekly distance unless their runs would average more than this.
MAX_KEPT_AVERAGE_RUN_M = 20_000

MIN_COARSE_VOLUME_M = 20_000
EXPERIENCED_PEAK_FACTOR = 1.3
# A recovery week falls only if this share of the fastest growth then still reaches the peak.
UNHURRIED_GROWTH_SHARE = 0.8
TAPER_FACTOR = 0.75


def _count_run_walk_sessions(parameters: PlanParameters) -> int:
    return min(parameters.max_run_count, MAX_RUN_WALK_COUNT)


def is_run_walk_volume(parameters: PlanParameters, volume_m: float) -> bool:
    limit_m = _count_run_walk_sessions(parameters) * RUN_WALK_LIMIT_M
    return parameters.is_beginner and volume_m < limit_m


def count_runs(parameters: PlanParameters, volume_m: int) -> int:
    """A small volume is spread over fewer runs; the other training days are cross-training."""
    if is_run_walk_volume(parameters, volume_m):
        return _count_run_walk_sessions(parameters)
    return max(
        run_count
        for run_count, min_volume_m in MIN_VOLUME_M_BY_RUN_COUNT.items()
        if volume_m >= min_volume_m and run_count <= parameters.max_run_count
    )


def get_increment_m(parameters: PlanParameters, volume_m: float) -> int:
    if is_run_walk_volume(parameters, volume_m):
        return _count_run_walk_sessions(parameters) * RUN_WALK_METERS_PER_MINUTE
    # Among three runs, the long one exceeds the others by less than a coarse increment.
    is_coarse = volume_m >= MIN_COARSE_VOLUME_M and parameters.max_run_count > 3
    return COARSE_INCREMENT_M if is_coarse else DISTANCE_INCREMENT_M


def _get_min_volume_m(parameters: PlanParameters) -> int:
    if parameters.is_beginner:
        session_m = MIN_RUN_WALK_S // 60 * RUN_WALK_METERS_PER_MINUTE
        return _count_run_walk_sessions(parameters) * session_m
    return MIN_RUN_COUNT * MIN_RUN_M


def _get_peak_volume_m(parameters: PlanParameters) -> float:
    profile = parameters.profile
    peak_m = min(
        max(profile.target_volume_m, parameters.weekly_distance_m * EXPERIENCED_PEAK_FACTOR),
        profile.max_volume_m,
        profile.max_average_run_m * parameters.max_run_count,
    )
    kept_m = min(parameters.weekly_distance_m, MAX_KEPT_AVERAGE_RUN_M * parameters.max_run_count)
    return max(peak_m, kept_m)


def normalize_volume(parameters: PlanParameters, volume_m: float) -> int:
    """Clamp `volume_m` to the plan's range and round it down to a whole increment."""
    volume_m = min(max(volume_m, _get_min_volume_m(parameters)), _get_peak_volume_m(parameters))
    return round_down(round(volume_m), get_increment_m(parameters, volume_m))


def scale_volume(parameters: PlanParameters, volume_m: int, factor: float) -> int:
    """Multiply by `factor` and round to the nearest increment."""
    scaled_m = volume_m * factor
    return normalize_volume(parameters, scaled_m + get_increment_m(parameters, scaled_m) / 2)


def get_beginner_volume_m(parameters: PlanParameters) -> int:
    return _count_run_walk_sessions(parameters) * FIRST_RUN_WALK_M


def calculate_first_volume(parameters: PlanParameters) -> int:
    """Nobody starts below a beginner, so more running never leads to a smaller plan."""
    lowest_m = get_beginner_volume_m(parameters)
    if not parameters.is_beginner:
        # The margin outweighs the different rounding of timed weeks.
        lowest_m += COARSE_INCREMENT_M
    return normalize_volume(parameters, max(parameters.weekly_distance_m, lowest_m))


def _calculate_required_growth(
    parameters: PlanParameters, week_number: int, previous_m: int
) -> float:
    """The growth per week, from `week_number` on, that reaches the peak at its stage."""
    phases = parameters.phases
    # The week after a recovery week only makes up for it.
    growth_week_count = sum(
        phases[number] == "build" and phases[number - 1] != "recovery"
        for number in range(week_number, parameters.first_peak_week_number + 1)
    )
    ratio = _get_peak_volume_m(parameters) / previous_m
    return float(ratio ** (1 / max(growth_week_count, 1)) - 1)


def _increase_volume(parameters: PlanParameters, week_number: int, previous_m: int) -> int:
    volume_m = normalize_volume(parameters, previous_m * (1 + parameters.profile.max_weekly_growth))
    if previous_m >= SMALL_VOLUME_M and parameters.phases[week_number - 1] != "recovery":
        growth = _calculate_required_growth(parameters, week_number, previous_m)
        volume_m = min(volume_m, scale_volume(parameters, previous_m, 1 + growth))
    smallest_increase_m = previous_m + get_increment_m(parameters, previous_m)
    return normalize_volume(parameters, max(volume_m, smallest_increase_m))


def _calculate_recovery_volume(
    parameters: PlanParameters, week_number: int, previous_m: int
) -> int:
    """Fall as far as the next week may rise, unless the plan needs that week to grow."""
    max_growth = parameters.profile.max_weekly_growth
    growth = _calculate_required_growth(parameters, week_number, previous_m)
    lowest_m = previous_m / (1 + max_growth)
    is_before_taper = week_number == parameters.last_peak_week_number
    if lowest_m < SMALL_VOLUME_M or is_before_taper or growth > max_growth * UNHURRIED_GROWTH_SHARE:
        return previous_m
    rounded_up_m = lowest_m + get_increment_m(parameters, lowest_m) - 1
    return min(normalize_volume(parameters, rounded_up_m), previous_m)


def calculate_next_volume(parameters: PlanParameters, week_number: int, previous_m: int) -> int:
    """Return the volume of `week_number` after a week of `previous_m` that went well."""
    match parameters.phases[week_number]:
        case "build":
            return _increase_volume(parameters, week_number, previous_m)
        case "recovery":
            return _calculate_recovery_volume(parameters, week_number, previous_m)
        case "taper":
            return scale_volume(parameters, previous_m, TAPER_FACTOR)
        case _:
            return previous_m
