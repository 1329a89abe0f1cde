from waypace.tracks.schemas import Track
from waypace.tracks.time_range import select_time_range
from waypace.workouts.models import Workout
from waypace.workouts.schemas import WorkoutFields


def apply_trim(track: Track, workout: Workout | WorkoutFields) -> Track | None:
    """Return the part of the stored `track` that `workout` keeps, or None if that has no points."""
    if workout.trim is None:
        return track
    start_ms = round(workout.start_at.timestamp() * 1000)
    return select_time_range(track, start_ms, start_ms + workout.duration_s * 1000)
