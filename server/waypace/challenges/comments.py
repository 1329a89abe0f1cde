"""A challenge's thread, which only its members read."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.challenges.models import Challenge, ChallengeMember
from waypace.challenges.queries import build_comment_predicate, build_joined_predicate
from waypace.community.models import Comment
from waypace.community.reactions import insert_comment
from waypace.community.schemas import CommentCreate
from waypace.kit.errors import NotFoundError
from waypace.kit.pagination import AnySelect
from waypace.notifications.service import NotificationEvent, add_notifications
from waypace.users.models import User


def select_challenge_comments(viewer_id: UUID) -> AnySelect:
    return (
        select(Comment, User.display_name, User.photo_id)
        .join(User, User.id == Comment.user_id)
        .join(Challenge, Challenge.id == Comment.challenge_id)
        .where(build_joined_predicate(viewer_id), build_comment_predicate(viewer_id))
    )


async def add_challenge_comment(
    db_session: AsyncSession, challenge: Challenge, user_id: UUID, fields: CommentCreate
) -> None:
    """Notifies the creator, and the members who have written in the thread."""
    if not await insert_comment(db_session, fields, user_id=user_id, challenge_id=challenge.id):
        return
    author_ids = select(Comment.user_id).where(
        Comment.challenge_id == challenge.id, Comment.text.is_not(None)
    )
    recipient_ids = await db_session.scalars(
        select(ChallengeMember.user_id)
        .filter_by(challenge_id=challenge.id, status="joined")
        .where(
            ChallengeMember.user_id.in_(author_ids)
            | (ChallengeMember.user_id == challenge.creator_id)
        )
    )
    events = [
        NotificationEvent(
            recipient_id,
            "challengeComment",
            user_id,
            comment_id=fields.id,
            challenge_id=challenge.id,
        )
        for recipient_id in recipient_ids
    ]
    await add_notifications(db_session, events)


async def get_deletable_comment(
    db_session: AsyncSession, challenge: Challenge, *, comment_id: UUID, user_id: UUID
) -> Comment:
    """A comment can be deleted by its author and by the challenge's creator."""
    query = select(Comment).filter_by(id=comment_id, challenge_id=challenge.id)
    comment = await db_session.scalar(query)
    if comment is None or user_id not in (comment.user_id, challenge.creator_id):
        raise NotFoundError(f"comment {comment_id} does not exist")
    return comment
