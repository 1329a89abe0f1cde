"""A zone cannot be deleted: several random circles around one position would reveal it."""

import numpy as np
from fastapi import APIRouter
from sqlalchemy import select

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.kit.rate_limit import AppRateLimiter
from waypace.privacy.schemas import PrivacyZoneCreate, PrivacyZoneResponse
from waypace.routes.redaction import protect_positions
from waypace.users.locking import lock_user
from waypace.visibility.models import PrivacyZone

ZONE_RATE_LIMIT = "20/hour"

router = APIRouter(prefix="/privacy-zones", tags=["privacy"])


@router.get("")
async def list_privacy_zones(user: CurrentUser, db_session: DbSession) -> list[PrivacyZoneResponse]:
    zones = await db_session.scalars(
        select(PrivacyZone)
        .where(PrivacyZone.user_id == user.id)
        .order_by(PrivacyZone.created_at.desc(), PrivacyZone.id)
    )
    return [PrivacyZoneResponse.model_validate(zone) for zone in zones]


@router.post("")
async def add_privacy_zone(
    body: PrivacyZoneCreate, user: CurrentUser, db_session: DbSession, rate_limiter: AppRateLimiter
) -> list[PrivacyZoneResponse]:
    """Returns all zones. A position that is already protected adds none."""
    await rate_limiter.enforce_limit(ZONE_RATE_LIMIT, action="add_privacy_zone", subject=user.id)
    await lock_user(db_session, user.id)
    await protect_positions(db_session, user.id, np.array([(body.lat, body.lng)]))
    return await list_privacy_zones(user, db_session)
