"""How hard a plan's workouts were, and the easy days that the hardest ones need."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta
from statistics import fmean
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.fitness.effort import estimate_effort
from waypace.fitness.service import get_fitness
from waypace.plans.generator.events import DAY, MAX_EASY_DAY_COUNT, HardEffort
from waypace.plans.models import Plan
from waypace.plans.schedule import regenerate_weeks_from_date
from waypace.users.models import User
from waypace.workouts.models import Workout

MIN_VERY_HARD_EFFORT = 9
# An older workout has no easy day left.
HARD_EFFORT_WINDOW = timedelta(days=MAX_EASY_DAY_COUNT)


async def _list_efforts(
    db_session: AsyncSession, user: User, workouts: Sequence[Workout], today: date
) -> list[int]:
    """Each workout's rating, or else its estimated effort."""
    has_unrated = any(workout.effort is None for workout in workouts)
    fitness = await get_fitness(db_session, user.id, today) if has_unrated else None
    return [workout.effort or estimate_effort(workout, user, fitness) for workout in workouts]


async def calculate_average_effort(
    db_session: AsyncSession, plan: Plan, user: User, week_number: int
) -> float | None:
    """Leaves out a tune-up race, which is meant to be hard."""
    sessions = plan.list_week_sessions(week_number)
    workout_ids = [row.workout_id for row in sessions if row.workout_id and row.kind != "race"]
    if not workout_ids:
        return None
    workouts = await db_session.scalars(select(Workout).where(Workout.id.in_(workout_ids)))
    last_date = plan.parameters.get_date(week_number, 6)
    return fmean(await _list_efforts(db_session, user, workouts.all(), last_date))


def _affects_a_run(plan: Plan, effort: HardEffort) -> bool:
    last_date = effort.date + effort.easy_day_count * DAY
    return any(
        effort.date < row.date <= last_date and row.content.volume_m for row in plan.sessions
    )


async def update_hard_efforts(
    db_session: AsyncSession, plan: Plan, user: User, today: date, excluded_id: UUID | None = None
) -> None:
    """Ease the days after each recent race or very hard run, and undo that if it is gone."""
    first_date = today - HARD_EFFORT_WINDOW
    result = await db_session.scalars(
        select(Workout).where(
            Workout.user_id == user.id,
            Workout.id != excluded_id,
            Workout.activity_type_id.in_(RUN_ACTIVITY_TYPE_IDS),
            # The margin covers every UTC offset.
            Workout.start_at >= first_date - DAY,
        )
    )
    runs = [run for run in result if first_date <= run.local_date < plan.target_date]
    found = {
        HardEffort(run.local_date, round(run.race.distance_m) if run.race else None)
        for run, effort in zip(
            runs, await _list_efforts(db_session, user, runs, today), strict=True
        )
        if run.race or effort >= MIN_VERY_HARD_EFFORT
    }
    stored = set(plan.events.hard_efforts)
    efforts = {row for row in stored if row.date < first_date} | {
        row for row in found if row in stored or _affects_a_run(plan, row)
    }
    if efforts != stored:
        hard_efforts = tuple(sorted(efforts, key=lambda row: (row.date, row.easy_day_count)))
        plan.events = replace(plan.events, hard_efforts=hard_efforts)
        regenerate_weeks_from_date(plan, min(row.date for row in efforts ^ stored) + DAY, today)
