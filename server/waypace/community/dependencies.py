from typing import Annotated

from fastapi import Depends

from waypace.auth.dependencies import CurrentUser
from waypace.kit.errors import ForbiddenError
from waypace.kit.rate_limit import AppRateLimiter
from waypace.users.models import User

INTERACTION_RATE_LIMIT = "120/minute"


async def get_interacting_user(user: CurrentUser, rate_limiter: AppRateLimiter) -> User:
    if user.display_name is None:
        raise ForbiddenError("display_name must be set before following, liking or commenting")
    await rate_limiter.enforce_limit(INTERACTION_RATE_LIMIT, action="interaction", subject=user.id)
    return user


# The caller of an endpoint that shows their name to another user.
InteractingUser = Annotated[User, Depends(get_interacting_user)]
