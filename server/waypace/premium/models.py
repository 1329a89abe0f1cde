from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId
from waypace.kit.database import Base

SubscriptionSource = Literal["store", "operator"]


class Subscription(Base):
    """`User.premium_until` is the latest `expires_at` among the user's subscriptions."""

    __tablename__ = "subscriptions"

    source: Mapped[SubscriptionSource] = mapped_column(primary_key=True)
    # The store's id, or the user's id for an operator's grant.
    subscription_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    is_trial: Mapped[bool]
    will_renew: Mapped[bool]
