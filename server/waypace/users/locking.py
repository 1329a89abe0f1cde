from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.users.models import User


async def lock_user(db_session: AsyncSession, user_id: UUID) -> None:
    """Serialize the transactions that read a user's data in order to write it.

    All features share this row lock, because saving a workout also changes plans, zones and routes.
    """
    await db_session.execute(
        select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    )
