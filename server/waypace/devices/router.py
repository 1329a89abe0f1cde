from uuid import UUID

from fastapi import APIRouter, status
from sqlalchemy import delete, select

from waypace.auth.dependencies import CurrentUser
from waypace.database import DbSession
from waypace.devices.models import Device, Shoe
from waypace.devices.schemas import DeviceFields, DeviceResponse, ShoeFields, ShoeResponse
from waypace.devices.service import upsert_equipment
from waypace.premium.gate import require_premium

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


@router.get("/shoes")
async def list_shoes(user: CurrentUser, db_session: DbSession) -> list[ShoeResponse]:
    query = select(Shoe).filter_by(user_id=user.id).order_by(Shoe.added_at)
    return [ShoeResponse.model_validate(shoe) for shoe in await db_session.scalars(query)]


@router.put("/shoes/{shoe_id}", status_code=status.HTTP_204_NO_CONTENT)
async def save_shoe(
    shoe_id: UUID, fields: ShoeFields, user: CurrentUser, db_session: DbSession
) -> None:
    await upsert_equipment(db_session, Shoe, user_id=user.id, equipment_id=shoe_id, fields=fields)


@router.delete("/shoes/{shoe_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_shoe(shoe_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await db_session.execute(delete(Shoe).filter_by(user_id=user.id, id=shoe_id))
