"""Lets a plan reach a later week without waiting for it."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import typer
from sqlalchemy import Executable, update

from dev.settings import DevSettings
from waypace.kit.database import (
    open_session_factory,
    open_transaction,
)
from waypace.kit.jobs.job import JobContext
from waypace.plans.models import Plan, PlanSession, WeightEntry
from waypace.plans.tasks import advance_due_plans

app = typer.Typer(add_completion=False)


async def _execute_statements(statements: Sequence[Executable]) -> None:
    async with open_transaction(DevSettings().database_url) as db_session:
        for statement in statements:
            await db_session.execute(statement)


async def _run_plan_job() -> None:
    settings = DevSettings()
    async with open_session_factory(settings.database_url) as session_factory:
        await advance_due_plans(JobContext(settings, session_factory))


@app.command("backdate")
def backdate_plan(plan_id: UUID, week_count: int) -> None:
    """Move every date of a plan WEEK_COUNT weeks into the past."""
    offset = timedelta(weeks=week_count)
    statements = [
        update(Plan)
        .where(Plan.id == plan_id)
        .values(
            start_date=Plan.start_date - offset,
            target_date=Plan.target_date - offset,
            next_update_at=Plan.next_update_at - offset,
        ),
        update(PlanSession)
        .where(PlanSession.plan_id == plan_id)
        .values(date=PlanSession.date - offset, generated_date=PlanSession.generated_date - offset),
        update(WeightEntry)
        .where(WeightEntry.plan_id == plan_id)
        .values(date=WeightEntry.date - offset),
    ]
    asyncio.run(_execute_statements(statements))


@app.command("advance")
def advance_plans() -> None:
    """Run the scheduled job once."""
    asyncio.run(_run_plan_job())


if __name__ == "__main__":
    app()
