"""Restores what an account archive holds besides workouts."""

import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import UTC, datetime
from functools import partial
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.exc import DataError, IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.imports.errors import FileRefusedError
from waypace.imports.indexes.json_rows import parse_json
from waypace.imports.models import ImportItem
from waypace.imports.restoring.rows import RowRestorer
from waypace.imports.restoring.tables import RESTORED_GROUPS, RestoredTable
from waypace.imports.restoring.workout_ids import load_workout_ids
from waypace.kit.database import Base
from waypace.kit.errors import DomainError, NotFoundError
from waypace.kit.schemas import ApiModel
from waypace.kit.settings import Settings
from waypace.profile.service import update_profile
from waypace.routes import service as route_service
from waypace.routes.models import Route, SavedRoute
from waypace.routes.queries import get_visible_route, select_own_routes
from waypace.routes.redaction import redact_shared_routes
from waypace.routes.schemas import RouteCreate
from waypace.sync.workout_writes import update_workout
from waypace.users.models import User
from waypace.users.schemas import UserUpdate
from waypace.users.storage_quota import reserve_storage
from waypace.workouts.assumed_origins import read_workout_fields
from waypace.workouts.models import Workout

logger = logging.getLogger(__name__)

ROWS = TypeAdapter(list[dict[str, Any]])
BAD_DATA_ERRORS = (DataError, DomainError, FileRefusedError, IntegrityError, ValueError)


class ArchivedGeometry(ApiModel):
    polyline: str


class ArchivedRoute(ApiModel):
    id: UUID
    name: str
    # What other users see. The owner's is `whole_geometry`, or `workout_polyline` in release 1.0.0.
    polyline: str
    whole_geometry: ArchivedGeometry | None = None
    workout_polyline: str | None = None
    is_from_workout: bool = False
    is_generated_loop: bool = False

    @property
    def whole_polyline(self) -> str:
        return self.workout_polyline or (self.whole_geometry or self).polyline

    def build_request(self, route_id: UUID) -> RouteCreate:
        return RouteCreate(
            id=route_id,
            name=self.name,
            polyline=self.whole_polyline,
            is_from_workout=self.is_from_workout or self.workout_polyline is not None,
            is_generated_loop=self.is_generated_loop,
        )


class AccountRestorer:
    def __init__(
        self,
        db_session: AsyncSession,
        user: User,
        contents_by_table: dict[str, bytes],
        settings: Settings,
    ) -> None:
        self._db_session = db_session
        self._user = user
        self._contents_by_table = contents_by_table
        self._settings = settings
        self._route_ids_by_archived_id: dict[UUID, UUID] = {}

    async def restore_account(self) -> list[ImportItem]:
        """Return a report item for each group that gained rows or was refused."""
        await reserve_storage(
            self._db_session, self._user.id, sum(map(len, self._contents_by_table.values()))
        )
        workout_ids = await load_workout_ids(self._db_session, self._user.id)
        rows = RowRestorer(self._db_session, self._user, workout_ids)
        steps: dict[str, Callable[[], Awaitable[int]]] = {
            "settings": self._restore_settings,
            "routes": partial(self._restore_routes, rows),
            "savedRoutes": self._restore_saved_routes,
        }
        for name, tables in RESTORED_GROUPS.items():
            steps[name] = partial(self._restore_group, rows, tables)
        items = []
        for name, restore_step in steps.items():
            try:
                async with self._db_session.begin_nested():
                    new_row_count = await restore_step()
            except BAD_DATA_ERRORS as error:
                logger.info("the archive's %s were refused: %s", name, type(error).__name__)
                await self._db_session.refresh(self._user)
                items.append(ImportItem(name=name, outcome="skipped", skip_reason="not_restored"))
            else:
                items += [ImportItem(name=name, outcome="restored")] if new_row_count else []
        if any(item.name == "privacyZones" for item in items):
            await redact_shared_routes(self._db_session, self._user.id)
        return items

    def _read_rows(self, table_name: str) -> list[dict[str, Any]]:
        return ROWS.validate_python(parse_json(self._contents_by_table.get(table_name, b"[]")))

    async def _restore_group(self, rows: RowRestorer, tables: list[RestoredTable]) -> int:
        return sum(
            [
                await rows.restore_rows(table, self._read_rows(table.model.__tablename__))
                for table in tables
            ]
        )

    async def _restore_settings(self) -> int:
        """Once the profile is set up, only what it leaves empty is filled."""
        archived = next(iter(self._read_rows("users")), {})
        has_profile = self._user.display_name is not None
        values = {
            name: archived[name]
            for name in UserUpdate.model_fields.keys()
            & archived.keys()
            & set(User.__table__.c.keys())
            if archived[name] is not None and not (has_profile and getattr(self._user, name))
        }
        update = UserUpdate.model_validate(values)
        await update_profile(self._db_session, self._user, update, datetime.now(UTC))
        return len(values)

    async def _restore_routes(self, rows: RowRestorer) -> int:
        """Like workouts, routes come back private."""
        own_ids_by_content = {
            (route.name, route.get_geometry(self._user.id).polyline): route.id
            for route in await self._db_session.scalars(select_own_routes(self._user.id))
        }
        new_row_count = 0
        for row in self._read_rows("routes")[: route_service.MAX_ROUTE_COUNT]:
            route = ArchivedRoute.model_validate(row)
            route_id = own_ids_by_content.get((route.name, route.whole_polyline))
            route_id = route_id or await rows.resolve_id(Base.metadata.tables["routes"], route.id)
            if await self._db_session.get(Route, route_id) is None:
                await route_service.create_route(
                    self._db_session, self._user.id, route.build_request(route_id), self._settings
                )
                new_row_count += 1
            if route_id != route.id:
                self._route_ids_by_archived_id[route.id] = route_id
                await self._relink_workouts(route.id, route_id)
        return new_row_count

    async def _relink_workouts(self, archived_id: UUID, route_id: UUID) -> None:
        query = select(Workout).filter_by(user_id=self._user.id, route_id=archived_id)
        for workout in (await self._db_session.scalars(query)).all():
            fields = read_workout_fields(workout, self._user).replace_values(route_id=route_id)
            await update_workout(self._db_session, self._user, workout, fields)

    async def _restore_saved_routes(self) -> int:
        """A route that this account may not see is left out."""
        user_id, new_row_count = self._user.id, 0
        for row in self._read_rows("saved_routes")[: route_service.MAX_ROUTE_COUNT]:
            archived_id = UUID(str(row.get("route_id")))
            route_id = self._route_ids_by_archived_id.get(archived_id, archived_id)
            if await self._db_session.get(SavedRoute, (user_id, route_id)) is None:
                with suppress(NotFoundError):
                    await get_visible_route(self._db_session, route_id=route_id, viewer_id=user_id)
                    await route_service.add_saved_route(
                        self._db_session, route_id=route_id, user_id=user_id
                    )
                    new_row_count += 1
        return new_row_count
