from datetime import UTC, datetime

from tests.factories import create_user
from tests.support.committed_data import open_committed_session


async def test_grant_lasts_for_the_given_days(engine, run_command):
    async with open_committed_session(engine) as db_session:
        user = await create_user(db_session, email="ada@example.com")

        await run_command("grant-premium", " Ada@Example.com ", "--days", "30")

        await db_session.refresh(user)
        assert (user.premium_until - datetime.now(UTC)).days == 29


async def test_zero_days_withdraws_a_grant(engine, run_command):
    async with open_committed_session(engine) as db_session:
        user = await create_user(db_session)
        await run_command("grant-premium", user.email)

        await run_command("grant-premium", user.email, "--days", "0")

        await db_session.refresh(user)
        assert user.premium_until < datetime.now(UTC)


async def test_unknown_email_fails(run_command):
    result = await run_command("grant-premium", "nobody@example.com")

    assert result.exit_code == 2
    assert "nobody@example.com" in result.output
