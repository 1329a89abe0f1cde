"""The only writer of `User.premium_until`."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import ConflictError
from waypace.premium.models import Subscription, SubscriptionSource
from waypace.premium.schemas import SubscriptionResponse, SubscriptionStatus
from waypace.premium.verifier import VerifiedPurchase
from waypace.users.models import User


async def describe_subscription(
    db_session: AsyncSession, user: User, now: datetime
) -> SubscriptionResponse:
    subscriptions = await _list_subscriptions(db_session, user)
    return SubscriptionResponse(
        status=_get_status(subscriptions[0], now) if subscriptions else "none",
        premium_until=user.premium_until,
        is_trial_available=not _collect_store_ids(subscriptions),
    )


async def record_purchase(db_session: AsyncSession, user: User, purchase: VerifiedPurchase) -> None:
    await _lock_premium_until(db_session, user)
    store_ids = _collect_store_ids(await _list_subscriptions(db_session, user))
    if purchase.is_trial and store_ids and purchase.subscription_id not in store_ids:
        raise ConflictError(f"user {user.id} has subscribed before", code="trial_already_used")
    await _release_from_deleted_account(db_session, purchase.subscription_id)
    await _store_subscription(db_session, user, "store", purchase)


async def grant_premium(
    db_session: AsyncSession, user: User, *, duration: timedelta, now: datetime
) -> None:
    """Replace the user's previous grant. A store subscription that lasts longer is kept."""
    await _lock_premium_until(db_session, user)
    grant = VerifiedPurchase(
        subscription_id=str(user.id),
        issued_at=now,
        expires_at=now + duration,
        is_trial=False,
        will_renew=False,
    )
    await _store_subscription(db_session, user, "operator", grant)


def _get_status(subscription: Subscription, now: datetime) -> SubscriptionStatus:
    if subscription.expires_at <= now:
        return "expired"
    if subscription.source == "operator":
        return "granted"
    if not subscription.will_renew:
        return "cancelled"
    return "trial" if subscription.is_trial else "active"


def _collect_store_ids(subscriptions: Sequence[Subscription]) -> set[str]:
    return {row.subscription_id for row in subscriptions if row.source == "store"}


async def _lock_premium_until(db_session: AsyncSession, user: User) -> None:
    """Take the lock of `lock_user`, and read `premium_until` again under it."""
    await db_session.refresh(user, ["premium_until"], with_for_update={"key_share": True})


async def _list_subscriptions(db_session: AsyncSession, user: User) -> Sequence[Subscription]:
    """Latest `expires_at` first."""
    query = select(Subscription).where(Subscription.user_id == user.id)
    return (await db_session.scalars(query.order_by(Subscription.expires_at.desc()))).all()


async def _release_from_deleted_account(db_session: AsyncSession, subscription_id: str) -> None:
    """The store keeps charging after a deletion, so a new account may restore the purchase."""
    await db_session.execute(
        delete(Subscription).where(
            Subscription.source == "store",
            Subscription.subscription_id == subscription_id,
            Subscription.user_id == User.id,
            User.deleted_at.is_not(None),
        )
    )


async def _store_subscription(
    db_session: AsyncSession, user: User, source: SubscriptionSource, purchase: VerifiedPurchase
) -> None:
    values = asdict(purchase)
    await db_session.execute(
        insert(Subscription)
        .values(source=source, user_id=user.id, **values)
        .on_conflict_do_nothing()
    )
    subscription = await db_session.get_one(Subscription, (source, purchase.subscription_id))
    if subscription.user_id != user.id:
        raise ConflictError("receipt is bound to another account", code="receipt_in_use")
    # Replaying an earlier receipt must not undo a refund.
    if purchase.issued_at >= subscription.issued_at:
        for name, value in values.items():
            setattr(subscription, name, value)
    user.premium_until = (await _list_subscriptions(db_session, user))[0].expires_at
