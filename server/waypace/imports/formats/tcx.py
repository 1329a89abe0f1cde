"""Training Center XML."""

from math import nan

import numpy as np

from waypace.imports.formats.decoded import DecodedActivity
from waypace.imports.formats.xml_document import Element, XmlDocument
from waypace.tracks.geo import FloatArray
from waypace.tracks.readings import average_readings

# Every lap starts a new Track element, so between laps only a longer gap is a pause.
MAX_GAP_BETWEEN_LAPS_S = 30


def decode_tcx(document: XmlDocument) -> list[DecodedActivity]:
    courses = [
        DecodedActivity(
            samples=document.collect_samples(course.findall("{*}Track")),
            title=course.findtext("{*}Name", ""),
            is_course=True,
        )
        for course in document.root.findall("{*}Courses/{*}Course")
    ]
    activities = document.root.findall(".//{*}Activity")
    return [_decode_activity(document, activity) for activity in activities] + courses


def _decode_activity(document: XmlDocument, activity: Element) -> DecodedActivity:
    laps = activity.findall("{*}Lap")
    start_time = laps[0].get("StartTime") if laps else None
    return DecodedActivity(
        samples=document.collect_samples(activity.findall(".//{*}Track")),
        resume_times_s=_list_resume_times_s(document, laps),
        start_time_s=document.parse_time_s(start_time),
        stated_totals=_sum_laps(document, laps),
        sport_names=[activity.get("Sport", "")],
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
            if index > 0 or times_s[0] - previous_end_s > MAX_GAP_BETWEEN_LAPS_S:
                resume_times_s.append(times_s[0])
            previous_end_s = times_s[-1]
    return resume_times_s


def _sum_laps(document: XmlDocument, laps: list[Element]) -> dict[str, float]:
    def read_column(path: str) -> FloatArray:
        return np.array([document.parse_number(lap.findtext(path)) for lap in laps], dtype=float)

    durations_s = read_column("{*}TotalTimeSeconds")
    cadences = np.fmax(read_column("{*}Cadence"), read_column("{*}Extensions//{*}AvgRunCadence"))
    heart_rates = read_column("{*}AverageHeartRateBpm/{*}Value")
    return {
        "moving_s": float(durations_s.sum()),
        "distance_m": float(np.nansum(read_column("{*}DistanceMeters"))),
        "calories": float(np.nansum(read_column("{*}Calories"))),
        "avg_hr": average_readings(heart_rates, durations_s) or nan,
        "avg_cadence": average_readings(cadences, durations_s) or nan,
    }
