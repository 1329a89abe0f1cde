"""The fixed plans. Each is a set of inputs to the generator."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Literal

from waypace.plans.generator.parameters import PlanParameters, get_first_monday

CatalogId = Literal["first_5k", "5k", "10k", "half_marathon", "marathon", "get_active"]


@dataclass(frozen=True)
class CatalogEntry:
    race_distance_m: int | None
    week_count: int
    weekly_distance_m: int
    # The suggested training days. The last one is the long run day.
    weekdays: tuple[int, ...]

    def build_parameters(
        self, start_date: date, weekdays: tuple[int, ...], long_run_weekday: int
    ) -> PlanParameters:
        last_weekday = long_run_weekday if self.race_distance_m else 6
        length = timedelta(weeks=self.week_count - 1, days=last_weekday)
        return PlanParameters(
            race_distance_m=self.race_distance_m,
            start_date=start_date,
            target_date=get_first_monday(start_date) + length,
            weekdays=weekdays,
            long_run_weekday=long_run_weekday,
            weekly_distance_m=self.weekly_distance_m,
        )


CATALOG: dict[CatalogId, CatalogEntry] = {
    "first_5k": CatalogEntry(5_000, 12, 0, (1, 3, 5)),
    "5k": CatalogEntry(5_000, 8, 14_000, (1, 3, 6)),
    "10k": CatalogEntry(10_000, 12, 20_000, (1, 3, 5, 6)),
    "half_marathon": CatalogEntry(21_098, 16, 28_000, (1, 3, 5, 6)),
    "marathon": CatalogEntry(42_195, 20, 40_000, (1, 2, 3, 5, 6)),
    "get_active": CatalogEntry(None, 12, 0, (0, 2, 4, 5)),
}
