from dataclasses import dataclass, field
from functools import cached_property
from hashlib import sha256
from uuid import UUID

from waypace.form_tips.schemas import RunningDynamics
from waypace.tracks.schemas import Track
from waypace.workouts.schemas import WorkoutFields


@dataclass
class IncomingWorkout:
    """One copy of a workout, from a sync or a file. Its fields have origins."""

    fields: WorkoutFields
    track: Track | None
    dynamics: RunningDynamics = field(default_factory=RunningDynamics)
    is_damaged: bool = False
    # The workout's id when Waypace exported it.
    exported_workout_id: UUID | None = None

    @property
    def is_type_inferred(self) -> bool:
        """The file named no sport, so the workout matches any activity family."""
        return self.fields.get_origin("activity_type_id") == "calculated"

    @cached_property
    def digest(self) -> str:
        track_json = self.track.model_dump_json() if self.track else ""
        return sha256((self.fields.model_dump_json() + track_json).encode()).hexdigest()
