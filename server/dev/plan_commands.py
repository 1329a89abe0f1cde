"""Lets a plan reach a later week without waiting for it."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

import typer
from sqlalchemy import update

from dev.settings import DevSettings
from waypace.database import create_database_engine, create_session_factory
from waypace.jobs.job import JobContext
from waypace.plans.models import Plan, PlanSession, WeightEntry
from waypace.plans.tasks import advance_due_plans

app = typer.Typer(add_completion=False)


async def _run_handler(handler: Callable[[JobContext], Awaitable[None]]) -> None:
    settings = DevSettings()
    engine = create_database_engine(settings.database_url)
    await handler(JobContext(settings, create_session_factory(engine)))
    await engine.dispose()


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

    async def execute_statements(context: JobContext) -> None:
        async with context.session_factory.begin() as db_session:
            for statement in statements:
                await db_session.execute(statement)

    asyncio.run(_run_handler(execute_statements))


@app.command("advance")
def advance_plans() -> None:
    """Run the scheduled job once."""
    asyncio.run(_run_handler(advance_due_plans))


if __name__ == "__main__":
    app()
