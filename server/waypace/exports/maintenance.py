"""Restarts and deletes exports. It imports no archive code, so an idle worker stays small."""

import shutil
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.exports.models import EXPORT_LIFETIME, AccountExport
from waypace.kit.jobs.catalog import BUILD_EXPORT_JOB
from waypace.kit.jobs.job import JobContext
from waypace.kit.jobs.publishing import publish_jobs
from waypace.kit.settings import Settings


async def maintain_exports(context: JobContext) -> None:
    """Delete expired archives, and replace lost jobs. Publishing skips those that still wait."""
    is_expired = AccountExport.created_at < datetime.now(UTC) - EXPORT_LIFETIME
    async with context.session_factory.begin() as db_session:
        await delete_exports(db_session, context.settings, is_expired)
        query = select(AccountExport.id).filter_by(status="preparing")
        export_ids = (await db_session.scalars(query)).all()
    publish_jobs(context.settings, BUILD_EXPORT_JOB, map(str, export_ids))


async def delete_exports(
    db_session: AsyncSession, settings: Settings, condition: ColumnElement[bool]
) -> None:
    statement = delete(AccountExport).where(condition).returning(AccountExport)
    for export in await db_session.scalars(statement):
        shutil.rmtree(export.get_archive_path(settings).parent, ignore_errors=True)
