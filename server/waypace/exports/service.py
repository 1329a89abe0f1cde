"""Requests account archives."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.exports.maintenance import delete_exports
from waypace.exports.models import AccountExport
from waypace.kit.settings import Settings
from waypace.users.locking import lock_user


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
    await delete_exports(db_session, settings, AccountExport.user_id == user_id)
    export = AccountExport(user_id=user_id)
    db_session.add(export)
    await db_session.flush()
    return export
