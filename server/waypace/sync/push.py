"""Applies the mutations that a phone uploads."""

import asyncio
from datetime import UTC, datetime
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import InvalidFieldError, InvalidRequestError, build_field_errors
from waypace.sync import workout_writes
from waypace.sync.deduplication import create_unique_workout, merge_into_duplicate
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.merging import restore_measured_values, select_entered_values
from waypace.sync.models import AppliedMutation
from waypace.sync.schemas import (
    MUTATION_ADAPTER,
    CreateMutation,
    DeletedResult,
    EditMutation,
    MutationResult,
    RejectedResult,
    StoredResult,
    Tombstone,
    WorkoutMutation,
)
from waypace.users.models import User
from waypace.workouts.models import Workout, WorkoutTombstone
from waypace.workouts.schemas import EditableWorkoutFields, WorkoutFields, WorkoutResponse
from waypace.workouts.validation import validate_workout


async def push_mutation(
    db_session: AsyncSession, user: User, raw_mutation: object
) -> MutationResult:
    """Validate and apply one mutation in its own savepoint."""
    try:
        mutation = await asyncio.to_thread(MUTATION_ADAPTER.validate_python, raw_mutation)
    except ValidationError as error:
        return RejectedResult(status="rejected", field_errors=build_field_errors(error.errors()))
    # Without the clamp, an edit from a phone whose clock is ahead would beat every later edit.
    mutation.updated_at = min(mutation.updated_at, datetime.now(UTC))
    try:
        async with db_session.begin_nested():
            row = await _apply_mutation(db_session, user, mutation)
    except InvalidRequestError as error:
        return RejectedResult(status="rejected", field_errors=list(error.field_errors))
    if isinstance(row, WorkoutTombstone):
        return DeletedResult(status="deleted", **dict(Tombstone.model_validate(row)))
    return StoredResult(status="stored", workout=WorkoutResponse.model_validate(row))


async def _apply_mutation(
    db_session: AsyncSession, user: User, mutation: WorkoutMutation
) -> Workout | WorkoutTombstone:
    workout_id = mutation.workout_id
    workout = await db_session.get(Workout, workout_id)
    if workout is not None and workout.user_id == user.id:
        if mutation.kind == "delete":
            return await workout_writes.delete_workout(db_session, user, workout)
        return await _apply_edit(db_session, user, workout, mutation)

    tombstone = await db_session.get(WorkoutTombstone, (user.id, workout_id))
    if tombstone is not None:
        if tombstone.merged_into_id is not None and mutation.kind != "delete":
            await _forward_edit(db_session, user, tombstone.merged_into_id, mutation)
        return tombstone
    if mutation.kind == "delete":
        return await workout_writes.create_tombstone(
            db_session, user_id=user.id, workout_id=workout_id
        )
    if mutation.kind == "edit" or workout is not None:
        raise InvalidFieldError(
            "workoutId", f"workout {workout_id} is not in this account", code="unknown_workout"
        )
    return await _apply_create(db_session, user, mutation)


async def _apply_create(
    db_session: AsyncSession, user: User, mutation: CreateMutation
) -> Workout | WorkoutTombstone:
    validate_workout(mutation.workout, mutation.workout.source)
    incoming = IncomingWorkout(mutation.workout, mutation.track)
    duplicate = await merge_into_duplicate(db_session, user, incoming)
    if duplicate is not None:
        if duplicate.workout_id is not None:
            await _claim_mutation(db_session, duplicate.workout_id, mutation)
        return await workout_writes.create_tombstone(
            db_session,
            user_id=user.id,
            workout_id=mutation.workout_id,
            merged_into_id=duplicate.workout_id,
        )
    workout = await create_unique_workout(
        db_session, user, incoming, workout_id=mutation.workout_id, updated_at=mutation.updated_at
    )
    await _claim_mutation(db_session, workout.id, mutation)
    return workout


async def _apply_edit(
    db_session: AsyncSession, user: User, workout: Workout, mutation: CreateMutation | EditMutation
) -> Workout:
    """A create for a known id is an edit: the phone missed the first response and edited since."""
    if not await _claim_mutation(db_session, workout.id, mutation):
        return workout
    validate_workout(mutation.workout, workout.source)
    if mutation.updated_at > workout.updated_at:
        restore_measured_values(mutation.workout, WorkoutFields.model_validate(workout))
        values = {
            name: getattr(mutation.workout, name) for name in EditableWorkoutFields.model_fields
        }
        await workout_writes.update_workout(
            db_session, user, workout, values=values, updated_at=mutation.updated_at
        )
    # After a restore, a phone that holds only the summary can upload it first.
    if mutation.kind == "create" and mutation.track is not None and not workout.has_track:
        await workout_writes.update_workout(
            db_session,
            user,
            workout,
            values={},
            updated_at=workout.updated_at,
            track=mutation.track,
        )
    return workout


async def _forward_edit(
    db_session: AsyncSession,
    user: User,
    merge_target_id: UUID,
    mutation: CreateMutation | EditMutation,
) -> None:
    """The user edited a workout before the phone learned that it was merged into another."""
    merge_target = await db_session.get(Workout, merge_target_id)
    if merge_target is None or merge_target.user_id != user.id:
        return
    is_new = await _claim_mutation(db_session, merge_target.id, mutation)
    if is_new and mutation.updated_at > merge_target.updated_at:
        values = select_entered_values(mutation.workout, WorkoutFields.model_validate(merge_target))
        await workout_writes.update_workout(
            db_session, user, merge_target, values=values, updated_at=mutation.updated_at
        )


async def _claim_mutation(
    db_session: AsyncSession, workout_id: UUID, mutation: WorkoutMutation
) -> bool:
    """Record `mutation` as applied to the workout. Return False if it already was."""
    statement = insert(AppliedMutation).values(
        workout_id=workout_id, mutation_id=mutation.mutation_id
    )
    statement = statement.on_conflict_do_nothing()
    return await db_session.scalar(statement.returning(AppliedMutation.mutation_id)) is not None
