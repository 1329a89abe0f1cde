"""GPX 1.0 and 1.1."""

import re

import numpy as np

from waypace.exports.schemas import WAYPACE_NAMESPACE
from waypace.imports.formats.decoded import DecodedActivity
from waypace.imports.formats.laps import build_lap
from waypace.imports.formats.xml_document import Element, XmlDocument
from waypace.imports.sports import find_activity_type_id
from waypace.workouts.laps import Lap

# Handheld units start a new track whenever they are switched on again.
MAX_GAP_BETWEEN_TRACKS_S = 3600
# The suffix is Strava's convention for a device that has one.
BAROMETRIC_CREATOR_PATTERN = re.compile(r"with barometer|^apple health", re.IGNORECASE)
# Where apps state the sport besides the track's `type`: in the track, its metadata or the root.
SPORT_PATHS = (
    "{*}type",
    "{*}extensions//{*}activity",
    "{*}extensions//{*}activityType",
    "{*}extensions//{*}sport",
    "{*}extensions//{*}type",
    "{*}keywords",
)
# Runkeeper's "Running 6/10/25 9:00 am" and Strava's "Morning Ride".
SPORT_TITLE_PATTERN = re.compile(
    r"(\D+) \d+[-./]\d+[-./]\d+.*|(?:Morning|Lunch|Afternoon|Evening|Night) (\D+)"
)
# The elements of Garmin's TrackStatsExtension.
TOTAL_ELEMENT_NAMES = {
    "distance_m": "Distance",
    "moving_s": "TimerTime",
    "duration_s": "TotalElapsedTime",
    "elev_gain_m": "Ascent",
    "calories": "Calories",
}


def decode_gpx(document: XmlDocument) -> list[DecodedActivity]:
    routes = [
        DecodedActivity(
            samples=document.collect_samples([route]),
            title=_read_name(document, route),
            is_course=True,
        )
        for route in document.root.findall("{*}rte")
    ]
    return [_decode_tracks(document, tracks) for tracks in _group_tracks(document)] + routes


def _group_tracks(document: XmlDocument) -> list[list[Element]]:
    """Put a track together with the previous one if it continues the same workout."""
    groups: list[list[Element]] = []
    previous_end_s, previous_sport = np.nan, None
    for track in document.root.findall(".//{*}trk"):
        times_s = document.collect_samples(track.findall(".//{*}trkseg"))["time_s"]
        if len(times_s) == 0:
            continue
        is_standalone = bool(_read_totals(document, track))
        sport = find_activity_type_id([track.findtext("{*}type", "")])
        is_adjacent = 0 <= times_s[0] - previous_end_s <= MAX_GAP_BETWEEN_TRACKS_S
        if is_adjacent and sport == previous_sport and not is_standalone:
            groups[-1].append(track)
        else:
            groups.append([track])
        # NaN makes `is_adjacent` false for the next track.
        previous_end_s = np.nan if is_standalone else times_s[-1]
        previous_sport = sport
    return groups


def _decode_tracks(document: XmlDocument, tracks: list[Element]) -> DecodedActivity:
    segments = [
        document.collect_samples([segment])
        for track in tracks
        for segment in track.findall(".//{*}trkseg")
    ]
    creator = document.root.get("creator", "")
    return DecodedActivity(
        samples=np.concatenate(segments),
        resume_times_s=[np.fmin.reduce(segment["time_s"]) for segment in segments if len(segment)],
        stated_totals=_read_totals(document, tracks[0]),
        laps=_read_laps(document),
        sport_names=_list_sport_names(document, tracks[0]),
        title=_read_name(document, tracks[0]),
        notes=tracks[0].findtext("{*}desc", ""),
        device_name=re.split(r"https?:| with Barometer", creator)[0].strip(" -"),
        altitude_source="barometer" if BAROMETRIC_CREATOR_PATTERN.search(creator) else "gps",
        exported_workout_id=tracks[0].findtext(f".//{{{WAYPACE_NAMESPACE}}}workoutId", ""),
    )


def _list_sport_names(document: XmlDocument, track: Element) -> list[str]:
    parents = [track, *document.root.findall("{*}metadata"), document.root]
    names = [parent.findtext(path, "") for parent in parents for path in SPORT_PATHS]
    if samsung_type := document.root.findtext("{*}exerciseinfo/{*}exercisetype"):
        names.append(f"samsung {samsung_type}")
    if title_match := SPORT_TITLE_PATTERN.fullmatch(_read_name(document, track).strip()):
        names.append(title_match[1] or title_match[2])
    return names


def _read_name(document: XmlDocument, element: Element) -> str:
    return element.findtext("{*}name") or document.root.findtext("{*}metadata/{*}name", "")


def _read_laps(document: XmlDocument) -> list[Lap]:
    """Cluetrust's gpxdata extension, which Waypace writes too."""
    laps = (
        build_lap(
            start_time_s=document.parse_time_s(element.findtext("{*}startTime")),
            elapsed_s=document.parse_number(element.findtext("{*}elapsedTime")),
            moving_s=document.parse_number(element.findtext("{*}summary[@name='timerTime']")),
            distance_m=document.parse_number(element.findtext("{*}distance")),
            avg_hr=np.nan,
            is_automatic=element.find("{*}trigger[@kind='manual']") is None,
        )
        for element in document.root.findall("{*}extensions/{*}lap")
    )
    return [lap for lap in laps if lap]


def _read_totals(document: XmlDocument, track: Element) -> dict[str, float]:
    stats = track.find("{*}extensions/{*}TrackStatsExtension")
    if stats is None:
        return {}
    return {
        total_name: document.parse_number(stats.findtext("{*}" + element_name))
        for total_name, element_name in TOTAL_ELEMENT_NAMES.items()
    }
