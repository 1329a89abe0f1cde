import numpy as np
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.routes.redaction import protect_positions
from waypace.tracks.geo import FloatArray, calculate_length_m
from waypace.tracks.summary_polyline import decode_valid_segments
from waypace.visibility.workout_maps import can_show_whole_map
from waypace.visibility.zones import delete_zones_of_workout, load_zones_of_others
from waypace.workouts.events import WorkoutSaved

MIN_SEGMENT_LENGTH_M = 100
MAP_SHARING_FIELDS = ("privacy", "summary_polyline", "is_map_hidden", "is_map_whole")


async def create_zones_for_workout(db_session: AsyncSession, event: WorkoutSaved) -> None:
    """Uses the summary polyline: it is filtered and trimmed, and it is what other users see."""
    workout = event.workout
    if workout.privacy == "private" or not event.has_changed(*MAP_SHARING_FIELDS):
        return
    if workout.is_map_whole:
        zones = await load_zones_of_others(
            db_session, user_id=workout.user_id, workout_id=workout.id
        )
        if can_show_whole_map(workout, zones):
            await delete_zones_of_workout(db_session, workout.id)
            return
    segments = decode_valid_segments(workout.summary_polyline or "")
    if segments:
        end_points = _list_end_points(segments)
        await protect_positions(db_session, workout.user_id, end_points, workout_id=workout.id)


def _list_end_points(segments: list[FloatArray]) -> FloatArray:
    """Bad first or last fixes form a short segment far away; the real end is then the next one."""
    long_segments = [
        segment for segment in segments if calculate_length_m(segment) >= MIN_SEGMENT_LENGTH_M
    ] or segments
    return np.array([segments[0][0], segments[-1][-1], long_segments[0][0], long_segments[-1][-1]])
