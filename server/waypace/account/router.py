from datetime import UTC, datetime

from fastapi import APIRouter, Depends, status

from waypace.account import mails, service
from waypace.account.reset_codes import issue_reset_code, verify_reset_code
from waypace.account.schemas import (
    AccountDeletionRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    ResetCodeRequest,
)
from waypace.auth.dependencies import CurrentUser
from waypace.auth.passwords import hash_password
from waypace.auth.schemas import TokenResponse
from waypace.auth.service import find_active_user
from waypace.auth.tokens import issue_tokens
from waypace.kit.database import DbSession
from waypace.kit.errors import InvalidFieldError
from waypace.kit.jobs.catalog import PURGE_ACCOUNTS_JOB
from waypace.kit.jobs.queue import AppJobQueue
from waypace.kit.rate_limit import AppRateLimiter, enforce_address_limit
from waypace.kit.settings import AppSettings
from waypace.mail.outbox import AppMailOutbox

# Each new code allows more guesses, so the daily limit bounds the chance of guessing one.
RESET_CODE_LIMITS_PER_EMAIL = ("3/5 minutes", "10/day")

router = APIRouter(prefix="/account", tags=["account"])


@router.post(
    "/reset-code",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(enforce_address_limit)],
)
async def request_reset_code(
    body: ResetCodeRequest,
    db_session: DbSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    outbox: AppMailOutbox,
) -> None:
    """The response is the same for an unknown `email`."""
    for limit in RESET_CODE_LIMITS_PER_EMAIL:
        await rate_limiter.enforce_limit(limit, action="request_reset_code", subject=body.email)
    if user := await find_active_user(db_session, body.email):
        code = await issue_reset_code(db_session, user.id, settings=settings, now=datetime.now(UTC))
        mails.enqueue_reset_code_mail(outbox, user, code)


@router.post("/password-reset", dependencies=[Depends(enforce_address_limit)])
async def reset_password(
    body: PasswordResetRequest, db_session: DbSession, settings: AppSettings, outbox: AppMailOutbox
) -> TokenResponse:
    """Revoke every session and start a new one."""
    password_hash = await hash_password(body.new_password)
    user = await find_active_user(db_session, body.email)
    if user is None or not await verify_reset_code(
        db_session, user.id, body.code, settings=settings, now=datetime.now(UTC)
    ):
        # Raising rolls the transaction back, and the failed attempt must stay counted.
        await db_session.commit()
        raise InvalidFieldError("code", "code is wrong, used or expired", code="invalid_reset_code")
    await service.replace_password(db_session, user, password_hash)
    mails.enqueue_password_changed_mail(outbox, user)
    return await issue_tokens(db_session, user, settings)


@router.post("/password-change", status_code=status.HTTP_204_NO_CONTENT)
async def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    db_session: DbSession,
    rate_limiter: AppRateLimiter,
    outbox: AppMailOutbox,
) -> None:
    """Revoke every access token, and every refresh token except the one in the body."""
    # The connection returns to the pool before the wait for Argon2.
    await db_session.commit()
    password_hash = await hash_password(body.new_password)
    await service.require_current_password(db_session, user, body.current_password, rate_limiter)
    await service.replace_password(
        db_session, user, password_hash, kept_refresh_token=body.refresh_token
    )
    mails.enqueue_password_changed_mail(outbox, user)


@router.post("/deletion", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    body: AccountDeletionRequest,
    user: CurrentUser,
    db_session: DbSession,
    rate_limiter: AppRateLimiter,
    outbox: AppMailOutbox,
    job_queue: AppJobQueue,
) -> None:
    await service.require_current_password(db_session, user, body.current_password, rate_limiter)
    mails.enqueue_account_deleted_mail(outbox, user)
    await service.mark_account_deleted(db_session, user, now=datetime.now(UTC))
    job_queue.enqueue_after_commit(PURGE_ACCOUNTS_JOB)
