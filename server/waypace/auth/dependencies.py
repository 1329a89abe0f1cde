from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from waypace.auth.tokens import authenticate_access_token
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.rate_limit import AppRateLimiter
from waypace.users.models import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_current_user(
    credentials: BearerCredentials,
    db_session: DbSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> User:
    user = await authenticate_access_token(db_session, credentials.credentials, settings)
    await rate_limiter.count_user_request(user.id)
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
