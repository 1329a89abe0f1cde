"""Builds activity files. Each describes a run due north at 4 m/s from START_AT."""

import io
import struct
from datetime import timedelta
from zipfile import ZIP_DEFLATED, ZipFile

from fitdecode import FIT_UTC_REFERENCE, profile
from fitdecode.utils import compute_crc

from tests.factories import METERS_PER_LATITUDE_DEGREE, START_AT
from waypace.imports.pipeline import read_file
from waypace.imports.stages.stage1_unpack import UnpackedFile

FIT_START = round(START_AT.timestamp()) - FIT_UTC_REFERENCE
FIT_MESSAGE_TYPES = {item.name: item for item in profile.MESSAGE_TYPES.values()}
TEN_MINUTES = range(0, 601, 10)


def calculate_lat(second):
    return 60.17 + 4 * second / METERS_PER_LATITUDE_DEGREE


def format_time(second):
    return (START_AT + timedelta(seconds=second)).isoformat()


def build_gpx_segment(seconds=TEN_MINUTES, extensions=""):
    points = (
        f'<trkpt lat="{calculate_lat(second)}" lon="24.94"><time>{format_time(second)}</time>'
        f"<extensions>{extensions}</extensions></trkpt>"
        for second in seconds
    )
    return f"<trkseg>{''.join(points)}</trkseg>"


def build_gpx_track(*segments, name="Harbour loop", sport="running"):
    body = "".join(segments) or build_gpx_segment()
    return f"<trk><name>{name}</name><type>{sport}</type>{body}</trk>"


def build_gpx_document(body):
    root = f'<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">{body}</gpx>'
    return f'<?xml version="1.0" encoding="UTF-8"?>{root}'.encode()


def build_gpx(seconds=TEN_MINUTES, extensions="", **track_options):
    segment = build_gpx_segment(seconds, extensions)
    return build_gpx_document(build_gpx_track(segment, **track_options))


def build_daily_gpx(day):
    return build_gpx([day * 86_400 + second for second in TEN_MINUTES])


def build_tcx_lap(*tracks, totals=""):
    track_elements = (
        "<Track>"
        + "".join(
            f"<Trackpoint><Time>{format_time(second)}</Time><Position>"
            f"<LatitudeDegrees>{calculate_lat(second)}</LatitudeDegrees>"
            "<LongitudeDegrees>24.94</LongitudeDegrees></Position>"
            "<HeartRateBpm><Value>150</Value></HeartRateBpm></Trackpoint>"
            for second in seconds
        )
        + "</Track>"
        for seconds in tracks
    )
    return f'<Lap StartTime="{format_time(0)}">{totals}{"".join(track_elements)}</Lap>'


def build_tcx(*laps):
    activity = f'<Activity Sport="Running">{"".join(laps)}</Activity>'
    body = f"<Activities>{activity}</Activities>"
    return f"<TrainingCenterDatabase>{body}</TrainingCenterDatabase>".encode()


def encode_fit_message(name, **values):
    """A definition and its data message. `values` are in the profile's units and enum names."""
    message_type = FIT_MESSAGE_TYPES[name]
    fields_by_name = {field.name: field for field in message_type.fields.values()}
    definition = struct.pack("<BBBHB", 0x40, 0, 0, message_type.mesg_num, len(values))
    data = b"\x00"
    for field_name, value in values.items():
        field = fields_by_name[field_name]
        if isinstance(value, str):
            value = next(number for number, label in field.type.enum.items() if label == value)
        numbers = value if isinstance(value, list) else [value]
        raw_values = [round((item + (field.offset or 0)) * (field.scale or 1)) for item in numbers]
        encoded = struct.pack(f"<{len(raw_values)}{field.base_type.fmt}", *raw_values)
        definition += bytes([field.def_num, len(encoded), field.base_type.identifier])
        data += encoded
    return definition + data


def encode_fit_records(seconds=TEN_MINUTES, start=FIT_START, **values):
    return b"".join(
        encode_fit_message(
            "record",
            timestamp=start + second,
            position_lat=calculate_lat(second) * 2**31 / 180,
            position_long=24.94 * 2**31 / 180,
            **values,
        )
        for second in seconds
    )


def encode_fit_session(second=0, sport="running", **values):
    return encode_fit_message("session", start_time=FIT_START + second, sport=sport, **values)


def encode_fit_timer(second, event_type):
    timestamp = FIT_START + second
    return encode_fit_message("event", timestamp=timestamp, event="timer", event_type=event_type)


def build_fit(*messages, **file_id):
    body = encode_fit_message("file_id", **{"type": "activity"} | file_id) + b"".join(messages)
    content = struct.pack("<BBHI4s", 12, 0x20, 2100, len(body), b".FIT") + body
    return content + struct.pack("<H", compute_crc(content))


def build_zip(contents_by_name):
    stream = io.BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return stream.getvalue()


def analyze_file(content):
    return read_file(UnpackedFile(content))
