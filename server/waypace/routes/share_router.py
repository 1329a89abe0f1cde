"""Share links: their owner's controls, and what their holders can do."""

from uuid import UUID

from fastapi import APIRouter, status
from fastapi.responses import HTMLResponse

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.errors import NotFoundError
from waypace.routes import page, queries, service
from waypace.routes.responses import get_route_response
from waypace.routes.schemas import RouteResponse, ShareToken
from waypace.users.models import User

router = APIRouter()


@router.put("/routes/{route_id}/link")
async def create_route_link(
    route_id: UUID, user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> RouteResponse:
    route = await queries.lock_own_route(db_session, route_id=route_id, owner_id=user.id)
    await service.create_share_token(db_session, route, settings)
    return await get_route_response(db_session, route, user.id, settings)


@router.delete("/routes/{route_id}/link")
async def revoke_route_link(
    route_id: UUID, user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> RouteResponse:
    route = await queries.lock_own_route(db_session, route_id=route_id, owner_id=user.id)
    await service.revoke_share_token(db_session, route, settings)
    return await get_route_response(db_session, route, user.id, settings)


@router.get("/shared-routes/{share_token}")
async def get_shared_route(
    share_token: ShareToken, user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> RouteResponse:
    route = await queries.get_shared_route(db_session, share_token=share_token, viewer_id=user.id)
    return await get_route_response(db_session, route, user.id, settings)


@router.post("/shared-routes/{share_token}/save", status_code=status.HTTP_204_NO_CONTENT)
async def save_shared_route(
    share_token: ShareToken, user: CurrentUser, db_session: DbSession
) -> None:
    route = await queries.get_shared_route(db_session, share_token=share_token, viewer_id=user.id)
    await service.add_saved_route(
        db_session, route_id=route.id, user_id=user.id, share_token=share_token
    )


@router.get("/r/{share_token}", include_in_schema=False)
async def get_route_page(share_token: ShareToken, db_session: DbSession) -> HTMLResponse:
    try:
        route = await queries.get_shared_route(db_session, share_token=share_token, viewer_id=None)
    except NotFoundError:
        return page.render_invalid_link_page()
    return page.render_route_page(route, await db_session.get_one(User, route.owner_id))
