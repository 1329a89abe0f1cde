"""The tables that importing an account archive restores. Add a new table of user data here.

An archive is user input: a row must have its model's types, and pass its `limits`.
"""

import datetime as dt
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated, Any, Self

from pydantic import Field, model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.database import Base
from waypace.kit.schemas import ApiModel, Latitude, Longitude
from waypace.nutrition.models import NutritionDay
from waypace.nutrition.schemas import NutritionDayFields
from waypace.plans.models import Plan, PlanAdjustment, PlanSession, WeightEntry
from waypace.shoes.models import Shoe
from waypace.shoes.schemas import ShoeFields
from waypace.users.equipment import MAX_EQUIPMENT_COUNT
from waypace.users.models import User
from waypace.users.schemas import WeightKg
from waypace.visibility.models import PrivacyZone
from waypace.workout_templates.models import WorkoutTemplate
from waypace.workout_templates.schemas import WorkoutTemplateContent

MAX_PLAN_WEEK_COUNT = 60

Values = dict[str, Any]
Weekday = Annotated[int, Field(ge=0, le=7)]
PlanDate = Annotated[dt.date, Field(ge=dt.date(2000, 1, 1), lt=dt.date(2200, 1, 1))]
VolumeM = Annotated[int, Field(ge=0, le=1_000_000)]


@dataclass(frozen=True)
class RestoredTable:
    model: type[Base]
    # For the whole account, with the rows that it has already.
    max_row_count: int
    # Usually the API's request model.
    limits: type[ApiModel] = ApiModel
    # Changes the values of a row that would conflict with the account's own rows.
    resolve_conflicts: Callable[[AsyncSession, User, Values], Awaitable[None]] | None = None


class PlanLimits(ApiModel):
    target_value: float = Field(gt=0, le=1_000_000)
    start_date: PlanDate
    target_date: PlanDate
    weekdays: list[Weekday] = Field(min_length=2, max_length=7)
    long_run_weekday: Weekday
    weekly_distance_m: VolumeM
    week_volumes_m: list[VolumeM] = Field(max_length=MAX_PLAN_WEEK_COUNT)
    current_week_number: int = Field(ge=0, le=10_000)

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        if not 0 < (self.target_date - self.start_date).days <= 7 * MAX_PLAN_WEEK_COUNT:
            raise ValueError(
                f"target_date must be within {MAX_PLAN_WEEK_COUNT} weeks of start_date"
            )
        return self


class PlanSessionLimits(ApiModel):
    week_number: int = Field(ge=0, le=MAX_PLAN_WEEK_COUNT)
    date: PlanDate
    steps: list[Any] = Field(max_length=1_000)


class WeightEntryLimits(ApiModel):
    date: PlanDate
    weight_kg: WeightKg


class PrivacyZoneLimits(ApiModel):
    lat: Latitude
    lng: Longitude
    radius_m: float = Field(ge=100, le=5_000)


class WorkoutTemplateLimits(ApiModel):
    name: str
    blocks: list[Any]
    is_deleted: bool

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if self.name or self.blocks or not self.is_deleted:
            WorkoutTemplateContent(name=self.name, blocks=self.blocks)
        return self


async def keep_current_plan(db_session: AsyncSession, user: User, values: Values) -> None:
    if await db_session.scalar(select(Plan.id).filter_by(user_id=user.id, is_current=True)):
        values["is_current"] = False
    if values.get("state") == "active" and not values.get("is_current"):
        values["state"] = "abandoned"


async def keep_workout_links(db_session: AsyncSession, _user: User, values: Values) -> None:
    workout_id = values.get("workout_id")
    query = select(PlanSession.id).filter_by(workout_id=workout_id)
    if workout_id and await db_session.scalar(query):
        values["workout_id"] = None


async def reuse_equal_zone(db_session: AsyncSession, user: User, values: Values) -> None:
    query = select(PrivacyZone.id).filter_by(user_id=user.id, lat=values["lat"], lng=values["lng"])
    if zone_id := await db_session.scalar(query.filter_by(radius_m=values["radius_m"]).limit(1)):
        values["id"] = zone_id


# By the name that the report shows, under `imports.restored` in the app's text. A group is
# restored whole or not at all, and lists a parent table before its children.
RESTORED_GROUPS: dict[str, list[RestoredTable]] = {
    "shoes": [RestoredTable(Shoe, MAX_EQUIPMENT_COUNT, ShoeFields)],
    "plans": [
        RestoredTable(Plan, 200, PlanLimits, keep_current_plan),
        RestoredTable(PlanSession, 20_000, PlanSessionLimits, keep_workout_links),
        RestoredTable(PlanAdjustment, 5_000),
        RestoredTable(WeightEntry, 10_000, WeightEntryLimits),
    ],
    "workoutTemplates": [RestoredTable(WorkoutTemplate, 2_000, WorkoutTemplateLimits)],
    "privacyZones": [RestoredTable(PrivacyZone, 1_000, PrivacyZoneLimits, reuse_equal_zone)],
    "nutrition": [RestoredTable(NutritionDay, 20_000, NutritionDayFields)],
}
# `restoring/account.py` restores these through their services.
SERVICE_TABLE_NAMES = {"users", "routes", "saved_routes"}
RESTORED_TABLE_NAMES = SERVICE_TABLE_NAMES | {
    table.model.__tablename__ for tables in RESTORED_GROUPS.values() for table in tables
}
