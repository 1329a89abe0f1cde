"""Writes workouts. Every write takes a revision and runs the lifecycle handlers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.sync import lifecycle
from waypace.tracks.schemas import Track
from waypace.tracks.storage import insert_track, replace_track
from waypace.users.models import User
from waypace.workouts.assumed_origins import add_missing_origins
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout, WorkoutTombstone
from waypace.workouts.schemas import EditKey, WorkoutFields


async def allocate_revision(db_session: AsyncSession, user_id: UUID) -> int:
    """The row lock lasts until commit, so revisions become visible in ascending order."""
    result = await db_session.execute(
        update(User)
        .where(User.id == user_id)
        .values(sync_revision=User.sync_revision + 1)
        .returning(User.sync_revision)
        .execution_options(synchronize_session=False)
    )
    return result.scalar_one()


async def create_workout(
    db_session: AsyncSession,
    user: User,
    *,
    workout_id: UUID,
    fields: WorkoutFields,
    track: Track | None,
    updated_at: datetime,
    edited_at: dict[EditKey, datetime] | None = None,
) -> Workout:
    values = dict(add_missing_origins(fields, user))
    edited_at = edited_at or {}
    workout = Workout(
        id=workout_id,
        user_id=user.id,
        revision=await allocate_revision(db_session, user.id),
        updated_at=max([updated_at, *edited_at.values()]),
        base_updated_at=updated_at,
        edited_at=edited_at,
        has_track=track is not None,
        **values,
    )
    db_session.add(workout)
    await db_session.flush()
    if track is not None:
        await insert_track(db_session, workout.id, track)
    event = WorkoutSaved(user, workout, changed_fields=set(values), track=track, is_new=True)
    await lifecycle.handle_workout_saved(db_session, event)
    return workout


async def update_workout(
    db_session: AsyncSession,
    user: User,
    workout: Workout,
    fields: WorkoutFields,
    *,
    edited_at: dict[EditKey, datetime] | None = None,
    track: Track | None = None,
) -> None:
    """`edited_at` has the times of the user's changes. A `track` replaces the stored one."""
    workout.revision = await allocate_revision(db_session, user.id)
    if edited_at:
        workout.edited_at = workout.edited_at | edited_at
        workout.updated_at = max(workout.updated_at, *edited_at.values())
    values = dict(fields)
    changed_fields = {name for name, value in values.items() if getattr(workout, name) != value}
    for name in changed_fields:
        setattr(workout, name, values[name])
    if track is not None:
        workout.has_track = True
        workout.track_version += 1
        changed_fields.add("track")
        await replace_track(db_session, workout.id, track)
    await db_session.flush()
    event = WorkoutSaved(user, workout, changed_fields, track)
    await lifecycle.handle_workout_saved(db_session, event)


async def delete_workout(
    db_session: AsyncSession, user: User, workout: Workout
) -> WorkoutTombstone:
    """Delete the row; foreign keys cascade to everything that belongs to the workout."""
    await lifecycle.handle_workout_deleting(db_session, user, workout)
    await db_session.delete(workout)
    await db_session.flush()
    await lifecycle.handle_workout_deleted(db_session, workout)
    return await create_tombstone(db_session, user_id=user.id, workout_id=workout.id)


async def create_tombstone(
    db_session: AsyncSession, *, user_id: UUID, workout_id: UUID, merged_into_id: UUID | None = None
) -> WorkoutTombstone:
    tombstone = WorkoutTombstone(
        user_id=user_id,
        workout_id=workout_id,
        revision=await allocate_revision(db_session, user_id),
        merged_into_id=merged_into_id,
    )
    db_session.add(tombstone)
    await lifecycle.handle_tombstone_created(db_session, tombstone)
    return tombstone
