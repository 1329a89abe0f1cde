from datetime import datetime
from typing import Literal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId, WorkoutId
from waypace.kit.database import Base
from waypace.workouts.models import Workout

RaceDistance = Literal["1k", "mile", "5k", "10k", "half", "marathon"]

RACE_DISTANCES_M: dict[RaceDistance, float] = {
    "1k": 1_000,
    "mile": 1_609.344,
    "5k": 5_000,
    "10k": 10_000,
    "half": 21_097.5,
    "marathon": 42_195,
}


class BestEffort(Base):
    """The fastest section of one race distance inside one run."""

    __tablename__ = "best_efforts"
    __table_args__ = (
        Index(None, "user_id", "race_distance", "duration_s", "start_at"),
        Index("ix_best_efforts_by_year", "user_id", "race_distance", "local_year", "duration_s"),
    )

    workout_id: Mapped[WorkoutId] = mapped_column(primary_key=True)
    race_distance: Mapped[RaceDistance] = mapped_column(primary_key=True)
    duration_s: Mapped[float]
    # Copies of the workout's values, so that a record is one index lookup.
    user_id: Mapped[UserId]
    start_at: Mapped[datetime]
    local_year: Mapped[int]


RUNNING_DISTANCE_M = Workout.distance_m - Workout.non_running_distance_m
# Finds a user's longest run without reading their other workouts.
Index("ix_workouts_running_distance", Workout.user_id, RUNNING_DISTANCE_M)
