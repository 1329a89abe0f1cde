# SLOT: the feature owner replaces this file.
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from waypace.settings import Settings


async def seed_workouts(
    db_session: AsyncSession, accounts: SeedAccounts, settings: Settings
) -> None:
    pass
