"""Reads challenges as one viewer may see them. A block hides two members from each other."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from waypace.challenges.models import Challenge, ChallengeMember
from waypace.challenges.schemas import (
    ChallengeProgress,
    ChallengeResponse,
    ChallengeRules,
    Standing,
    StandingPage,
)
from waypace.community.models import Comment
from waypace.kit.errors import NotFoundError
from waypace.kit.pagination import PAGE_SIZE, AnySelect
from waypace.users.models import User
from waypace.visibility.predicates import build_unblocked_predicate, build_user_visibility_predicate

MAX_LISTED_COUNT = 100

_Membership = aliased(ChallengeMember, name="membership")


def _build_member_predicate(viewer_id: UUID | None) -> ColumnElement[bool]:
    is_visible = build_user_visibility_predicate(ChallengeMember.user_id, viewer_id=viewer_id)
    return (ChallengeMember.status == "joined") & is_visible


def build_comment_predicate(viewer_id: UUID | None) -> ColumnElement[bool]:
    """For a query that has `Challenge`. A block with its creator hides a comment from everyone."""
    return (
        Comment.text.is_not(None)
        & build_user_visibility_predicate(Comment.user_id, viewer_id=viewer_id)
        & build_unblocked_predicate(Challenge.creator_id, Comment.user_id)
    )


def build_access_predicate(viewer_id: UUID) -> ColumnElement[bool]:
    """The viewer has joined, or is invited and has no block with the creator."""
    is_creator_visible = build_user_visibility_predicate(Challenge.creator_id, viewer_id=viewer_id)
    is_invited = Challenge.id.in_(select(ChallengeMember.challenge_id).filter_by(user_id=viewer_id))
    return build_joined_predicate(viewer_id) | (is_invited & is_creator_visible)


def build_joined_predicate(viewer_id: UUID) -> ColumnElement[bool]:
    joined_ids = select(ChallengeMember.challenge_id).filter_by(user_id=viewer_id, status="joined")
    return Challenge.id.in_(joined_ids)


def build_link_predicate(invite_token: str, viewer_id: UUID | None) -> ColumnElement[bool]:
    is_creator_visible = build_user_visibility_predicate(Challenge.creator_id, viewer_id=viewer_id)
    return (Challenge.invite_token == invite_token) & is_creator_visible


async def get_challenge(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> Challenge:
    challenge = await db_session.scalar(select(Challenge).where(*conditions))
    if challenge is None:
        raise NotFoundError("the challenge does not exist")
    return challenge


async def get_joined_challenge(
    db_session: AsyncSession, *, challenge_id: UUID, user_id: UUID
) -> Challenge:
    return await get_challenge(
        db_session, Challenge.id == challenge_id, build_joined_predicate(user_id)
    )


def _select_challenges(viewer_id: UUID | None) -> AnySelect:
    members = (
        select(
            func.count().label("member_count"),
            func.coalesce(func.sum(ChallengeMember.total), 0).label("team_total"),
            (func.count().filter(ChallengeMember.total > _Membership.total) + 1).label("own_rank"),
        )
        .where(ChallengeMember.challenge_id == Challenge.id, _build_member_predicate(viewer_id))
        .correlate(Challenge, _Membership)
        .lateral()
    )
    comment_count = (
        select(func.count())
        .where(Comment.challenge_id == Challenge.id, build_comment_predicate(viewer_id))
        .scalar_subquery()
    )
    is_own = (_Membership.challenge_id == Challenge.id) & (_Membership.user_id == viewer_id)
    return (
        select(Challenge, _Membership.status, _Membership.total.label("own_total"), members)
        .add_columns(comment_count.label("comment_count"))
        .select_from(Challenge)
        .outerjoin(_Membership, is_own)
        .join(members, true())
    )


def _build_response(
    row: Row[*tuple[Any, ...]], viewer_id: UUID | None, public_url: str
) -> ChallengeResponse:
    challenge: Challenge = row.Challenge
    progress = None
    if row.status == "joined":
        invite_token = challenge.invite_token
        progress = ChallengeProgress(
            team_total=row.team_total,
            own_total=row.own_total,
            own_rank=row.own_rank,
            comment_count=row.comment_count,
            invite_url=invite_token and f"{public_url}/c/{invite_token}",
        )
    return ChallengeResponse(
        **dict(ChallengeRules.model_validate(challenge)),
        status=row.status,
        is_creator=challenge.creator_id == viewer_id,
        member_count=row.member_count,
        progress=progress,
    )


async def list_challenges(
    db_session: AsyncSession,
    *conditions: ColumnElement[bool],
    viewer_id: UUID | None,
    public_url: str,
) -> Sequence[ChallengeResponse]:
    """The latest end date comes first."""
    statement = _select_challenges(viewer_id).where(*conditions)
    rows = await db_session.execute(
        statement.order_by(Challenge.end_date.desc(), Challenge.id).limit(MAX_LISTED_COUNT)
    )
    return [_build_response(row, viewer_id, public_url) for row in rows]


async def describe_challenge(
    db_session: AsyncSession,
    *conditions: ColumnElement[bool],
    viewer_id: UUID | None,
    public_url: str,
) -> ChallengeResponse:
    responses = await list_challenges(
        db_session, *conditions, viewer_id=viewer_id, public_url=public_url
    )
    if not responses:
        raise NotFoundError("the challenge does not exist")
    return responses[0]


async def list_standings(
    db_session: AsyncSession, *, challenge_id: UUID, viewer_id: UUID, offset: int
) -> StandingPage:
    """Equal totals share a rank. The cursor is an offset, since a total is not a stable key."""
    rank = func.rank().over(order_by=ChallengeMember.total.desc()).label("rank")
    members = (
        select(ChallengeMember.user_id, ChallengeMember.total, rank)
        .where(ChallengeMember.challenge_id == challenge_id, _build_member_predicate(viewer_id))
        .order_by(ChallengeMember.total.desc(), ChallengeMember.user_id)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
        .subquery()
    )
    result = await db_session.execute(
        select(User.id, User.display_name, User.photo_id, members.c.total, members.c.rank)
        .join(members, members.c.user_id == User.id)
        .order_by(members.c.rank, User.id)
    )
    rows = result.all()
    return StandingPage(
        items=[Standing.model_validate(row) for row in rows[:PAGE_SIZE]],
        next_cursor=str(offset + PAGE_SIZE) if rows[PAGE_SIZE:] else None,
    )
