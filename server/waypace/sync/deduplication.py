"""The one deduplication path, for files, the health store and the watch."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.form_tips.storage import add_missing_dynamics
from waypace.sync import workout_writes
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.matching import list_duplicate_ids
from waypace.sync.merging import merge_workouts
from waypace.sync.models import ImportFingerprint
from waypace.tracks.storage import load_track
from waypace.users.models import User
from waypace.workouts.models import Workout
from waypace.workouts.origin import is_from_device
from waypace.workouts.schemas import WorkoutFields


@dataclass(frozen=True)
class Duplicate:
    # None when the user has deleted the workout that this import duplicates.
    workout_id: UUID | None
    has_gained_values: bool = False


async def merge_into_duplicate(
    db_session: AsyncSession, user: User, incoming: IncomingWorkout
) -> Duplicate | None:
    """Return None if `incoming` is new. The caller holds `lock_user`."""
    duplicate_ids = await list_duplicate_ids(db_session, user.id, incoming)
    workout_id = next(filter(None, duplicate_ids), None)
    if workout_id is None:
        is_deleted_import = bool(duplicate_ids) and incoming.fields.source == "import"
        return Duplicate(workout_id=None) if is_deleted_import else None

    workout = await db_session.get_one(Workout, workout_id)
    query = select(ImportFingerprint).filter_by(workout_id=workout_id)
    fingerprints = list(await db_session.scalars(query))
    is_incoming_primary = _is_incoming_primary(incoming, workout, fingerprints)
    has_gained_values = await _merge_values(
        db_session, user, workout, incoming, is_incoming_primary
    )
    has_gained_values |= await add_missing_dynamics(db_session, workout_id, incoming.dynamics)
    if is_from_device(incoming.fields):
        fingerprint = _build_fingerprint(workout, incoming)
        if not any(_is_same_fingerprint(fingerprint, other) for other in fingerprints):
            db_session.add(fingerprint)
    else:
        # The workout now holds the user's own values, so it no longer counts as unedited.
        for fingerprint in fingerprints:
            fingerprint.workout_updated_at = None
    return Duplicate(workout_id, has_gained_values)


async def create_unique_workout(
    db_session: AsyncSession,
    user: User,
    incoming: IncomingWorkout,
    *,
    workout_id: UUID,
    updated_at: datetime,
) -> Workout:
    """Store a workout for which `merge_into_duplicate` found no existing one."""
    workout = await workout_writes.create_workout(
        db_session,
        user,
        workout_id=workout_id,
        fields=incoming.fields,
        track=incoming.track,
        updated_at=updated_at,
    )
    await add_missing_dynamics(db_session, workout.id, incoming.dynamics)
    if is_from_device(workout):
        fingerprint = _build_fingerprint(workout, incoming)
        fingerprint.workout_updated_at = updated_at
        db_session.add(fingerprint)
    return workout


def _is_incoming_primary(
    incoming: IncomingWorkout, workout: Workout, fingerprints: list[ImportFingerprint]
) -> bool:
    """The user's own version, or one with a stated sport, overrides an unedited device workout."""
    is_unedited = any(item.workout_updated_at == workout.updated_at for item in fingerprints)
    if not is_unedited:
        return False
    if workout.source != "import":
        return not is_from_device(incoming.fields)
    is_type_inferred = all(item.activity_type_id is None for item in fingerprints)
    return incoming.fields.source != "import" or (
        is_type_inferred and not incoming.is_type_inferred
    )


async def _merge_values(
    db_session: AsyncSession,
    user: User,
    workout: Workout,
    incoming: IncomingWorkout,
    is_incoming_primary: bool,
) -> bool:
    existing = IncomingWorkout(
        WorkoutFields.model_validate(workout), await load_track(db_session, workout.id)
    )
    primary, secondary = (incoming, existing) if is_incoming_primary else (existing, incoming)
    merged = await run_in_threadpool(merge_workouts, primary, secondary, user)
    if merged == existing:
        return False
    await workout_writes.update_workout(
        db_session,
        user,
        workout,
        values=dict(merged.fields),
        # A merge is not an edit, so an edit that a phone has yet to upload must still win.
        updated_at=workout.updated_at,
        track=None if merged.track == existing.track else merged.track,
    )
    return True


def _build_fingerprint(workout: Workout, incoming: IncomingWorkout) -> ImportFingerprint:
    return ImportFingerprint(
        user_id=workout.user_id,
        workout_id=workout.id,
        start_at=incoming.fields.start_at,
        duration_s=incoming.fields.duration_s,
        moving_s=incoming.fields.moving_s,
        activity_type_id=None if incoming.is_type_inferred else incoming.fields.activity_type_id,
    )


def _is_same_fingerprint(first: ImportFingerprint, second: ImportFingerprint) -> bool:
    names = ("start_at", "duration_s", "moving_s", "activity_type_id")
    return all(getattr(first, name) == getattr(second, name) for name in names)
