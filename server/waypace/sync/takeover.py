"""Joins the parts of a workout that a watch took over from the phone."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta

from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.track_joining import join_tracks
from waypace.tracks.measurement import measure_track
from waypace.tracks.schemas import Track
from waypace.tracks.time_range import select_time_range
from waypace.workouts.schemas import MAX_DURATION_S

# A watch with less than this fraction of the phone's distance in the same time had a sensor fault.
MIN_WATCH_DISTANCE_FRACTION = 0.9


def list_parts(copies: Sequence[IncomingWorkout]) -> list[IncomingWorkout]:
    """The phone's recording and the watch's workouts, the most trusted first. Else empty.

    The phone may have stayed behind, so the watch leads wherever both have points.
    """
    parts = [copy for copy in copies if copy.track and copy.fields.source == "gps"]
    watch_parts = [part for part in parts if part.fields.replaces_workout_id]
    phone_parts = [part for part in parts if not part.fields.replaces_workout_id]
    if not watch_parts or len(parts) < 2:
        return []
    has_fault = any(
        _has_missed_distance(watch, phone) for watch in watch_parts for phone in phone_parts
    )
    return phone_parts + watch_parts if has_fault else watch_parts + phone_parts


def join_parts(parts: Sequence[IncomingWorkout]) -> IncomingWorkout:
    """The first part, with the others' points outside its span and what they add to its totals."""
    fields = parts[0].fields
    base_track, *other_tracks = [part.track for part in parts if part.track]
    track = join_tracks(base_track, other_tracks)
    if track is base_track:
        return parts[0]
    before = measure_track(base_track, fields.activity_type_id)
    after = measure_track(track, fields.activity_type_id)
    lead_s = (base_track.t[0] - track.t[0]) / 1000
    tail_s = (track.t[-1] - base_track.t[-1]) / 1000
    duration_s = min(fields.duration_s + round(lead_s + tail_s), MAX_DURATION_S)
    distance_m = (fields.distance_m or 0) + after.distance_m - before.distance_m
    fields = fields.replace_values(
        start_at=fields.start_at - timedelta(seconds=lead_s),
        duration_s=duration_s,
        moving_s=min(fields.moving_s + round(after.moving_s - before.moving_s), duration_s),
        distance_m=round(distance_m, 1) or fields.distance_m,
        elev_gain_m=after.elev_gain_m and round(after.elev_gain_m, 1),
    )
    return replace(parts[0], fields=fields, track=track)


def _has_missed_distance(watch: IncomingWorkout, phone: IncomingWorkout) -> bool:
    def measure_distance_m(track: Track | None) -> float:
        return measure_track(track, phone.fields.activity_type_id).distance_m if track else 0

    overlap = (
        select_time_range(phone.track, watch.track.t[0], watch.track.t[-1])
        if phone.track and watch.track
        else None
    )
    watch_distance_m = watch.fields.distance_m or 0
    return watch_distance_m < MIN_WATCH_DISTANCE_FRACTION * measure_distance_m(overlap)
