from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status

from waypace.auth.dependencies import CurrentUser
from waypace.challenges import comments, queries, service
from waypace.challenges.link_router import router as link_router
from waypace.challenges.models import Challenge
from waypace.challenges.schemas import ChallengeResponse, ChallengeRules, StandingPage
from waypace.community import reactions
from waypace.community.dependencies import InteractingUser
from waypace.community.friend_links import generate_invite_token
from waypace.community.models import Comment
from waypace.community.schemas import CommentCreate, CommentPage
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.pagination import PageCursor
from waypace.kit.rate_limit import AppRateLimiter

CREATION_RATE_LIMIT = "20/day"
NO_CONTENT = status.HTTP_204_NO_CONTENT

router = APIRouter(tags=["challenges"])
router.include_router(link_router)


async def load_visible_challenge(
    challenge_id: UUID, user: CurrentUser, db_session: DbSession
) -> Challenge:
    has_access = queries.build_access_predicate(user.id)
    return await queries.get_challenge(db_session, Challenge.id == challenge_id, has_access)


async def load_joined_challenge(
    challenge_id: UUID, user: CurrentUser, db_session: DbSession
) -> Challenge:
    return await queries.get_joined_challenge(
        db_session, challenge_id=challenge_id, user_id=user.id
    )


async def load_own_challenge(
    challenge_id: UUID, user: CurrentUser, db_session: DbSession
) -> Challenge:
    return await service.get_own_challenge(
        db_session, challenge_id=challenge_id, creator_id=user.id
    )


VisibleChallenge = Annotated[Challenge, Depends(load_visible_challenge)]
JoinedChallenge = Annotated[Challenge, Depends(load_joined_challenge)]
OwnChallenge = Annotated[Challenge, Depends(load_own_challenge)]


@router.get("/challenges")
async def list_challenges(
    user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> Sequence[ChallengeResponse]:
    """Those that the user has joined or is invited to."""
    has_access = queries.build_access_predicate(user.id)
    return await queries.list_challenges(
        db_session, has_access, viewer_id=user.id, public_url=settings.public_url
    )


@router.post("/challenges", status_code=NO_CONTENT)
async def create_challenge(
    body: ChallengeRules, user: InteractingUser, db_session: DbSession, rate_limiter: AppRateLimiter
) -> None:
    await rate_limiter.enforce_limit(
        CREATION_RATE_LIMIT, action="create_challenge", subject=user.id
    )
    await service.create_challenge(db_session, user.id, body)


@router.get("/challenges/{challenge_id}")
async def get_challenge(
    challenge_id: UUID, user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> ChallengeResponse:
    conditions = (Challenge.id == challenge_id, queries.build_access_predicate(user.id))
    return await queries.describe_challenge(
        db_session, *conditions, viewer_id=user.id, public_url=settings.public_url
    )


@router.delete("/challenges/{challenge_id}", status_code=NO_CONTENT)
async def delete_challenge(challenge: OwnChallenge, db_session: DbSession) -> None:
    await db_session.delete(challenge)


@router.get("/challenges/{challenge_id}/standings")
async def list_standings(
    challenge: JoinedChallenge,
    user: CurrentUser,
    db_session: DbSession,
    cursor: Annotated[str, Query(max_length=6, pattern=r"^[0-9]+$")] = "0",
) -> StandingPage:
    return await queries.list_standings(
        db_session, challenge_id=challenge.id, viewer_id=user.id, offset=int(cursor)
    )


@router.put("/challenges/{challenge_id}/membership", status_code=NO_CONTENT)
async def accept_invitation(
    challenge: VisibleChallenge, user: InteractingUser, db_session: DbSession
) -> None:
    await service.join_challenge(db_session, challenge, user.id)


@router.put("/challenges/{challenge_id}/members/{person_id}", status_code=NO_CONTENT)
async def invite_person(
    challenge: JoinedChallenge, person_id: UUID, user: InteractingUser, db_session: DbSession
) -> None:
    """A member can invite their own followers."""
    await service.invite_person(db_session, challenge, inviter_id=user.id, person_id=person_id)


@router.delete("/challenges/{challenge_id}/members/{person_id}", status_code=NO_CONTENT)
async def remove_member(
    challenge: VisibleChallenge, person_id: UUID, user: CurrentUser, db_session: DbSession
) -> None:
    await service.remove_member(db_session, challenge, person_id=person_id, actor_id=user.id)


@router.put("/challenges/{challenge_id}/link", status_code=NO_CONTENT)
async def create_challenge_link(challenge: OwnChallenge) -> None:
    challenge.invite_token = challenge.invite_token or generate_invite_token()


@router.delete("/challenges/{challenge_id}/link", status_code=NO_CONTENT)
async def revoke_challenge_link(challenge: OwnChallenge) -> None:
    challenge.invite_token = None


@router.get("/challenges/{challenge_id}/comments")
async def list_challenge_comments(
    challenge: JoinedChallenge, user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> CommentPage:
    statement = comments.select_challenge_comments(user.id)
    return await reactions.fetch_comment_page(
        db_session, statement.where(Comment.challenge_id == challenge.id), cursor
    )


@router.post("/challenges/{challenge_id}/comments", status_code=NO_CONTENT)
async def create_challenge_comment(
    challenge: JoinedChallenge, body: CommentCreate, user: InteractingUser, db_session: DbSession
) -> None:
    await comments.add_challenge_comment(db_session, challenge, user.id, body)


@router.delete("/challenges/{challenge_id}/comments/{comment_id}", status_code=NO_CONTENT)
async def delete_challenge_comment(
    challenge: JoinedChallenge, comment_id: UUID, user: CurrentUser, db_session: DbSession
) -> None:
    comment = await comments.get_deletable_comment(
        db_session, challenge, comment_id=comment_id, user_id=user.id
    )
    await reactions.delete_comment(db_session, comment)
