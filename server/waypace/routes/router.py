from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.rate_limit import AppRateLimiter
from waypace.routes import queries, search, service
from waypace.routes.responses import get_route_response, list_route_responses
from waypace.routes.schemas import (
    NearbyRoutesQuery,
    RouteCreate,
    RouteResponse,
    RouteSearchQuery,
    RouteUpdate,
)
from waypace.routes.share_router import router as share_router

CREATION_LIMIT_PER_USER = "60/minute"

router = APIRouter(tags=["routes"])
router.include_router(share_router)


@router.get("/routes/nearby")
async def list_nearby_routes(
    query: Annotated[NearbyRoutesQuery, Query()],
    user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
) -> list[RouteResponse]:
    if query.min_distance_m is not None or query.max_distance_m is not None:
        await search.prefer_index_order(db_session)
    statement = search.select_nearby_routes(query, user.id)
    return await list_route_responses(db_session, statement, user.id, settings)


@router.get("/routes/search")
async def search_routes(
    query: Annotated[RouteSearchQuery, Query()],
    user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
) -> list[RouteResponse]:
    statement = search.select_matching_routes(query, user.id)
    return await list_route_responses(db_session, statement, user.id, settings)


@router.get("/routes/saved")
async def list_saved_routes(
    user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> list[RouteResponse]:
    statement = queries.select_saved_routes(user.id)
    return await list_route_responses(db_session, statement, user.id, settings)


@router.get("/routes/mine")
async def list_own_routes(
    user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> list[RouteResponse]:
    statement = queries.select_own_routes(user.id)
    return await list_route_responses(db_session, statement, user.id, settings)


@router.post("/routes", status_code=status.HTTP_201_CREATED)
async def create_route(
    body: RouteCreate,
    user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> RouteResponse:
    await rate_limiter.enforce_limit(
        CREATION_LIMIT_PER_USER, action="create_route", subject=user.id
    )
    route = await service.create_route(db_session, user.id, body, settings)
    return await get_route_response(db_session, route, user.id, settings)


@router.get("/routes/{route_id}")
async def get_route(
    route_id: UUID, user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> RouteResponse:
    route = await queries.get_visible_route(db_session, route_id=route_id, viewer_id=user.id)
    return await get_route_response(db_session, route, user.id, settings)


@router.patch("/routes/{route_id}")
async def update_route(
    route_id: UUID,
    body: RouteUpdate,
    user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
) -> RouteResponse:
    route = await queries.lock_own_route(db_session, route_id=route_id, owner_id=user.id)
    await service.update_route(db_session, route, body, settings)
    return await get_route_response(db_session, route, user.id, settings)


@router.delete("/routes/{route_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_route(route_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    route = await queries.lock_own_route(db_session, route_id=route_id, owner_id=user.id)
    await db_session.delete(route)


@router.post("/routes/{route_id}/save", status_code=status.HTTP_204_NO_CONTENT)
async def save_route(route_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    route = await queries.get_visible_route(db_session, route_id=route_id, viewer_id=user.id)
    await service.add_saved_route(db_session, route_id=route.id, user_id=user.id)


@router.delete("/routes/{route_id}/save", status_code=status.HTTP_204_NO_CONTENT)
async def unsave_route(route_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await service.remove_saved_route(db_session, route_id=route_id, user_id=user.id)
