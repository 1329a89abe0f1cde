"""Finds the workout that an incoming one duplicates, with one query."""

from datetime import datetime, timedelta
from itertools import product
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Boolean, Executable, bindparam, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.models import ImportFingerprint
from waypace.workouts.models import Workout
from waypace.workouts.origin import is_from_device
from waypace.workouts.schemas import MAX_DURATION_S, WorkoutTrim

MAX_START_DIFFERENCE_S = 60
MAX_DURATION_DIFFERENCE_PERCENT = 5

# Built once, because every create in a sync runs it.
CANDIDATE_QUERY: Executable = union_all(
    select(
        Workout.id,
        Workout.activity_type_id,
        Workout.start_at,
        Workout.duration_s,
        Workout.moving_s,
        Workout.trim,
    ).where(
        Workout.user_id == bindparam("user_id"),
        # A trim moves start_at later by up to the workout's length.
        Workout.start_at.between(bindparam("earliest_start"), bindparam("latest_trimmed_start")),
        (Workout.start_at <= bindparam("latest_start")) | Workout.trim.is_not(None),
        bindparam("is_from_device", type_=Boolean)
        | (Workout.source == "import")
        | Workout.device_name.is_not(None),
    ),
    select(
        ImportFingerprint.workout_id,
        ImportFingerprint.activity_type_id,
        ImportFingerprint.start_at,
        ImportFingerprint.duration_s,
        ImportFingerprint.moving_s,
        null(),
    ).where(
        ImportFingerprint.user_id == bindparam("user_id"),
        ImportFingerprint.start_at.between(bindparam("earliest_start"), bindparam("latest_start")),
    ),
)


class Timing(NamedTuple):
    start_at: datetime
    duration_s: int
    moving_s: int


async def list_duplicate_ids(
    db_session: AsyncSession, user_id: UUID, incoming: IncomingWorkout
) -> list[UUID | None]:
    """Return the matching workouts, closest start first. None stands for a deleted import."""
    fields = incoming.fields
    timings = _list_timings(
        Timing(fields.start_at, fields.duration_s, fields.moving_s), fields.trim
    )
    tolerance = timedelta(seconds=MAX_START_DIFFERENCE_S)
    parameters = {
        "user_id": user_id,
        "is_from_device": is_from_device(fields),
        "earliest_start": timings[-1].start_at - tolerance,
        "latest_start": fields.start_at + tolerance,
        "latest_trimmed_start": fields.start_at + timedelta(seconds=MAX_DURATION_S),
    }
    matches = []
    for workout_id, type_id, *timing, trim in await db_session.execute(CANDIDATE_QUERY, parameters):
        if not _is_same_family(incoming, type_id):
            continue
        candidate_timings = _list_timings(
            Timing(*timing), WorkoutTrim.model_validate(trim) if trim else None
        )
        matches += [
            (abs(first.start_at - second.start_at), workout_id)
            for first, second in product(timings, candidate_timings)
            if _is_same_timing(first, second)
        ]
    return [workout_id for _, workout_id in sorted(matches, key=lambda match: match[0])]


def _list_timings(timing: Timing, trim: WorkoutTrim | None) -> list[Timing]:
    """A trimmed workout also matches by its untrimmed timing, which comes last."""
    if trim is None:
        return [timing]
    start_at = timing.start_at - timedelta(seconds=trim.start_offset_s)
    original = trim.original_metrics
    return [timing, Timing(start_at, original.duration_s, original.moving_s)]


def _is_same_family(incoming: IncomingWorkout, activity_type_id: int | None) -> bool:
    if incoming.is_type_inferred or activity_type_id is None:
        return True
    incoming_type = ACTIVITY_TYPES_BY_ID[incoming.fields.activity_type_id]
    return incoming_type.activity_family == ACTIVITY_TYPES_BY_ID[activity_type_id].activity_family


def _is_same_timing(first: Timing, second: Timing) -> bool:
    # Two efforts shorter than the tolerance can follow each other within it.
    tolerance_s = min(MAX_START_DIFFERENCE_S, max(first.duration_s, second.duration_s))
    return abs((first.start_at - second.start_at).total_seconds()) <= tolerance_s and (
        _is_same_duration(first.duration_s, second.duration_s)
        or _is_same_duration(first.moving_s, second.moving_s)
    )


def _is_same_duration(first_s: int, second_s: int) -> bool:
    return 100 * abs(first_s - second_s) <= MAX_DURATION_DIFFERENCE_PERCENT * max(first_s, second_s)
