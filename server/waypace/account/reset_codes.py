"""Random, single-use codes that prove access to an account's mailbox."""

import hmac
import secrets
import string
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.account.models import PasswordResetCode
from waypace.kit.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


def _hash_code(user_id: UUID, code: str, settings: Settings) -> str:
    """The hash is keyed, because an unkeyed hash of six digits is reversed by enumeration."""
    key = settings.signing_secret.get_secret_value().encode()
    return hmac.digest(key, f"reset_code:{user_id}:{code}".encode(), "sha256").hex()


async def issue_reset_code(
    db_session: AsyncSession, user_id: UUID, *, settings: Settings, now: datetime
) -> str:
    """Return a new code, which replaces the user's previous one."""
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
    values = {
        "code_hash": _hash_code(user_id, code, settings),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    await db_session.execute(
        insert(PasswordResetCode)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[PasswordResetCode.user_id], set_=values)
    )
    return code


async def verify_reset_code(
    db_session: AsyncSession, user_id: UUID, code: str, *, settings: Settings, now: datetime
) -> bool:
    """Count one attempt. The caller must commit it even if the result is False."""
    stored_code = await db_session.get(PasswordResetCode, user_id, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= now
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        return False
    stored_code.attempt_count += 1
    return hmac.compare_digest(stored_code.code_hash, _hash_code(user_id, code, settings))


async def revoke_reset_code(db_session: AsyncSession, user_id: UUID) -> None:
    await db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
