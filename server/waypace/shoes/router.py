from uuid import UUID

from fastapi import APIRouter, status
from sqlalchemy import delete, select

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.shoes.models import Shoe
from waypace.shoes.schemas import ShoeFields, ShoeResponse
from waypace.users.equipment import upsert_equipment

router = APIRouter(tags=["shoes"])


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
