from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.fitness.effort import get_max_hr
from waypace.fitness.estimate import Fitness, FitnessHistory, RunEvidence
from waypace.fitness.models import RunMeasurement
from waypace.users.models import User
from waypace.workouts.models import Workout

# The longest chart, and half a year before it. Older evidence has faded below an ordinary run.
EVIDENCE_WINDOW = timedelta(weeks=130)
MIN_HARD_EFFORT = 7
MIN_HARD_HR_FRACTION = 0.85


async def list_run_evidence(
    db_session: AsyncSession, user_id: UUID, today: date
) -> list[RunEvidence]:
    """In ascending order of date."""
    max_hr = get_max_hr(await db_session.get_one(User, user_id), today.year)
    rows = await db_session.execute(
        select(
            Workout.id,
            Workout.start_at,
            Workout.utc_offset_min,
            Workout.effort,
            Workout.avg_hr,
            RunMeasurement.score,
            RunMeasurement.is_hard,
            RunMeasurement.steady_speed_mps,
            RunMeasurement.steady_hr,
        )
        .join(RunMeasurement)
        .where(
            Workout.user_id == user_id,
            Workout.start_at >= datetime.combine(today - EVIDENCE_WINDOW, time.min, UTC),
        )
    )
    runs = []
    for workout_id, start_at, offset_min, effort, avg_hr, score, is_hard, *steady_values in rows:
        local_date = (start_at.astimezone(UTC) + timedelta(minutes=offset_min)).date()
        has_high_hr = max_hr is not None and (avg_hr or 0) >= MIN_HARD_HR_FRACTION * max_hr
        is_hard_run = is_hard or has_high_hr or (effort or 0) >= MIN_HARD_EFFORT
        # A run in a time zone ahead of the user's can be dated tomorrow.
        if local_date <= today + timedelta(days=1):
            runs.append(
                RunEvidence(workout_id, min(local_date, today), score, is_hard_run, *steady_values)
            )
    return sorted(runs, key=lambda run: (run.local_date, run.workout_id))


async def get_fitness(db_session: AsyncSession, user_id: UUID, today: date) -> Fitness | None:
    """None for a user without a run that counts as evidence."""
    return FitnessHistory(await list_run_evidence(db_session, user_id, today)).get_fitness(today)
