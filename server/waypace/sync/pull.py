"""Reads the changes that a phone has not seen."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.sync.epoch import SYNC_EPOCH_QUERY
from waypace.sync.schemas import Tombstone, WorkoutChanges
from waypace.users.models import User
from waypace.workouts.models import Workout, WorkoutTombstone
from waypace.workouts.schemas import WorkoutResponse


async def list_changes(
    db_session: AsyncSession, user: User, *, after_revision: int, limit: int
) -> WorkoutChanges:
    # `user.sync_revision` was read before these queries, so every revision up to it is committed.
    # It bounds both queries, which keeps a commit between them from being skipped.
    workout_query = (
        select(Workout)
        .where(
            Workout.user_id == user.id,
            Workout.revision.between(after_revision + 1, user.sync_revision),
        )
        .order_by(Workout.revision)
        .limit(limit)
    )
    workouts = (await db_session.scalars(workout_query)).all()
    last_revision = workouts[-1].revision if len(workouts) == limit else user.sync_revision
    tombstones = await db_session.scalars(
        select(WorkoutTombstone).where(
            WorkoutTombstone.user_id == user.id,
            WorkoutTombstone.revision.between(after_revision + 1, last_revision),
        )
    )
    return WorkoutChanges(
        sync_epoch=(await db_session.scalars(SYNC_EPOCH_QUERY)).one(),
        workouts=[WorkoutResponse.model_validate(workout) for workout in workouts],
        tombstones=[Tombstone.model_validate(tombstone) for tombstone in tombstones],
        last_revision=last_revision,
        has_more=last_revision < user.sync_revision,
    )


async def list_newest_workouts(
    db_session: AsyncSession, user_id: UUID, *, limit: int
) -> Sequence[Workout]:
    query = select(Workout).where(Workout.user_id == user_id).order_by(Workout.start_at.desc())
    return (await db_session.scalars(query.limit(limit))).all()
