from fastapi import APIRouter, status

from waypace.auth.dependencies import CurrentUser
from waypace.database import DbSession
from waypace.notifications import inbox
from waypace.notifications.schemas import NotificationPage, NotificationsRead, UnreadNotifications
from waypace.pagination import PageCursor

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> NotificationPage:
    return await inbox.list_notifications(db_session, user.id, cursor)


@router.get("/unread")
async def count_unread_notifications(
    user: CurrentUser, db_session: DbSession
) -> UnreadNotifications:
    return UnreadNotifications(count=await inbox.count_unread_notifications(db_session, user.id))


@router.post("/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notifications_read(
    body: NotificationsRead, user: CurrentUser, db_session: DbSession
) -> None:
    await inbox.mark_notifications_read(db_session, user.id, body.until)
