import asyncio
from typing import get_args

from sqlalchemy import select

from waypace.kit.jobs.job import JobContext
from waypace.photos.files import get_photo_path
from waypace.photos.models import Photo, PhotoSize

PHOTOS_PER_RUN = 1_000


async def delete_removed_photo_files(context: JobContext) -> None:
    query = select(Photo).where(Photo.is_removed, Photo.size_bytes > 0).limit(PHOTOS_PER_RUN)
    async with context.session_factory.begin() as db_session:
        for photo in await db_session.scalars(query):
            for size in get_args(PhotoSize):
                path = get_photo_path(context.settings, photo.user_id, photo.id, size)
                await asyncio.to_thread(path.unlink, missing_ok=True)
            photo.size_bytes = 0
