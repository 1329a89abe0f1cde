"""Records are derived on each read, so a trim or a deletion updates only the best efforts."""

from collections.abc import Collection
from typing import get_args
from uuid import UUID

from sqlalchemy import Integer, Text, cast, extract, func, literal, select, true, union_all
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql import Subquery
from sqlalchemy.sql.selectable import TableValuedAlias

from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.records.models import RACE_DISTANCES_M, RUNNING_DISTANCE_M, BestEffort
from waypace.records.schemas import PersonalRecord, RecordKind, YearBest
from waypace.tracks.running_speed import is_too_fast_for_running
from waypace.users.models import User
from waypace.workouts.models import Workout

RECORD_KINDS: tuple[RecordKind, ...] = get_args(RecordKind)
# Less is the rounding error that remains of a workout without any running.
MIN_LONGEST_RUN_M = 1
# As in `analyze_run`.
IS_SPORT_GUESSED = (
    (Workout.source == "import")
    & Workout.origins["activity_type_id"].astext.is_not_distinct_from("calculated")
    & Workout.race.is_(None)
)


def _select_race_distances() -> TableValuedAlias:
    # Not VALUES, which SQLAlchemy cannot cache and would compile on every call.
    kinds = array(list(RACE_DISTANCES_M), type_=Text)
    return func.unnest(kinds).table_valued("kind").render_derived()


def _select_records(user_ids: Collection[UUID]) -> Subquery:
    """One row per record of each user in `user_ids`. The earlier run wins a tie."""
    race_distances = _select_race_distances()
    fastest_effort = (
        select(BestEffort.race_distance.label("kind"), BestEffort.workout_id, BestEffort.duration_s)
        .where(BestEffort.user_id == User.id, BestEffort.race_distance == race_distances.c.kind)
        .order_by(BestEffort.duration_s, BestEffort.start_at)
        .limit(1)
        .lateral()
    )
    longest_run = (
        select(
            literal("longest").label("kind"), Workout.id, Workout.moving_s - Workout.non_running_s
        )
        .where(
            Workout.user_id == User.id,
            RUNNING_DISTANCE_M >= MIN_LONGEST_RUN_M,
            ~Workout.is_excluded_from_records,
            ~IS_SPORT_GUESSED,
        )
        .where(Workout.activity_type_id.in_(RUN_ACTIVITY_TYPE_IDS))
        .order_by(RUNNING_DISTANCE_M.desc(), Workout.start_at)
        .limit(1)
        .lateral()
    )
    users = select().select_from(User).where(User.id.in_(user_ids))
    return union_all(
        users.join(race_distances, true()).join(fastest_effort, true()).add_columns(fastest_effort),
        users.join(longest_run, true()).add_columns(longest_run),
    ).subquery()


def _get_run_distance_m(workout: Workout) -> float:
    """A race is at least as long as its official distance, whatever GPS measured."""
    measured_m = (workout.distance_m or 0) - workout.non_running_distance_m
    race = workout.race
    if race is None or is_too_fast_for_running(race.distance_m, race.duration_s):
        return measured_m
    return max(measured_m, race.distance_m)


async def list_personal_records(db_session: AsyncSession, user_id: UUID) -> list[PersonalRecord]:
    """From the shortest race distance to the longest, then the longest run."""
    record_rows = _select_records([user_id])
    previous_best_s = (
        select(func.min(BestEffort.duration_s))
        .where(
            BestEffort.user_id == user_id,
            BestEffort.race_distance == record_rows.c.kind,
            BestEffort.start_at < Workout.start_at,
        )
        .scalar_subquery()
    )
    rows = await db_session.execute(
        select(record_rows.c.kind, record_rows.c.duration_s, Workout, previous_best_s).join(
            Workout, Workout.id == record_rows.c.workout_id
        )
    )
    records = [
        PersonalRecord(
            kind=kind,
            distance_m=RACE_DISTANCES_M.get(kind) or _get_run_distance_m(workout),
            duration_s=duration_s,
            workout_id=workout.id,
            workout_title=workout.title,
            local_date=workout.local_date,
            previous_duration_s=previous_duration_s,
        )
        for kind, duration_s, workout, previous_duration_s in rows
    ]
    return sorted(records, key=lambda record: RECORD_KINDS.index(record.kind))


async def list_record_badges(
    db_session: AsyncSession, workouts: Collection[Workout]
) -> dict[UUID, list[RecordKind]]:
    """Map each workout's id to the records that it holds, longest first, in one query."""
    badges: dict[UUID, list[RecordKind]] = {workout.id: [] for workout in workouts}
    records = _select_records({workout.user_id for workout in workouts})
    rows = await db_session.execute(
        select(records.c.workout_id, records.c.kind).where(records.c.workout_id.in_(badges))
    )
    for workout_id, kind in sorted(rows, key=lambda row: -RECORD_KINDS.index(row.kind)):
        badges[workout_id].append(kind)
    return badges


async def list_year_bests(db_session: AsyncSession, user_id: UUID) -> list[YearBest]:
    """The fastest effort of each race distance in each year, newest year first."""
    first_start_at, last_start_at = (
        select(aggregate(Workout.start_at)).filter_by(user_id=user_id).scalar_subquery()
        for aggregate in (func.min, func.max)
    )
    # A local year can differ from the year in UTC.
    years = (
        func.generate_series(
            cast(extract("year", first_start_at), Integer) - 1,
            cast(extract("year", last_start_at), Integer) + 1,
        )
        .table_valued("year")
        .render_derived()
    )
    race_distances = _select_race_distances()
    fastest_effort = (
        select(BestEffort.race_distance, BestEffort.duration_s, BestEffort.workout_id)
        .where(
            BestEffort.user_id == user_id,
            BestEffort.race_distance == race_distances.c.kind,
            BestEffort.local_year == years.c.year,
        )
        .order_by(BestEffort.duration_s)
        .limit(1)
        .lateral()
    )
    rows = await db_session.execute(
        select(years.c.year, fastest_effort)
        .select_from(years.join(race_distances, true()).join(fastest_effort, true()))
        .order_by(years.c.year.desc(), fastest_effort.c.duration_s)
    )
    return [YearBest.model_validate(row) for row in rows]
