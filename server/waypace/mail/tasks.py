import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.jobs.job import JobContext
from waypace.mail.models import OutboxMail
from waypace.mail.smtp import send_mail

MAX_RETRY_DELAY_MIN = 30

logger = logging.getLogger(__name__)


async def _lock_next_due_mail(db_session: AsyncSession) -> OutboxMail | None:
    now = datetime.now(UTC)
    query = (
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= now, OutboxMail.expires_at > now)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return (await db_session.scalars(query)).one_or_none()


def _schedule_retry(mail: OutboxMail, error: Exception) -> None:
    mail.attempt_count += 1
    retry_delay = timedelta(minutes=min(mail.attempt_count, MAX_RETRY_DELAY_MIN))
    mail.next_attempt_at = datetime.now(UTC) + retry_delay
    # The error's message can contain the recipient's address.
    logger.warning(
        "mail %s failed with %s on attempt %d", mail.id, type(error).__name__, mail.attempt_count
    )


async def send_queued_mail(context: JobContext) -> None:
    """Send every due mail, each in its own transaction. A failed mail blocks no other."""
    async with context.session_factory.begin() as db_session:
        await db_session.execute(
            delete(OutboxMail).where(OutboxMail.expires_at <= datetime.now(UTC))
        )
    is_server_reachable = True
    while is_server_reachable:
        async with context.session_factory.begin() as db_session:
            mail = await _lock_next_due_mail(db_session)
            if mail is None:
                return
            try:
                await send_mail(mail, context.settings)
            except Exception as error:
                _schedule_retry(mail, error)
                is_server_reachable = not isinstance(error, OSError)
            else:
                await db_session.delete(mail)
