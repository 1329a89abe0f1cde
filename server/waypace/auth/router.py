from fastapi import APIRouter, Depends, status

from waypace.auth import service, tokens
from waypace.auth.schemas import RefreshRequest, RegisterRequest, SignInRequest, TokenResponse
from waypace.kit.database import DbSession
from waypace.kit.rate_limit import AppRateLimiter, enforce_address_limit
from waypace.kit.settings import AppSettings

SIGN_IN_LIMIT_PER_EMAIL = "10/5 minutes"

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/register", status_code=status.HTTP_201_CREATED, dependencies=[Depends(enforce_address_limit)]
)
async def register_account(
    body: RegisterRequest, db_session: DbSession, settings: AppSettings
) -> TokenResponse:
    user = await service.register_user(db_session, email=body.email, password=body.password)
    return await tokens.issue_tokens(db_session, user, settings)


@router.post("/session", dependencies=[Depends(enforce_address_limit)])
async def create_session(
    body: SignInRequest, db_session: DbSession, settings: AppSettings, rate_limiter: AppRateLimiter
) -> TokenResponse:
    await rate_limiter.enforce_limit(SIGN_IN_LIMIT_PER_EMAIL, action="sign_in", subject=body.email)
    user = await service.authenticate_user(db_session, email=body.email, password=body.password)
    return await tokens.issue_tokens(db_session, user, settings)


@router.post("/refresh")
async def refresh_session(
    body: RefreshRequest, db_session: DbSession, settings: AppSettings
) -> TokenResponse:
    return await tokens.refresh_access_token(db_session, body.refresh_token, settings)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def delete_session(body: RefreshRequest, db_session: DbSession) -> None:
    await tokens.revoke_refresh_token(db_session, body.refresh_token)
