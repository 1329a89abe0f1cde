import asyncio
from datetime import UTC, datetime

import pytest
from typer.testing import CliRunner

from tests.factories import create_user
from tests.support.committed_data import open_committed_session
from waypace.cli import app as cli_app


@pytest.fixture
def run_command(database_url):
    def invoke_command(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return asyncio.to_thread(runner.invoke, cli_app, ["grant-premium", *arguments])

    return invoke_command


async def test_grant_lasts_for_the_given_days(engine, run_command):
    async with open_committed_session(engine) as db_session:
        user = await create_user(db_session, email="ada@example.com")

        await run_command(" Ada@Example.com ", "--days", "30")

        await db_session.refresh(user)
        assert (user.premium_until - datetime.now(UTC)).days == 29


async def test_zero_days_withdraws_a_grant(engine, run_command):
    async with open_committed_session(engine) as db_session:
        user = await create_user(db_session)
        await run_command(user.email)

        await run_command(user.email, "--days", "0")

        await db_session.refresh(user)
        assert user.premium_until < datetime.now(UTC)


async def test_unknown_email_fails(run_command):
    result = await run_command("nobody@example.com")

    assert result.exit_code == 2
    assert "nobody@example.com" in result.output
