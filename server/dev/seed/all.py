"""Fills an empty development database, in one transaction."""

from sqlalchemy import select

from dev.seed.accounts import seed_accounts
from dev.seed.challenges import seed_challenge, seed_photos
from dev.seed.community import seed_community
from dev.seed.devices import seed_devices
from dev.seed.map_region import import_sample_region
from dev.seed.plans import seed_plans
from dev.seed.routes import seed_routes
from dev.seed.watch_run import seed_watch_run
from dev.seed.workouts import seed_workouts
from waypace.kit.database import open_transaction
from waypace.kit.settings import Settings
from waypace.users.models import User

SEED_STEPS = (
    seed_workouts,
    seed_watch_run,
    seed_devices,
    seed_routes,
    seed_plans,
    seed_community,
    seed_challenge,
    seed_photos,
)


async def seed_all(settings: Settings) -> None:
    import_sample_region(settings)
    async with open_transaction(settings.database_url) as db_session:
        if await db_session.scalar(select(User.id).limit(1)) is None:
            accounts = await seed_accounts(db_session)
            for run_seed_step in SEED_STEPS:
                await run_seed_step(db_session, accounts, settings)
