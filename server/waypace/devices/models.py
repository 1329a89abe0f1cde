from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped

from waypace.users.equipment import Equipment

DeviceKind = Literal["watch", "shoe", "hrSensor", "thirdPartyAccount"]
DeviceStatus = Literal["connected", "disconnected", "error"]


class Device(Equipment):
    """The state of one phone's connection to a watch, a sensor or another app."""

    __tablename__ = "devices"

    kind: Mapped[DeviceKind]
    status: Mapped[DeviceStatus]
    last_sync_at: Mapped[datetime | None]
