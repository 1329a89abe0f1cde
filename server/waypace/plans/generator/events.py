"""What has happened to a plan besides its sessions. The generator plans around these."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from math import ceil
from operator import attrgetter
from typing import Literal

DeclaredBreakReason = Literal["ill", "injured", "away"]
# An unplanned break is a gap after which the user accepted the gentler way back.
BreakReason = Literal[DeclaredBreakReason, "unplanned"]

DAY = timedelta(days=1)
MIN_GAP_DAY_COUNT = 7
RETURN_FACTORS_BY_MIN_DAY_COUNT = {0: 1, MIN_GAP_DAY_COUNT: 0.8, 14: 0.65, 28: 0.5}
HARD_RUN_EASY_DAY_COUNT = 2
MAX_EASY_DAY_COUNT = 10
RACE_METERS_PER_EASY_DAY = 3_000


@dataclass(frozen=True)
class Break:
    reason: BreakReason
    first_date: date
    last_date: date

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1

    @property
    def return_date(self) -> date:
        return self.last_date + DAY

    @property
    def return_factor(self) -> float:
        """The share of the volume before the break that the runner returns to."""
        factors = RETURN_FACTORS_BY_MIN_DAY_COUNT
        return factors[max(day_count for day_count in factors if day_count <= self.day_count)]


@dataclass(frozen=True)
class HardEffort:
    date: date
    # None for a very hard run that was not a race.
    race_distance_m: int | None

    @property
    def easy_day_count(self) -> int:
        race_day_count = ceil((self.race_distance_m or 0) / RACE_METERS_PER_EASY_DAY)
        return min(max(race_day_count, HARD_RUN_EASY_DAY_COUNT), MAX_EASY_DAY_COUNT)


@dataclass(frozen=True)
class TuneUp(HardEffort):
    race_distance_m: int


@dataclass(frozen=True)
class EarlierDays:
    """The training days up to `last_week_number`, after which the user changed them."""

    last_week_number: int
    weekdays: tuple[int, ...]
    long_run_weekday: int


@dataclass(frozen=True)
class PlanEvents:
    has_session_on_start_date: bool = False
    breaks: tuple[Break, ...] = ()
    tune_ups: tuple[TuneUp, ...] = ()
    hard_efforts: tuple[HardEffort, ...] = ()
    # Each of these weeks has the volume and the sessions of the one before it.
    repeated_week_numbers: tuple[int, ...] = ()
    # In order of `last_week_number`.
    earlier_days: tuple[EarlierDays, ...] = ()

    def is_break_day(self, day: date) -> bool:
        """True if `day` has no session. Those of an unplanned break remain, as missed."""
        return any(
            row.reason != "unplanned" and row.first_date <= day <= row.last_date
            for row in self.breaks
        )

    def merge_breaks(self) -> list[Break]:
        """Join breaks that overlap or touch. The result has the latest reason but "away"."""
        merged: list[Break] = []
        for row in sorted(self.breaks, key=attrgetter("first_date")):
            if merged and row.first_date <= merged[-1].return_date:
                previous = merged.pop()
                merged.append(
                    replace(
                        previous,
                        reason=previous.reason if row.reason == "away" else row.reason,
                        last_date=max(previous.last_date, row.last_date),
                    )
                )
            else:
                merged.append(row)
        return merged
