# SLOT: the feature owner replaces this file.
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.workouts.schemas import WorkoutFields


async def merge_into_duplicate(
    db_session: AsyncSession, user: User, fields: WorkoutFields, track: Track | None
) -> UUID | None:
    return None
