from fastapi import APIRouter

from waypace.auth.dependencies import CurrentUser
from waypace.users.premium_gate import require_premium
from waypace.users.schemas import UserResponse, UserUpdate

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.put("")
async def update_me(update: UserUpdate, user: CurrentUser) -> UserResponse:
    if update.hr_zone_bounds is not None:
        require_premium(user)
    for field_name in update.model_fields_set:
        setattr(user, field_name, getattr(update, field_name))
    return UserResponse.model_validate(user)
