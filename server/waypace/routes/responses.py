from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.settings import Settings
from waypace.routes.models import Route
from waypace.routes.schemas import RouteOwnerDetails, RouteResponse
from waypace.users.models import User


async def list_route_responses(
    db_session: AsyncSession, query: Select[Route], viewer_id: UUID, settings: Settings
) -> list[RouteResponse]:
    rows = await db_session.execute(
        query.add_columns(User.display_name).join(User, User.id == Route.owner_id)
    )
    return [_build_response(route, owner_name, viewer_id, settings) for route, owner_name in rows]


async def get_route_response(
    db_session: AsyncSession, route: Route, viewer_id: UUID, settings: Settings
) -> RouteResponse:
    owner = await db_session.get_one(User, route.owner_id)
    return _build_response(route, owner.display_name, viewer_id, settings)


def _build_response(
    route: Route, owner_name: str | None, viewer_id: UUID, settings: Settings
) -> RouteResponse:
    is_owner = route.owner_id == viewer_id
    return RouteResponse(
        **dict(route.get_geometry(viewer_id)),
        id=route.id,
        owner_id=route.owner_id,
        name=route.name,
        privacy=route.privacy,
        owner_name=owner_name,
        owner_details=_build_owner_details(route, settings) if is_owner else None,
    )


def _build_owner_details(route: Route, settings: Settings) -> RouteOwnerDetails:
    return RouteOwnerDetails(
        share_url=f"{settings.public_url}/r/{route.share_token}" if route.share_token else None,
        is_from_workout=route.is_from_workout,
        is_generated_loop=route.is_generated_loop,
        is_shared_whole=route.is_shared_whole,
    )
