from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId, WorkoutId
from waypace.kit.database import Base


class RunFootprint(Base):
    """The grid cells that one run passes through."""

    __tablename__ = "run_footprints"

    workout_id: Mapped[WorkoutId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    cell_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))


class RunMapCell(Base):
    """A grid cell that the user has run in, and the one run that the map draws for it."""

    __tablename__ = "run_map_cells"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    cell_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    workout_id: Mapped[WorkoutId] = mapped_column(index=True)
