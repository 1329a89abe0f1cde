from pydantic import Field, ValidationError

from waypace.kit.schemas import ApiModel, Timestamp, UserText
from waypace.premium.verifier import VerifiedPurchase


class FakeReceipt(ApiModel):
    subscription_id: UserText = Field(max_length=100)
    issued_at: Timestamp
    expires_at: Timestamp
    is_trial: bool
    will_renew: bool


class FakePurchaseVerifier:
    """Trusts the unsigned JSON that the app's FakeBilling issues."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        try:
            return VerifiedPurchase(**dict(FakeReceipt.model_validate_json(receipt)))
        except ValidationError:
            return None
