"""FIT activities and courses."""

from dataclasses import replace
from math import inf, isnan

import numpy as np

from waypace.form_tips.schemas import DYNAMICS_RANGES
from waypace.imports.formats.decoded import (
    SAMPLE_DTYPE,
    DecodedActivity,
    Samples,
    drop_paused_rows,
    merge_simultaneous_rows,
)
from waypace.imports.formats.fit_device import resolve_device_name
from waypace.imports.formats.fit_heart_rate import iterate_heartbeats
from waypace.imports.formats.fit_laps import read_fit_laps
from waypace.imports.formats.fit_messages import (
    FIELD_NAMES,
    FitMessages,
    Message,
    get_number,
    read_column,
    read_fit_messages,
    validate_file_type,
)
from waypace.tracks.geo import FloatArray
from waypace.tracks.resampling import resample_readings
from waypace.workouts.schemas import MAX_DURATION_S

DEGREES_PER_SEMICIRCLE = 180 / 2**31
PHONE_APP_MANUFACTURERS = ("strava", "development", None)
TIMER_STOP_TYPES = ("stop", "stop_all", "stop_disable", "stop_disable_all")
DYNAMICS_FIELD_NAMES = {
    "ground_contact_ms": "stance_time",
    "vertical_oscillation_mm": "vertical_oscillation",
}


def decode_fit(content: bytes) -> list[DecodedActivity]:
    messages = read_fit_messages(content)
    file_id = messages.get_first("file_id")
    validate_file_type(file_id)
    pauses = _list_pauses(messages)
    records = _select_unpaused_records(messages, pauses)
    # Watches and bike computers have a barometer, or smooth their altitude to the same effect.
    has_barometer = file_id.get("manufacturer") not in PHONE_APP_MANUFACTURERS
    file_activity = DecodedActivity(
        resume_times_s=pauses[:, 1].tolist(),
        laps=read_fit_laps(messages),
        title=str(messages.get_first("course").get("name", "")),
        device_name=resolve_device_name(file_id),
        utc_offset_min=_read_utc_offset_min(messages.get_first("activity")),
        altitude_source="barometer" if has_barometer else "gps",
        has_timer_events=len(pauses) > 0,
        is_course=file_id.get("type") == "course",
        is_damaged=messages.is_damaged,
    )
    # A session is written last, so a truncated file has none.
    sessions = _list_sessions(messages) or [messages.get_first("sport")]
    return [
        _decode_session(
            file_activity, session, _select_session_records(records, session, next_session)
        )
        for session, next_session in zip(sessions, [*sessions[1:], {}], strict=True)
        if session.get("sport") != "transition"
    ]


def _list_sessions(messages: FitMessages) -> list[Message]:
    """Return the sessions in start order. A repeated session replaces its earlier message."""
    sessions_by_key = {
        (str(session.get("start_time")), str(session.get("sport"))): session
        for session in messages.by_name["session"]
    }
    return sorted(
        sessions_by_key.values(), key=lambda session: get_number(session, "start_time", 0)
    )


def _list_pauses(messages: FitMessages) -> FloatArray:
    """Return (stop, restart) rows of Unix times."""
    pauses = []
    stop_time_s = None
    for event in messages.by_name["event"]:
        time_s = get_number(event, "timestamp")
        if event.get("event") != "timer" or isnan(time_s):
            continue
        if event.get("event_type") in TIMER_STOP_TYPES and stop_time_s is None:
            stop_time_s = time_s
        elif event.get("event_type") == "start" and stop_time_s is not None:
            pauses.append((stop_time_s, time_s))
            stop_time_s = None
    return np.array(sorted(pauses), dtype=float).reshape(-1, 2)


