import asyncio
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import ConflictError, NotFoundError
from waypace.kit.settings import Settings
from waypace.photos.files import write_photo_files
from waypace.photos.models import Photo, PhotoSize
from waypace.users.locking import lock_user
from waypace.users.models import User
from waypace.users.storage_quota import reserve_storage
from waypace.visibility.predicates import (
    build_user_visibility_predicate,
    build_visibility_predicate,
)
from waypace.workouts.models import Workout, WorkoutTombstone

MAX_PHOTOS_PER_WORKOUT = 4


class TooManyPhotosError(ConflictError):
    code = "too_many_photos"


async def add_photo(
    db_session: AsyncSession,
    settings: Settings,
    jpegs_by_size: dict[PhotoSize, bytes],
    *,
    photo_id: UUID,
    user_id: UUID,
    workout_id: UUID | None,
) -> None:
    """Does nothing for a known `photo_id`. Without a `workout_id` it becomes the profile photo."""
    await lock_user(db_session, user_id)
    if await db_session.get(Photo, photo_id) is not None:
        return
    if workout_id is None:
        await remove_photos(db_session, (Photo.user_id == user_id) & Photo.workout_id.is_(None))
        await db_session.execute(update(User).filter_by(id=user_id).values(photo_id=photo_id))
    else:
        workout_id = await _resolve_workout_id(db_session, user_id, workout_id)
        await _require_few_photos(db_session, workout_id)
    size_bytes = sum(map(len, jpegs_by_size.values()))
    await reserve_storage(db_session, user_id, size_bytes)
    db_session.add(
        Photo(id=photo_id, user_id=user_id, workout_id=workout_id, size_bytes=size_bytes)
    )
    await db_session.flush()
    await asyncio.to_thread(write_photo_files, settings, user_id, photo_id, jpegs_by_size)


async def _resolve_workout_id(db_session: AsyncSession, user_id: UUID, workout_id: UUID) -> UUID:
    """The photo of a duplicate goes to the workout into which it was merged."""
    tombstone = await db_session.get(WorkoutTombstone, (user_id, workout_id))
    query = select(Workout.id).filter_by(
        id=tombstone.merged_into_id if tombstone else workout_id, user_id=user_id
    )
    resolved_id = await db_session.scalar(query)
    if resolved_id is None:
        raise NotFoundError(f"workout {workout_id} does not exist")
    return resolved_id


async def _require_few_photos(db_session: AsyncSession, workout_id: UUID) -> None:
    query = select(func.count()).where(Photo.workout_id == workout_id, ~Photo.is_removed)
    if (await db_session.execute(query)).scalar_one() >= MAX_PHOTOS_PER_WORKOUT:
        message = f"a workout can have at most {MAX_PHOTOS_PER_WORKOUT} photos"
        raise TooManyPhotosError(message)


async def remove_photos(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """They are hidden at once, and a job deletes their files."""
    statement = update(Photo).where(condition, ~Photo.is_removed).values(is_removed=True)
    rows = await db_session.execute(statement.returning(Photo.id, Photo.user_id))
    for photo_id, user_id in rows.all():
        await db_session.execute(
            update(User).filter_by(id=user_id, photo_id=photo_id).values(photo_id=None)
        )


async def remove_workout_photos(db_session: AsyncSession, workout: Workout) -> None:
    await remove_photos(db_session, Photo.workout_id == workout.id)


async def get_visible_photo(db_session: AsyncSession, *, photo_id: UUID, viewer_id: UUID) -> Photo:
    """A photo has the visibility of its workout, or of its owner's profile."""
    is_profile_visible = build_user_visibility_predicate(Photo.user_id, viewer_id=viewer_id)
    photo = await db_session.scalar(
        select(Photo)
        .outerjoin(Workout)
        .where(Photo.id == photo_id, ~Photo.is_removed)
        .where(
            (Photo.workout_id.is_(None) & is_profile_visible)
            | build_visibility_predicate(Workout.user_id, Workout.privacy, viewer_id=viewer_id)
        )
    )
    if photo is None:
        raise NotFoundError(f"photo {photo_id} does not exist")
    return photo
