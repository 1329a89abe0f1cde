"""Writes GPX 1.1."""

import re
from collections.abc import Iterable, Iterator
from datetime import UTC, datetime
from itertools import groupby
from uuid import UUID
from xml.sax.saxutils import escape

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.exports.schemas import WAYPACE_NAMESPACE
from waypace.routes.models import Route
from waypace.tracks.measurement import MAX_ACCURACY_M
from waypace.tracks.polyline_codec import decode_polyline
from waypace.tracks.schemas import Track
from waypace.workouts.models import Workout
from waypace.workouts.trim import apply_trim

GPX_MEDIA_TYPE = "application/gpx+xml"
NAMESPACES = (
    'xmlns="http://www.topografix.com/GPX/1/1" '
    'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1" '
    'xmlns:gpxdata="http://www.cluetrust.com/XML/GPXDATA/1/0" '
    f'xmlns:waypace="{WAYPACE_NAMESPACE}"'
)
# The names that Garmin Connect and Strava write, and recognize.
SPORT_NAMES = {
    "Run": "running",
    "Trail run": "trail_running",
    "Walk": "walking",
    "Hike": "hiking",
    "Ride": "cycling",
    "Mountain bike ride": "mountain_biking",
    "Open water swim": "open_water_swimming",
}
# A device can start a lap before its first point, and end it after its last.
LAP_MARGIN_MS = 5_000
NON_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def build_workout_gpx(workout: Workout, stored_track: Track | None) -> str | None:
    """Return None for a workout without positions. Notes stay out: the file is for sharing."""
    track = apply_trim(stored_track, workout) if stored_track else None
    if track is None or not any(track.lat):
        return None
    activity_type = ACTIVITY_TYPES_BY_ID[workout.activity_type_id]
    # GPX counts the cadence of one leg.
    cadence_divisor = 2 if activity_type.is_on_foot else 1
    lines = [
        f"<trk><name>{_escape_text(workout.title)}</name>",
        f"<type>{_escape_text(SPORT_NAMES.get(activity_type.name, activity_type.name))}</type>",
        f"<extensions><waypace:workoutId>{workout.id}</waypace:workoutId></extensions>",
        *_format_segments(track, cadence_divisor),
        "</trk>",
        *_format_laps(workout, track),
    ]
    has_barometer = track.altitude_source == "barometer"
    return _build_document("Waypace with Barometer" if has_barometer else "Waypace", lines)


def build_route_gpx(route: Route, viewer_id: UUID) -> str:
    """Watches follow a track exactly, whereas they reroute between the points of a GPX route."""
    coordinates = decode_polyline(route.get_geometry(viewer_id).polyline)
    lines = [
        f"<trk><name>{_escape_text(route.name)}</name><trkseg>",
        *(f'<trkpt lat="{lat:.5f}" lon="{lng:.5f}"/>' for lat, lng in coordinates),
        "</trkseg></trk>",
    ]
    return _build_document("Waypace", lines)


def _build_document(creator: str, lines: Iterable[str]) -> str:
    declaration = '<?xml version="1.0" encoding="UTF-8"?>'
    root = f'<gpx version="1.1" creator="{creator}" {NAMESPACES}>'
    return "\n".join([declaration, root, *lines, "</gpx>\n"])


def _escape_text(text: str) -> str:
    return escape(NON_XML_CHARACTERS.sub("", text))


def _format_time(time_ms: int) -> str:
    time = datetime.fromtimestamp(time_ms / 1000, UTC)
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _format_laps(workout: Workout, kept_track: Track) -> Iterator[str]:
    """Cluetrust's gpxdata extension. A lap that the trim cuts is left out."""
    laps = workout.laps or []
    if workout.trim:
        first_ms, last_ms = kept_track.t[0] - LAP_MARGIN_MS, kept_track.t[-1] + LAP_MARGIN_MS
        laps = [lap for lap in laps if first_ms <= lap.start_ms and lap.end_ms <= last_ms]
    if not laps:
        return
    yield "<extensions>"
    for index, lap in enumerate(laps):
        yield (
            f"<gpxdata:lap><gpxdata:index>{index}</gpxdata:index>"
            f"<gpxdata:startTime>{_format_time(lap.start_ms)}</gpxdata:startTime>"
            f"<gpxdata:elapsedTime>{(lap.end_ms - lap.start_ms) / 1000}</gpxdata:elapsedTime>"
            f"<gpxdata:distance>{lap.distance_m or 0}</gpxdata:distance>"
            f'<gpxdata:summary name="timerTime" kind="max">{lap.moving_s}</gpxdata:summary>'
            f'<gpxdata:trigger kind="{"distance" if lap.is_automatic else "manual"}"/>'
            "</gpxdata:lap>"
        )
    yield "</extensions>"


def _format_segments(track: Track, cadence_divisor: int) -> Iterator[str]:
    usable_indexes = [
        index
        for index, position in enumerate(zip(track.lat, track.lng, strict=True))
        if None not in position
        and any(position)
        and (track.accuracy_m[index] or 0) <= MAX_ACCURACY_M
    ]
    for _, indexes in groupby(usable_indexes, key=lambda index: track.segment_index[index]):
        yield "<trkseg>"
        yield from (_format_point(track, index, cadence_divisor) for index in indexes)
        yield "</trkseg>"


def _format_point(track: Track, index: int, cadence_divisor: int) -> str:
    alt_m, hr, cadence = track.alt_m[index], track.hr[index], track.cadence[index]
    children = "" if alt_m is None else f"<ele>{alt_m:.2f}</ele>"
    children += f"<time>{_format_time(track.t[index])}</time>"
    sensors = f"<gpxtpx:hr>{hr}</gpxtpx:hr>" if hr else ""
    if cadence is not None:
        sensors += f"<gpxtpx:cad>{round(cadence / cadence_divisor)}</gpxtpx:cad>"
    if sensors:
        extension = f"<gpxtpx:TrackPointExtension>{sensors}</gpxtpx:TrackPointExtension>"
        children += f"<extensions>{extension}</extensions>"
    return f'<trkpt lat="{track.lat[index]:.7f}" lon="{track.lng[index]:.7f}">{children}</trkpt>'
