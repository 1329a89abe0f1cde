"""Keeps each member's total equal to their workouts. Callers hold `lock_user`."""

from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, ScalarSelect, cast, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import CATALOG
from waypace.challenges.models import Challenge, ChallengeMember, ChallengeMetric
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout

MIN_ACTIVE_DAY_S = 60
COUNTED_FIELDS = (
    "activity_type_id",
    "source",
    "origins",
    "start_at",
    "utc_offset_min",
    "moving_s",
    "distance_m",
    "elev_gain_m",
    "track",
)

LOCAL_DATE = cast(
    func.timezone("UTC", Workout.start_at) + Workout.utc_offset_min * timedelta(minutes=1), Date
)
COUNTED_S = Workout.moving_s - Workout.non_running_s
TOTALS_BY_METRIC: dict[ChallengeMetric, ColumnElement[Any]] = {
    "distance": func.sum(Workout.distance_m - Workout.non_running_distance_m),
    "time": func.sum(COUNTED_S),
    # The drive's share of the elevation gain is not stored, so a workout with one counts none.
    "elevationGain": func.sum(Workout.elev_gain_m).filter(Workout.non_running_s == 0),
    "activeDays": func.count(LOCAL_DATE.distinct()).filter(COUNTED_S >= MIN_ACTIVE_DAY_S),
}


def _select_total(challenge: Challenge, user_id: UUID) -> ScalarSelect[Any]:
    # The bounds on `start_at` allow for any UTC offset, and let the query use its index.
    min_start_at = datetime.combine(challenge.start_date, time(), UTC) - timedelta(days=1)
    max_start_at = datetime.combine(challenge.end_date, time(), UTC) + timedelta(days=2)
    query = select(func.coalesce(TOTALS_BY_METRIC[challenge.metric], 0)).where(
        Workout.user_id == user_id,
        Workout.start_at.between(min_start_at, max_start_at),
        LOCAL_DATE.between(challenge.start_date, challenge.end_date),
        # A sport that was guessed from speed may be a drive.
        Workout.origins["activity_type_id"].astext.is_distinct_from("calculated"),
    )
    if not challenge.counts_manual_entries:
        query = query.where(Workout.source != "manual")
    if families := challenge.activity_families:
        type_ids = [item.id for item in CATALOG.activity_types if item.activity_family in families]
        query = query.where(Workout.activity_type_id.in_(type_ids))
    return query.scalar_subquery()


async def update_total(db_session: AsyncSession, challenge: Challenge, user_id: UUID) -> None:
    await db_session.execute(
        update(ChallengeMember)
        .filter_by(challenge_id=challenge.id, user_id=user_id)
        .values(total=_select_total(challenge, user_id))
    )


async def update_challenge_totals(
    db_session: AsyncSession, workout: Workout, *, may_have_moved: bool = False
) -> None:
    """Update the challenges that include the workout's date, or with `may_have_moved`, all."""
    query = (
        select(Challenge)
        .join(ChallengeMember)
        .where(ChallengeMember.user_id == workout.user_id, ChallengeMember.status == "joined")
    )
    if not may_have_moved:
        local_date = workout.local_date
        query = query.where(Challenge.start_date <= local_date, Challenge.end_date >= local_date)
    for challenge in (await db_session.scalars(query)).all():
        await update_total(db_session, challenge, workout.user_id)


async def count_workout_in_challenges(db_session: AsyncSession, event: WorkoutSaved) -> None:
    if event.has_changed(*COUNTED_FIELDS):
        may_have_moved = not event.is_new and event.has_changed("start_at", "utc_offset_min")
        await update_challenge_totals(db_session, event.workout, may_have_moved=may_have_moved)
