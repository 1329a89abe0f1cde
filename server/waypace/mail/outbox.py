"""The only way for a request to send mail."""

from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.dependencies import DbSession
from waypace.kit.jobs.catalog import SEND_MAIL_JOB
from waypace.kit.jobs.queue import AppJobQueue, JobQueue
from waypace.mail.models import OutboxMail

DEFAULT_MAIL_LIFETIME = timedelta(days=7)


class MailOutbox:
    def __init__(self, db_session: AsyncSession, job_queue: JobQueue) -> None:
        self._db_session = db_session
        self._job_queue = job_queue

    def enqueue_mail(
        self,
        *,
        user_id: UUID | None,
        recipient: str,
        subject: str,
        body: str,
        reply_to: str | None = None,
        lifetime: timedelta = DEFAULT_MAIL_LIFETIME,
    ) -> None:
        """Send a plain-text mail if the request commits, and retry it for `lifetime`.

        Purging the account `user_id` deletes the mail if it is still unsent.
        """
        now = datetime.now(UTC)
        self._db_session.add(
            OutboxMail(
                user_id=user_id,
                recipient=recipient,
                reply_to=reply_to,
                subject=subject,
                body=body,
                next_attempt_at=now,
                expires_at=now + lifetime,
            )
        )
        self._job_queue.enqueue_after_commit(SEND_MAIL_JOB)


async def get_mail_outbox(db_session: DbSession, job_queue: AppJobQueue) -> MailOutbox:
    return MailOutbox(db_session, job_queue)


AppMailOutbox = Annotated[MailOutbox, Depends(get_mail_outbox)]
