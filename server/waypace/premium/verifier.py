"""The boundary to an app store. The entry point passes an implementation to `create_app`."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Protocol

from fastapi import Depends, Request

from waypace.kit.errors import ForbiddenError


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's id of the subscription, which stays the same across renewals.
    subscription_id: str
    # When the store issued the receipt. The latest receipt of a subscription wins.
    issued_at: datetime
    expires_at: datetime
    is_trial: bool
    will_renew: bool


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return None unless the store issued `receipt` for this app.

        Raise ServiceUnavailableError when the store is unreachable.
        """


async def get_purchase_verifier(request: Request) -> PurchaseVerifier:
    verifier: PurchaseVerifier | None = request.app.state.purchase_verifier
    if verifier is None:
        raise ForbiddenError("the server has no purchase_verifier", code="purchases_unavailable")
    return verifier


AppPurchaseVerifier = Annotated[PurchaseVerifier, Depends(get_purchase_verifier)]
