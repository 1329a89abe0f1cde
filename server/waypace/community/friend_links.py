"""The link with which a user invites people to follow them."""

import secrets

from fastapi import APIRouter, status
from fastapi.responses import HTMLResponse
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.auth.dependencies import CurrentUser
from waypace.community.dependencies import InteractingUser
from waypace.community.models import FriendLink
from waypace.community.people import get_visible_person
from waypace.community.schemas import FriendLinkResponse, InviteToken, Person
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.errors import NotFoundError
from waypace.users.models import User
from waypace.web.pages import render_page

INVITE_TOKEN_BYTES = 16

router = APIRouter()


def generate_invite_token() -> str:
    return secrets.token_urlsafe(INVITE_TOKEN_BYTES)


async def _find_inviter(db_session: AsyncSession, invite_token: str) -> User | None:
    query = select(User).join(FriendLink).where(FriendLink.invite_token == invite_token)
    return await db_session.scalar(query.where(User.deleted_at.is_(None)))


@router.put("/me/friend-link")
async def create_friend_link(
    user: InteractingUser, db_session: DbSession, settings: AppSettings
) -> FriendLinkResponse:
    """Returns the existing link, if there is one."""
    await db_session.execute(
        insert(FriendLink)
        .values(user_id=user.id, invite_token=generate_invite_token())
        .on_conflict_do_nothing()
    )
    link = await db_session.get_one(FriendLink, user.id)
    return FriendLinkResponse(url=f"{settings.public_url}/i/{link.invite_token}")


@router.delete("/me/friend-link", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_friend_link(user: CurrentUser, db_session: DbSession) -> None:
    await db_session.execute(delete(FriendLink).filter_by(user_id=user.id))


@router.get("/friend-links/{invite_token}")
async def get_inviter(
    invite_token: InviteToken, user: CurrentUser, db_session: DbSession
) -> Person:
    """A link makes no friends by itself: whoever it was forwarded to would see friends' maps."""
    inviter = await _find_inviter(db_session, invite_token)
    if inviter is None:
        raise NotFoundError("the link does not exist")
    return await get_visible_person(db_session, person_id=inviter.id, viewer_id=user.id)


@router.get("/i/{invite_token}", include_in_schema=False)
async def show_friend_link_page(invite_token: InviteToken, db_session: DbSession) -> HTMLResponse:
    inviter = await _find_inviter(db_session, invite_token)
    if inviter is None:
        return render_invalid_invitation_page()
    return render_page("community/invitation.html", name=inviter.display_name, token=invite_token)


def render_invalid_invitation_page() -> HTMLResponse:
    return render_page(
        "web/message.html",
        status_code=404,
        title="This invitation no longer works",
        message="Ask the person who sent it for a new link.",
    )
