from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import WorkoutId
from waypace.kit.database import Base


class WorkoutTrack(Base):
    """All points of one workout, untrimmed."""

    __tablename__ = "workout_tracks"

    workout_id: Mapped[WorkoutId] = mapped_column(primary_key=True)
    # A `Track` as the API sends it, so a download converts nothing. A new field of `Track` needs a
    # default, and any other change a migration of this column.
    gzipped_json: Mapped[bytes]
