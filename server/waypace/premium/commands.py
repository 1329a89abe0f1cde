import asyncio
from datetime import UTC, datetime, timedelta
from typing import Annotated

import typer

from waypace.auth.service import find_active_user
from waypace.kit.database import open_transaction
from waypace.kit.settings import DatabaseSettings
from waypace.premium.service import grant_premium
from waypace.users.models import User

app = typer.Typer()


async def _grant_premium_by_email(email: str, duration: timedelta) -> User:
    async with open_transaction(DatabaseSettings().database_url) as db_session:
        user = await find_active_user(db_session, email.strip().lower())
        if user is None:
            raise typer.BadParameter(f"no account has the email {email!r}")
        await grant_premium(db_session, user, duration=duration, now=datetime.now(UTC))
        return user


@app.command("grant-premium")
def run_grant_premium(
    email: str,
    days: Annotated[int, typer.Option(min=0, max=36_500, help="0 withdraws a grant.")] = 365,
) -> None:
    """Give the account of EMAIL Premium from now, without a purchase."""
    user = asyncio.run(_grant_premium_by_email(email, timedelta(days=days)))
    typer.echo(f"{user.email}: premium until {user.premium_until:%Y-%m-%d %H:%M} UTC")
