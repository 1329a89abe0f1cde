"""The weekly values that Progress draws, and how they changed."""

from collections.abc import Callable, Sequence
from datetime import date, timedelta
from itertools import dropwhile

from waypace.fitness.estimate import FitnessHistory, RunEvidence
from waypace.fitness.paces import calculate_training_speeds
from waypace.fitness.steady_runs import SteadySpeedHistory
from waypace.progress.schemas import (
    FitnessProgress,
    FitnessSpeeds,
    SteadySpeedProgress,
    Trend,
    WeekValue,
)
from waypace.records.predictions import predict_races

PERIOD_WEEK_COUNTS = (13, 52, 104)
MIN_TREND_SPAN = timedelta(weeks=4)
# A smaller change is within the difference between a good day and a bad one.
MIN_CHANGE_PERCENT = 3
# At first the estimate rises because evidence accumulates, and not because fitness does.
SETTLING_PERIOD = timedelta(weeks=4)


def build_fitness_progress(history: FitnessHistory, today: date) -> FitnessProgress | None:
    fitness = history.get_fitness(today)
    if fitness is None:
        return None
    basis_runs = history.hard_runs or history.scored_runs
    settling_end = basis_runs[0].local_date + SETTLING_PERIOD
    settling_runs = [run for run in basis_runs if run.local_date <= settling_end]
    first_date = max(settling_runs, key=lambda run: run.score or 0).local_date

    def get_score(day: date) -> float | None:
        day_fitness = history.get_fitness(day)
        return round(day_fitness.score, 1) if day_fitness and day >= first_date else None

    weeks = _list_week_values(get_score, today)
    speeds = None if fitness.is_lower_bound else calculate_training_speeds(fitness.score)
    return FitnessProgress(
        score=round(fitness.score, 1),
        is_lower_bound=fitness.is_lower_bound,
        workout_id=fitness.workout_id,
        evidence_date=fitness.evidence_date,
        last_hard_run_date=history.hard_runs[-1].local_date if history.hard_runs else None,
        last_run_date=history.runs[-1].local_date,
        predictions=predict_races(fitness),
        speeds=FitnessSpeeds(**dict(speeds)) if speeds else None,
        weeks=weeks,
        trends=_list_trends(weeks, [run.local_date for run in basis_runs], today),
    )


def build_steady_speed_progress(runs: Sequence[RunEvidence], today: date) -> SteadySpeedProgress:
    history = SteadySpeedHistory(runs)
    weeks = _list_week_values(history.get_speed_mps, today)
    return SteadySpeedProgress(
        reference_hr=history.reference_hr,
        run_count=len(history.dates),
        weeks=weeks,
        trends=_list_trends(weeks, history.dates, today),
    )


def _list_week_values(get_value: Callable[[date], float | None], today: date) -> list[WeekValue]:
    """From the first week with a value."""
    days = (today - timedelta(weeks=age) for age in range(max(PERIOD_WEEK_COUNTS), -1, -1))
    weeks = (WeekValue(date=day, value=get_value(day)) for day in days)
    return list(dropwhile(lambda week: week.value is None, weeks))


def _list_trends(weeks: Sequence[WeekValue], run_dates: Sequence[date], today: date) -> list[Trend]:
    """A period is left out if it has too few values, or no more than the one before it."""
    trends: list[Trend] = []
    for week_count in PERIOD_WEEK_COUNTS:
        start_date = today - timedelta(weeks=week_count)
        values = [
            (week.date, week.value) for week in weeks if week.value and week.date >= start_date
        ]
        if not values or (trends and trends[-1].first_date == values[0][0]):
            continue
        (first_date, first_value), (last_date, last_value) = values[0], values[-1]
        if last_date - first_date < MIN_TREND_SPAN:
            continue
        change_percent = 100 * (last_value / first_value - 1)
        is_level = abs(change_percent) < MIN_CHANGE_PERCENT
        trends.append(
            Trend(
                week_count=week_count,
                first_date=first_date,
                last_date=last_date,
                change_percent=change_percent,
                direction="level" if is_level else "up" if change_percent > 0 else "down",
                run_count=sum(run_date >= start_date for run_date in run_dates),
            )
        )
    return trends
