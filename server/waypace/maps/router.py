import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Request, Response

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.rate_limit import AppRateLimiter, get_client_address
from waypace.maps import service
from waypace.maps.basemap_style import MapTheme
from waypace.maps.regions import load_regions
from waypace.maps.schemas import (
    CoveredRegion,
    LoopRequest,
    LoopResponse,
    Place,
    PlaceQuery,
    RouteTurns,
    ShortestPath,
    ShortestPathRequest,
    SnapRequest,
    SnapResponse,
    TurnsRequest,
)
from waypace.maps.tiles import render_tile
from waypace.users.models import User

SNAP_LIMIT_PER_USER = "300/minute"
LOOP_LIMIT_PER_USER = "60/minute"
TURNS_LIMIT_PER_USER = "60/minute"
PLACE_LIMIT_PER_USER = "300/minute"
TILE_LIMIT_PER_ADDRESS = "3000/minute"
MAX_TILE_ZOOM = 18

# Small separate pools bound the memory in use, and keep slow loops from delaying the other work.
SNAP_EXECUTOR = ThreadPoolExecutor(max_workers=2)
LOOP_EXECUTOR = ThreadPoolExecutor(max_workers=1)
TURNS_EXECUTOR = ThreadPoolExecutor(max_workers=2)
TILE_EXECUTOR = ThreadPoolExecutor(max_workers=1)

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_TILE_ZOOM)]

router = APIRouter(tags=["maps"])


class SvgResponse(Response):
    media_type = "image/svg+xml"


async def get_detached_user(user: CurrentUser, db_session: DbSession) -> User:
    """End the transaction, so that a request that waits for a thread holds no connection."""
    await db_session.commit()
    return user


DetachedUser = Annotated[User, Depends(get_detached_user)]


@router.post("/routes/snap")
async def snap_route(
    body: SnapRequest, user: DetachedUser, settings: AppSettings, rate_limiter: AppRateLimiter
) -> SnapResponse:
    await rate_limiter.enforce_limit(SNAP_LIMIT_PER_USER, action="snap_route", subject=user.id)
    return await asyncio.wrap_future(
        SNAP_EXECUTOR.submit(service.snap_waypoints, settings, body.waypoints)
    )


@router.post("/routes/loops")
async def generate_route_loops(
    body: LoopRequest, user: DetachedUser, settings: AppSettings, rate_limiter: AppRateLimiter
) -> LoopResponse:
    await rate_limiter.enforce_limit(LOOP_LIMIT_PER_USER, action="generate_loops", subject=user.id)
    return await asyncio.wrap_future(LOOP_EXECUTOR.submit(service.find_loops, settings, body))


@router.post("/routes/turns")
async def find_route_turns(
    body: TurnsRequest, user: DetachedUser, settings: AppSettings, rate_limiter: AppRateLimiter
) -> RouteTurns:
    """The turns of any polyline. The caller sends it, so they reveal nothing that it lacks."""
    await rate_limiter.enforce_limit(TURNS_LIMIT_PER_USER, action="find_turns", subject=user.id)
    return await asyncio.wrap_future(
        TURNS_EXECUTOR.submit(service.find_route_turns, settings, body.polyline)
    )


@router.post("/routes/shortest-path")
async def find_shortest_path(
    body: ShortestPathRequest,
    user: DetachedUser,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> ShortestPath | None:
    """Null where no way joins the two positions."""
    await rate_limiter.enforce_limit(TURNS_LIMIT_PER_USER, action="find_path", subject=user.id)
    return await asyncio.wrap_future(
        SNAP_EXECUTOR.submit(service.find_shortest_path, settings, body)
    )


@router.get("/maps/places")
async def search_places(
    query: Annotated[PlaceQuery, Query()],
    user: DetachedUser,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> list[Place]:
    await rate_limiter.enforce_limit(PLACE_LIMIT_PER_USER, action="search_places", subject=user.id)
    return await asyncio.wrap_future(SNAP_EXECUTOR.submit(service.search_places, settings, query))


@router.get("/maps/regions", dependencies=[Depends(get_detached_user)])
async def list_covered_regions(settings: AppSettings) -> list[CoveredRegion]:
    return await asyncio.wrap_future(SNAP_EXECUTOR.submit(service.list_covered_regions, settings))


@router.get(
    "/maps/tiles/{theme}/{zoom}/{x}/{y}",
    response_class=Response,
    responses={200: {"content": {SvgResponse.media_type: {}}}},
)
async def get_map_tile(
    theme: MapTheme,
    zoom: Annotated[int, Path(ge=0, le=MAX_TILE_ZOOM)],
    x: TileIndex,
    y: TileIndex,
    request: Request,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> SvgResponse:
    """A 512 px basemap tile. It is public, and plain land outside the imported regions."""
    address = get_client_address(request)
    await rate_limiter.enforce_limit(TILE_LIMIT_PER_ADDRESS, action="get_tile", subject=address)
    svg = await asyncio.wrap_future(
        TILE_EXECUTOR.submit(lambda: render_tile(load_regions(settings), theme, zoom, x, y))
    )
    return SvgResponse(svg, headers={"Cache-Control": "public, max-age=3600"})
