"""Builds an account archive, one time slice per run."""

import shutil
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError

from waypace.exports.account_archive import extend_account_archive
from waypace.exports.models import AccountExport
from waypace.kit.jobs.job import TIME_SLICE_S, JobContext

# A valid zip between two runs. A run renames it, so what a killed run leaves is never continued.
CHECKPOINT_NAME = "checkpoint.zip"


async def build_account_export(context: JobContext, export_id: str) -> bool:
    async with context.session_factory() as db_session:
        query = select(AccountExport).filter_by(id=UUID(export_id), status="preparing")
        export = await db_session.scalar(query)
    if export is None:
        return False
    archive_path = export.get_archive_path(context.settings)
    try:
        partial_path = _claim_checkpoint(archive_path.parent)
        workout_count = await extend_account_archive(
            context.session_factory,
            context.settings,
            export.user_id,
            partial_path,
            time_limit_s=TIME_SLICE_S,
        )
    # A fault of the database is not this export's, and the scheduler restarts it.
    except OperationalError:
        raise
    except Exception:
        shutil.rmtree(archive_path.parent, ignore_errors=True)
        await _update_export(context, export, status="failed")
        raise
    if workout_count is None:
        partial_path.replace(archive_path.with_name(CHECKPOINT_NAME))
        return True
    size_bytes = partial_path.replace(archive_path).stat().st_size
    await _update_export(
        context, export, status="ready", size_bytes=size_bytes, workout_count=workout_count
    )
    return False


def _claim_checkpoint(directory: Path) -> Path:
    """Return the path that this run writes, which holds the earlier runs' archive, if any."""
    directory.mkdir(parents=True, exist_ok=True)
    for abandoned_path in directory.glob("*.partial"):
        abandoned_path.unlink()
    partial_path = directory / f"{uuid4()}.partial"
    if (checkpoint_path := directory / CHECKPOINT_NAME).exists():
        checkpoint_path.replace(partial_path)
    return partial_path


async def _update_export(context: JobContext, export: AccountExport, **values: Any) -> None:
    async with context.session_factory.begin() as db_session:
        await db_session.execute(update(AccountExport).filter_by(id=export.id).values(**values))
