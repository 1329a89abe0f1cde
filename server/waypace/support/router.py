from fastapi import APIRouter, status

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.rate_limit import AppRateLimiter
from waypace.mail.outbox import AppMailOutbox
from waypace.support.schemas import SupportMessageRequest
from waypace.users.models import User

MESSAGE_LIMIT_PER_USER = "3/10 minutes"

router = APIRouter(prefix="/support", tags=["support"])


def _format_mail_body(user: User, request: SupportMessageRequest) -> str:
    """Server-side values come first, so that client input cannot precede them."""
    return (
        f"Account: {user.email} ({user.id}, address {user.email_status})\n"
        f"Membership: {'premium' if user.has_premium() else 'free'}\n"
        f"App version: {request.app_version}\n"
        f"Device: {request.model_name}, {request.operating_system}\n\n"
        f"{request.message}"
    )


@router.post("/messages", status_code=status.HTTP_204_NO_CONTENT)
async def send_support_message(
    body: SupportMessageRequest,
    user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    outbox: AppMailOutbox,
) -> None:
    await db_session.refresh(user, with_for_update={"key_share": True})
    if body.id is not None and body.id == user.last_support_message_id:
        return
    user.last_support_message_id = body.id
    await rate_limiter.enforce_limit(
        MESSAGE_LIMIT_PER_USER, action="send_support_message", subject=user.id
    )
    outbox.enqueue_mail(
        # The app reports the message as sent, so deleting the account must not drop it.
        user_id=None,
        recipient=settings.support_email,
        reply_to=user.email,
        subject=f"Waypace support ({body.topic}): {user.display_name or user.email}",
        body=_format_mail_body(user, body),
    )
