import os
import shutil
from datetime import datetime, timedelta
from pathlib import Path
from typing import IO, get_args
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from waypace.imports import limits
from waypace.imports.models import FileImport, ImportItem
from waypace.imports.schemas import (
    ImportCounts,
    ImportItemsQuery,
    ImportOutcome,
    ImportProgress,
    ImportResponse,
)
from waypace.kit.errors import ConflictError, NotFoundError
from waypace.kit.settings import Settings

LISTED_IMPORT_COUNT = 100
STALL_TIMEOUT = timedelta(minutes=1)
REPORT_LIFETIME = timedelta(days=30)


async def create_import(
    db_session: AsyncSession, user_id: UUID, upload: UploadFile, file_name: str, settings: Settings
) -> FileImport:
    size_bytes = upload.size or 0
    queued_bytes = await db_session.scalar(
        select(func.sum(FileImport.size_bytes)).filter_by(user_id=user_id, finished_at=None)
    )
    if (queued_bytes or 0) + size_bytes > limits.MAX_QUEUED_BYTES:
        raise ConflictError(
            f"unfinished imports may total {limits.MAX_QUEUED_BYTES} bytes",
            code="import_queue_full",
        )
    file_import = FileImport(user_id=user_id, file_name=file_name, size_bytes=size_bytes)
    db_session.add(file_import)
    await db_session.flush()
    await run_in_threadpool(_write_upload, upload.file, file_import.get_upload_path(settings))
    return file_import


def _write_upload(source: IO[bytes], path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    try:
        with path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
            # The response acknowledges the file, so it must survive a power failure.
            destination.flush()
            os.fsync(destination)
    except OSError:
        path.unlink(missing_ok=True)
        raise


async def list_imports(db_session: AsyncSession, user_id: UUID) -> list[ImportResponse]:
    query = select(FileImport).filter_by(user_id=user_id).order_by(FileImport.created_at.desc())
    file_imports = list(await db_session.scalars(query.limit(LISTED_IMPORT_COUNT)))
    rows = await db_session.execute(
        select(ImportItem.import_id, ImportItem.outcome, func.count())
        .where(ImportItem.import_id.in_([file_import.id for file_import in file_imports]))
        .group_by(ImportItem.import_id, ImportItem.outcome)
    )
    counts = {item.id: dict.fromkeys(get_args(ImportOutcome), 0) for item in file_imports}
    for import_id, outcome, item_count in rows:
        counts[import_id][outcome] = item_count
    return [
        ImportResponse(
            **dict(ImportProgress.model_validate(item)), counts=ImportCounts(**counts[item.id])
        )
        for item in file_imports
    ]


async def list_import_items(
    db_session: AsyncSession, *, import_id: UUID, user_id: UUID, page: ImportItemsQuery
) -> list[ImportItem]:
    file_import = await db_session.get(FileImport, import_id)
    if file_import is None or file_import.user_id != user_id:
        raise NotFoundError(f"import {import_id} does not exist")
    query = select(ImportItem).filter_by(import_id=import_id, outcome=page.outcome)
    query = query.where(ImportItem.position > page.after_position).order_by(ImportItem.position)
    return list(await db_session.scalars(query.limit(page.limit)))


async def claim_stalled_imports(db_session: AsyncSession, now: datetime) -> list[UUID]:
    statement = update(FileImport).filter_by(finished_at=None).values(heartbeat_at=now)
    statement = statement.where(FileImport.heartbeat_at < now - STALL_TIMEOUT)
    return list(await db_session.scalars(statement.returning(FileImport.id)))


async def delete_expired_imports(
    db_session: AsyncSession, settings: Settings, now: datetime
) -> None:
    statement = delete(FileImport).where(FileImport.finished_at < now - REPORT_LIFETIME)
    for file_import in await db_session.scalars(statement.returning(FileImport)):
        # The file remains only if the worker was killed just after it finished.
        file_import.get_upload_path(settings).unlink(missing_ok=True)
