from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.account.reset_codes import revoke_reset_code
from waypace.auth.service import check_password
from waypace.auth.tokens import revoke_all_tokens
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
    await revoke_reset_code(db_session, user.id)
    await revoke_all_tokens(db_session, user, kept_refresh_token=kept_refresh_token)


async def mark_account_deleted(db_session: AsyncSession, user: User, *, now: datetime) -> None:
    """Queries hide the content and links of a user with `deleted_at`, until the purge."""
    user.deleted_at = now
    # The address can register again before the purge has run.
    user.email = f"{user.id}@deleted.invalid"
    await revoke_all_tokens(db_session, user)
