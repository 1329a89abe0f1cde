"""Finds the workout that an incoming one duplicates."""

from datetime import datetime, timedelta
from itertools import product
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.models import ImportFingerprint
from waypace.workouts.models import Workout, WorkoutTombstone
from waypace.workouts.origin import is_from_device
from waypace.workouts.schemas import MAX_DURATION_S, WorkoutFields
from waypace.workouts.trim import get_untrimmed_start

MAX_START_DIFFERENCE_S = 60
MAX_DURATION_DIFFERENCE_PERCENT = 5


class Timing(NamedTuple):
    start_at: datetime
    duration_s: int
    moving_s: int


class Candidate(NamedTuple):
    workout_id: UUID | None
    activity_type_id: int | None
    timings: list[Timing]
    is_damaged: bool = False


async def list_duplicate_ids(
    db_session: AsyncSession, user_id: UUID, incoming: IncomingWorkout, copy_id: UUID
) -> list[UUID | None]:
    """Return the matching workouts, closest start first. None stands for a deleted import."""
    if replaced_id := await _find_replaced_id(db_session, user_id, incoming.fields, copy_id):
        return [replaced_id]
    timings = _list_timings(incoming.fields)
    candidates = await _list_workout_candidates(db_session, user_id, incoming, timings)
    candidates += await _list_fingerprint_candidates(db_session, user_id, timings)
    matches = [
        (abs(first.start_at - second.start_at), candidate.workout_id)
        for candidate in candidates
        if _is_same_family(incoming, candidate.activity_type_id)
        for first, second in product(timings, candidate.timings)
        if _is_same_start(first, second)
        and (incoming.is_damaged or candidate.is_damaged or _is_same_length(first, second))
    ]
    return [workout_id for _, workout_id in sorted(matches, key=lambda match: match[0])]


async def find_identical_id(
    db_session: AsyncSession, user_id: UUID, fields: WorkoutFields
) -> UUID | None:
    """Find the workout that `fields` is an exact copy of, such as one from another account.

    A recording's start has milliseconds. A typed one does not, so a manual entry's text must agree.
    """
    timings = _list_timings(fields)
    query = _select_workouts_near(user_id, timings).filter_by(source=fields.source)
    if fields.source == "manual":
        query = query.filter_by(title=fields.title, notes=fields.notes)
    workouts = await db_session.scalars(query)
    return next((item.id for item in workouts if _list_timings(item)[-1] == timings[-1]), None)


async def _find_replaced_id(
    db_session: AsyncSession, user_id: UUID, fields: WorkoutFields, copy_id: UUID
) -> UUID | None:
    """A watch's workout and the phone's recording that it replaces are one, in either order."""
    is_same_workout = Workout.replaces_workout_id == copy_id
    if replaced_id := fields.replaces_workout_id:
        tombstone = await db_session.get(WorkoutTombstone, (user_id, replaced_id))
        is_same_workout |= Workout.replaces_workout_id == replaced_id
        is_same_workout |= Workout.id == (tombstone.merged_into_id if tombstone else replaced_id)
    query = select(Workout.id).where(Workout.user_id == user_id, is_same_workout)
    return await db_session.scalar(query.limit(1))


def _select_workouts_near(user_id: UUID, timings: list[Timing]) -> Select[Workout]:
    earliest_start, latest_start = _calculate_start_range(timings)
    return select(Workout).where(
        Workout.user_id == user_id,
        # A trim moves start_at later by up to the workout's length.
        Workout.start_at.between(earliest_start, latest_start + timedelta(seconds=MAX_DURATION_S)),
        (Workout.start_at <= latest_start) | Workout.trim.is_not(None),
    )


async def _list_workout_candidates(
    db_session: AsyncSession, user_id: UUID, incoming: IncomingWorkout, timings: list[Timing]
) -> list[Candidate]:
    return [
        Candidate(workout.id, workout.activity_type_id, _list_timings(workout))
        for workout in await db_session.scalars(_select_workouts_near(user_id, timings))
        if is_from_device(workout) or is_from_device(incoming.fields)
    ]


async def _list_fingerprint_candidates(
    db_session: AsyncSession, user_id: UUID, timings: list[Timing]
) -> list[Candidate]:
    query = select(ImportFingerprint).where(
        ImportFingerprint.user_id == user_id,
        ImportFingerprint.start_at.between(*_calculate_start_range(timings)),
    )
    return [
        Candidate(
            row.workout_id,
            row.activity_type_id,
            [Timing(row.start_at, row.duration_s, row.moving_s)],
            row.is_damaged,
        )
        for row in await db_session.scalars(query)
    ]


def _calculate_start_range(timings: list[Timing]) -> tuple[datetime, datetime]:
    tolerance = timedelta(seconds=MAX_START_DIFFERENCE_S)
    return timings[-1].start_at - tolerance, timings[0].start_at + tolerance


def _list_timings(workout: Workout | WorkoutFields) -> list[Timing]:
    """A trimmed workout also matches by its untrimmed timing, which comes last."""
    timing = Timing(workout.start_at, workout.duration_s, workout.moving_s)
    if workout.trim is None:
        return [timing]
    original = workout.trim.original_metrics
    return [timing, Timing(get_untrimmed_start(workout), original.duration_s, original.moving_s)]


def _is_same_family(incoming: IncomingWorkout, activity_type_id: int | None) -> bool:
    if incoming.is_type_inferred or activity_type_id is None:
        return True
    incoming_type = ACTIVITY_TYPES_BY_ID[incoming.fields.activity_type_id]
    return incoming_type.activity_family == ACTIVITY_TYPES_BY_ID[activity_type_id].activity_family


def _is_same_start(first: Timing, second: Timing) -> bool:
    # Two efforts shorter than the tolerance can follow each other within it.
    tolerance_s = min(MAX_START_DIFFERENCE_S, max(first.duration_s, second.duration_s))
    return abs((first.start_at - second.start_at).total_seconds()) <= tolerance_s


def _is_same_length(first: Timing, second: Timing) -> bool:
    return _is_same_duration(first.duration_s, second.duration_s) or _is_same_duration(
        first.moving_s, second.moving_s
    )


def _is_same_duration(first_s: int, second_s: int) -> bool:
    return 100 * abs(first_s - second_s) <= MAX_DURATION_DIFFERENCE_PERCENT * max(first_s, second_s)
