"""Shoes for the premium login, assigned to its seeded runs."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.kit.settings import Settings
from waypace.shoes.models import Shoe
from waypace.users.models import User
from waypace.workouts.models import Workout


def _build_shoe(
    user: User, name: str, *, age_days: int, initial_distance_m: float, is_retired: bool = False
) -> Shoe:
    return Shoe(
        user_id=user.id,
        id=uuid4(),
        name=name,
        initial_distance_m=initial_distance_m,
        is_retired=is_retired,
        added_at=datetime.now(UTC) - timedelta(days=age_days),
    )


async def seed_devices(
    db_session: AsyncSession, accounts: SeedAccounts, settings: Settings
) -> None:
    user = accounts.premium_user
    trainers = _build_shoe(user, "Daily trainers", age_days=150, initial_distance_m=180_000)
    racers = _build_shoe(user, "Tempo racers", age_days=100, initial_distance_m=0)
    retired_trainers = _build_shoe(
        user, "Old blue trainers", age_days=400, initial_distance_m=812_000, is_retired=True
    )
    db_session.add_all([trainers, racers, retired_trainers])

    runs = [
        workout
        for workout in await db_session.scalars(select(Workout).filter_by(user_id=user.id))
        if workout.activity_type_id in RUN_ACTIVITY_TYPE_IDS
    ]
    runs.sort(key=lambda run: (run.distance_m or 0) / run.moving_s, reverse=True)
    for speed_rank, run in enumerate(runs):
        run.shoe_id = racers.id if speed_rank < len(runs) // 4 else trainers.id
