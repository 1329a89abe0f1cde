"""The scheduled jobs of imports. They import no decoder, so an idle worker stays small."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select

from waypace.imports.models import FileImport
from waypace.kit.jobs.catalog import PROCESS_IMPORTS_JOB
from waypace.kit.jobs.job import JobContext
from waypace.kit.jobs.publishing import publish_jobs

REPORT_LIFETIME = timedelta(days=30)
# A newer file may belong to a request that has not committed its row yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


async def restart_imports(context: JobContext) -> None:
    """Replace the jobs that were lost. Publishing skips those that still wait."""
    query = select(FileImport.user_id).filter_by(finished_at=None).distinct()
    async with context.session_factory() as db_session:
        user_ids = (await db_session.scalars(query)).all()
    publish_jobs(context.settings, PROCESS_IMPORTS_JOB, map(str, user_ids))


async def clean_up_imports(context: JobContext) -> None:
    """Delete old reports, and the uploads that a killed API or worker process left behind."""
    now = datetime.now(UTC)
    async with context.session_factory.begin() as db_session:
        await db_session.execute(
            delete(FileImport).where(FileImport.finished_at < now - REPORT_LIFETIME)
        )
        unfinished = await db_session.scalars(select(FileImport).filter_by(finished_at=None))
        used_paths = {
            path
            for item in unfinished
            for path in (
                item.get_upload_path(context.settings),
                item.get_listing_path(context.settings),
            )
        }
    for path in set(context.settings.upload_directory.glob("*/imports/*")) - used_paths:
        if datetime.fromtimestamp(path.stat().st_mtime, UTC) < now - MIN_ORPHAN_AGE:
            path.unlink()
