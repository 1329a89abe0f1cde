"""The generator's input, and the calendar that follows from it."""

from dataclasses import dataclass, field, replace
from datetime import date, timedelta
from functools import cached_property
from typing import Literal, Self

from waypace.plans.generator.events import PlanEvents
from waypace.plans.generator.goals import GoalProfile, TrainingStage, get_goal_profile

WeekPhase = Literal["lead_in", "build", "recovery", "taper", "final"]

RECOVERY_WEEK_INTERVAL = 4
MIN_RUNNER_VOLUME_M = 4_000
# With fewer days before the race in its own week, the week before it is the final training week.
MIN_FINAL_WEEK_DAYS = 3
MIN_DAYS_FOR_CROSS_TRAINING = 4
# Shares of the weeks before the taper.
BASE_STAGE_SHARE = 0.3
PEAK_STAGE_SHARE = 0.3
MAX_PEAK_WEEK_COUNT = 6


@dataclass(frozen=True)
class PlanParameters:
    """Week 1 starts on the first Monday. The days before it are week 0, the lead-in."""

    # None for a weight goal.
    race_distance_m: int | None
    start_date: date
    target_date: date
    # Monday is 0.
    weekdays: tuple[int, ...]
    long_run_weekday: int
    weekly_distance_m: int
    events: PlanEvents = field(default_factory=PlanEvents)

    @cached_property
    def profile(self) -> GoalProfile:
        return get_goal_profile(self.race_distance_m)

    @property
    def is_beginner(self) -> bool:
        return self.weekly_distance_m < MIN_RUNNER_VOLUME_M

    @property
    def max_run_count(self) -> int:
        day_count = len(self.weekdays)
        has_cross_day = self.race_distance_m is None and day_count >= MIN_DAYS_FOR_CROSS_TRAINING
        return day_count - 1 if has_cross_day else day_count

    @cached_property
    def week_count(self) -> int:
        return self.get_week_number(self.target_date)

    @property
    def final_week_number(self) -> int:
        is_early_race = self.race_distance_m and self.target_date.weekday() < MIN_FINAL_WEEK_DAYS
        return self.week_count - 1 if is_early_race else self.week_count

    @cached_property
    def last_peak_week_number(self) -> int:
        """The week before the taper."""
        week_number = self.final_week_number - self.profile.taper_week_count
        taper_length = self.target_date - self.get_date(week_number, self.long_run_weekday)
        if taper_length.days < self.profile.min_taper_day_count:
            week_number -= 1
        return max(week_number, 1)

    @cached_property
    def first_peak_week_number(self) -> int:
        week_count = round(self.last_peak_week_number * PEAK_STAGE_SHARE)
        week_number = self.last_peak_week_number - min(max(week_count, 1), MAX_PEAK_WEEK_COUNT) + 1
        # The stage must not start with a recovery week, which could be all of it.
        return week_number - 1 if week_number % RECOVERY_WEEK_INTERVAL == 0 else week_number

    @cached_property
    def phases(self) -> list[WeekPhase]:
        """Indexed by week number."""
        return [self._get_phase(number) for number in range(self.week_count + 1)]

    def get_stage(self, week_number: int) -> TrainingStage:
        if week_number > self.last_peak_week_number:
            return "taper"
        if week_number >= self.first_peak_week_number:
            return "peak"
        base_week_count = round(self.last_peak_week_number * BASE_STAGE_SHARE)
        return "base" if week_number <= base_week_count else "build"

    def get_week_number(self, day: date) -> int:
        return (day - get_first_monday(self.start_date)).days // 7 + 1

    def get_date(self, week_number: int, weekday: int = 0) -> date:
        return get_first_monday(self.start_date) + timedelta(weeks=week_number - 1, days=weekday)

    def select_week_days(self, week_number: int) -> Self:
        """Return the parameters with the training days that `week_number` has."""
        for days in self.events.earlier_days:
            if week_number <= days.last_week_number:
                return replace(self, weekdays=days.weekdays, long_run_weekday=days.long_run_weekday)
        return self

    def is_repeated_week(self, week_number: int) -> bool:
        """A repeat lapses if the race is moved so that the week is part of the taper."""
        is_requested = week_number in self.events.repeated_week_numbers
        return is_requested and week_number <= self.last_peak_week_number

    def _get_phase(self, week_number: int) -> WeekPhase:
        if week_number == 0:
            return "lead_in"
        if week_number >= self.final_week_number:
            return "final"
        if week_number > self.last_peak_week_number:
            return "taper"
        return "recovery" if week_number % RECOVERY_WEEK_INTERVAL == 0 else "build"


def get_first_monday(start_date: date) -> date:
    return start_date + timedelta(days=-start_date.weekday() % 7)
