"""Stage 5: stores one item and describes the outcome."""

import asyncio
from datetime import UTC, datetime
from uuid import UUID, uuid4, uuid5

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.form_tips.storage import add_missing_dynamics
from waypace.imports.errors import FileRefusedError
from waypace.imports.models import ImportItem
from waypace.imports.schemas import ImportOutcome, OfferedRoute
from waypace.imports.stages.shoes import resolve_shoe_id
from waypace.imports.stages.stage4_personalize import ImportedWorkout, PersonalizedItem
from waypace.imports.text import sanitize_text
from waypace.sync.deduplication import create_unique_workout, merge_into_duplicate
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.matching import find_identical_id
from waypace.sync.models import WorkoutCopy
from waypace.sync.storage_estimate import estimate_workout_bytes
from waypace.sync.workout_writes import update_workout
from waypace.users.models import User
from waypace.users.storage_quota import reserve_storage
from waypace.workouts.assumed_origins import read_workout_fields
from waypace.workouts.editing import reapply_edits
from waypace.workouts.models import Workout, WorkoutTombstone
from waypace.workouts.origin import is_from_device

# The creator that a GPX file of Waypace names.
OWN_GPX_DEVICE_NAME = "Waypace"
REPORT_ITEM_BYTES = 300


async def store_item(
    db_session: AsyncSession, user: User, item: PersonalizedItem, entry_name: str
) -> ImportItem:
    name = sanitize_text(entry_name)
    await reserve_storage(db_session, user.id, len(name.encode()) + _estimate_bytes(item))
    if isinstance(item, FileRefusedError):
        return ImportItem(name=name, outcome="skipped", skip_reason=item.reason)
    if isinstance(item, OfferedRoute):
        item.name = item.name or name.partition(".")[0] or name
        return ImportItem(name=name, outcome="route", route=item)
    if item.shoe_name:
        item.fields.shoe_id = await resolve_shoe_id(
            db_session, user.id, item.shoe_name, item.fields.start_at
        )
    outcome, workout_id = await _store_workout(db_session, user, item)
    return ImportItem(
        name=name,
        outcome=outcome,
        skip_reason="already_imported" if outcome == "skipped" else None,
        is_damaged=item.is_damaged,
        is_sport_guessed=outcome == "imported" and item.is_type_inferred,
        file_error=item.file_error,
        workout_id=workout_id,
    )


async def store_other_files(
    db_session: AsyncSession, user: User, names: list[str]
) -> list[ImportItem]:
    await reserve_storage(db_session, user.id, REPORT_ITEM_BYTES * len(names))
    return [ImportItem(name=sanitize_text(name), outcome="other") for name in names]


def _estimate_bytes(item: PersonalizedItem) -> int:
    if isinstance(item, OfferedRoute):
        return estimate_workout_bytes(None) + len(item.polyline)
    return estimate_workout_bytes(item.track if isinstance(item, IncomingWorkout) else None)


async def _store_workout(
    db_session: AsyncSession, user: User, incoming: ImportedWorkout
) -> tuple[ImportOutcome, UUID]:
    workout_id = uuid4()
    if incoming.exported_workout_id is not None:
        workout_id = await _resolve_exported_id(db_session, user, incoming.exported_workout_id)
        if (workout := await db_session.get(Workout, workout_id)) is not None:
            if not (incoming.is_from_archive and _is_from_own_gpx(workout, incoming)):
                return "skipped", workout_id
            if not await db_session.scalar(
                select(exists().where(WorkoutCopy.workout_id == workout_id))
            ):
                await _replace_with_original(db_session, user, workout, incoming)
                return "merged", workout_id
            # It has other copies, which the merge below keeps. A miss there needs an unused id.
            workout_id = uuid4()
    # Each account that restores an archive gives its workouts new ids.
    if (
        incoming.is_from_archive
        and not is_from_device(incoming.fields)
        and (identical_id := await find_identical_id(db_session, user.id, incoming.fields))
    ):
        return "skipped", identical_id
    duplicate = await merge_into_duplicate(db_session, user, incoming, copy_id=uuid4())
    # Unlike a device sync, a file import restores a deleted workout.
    if duplicate is not None and duplicate.workout_id is not None:
        outcome: ImportOutcome = "merged" if duplicate.has_gained_values else "skipped"
        return outcome, duplicate.workout_id
    # Stamped with its start, an import loses to any edit of a copy that is still on a phone.
    updated_at = min(incoming.fields.start_at, datetime.now(UTC))
    await create_unique_workout(
        db_session, user, incoming, workout_id=workout_id, updated_at=updated_at
    )
    return "imported", workout_id


def _is_from_own_gpx(workout: Workout, original: IncomingWorkout) -> bool:
    return workout.device_name == OWN_GPX_DEVICE_NAME != original.fields.device_name


async def _replace_with_original(
    db_session: AsyncSession, user: User, workout: Workout, original: IncomingWorkout
) -> None:
    """A GPX file holds a part of what the archive does. The user's later edits stay."""
    current = read_workout_fields(workout, user)
    fields = await asyncio.to_thread(
        reapply_edits, current, original.fields, workout.edited_at, original.track, user
    )
    fields = fields.replace_values(is_map_hidden=fields.is_map_hidden or current.is_map_hidden)
    await update_workout(db_session, user, workout, fields, track=original.track)
    await add_missing_dynamics(db_session, workout.id, original.dynamics)


async def _resolve_exported_id(db_session: AsyncSession, user: User, exported_id: UUID) -> UUID:
    """Return the id that an exported workout has, or gets, in this account.

    A new id is derived from `exported_id`, so a second import finds the first one's workout however
    it was edited. An id that is deleted, or belongs to another account, leads to the next in turn.
    """
    workout_id = exported_id
    while True:
        workout = await db_session.get(Workout, workout_id)
        if workout is not None and workout.user_id == user.id:
            return workout_id
        is_unused = workout is None and workout_id != exported_id
        if is_unused and await db_session.get(WorkoutTombstone, (user.id, workout_id)) is None:
            return workout_id
        workout_id = uuid5(user.id, str(workout_id))
