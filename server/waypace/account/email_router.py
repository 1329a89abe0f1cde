"""Registers, confirms, changes and claims an account's email address."""

from fastapi import APIRouter, Depends, Request, status

from waypace.account import mails, service
from waypace.account.codes import (
    AppEmailCodes,
    CodeScope,
    EmailCodes,
    find_pending_email,
    revoke_codes,
)
from waypace.account.schemas import (
    EmailChangeRequest,
    EmailCodeRequest,
    EmailConfirmationRequest,
    PasswordResetRequest,
)
from waypace.auth.dependencies import CurrentUser
from waypace.auth.passwords import hash_password
from waypace.auth.requesters import identify_requester
from waypace.auth.schemas import RegisterRequest, TokenResponse
from waypace.auth.service import build_email_taken_error, find_active_user, register_user
from waypace.auth.tokens import issue_tokens
from waypace.kit.dependencies import DbSession
from waypace.kit.errors import ConflictError
from waypace.kit.rate_limit import enforce_address_limit
from waypace.mail.outbox import AppMailOutbox, MailOutbox
from waypace.users.models import User
from waypace.users.schemas import UserResponse

# Bounds the mail that one account can have sent to different addresses.
EMAIL_CHANGE_LIMIT_PER_USER = "10/day"

router = APIRouter()


def _build_confirmation_scope(user: User, email: str) -> CodeScope:
    return CodeScope("confirm", email, str(user.id))


def _build_claim_scope(request: Request, email: str, codes: EmailCodes) -> CodeScope:
    return CodeScope("claim", email, identify_requester(request, None, None, codes.settings).key)


async def _send_code(user: User, scope: CodeScope, codes: EmailCodes, outbox: MailOutbox) -> None:
    mails.enqueue_code_mail(outbox, user.id, scope, await codes.issue_code(user.id, scope))


@router.post(
    "/auth/register",
    status_code=status.HTTP_201_CREATED,
    dependencies=[Depends(enforce_address_limit)],
)
async def register_account(
    body: RegisterRequest, db_session: DbSession, codes: AppEmailCodes, outbox: AppMailOutbox
) -> TokenResponse:
    """The error code `email_claimable` means that an unconfirmed account holds `email`."""
    password_hash = await hash_password(body.password)
    user = await register_user(
        db_session, email=body.email, password_hash=password_hash, email_status="unconfirmed"
    )
    await _send_code(user, _build_confirmation_scope(user, user.email), codes, outbox)
    return await issue_tokens(db_session, user, codes.settings)


@router.post("/account/confirmation-code", status_code=status.HTTP_204_NO_CONTENT)
async def request_confirmation_code(
    body: EmailCodeRequest,
    user: CurrentUser,
    db_session: DbSession,
    codes: AppEmailCodes,
    outbox: AppMailOutbox,
) -> None:
    """Mail another code to the account's address, or to that of a change in progress."""
    if body.email not in (user.email, await find_pending_email(db_session, user.id)):
        raise ConflictError("no change to email is in progress", code="email_change_expired")
    scope = _build_confirmation_scope(user, body.email)
    await codes.count_request(scope)
    await _send_code(user, scope, codes, outbox)


@router.post("/account/email-change", status_code=status.HTTP_204_NO_CONTENT)
async def request_email_change(
    body: EmailChangeRequest,
    user: CurrentUser,
    db_session: DbSession,
    codes: AppEmailCodes,
    outbox: AppMailOutbox,
) -> None:
    """Mail a code to the new address. The account keeps its address until that is confirmed."""
    rate_limiter = codes.rate_limiter
    await service.require_current_password(db_session, user, body.current_password, rate_limiter)
    await rate_limiter.enforce_limit(
        EMAIL_CHANGE_LIMIT_PER_USER, action="change_email", subject=user.id
    )
    holder = await find_active_user(db_session, body.email)
    if holder is not None and holder.email_status == "confirmed":
        raise build_email_taken_error(holder)
    await _send_code(user, _build_confirmation_scope(user, body.email), codes, outbox)


@router.post("/account/email-confirmation")
async def confirm_email(
    body: EmailConfirmationRequest,
    user: CurrentUser,
    db_session: DbSession,
    codes: AppEmailCodes,
    outbox: AppMailOutbox,
) -> UserResponse:
    """A retry succeeds, and changes nothing."""
    await db_session.refresh(user, with_for_update=True)
    if (user.email, user.email_status) != (body.email, "confirmed"):
        await codes.require_code(user, _build_confirmation_scope(user, body.email), body.code)
        if user.email != body.email:
            await service.release_email(db_session, body.email)
            mails.enqueue_email_changed_mail(
                outbox, user, new_email=body.email, support_email=codes.settings.support_email
            )
        user.email, user.email_status = body.email, "confirmed"
        await revoke_codes(db_session, user.id)
    return UserResponse.model_validate(user)


@router.post(
    "/account/claim-code",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(enforce_address_limit)],
)
async def request_claim_code(
    body: EmailCodeRequest,
    request: Request,
    db_session: DbSession,
    codes: AppEmailCodes,
    outbox: AppMailOutbox,
) -> None:
    """Mail a code if an unconfirmed account holds `email`. The response is always the same."""
    scope = _build_claim_scope(request, body.email, codes)
    await codes.count_request(scope)
    holder = await find_active_user(db_session, body.email)
    if holder is not None and holder.email_status == "unconfirmed":
        await _send_code(holder, scope, codes, outbox)


@router.post(
    "/account/claim",
    status_code=status.HTTP_201_CREATED,
    dependencies=[Depends(enforce_address_limit)],
)
async def claim_email(
    body: PasswordResetRequest, request: Request, db_session: DbSession, codes: AppEmailCodes
) -> TokenResponse:
    """Create an empty account for the real owner of an address that another never confirmed."""
    password_hash = await hash_password(body.new_password)
    holder = await find_active_user(db_session, body.email)
    scope = _build_claim_scope(request, body.email, codes)
    await codes.require_code(holder, scope, body.code)
    await service.release_email(db_session, body.email)
    user = await register_user(
        db_session, email=body.email, password_hash=password_hash, email_status="confirmed"
    )
    return await issue_tokens(db_session, user, codes.settings)
