from fastapi import APIRouter, status

from waypace.auth.dependencies import CurrentUser
from waypace.inbox import service
from waypace.inbox.schemas import NotificationPage, NotificationsRead, UnreadNotifications
from waypace.kit.dependencies import DbSession
from waypace.kit.pagination import PageCursor

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> NotificationPage:
    return await service.list_notifications(db_session, user.id, cursor)


@router.get("/unread")
async def count_unread_notifications(
    user: CurrentUser, db_session: DbSession
) -> UnreadNotifications:
    return UnreadNotifications(count=await service.count_unread_notifications(db_session, user.id))


@router.post("/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notifications_read(
    body: NotificationsRead, user: CurrentUser, db_session: DbSession
) -> None:
    await service.mark_notifications_read(db_session, user.id, body.until)
