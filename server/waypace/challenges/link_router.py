"""What a challenge's link gives: its rules, and no member or total."""

from fastapi import APIRouter, status
from fastapi.responses import HTMLResponse

from waypace.auth.dependencies import CurrentUser
from waypace.challenges import queries, service
from waypace.challenges.page import render_challenge_page
from waypace.challenges.schemas import ChallengeResponse
from waypace.community.dependencies import InteractingUser
from waypace.community.friend_links import render_invalid_invitation_page
from waypace.community.schemas import InviteToken
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.errors import NotFoundError
from waypace.users.models import User

router = APIRouter()


@router.get("/challenge-links/{invite_token}")
async def get_linked_challenge(
    invite_token: InviteToken, user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> ChallengeResponse:
    has_link = queries.build_link_predicate(invite_token, user.id)
    return await queries.describe_challenge(
        db_session, has_link, viewer_id=user.id, public_url=settings.public_url
    )


@router.put("/challenge-links/{invite_token}/membership", status_code=status.HTTP_204_NO_CONTENT)
async def join_linked_challenge(
    invite_token: InviteToken, user: InteractingUser, db_session: DbSession
) -> None:
    has_link = queries.build_link_predicate(invite_token, user.id)
    challenge = await queries.get_challenge(db_session, has_link)
    await service.join_challenge(db_session, challenge, user.id)


@router.get("/c/{invite_token}", include_in_schema=False)
async def show_challenge_page(invite_token: InviteToken, db_session: DbSession) -> HTMLResponse:
    try:
        challenge = await queries.get_challenge(
            db_session, queries.build_link_predicate(invite_token, viewer_id=None)
        )
    except NotFoundError:
        return render_invalid_invitation_page()
    return render_challenge_page(challenge, await db_session.get_one(User, challenge.creator_id))
