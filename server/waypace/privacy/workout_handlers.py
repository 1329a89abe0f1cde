import numpy as np
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.privacy.redaction import decode_valid_segments
from waypace.privacy.service import protect_positions
from waypace.workouts.events import WorkoutSaved


async def create_zones_for_workout(db_session: AsyncSession, event: WorkoutSaved) -> None:
    """Uses the summary polyline: it is filtered and trimmed, and it is what other users see."""
    workout = event.workout
    if workout.privacy == "private" or not event.has_changed("privacy", "summary_polyline"):
        return
    segments = decode_valid_segments(workout.summary_polyline or "")
    if segments:
        start_and_end = np.array([segments[0][0], segments[-1][-1]])
        await protect_positions(db_session, workout.user_id, start_and_end)
