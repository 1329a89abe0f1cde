"""What devices and shoes share: rows that a phone names and an account limits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId
from waypace.kit.database import Base
from waypace.kit.errors import ConflictError
from waypace.kit.schemas import ApiModel

MAX_EQUIPMENT_COUNT = 200


class Equipment(Base):
    """The phone generates `id`, so it is unique only together with `user_id`."""

    __abstract__ = True

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]


async def upsert_equipment(
    db_session: AsyncSession,
    model: type[Equipment],
    *,
    user_id: UUID,
    equipment_id: UUID,
    fields: ApiModel,
) -> None:
    count_query = select(func.count()).where(model.user_id == user_id, model.id != equipment_id)
    if (await db_session.execute(count_query)).scalar_one() >= MAX_EQUIPMENT_COUNT:
        raise ConflictError(
            f"an account can have at most {MAX_EQUIPMENT_COUNT} {model.__tablename__}",
            code="equipment_limit_reached",
        )
    values = fields.model_dump()
    await db_session.execute(
        insert(model)
        .values(user_id=user_id, id=equipment_id, **values)
        .on_conflict_do_update(index_elements=["user_id", "id"], set_=values)
    )
