"""Puts the premium login in week 5 of an adaptive plan that its seeded runs have followed."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from waypace.kit.settings import Settings
from waypace.plans.adjustments import advance_plan
from waypace.plans.request_schemas import PersonalizedPlanRequest
from waypace.plans.service import start_plan
from waypace.plans.setup import build_plan


async def seed_plans(db_session: AsyncSession, accounts: SeedAccounts, settings: Settings) -> None:
    now = datetime.now(ZoneInfo(accounts.premium_user.time_zone))
    first_monday = now - timedelta(weeks=4, days=now.weekday())
    request = PersonalizedPlanRequest(
        kind="personalized",
        goal_type="distance",
        target_value=21_098,
        target_date=first_monday.date() + timedelta(weeks=14, days=-1),
        weekdays=(0, 2, 4, 6),
        long_run_weekday=6,
        weekly_distance_m=25_000,
    )
    plan = build_plan(accounts.premium_user, request, first_monday)
    await start_plan(db_session, plan)
    await advance_plan(db_session, plan, accounts.premium_user, now)
