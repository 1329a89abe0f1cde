"""Creates, changes, shares and saves routes."""

import secrets
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import ConflictError
from waypace.kit.settings import Settings
from waypace.routes import geometry, queries
from waypace.routes.models import Route, SavedRoute
from waypace.routes.schemas import RouteCreate, RouteUpdate
from waypace.users.locking import lock_user
from waypace.users.storage_quota import reserve_storage

# Applies separately to a user's own routes and their saved routes; the phone caches both lists.
MAX_ROUTE_COUNT = 300
SHARE_TOKEN_BYTES = 16
# A route stores its line whole, as shared and as a preview, each with elevations.
ROUTE_COPY_COUNT = 6


async def create_route(
    db_session: AsyncSession, owner_id: UUID, fields: RouteCreate, settings: Settings
) -> Route:
    """A repeated `fields.id` updates the name and privacy of the route that it created."""
    await lock_user(db_session, owner_id)
    if await db_session.get(Route, fields.id) is not None:
        route = await queries.lock_own_route(db_session, route_id=fields.id, owner_id=owner_id)
        await update_route(db_session, route, RouteUpdate.model_validate(fields), settings)
        return route
    await _enforce_route_count(db_session, queries.select_own_routes(owner_id))
    await reserve_storage(db_session, owner_id, ROUTE_COPY_COUNT * len(fields.model_dump_json()))
    route = Route(
        id=fields.id,
        owner_id=owner_id,
        name=fields.name,
        privacy=fields.privacy,
        is_from_workout=fields.is_from_workout,
        is_generated_loop=fields.is_generated_loop,
        is_shared_whole=fields.is_shared_whole,
        shared_start_fraction=secrets.SystemRandom().random(),
    )
    coordinates = geometry.parse_route_polyline(fields.polyline)
    route.set_shared_geometry(await geometry.build_geometry(coordinates, settings))
    if route.is_shared:
        await geometry.apply_privacy_zones(db_session, route, settings)
    db_session.add(route)
    await db_session.flush()
    return route


async def update_route(
    db_session: AsyncSession, route: Route, update: RouteUpdate, settings: Settings
) -> None:
    """Changing `privacy` to private also revokes the link."""
    route.name = update.name or route.name
    if update.is_shared_whole is not None:
        route.is_shared_whole = update.is_shared_whole
    if update.privacy is not None and update.privacy != route.privacy:
        route.privacy = update.privacy
        if update.privacy == "private":
            route.share_token = None
    await geometry.apply_privacy_zones(db_session, route, settings)


async def create_share_token(db_session: AsyncSession, route: Route, settings: Settings) -> None:
    if route.share_token is None:
        route.share_token = secrets.token_urlsafe(SHARE_TOKEN_BYTES)
        await geometry.apply_privacy_zones(db_session, route, settings)


async def revoke_share_token(db_session: AsyncSession, route: Route, settings: Settings) -> None:
    route.share_token = None
    await geometry.apply_privacy_zones(db_session, route, settings)


async def add_saved_route(
    db_session: AsyncSession, *, route_id: UUID, user_id: UUID, share_token: str | None = None
) -> None:
    other_routes = queries.select_saved_routes(user_id).where(Route.id != route_id)
    await _enforce_route_count(db_session, other_routes)
    await db_session.execute(
        insert(SavedRoute)
        .values(user_id=user_id, route_id=route_id, share_token=share_token)
        .on_conflict_do_update(
            index_elements=[SavedRoute.user_id, SavedRoute.route_id],
            set_={"share_token": func.coalesce(share_token, SavedRoute.share_token)},
        )
    )


async def remove_saved_route(db_session: AsyncSession, *, route_id: UUID, user_id: UUID) -> None:
    await db_session.execute(delete(SavedRoute).filter_by(user_id=user_id, route_id=route_id))


async def _enforce_route_count(db_session: AsyncSession, query: Select[Route]) -> None:
    result = await db_session.execute(select(func.count()).select_from(query.subquery()))
    if result.scalar_one() >= MAX_ROUTE_COUNT:
        raise ConflictError(
            f"a list holds at most {MAX_ROUTE_COUNT} routes", code="route_limit_reached"
        )
