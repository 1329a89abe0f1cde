"""Training Center XML."""

from math import nan

import numpy as np

from waypace.imports.formats.decoded import DecodedActivity
from waypace.imports.formats.laps import build_lap
from waypace.imports.formats.xml_document import Element, XmlDocument
from waypace.tracks.geo import FloatArray
from waypace.tracks.readings import average_readings
from waypace.workouts.laps import Lap
from waypace.workouts.steps import WorkoutStep

# Every lap starts a new Track element, so between laps only a longer gap is a pause.
MAX_GAP_BETWEEN_LAPS_S = 30
# Some apps write one Activity element for each period of movement in a session.
MAX_GAP_BETWEEN_FRAGMENTS_S = 600
SINGLE_SESSION_AUTHOR = "Google Fit"
# The Sport attribute allows only Running, Biking and Other, so exporters add these.
SPORT_PATHS = (
    "{*}Extensions//{*}ActivityType",
    "{*}Training/{*}Plan/{*}Name",
    "{*}Training/{*}Plan/{*}Extensions//{*}Sport/{*}Name",
)


def decode_tcx(document: XmlDocument) -> list[DecodedActivity]:
    courses = [
        DecodedActivity(
            samples=document.collect_samples(course.findall("{*}Track")),
            title=course.findtext("{*}Name", ""),
            is_course=True,
        )
        for course in document.root.findall("{*}Courses/{*}Course")
    ]
    sessions = _group_fragments(document, document.root.findall(".//{*}Activity"))
    return [_decode_session(document, fragments) for fragments in sessions] + courses


def _group_fragments(document: XmlDocument, activities: list[Element]) -> list[list[Element]]:
    """An activity that names its device is a recording of its own."""
    if SINGLE_SESSION_AUTHOR in document.root.findtext("{*}Author/{*}Name", ""):
        return [activities] if activities else []
    groups: list[list[Element]] = []
    previous_end_s, previous_sport = nan, None
    for activity in activities:
        start_time_s, sport = _read_start_time_s(document, activity), activity.get("Sport")
        is_adjacent = -1 <= start_time_s - previous_end_s <= MAX_GAP_BETWEEN_FRAGMENTS_S
        if is_adjacent and sport == previous_sport and activity.find("{*}Creator") is None:
            groups[-1].append(activity)
        else:
            groups.append([activity])
        times_s = document.collect_samples(activity.findall(".//{*}Track"))["time_s"]
        stated_end_s = start_time_s + _sum_moving_s(document, activity)
        previous_end_s, previous_sport = np.fmax.reduce(times_s, initial=stated_end_s), sport
    return groups


def _read_start_time_s(document: XmlDocument, activity: Element) -> float:
    lap = activity.find("{*}Lap")
    start_time = None if lap is None else lap.get("StartTime")
    return document.parse_time_s(start_time or activity.findtext("{*}Id"))


def _sum_moving_s(document: XmlDocument, activity: Element) -> float:
    durations = activity.findall("{*}Lap/{*}TotalTimeSeconds")
    return sum(document.parse_number(duration.text) for duration in durations)


def _list_sport_names(activity: Element) -> list[str]:
    return [activity.get("Sport", ""), *(activity.findtext(path, "") for path in SPORT_PATHS)]


def _decode_session(document: XmlDocument, fragments: list[Element]) -> DecodedActivity:
    activity = max(fragments, key=lambda fragment: _sum_moving_s(document, fragment))
    laps = [lap for fragment in fragments for lap in fragment.findall("{*}Lap")]
    tracks = [track for fragment in fragments for track in fragment.findall(".//{*}Track")]
    return DecodedActivity(
        samples=document.collect_samples(tracks),
        resume_times_s=_list_resume_times_s(document, laps),
        start_time_s=_read_start_time_s(document, fragments[0]),
        stated_totals=_sum_laps(document, laps),
        laps=_read_laps(document, laps),
        sport_names=_list_sport_names(activity),
        notes=activity.findtext("{*}Notes", ""),
        device_name=activity.findtext("{*}Creator/{*}Name", ""),
    )


def _list_resume_times_s(document: XmlDocument, laps: list[Element]) -> list[float]:
    resume_times_s = []
    previous_end_s = nan
    for lap in laps:
        for index, track in enumerate(lap.findall("{*}Track")):
            times_s = document.collect_samples([track])["time_s"]
            if len(times_s) == 0:
                continue
            # A track that overlaps the previous one holds another sensor's points.
            gap_s = times_s[0] - previous_end_s
            if (index > 0 and gap_s >= 0) or gap_s > MAX_GAP_BETWEEN_LAPS_S:
                resume_times_s.append(times_s[0])
            previous_end_s = times_s[-1]
    return resume_times_s


def _read_laps(document: XmlDocument, elements: list[Element]) -> list[Lap]:
    """The format knows only active and resting laps, so a repeat is an active lap beside a rest."""
    rest_flags = [element.findtext("{*}Intensity") == "Resting" for element in elements]
    laps = []
    for index, element in enumerate(elements):
        start_time_s = document.parse_time_s(element.get("StartTime"))
        moving_s = document.parse_number(element.findtext("{*}TotalTimeSeconds"))
        times_s = document.collect_samples(element.findall("{*}Track"))["time_s"]
        step = None
        if any(rest_flags[max(index - 1, 0) : index + 2]):
            step = WorkoutStep(kind="recovery" if rest_flags[index] else "fast")
        laps.append(
            build_lap(
                start_time_s=start_time_s,
                elapsed_s=float(np.fmax.reduce(times_s - start_time_s, initial=moving_s)),
                moving_s=moving_s,
                distance_m=document.parse_number(element.findtext("{*}DistanceMeters")),
                avg_hr=document.parse_number(element.findtext("{*}AverageHeartRateBpm/{*}Value")),
                is_automatic=element.findtext("{*}TriggerMethod", "Manual") != "Manual",
                step=step,
            )
        )
    return [lap for lap in laps if lap]


def _sum_laps(document: XmlDocument, laps: list[Element]) -> dict[str, float]:
    def read_column(path: str) -> FloatArray:
        return np.array([document.parse_number(lap.findtext(path)) for lap in laps], dtype=float)

    durations_s = read_column("{*}TotalTimeSeconds")
    cadences = np.fmax(read_column("{*}Cadence"), read_column("{*}Extensions//{*}AvgRunCadence"))
    heart_rates = np.fmax(
        read_column("{*}AverageHeartRateBpm/{*}Value"), read_column("{*}HeartRateBpm")
    )
    return {
        "moving_s": float(durations_s.sum()),
        "distance_m": float(np.nansum(read_column("{*}DistanceMeters"))),
        "calories": float(np.nansum(read_column("{*}Calories"))),
        "avg_hr": average_readings(heart_rates, durations_s) or nan,
        "avg_cadence": average_readings(cadences, durations_s) or nan,
    }
