"""Runs the pipeline over an upload, one entry per transaction.

An entry's workouts commit together with `processed_count`. A killed run therefore resumes at the
right entry, and of two concurrent runs, the one that finds the count advanced stops. The user's
workouts are locked only while an entry is stored, never while it is decoded.
"""

import logging
from contextlib import closing
from datetime import UTC, datetime
from enum import Enum, auto
from itertools import islice
from math import inf
from time import monotonic
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.imports.errors import FileRefusedError, RefusalReason
from waypace.imports.models import FileImport
from waypace.imports.pipeline import EntryContent, import_entry, load_entry
from waypace.imports.stages.archive_quota import ArchiveLimitError, ArchiveQuota
from waypace.imports.stages.stage1_unpack import UploadEntry, UploadReader, build_refused_entry
from waypace.kit.jobs.job import JobContext
from waypace.users.locking import lock_user
from waypace.users.models import User
from waypace.users.storage_quota import StorageQuotaError

logger = logging.getLogger(__name__)

# After this many runs without progress, the entry that ends them is skipped.
MAX_ATTEMPT_COUNT = 5
PROCESSING_FAILURE = FileRefusedError("processing_failed", "the worker failed on this file")


class RunResult(Enum):
    FINISHED = auto()
    # The run reached its time limit, so another must continue.
    TIME_LIMIT_REACHED = auto()
    # Another run has advanced or finished the import, or the account was deleted.
    SUPERSEDED = auto()


class EntryResult(Enum):
    STORED = auto()
    SUPERSEDED = auto()


async def run_import(
    context: JobContext, import_id: UUID, *, time_limit_s: float = inf
) -> RunResult:
    async with context.session_factory.begin() as db_session:
        file_import = await _update_unfinished_import(
            db_session, {"id": import_id}, attempt_count=FileImport.attempt_count + 1
        )
    if file_import is None:
        return RunResult.SUPERSEDED
    try:
        if file_import.attempt_count > 2 * MAX_ATTEMPT_COUNT:
            raise FileRefusedError("processing_failed", "the worker failed on this upload")
        if file_import.entry_count is None:
            await _count_entries(context, file_import)
        return await _process_entries(context, file_import, time_limit_s)
    except FileRefusedError as error:
        await _finish_import(context, file_import, error.reason)
    except StorageQuotaError:
        await _finish_import(context, file_import, "storage_quota_exceeded")
    return RunResult.FINISHED


async def _update_unfinished_import(
    db_session: AsyncSession, conditions: dict[str, Any], **values: Any
) -> FileImport | None:
    statement = update(FileImport).filter_by(finished_at=None, **conditions)
    statement = statement.values(heartbeat_at=datetime.now(UTC), **values)
    return await db_session.scalar(statement.returning(FileImport))


def _create_reader(
    context: JobContext, file_import: FileImport, quota: ArchiveQuota
) -> UploadReader:
    return UploadReader(
        file_import.get_upload_path(context.settings),
        file_import.file_name,
        quota,
        file_import.get_listing_path(context.settings),
    )


async def _count_entries(context: JobContext, file_import: FileImport) -> None:
    """This pass refuses an archive that is over a limit before anything is imported."""
    reader = _create_reader(context, file_import, ArchiveQuota())
    file_import.entry_count = sum(1 for _ in reader.iterate_entries())
    if file_import.entry_count == 0:
        raise FileRefusedError("no_workout", "the archive has no activity file")
    async with context.session_factory.begin() as db_session:
        await _update_unfinished_import(
            db_session, {"id": file_import.id}, entry_count=file_import.entry_count
        )


async def _process_entries(
    context: JobContext, file_import: FileImport, time_limit_s: float
) -> RunResult:
    first_index = file_import.processed_count
    quota = ArchiveQuota(file_import.expansion_bytes)
    with closing(_create_reader(context, file_import, quota).iterate_entries()) as entries:
        for index, entry in islice(enumerate(entries), first_index, None):
            # Skipping to `first_index` does not count, or a slow skip would leave no time.
            if index == first_index:
                deadline = monotonic() + time_limit_s
            elif monotonic() > deadline:
                return RunResult.TIME_LIMIT_REACHED
            if index == first_index and file_import.attempt_count > MAX_ATTEMPT_COUNT:
                entry = build_refused_entry(entry.name, PROCESSING_FAILURE)
            result = await _process_entry(context, file_import, index, entry, quota)
            if result is EntryResult.SUPERSEDED:
                return RunResult.SUPERSEDED
    await _finish_import(context, file_import, None)
    return RunResult.FINISHED


async def _process_entry(
    context: JobContext,
    file_import: FileImport,
    index: int,
    entry: UploadEntry,
    quota: ArchiveQuota,
) -> EntryResult:
    try:
        return await _commit_entry(
            context, file_import, index, entry.name, load_entry(entry), quota
        )
    # A fault of the database or the disk is not the file's, and a later run retries it.
    except (ArchiveLimitError, StorageQuotaError, OperationalError, OSError):
        raise
    except Exception:
        logger.exception("entry %d of import %s failed", index, file_import.id)
        return await _commit_entry(
            context, file_import, index, entry.name, [PROCESSING_FAILURE], quota
        )


async def _commit_entry(
    context: JobContext,
    file_import: FileImport,
    index: int,
    entry_name: str,
    content: EntryContent,
    quota: ArchiveQuota,
) -> EntryResult:
    async with context.session_factory.begin() as db_session:
        await lock_user(db_session, file_import.user_id)
        user = await db_session.get(User, file_import.user_id)
        conditions = {"id": file_import.id, "processed_count": index}
        if user is None or user.deleted_at is not None:
            return EntryResult.SUPERSEDED
        if not await _update_unfinished_import(
            db_session,
            conditions,
            processed_count=index + 1,
            attempt_count=0,
            expansion_bytes=quota.expansion_bytes,
        ):
            return EntryResult.SUPERSEDED
        for item in await import_entry(db_session, user, content, entry_name, context.settings):
            item.import_id = file_import.id
            db_session.add(item)
    return EntryResult.STORED


async def _finish_import(
    context: JobContext, file_import: FileImport, failure_reason: RefusalReason | None
) -> None:
    async with context.session_factory.begin() as db_session:
        await _update_unfinished_import(
            db_session,
            {"id": file_import.id},
            finished_at=datetime.now(UTC),
            failure_reason=failure_reason,
        )
    file_import.get_upload_path(context.settings).unlink(missing_ok=True)
    file_import.get_listing_path(context.settings).unlink(missing_ok=True)
