"""Who gets which part of a shared workout's map.

A cut line and the workout's totals together reveal the point inside the zone, and the line alone
reveals the neighbourhood. So a cut line goes to friends only.
"""

from typing import NamedTuple

from waypace.visibility.redaction import Circle, redact_summary_polyline
from waypace.workouts.models import Workout


class SharedMap(NamedTuple):
    polyline: str | None
    is_whole: bool = False


def build_shared_map(workout: Workout, zones: tuple[Circle, ...], *, is_friend: bool) -> SharedMap:
    if workout.summary_polyline is None or workout.is_map_hidden or workout.privacy == "private":
        return SharedMap(None)
    is_whole = can_show_whole_map(workout, zones)
    if not is_whole and not is_friend:
        return SharedMap(None)
    return SharedMap(redact_summary_polyline(workout.summary_polyline, zones), is_whole)


def can_show_whole_map(workout: Workout, zones: tuple[Circle, ...]) -> bool:
    """The owner has chosen it, and the line touches none of `zones`."""
    if not workout.is_map_whole or workout.is_map_hidden or workout.privacy != "public":
        return False
    polyline = workout.summary_polyline or ""
    return redact_summary_polyline(polyline, zones) == redact_summary_polyline(polyline, ())
