from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from waypace.columns import UserId
from waypace.database import Base

DeviceKind = Literal["watch", "shoe", "hrSensor", "thirdPartyAccount"]
DeviceStatus = Literal["connected", "disconnected", "error"]


class Equipment(Base):
    """The phone generates `id`, so it is unique only together with `user_id`."""

    __abstract__ = True

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]


class Device(Equipment):
    """The state of one phone's connection to a watch, a sensor or another app."""

    __tablename__ = "devices"

    kind: Mapped[DeviceKind]
    status: Mapped[DeviceStatus]
    last_sync_at: Mapped[datetime | None]


class Shoe(Equipment):
    """A pair of shoes, with or without a sensor. `Workout.shoe_id` refers to it."""

    __tablename__ = "shoes"

    initial_distance_m: Mapped[float]
    is_retired: Mapped[bool]
    added_at: Mapped[datetime]
