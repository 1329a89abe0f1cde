"""Restores the photos of an account archive, after its workouts."""

import re
from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.imports.errors import FileRefusedError
from waypace.imports.models import ImportItem
from waypace.imports.restoring.workout_ids import load_workout_ids
from waypace.kit.errors import InvalidFieldError
from waypace.kit.settings import Settings
from waypace.photos.encoding import encode_photo
from waypace.photos.models import Photo, PhotoSize
from waypace.photos.service import TooManyPhotosError, add_photo
from waypace.users.models import User
from waypace.workouts.models import Workout

UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
ARCHIVED_PHOTO_PATTERN = re.compile(
    rf"(?:^|/)photos/(?:profile|(?P<workout_id>{UUID_PATTERN}))/(?P<id>{UUID_PATTERN})\.jpg$"
)
ITEM_NAME = "photo"


@dataclass(frozen=True)
class ArchivedPhoto:
    id: UUID
    # None for the profile photo.
    workout_id: UUID | None
    jpegs_by_size: dict[PhotoSize, bytes]


def read_archived_photo(path: str, content: bytes) -> ArchivedPhoto:
    """`path` matches ARCHIVED_PHOTO_PATTERN. An archive is user input, so it is encoded again."""
    [(workout_id, photo_id)] = ARCHIVED_PHOTO_PATTERN.findall(path)
    try:
        jpegs_by_size = encode_photo(content)
    except InvalidFieldError as error:
        raise FileRefusedError("not_restored", str(error)) from error
    return ArchivedPhoto(UUID(photo_id), UUID(workout_id) if workout_id else None, jpegs_by_size)


async def restore_photo(
    db_session: AsyncSession, user: User, photo: ArchivedPhoto, settings: Settings
) -> list[ImportItem]:
    """A photo that this account has, or has removed while keeping its workout, is left out."""
    workout_id = None
    if photo.workout_id is not None:
        archived_ids = await load_workout_ids(db_session, user.id)
        workout_id = await db_session.scalar(
            select(Workout.id).filter_by(id=archived_ids.get(photo.workout_id))
        )
        if workout_id is None:
            return [ImportItem(name=ITEM_NAME, outcome="skipped", skip_reason="not_restored")]
    photo_id = uuid5(workout_id or user.id, str(photo.id))
    query = select(Photo.id).filter_by(user_id=user.id, workout_id=workout_id)
    known_ids = set(await db_session.scalars(query))
    if photo.workout_id is not None:
        # The ids that these photos got if the archive's account had restored them from this one.
        known_ids |= {uuid5(photo.workout_id, str(known_id)) for known_id in known_ids}
    is_known = photo.id in known_ids or photo_id in known_ids
    if is_known or (workout_id is None and user.photo_id is not None):
        return []
    try:
        await add_photo(
            db_session,
            settings,
            photo.jpegs_by_size,
            photo_id=photo_id,
            user_id=user.id,
            workout_id=workout_id,
        )
    except TooManyPhotosError:
        return [ImportItem(name=ITEM_NAME, outcome="skipped", skip_reason="not_restored")]
    return [ImportItem(name=ITEM_NAME, outcome="restored", workout_id=workout_id)]
