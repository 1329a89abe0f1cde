from fastapi import APIRouter, Depends, Request, status

from waypace.auth import service, tokens
from waypace.auth.requesters import identify_requester
from waypace.auth.schemas import RefreshRequest, SignInRequest, TokenResponse
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.rate_limit import AppRateLimiter, enforce_address_limit

SIGN_IN_LIMITS_PER_REQUESTER = ("10/5 minutes", "20/hour")
# Bounds a guesser with many network addresses. It takes 20 of them to reach it.
UNKNOWN_DEVICE_LIMIT_PER_EMAIL = "400/hour"

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/session", dependencies=[Depends(enforce_address_limit)])
async def create_session(
    body: SignInRequest,
    request: Request,
    db_session: DbSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> TokenResponse:
    user = await service.find_active_user(db_session, body.email)
    requester = identify_requester(request, body.device_token, user, settings)
    for limit in SIGN_IN_LIMITS_PER_REQUESTER:
        subject = (body.email, requester.key)
        await rate_limiter.enforce_limit(limit, action="sign_in", subject=subject)
    if not requester.is_known_device:
        limit = UNKNOWN_DEVICE_LIMIT_PER_EMAIL
        await rate_limiter.enforce_limit(limit, action="sign_in", subject=body.email)
    user = await service.authenticate_user(db_session, user, body.password)
    return await tokens.issue_tokens(db_session, user, settings)


@router.post("/refresh")
async def refresh_session(
    body: RefreshRequest, db_session: DbSession, settings: AppSettings
) -> TokenResponse:
    return await tokens.refresh_access_token(db_session, body.refresh_token, settings)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def delete_session(body: RefreshRequest, db_session: DbSession) -> None:
    await tokens.revoke_refresh_token(db_session, body.refresh_token)
