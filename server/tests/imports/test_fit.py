import pytest
from fitdecode.utils import compute_crc

from tests.imports.activity_files import (
    FIT_START,
    analyze_file,
    build_fit,
    encode_fit_message,
    encode_fit_records,
    encode_fit_session,
    encode_fit_timer,
)
from waypace.imports.formats.fit_messages import read_message_stream, read_whole_file


def decode_workout(*messages, **file_id):
    [workout] = analyze_file(build_fit(*messages, **file_id))
    return workout


def test_stated_totals_are_kept():
    session = encode_fit_session(total_distance=2_500, total_timer_time=590, total_ascent=12)

    metrics = decode_workout(encode_fit_records(), session).metrics

    assert metrics.distance_m == 2_500
    assert metrics.moving_s == 590
    assert metrics.elev_gain_m == 12


def test_records_between_timer_events_do_not_count():
    timer_events = encode_fit_timer(100, "stop_all"), encode_fit_timer(300, "start")

    metrics = decode_workout(encode_fit_records(), *timer_events, encode_fit_session()).metrics

    assert metrics.moving_s == 400
    assert metrics.distance_m == 1_600


@pytest.mark.parametrize(
    ("sport", "cadence", "fraction", "expected_cadence"),
    [("running", 84, 0.5, 169), ("running", 170, 0, 170), ("cycling", 84, 0, 84)],
)
def test_cadence_is_steps_per_minute_on_foot(sport, cadence, fraction, expected_cadence):
    records = encode_fit_records(cadence=cadence, fractional_cadence=fraction)

    workout = decode_workout(records, encode_fit_session(sport=sport))

    assert workout.metrics.avg_cadence == expected_cadence


def test_a_multisport_file_gives_one_workout_per_sport():
    sports_by_second = {0: "cycling", 200: "transition", 300: "running"}
    sessions = [encode_fit_session(*item) for item in sports_by_second.items()]

    workouts = analyze_file(build_fit(encode_fit_records(), *sessions))

    summaries = [(workout.activity_type_id, workout.metrics.distance_m) for workout in workouts]
    assert summaries == [(4, 800), (1, 1_200)]


def test_a_track_with_device_relative_times_is_offered_as_a_route():
    [route] = analyze_file(build_fit(encode_fit_records(start=17_000_000)))

    assert round(route.distance_m) == 2_400


def test_device_relative_times_without_positions_are_refused():
    records = (encode_fit_message("record", timestamp=17_000_000 + second) for second in (0, 600))

    [error] = analyze_file(build_fit(*records))

    assert error.reason == "no_date"


def test_a_header_without_its_own_crc_decodes_natively():
    content = build_fit(encode_fit_records())
    content = b"\x0e" + content[1:12] + bytes(2) + content[12:-2]

    messages = read_whole_file(content + compute_crc(content).to_bytes(2, "little"))

    assert len(messages.by_name["record"]) == 61


def test_both_decoders_give_the_same_messages():
    session = encode_fit_session(avg_cadence=84, total_distance=2_400)
    content = build_fit(session, encode_fit_timer(9, "stop"), manufacturer="garmin", product=3113)

    native, streamed = read_whole_file(content).by_name, read_message_stream(content).by_name

    assert {name: native[name] for name in streamed} == streamed


def test_a_course_is_offered_as_a_route():
    [route] = analyze_file(build_fit(encode_fit_records(), type="course"))

    assert round(route.distance_m) == 2_400


def test_a_truncated_file_keeps_its_readable_part():
    [workout] = analyze_file(build_fit(encode_fit_records())[:-10])

    assert workout.metrics.duration_s == 590
    assert workout.activity.is_damaged is True


def test_a_file_that_panics_the_native_decoder_keeps_its_readable_part():
    description = encode_fit_message(
        "field_description", developer_data_index=0, field_definition_number=0, fit_base_type_id=85
    )
    # The definition and the data of a record with only that developer field, whose type is invalid.
    record = bytes([0x60, 0, 0, 20, 0, 0, 1, 0, 1, 0]) + bytes([0, 5])

    workout = decode_workout(encode_fit_records(), description, record)

    assert workout.metrics.duration_s == 600


def test_a_file_whose_data_size_was_never_written_keeps_its_records():
    content = build_fit(encode_fit_records())

    [workout] = analyze_file(content[:4] + bytes(4) + content[8:-2])

    assert workout.metrics.duration_s == 600
    assert workout.activity.is_damaged is True


@pytest.mark.parametrize("padding", [b"\n", bytes(512)], ids=["newline", "zeros"])
def test_padding_after_a_complete_file_is_not_damage(padding):
    [workout] = analyze_file(build_fit(encode_fit_records()) + padding)

    assert not workout.activity.is_damaged


def test_a_repeated_session_is_one_workout_with_all_records():
    workout = decode_workout(encode_fit_records(), encode_fit_session(), encode_fit_session())

    assert len(workout.track.t) == 61


@pytest.mark.parametrize(
    ("file_id", "expected_name"),
    [
        ({"manufacturer": "garmin", "product": 3113}, "Garmin Forerunner 945"),
        ({"manufacturer": "garmin", "product": 60_000}, "Garmin"),
        ({"manufacturer": "wahoo_fitness", "product": 28}, "Wahoo Fitness"),
    ],
)
def test_the_device_name_comes_from_the_product_table(file_id, expected_name):
    assert decode_workout(encode_fit_records(), **file_id).activity.device_name == expected_name


def test_an_implausible_dynamics_average_comes_from_the_records():
    session = encode_fit_session(avg_vertical_oscillation=0.1)

    workout = decode_workout(encode_fit_records(vertical_oscillation=80), session)

    assert workout.dynamics.vertical_oscillation_mm == 80


def test_stored_heartbeats_attach_to_the_records():
    anchor = encode_fit_message("hr", timestamp=FIT_START, event_timestamp=403, filtered_bpm=100)
    # 405 s and 407 s on the strap's clock, in 1/1024 s modulo 4 s.
    packed_times = list((1_024 | 3_072 << 12).to_bytes(3, "little"))
    beats = encode_fit_message("hr", event_timestamp_12=packed_times, filtered_bpm=[110, 120])

    workout = decode_workout(encode_fit_records([0, 2, 4]), anchor, beats)

    assert workout.track.hr == [100, 110, 120]
