from datetime import UTC, datetime
from uuid import UUID

from waypace.exports import service
from waypace.kit.jobs.job import Job, JobContext
from waypace.kit.jobs.publishing import publish_jobs


async def build_account_export(context: JobContext, export_id: str) -> None:
    await service.build_export(context, UUID(export_id), datetime.now(UTC))


async def maintain_exports(context: JobContext) -> None:
    """Restart the exports whose job was lost, and delete expired archives."""
    now = datetime.now(UTC)
    async with context.session_factory.begin() as db_session:
        await service.delete_expired_exports(db_session, context.settings, now)
        export_ids = await service.list_stalled_export_ids(db_session, now)
    publish_jobs(context.settings, BUILD_EXPORT_JOB, map(str, export_ids))


BUILD_EXPORT_JOB = Job(build_account_export)
JOBS = (BUILD_EXPORT_JOB, Job(maintain_exports, interval=service.STALL_TIMEOUT))
