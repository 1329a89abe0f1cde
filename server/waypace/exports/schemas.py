from datetime import datetime
from typing import Literal
from uuid import UUID

from waypace.kit.schemas import ApiModel

WAYPACE_NAMESPACE = "urn:waypace:gpx:1"

ExportStatus = Literal["preparing", "ready", "failed"]


class AccountExportResponse(ApiModel):
    id: UUID
    status: ExportStatus
    created_at: datetime
    expires_at: datetime
    size_bytes: int | None
    workout_count: int | None
