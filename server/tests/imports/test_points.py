import pytest

from tests.imports.activity_files import (
    FIT_START,
    TEN_MINUTES,
    analyze_file,
    build_fit,
    build_gpx,
    build_tcx,
    build_tcx_lap,
    calculate_lat,
    encode_fit_message,
    format_time,
)


def decode_workout(content):
    [workout] = analyze_file(content)
    return workout


def replace_times(content, wrong_seconds_by_second):
    for second, wrong_second in wrong_seconds_by_second.items():
        content = content.replace(format_time(second).encode(), format_time(wrong_second).encode())
    return content


@pytest.mark.parametrize(
    "wrong_seconds_by_second",
    [{100: 135}, {300: 5, 310: 15}, {200: 3_800, 210: 3_810}, {0: 455}, {600: 55}],
)
def test_wrong_timestamps_do_not_reorder_the_path(wrong_seconds_by_second):
    track = decode_workout(replace_times(build_gpx(), wrong_seconds_by_second)).track

    assert track.lat == [round(calculate_lat(second), 7) for second in TEN_MINUTES]


def test_a_wrong_fit_timestamp_does_not_reorder_the_path():
    records = [
        encode_fit_message(
            "record",
            timestamp=FIT_START + (255 if second == 100 else second),
            position_lat=calculate_lat(second) * 2**31 / 180,
            position_long=2**28,
        )
        for second in TEN_MINUTES
    ]

    track = decode_workout(build_fit(*records)).track

    assert track.lat == sorted(track.lat)


def test_laps_in_the_wrong_order_keep_their_times():
    laps = build_tcx_lap(range(200, 601, 10)), build_tcx_lap(range(0, 200, 10))

    assert decode_workout(build_tcx(*laps)).metrics.distance_m == 2_400


def test_a_sensor_in_its_own_trackpoints_joins_the_position_of_the_same_time():
    cadence_points = "".join(
        f"<Trackpoint><Time>{format_time(second)}</Time><Cadence>85</Cadence></Trackpoint>"
        for second in TEN_MINUTES
    )
    lap = build_tcx_lap(TEN_MINUTES).replace("</Lap>", f"<Track>{cadence_points}</Track></Lap>")

    metrics = decode_workout(build_tcx(lap)).metrics

    assert (metrics.distance_m, metrics.avg_cadence, metrics.moving_s) == (2_400, 170, 600)


@pytest.mark.parametrize(("gap_s", "expected_count"), [(120, 1), (3_600, 2)])
def test_only_adjacent_tcx_activities_form_one_workout(gap_s, expected_count):
    later_lap = build_tcx_lap([600 + gap_s, 700 + gap_s]).replace(
        format_time(0), format_time(600 + gap_s)
    )
    boundary = '</Activity><Activity Sport="Running">'

    items = analyze_file(build_tcx(build_tcx_lap(TEN_MINUTES), boundary, later_lap))

    assert len(items) == expected_count


@pytest.mark.parametrize(
    "options",
    [
        {"name": "Cycling 5/4/26 10:00 am"},
        {"name": "Evening Ride"},
        {"name": "Commute</name><extensions><activity>cycling</activity></extensions><name>"},
    ],
)
def test_a_gpx_sport_outside_the_type_element_is_read(options):
    workout = decode_workout(build_gpx(sport="", **options))

    assert (workout.activity_type_id, workout.is_type_inferred) == (4, False)


def test_a_track_dated_1970_is_offered_as_a_route():
    [route] = analyze_file(build_gpx().replace(b"2026-05-04", b"1970-01-01"))

    assert round(route.distance_m) == 2_400
