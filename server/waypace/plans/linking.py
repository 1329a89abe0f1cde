"""Matches workouts to sessions."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.plans.models import PlanSession
from waypace.workouts.models import Workout

MIN_TARGET_PERCENT = 70
# The workout fields that `is_match` depends on.
MATCHED_FIELDS = ("activity_type_id", "start_at", "utc_offset_min", "distance_m", "moving_s")


def _is_matching_activity(session: PlanSession, workout: Workout) -> bool:
    """A watch, or its wearer, may call a run-walk either a run or a walk."""
    family = ACTIVITY_TYPES_BY_ID[workout.activity_type_id].activity_family
    if session.kind == "run_walk":
        return family in ("run", "walk")
    return (family == "run") != (session.kind == "cross")


def is_match(session: PlanSession, workout: Workout) -> bool:
    if workout.local_date != session.date or not _is_matching_activity(session, workout):
        return False
    content = session.content
    if content.target_distance_m is not None:
        return (workout.distance_m or 0) * 100 >= content.target_distance_m * MIN_TARGET_PERCENT
    return workout.moving_s * 100 >= (content.target_duration_s or 0) * MIN_TARGET_PERCENT


async def link_stored_workouts(
    db_session: AsyncSession,
    user_id: UUID,
    sessions: Sequence[PlanSession],
    excluded_id: UUID | None = None,
) -> None:
    """Link new or changed `sessions` to workouts that were saved before them."""
    sessions_by_date = {session.date: session for session in sessions}
    if not sessions_by_date:
        return
    workouts = await db_session.scalars(
        select(Workout)
        .where(
            Workout.user_id == user_id,
            Workout.id != excluded_id,
            # The margin covers every UTC offset.
            Workout.start_at >= min(sessions_by_date) - timedelta(days=1),
            Workout.start_at < max(sessions_by_date) + timedelta(days=2),
            ~exists().where(PlanSession.workout_id == Workout.id),
        )
        .order_by(Workout.start_at)
    )
    for workout in workouts:
        session = sessions_by_date.get(workout.local_date)
        if session is not None and session.workout_id is None and is_match(session, workout):
            session.link_workout(workout.id)
