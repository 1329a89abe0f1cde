from datetime import UTC, datetime

from fastapi import APIRouter

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.kit.errors import InvalidFieldError
from waypace.kit.rate_limit import AppRateLimiter
from waypace.premium import service
from waypace.premium.schemas import ReceiptRequest, SubscriptionResponse
from waypace.premium.verifier import AppPurchaseVerifier

RECEIPT_LIMIT_PER_USER = "30/minute"

router = APIRouter(prefix="/subscription", tags=["premium"])


@router.get("")
async def get_subscription(user: CurrentUser, db_session: DbSession) -> SubscriptionResponse:
    return await service.describe_subscription(db_session, user, datetime.now(UTC))


@router.post("/receipts")
async def submit_receipt(
    body: ReceiptRequest,
    user: CurrentUser,
    db_session: DbSession,
    verifier: AppPurchaseVerifier,
    rate_limiter: AppRateLimiter,
) -> SubscriptionResponse:
    await rate_limiter.enforce_limit(
        RECEIPT_LIMIT_PER_USER, action="submit_receipt", subject=user.id
    )
    purchase = await verifier.verify_receipt(body.receipt)
    if purchase is None:
        raise InvalidFieldError("receipt", "receipt failed verification", code="invalid_receipt")
    await service.record_purchase(db_session, user, purchase)
    return await service.describe_subscription(db_session, user, datetime.now(UTC))
