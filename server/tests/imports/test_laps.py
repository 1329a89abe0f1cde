import json

import pytest
from typer.testing import CliRunner

from tests.imports.activity_files import (
    FIT_START,
    analyze_file,
    build_fit,
    build_tcx,
    build_tcx_lap,
    encode_fit_message,
    encode_fit_records,
    encode_fit_session,
    format_time,
)
from waypace.cli import app as cli_app
from waypace.imports.formats.fit_laps import read_fit_laps
from waypace.imports.formats.fit_messages import read_message_stream, read_whole_file
from waypace.workouts.steps import SpeedRange, WorkoutStep


def encode_lap(second, duration_s, **values):
    totals = {"total_elapsed_time": duration_s, "total_timer_time": duration_s}
    return encode_fit_message(
        "lap", start_time=FIT_START + second, total_distance=4 * duration_s, **totals | values
    )


def build_lapped_fit(*messages):
    session = encode_fit_session(total_elapsed_time=600, total_timer_time=600)
    return build_fit(encode_fit_records(), *messages, session)


def read_laps(*messages):
    [workout] = analyze_file(build_lapped_fit(*messages))
    return workout.laps


KILOMETER_STEP = encode_fit_message(
    "workout_step",
    message_index=0,
    intensity="active",
    duration_type="distance",
    duration_value=100_000,
    target_type="speed",
    custom_target_value_low=3_800,
    custom_target_value_high=4_100,
)


def test_a_lap_keeps_the_values_of_the_device():
    first, _ = read_laps(
        encode_lap(0, 250, total_timer_time=240.5, avg_heart_rate=161), encode_lap(250, 350)
    )

    assert (first.moving_s, first.distance_m, first.avg_hr) == (240.5, 1_000, 161)
    assert first.end_ms - first.start_ms == 250_000


def test_a_single_lap_is_the_workout_itself():
    assert read_laps(encode_lap(0, 600)) is None


@pytest.mark.parametrize("read_messages", [read_whole_file, read_message_stream])
def test_a_lap_gets_the_size_and_target_of_its_step(read_messages):
    content = build_lapped_fit(KILOMETER_STEP, encode_lap(0, 250, wkt_step_index=0))

    [lap] = read_fit_laps(read_messages(content))

    assert lap.step == WorkoutStep(
        kind="fast", distance_m=1_000, speed_range=SpeedRange(min_mps=3.8, max_mps=4.1)
    )


def test_the_parts_of_a_divided_step_have_no_size():
    laps = read_laps(
        KILOMETER_STEP, encode_lap(0, 125, wkt_step_index=0), encode_lap(125, 125, wkt_step_index=0)
    )

    assert [lap.step.distance_m for lap in laps] == [None, None]


def test_active_laps_are_repeats_only_beside_a_recovery():
    plain = read_laps(*(encode_lap(second, 300, intensity="interval") for second in (0, 300)))
    session = read_laps(
        encode_lap(0, 300, intensity="active"), encode_lap(300, 300, intensity="rest")
    )

    assert [lap.step for lap in plain] == [None, None]
    assert [lap.step.kind for lap in session] == ["fast", "recovery"]


def test_pressed_laps_replace_the_automatic_ones_that_they_overlap():
    laps = read_laps(
        *(encode_lap(second, 200, lap_trigger="distance") for second in (0, 200, 400)),
        encode_lap(0, 350, lap_trigger="manual"),
        encode_lap(350, 250, lap_trigger="manual"),
    )

    assert [lap.moving_s for lap in laps] == [350, 250]


def test_each_sport_of_a_multisport_file_has_its_own_laps():
    sessions = [
        encode_fit_session(second, sport, total_elapsed_time=300)
        for second, sport in ((0, "cycling"), (300, "running"))
    ]
    laps = [encode_lap(0, 100), encode_lap(100, 200), encode_lap(300, 180), encode_lap(480, 120)]

    workouts = analyze_file(build_fit(encode_fit_records(), *laps, *sessions))

    assert [[lap.moving_s for lap in item.laps] for item in workouts] == [[100, 200], [180, 120]]


def test_a_tcx_lap_beside_a_rest_is_a_repeat():
    def build_lap(second, intensity):
        totals = f"<TotalTimeSeconds>300</TotalTimeSeconds><Intensity>{intensity}</Intensity>"
        lap = build_tcx_lap(range(second, second + 301, 10), totals=totals)
        return lap.replace(f'StartTime="{format_time(0)}"', f'StartTime="{format_time(second)}"')

    [workout] = analyze_file(build_tcx(build_lap(0, "Active"), build_lap(300, "Resting")))

    assert [(lap.moving_s, lap.step.kind) for lap in workout.laps] == [
        (300, "fast"),
        (300, "recovery"),
    ]


def test_inspect_file_prints_the_laps(tmp_path):
    (tmp_path / "run.fit").write_bytes(build_lapped_fit(encode_lap(0, 250), encode_lap(250, 350)))

    result = CliRunner().invoke(cli_app, ["inspect-file", str(tmp_path / "run.fit")])

    [workout] = json.loads(result.stdout)
    assert [lap["movingS"] for lap in workout["laps"]] == [250, 350]
