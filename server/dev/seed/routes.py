"""Routes on the sample region's streets, for the Nearby, Saved and Mine lists."""

from uuid import uuid4

import polyline
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from dev.seed.streets import build_street_path
from waypace.kit.schemas import Privacy
from waypace.kit.settings import Settings
from waypace.routes import service
from waypace.routes.models import Route
from waypace.routes.schemas import RouteCreate
from waypace.users.models import User


async def seed_routes(db_session: AsyncSession, accounts: SeedAccounts, settings: Settings) -> None:
    premium_user, free_user = accounts.premium_user, accounts.free_user

    async def create_route(
        owner: User, name: str, distance_m: int, privacy: Privacy = "public"
    ) -> Route:
        path = build_street_path(settings, distance_m=distance_m, seed=distance_m)
        encoded_path = polyline.encode([(lat, lng) for lat, lng, _ in path])
        fields = RouteCreate(
            id=uuid4(), name=name, privacy=privacy, polyline=encoded_path, is_shared_whole=True
        )
        return await service.create_route(db_session, owner.id, fields, settings)

    lunch_loop = await create_route(free_user, "Lunch break loop", 3_000)
    park_tour = await create_route(premium_user, "Parks and boulevards", 3_200)
    await create_route(free_user, "Easy first run", 2_000)
    await create_route(free_user, "City centre 5K", 5_000)
    await create_route(premium_user, "Before breakfast", 3_600)
    await create_route(premium_user, "Sunday sightseeing", 10_500)
    await create_route(premium_user, "My tempo lap", 2_500, "private")
    await service.add_saved_route(db_session, route_id=lunch_loop.id, user_id=premium_user.id)
    await service.add_saved_route(db_session, route_id=park_tour.id, user_id=free_user.id)
