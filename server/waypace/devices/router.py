from uuid import UUID

from fastapi import APIRouter, status
from sqlalchemy import select

from waypace.auth.dependencies import CurrentUser
from waypace.devices.models import Device
from waypace.devices.schemas import DeviceFields, DeviceResponse
from waypace.kit.dependencies import DbSession
from waypace.users.equipment import upsert_equipment
from waypace.users.premium_gate import require_premium

router = APIRouter(tags=["devices"])


@router.get("/devices")
async def list_devices(user: CurrentUser, db_session: DbSession) -> list[DeviceResponse]:
    query = select(Device).filter_by(user_id=user.id).order_by(Device.name)
    return [DeviceResponse.model_validate(device) for device in await db_session.scalars(query)]


@router.put("/devices/{device_id}", status_code=status.HTTP_204_NO_CONTENT)
async def save_device(
    device_id: UUID, fields: DeviceFields, user: CurrentUser, db_session: DbSession
) -> None:
    """A device of kind `shoe` needs Premium, except to disconnect it."""
    if fields.kind == "shoe" and fields.status != "disconnected":
        require_premium(user)
    await upsert_equipment(
        db_session, Device, user_id=user.id, equipment_id=device_id, fields=fields
    )
