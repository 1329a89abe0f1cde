"""Everything that records and fitness take from one run."""

from dataclasses import dataclass, field, replace
from math import isclose

from waypace.fitness.measurement import Measurement, Result, measure_race, measure_training_run
from waypace.fitness.samples import sample_run
from waypace.records.best_efforts import find_best_efforts_s
from waypace.records.models import RACE_DISTANCES_M, RaceDistance
from waypace.records.non_running import find_non_running_stretches, suggest_trim
from waypace.tracks.running_speed import is_too_fast_for_running
from waypace.tracks.schemas import Track
from waypace.workouts.distance_series import build_distance_series
from waypace.workouts.laps import Lap
from waypace.workouts.schemas import RaceResult, TimeRange, WorkoutFields
from waypace.workouts.trim import apply_trim

# 3.1 miles is a 5K, and 21.1 km a half marathon.
RACE_DISTANCE_TOLERANCE = 0.005
# A shorter section of a run is too sensitive to a descent or a GPS error.
MIN_EVIDENCE_SECTION_M = 5_000
MAX_IGNORED_PAUSE_S = 10


@dataclass(frozen=True)
class RunAnalysis:
    best_efforts_s: dict[RaceDistance, float] = field(default_factory=dict)
    measurement: Measurement = field(default_factory=Measurement)
    non_running_distance_m: float = 0
    non_running_s: float = 0
    suggested_trim: TimeRange | None = None


def analyze_run(fields: WorkoutFields, stored_track: Track | None) -> RunAnalysis:
    track = apply_trim(stored_track, fields) if stored_track else None
    analysis = _analyze_track(fields, track) if track else _analyze_totals(fields)
    if fields.race is not None:
        analysis = _apply_race_result(analysis, fields.race)
    is_sport_guessed = (
        fields.source == "import" and fields.get_origin("activity_type_id") == "calculated"
    )
    if fields.is_excluded_from_records or (is_sport_guessed and fields.race is None):
        return replace(analysis, best_efforts_s={}, measurement=Measurement())
    return analysis


def _analyze_totals(fields: WorkoutFields) -> RunAnalysis:
    distance_m = fields.distance_m or 0
    if is_too_fast_for_running(distance_m, fields.moving_s):
        return RunAnalysis(non_running_distance_m=distance_m, non_running_s=fields.moving_s)
    results = [(distance_m, fields.duration_s)]
    return RunAnalysis(measurement=measure_training_run(results, None, _list_kept_laps(fields)))


def _list_kept_laps(fields: WorkoutFields) -> list[Lap]:
    """The laps that a trim leaves whole."""
    start_ms = fields.start_at.timestamp() * 1000
    end_ms = start_ms + fields.duration_s * 1000
    laps = fields.laps or []
    return [
        lap for lap in laps if not fields.trim or start_ms <= lap.start_ms <= lap.end_ms <= end_ms
    ]


def _analyze_track(fields: WorkoutFields, track: Track) -> RunAnalysis:
    series = build_distance_series(track, fields)
    stretches = find_non_running_stretches(series)
    best_efforts_s = find_best_efforts_s(series, stretches)

    # A pause is recovery, so evidence of fitness is by elapsed time.
    elapsed_efforts_s = best_efforts_s
    if fields.duration_s - fields.moving_s > MAX_IGNORED_PAUSE_S:
        elapsed_series = replace(series, moving_s=series.offsets_s)
        elapsed_efforts_s = find_best_efforts_s(elapsed_series, stretches)
    results: list[Result] = [
        (RACE_DISTANCES_M[race_distance], duration_s)
        for race_distance, duration_s in elapsed_efforts_s.items()
        if RACE_DISTANCES_M[race_distance] >= MIN_EVIDENCE_SECTION_M
    ]
    samples = None
    if not stretches:
        results.append((fields.distance_m or 0, fields.duration_s))
        if series.unmeasured_s[-1] == 0:
            samples = sample_run(track, series, fields.duration_s)

    distances_m, times_s = series.estimated_distances_m, series.moving_s
    return RunAnalysis(
        best_efforts_s=best_efforts_s,
        measurement=measure_training_run(
            results, samples, [] if stretches else _list_kept_laps(fields)
        ),
        non_running_distance_m=float(
            sum(distances_m[end] - distances_m[start] for start, end in stretches)
        ),
        non_running_s=float(sum(times_s[end] - times_s[start] for start, end in stretches)),
        suggested_trim=suggest_trim(series, stretches, fields),
    )


def _apply_race_result(analysis: RunAnalysis, race: RaceResult) -> RunAnalysis:
    """The official time replaces the measured one at the race's distance."""
    if is_too_fast_for_running(race.distance_m, race.duration_s):
        return analysis
    official_efforts_s: dict[RaceDistance, float] = {
        race_distance: race.duration_s
        for race_distance, distance_m in RACE_DISTANCES_M.items()
        if isclose(distance_m, race.distance_m, rel_tol=RACE_DISTANCE_TOLERANCE)
    }
    return replace(
        analysis,
        best_efforts_s=analysis.best_efforts_s | official_efforts_s,
        measurement=measure_race((race.distance_m, race.duration_s)),
    )
