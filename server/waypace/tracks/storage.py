from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.tracks.models import WorkoutTrack
from waypace.tracks.schemas import Track


async def store_track(db_session: AsyncSession, workout_id: UUID, track: Track) -> None:
    """Store `track`, replacing any track that the workout has."""
    await db_session.execute(delete(WorkoutTrack).where(WorkoutTrack.workout_id == workout_id))
    await db_session.execute(insert(WorkoutTrack).values(workout_id=workout_id, **dict(track)))


async def load_track(db_session: AsyncSession, workout_id: UUID) -> Track | None:
    query = select(WorkoutTrack.__table__).where(WorkoutTrack.workout_id == workout_id)
    row = (await db_session.execute(query)).mappings().one_or_none()
    return None if row is None else Track.model_validate(dict(row))
