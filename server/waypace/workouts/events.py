from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.tracks.schemas import Track
from waypace.tracks.storage import load_track
from waypace.users.models import User
from waypace.workouts.models import Workout


@dataclass
class WorkoutSaved:
    """A workout was created or updated in the current transaction."""

    user: User
    workout: Workout
    # Column names, plus "track" when the track was replaced. Every field for a new workout.
    changed_fields: set[str]
    track: Track | None
    is_new: bool = False

    def has_changed(self, *field_names: str) -> bool:
        return not self.changed_fields.isdisjoint(field_names)

    async def get_track(self, db_session: AsyncSession) -> Track | None:
        """Return the untrimmed track, loading it at most once for all handlers."""
        if self.track is None and self.workout.has_track:
            self.track = await load_track(db_session, self.workout.id)
        return self.track
