from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId, WorkoutId
from waypace.kit.database import Base


class RunMeasurement(Base):
    """What one run says about fitness. Every run has a row, so that no read needs a track."""

    __tablename__ = "run_measurements"
    __table_args__ = (Index(None, "user_id"),)

    workout_id: Mapped[WorkoutId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    # The fitness score that the run proves. Null if it is no evidence.
    score: Mapped[float | None]
    # The score is from a race or from repeats.
    is_hard: Mapped[bool]
    # The grade-adjusted speed and the heart rate of a steady run.
    steady_speed_mps: Mapped[float | None]
    steady_hr: Mapped[float | None]
