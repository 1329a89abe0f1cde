import asyncio
import gzip
from uuid import UUID

from isal import igzip
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.tracks.models import WorkoutTrack
from waypace.tracks.schemas import Track


def encode_track(track: Track) -> bytes:
    return igzip.compress(track.model_dump_json(by_alias=True).encode(), compresslevel=1, mtime=0)


def decode_track(gzipped_json: bytes) -> Track:
    return Track.model_validate_json(gzip.decompress(gzipped_json))


async def insert_track(db_session: AsyncSession, workout_id: UUID, track: Track) -> None:
    gzipped_json = await asyncio.to_thread(encode_track, track)
    await db_session.execute(
        insert(WorkoutTrack).values(workout_id=workout_id, gzipped_json=gzipped_json)
    )


async def replace_track(db_session: AsyncSession, workout_id: UUID, track: Track) -> None:
    await db_session.execute(delete(WorkoutTrack).filter_by(workout_id=workout_id))
    await insert_track(db_session, workout_id, track)


async def load_gzipped_track(db_session: AsyncSession, workout_id: UUID) -> bytes | None:
    return await db_session.scalar(
        select(WorkoutTrack.gzipped_json).filter_by(workout_id=workout_id)
    )


async def load_track(db_session: AsyncSession, workout_id: UUID) -> Track | None:
    gzipped_json = await load_gzipped_track(db_session, workout_id)
    return None if gzipped_json is None else await asyncio.to_thread(decode_track, gzipped_json)
