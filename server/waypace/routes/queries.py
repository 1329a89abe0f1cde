"""Reads routes. Every query applies the viewer's visibility."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import NotFoundError
from waypace.routes.models import Route, SavedRoute
from waypace.users.locking import lock_user
from waypace.visibility.predicates import build_visibility_predicate


def select_visible_routes(viewer_id: UUID) -> Select[Route]:
    """A route that the viewer saved through its current link counts as public for them."""
    is_viewers_row = (SavedRoute.route_id == Route.id) & (SavedRoute.user_id == viewer_id)
    privacy = case((SavedRoute.share_token == Route.share_token, "public"), else_=Route.privacy)
    return (
        select(Route)
        .outerjoin(SavedRoute, is_viewers_row)
        .where(build_visibility_predicate(Route.owner_id, privacy, viewer_id=viewer_id))
    )


def select_saved_routes(user_id: UUID) -> Select[Route]:
    return (
        select_visible_routes(user_id)
        .where(SavedRoute.user_id == user_id)
        .order_by(SavedRoute.created_at.desc())
    )


def select_own_routes(owner_id: UUID) -> Select[Route]:
    return select(Route).where(Route.owner_id == owner_id).order_by(Route.created_at.desc())


async def get_visible_route(db_session: AsyncSession, *, route_id: UUID, viewer_id: UUID) -> Route:
    return await _get_route(db_session, select_visible_routes(viewer_id), Route.id == route_id)


async def lock_own_route(db_session: AsyncSession, *, route_id: UUID, owner_id: UUID) -> Route:
    await lock_user(db_session, owner_id)
    query = select_own_routes(owner_id).with_for_update()
    return await _get_route(db_session, query, Route.id == route_id)


async def get_shared_route(
    db_session: AsyncSession, *, share_token: str, viewer_id: UUID | None
) -> Route:
    """Whoever holds the link sees the route as if it were public."""
    is_visible = build_visibility_predicate(Route.owner_id, literal("public"), viewer_id=viewer_id)
    query = select(Route).where(is_visible)
    return await _get_route(db_session, query, Route.share_token == share_token)


async def _get_route(
    db_session: AsyncSession, query: Select[Route], condition: ColumnElement[bool]
) -> Route:
    route = await db_session.scalar(query.where(condition))
    if route is None:
        raise NotFoundError("the route does not exist")
    return route
