"""Applies the mutations that a phone uploads."""

import asyncio
import logging
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.client_clock import ClientClock
from waypace.kit.errors import InvalidFieldError, InvalidRequestError, build_field_errors
from waypace.kit.schemas import FieldError
from waypace.sync import workout_writes
from waypace.sync.deduplication import create_unique_workout, merge_into_duplicate
from waypace.sync.edits import apply_edits, convert_edit_times, read_edits
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.models import AppliedMutation, WorkoutCopy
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
from waypace.sync.storage_estimate import estimate_workout_bytes
from waypace.users.models import User
from waypace.users.storage_quota import StorageQuotaError, reserve_storage
from waypace.workouts.assumed_origins import add_missing_origins, read_workout_fields
from waypace.workouts.models import Workout, WorkoutTombstone
from waypace.workouts.schemas import WorkoutResponse
from waypace.workouts.validation import validate_workout

logger = logging.getLogger(__name__)

# The phone keeps such a mutation pending, and sends it again later.
INTERNAL_ERROR = FieldError(
    field="body", code="internal_error", message="the server's log has the traceback"
)


async def push_mutation(
    db_session: AsyncSession, user: User, raw_mutation: object, clock: ClientClock
) -> MutationResult:
    """Validate and apply one mutation in its own savepoint, so that it cannot fail its batch."""
    try:
        mutation = await asyncio.to_thread(MUTATION_ADAPTER.validate_python, raw_mutation)
        async with db_session.begin_nested():
            return _build_result(await _apply_mutation(db_session, user, mutation, clock))
    except ValidationError as error:
        return RejectedResult(status="rejected", field_errors=build_field_errors(error.errors()))
    except InvalidRequestError as error:
        return RejectedResult(status="rejected", field_errors=list(error.field_errors))
    except StorageQuotaError as error:
        field_error = FieldError(field="body", code=error.code, message=str(error))
        return RejectedResult(status="rejected", field_errors=[field_error])
    # A fault of the database is not this mutation's, and the phone retries the whole batch.
    except OperationalError:
        raise
    except Exception:
        logger.exception("a mutation of user %s failed", user.id)
        return RejectedResult(status="rejected", field_errors=[INTERNAL_ERROR])


def _build_result(row: Workout | WorkoutTombstone) -> MutationResult:
    if isinstance(row, WorkoutTombstone):
        return DeletedResult(status="deleted", **dict(Tombstone.model_validate(row)))
    return StoredResult(status="stored", workout=WorkoutResponse.model_validate(row))


async def _apply_mutation(
    db_session: AsyncSession, user: User, mutation: WorkoutMutation, clock: ClientClock
) -> Workout | WorkoutTombstone:
    workout_id = mutation.workout_id
    workout = await db_session.get(Workout, workout_id)
    if workout is not None and workout.user_id == user.id and mutation.kind == "delete":
        return await workout_writes.delete_workout(db_session, user, workout)

    byte_count = estimate_workout_bytes(mutation.track if mutation.kind == "create" else None)
    is_new = mutation.kind == "create" and workout is None
    await reserve_storage(db_session, user.id, byte_count, is_edit=not is_new)
    if workout is not None and workout.user_id == user.id and mutation.kind != "delete":
        return await _apply_edit(db_session, user, workout, mutation, clock)

    tombstone = await db_session.get(WorkoutTombstone, (user.id, workout_id))
    if tombstone is not None:
        if tombstone.merged_into_id is not None and mutation.kind != "delete":
            await _forward_edit(db_session, user, tombstone.merged_into_id, mutation, clock)
        return tombstone
    if mutation.kind == "delete":
        return await workout_writes.create_tombstone(
            db_session, user_id=user.id, workout_id=workout_id
        )
    if mutation.kind == "edit" or workout is not None:
        raise InvalidFieldError(
            "workoutId", f"workout {workout_id} is not in this account", code="unknown_workout"
        )
    return await _apply_create(db_session, user, mutation, clock)


async def _apply_create(
    db_session: AsyncSession, user: User, mutation: CreateMutation, clock: ClientClock
) -> Workout | WorkoutTombstone:
    validate_workout(mutation.workout)
    incoming = IncomingWorkout(add_missing_origins(mutation.workout, user), mutation.track)
    duplicate = await merge_into_duplicate(db_session, user, incoming, copy_id=mutation.workout_id)
    if duplicate is not None:
        if duplicate.workout_id is not None:
            await _forward_edit(db_session, user, duplicate.workout_id, mutation, clock)
        return await workout_writes.create_tombstone(
            db_session,
            user_id=user.id,
            workout_id=mutation.workout_id,
            merged_into_id=duplicate.workout_id,
        )

    updated_at = clock.convert_time(mutation.updated_at)
    edit_times = convert_edit_times(mutation.edit_times or {}, clock)
    workout = await create_unique_workout(
        db_session,
        user,
        incoming,
        workout_id=mutation.workout_id,
        updated_at=updated_at,
        edited_at={key: time for key, time in edit_times.items() if time > updated_at},
    )
    await _claim_mutation(db_session, workout.id, mutation)
    return workout


async def _apply_edit(
    db_session: AsyncSession,
    user: User,
    workout: Workout,
    mutation: CreateMutation | EditMutation,
    clock: ClientClock,
) -> Workout:
    """A create for a known id is an edit: the phone missed the first response and edited since."""
    if not await _claim_mutation(db_session, workout.id, mutation):
        return workout
    fields = read_workout_fields(workout, user)
    # After a restore, a phone that holds only the summary can upload it first.
    if mutation.kind == "create" and mutation.track is not None and not workout.has_track:
        await workout_writes.update_workout(db_session, user, workout, fields, track=mutation.track)
    await apply_edits(db_session, user, workout, *read_edits(mutation, fields, clock))
    return workout


async def _forward_edit(
    db_session: AsyncSession,
    user: User,
    merge_target_id: UUID,
    mutation: CreateMutation | EditMutation,
    clock: ClientClock,
) -> None:
    """The user edited a workout before the phone learned that it was merged into another."""
    merge_target = await db_session.get(Workout, merge_target_id)
    if merge_target is None or merge_target.user_id != user.id:
        return
    if not await _claim_mutation(db_session, merge_target.id, mutation):
        return
    copy = await db_session.get(WorkoutCopy, (merge_target.id, mutation.workout_id))
    previous = copy.fields if copy else read_workout_fields(merge_target, user)
    edited, edited_at = read_edits(mutation, previous, clock)
    if copy is None and mutation.edit_times is None:
        # Without the copy, only a value that no import has by default is known to be the user's.
        edited_at = {
            key: time
            for key, time in edited_at.items()
            if key in ("notes", "effort", "shoeId") and getattr(edited, to_snake(key))
        }
    await apply_edits(db_session, user, merge_target, edited, edited_at)


async def _claim_mutation(
    db_session: AsyncSession, workout_id: UUID, mutation: WorkoutMutation
) -> bool:
    """Record `mutation` as applied to the workout. Return False if it already was."""
    statement = insert(AppliedMutation).values(
        workout_id=workout_id, mutation_id=mutation.mutation_id
    )
    statement = statement.on_conflict_do_nothing()
    return await db_session.scalar(statement.returning(AppliedMutation.mutation_id)) is not None
