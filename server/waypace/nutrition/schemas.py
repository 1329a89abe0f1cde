import datetime
from typing import Annotated

from pydantic import Field

from waypace.kit.schemas import ApiModel

MAX_DAY_COUNT = 31

DailyCalories = Annotated[int, Field(ge=0, le=10_000_000)]


class NutritionDayFields(ApiModel):
    """`date` is the user's local date. Calories are kilocalories."""

    date: datetime.date = Field(ge=datetime.date(2000, 1, 1), lt=datetime.date(2200, 1, 1))
    calories_in: DailyCalories
    calories_out: DailyCalories


class NutritionUpload(ApiModel):
    days: list[NutritionDayFields] = Field(min_length=1, max_length=MAX_DAY_COUNT)
