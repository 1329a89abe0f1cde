from time import monotonic
from uuid import UUID

from sqlalchemy import select

from waypace.imports.models import FileImport
from waypace.imports.runs import RunResult, run_import
from waypace.kit.jobs.job import TIME_SLICE_S, JobContext


async def _find_next_import_id(context: JobContext, user_id: UUID) -> UUID | None:
    """The import that has waited longest, so that a large one does not block the others."""
    query = select(FileImport.id).filter_by(user_id=user_id, finished_at=None)
    async with context.session_factory() as db_session:
        return await db_session.scalar(query.order_by(FileImport.heartbeat_at).limit(1))


async def process_imports(context: JobContext, user_id: str) -> bool:
    """One job serves all of a user's imports, so that their number delays no other user."""
    deadline = monotonic() + TIME_SLICE_S
    while import_id := await _find_next_import_id(context, UUID(user_id)):
        if monotonic() > deadline:
            return True
        result = await run_import(context, import_id, time_limit_s=deadline - monotonic())
        if result is RunResult.SUPERSEDED:
            break
    return False
