"""Writes follows and blocks. Every function is idempotent."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import ConflictError, NotFoundError
from waypace.notifications.service import (
    NotificationEvent,
    add_notification,
    remove_notification,
)
from waypace.users.models import User
from waypace.visibility.models import Block, Follow

# A feed page reads the index once or twice per followee.
MAX_FOLLOWEE_COUNT = 2_000


async def add_follow(db_session: AsyncSession, *, follower_id: UUID, followee_id: UUID) -> None:
    if follower_id == followee_id:
        raise ConflictError("followee_id must differ from follower_id")
    other_followee_count = await db_session.execute(
        select(func.count()).where(
            Follow.follower_id == follower_id, Follow.followee_id != followee_id
        )
    )
    if other_followee_count.scalar_one() >= MAX_FOLLOWEE_COUNT:
        raise ConflictError(
            f"a user can have at most {MAX_FOLLOWEE_COUNT} followees", code="too_many_followees"
        )
    await db_session.execute(
        insert(Follow)
        .values(follower_id=follower_id, followee_id=followee_id)
        .on_conflict_do_nothing()
    )
    await add_notification(db_session, NotificationEvent(followee_id, "follow", follower_id))


async def remove_follow(db_session: AsyncSession, *, follower_id: UUID, followee_id: UUID) -> None:
    await db_session.execute(
        delete(Follow).filter_by(follower_id=follower_id, followee_id=followee_id)
    )
    await remove_notification(db_session, NotificationEvent(followee_id, "follow", follower_id))


async def add_block(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """The blocked user need not be visible: blocking first must not prevent being blocked."""
    if blocker_id == blocked_id:
        raise ConflictError("blocked_id must differ from blocker_id")
    if await db_session.get(User, blocked_id) is None:
        raise NotFoundError(f"person {blocked_id} does not exist")
    await db_session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await remove_follow(db_session, follower_id=blocker_id, followee_id=blocked_id)
    await remove_follow(db_session, follower_id=blocked_id, followee_id=blocker_id)


async def remove_block(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await db_session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
