from uuid import UUID

from sqlalchemy import REAL, BigInteger, Double, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waypace.database import Base
from waypace.tracks.schemas import AltitudeSource


class WorkoutTrack(Base):
    """All points of one workout, untrimmed, as parallel arrays."""

    __tablename__ = "workout_tracks"

    workout_id: Mapped[UUID] = mapped_column(
        ForeignKey("workouts.id", ondelete="CASCADE"), primary_key=True
    )
    altitude_source: Mapped[AltitudeSource]
    t: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    segment_index: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    lat: Mapped[list[float | None]] = mapped_column(ARRAY(Double))
    lng: Mapped[list[float | None]] = mapped_column(ARRAY(Double))
    alt_m: Mapped[list[float | None]] = mapped_column(ARRAY(REAL))
    accuracy_m: Mapped[list[float | None]] = mapped_column(ARRAY(REAL))
    hr: Mapped[list[int | None]] = mapped_column(ARRAY(SmallInteger))
    cadence: Mapped[list[int | None]] = mapped_column(ARRAY(SmallInteger))
    stride_m: Mapped[list[float | None]] = mapped_column(ARRAY(REAL))
