from dataclasses import dataclass, field
from uuid import UUID

from waypace.form_tips.schemas import RunningDynamics
from waypace.tracks.schemas import Track
from waypace.workouts.schemas import WorkoutFields


@dataclass
class IncomingWorkout:
    """A workout that is about to be stored, from a sync or a file."""

    fields: WorkoutFields
    track: Track | None
    dynamics: RunningDynamics = field(default_factory=RunningDynamics)
    # The file named no sport, so the workout matches any activity family.
    is_type_inferred: bool = False
    is_damaged: bool = False
    # The workout's id when Waypace exported it.
    exported_workout_id: UUID | None = None
