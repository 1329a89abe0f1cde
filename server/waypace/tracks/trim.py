from itertools import compress

from waypace.tracks.schemas import Track
from waypace.workouts.models import Workout
from waypace.workouts.schemas import WorkoutFields


def select_time_range(track: Track, start_ms: int, end_ms: int) -> Track | None:
    """Return the points from `start_ms` to `end_ms` inclusive, or None if there are none."""
    is_kept = [start_ms <= time_ms <= end_ms for time_ms in track.t]
    if not any(is_kept):
        return None
    columns = {
        name: list(compress(column, is_kept)) for name, column in track if isinstance(column, list)
    }
    return track.model_copy(update=columns)


def apply_trim(track: Track, workout: Workout | WorkoutFields) -> Track | None:
    """Return the part of the stored `track` that `workout` keeps, or None if that has no points."""
    if workout.trim is None:
        return track
    start_ms = round(workout.start_at.timestamp() * 1000)
    return select_time_range(track, start_ms, start_ms + workout.duration_s * 1000)
