from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.exports.archive_format import ARCHIVED_WORKOUT_SUFFIX
from waypace.imports.models import FileImport, ImportItem

UUID_LENGTH = 36


async def load_workout_ids(db_session: AsyncSession, user_id: UUID) -> dict[UUID, UUID]:
    """The report says which workout each file became, and a file's name has its archived id."""
    query = select(ImportItem.name, ImportItem.workout_id).join(FileImport)
    query = query.where(
        FileImport.user_id == user_id, ImportItem.name.endswith(ARCHIVED_WORKOUT_SUFFIX)
    )
    ids = {}
    for name, workout_id in await db_session.execute(query.order_by(ImportItem.position)):
        with suppress(ValueError):
            if workout_id is not None:
                ids[UUID(name.removesuffix(ARCHIVED_WORKOUT_SUFFIX)[-UUID_LENGTH:])] = workout_id
    return ids
