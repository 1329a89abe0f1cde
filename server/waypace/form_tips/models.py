from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import WorkoutId
from waypace.kit.database import Base


class WorkoutDynamics(Base):
    """The running dynamics that a workout's own columns do not hold."""

    __tablename__ = "workout_dynamics"

    workout_id: Mapped[WorkoutId] = mapped_column(primary_key=True)
    ground_contact_ms: Mapped[float | None]
    vertical_oscillation_mm: Mapped[float | None]
