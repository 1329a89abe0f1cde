from datetime import datetime
from typing import Literal

from pydantic import Field

from waypace.kit.schemas import ApiModel, UserText

SubscriptionStatus = Literal["none", "trial", "active", "cancelled", "granted", "expired"]


class ReceiptRequest(ApiModel):
    receipt: UserText = Field(min_length=1, max_length=100_000)


class SubscriptionResponse(ApiModel):
    status: SubscriptionStatus = Field(
        description="`cancelled` and `granted` last until `premiumUntil` and do not renew."
    )
    premium_until: datetime | None
    is_trial_available: bool
