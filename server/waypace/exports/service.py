"""Requests, builds and expires account archives."""

import shutil
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.exports.account_archive import write_account_archive
from waypace.exports.models import EXPORT_LIFETIME, AccountExport
from waypace.kit.jobs.job import JobContext
from waypace.kit.settings import Settings
from waypace.users.locking import lock_user

STALL_TIMEOUT = timedelta(minutes=2)


async def find_export(db_session: AsyncSession, user_id: UUID) -> AccountExport | None:
    return await db_session.scalar(select(AccountExport).filter_by(user_id=user_id))


async def request_export(
    db_session: AsyncSession, user_id: UUID, settings: Settings
) -> AccountExport:
    """Replace the user's previous export, unless it is still being prepared."""
    await lock_user(db_session, user_id)
    previous_export = await find_export(db_session, user_id)
    if previous_export is not None and previous_export.status == "preparing":
        return previous_export
    await _delete_exports(db_session, settings, AccountExport.user_id == user_id)
    export = AccountExport(user_id=user_id)
    db_session.add(export)
    await db_session.flush()
    return export


async def build_export(context: JobContext, export_id: UUID, now: datetime) -> None:
    """Does nothing while another worker builds the same export."""

    async def update_export(
        *conditions: ColumnElement[bool], **values: Any
    ) -> AccountExport | None:
        statement = update(AccountExport).where(AccountExport.id == export_id, *conditions)
        statement = statement.values(heartbeat_at=datetime.now(UTC), **values)
        async with context.session_factory.begin() as db_session:
            return await db_session.scalar(statement.returning(AccountExport))

    export = await update_export(_build_stalled_condition(now))
    if export is None:
        return
    archive_path = export.get_archive_path(context.settings)
    partial_path = archive_path.with_name(f"{uuid4()}.partial")
    try:
        archive_path.parent.mkdir(parents=True, exist_ok=True)
        workout_count = await write_account_archive(
            context.session_factory, export.user_id, partial_path, update_export
        )
    except Exception:
        await update_export(status="failed")
        partial_path.unlink(missing_ok=True)
        raise
    size_bytes = partial_path.replace(archive_path).stat().st_size
    await update_export(status="ready", size_bytes=size_bytes, workout_count=workout_count)


async def list_stalled_export_ids(db_session: AsyncSession, now: datetime) -> list[UUID]:
    query = select(AccountExport.id).where(_build_stalled_condition(now))
    return list(await db_session.scalars(query))


async def delete_expired_exports(
    db_session: AsyncSession, settings: Settings, now: datetime
) -> None:
    await _delete_exports(db_session, settings, AccountExport.created_at < now - EXPORT_LIFETIME)


def _build_stalled_condition(now: datetime) -> ColumnElement[bool]:
    heartbeat_at = AccountExport.heartbeat_at
    has_no_worker = heartbeat_at.is_(None) | (heartbeat_at < now - STALL_TIMEOUT)
    return (AccountExport.status == "preparing") & has_no_worker


async def _delete_exports(
    db_session: AsyncSession, settings: Settings, condition: ColumnElement[bool]
) -> None:
    statement = delete(AccountExport).where(condition).returning(AccountExport)
    for export in await db_session.scalars(statement):
        shutil.rmtree(export.get_archive_path(settings).parent, ignore_errors=True)
