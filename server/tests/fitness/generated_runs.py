"""Runs and noisy histories, measured by the code that measures a synced run."""

from dataclasses import asdict
from datetime import date, timedelta
from uuid import uuid4

import numpy as np

from tests.factories import START_AT, build_workout_fields
from waypace.fitness.estimate import RunEvidence
from waypace.fitness.formulas import calculate_speed_mps, predict_duration_s
from waypace.records.run_analysis import analyze_run
from waypace.tracks.schemas import Track

TODAY = date(2026, 5, 4)
POINT_INTERVAL_S = 10


def build_run(parts, *, hr=None, gradient=0, **overrides):
    """The fields and track of a run on a treadmill. `parts` are (duration_s, speed_mps) pairs."""
    steps_m = [
        speed_mps * POINT_INTERVAL_S
        for duration_s, speed_mps in parts
        for _ in range(round(duration_s / POINT_INTERVAL_S))
    ]
    distances_m = np.cumulative_sum(steps_m, include_initial=True)
    point_count = len(distances_m)
    columns = {name: [None] * point_count for name in Track.model_fields} | {
        "altitude_source": "barometer",
        "t": [(START_AT.timestamp() + i * POINT_INTERVAL_S) * 1000 for i in range(point_count)],
        "segment_index": [0] * point_count,
        "distance_m": distances_m.tolist(),
        "alt_m": (distances_m * gradient).tolist(),
        "hr": hr if isinstance(hr, list) else [hr] * point_count,
    }
    totals = {"duration_s": len(steps_m) * POINT_INTERVAL_S, "distance_m": distances_m[-1]}
    return build_workout_fields(**totals | overrides), Track(**columns)


def list_repeat_parts(repeat_speeds_mps, easy_speed_mps=3):
    repeats = [part for speed in repeat_speeds_mps for part in ((1_000 / speed, speed), (120, 2.3))]
    return [(900, easy_speed_mps), *repeats, (600, easy_speed_mps)]


def measure_run(parts, **options):
    return analyze_run(*build_run(parts, **options)).measurement


def build_evidence(age_days, parts, **options):
    return RunEvidence(
        uuid4(), TODAY - timedelta(age_days), **asdict(measure_run(parts, **options))
    )


def generate_history(*, gain, seed, week_count=104):
    """Four runs a week, one of them repeats or a 10K race. Speed rises evenly by `gain`.

    A day's form varies by 1%, an easy pace by 3% with its heart rate, and that by 2 bpm.
    """
    generator = np.random.default_rng(seed)
    runs = []
    for week_index in range(week_count):
        for weekday in (0, 2, 4, 6):
            age_days = 7 * (week_count - week_index) - weekday - 1
            form = (1 + gain * week_index / week_count) * generator.normal(1, 0.01)
            if weekday != 2:
                intensity = generator.normal(1, 0.03)
                parts = [(generator.uniform(1_800, 4_200), 2.85 * form * intensity)]
                hr = round(60 + 80 * intensity + generator.normal(0, 2))
                runs.append(build_evidence(age_days, parts, hr=hr))
            elif week_index % 10 == 5:
                duration_s = predict_duration_s(45, 10_000) / form
                race = {"distance_m": 10_000, "duration_s": round(duration_s)}
                runs.append(build_evidence(age_days, [(duration_s, 1e4 / duration_s)], race=race))
            else:
                speeds_mps = calculate_speed_mps(45, 0.96) * form * generator.normal(1, 0.01, 5)
                runs.append(build_evidence(age_days, list_repeat_parts(speeds_mps), hr=160))
    return runs
