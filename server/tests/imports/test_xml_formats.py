import pytest

from tests.imports.activity_files import (
    analyze_file,
    build_gpx,
    build_gpx_document,
    build_gpx_segment,
    build_gpx_track,
    build_tcx,
    build_tcx_lap,
)
from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.imports.errors import FileRefusedError


def decode_metrics(content):
    [workout] = analyze_file(content)
    return workout.metrics


def test_missing_totals_come_from_the_track():
    metrics = decode_metrics(build_gpx(extensions="<hr>150</hr>"))

    assert metrics.duration_s == 600
    assert metrics.distance_m == 2_400
    assert metrics.avg_hr == 150


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"\xef\xbb\xbf\r\n " + build_gpx(), id="leading whitespace"),
        pytest.param(build_gpx().decode().replace("UTF-8", "UTF-16").encode("utf-16"), id="UTF-16"),
        pytest.param(build_gpx().replace(b'"60.', b'"60,'), id="decimal comma"),
        pytest.param(build_gpx().replace(b"+00:00", b""), id="no time zone"),
        pytest.param(build_gpx([0, 500, 100, 200, 300, 400, 600]), id="a point out of order"),
        pytest.param(build_gpx([-900_000, *range(0, 601, 10)]), id="a stale first point"),
    ],
)
def test_exporter_quirks_give_the_same_result(content):
    [workout] = analyze_file(content)

    assert workout.metrics.duration_s == 600
    assert workout.metrics.distance_m == 2_400
    assert not workout.activity.is_damaged


def test_an_undeclared_prefix_keeps_its_heart_rate():
    assert decode_metrics(build_gpx(extensions="<ns3:hr>150</ns3:hr>")).avg_hr == 150


def test_a_new_gpx_segment_is_a_pause():
    segments = build_gpx_segment([0, 100]), build_gpx_segment([200, 300])

    metrics = decode_metrics(build_gpx_document(build_gpx_track(*segments)))

    assert metrics.duration_s == 300
    assert metrics.moving_s == 200
    assert metrics.distance_m == 800


def test_a_long_gap_without_movement_is_a_pause():
    content = build_gpx(range(0, 111, 10)).replace(b"T07:01", b"T07:21")

    assert decode_metrics(content).moving_s == 100


def test_a_long_gap_with_movement_is_lost_signal():
    assert decode_metrics(build_gpx([0, 1, 2, 3, 300, 301])).moving_s == 301


@pytest.mark.parametrize(("gap_s", "expected_count"), [(300, 1), (7_200, 2)])
def test_only_adjacent_gpx_tracks_form_one_workout(gap_s, expected_count):
    later_track = build_gpx_track(build_gpx_segment([600 + gap_s, 700 + gap_s]))

    assert len(analyze_file(build_gpx_document(build_gpx_track() + later_track))) == expected_count


@pytest.mark.parametrize(("sport", "expected_id"), [("9", 1), ("1", 4), ("Trail Running", 5)])
def test_sport_names_map_to_the_catalog(sport, expected_id):
    [workout] = analyze_file(build_gpx(sport=sport))

    assert workout.activity_type_id == expected_id
    assert workout.is_type_inferred is False


@pytest.mark.parametrize("sport", ["Canoe", "Handcycle", "Sail", "Skateboard", "Wheelchair"])
def test_another_strava_sport_at_running_speed_is_not_a_run(sport):
    [workout] = analyze_file(build_gpx(sport=sport))

    assert workout.activity_type_id not in RUN_ACTIVITY_TYPE_IDS


def test_an_unknown_sport_is_inferred_from_speed():
    [workout] = analyze_file(build_gpx(sport="other"))

    assert workout.activity_type_id == 1
    assert workout.is_type_inferred is True


def test_a_truncated_file_keeps_its_readable_part():
    content = build_gpx()

    [workout] = analyze_file(content[: content.index(b"<time>2026-05-04T07:05:10")])

    assert workout.metrics.duration_s == 300
    assert workout.activity.is_damaged is True


def test_entities_stay_unresolved(tmp_path):
    secret_path = tmp_path / "secret.txt"
    secret_path.write_text("secret")
    doctype = f'<!DOCTYPE gpx [<!ENTITY file SYSTEM "{secret_path.as_uri()}">]>'.encode()

    [workout] = analyze_file(build_gpx(name="Run&file;").replace(b"<gpx", doctype + b"<gpx"))

    assert workout.activity.title == "Run"


def test_a_document_with_too_many_nodes_is_refused():
    with pytest.raises(FileRefusedError, match="points or nodes"):
        analyze_file(build_gpx_document("<a/>" * 600_000))


def test_tcx_laps_add_up_to_the_stated_totals():
    totals = "<TotalTimeSeconds>290</TotalTimeSeconds><DistanceMeters>1000</DistanceMeters>"
    laps = build_tcx_lap([0, 300], totals=totals), build_tcx_lap([301, 600], totals=totals)

    metrics = decode_metrics(build_tcx(*laps))

    assert metrics.duration_s == 600
    assert metrics.moving_s == 580
    assert metrics.distance_m == 2_000


def test_a_second_tcx_track_in_a_lap_is_a_pause():
    assert decode_metrics(build_tcx(build_tcx_lap([0, 100], [110, 210]))).moving_s == 200


def test_a_new_tcx_lap_is_not_a_pause():
    laps = build_tcx_lap([0, 100]), build_tcx_lap([110, 210])

    assert decode_metrics(build_tcx(*laps)).moving_s == 210


def test_a_tcx_lap_without_points_is_a_workout():
    lap = build_tcx_lap(totals="<TotalTimeSeconds>1800</TotalTimeSeconds>")

    assert decode_metrics(build_tcx(lap)).duration_s == 1_800


def test_a_workout_over_48_hours_is_refused():
    [error] = analyze_file(build_gpx(range(0, 180_000, 3_600)))

    assert error.reason == "too_long"
