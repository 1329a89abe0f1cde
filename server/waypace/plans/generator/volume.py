"""How weekly volume develops over a plan."""

from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import (
    DISTANCE_INCREMENT_M,
    MIN_RUN_M,
    MIN_RUN_WALK_S,
    RUN_WALK_METERS_PER_MINUTE,
    round_down,
)

MIN_RUN_COUNT = 2
MIN_VOLUME_M_BY_RUN_COUNT = {2: 0, 3: 6_000, 4: 13_000, 5: 20_000, 6: 28_000}
MAX_RUN_WALK_COUNT = 3
FIRST_RUN_WALK_M = 20 * RUN_WALK_METERS_PER_MINUTE
# A beginner whose sessions reach this length continues by distance.
RUN_WALK_LIMIT_M = 40 * RUN_WALK_METERS_PER_MINUTE

COARSE_INCREMENT_M = 500
MIN_COARSE_VOLUME_M = 20_000
EXPERIENCED_PEAK_FACTOR = 1.3
TAPER_FACTOR = 0.7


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
    return min(
        max(profile.target_volume_m, parameters.weekly_distance_m * EXPERIENCED_PEAK_FACTOR),
        profile.max_volume_m,
        profile.max_average_run_m * parameters.max_run_count,
    )


def normalize_volume(parameters: PlanParameters, volume_m: float) -> int:
    """Clamp `volume_m` to the plan's range and round it down to a whole increment."""
    volume_m = min(max(volume_m, _get_min_volume_m(parameters)), _get_peak_volume_m(parameters))
    return round_down(round(volume_m), get_increment_m(parameters, volume_m))


def scale_volume(parameters: PlanParameters, volume_m: int, factor: float) -> int:
    """Multiply by `factor` and round to the nearest increment."""
    scaled_m = volume_m * factor
    return normalize_volume(parameters, scaled_m + get_increment_m(parameters, scaled_m) / 2)


def _increase_volume(parameters: PlanParameters, week_number: int, previous_m: int) -> int:
    """Spread the growth that remains up to the peak over the remaining build weeks."""
    volume_m = normalize_volume(parameters, previous_m * (1 + parameters.profile.max_weekly_growth))
    if not is_run_walk_volume(parameters, previous_m):
        build_week_count = parameters.phases[week_number:].count("build")
        factor = (_get_peak_volume_m(parameters) / previous_m) ** (1 / build_week_count)
        volume_m = min(volume_m, scale_volume(parameters, previous_m, factor))
    smallest_increase_m = previous_m + get_increment_m(parameters, previous_m)
    return normalize_volume(parameters, max(volume_m, smallest_increase_m))


def calculate_next_volume(parameters: PlanParameters, week_number: int, previous_m: int) -> int:
    """Return the volume of `week_number` after a week of `previous_m` that went well."""
    match parameters.phases[week_number]:
        case "build":
            return _increase_volume(parameters, week_number, previous_m)
        case "taper":
            return scale_volume(parameters, previous_m, TAPER_FACTOR)
        case _:
            return previous_m


def project_volumes(parameters: PlanParameters, week_number: int, volume_m: int) -> list[int]:
    """Return `volume_m` for `week_number`, followed by the volume of every later week."""
    volumes_m = [volume_m]
    for later_number in range(week_number + 1, parameters.week_count + 1):
        volumes_m.append(calculate_next_volume(parameters, later_number, volumes_m[-1]))
    return volumes_m


def generate_volumes(parameters: PlanParameters) -> list[int]:
    """Return the volumes of a new plan, indexed by week number."""
    first_m = normalize_volume(
        parameters,
        _count_run_walk_sessions(parameters) * FIRST_RUN_WALK_M
        if parameters.is_beginner
        else parameters.weekly_distance_m,
    )
    return [first_m, *project_volumes(parameters, 1, first_m)]
