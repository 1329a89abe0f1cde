from datetime import UTC, datetime

from fastapi import APIRouter

from waypace.auth.dependencies import CurrentUser
from waypace.kit.client_clock import RequestClock
from waypace.kit.dependencies import DbSession
from waypace.profile.service import update_profile
from waypace.users.premium_gate import require_premium
from waypace.users.schemas import UserResponse, UserUpdate

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.put("")
async def update_me(
    update: UserUpdate, user: CurrentUser, db_session: DbSession, clock: RequestClock
) -> UserResponse:
    if update.hr_zone_bounds is not None:
        require_premium(user)
    updated_at = clock.convert_time(update.updated_at) if update.updated_at else datetime.now(UTC)
    await update_profile(db_session, user, update, updated_at)
    return UserResponse.model_validate(user)
