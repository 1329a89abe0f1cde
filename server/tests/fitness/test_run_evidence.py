import pytest

from tests.factories import build_workout_fields
from tests.fitness.generated_runs import list_repeat_parts, measure_run
from waypace.records.run_analysis import analyze_run


def test_a_hard_5k_inside_a_longer_run_gives_its_score():
    measurement = measure_run([(600, 2.5), (1_500, 10 / 3), (600, 2.5)])

    assert measurement.score == pytest.approx(38.3, abs=0.1)


def test_an_entered_result_gives_its_score():
    fields = build_workout_fields(source="manual", distance_m=5_000, duration_s=1_200)

    assert analyze_run(fields, None).measurement.score == pytest.approx(49.8, abs=0.1)


def test_repeats_give_the_score_whose_interval_pace_they_had():
    measurement = measure_run(list_repeat_parts([1_000 / 238] * 6))

    assert (measurement.score, measurement.is_hard) == (pytest.approx(49.8, abs=0.2), True)


def test_laps_give_the_repeats_of_a_run_without_a_track():
    lap = {"start_ms": 0, "end_ms": 0, "moving_s": 238, "distance_m": 1_000}
    fields = build_workout_fields(
        duration_s=3_600, distance_m=11_000, laps=[lap | {"step": {"kind": "fast"}}] * 6
    )

    assert analyze_run(fields, None).measurement.score == pytest.approx(49.8, abs=0.2)


def test_stops_at_traffic_lights_are_no_repeats():
    assert not measure_run([(300, 3), (30, 0)] * 6).is_hard


def test_a_drive_adds_nothing_to_the_score():
    measurement = measure_run([(1_800, 2.8), (200, 12)])

    assert measurement.score == pytest.approx(measure_run([(1_800, 2.8)]).score, abs=0.1)


def test_a_mistyped_result_is_no_evidence():
    fields = build_workout_fields(source="manual", distance_m=10_000, duration_s=1_400)

    assert analyze_run(fields, None).measurement.score is None


@pytest.mark.parametrize(
    "overrides", [{"is_excluded_from_records": True}, {"source": "import", "origins": {}}]
)
def test_an_excluded_run_or_a_guessed_sport_is_no_evidence(overrides):
    measurement = measure_run([(1_800, 3)], hr=140, **overrides)

    assert (measurement.score, measurement.steady_hr) == (None, None)


def test_a_steady_run_uphill_counts_at_its_grade_adjusted_speed():
    measurement = measure_run([(1_200, 2)], hr=140, gradient=0.05)

    assert (round(measurement.steady_speed_mps, 1), measurement.steady_hr) == (2.6, 140)


@pytest.mark.parametrize(
    ("parts", "hr"),
    [
        ([(1_100, 3)], 140),
        ([(2_000, 3)], [140] * 150 + [None] * 51),
        ([(90, 3), (90, 1.5)] * 10, 140),
    ],
    ids=["short", "readings for 75%", "run-walk"],
)
def test_other_runs_give_no_pace_at_a_heart_rate(parts, hr):
    assert measure_run(parts, hr=hr).steady_speed_mps is None
