from datetime import datetime

from sqlalchemy.orm import Mapped

from waypace.users.equipment import Equipment


class Shoe(Equipment):
    """A pair of shoes, with or without a sensor. `Workout.shoe_id` refers to it."""

    __tablename__ = "shoes"

    initial_distance_m: Mapped[float]
    is_retired: Mapped[bool]
    added_at: Mapped[datetime]
