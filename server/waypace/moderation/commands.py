import asyncio
from datetime import UTC, datetime
from uuid import UUID

import typer
from sqlalchemy.exc import NoResultFound

from waypace.auth.service import find_active_user
from waypace.community.models import ContentKind
from waypace.kit.database import open_transaction
from waypace.kit.settings import DatabaseSettings

app = typer.Typer()


async def _commit_removal(content_kind: ContentKind, content_id: UUID) -> None:
    from waypace.moderation.service import remove_content

    async with open_transaction(DatabaseSettings().database_url) as db_session:
        await remove_content(db_session, content_kind, content_id, now=datetime.now(UTC))


@app.command("remove-content")
def run_remove_content(content_kind: ContentKind, content_id: UUID) -> None:
    """Delete a comment, route or photo, unshare a workout, or reset a profile or a name."""
    try:
        asyncio.run(_commit_removal(content_kind, content_id))
    except NoResultFound as error:
        raise typer.BadParameter(f"no {content_kind} has the id {content_id}") from error
    typer.echo(f"{content_kind} {content_id}: content removed")


async def _commit_account_deletion(email: str) -> None:
    from waypace.account.service import mark_account_deleted

    async with open_transaction(DatabaseSettings().database_url) as db_session:
        user = await find_active_user(db_session, email.strip().lower())
        if user is None:
            raise typer.BadParameter(f"no account has the address {email}")
        if user.email_status != "confirmed":
            raise typer.BadParameter(f"{email} is unconfirmed, so the account may be another's")
        await mark_account_deleted(db_session, user, now=datetime.now(UTC))


@app.command("delete-account")
def run_delete_account(email: str) -> None:
    """Delete an account at its owner's request. The worker erases its data within an hour."""
    asyncio.run(_commit_account_deletion(email))
    typer.echo(f"{email}: account deleted")
