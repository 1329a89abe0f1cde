from datetime import UTC, datetime

from fastapi import APIRouter, Depends, Request, status

from waypace.account import mails, service
from waypace.account.codes import AppEmailCodes, CodeScope
from waypace.account.email_router import router as email_router
from waypace.account.pages_router import router as pages_router
from waypace.account.schemas import (
    AccountDeletionRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    ResetCodeRequest,
)
from waypace.auth.dependencies import CurrentUser
from waypace.auth.passwords import hash_password
from waypace.auth.requesters import identify_requester
from waypace.auth.schemas import TokenResponse
from waypace.auth.service import check_password, find_active_user
from waypace.auth.tokens import issue_tokens
from waypace.kit.dependencies import DbSession
from waypace.kit.errors import InvalidFieldError
from waypace.kit.jobs.catalog import PURGE_ACCOUNTS_JOB
from waypace.kit.jobs.queue import AppJobQueue
from waypace.kit.rate_limit import AppRateLimiter, enforce_address_limit
from waypace.mail.outbox import AppMailOutbox

router = APIRouter(tags=["account"])
router.include_router(email_router)
router.include_router(pages_router)


@router.post(
    "/account/reset-code",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(enforce_address_limit)],
)
async def request_reset_code(
    body: ResetCodeRequest,
    request: Request,
    db_session: DbSession,
    codes: AppEmailCodes,
    outbox: AppMailOutbox,
) -> None:
    """The response is the same for an unknown `email`."""
    user = await find_active_user(db_session, body.email)
    requester = identify_requester(request, body.device_token, user, codes.settings)
    scope = CodeScope("reset", body.email, requester.key)
    await codes.count_request(scope)
    if user is not None and user.email_status == "confirmed":
        mails.enqueue_code_mail(outbox, user.id, scope, await codes.issue_code(user.id, scope))
    elif user is not None:
        mails.enqueue_reset_refused_mail(outbox, user)


@router.post("/account/password-reset", dependencies=[Depends(enforce_address_limit)])
async def reset_password(
    body: PasswordResetRequest,
    request: Request,
    db_session: DbSession,
    codes: AppEmailCodes,
    outbox: AppMailOutbox,
) -> TokenResponse:
    """Revoke every session and start a new one."""
    password_hash = await hash_password(body.new_password)
    user = await find_active_user(db_session, body.email)
    requester = identify_requester(request, body.device_token, user, codes.settings)
    user = await codes.require_code(user, CodeScope("reset", body.email, requester.key), body.code)
    await service.replace_password(db_session, user, password_hash)
    mails.enqueue_password_changed_mail(outbox, user)
    return await issue_tokens(db_session, user, codes.settings)


@router.post("/account/password-change", status_code=status.HTTP_204_NO_CONTENT)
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
    try:
        await service.require_current_password(
            db_session, user, body.current_password, rate_limiter
        )
    except InvalidFieldError:
        # After a lost response, the retry's new password is already the current one.
        if await check_password(db_session, user, body.new_password):
            return
        raise
    await service.replace_password(
        db_session, user, password_hash, kept_refresh_token=body.refresh_token
    )
    mails.enqueue_password_changed_mail(outbox, user)


@router.post("/account/deletion", status_code=status.HTTP_204_NO_CONTENT)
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
