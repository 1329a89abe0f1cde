from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.challenges.models import Challenge, ChallengeMember
from waypace.users.models import User


async def transfer_challenges(db_session: AsyncSession, creator_id: UUID) -> None:
    """Call before a deleted account is purged: each challenge passes to its earliest member.

    The link is revoked, like every link of the account. A challenge without another member is
    purged with the account.
    """
    successor_id = (
        select(ChallengeMember.user_id)
        .join(User)
        .where(ChallengeMember.challenge_id == Challenge.id, ChallengeMember.status == "joined")
        .where(User.deleted_at.is_(None))
        .order_by(ChallengeMember.created_at)
        .limit(1)
        .scalar_subquery()
    )
    await db_session.execute(
        update(Challenge)
        .where(Challenge.creator_id == creator_id, successor_id.is_not(None))
        .values(creator_id=successor_id, invite_token=None)
    )
