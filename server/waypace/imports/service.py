import os
import shutil
from collections import Counter
from contextlib import suppress
from pathlib import Path
from typing import IO, get_args
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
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
    SkipReason,
)
from waypace.kit.errors import ConflictError, NotFoundError
from waypace.kit.settings import Settings
from waypace.users.locking import lock_user

LISTED_IMPORT_COUNT = 100
IS_DUPLICATE = ImportItem.skip_reason.is_not_distinct_from("already_imported")


async def create_import(
    db_session: AsyncSession, user_id: UUID, upload: UploadFile, file_name: str, settings: Settings
) -> FileImport:
    file_import = FileImport(
        id=uuid4(), user_id=user_id, file_name=file_name, size_bytes=upload.size or 0
    )
    path = file_import.get_upload_path(settings)
    try:
        # Writing comes first, because it can take too long to hold a connection and a lock.
        await run_in_threadpool(_write_upload, upload.file, path)
        await lock_user(db_session, user_id)
        await _require_queue_space(db_session, user_id, file_import.size_bytes)
        db_session.add(file_import)
        await db_session.flush()
    except Exception:
        with suppress(OSError):
            path.unlink()
        raise
    return file_import


async def _require_queue_space(db_session: AsyncSession, user_id: UUID, size_bytes: int) -> None:
    queued_bytes = await db_session.scalar(
        select(func.sum(FileImport.size_bytes)).filter_by(user_id=user_id, finished_at=None)
    )
    if (queued_bytes or 0) + size_bytes > limits.MAX_QUEUED_BYTES:
        raise ConflictError(
            f"unfinished imports may total {limits.MAX_QUEUED_BYTES} bytes",
            code="import_queue_full",
        )


def _write_upload(source: IO[bytes], path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as destination:
        shutil.copyfileobj(source, destination)
        # The response acknowledges the file, so it must survive a power failure.
        destination.flush()
        os.fsync(destination)


async def list_imports(db_session: AsyncSession, user_id: UUID) -> list[ImportResponse]:
    query = select(FileImport).filter_by(user_id=user_id).order_by(FileImport.created_at.desc())
    file_imports = list(await db_session.scalars(query.limit(LISTED_IMPORT_COUNT)))
    rows = await db_session.execute(
        select(
            ImportItem.import_id,
            ImportItem.outcome,
            func.count(),
            func.count().filter(ImportItem.is_sport_guessed),
            func.count().filter(IS_DUPLICATE),
            func.min(ImportItem.skip_reason),
        )
        .where(ImportItem.import_id.in_([file_import.id for file_import in file_imports]))
        .group_by(ImportItem.import_id, ImportItem.outcome)
    )
    counts = {item.id: dict.fromkeys(get_args(ImportOutcome), 0) for item in file_imports}
    guessed_counts: Counter[UUID] = Counter()
    duplicate_counts: Counter[UUID] = Counter()
    skip_reasons: dict[UUID, SkipReason | None] = {}
    for import_id, outcome, item_count, guessed_count, duplicate_count, skip_reason in rows:
        counts[import_id][outcome] = item_count
        guessed_counts[import_id] += guessed_count
        duplicate_counts[import_id] += duplicate_count
        if outcome == "skipped" and item_count == 1:
            skip_reasons[import_id] = skip_reason
    return [
        ImportResponse(
            **dict(ImportProgress.model_validate(item)),
            counts=ImportCounts(
                **{name: counts[item.id][name] for name in ImportCounts.model_fields}
            ),
            restored_count=counts[item.id]["restored"],
            other_file_count=counts[item.id]["other"],
            guessed_sport_count=guessed_counts[item.id],
            duplicate_count=duplicate_counts[item.id],
            skip_reason=skip_reasons.get(item.id),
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
    if page.is_duplicate is not None:
        query = query.where(IS_DUPLICATE if page.is_duplicate else ~IS_DUPLICATE)
    query = query.where(ImportItem.position > page.after_position).order_by(ImportItem.position)
    return list(await db_session.scalars(query.limit(page.limit)))
