"""Creates challenges and changes their members. Every function is idempotent."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.challenges.models import Challenge, ChallengeMember
from waypace.challenges.queries import get_challenge
from waypace.challenges.schemas import ChallengeRules
from waypace.challenges.totals import update_total
from waypace.community.friend_links import generate_invite_token
from waypace.community.people import get_visible_person
from waypace.kit.errors import ConflictError, ForbiddenError
from waypace.notifications.models import Notification
from waypace.notifications.service import NotificationEvent, add_notification
from waypace.users.locking import lock_user

MAX_MEMBER_COUNT = 2_000
# Each saved workout updates the user's challenges that include its date.
MAX_OVERLAPPING_COUNT = 30


async def get_own_challenge(
    db_session: AsyncSession, *, challenge_id: UUID, creator_id: UUID
) -> Challenge:
    return await get_challenge(
        db_session, Challenge.id == challenge_id, Challenge.creator_id == creator_id
    )


async def create_challenge(
    db_session: AsyncSession, creator_id: UUID, rules: ChallengeRules
) -> None:
    await db_session.execute(
        insert(Challenge)
        .values(**dict(rules), creator_id=creator_id, invite_token=generate_invite_token())
        .on_conflict_do_nothing()
    )
    challenge = await get_own_challenge(db_session, challenge_id=rules.id, creator_id=creator_id)
    await join_challenge(db_session, challenge, creator_id)


async def _require_free_membership(
    db_session: AsyncSession, challenge: Challenge, user_id: UUID
) -> None:
    query = select(func.count()).where(
        ChallengeMember.challenge_id == challenge.id, ChallengeMember.user_id != user_id
    )
    if (await db_session.execute(query)).scalar_one() >= MAX_MEMBER_COUNT:
        message = f"a challenge can have at most {MAX_MEMBER_COUNT} members"
        raise ConflictError(message, code="challenge_full")


async def _require_few_overlaps(
    db_session: AsyncSession, challenge: Challenge, user_id: UUID
) -> None:
    query = (
        select(func.count())
        .join_from(ChallengeMember, Challenge)
        .where(ChallengeMember.user_id == user_id, ChallengeMember.status == "joined")
        .where(Challenge.id != challenge.id)
        .where(Challenge.start_date <= challenge.end_date)
        .where(Challenge.end_date >= challenge.start_date)
    )
    if (await db_session.execute(query)).scalar_one() >= MAX_OVERLAPPING_COUNT:
        message = f"a user can join at most {MAX_OVERLAPPING_COUNT} challenges with shared dates"
        raise ConflictError(message, code="too_many_challenges")


async def join_challenge(db_session: AsyncSession, challenge: Challenge, user_id: UUID) -> None:
    await lock_user(db_session, user_id)
    await _require_free_membership(db_session, challenge, user_id)
    await _require_few_overlaps(db_session, challenge, user_id)
    await db_session.execute(
        insert(ChallengeMember)
        .values(challenge_id=challenge.id, user_id=user_id, status="joined")
        .on_conflict_do_update(
            index_elements=["challenge_id", "user_id"], set_={"status": "joined"}
        )
    )
    await update_total(db_session, challenge, user_id)


async def invite_person(
    db_session: AsyncSession, challenge: Challenge, *, inviter_id: UUID, person_id: UUID
) -> None:
    person = await get_visible_person(db_session, person_id=person_id, viewer_id=inviter_id)
    if not person.is_follower:
        raise ForbiddenError(f"person {person_id} must follow the inviter")
    await _require_free_membership(db_session, challenge, person_id)
    invited_id = await db_session.scalar(
        insert(ChallengeMember)
        .values(challenge_id=challenge.id, user_id=person_id, status="invited")
        .on_conflict_do_nothing()
        .returning(ChallengeMember.user_id)
    )
    if invited_id is not None:
        event = NotificationEvent(person_id, "invitation", inviter_id, challenge_id=challenge.id)
        await add_notification(db_session, event)


async def remove_member(
    db_session: AsyncSession, challenge: Challenge, *, person_id: UUID, actor_id: UUID
) -> None:
    """Leaves or declines, or lets the creator remove someone."""
    if actor_id not in (person_id, challenge.creator_id):
        raise ForbiddenError("only the creator can remove another member")
    if person_id == challenge.creator_id:
        raise ConflictError("the creator can delete the challenge, but not leave it")
    for model in (ChallengeMember, Notification):
        await db_session.execute(
            delete(model).filter_by(challenge_id=challenge.id, user_id=person_id)
        )