def _select_unpaused_records(messages: FitMessages, pauses: FloatArray) -> Samples:
    records = np.empty(
        len(messages.by_name["record"]), [(name, float) for name in FIELD_NAMES["record"]]
    )
    for name in FIELD_NAMES["record"]:
        records[name] = read_column(messages.by_name["record"], name)
    # Of several records with one timestamp the last reading wins.
    records = merge_simultaneous_rows(records[::-1], "timestamp")[::-1]
    times_s = records["timestamp"]
    if heartbeats := sorted(iterate_heartbeats(messages.by_name["hr"])):
        beat_times_s, rates = np.array(heartbeats).T
        strap_hr = resample_readings(beat_times_s, rates, times_s)
        records["heart_rate"] = np.where(np.isnan(strap_hr), records["heart_rate"], strap_hr)
    return drop_paused_rows(records, times_s, pauses)


def _select_session_records(records: Samples, session: Message, next_session: Message) -> Samples:
    start_time_s = get_number(session, "start_time")
    if isnan(start_time_s):
        return records
    # Some devices leave pauses out of total_elapsed_time, so it cannot mark the end.
    end_time_s = min(get_number(next_session, "start_time", inf), start_time_s + MAX_DURATION_S)
    times_s = records["timestamp"]
    return records.compress((times_s >= start_time_s) & (times_s <= end_time_s))


def _decode_session(
    file_activity: DecodedActivity, session: Message, records: Samples
) -> DecodedActivity:
    sport, sub_sport = session.get("sport", "generic"), session.get("sub_sport", "generic")
    sport_names = [f"{sport} {sub_sport}", str(sub_sport), str(sport)]
    return replace(
        file_activity,
        samples=_convert_to_samples(records),
        start_time_s=get_number(session, "start_time"),
        stated_totals=_read_totals(session, records) | _read_dynamics(session, records),
        # A number here is a sport that the profile lacks, and must not be read as Strava's.
        sport_names=[name for name in sport_names if not name.isdigit()]
        + ([] if sport == "generic" else ["workout"]),
    )


def _convert_to_samples(records: Samples) -> Samples:
    samples = np.empty(len(records), SAMPLE_DTYPE)
    samples["time_s"] = records["timestamp"]
    samples["lat"] = np.round(records["position_lat"] * DEGREES_PER_SEMICIRCLE, 7)
    samples["lng"] = np.round(records["position_long"] * DEGREES_PER_SEMICIRCLE, 7)
    samples["alt_m"] = records["enhanced_altitude"]
    samples["accuracy_m"] = records["gps_accuracy"]
    samples["hr"] = records["heart_rate"]
    samples["cadence"] = records["cadence"] + np.nan_to_num(records["fractional_cadence"])
    samples["stride_m"] = records["step_length"] / 1000
    samples["distance_m"] = records["distance"]
    return samples


def _read_totals(session: Message, records: Samples) -> dict[str, float]:
    cadence = get_number(session, "avg_cadence")
    return {
        "duration_s": get_number(session, "total_elapsed_time"),
        "moving_s": get_number(session, "total_timer_time"),
        "distance_m": get_number(session, "total_distance"),
        "elev_gain_m": get_number(session, "total_ascent"),
        "calories": get_number(session, "total_calories"),
        "avg_hr": get_number(session, "avg_heart_rate"),
        "avg_cadence": cadence + get_number(session, "avg_fractional_cadence", 0),
        "avg_stride_m": get_number(session, "avg_step_length") / 1000,
    }


def _read_dynamics(session: Message, records: Samples) -> dict[str, float]:
    """A session average that is missing or implausible comes from the records instead."""
    dynamics = {}
    for name, field_name in DYNAMICS_FIELD_NAMES.items():
        minimum, maximum = DYNAMICS_RANGES[name]
        readings = records[field_name]
        readings = readings[(readings >= minimum) & (readings <= maximum)]
        if minimum <= (average := get_number(session, f"avg_{field_name}")) <= maximum:
            dynamics[name] = average
        elif len(readings):
            dynamics[name] = float(readings.mean())
    return dynamics


def _read_utc_offset_min(activity: Message) -> int | None:
    """Devices without a time zone write an offset of 0, so 0 counts as unknown."""
    offset_s = get_number(activity, "local_timestamp") - get_number(activity, "timestamp")
    if isnan(offset_s):
        return None
    quarter_hour_count = round(offset_s / 900)
    return quarter_hour_count * 15 if quarter_hour_count else None
