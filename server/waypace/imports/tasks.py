from datetime import UTC, datetime
from uuid import UUID

from waypace.imports import service
from waypace.imports.runs import RunResult, run_import
from waypace.kit.jobs.job import Job, JobContext
from waypace.kit.jobs.publishing import publish_jobs

# A long import enqueues itself again at this interval, so that mail and other jobs can run.
TIME_SLICE_S = 20


async def process_import(context: JobContext, import_id: str) -> None:
    result = await run_import(context, UUID(import_id), time_limit_s=TIME_SLICE_S)
    if result is RunResult.TIME_LIMIT_REACHED:
        publish_jobs(context.settings, PROCESS_IMPORT_JOB, [import_id])


async def maintain_imports(context: JobContext) -> None:
    """Restart the imports whose job was lost, and delete old reports."""
    now = datetime.now(UTC)
    async with context.session_factory.begin() as db_session:
        await service.delete_expired_imports(db_session, context.settings, now)
        stalled_ids = await service.claim_stalled_imports(db_session, now)
    publish_jobs(context.settings, PROCESS_IMPORT_JOB, map(str, stalled_ids))


PROCESS_IMPORT_JOB = Job(process_import)
JOBS = (PROCESS_IMPORT_JOB, Job(maintain_imports, interval=service.STALL_TIMEOUT))
