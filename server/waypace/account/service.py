from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.account.codes import revoke_codes
from waypace.auth.service import build_email_taken_error, check_password, find_active_user
from waypace.auth.tokens import record_deleted_sessions, revoke_all_tokens
from waypace.kit.errors import InvalidFieldError
from waypace.kit.rate_limit import RateLimiter
from waypace.users.models import User

PASSWORD_CHECK_LIMIT_PER_USER = "10/5 minutes"


async def require_current_password(
    db_session: AsyncSession, user: User, password: str, rate_limiter: RateLimiter
) -> None:
    """Commits `db_session` first. A wrong `password` is a 422, since a 401 signs the app out."""
    await rate_limiter.enforce_limit(
        PASSWORD_CHECK_LIMIT_PER_USER, action="check_password", subject=user.id
    )
    if not await check_password(db_session, user, password):
        raise InvalidFieldError(
            "currentPassword", "current_password is wrong", code="wrong_password"
        )


async def replace_password(
    db_session: AsyncSession,
    user: User,
    password_hash: str,
    *,
    kept_refresh_token: str | None = None,
) -> None:
    user.password_hash = password_hash
    await revoke_codes(db_session, user.id)
    await revoke_all_tokens(db_session, user, kept_refresh_token=kept_refresh_token)


async def release_email(db_session: AsyncSession, email: str) -> None:
    """Take `email` from an account that never confirmed it. That account keeps its sessions."""
    holder = await find_active_user(db_session, email)
    if holder is None:
        return
    await db_session.refresh(holder, with_for_update=True)
    if holder.email != email or holder.email_status == "confirmed":
        raise build_email_taken_error(holder)
    holder.email, holder.email_status = f"{holder.id}@claimed.invalid", "claimed"
    await db_session.flush()


async def mark_account_deleted(db_session: AsyncSession, user: User, *, now: datetime) -> None:
    """Queries hide the content and links of a user with `deleted_at`, until the purge."""
    user.deleted_at = now
    # The address can register again before the purge has run.
    user.email = f"{user.id}@deleted.invalid"
    await record_deleted_sessions(db_session, user.id)
    await revoke_all_tokens(db_session, user)
