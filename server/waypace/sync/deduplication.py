"""The one deduplication path, for files, the health store and the watch."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.form_tips.storage import add_missing_dynamics
from waypace.sync import workout_writes
from waypace.sync.fingerprints import add_fingerprint, is_workout_damaged
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.matching import list_duplicate_ids
from waypace.sync.merging import merge_copies
from waypace.sync.models import WorkoutCopy
from waypace.tracks.storage import decode_track, encode_track, load_track
from waypace.tracks.summary_polyline import has_same_ends
from waypace.users.models import User
from waypace.workouts.assumed_origins import read_workout_fields
from waypace.workouts.editing import reapply_edits
from waypace.workouts.models import Workout
from waypace.workouts.origin import is_from_device
from waypace.workouts.schemas import EditKey

# Further copies are merged but not stored, which bounds the cost of a merge.
MAX_COPY_COUNT = 10


@dataclass(frozen=True)
class Duplicate:
    # None when the user has deleted the workout that this import duplicates.
    workout_id: UUID | None
    has_gained_values: bool = False


async def merge_into_duplicate(
    db_session: AsyncSession, user: User, incoming: IncomingWorkout, *, copy_id: UUID
) -> Duplicate | None:
    """Return None if `incoming` is new. The caller holds `lock_user`."""
    duplicate_ids = await list_duplicate_ids(db_session, user.id, incoming, copy_id)
    workout_id = next(filter(None, duplicate_ids), None)
    if workout_id is None:
        is_deleted_import = bool(duplicate_ids) and incoming.fields.source == "import"
        return Duplicate(workout_id=None) if is_deleted_import else None

    workout = await db_session.get_one(Workout, workout_id)
    has_gained_values = await _add_copy(db_session, user, workout, incoming, copy_id)
    has_gained_values |= await add_missing_dynamics(db_session, workout_id, incoming.dynamics)
    if is_from_device(incoming.fields):
        await add_fingerprint(db_session, workout, incoming)
    return Duplicate(workout_id, has_gained_values)


async def create_unique_workout(
    db_session: AsyncSession,
    user: User,
    incoming: IncomingWorkout,
    *,
    workout_id: UUID,
    updated_at: datetime,
    edited_at: dict[EditKey, datetime] | None = None,
) -> Workout:
    """Store a workout for which `merge_into_duplicate` found no existing one."""
    workout = await workout_writes.create_workout(
        db_session,
        user,
        workout_id=workout_id,
        fields=incoming.fields,
        track=incoming.track,
        updated_at=updated_at,
        edited_at=edited_at,
    )
    await add_missing_dynamics(db_session, workout.id, incoming.dynamics)
    if is_from_device(workout):
        await add_fingerprint(db_session, workout, incoming)
    return workout


async def _add_copy(
    db_session: AsyncSession, user: User, workout: Workout, incoming: IncomingWorkout, copy_id: UUID
) -> bool:
    """Derive `workout` again with one more copy. Return whether that changed it."""
    current = IncomingWorkout(
        read_workout_fields(workout, user), await load_track(db_session, workout.id)
    )
    rows = (await db_session.scalars(select(WorkoutCopy).filter_by(workout_id=workout.id))).all()
    copies = await asyncio.to_thread(_decode_copies, rows)
    new_copies = {copy_id: incoming}
    if not copies:
        # Until its first merge, a workout is its own only copy.
        current.is_damaged = await is_workout_damaged(db_session, workout.id)
        copies, new_copies[workout.id] = [current], current
    if await asyncio.to_thread(lambda: incoming.digest in {copy.digest for copy in copies}):
        return False
    if len(copies) < MAX_COPY_COUNT:
        db_session.add_all(await asyncio.to_thread(_encode_copies, workout.id, new_copies))

    merged = await asyncio.to_thread(
        _merge_and_keep_edits, [*copies, incoming], current, workout, user
    )
    if merged.fields == current.fields and merged.track == current.track:
        return False
    track = None if merged.track == current.track else merged.track
    await workout_writes.update_workout(db_session, user, workout, merged.fields, track=track)
    return True


def _merge_and_keep_edits(
    copies: list[IncomingWorkout], current: IncomingWorkout, workout: Workout, user: User
) -> IncomingWorkout:
    merged = merge_copies(copies, user)
    fields = reapply_edits(current.fields, merged.fields, workout.edited_at, merged.track, user)
    gains_map = fields.summary_polyline and not current.fields.summary_polyline
    if workout.is_map_hidden or (gains_map and workout.privacy != "private"):
        fields = fields.replace_values(is_map_hidden=True)
    if workout.is_map_whole and not has_same_ends(
        workout.summary_polyline, fields.summary_polyline
    ):
        fields = fields.replace_values(is_map_whole=False)
    return IncomingWorkout(fields, merged.track)


def _decode_copies(rows: Sequence[WorkoutCopy]) -> list[IncomingWorkout]:
    return [
        IncomingWorkout(
            row.fields,
            decode_track(row.gzipped_track) if row.gzipped_track else None,
            is_damaged=row.is_damaged,
        )
        for row in rows
    ]


def _encode_copies(
    workout_id: UUID, copies_by_id: dict[UUID, IncomingWorkout]
) -> list[WorkoutCopy]:
    return [
        WorkoutCopy(
            workout_id=workout_id,
            copy_id=copy_id,
            fields=copy.fields,
            gzipped_track=encode_track(copy.track) if copy.track else None,
            is_damaged=copy.is_damaged,
        )
        for copy_id, copy in copies_by_id.items()
    ]
