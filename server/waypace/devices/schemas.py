from uuid import UUID

from pydantic import Field

from waypace.devices.models import DeviceKind, DeviceStatus
from waypace.kit.schemas import ApiModel, Timestamp, UserText


class DeviceFields(ApiModel):
    kind: DeviceKind
    name: UserText = Field(min_length=1, max_length=250)
    status: DeviceStatus
    last_sync_at: Timestamp | None


class DeviceResponse(DeviceFields):
    id: UUID
