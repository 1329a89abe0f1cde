from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.fitness.effort import estimate_effort
from waypace.fitness.estimate import Fitness, FitnessHistory
from waypace.fitness.service import list_run_evidence
from waypace.progress.schemas import ProgressResponse
from waypace.progress.trends import build_fitness_progress, build_steady_speed_progress
from waypace.records.service import list_year_bests
from waypace.users.models import User
from waypace.workouts.models import Workout

# The twelve weeks of the app's load chart, the four that give their usual load, and a margin.
EFFORT_WINDOW = timedelta(weeks=17)


async def build_progress(db_session: AsyncSession, user: User, now: datetime) -> ProgressResponse:
    today = now.astimezone(ZoneInfo(user.time_zone)).date()
    runs = await list_run_evidence(db_session, user.id, today)
    history = FitnessHistory(runs)
    return ProgressResponse(
        fitness=build_fitness_progress(history, today),
        steady_speed=build_steady_speed_progress(runs, today),
        year_bests=await list_year_bests(db_session, user.id),
        estimated_efforts=await _estimate_efforts(
            db_session, user, history.get_fitness(today), now
        ),
    )


async def _estimate_efforts(
    db_session: AsyncSession, user: User, fitness: Fitness | None, now: datetime
) -> dict[UUID, int]:
    workouts = await db_session.scalars(
        select(Workout).where(
            Workout.user_id == user.id,
            Workout.start_at >= now - EFFORT_WINDOW,
            Workout.effort.is_(None),
        )
    )
    return {workout.id: estimate_effort(workout, user, fitness) for workout in workouts}
