"""Writes all of an account's data as a zip archive. docs/archives.md describes its layout."""

from contextlib import suppress
from pathlib import Path
from time import monotonic
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.exports.account_tables import build_table_queries
from waypace.exports.archive_format import (
    ARCHIVED_WORKOUT_SUFFIX,
    ArchivedDynamics,
    ArchivedFields,
    ArchivedWorkout,
)
from waypace.exports.gpx import build_route_gpx, build_workout_gpx
from waypace.form_tips.storage import load_dynamics
from waypace.kit.database import SessionFactory
from waypace.kit.settings import Settings
from waypace.photos.files import get_photo_path
from waypace.photos.models import Photo
from waypace.routes.queries import select_own_routes
from waypace.tracks.storage import load_track
from waypace.workouts.models import Workout

UUID_LENGTH = 36
COMPRESSION_LEVEL = 3


async def extend_account_archive(
    session_factory: SessionFactory,
    settings: Settings,
    user_id: UUID,
    path: Path,
    *,
    time_limit_s: float,
) -> int | None:
    """Add what the zip at `path` lacks. Return its workout count, or None at the time limit."""
    deadline = monotonic() + time_limit_s
    with ZipFile(path, "a", ZIP_DEFLATED, compresslevel=COMPRESSION_LEVEL) as archive:
        async with session_factory() as db_session:
            if not archive.namelist():
                await _write_account_data(db_session, user_id, archive)
                await _write_photos(db_session, settings, archive, user_id, workout_id=None)
            query = select(Workout.id).filter_by(user_id=user_id).order_by(Workout.start_at)
            workout_ids = (await db_session.scalars(query)).all()
        written_ids = _list_written_ids(archive)
        for index, workout_id in enumerate(item for item in workout_ids if item not in written_ids):
            if index > 0 and monotonic() > deadline:
                return None
            async with session_factory() as db_session:
                if workout := await db_session.get(Workout, workout_id):
                    await _write_workout(db_session, workout, archive)
                    await _write_photos(db_session, settings, archive, user_id, workout_id)
        return len(_list_written_ids(archive))


def _list_written_ids(archive: ZipFile) -> set[UUID]:
    return {
        UUID(name.removesuffix(ARCHIVED_WORKOUT_SUFFIX)[-UUID_LENGTH:])
        for name in archive.namelist()
        if name.endswith(ARCHIVED_WORKOUT_SUFFIX)
    }


async def _write_account_data(db_session: AsyncSession, user_id: UUID, archive: ZipFile) -> None:
    for table_name, query in build_table_queries(user_id).items():
        rows = [dict(row) for row in (await db_session.execute(query)).mappings()]
        archive.writestr(f"account/{table_name}.json", to_json(rows, indent=2, by_alias=False))
    for route in await db_session.scalars(select_own_routes(user_id)):
        archive.writestr(f"routes/{route.id}.gpx", build_route_gpx(route, user_id))


async def _write_workout(db_session: AsyncSession, workout: Workout, archive: ZipFile) -> None:
    archived_workout = ArchivedWorkout(
        format_version=1,
        id=workout.id,
        workout=ArchivedFields.model_validate(workout),
        dynamics=ArchivedDynamics.model_validate(await load_dynamics(db_session, workout.id)),
        track=await load_track(db_session, workout.id),
    )
    stem = f"workouts/{workout.local_date}-{workout.id}"
    archive.writestr(
        stem + ARCHIVED_WORKOUT_SUFFIX, archived_workout.model_dump_json(by_alias=True)
    )
    if gpx := build_workout_gpx(workout, archived_workout.track):
        archive.writestr(f"{stem}.gpx", gpx)


async def _write_photos(
    db_session: AsyncSession,
    settings: Settings,
    archive: ZipFile,
    user_id: UUID,
    workout_id: UUID | None,
) -> None:
    """Those of a workout, or with a `workout_id` of None, the profile photo."""
    query = select(Photo.id).filter_by(user_id=user_id, workout_id=workout_id, is_removed=False)
    for photo_id in await db_session.scalars(query.order_by(Photo.created_at)):
        # The user can remove a photo while the archive is written.
        with suppress(FileNotFoundError):
            path = get_photo_path(settings, user_id, photo_id, "full")
            archive.write(path, f"photos/{workout_id or 'profile'}/{photo_id}.jpg", ZIP_STORED)
