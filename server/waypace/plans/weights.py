"""The weight log of a weight plan."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import InvalidFieldError
from waypace.plans.models import Plan, WeightEntry
from waypace.users.models import User


async def list_weight_entries(db_session: AsyncSession, plan: Plan) -> Sequence[WeightEntry]:
    if plan.goal_type != "weight":
        return []
    entries = await db_session.scalars(
        select(WeightEntry).where(WeightEntry.plan_id == plan.id).order_by(WeightEntry.date)
    )
    return entries.all()


def validate_entry_date(plan: Plan, entry_date: date, today: date) -> None:
    # A phone that has just changed time zone can be a day ahead of the stored one.
    if plan.goal_type != "weight" or not plan.start_date <= entry_date <= today + timedelta(days=1):
        raise InvalidFieldError(
            "date",
            f"date must be a past or current day of a weight plan, got {entry_date}",
            code="out_of_range",
        )


async def store_weight_entry(
    db_session: AsyncSession, plan: Plan, user: User, entry_date: date, weight_kg: float
) -> None:
    """The latest entry is also the profile's weight, which calories are calculated from."""
    await db_session.merge(WeightEntry(plan_id=plan.id, date=entry_date, weight_kg=weight_kg))
    if (await list_weight_entries(db_session, plan))[-1].date == entry_date:
        user.weight_kg = weight_kg
