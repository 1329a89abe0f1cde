import asyncio
import logging
import shutil
from contextlib import suppress
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select

from waypace.account.models import EmailCode
from waypace.auth.models import DeletedSession, RefreshToken
from waypace.challenges.transfer import transfer_challenges
from waypace.kit.jobs.job import JobContext
from waypace.users.models import User

logger = logging.getLogger(__name__)


async def _purge_account(context: JobContext, user_id: UUID) -> None:
    """The commit comes last, so after a failure the row remains and the next run retries."""
    async with context.session_factory.begin() as db_session:
        await transfer_challenges(db_session, user_id)
        # Every row of the user follows by ON DELETE CASCADE.
        await db_session.execute(delete(User).where(User.id == user_id))
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, context.settings.get_user_directory(user_id))


async def purge_deleted_accounts(context: JobContext) -> None:
    async with context.session_factory() as db_session:
        query = select(User.id).where(User.deleted_at.is_not(None))
        user_ids = (await db_session.scalars(query)).all()
    for user_id in user_ids:
        try:
            await _purge_account(context, user_id)
        except OSError:
            logger.exception("the files of user %s could not be removed", user_id)


async def delete_expired_credentials(context: JobContext) -> None:
    now = datetime.now(UTC)
    async with context.session_factory.begin() as db_session:
        for model in (EmailCode, RefreshToken, DeletedSession):
            await db_session.execute(delete(model).where(model.expires_at <= now))
